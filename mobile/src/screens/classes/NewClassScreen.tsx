import { classesApi } from '@hoopbell/domain';
import { EditScreen } from '../../components/EditScreen';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { timetableText } from '../../i18n/timetable';
import type { ScreenProps } from '../../navigation/routes';
import { asAsked, ClassFields, type ClassValues } from './ClassFields';

/** A day that came already chosen would be saved unread. */
const NO_WEEKDAY = -1;

export function NewClassScreen({ route }: ScreenProps<'NewClass'>) {
  const t = useText(timetableText);
  const editor = useEditForm<ClassValues, { title: string }>(
    classesApi.createClass,
    {
      id: useAdminBranchId(),
      title: '',
      type: 'open',
      weekday: NO_WEEKDAY,
      startTime: '',
      durationMin: '60',
      gradeMin: 1,
      gradeMax: 6,
      gender: 'mixed',
      district: '',
      capacity: '',
      monthlyFee: '',
      ...route.params?.suggested,
    },
    ({ title }) => t('created', { title }),
    asAsked,
  );
  return (
    <EditScreen title={t('newClass')} editor={editor} saveLabel={t('create')}>
      <ClassFields control={editor.control} />
    </EditScreen>
  );
}
