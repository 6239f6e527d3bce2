import {
  balanceOf,
  groupsOf,
  type InvoiceEntry,
  isAwaited,
  reportHolds,
  seoulDay,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import { space } from '../../theme';
import { CallBranch } from './CallBranch';
import { namesOfAll } from './names';
import { useDue } from './useDue';

/** Something owed, with the way to pay it. Several invoices are of one family and branch, and are paid as one. */
export function InvoiceCard({
  invoices,
}: {
  invoices: [InvoiceEntry, ...InvoiceEntry[]];
}) {
  const t = useText(tuitionText);
  const f = useFormats();
  const navigation = useNavigation();
  const due = useDue(invoices, 'shortDate');
  const [first] = invoices;
  const several = invoices.length > 1;
  const waiting = invoices.every(isAwaited);
  const rejected = !waiting && invoices.some(each => each.rejectedAt);
  const failed = invoices.some(each => each.status === 'failed');
  const tone = rejected || failed ? 'danger' : 'warning';
  const standing = [
    first.checking && t('checking'),
    first.claimOpen && t('claimed'),
    rejected && t('notConfirmed'),
    failed && t('autopayFailed'),
  ].find(Boolean);
  const [heldUntil] = invoices
    .flatMap(
      each =>
        (!each.checking && !reportHolds(each) && each.seatHeldUntil) || [],
    )
    .sort();
  const deadline =
    heldUntil && t('seatHeld', { date: f.shortDate(seoulDay(heldUntil)) });
  const note = [standing, deadline ?? due].filter(Boolean).join('\n');
  const pay = several ? 'payAll' : 'pay';

  const open = () =>
    several
      ? navigation.navigate('PayAll', {
          familyId: first.familyId,
          branchId: first.branchId,
          listed: invoices,
        })
      : navigation.navigate('Pay', { invoiceId: first.id, listed: first });

  return (
    <Card tone={waiting ? 'info' : tone}>
      <Row gap={space.gap}>
        <Stack grow gap={0}>
          <Text variant="figure">{f.won(balanceOf(invoices))}</Text>
          <Text variant="secondary">{namesOfAll(invoices, f)}</Text>
          {Boolean(note) && (
            <Text variant="secondary" bold color={waiting ? 'blue' : tone}>
              {note}
            </Text>
          )}
        </Stack>
        <Button
          kind={waiting ? 'secondary' : 'primary'}
          label={t(waiting ? 'view' : pay)}
          onPress={open}
        />
      </Row>
      {rejected && <CallBranch phone={first.branchPhone} />}
    </Card>
  );
}

/** A card for all that can be paid at once, and one for each payment that is being confirmed. */
export const BillCards = ({ invoices }: { invoices: InvoiceEntry[] }) =>
  groupsOf(invoices, each =>
    isAwaited(each) ? each.id : each.familyId + each.branchId,
  ).map(bill => <InvoiceCard key={bill[0].id} invoices={bill} />);
