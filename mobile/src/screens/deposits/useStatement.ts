import {
  type BankStatement,
  type DepositResult,
  type DepositRow,
  depositsApi,
} from '@hoopbell/domain';
import { useMemo, useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { readKey, useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import { useToast } from '../../components';
import { useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';

export const standingOfDeposit = (row: DepositRow) =>
  row.decision === 'aside' ? 'aside' : row.result;

/** What needs her comes first. */
const ORDER = ['choose', 'unknown', 'matched', 'booked', 'aside'] as const;

export const isUndecided = (row: DepositRow) =>
  ['choose', 'unknown'].includes(standingOfDeposit(row));

/** Shows the statement that a write answered with, without waiting for it to be read again. */
export function useKeepStatement() {
  const { queries } = useRuntime();
  return (statement: BankStatement) =>
    queries.setQueryData(
      readKey(depositsApi.statement, { id: statement.id }),
      statement,
    );
}

/** A statement's rows, its filter, the deposit in hand and the booking, however they are laid out. */
export function useStatement(id: string) {
  const t = useText(depositsText);
  const toast = useToast();
  const read = useRead(depositsApi.statement, { id });
  const [filter, setFilter] = useState<DepositResult>();
  const [selectedId, select] = useState<string>();
  const commit = useWrite(depositsApi.commit, {
    async onSuccess({ booked }) {
      // The button stays busy until the list shows them as booked.
      await read.refetch();
      setFilter(undefined);
      toast(t('bookedToast', { count: booked }));
    },
  });

  const all = useMemo(() => {
    const keyOf = (row: DepositRow) =>
      `${ORDER.indexOf(standingOfDeposit(row))} ${row.day} ${row.time}`;
    return [...(read.data?.rows ?? [])].sort(
      (a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)),
    );
  }, [read.data]);
  const those = (result: DepositResult) =>
    all.filter(row => standingOfDeposit(row) === result);
  const undecided = all.filter(isUndecided);

  /** Moves on to the next deposit that still needs her, or to none. */
  function advance({ rows }: BankStatement) {
    const waiting = new Set(rows.filter(isUndecided).map(row => row.id));
    const at = undecided.findIndex(row => row.id === selectedId);
    select(
      undecided
        .slice(at + 1)
        .find(row => waiting.has(row.id) && (!filter || row.result === filter))
        ?.id,
    );
  }

  return {
    read,
    all,
    rows: filter ? those(filter) : all,
    undecided,
    countOf: (result: DepositResult) => those(result).length,
    filter,
    toggleFilter: (result: DepositResult) =>
      setFilter(result === filter ? undefined : result),
    selected: all.find(row => row.id === selectedId),
    select,
    advance,
    booking: {
      count: those('matched').length,
      amount: those('matched').reduce((sum, row) => sum + row.unbooked, 0),
      pending: commit.pending,
      error: commit.error,
      run: () => commit.run({ id, shown: read.data?.digest }),
    },
  };
}

export type StatementView = ReturnType<typeof useStatement>;
