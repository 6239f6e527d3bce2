import {
  type EnrollmentEntry,
  firstMonthOf,
  isSeated,
  monthOf,
  seoulDay,
} from '@hoopbell/domain';
import type { ReactNode } from 'react';
import { Card, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { historyText } from '../../i18n/enrollmentHistory';
import { EnrollmentBadge } from './EnrollmentBadge';

/** A card headed by an enrollment's child, class, status and term. */
export function EnrollmentFrame({
  entry,
  children,
}: {
  entry: EnrollmentEntry;
  children?: ReactNode;
}) {
  const t = useText(historyText);
  const f = useFormats();

  function term() {
    const { lastDay, createdAt, movedFrom } = entry;
    const month = movedFrom
      ? f.fullDate(movedFrom.firstDay)
      : f.monthYear(firstMonthOf(entry));
    if (!lastDay) return t('from', { month });
    const neverBegan =
      monthOf(lastDay) < firstMonthOf(entry) || lastDay < seoulDay(createdAt);
    return neverBegan
      ? t('madeOn', { date: f.fullDate(seoulDay(createdAt)) })
      : t('span', { month, date: f.fullDate(lastDay) });
  }

  return (
    <Card
      role="group"
      aria-label={`${entry.childName}, ${entry.classTitle}`}
      tone={isSeated(entry) ? undefined : 'neutral'}
    >
      <Stack gap={2}>
        <Row spread align="flex-start">
          <Stack grow gap={0}>
            <Text variant="label" color="muted">
              {entry.childName}
            </Text>
            <Text variant="title">{entry.classTitle}</Text>
          </Stack>
          <EnrollmentBadge entry={entry} />
        </Row>
        <Text variant="secondary">
          {f.longWeekday(entry.weekday)} {entry.startTime} · {entry.branchName}
        </Text>
        <Text variant="secondary">{term()}</Text>
      </Stack>
      {children}
    </Card>
  );
}
