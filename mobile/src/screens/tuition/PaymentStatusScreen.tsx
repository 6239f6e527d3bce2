import { monthOf, type Takings, tuitionApi } from '@hoopbell/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Badge,
  Button,
  EmptyState,
  HeroCard,
  IconButton,
  Loaded,
  Row,
  Screen,
  Section,
  Stepper,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import { ClassTakings } from './ClassTakings';
import { TakingsBar } from './TakingsBar';
import { useShareFile } from './useShareFile';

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
  };
  return (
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
  );
}

export function PaymentStatusScreen() {
  const t = useText(ledgerText);
  const f = useFormats();
  const id = useAdminBranchId();
  const [month, setMonth] = useState(monthOf(useToday()));
  const read = useRead(tuitionApi.paymentStatus, { id, month });
  const share = useShareFile(tuitionApi.paymentStatusCsv);

  return (
    <Screen
      title={t('paymentStatus')}
      read={read}
      actions={
        Boolean(read.data?.classes.length) && (
          <IconButton
            icon={Download}
            label={t('exportCsv')}
            disabled={share.pending}
            onPress={() => share.run({ id, month })}
          />
        )
      }
    >
      <Stepper unit="month" value={month} onChange={setMonth} />
      <Loaded read={read} skeleton={[160, 190, 190]}>
        {({ classes, otherMonths }) => (
          <>
            {classes.length === 0 ? (
              <EmptyState
                icon={Wallet}
                title={t('noInvoices')}
                hint={t('noInvoicesHint')}
              />
            ) : (
              <BranchTakings classes={classes} />
            )}
            {otherMonths.map(other => (
              <Button
                key={other.month}
                small
                kind="secondary"
                icon={CircleAlert}
                label={t('openIn', {
                  month: f.monthYear(other.month),
                  count: other.openCount,
                })}
                onPress={() => setMonth(other.month)}
              />
            ))}
            {[
              {
                title: t('toSettle'),
                items: classes.filter(each => each.openCount > 0),
              },
              {
                title: t('settled'),
                items: classes.filter(each => each.openCount === 0),
              },
            ].map(
              ({ title, items }) =>
                items.length > 0 && (
                  <Section key={title} title={title}>
                    {items.map(takings => (
                      <ClassTakings
                        key={takings.id}
                        takings={takings}
                        month={month}
                      />
                    ))}
                  </Section>
                ),
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
