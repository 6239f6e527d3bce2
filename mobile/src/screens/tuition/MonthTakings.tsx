import type { Output, Takings, tuitionApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Wallet from 'lucide-react-native/icons/wallet';
import {
  Badge,
  Button,
  Card,
  Detail,
  EmptyState,
  HeroCard,
  Menu,
  MenuRow,
  Row,
} from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import { TakingsBar } from './TakingsBar';

function BranchTakings({ classes }: { classes: Takings[] }) {
  const t = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const sum = (key: keyof Takings) =>
    classes.reduce((total, each) => total + each[key], 0);
  const all = {
    billed: sum('billed'),
    collected: sum('collected'),
    refunded: sum('refunded'),
    owed: sum('owed'),
    received: sum('received'),
    returned: sum('returned'),
    refundOwed: sum('refundOwed'),
    writtenOff: sum('writtenOff'),
  };
  const besides = (
    ['received', 'returned', 'refundOwed', 'writtenOff'] as const
  ).filter(key => all[key] > 0);
  return (
    <>
      <HeroCard
        label={word('collected')}
        title={f.won(all.collected)}
        detail={t('ofBilled', { billed: f.won(all.billed) })}
      >
        <TakingsBar {...all} />
        <Row wrap>
          {all.owed > 0 ? (
            <Badge
              fill="orange"
              label={t('unpaidPart', { amount: f.won(all.owed) })}
            />
          ) : (
            <Badge fill="green" label={t('settled')} />
          )}
          {all.refunded > 0 && (
            <Badge
              fill="yellow"
              label={t('refundedPart', { amount: f.won(all.refunded) })}
            />
          )}
        </Row>
      </HeroCard>
      {/* In a month with nothing but plain payments, this would only repeat the figure above. */}
      {besides.some(key => key !== 'received') && (
        <Card>
          {besides.map(key => (
            <Detail key={key} label={word(key)} value={f.won(all[key])} />
          ))}
        </Card>
      )}
    </>
  );
}

/** The month's sums, the families' credit, and the other months that are still open. */
export function MonthTakings({
  status,
  onMonth,
}: {
  status: Output<typeof tuitionApi.paymentStatus>;
  onMonth(month: string): void;
}) {
  const t = useText(ledgerText);
  const books = useText(booksText);
  const f = useFormats();
  const navigation = useNavigation();
  const atDesk = useMay('money.record');
  return (
    <>
      {status.classes.length === 0 ? (
        <EmptyState
          icon={Wallet}
          title={t('noInvoices')}
          hint={t('noInvoicesHint')}
        />
      ) : (
        <BranchTakings classes={status.classes} />
      )}
      {atDesk && status.credit > 0 && (
        <Menu>
          <MenuRow
            icon={PiggyBank}
            fill="green"
            title={books('credits')}
            hint={f.won(status.credit)}
            onPress={() => navigation.navigate('Credits')}
          />
        </Menu>
      )}
      {status.otherMonths.map(other => (
        <Button
          key={other.month}
          small
          kind="secondary"
          icon={CircleAlert}
          label={t('openIn', {
            month: f.monthYear(other.month),
            count: other.openCount,
          })}
          onPress={() => onMonth(other.month)}
        />
      ))}
    </>
  );
}
