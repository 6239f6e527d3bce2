import {
  balanceOf,
  type BankStatement,
  type DepositDecision,
  type DepositRow,
  depositsApi,
  type Input,
  totalOf,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import { useToast } from '../../components';
import { useTypedSearch } from '../../hooks/useTypedSearch';
import { useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import { useDepositWords } from './useDepositWords';
import { useKeepStatement } from './useStatement';

export interface DepositProps {
  statementId: string;
  row: DepositRow;
  /** She has matched it or set it aside. */
  onSettled(statement: BankStatement): void;
}

type Choice = Pick<
  Input<typeof depositsApi.decide>,
  'familyId' | 'recordedIds' | 'shownOwed'
>;

/** Saves what she says of a deposit. */
export function useDecision({ statementId: id, row, onSettled }: DepositProps) {
  const t = useText(depositsText);
  const toast = useToast();
  const keep = useKeepStatement();
  const sender = useDepositWords().sender(row);
  const [tried, setTried] = useState<DepositDecision | null>();
  const write = useWrite(depositsApi.decide, {
    onSuccess(statement, { decision }) {
      toast(t(`saved_${decision ?? 'held'}`, { sender }));
      if (decision === 'chosen' || decision === 'aside') onSettled(statement);
      keep(statement);
    },
  });
  return {
    error: write.error,
    isSaving: (decision: DepositDecision | null) =>
      write.pending && tried === decision,
    save(decision: DepositDecision | null, choice?: Choice) {
      setTried(decision);
      write.run({
        id,
        depositId: row.id,
        decision,
        ...choice,
        shown: { decision: row.decision },
      });
    },
  };
}

/** The families on offer for a deposit, the one picked, and what matching it would book. */
export function useDepositChoice({ statementId: id, row }: DepositProps) {
  const { q, field } = useTypedSearch();
  const families = useRead(depositsApi.families, { id, depositId: row.id, q });
  const [pickedId, pick] = useState<string>();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const family = families.data?.items.find(each =>
    pickedId ? each.id === pickedId : each.likeliest,
  );
  const linked =
    family?.recorded.filter(record => ticks[record.id] ?? record.likely) ?? [];
  return {
    families,
    searchField: field,
    searched: q !== '',
    family,
    pick,
    /** The family's records that she says are this same money. */
    linked,
    tick: (recordId: string, ticked: boolean) =>
      setTicks({ ...ticks, [recordId]: ticked }),
    toBook: row.unbooked - totalOf(linked),
    choice: family && {
      familyId: family.id,
      recordedIds: linked.map(record => record.id),
      shownOwed: balanceOf(family.invoices),
    },
  };
}
