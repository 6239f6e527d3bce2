import { type Bill, seoulDay } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import { space } from '../../theme';
import { namesOf } from './names';

/** Something owed, with the way to pay it. */
export function BillCard({ bill }: { bill: Bill }) {
  const t = useText(tuitionText);
  const f = useFormats();
  const navigation = useNavigation();
  const waiting = bill.checking || bill.claimOpen;
  const tone = bill.status === 'failed' ? 'danger' : 'warning';
  const note = [
    bill.checking && t('checking'),
    bill.claimOpen && t('claimed'),
    bill.status === 'failed' && t('autopayFailed'),
    bill.seatHeldUntil &&
      t('seatHeld', { date: f.shortDate(seoulDay(bill.seatHeldUntil)) }),
  ].find(Boolean);

  return (
    <Card tone={waiting ? 'info' : tone}>
      <Row gap={space.gap}>
        <Stack grow gap={0}>
          <Text variant="figure">{f.won(bill.amount)}</Text>
          <Text variant="secondary">{namesOf(bill, f.month(bill.month))}</Text>
          {Boolean(note) && (
            <Text variant="secondary" bold color={waiting ? 'blue' : tone}>
              {note}
            </Text>
          )}
        </Stack>
        <Button
          kind={waiting ? 'secondary' : 'primary'}
          label={t(waiting ? 'view' : 'pay')}
          onPress={() =>
            navigation.navigate('Pay', { invoiceId: bill.id, listed: bill })
          }
        />
      </Row>
    </Card>
  );
}
