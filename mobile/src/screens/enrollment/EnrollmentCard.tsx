import {
  type EnrollmentEntry,
  isSeated,
  seatHeldUntil,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Divider, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import { historyText } from '../../i18n/enrollmentHistory';
import { EnrollmentFrame } from './EnrollmentFrame';

interface Props {
  entry: EnrollmentEntry;
  takesCards: boolean;
  onEnd(): void;
}

export function EnrollmentCard(props: Props) {
  const { entry } = props;
  return (
    <EnrollmentFrame entry={entry}>
      {isSeated(entry) && (
        <>
          <Divider />
          <Standing entry={entry} />
          <Actions {...props} />
        </>
      )}
    </EnrollmentFrame>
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
