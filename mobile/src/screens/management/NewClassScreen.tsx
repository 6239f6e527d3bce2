import { managementApi, weekdayOf } from '@hoopbell/domain';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { timetableText } from '../../i18n/timetable';
import { ClassFields, type ClassValues } from './ClassFields';
import { EditScreen } from './EditScreen';
import { useEditForm } from './useEditForm';

export function NewClassScreen() {
  const t = useText(timetableText);
  const editor = useEditForm<ClassValues, { title: string }>(
    managementApi.createClass,
    {
      id: useAdminBranchId(),
      title: '',
      type: 'open',
      weekday: weekdayOf(useToday()),
      startTime: '',
      durationMin: '60',
      gradeMin: 1,
      gradeMax: 6,
      gender: 'mixed',
      district: '',
      capacity: '',
      monthlyFee: '',
    },
    ({ title }) => t('created', { title }),
  );
  return (
    <EditScreen title={t('newClass')} editor={editor} saveLabel={t('create')}>
      <ClassFields control={editor.control} />
    </EditScreen>
  );
}
