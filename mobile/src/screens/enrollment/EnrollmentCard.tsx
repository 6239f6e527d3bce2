import {
  type EnrollmentEntry,
  isSeated,
  monthOf,
  seatHeldUntil,
  seoulDay,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Divider, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import { historyText } from '../../i18n/enrollmentHistory';
import { EnrollmentBadge } from './EnrollmentBadge';

interface Props {
  entry: EnrollmentEntry;
  takesCards: boolean;
  onEnd(): void;
}

export function EnrollmentCard(props: Props) {
  const t = useText(historyText);
  const f = useFormats();
  const { entry } = props;

  function term() {
    const { startMonth, lastDay, createdAt } = entry;
    const month = f.monthYear(startMonth);
    if (!lastDay) return t('from', { month });
    const neverBegan =
      monthOf(lastDay) < startMonth || lastDay < seoulDay(createdAt);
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
          <EnrollmentBadge status={entry.status} />
        </Row>
        <Text variant="secondary">
          {f.longWeekday(entry.weekday)} {entry.startTime} · {entry.branchName}
        </Text>
        <Text variant="secondary">{term()}</Text>
      </Stack>
      {isSeated(entry) && (
        <>
          <Divider />
          <Standing entry={entry} />
          <Actions {...props} />
        </>
      )}
    </Card>
  );
}

function Standing({ entry }: Pick<Props, 'entry'>) {
  const t = useText(historyText);
  const catalog = useText(enrollmentText);
  const f = useFormats();
  const { oldestOwed, lastPaidMonth } = entry;

  function tuition() {
    if (entry.status === 'pending')
      return t('heldUntil', { time: f.moment(seatHeldUntil(entry.createdAt)) });
    if (oldestOwed) return t('owed', { month: f.month(oldestOwed.month) });
    return lastPaidMonth && t('paidThrough', { month: f.month(lastPaidMonth) });
  }

  return (
    <Stack gap={0}>
      <Text variant="title">
        {f.won(entry.monthlyFee)}{' '}
        <Text variant="secondary">{catalog('perMonth')}</Text>
      </Text>
      <Text variant="secondary" bold color={oldestOwed ? 'warning' : 'success'}>
        {[tuition(), entry.autopay && t('autopayOn')]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Stack>
  );
}

function Actions({ entry, takesCards, onEnd }: Props) {
  const t = useText(historyText);
  const navigation = useNavigation();
  const { oldestOwed, endMonth } = entry;
  const active = entry.status === 'active';
  const paidToEnd = endMonth !== null && endMonth === entry.lastPaidMonth;
  const endLabel = endMonth ? 'changeEnd' : 'end';
  return (
    <Row align="stretch">
      <Button
        small
        kind="secondary"
        flex={1}
        label={t(active ? endLabel : 'cancel')}
        onPress={onEnd}
      />
      {active && takesCards && !entry.autopay && !paidToEnd && (
        <Button
          small
          kind="secondary"
          flex={2}
          label={t('startAutopay')}
          onPress={() =>
            navigation.navigate('StartAutopay', { enrollmentId: entry.id })
          }
        />
      )}
      {oldestOwed && (
        <Button
          small
          flex={active ? 1 : 2}
          label={t('pay')}
          onPress={() =>
            navigation.navigate('Pay', { invoiceId: oldestOwed.id })
          }
        />
      )}
    </Row>
  );
}
