import { type EnrollmentEntry, tuitionApi } from '@hoopbell/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRead } from '../../api/useRead';
import {
  Button,
  Card,
  Loaded,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { ledgerText } from '../../i18n/ledger';
import { EnrollmentBadge } from '../enrollment/EnrollmentBadge';
import { RecordPaymentSheet } from '../tuition/RecordPaymentSheet';

/** A seat that the child has, with each month that the desk can collect for it. */
export function SeatCard({
  seat,
  onCollect,
}: {
  seat: EnrollmentEntry;
  onCollect(invoiceId: string): void;
}) {
  const t = useText(childrenText);
  const f = useFormats();
  return (
    <Card tone={seat.owed.length > 0 ? 'warning' : 'success'}>
      <Row spread align="flex-start">
        <Stack grow gap={2}>
          <Text variant="title">{seat.classTitle}</Text>
          <Text variant="secondary">{`${f.weekday(seat.weekday)} ${seat.startTime}`}</Text>
        </Stack>
        <EnrollmentBadge entry={seat} />
      </Row>
      {seat.seatHeldUntil && (
        <Text variant="secondary" bold color="warning">
          {t('heldUntil', { time: f.moment(seat.seatHeldUntil) })}
        </Text>
      )}
      {seat.owed.map(({ id, month, amount }) => (
        <Button
          key={id}
          small
          kind="accent"
          icon={Wallet}
          label={t('collect', { month: f.month(month), amount: f.won(amount) })}
          onPress={() => onCollect(id)}
        />
      ))}
    </Card>
  );
}

export function CollectSheet({
  invoiceId,
  onClose,
}: {
  invoiceId: string;
  onClose(): void;
}) {
  const ledger = useText(ledgerText);
  const read = useRead(tuitionApi.invoiceLedger, { id: invoiceId });
  if (read.data)
    return <RecordPaymentSheet row={read.data} onClose={onClose} />;
  return (
    read.error && (
      <Sheet title={ledger('recordPayment')} onClose={onClose}>
        <Loaded read={read}>{() => null}</Loaded>
      </Sheet>
    )
  );
}
