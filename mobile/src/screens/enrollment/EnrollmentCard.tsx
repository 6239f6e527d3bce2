import {
  type EnrollmentEntry,
  hasOpenReport,
  hasPlannedMove,
  isOpenOffer,
  isSeated,
  totalOf,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Divider, Row, Stack, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import { historyText } from '../../i18n/enrollmentHistory';
import { termText } from '../../i18n/term';
import { tuitionText } from '../../i18n/tuition';
import { TermChanges } from '../term/TermChanges';
import { EnrollmentFrame } from './EnrollmentFrame';

interface Props {
  entry: EnrollmentEntry;
  takesCards: boolean;
  onEnd(): void;
}

export function EnrollmentCard(props: Props) {
  const { entry } = props;
  const open = isSeated(entry) || entry.owed.length > 0;
  return (
    <EnrollmentFrame entry={entry}>
      {open && (
        <>
          <Divider />
          <Standing entry={entry} />
        </>
      )}
      <TermChanges entry={entry} />
      {open && <Actions {...props} />}
    </EnrollmentFrame>
  );
}

function Standing({ entry }: Pick<Props, 'entry'>) {
  const t = useText(historyText);
  const catalog = useText(enrollmentText);
  const tuition = useText(tuitionText);
  const f = useFormats();
  const now = useNow();
  const { owed, lastPaidMonth, seatHeldUntil, transferReport } = entry;

  function balance() {
    if (owed.length === 0)
      return (
        lastPaidMonth && t('paidThrough', { month: f.month(lastPaidMonth) })
      );
    return t('owed', {
      count: owed.length,
      months: owed.map(({ month }) => f.month(month)).join(', '),
      amount: f.won(totalOf(owed)),
    });
  }

  function hold() {
    if (!seatHeldUntil) return null;
    if (transferReport === 'holding') return t('heldForReport');
    return now < new Date(seatHeldUntil)
      ? t('heldUntil', { time: f.moment(seatHeldUntil) })
      : t('holdOver');
  }

  const lines = [
    [balance(), entry.autopay && t('autopayOn')],
    [
      transferReport &&
        tuition(transferReport === 'rejected' ? 'notConfirmed' : 'claimed'),
      hold(),
    ],
  ].map(parts => parts.filter(Boolean).join(' · '));

  return (
    <Stack gap={0}>
      {isSeated(entry) && (
        <Text variant="title">
          {f.won(entry.monthlyFee)}{' '}
          <Text variant="secondary">{catalog('perMonth')}</Text>
        </Text>
      )}
      {lines.filter(Boolean).map(line => (
        <Text
          key={line}
          variant="secondary"
          bold
          color={owed.length > 0 ? 'warning' : 'success'}
        >
          {line}
        </Text>
      ))}
    </Stack>
  );
}

function Actions({ entry, takesCards, onEnd }: Props) {
  const t = useText(historyText);
  const term = useText(termText);
  const navigation = useNavigation();
  const { oldestOwed, endMonth } = entry;
  const active = entry.status === 'active';
  const paidToEnd = endMonth !== null && endMonth === entry.lastPaidMonth;
  const reported = hasOpenReport(entry);
  const endLabel = endMonth ? 'changeEnd' : 'end';
  const cancelLabel = isOpenOffer(entry) ? term('turnDown') : t('cancel');
  // Its end and its auto-pay follow the move.
  const movingOut = Boolean(entry.movedTo?.planned);
  if (movingOut && !oldestOwed) return null;
  return (
    <Row align="stretch">
      {isSeated(entry) && !movingOut && (
        <Button
          small
          kind="secondary"
          flex={1}
          label={active ? t(endLabel) : cancelLabel}
          onPress={onEnd}
        />
      )}
      {active &&
        !hasPlannedMove(entry) &&
        takesCards &&
        !entry.autopay &&
        !paidToEnd &&
        !reported && (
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
          kind={reported ? 'secondary' : 'primary'}
          label={t(reported ? 'viewInvoice' : 'pay')}
          onPress={() =>
            navigation.navigate('Pay', { invoiceId: oldestOwed.id })
          }
        />
      )}
    </Row>
  );
}
