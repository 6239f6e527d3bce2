import { type ManagedClass, classesApi } from '@hoopbell/domain';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import { EmptyState, Loaded, Menu, MenuRow, Screen } from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { timetableText } from '../../i18n/timetable';
import type { ScreenProps } from '../../navigation/routes';
import { ClassEditSheet, concernsFamilies } from './ClassEditSheet';
import { asAsked, ClassFields, type ClassValues } from './ClassFields';
import { EditScreen } from '../../components/EditScreen';
import { RetireSheet } from './RetireSheet';
import { useReviewedForm } from './useReviewedForm';

export function EditClassScreen({ route }: ScreenProps<'EditClass'>) {
  const t = useText(timetableText);
  const read = useRead(classesApi.timetable, { id: useAdminBranchId() });
  const academyClass = read.data?.items.find(
    ({ id }) => id === route.params.classId,
  );
  if (academyClass) return <ClassForm academyClass={academyClass} />;
  return (
    <Screen title={t('editClass')}>
      <Loaded read={read}>
        {() => (
          <EmptyState icon={Archive} title={t('gone')} hint={t('goneHint')} />
        )}
      </Loaded>
    </Screen>
  );
}

function ClassForm({ academyClass }: { academyClass: ManagedClass }) {
  const t = useText(timetableText);
  const common = useText(commonText);
  const f = useFormats();
  const { call } = useRuntime();
  const [retiring, setRetiring] = useState(false);
  const editor = useReviewedForm<ClassValues, { title: string }>(
    classesApi.editClass,
    {
      ...academyClass,
      durationMin: String(academyClass.durationMin),
      capacity: String(academyClass.capacity),
      monthlyFee: String(academyClass.monthlyFee),
    },
    {
      acknowledgement: ({ title }) => t('saved', { title }),
      readImpact: values =>
        call(classesApi.editImpact, classesApi.editImpact.input.parse(values)),
      needsConfirming: review => concernsFamilies(academyClass, review),
      toInput: asAsked,
    },
  );
  const stored = [
    academyClass.title,
    common(academyClass.type),
    `${f.weekday(academyClass.weekday)} ${f.timeSpan(academyClass.startTime, academyClass.durationMin)}`,
    academyClass.type !== 'private' &&
      `${f.grades(academyClass.gradeMin, academyClass.gradeMax)} · ${common(academyClass.gender)}`,
    academyClass.district,
    `${t('capacity')} ${academyClass.capacity}`,
    f.won(academyClass.monthlyFee),
  ];

  return (
    <EditScreen
      title={t('editClass')}
      subtitle={academyClass.title}
      editor={editor}
      stored={stored.filter(Boolean).join(' · ')}
      saveLabel={common('save')}
    >
      <ClassFields
        control={editor.control}
        taken={academyClass.capacity - academyClass.seatsLeft}
      />
      <Menu>
        <MenuRow
          danger
          icon={Archive}
          title={t('retire')}
          onPress={() => setRetiring(true)}
        />
      </Menu>
      {editor.review && (
        <ClassEditSheet
          was={academyClass}
          review={editor.review}
          onConfirm={editor.confirm}
          onClose={editor.dismiss}
        />
      )}
      {retiring && (
        <RetireSheet
          academyClass={academyClass}
          onClose={() => setRetiring(false)}
          onRetired={editor.guard.leave}
        />
      )}
    </EditScreen>
  );
}
