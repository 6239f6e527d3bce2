import {
  isOwed,
  type LedgerRow,
  type Output,
  PAGE_SIZE,
  tuitionApi,
} from '@hoopbell/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { usePagedRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Card,
  EmptyState,
  Link,
  Menu,
  PagedList,
  Section,
  useToast,
} from '../../components';
import { useAdminBranchId, useMay } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { ClassTakings } from './ClassTakings';
import { LedgerEntry } from './LedgerEntry';

type Status = Output<typeof tuitionApi.paymentStatus>;

/** How many of each list stand open, so that 200 children fit a few screens. */
const LISTED = 3;

/** The reports and refunds that wait for the branch. */
export function Waiting({ rows }: { rows: LedgerRow[] }) {
  const t = useText(ledgerText);
  const [count, setCount] = useState(LISTED);
  if (rows.length === 0) return null;
  return (
    <Section title={t('needsYou', { count: rows.length })}>
      <Menu>
        {rows.slice(0, count).map(row => (
          <LedgerEntry key={row.id} apart wholeReport row={row} />
        ))}
        {rows.length > count && (
          <Link
            label={t('more', {
              count: Math.min(rows.length - count, PAGE_SIZE),
            })}
            onPress={() => setCount(count + PAGE_SIZE)}
          />
        )}
      </Menu>
    </Section>
  );
}

export function RemindAll({ count }: { count: number }) {
  const t = useText(ledgerText);
  const toast = useToast();
  const id = useAdminBranchId();
  const remind = useWrite(tuitionApi.remindAll, {
    onSuccess: ({ families }) => toast(t('remindedAll', { count: families })),
    onError: error => toast(error.message, 'failure'),
  });
  if (!useMay('money.record') || count === 0) return null;
  return (
    <Button
      kind="secondary"
      icon={BellRing}
      label={t('remindAll', { count })}
      busy={remind.pending}
      onPress={() => remind.run({ id })}
    />
  );
}

/** The month's classes, those with something to settle first. */
export function ClassLists({
  classes,
  toRemind,
  month,
}: Status & { month: string }) {
  const t = useText(ledgerText);
  const [showPaid, setShowPaid] = useState(false);
  const open = classes.filter(each => each.openCount > 0);
  const paid = classes.filter(each => each.openCount === 0);
  const named = open
    .filter(each => each.open.some(row => isOwed(row) && !row.claimOpen))
    .slice(0, LISTED);

  return (
    <>
      {open.length > 0 && (
        <Section title={t('toSettle')}>
          <RemindAll count={toRemind} />
          {[...named, ...open.filter(each => !named.includes(each))].map(
            takings => (
              <ClassTakings
                key={takings.id}
                takings={takings}
                month={month}
                brief={!named.includes(takings)}
              />
            ),
          )}
        </Section>
      )}
      {paid.length > 0 && (
        <Section title={t('settled')}>
          {showPaid || paid.length <= LISTED ? (
            paid.map(takings => (
              <ClassTakings key={takings.id} takings={takings} month={month} />
            ))
          ) : (
            <Button
              kind="secondary"
              label={t('showSettled', { count: paid.length })}
              onPress={() => setShowPaid(true)}
            />
          )}
        </Section>
      )}
    </>
  );
}

export function SearchResults({ q, month }: { q: string; month: string }) {
  const t = useText(ledgerText);
  const f = useFormats();
  const read = usePagedRead(tuitionApi.searchLedger, {
    id: useAdminBranchId(),
    q,
    month,
  });
  return (
    <PagedList
      read={read}
      empty={
        <EmptyState
          icon={Search}
          title={t('noMatch')}
          hint={t('noMatchHint', { month: f.monthYear(month) })}
        />
      }
    >
      {row => (
        <Card flush>
          <LedgerEntry apart row={row} />
        </Card>
      )}
    </PagedList>
  );
}
