import {
  type ManagedClass,
  managementApi,
  timetableChanged,
} from '@hoopbell/domain';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  ConfirmSheet,
  EmptyState,
  Loaded,
  Menu,
  MenuRow,
  Screen,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { timetableText } from '../../i18n/timetable';
import type { ScreenProps } from '../../navigation/routes';
import { ClassFields, type ClassValues } from './ClassFields';
import { EditScreen } from './EditScreen';
import { RetireSheet } from './RetireSheet';
import { useEditForm } from './useEditForm';

export function EditClassScreen({ route }: ScreenProps<'EditClass'>) {
  const t = useText(timetableText);
  const read = useRead(managementApi.timetable, { id: useAdminBranchId() });
  const offer = read.data?.items.find(({ id }) => id === route.params.classId);
  if (offer) return <ClassForm offer={offer} />;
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

/** Words what an edit will do to the class's families; empty when nothing. */
function useConsequences(was: ManagedClass) {
  const t = useText(timetableText);
  const f = useFormats();
  return (values: ClassValues) => {
    const is = managementApi.editClass.input.parse(values);
    const newDay = is.weekday !== was.weekday;
    return [
      timetableChanged(was, is) &&
        t('moves', {
          weekday: f.longWeekday(is.weekday),
          time: f.timeSpan(is.startTime, is.durationMin),
        }),
      newDay && t('movesRiders'),
      (newDay || is.startTime !== was.startTime) && t('movesMakeups'),
      is.monthlyFee !== was.monthlyFee &&
        t('newFee', { fee: f.won(is.monthlyFee) }),
    ]
      .filter(Boolean)
      .join('\n\n');
  };
}

function ClassForm({ offer }: { offer: ManagedClass }) {
  const t = useText(timetableText);
  const common = useText(commonText);
  const consequencesOf = useConsequences(offer);
  const [warning, setWarning] = useState('');
  const [retiring, setRetiring] = useState(false);
  const editor = useEditForm(
    managementApi.editClass,
    {
      ...offer,
      durationMin: String(offer.durationMin),
      capacity: String(offer.capacity),
      monthlyFee: String(offer.monthlyFee),
    },
    ({ title }) => t('saved', { title }),
  );
  const review = editor.form.handleSubmit(values =>
    consequencesOf(values)
      ? setWarning(consequencesOf(values))
      : editor.submit(),
  );

  return (
    <EditScreen
      title={t('editClass')}
      subtitle={offer.title}
      editor={{ ...editor, submit: review }}
      saveLabel={common('save')}
    >
      <ClassFields
        control={editor.control}
        taken={offer.capacity - offer.seatsLeft}
      />
      <Menu>
        <MenuRow
          danger
          icon={Archive}
          title={t('retire')}
          onPress={() => setRetiring(true)}
        />
      </Menu>
      {warning !== '' && (
        <ConfirmSheet
          kind="primary"
          title={t('tellTitle')}
          message={warning}
          confirmLabel={t('tell')}
          onClose={() => setWarning('')}
          onConfirm={() => {
            setWarning('');
            void editor.submit();
          }}
        />
      )}
      {retiring && (
        <RetireSheet
          offer={offer}
          onClose={() => setRetiring(false)}
          onRetired={editor.guard.leave}
        />
      )}
    </EditScreen>
  );
}
