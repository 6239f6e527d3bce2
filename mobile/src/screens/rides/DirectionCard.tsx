import { type Direction, type RidePlan, shuttleWords } from '@hoopbell/domain';
import type { ReactNode } from 'react';
import { Card, Checkbox, Stack, Text } from '../../components';
import { useLanguage, useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';

interface Props {
  direction: Direction;
  plan: RidePlan;
  checked: boolean;
  onChange(checked: boolean): void;
  children: ReactNode;
}

/** One direction of a form, with its fields once it is ticked. */
export function DirectionCard({
  direction,
  plan,
  children,
  ...checkbox
}: Props) {
  const t = useText(ridesText);
  const label = shuttleWords(useLanguage())(direction);
  return (
    <Card role="group" aria-label={label}>
      <Checkbox label={label} {...checkbox}>
        <Stack grow gap={0}>
          <Text variant="title">{label}</Text>
          <Text variant="secondary">
            {direction === 'home'
              ? t('classEnds', { time: plan.endTime })
              : t('classStarts', { time: plan.startTime })}
          </Text>
        </Stack>
      </Checkbox>
      {children}
    </Card>
  );
}
