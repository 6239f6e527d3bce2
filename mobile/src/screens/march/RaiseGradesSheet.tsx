import {
  childNames,
  type ClassPlan,
  LAST_GRADE,
  marchApi,
  monthOf,
  raisedGrades,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  ChoiceCard,
  ConfirmSheet,
  Stack,
  useToast,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { marchText } from '../../i18n/march';
import { space } from '../../theme';
import { outgrownIn } from './plan';

export interface PlanSheetProps {
  plan: ClassPlan;
  firstDay: string;
  onClose(): void;
}

export const raisesOf = (plan: ClassPlan) =>
  plan.type === 'private'
    ? []
    : raisedGrades(
        plan,
        plan.pupils.map(pupil => pupil.grade),
      );

export function RaiseGradesSheet({
  plan,
  firstDay,
  onRaised,
  onClose,
}: PlanSheetProps & { onRaised(): void }) {
  const t = useText(marchText);
  const f = useFormats();
  const toast = useToast();
  const options = raisesOf(plan);
  const [grades, setGrades] = useState(options[0]);
  const raise = useWrite(marchApi.setGrades, {
    onSuccess() {
      toast(t('raised'));
      onRaised();
      onClose();
    },
  });
  return (
    <ConfirmSheet
      kind="primary"
      title={t('raise')}
      message={t('raiseMessage', { title: plan.title, date: f.date(firstDay) })}
      confirmLabel={t('raise')}
      action={raise}
      onConfirm={() =>
        grades &&
        raise.run({ id: plan.id, month: monthOf(firstDay), ...grades })
      }
      onClose={onClose}
    >
      <Stack gap={space.chip} role="radiogroup" aria-label={t('grades')}>
        {options.map(option => (
          <ChoiceCard
            key={option.gradeMin}
            title={f.grades(option.gradeMin, option.gradeMax)}
            hint={t(option.gradeMin > plan.gradeMin ? 'movesUp' : 'widens')}
            selected={option.gradeMin === grades?.gradeMin}
            onPress={() => setGrades(option)}
          />
        ))}
      </Stack>
      <Text variant="secondary">
        {t('fitAgain', {
          names: childNames(
            outgrownIn(plan).filter(pupil => pupil.grade <= LAST_GRADE),
          ),
        })}
      </Text>
    </ConfirmSheet>
  );
}
