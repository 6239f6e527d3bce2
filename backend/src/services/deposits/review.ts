import {
  balanceOf,
  type BankStatement,
  byLikelihood,
  type DepositRow,
  distinctChildName,
  matchDeposits,
  namedBy,
  seoulDay,
  totalOf,
  type Verdict,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { transaction } from '../../db/transaction';
import { plainHash } from '../../hashes';
import { namesakeAtBranch } from '../../seats/namesakes';
import { namedInvoices, paidAheadFor } from '../tuition/invoices';
import { lockBooksAt } from '../tuition/locked';
import { candidatesFor } from './candidates';
import { payingFamilies } from './families';
import {
  depositsOf,
  lockBankAccount,
  type StoredDeposit,
  storedStatement,
  storeLinks,
} from './records';

// No match is stored. Each look at a statement matches it against what is owed at that moment.

interface Look {
  /** A deposit to leave undecided, so that what its family owes can be seen apart from it. */
  without?: string;
  /** Families to read besides those that the deposits point to. */
  also?: string[] | 'everyone';
  /** Locks each family's books before they are read. */
  locking?: boolean;
}

export async function judgeStatement(
  { clock }: Context,
  db: Db,
  id: string,
  { without, also = [], locking = false }: Look = {},
) {
  const today = seoulDay(clock.now());
  const statement = await storedStatement(db, id);
  const deposits = await depositsOf(db, id);
  const firstDay = deposits.reduce(
    (first, { day }) => (day < first ? day : first),
    today,
  );
  const { branchId, sharing } = statement;
  const open = deposits.filter(
    deposit => deposit.unbooked !== 0 || deposit.id === without,
  );
  const among =
    also === 'everyone'
      ? undefined
      : (await candidatesFor(db, [branchId, ...sharing], open))?.concat(also);
  if (locking) await lockBooksAt(db, branchId, among);
  return {
    ...statement,
    deposits,
    ...matchDeposits<StoredDeposit>(
      deposits.map(deposit =>
        deposit.id === without ? { ...deposit, decision: 'held' } : deposit,
      ),
      await payingFamilies(db, { branchId, firstDay, among }, sharing),
      { today, branchWords: statement.branchWords },
    ),
  };
}

export type Judged = Awaited<ReturnType<typeof judgeStatement>>;

export const matchesIn = ({ verdicts }: Judged) =>
  verdicts.flatMap(({ deposit, family, parts, difference }) =>
    family && parts ? { deposit, family, parts, difference } : [],
  );

export const digestOf = (judged: Judged) =>
  plainHash(
    JSON.stringify(
      matchesIn(judged).map(({ deposit, family, parts }) => [
        deposit.id,
        deposit.unbooked,
        family.id,
        parts.map(({ item, amount }) => [item.id, amount]),
      ]),
    ),
  );

/** The deposits that have turned out to be recorded by hand. */
export const linksIn = ({ verdicts }: Judged) =>
  verdicts.flatMap(({ deposit, family, recorded = [] }) =>
    family
      ? recorded.map(({ id }) => ({
          depositId: deposit.id,
          familyId: family.id,
          paymentId: id,
        }))
      : [],
  );

type Paid = { id: string; childName: string; month?: string };

const describe = (invoices: Paid[]) => ({
  invoiceIds: [...new Set(idsOf(invoices))],
  childNames: [...new Set(invoices.map(each => each.childName))].sort(),
  months: [...new Set(invoices.flatMap(each => each.month ?? []))].sort(),
});

function bookedBy(
  { paid }: StoredDeposit,
  statementId: string,
): DepositRow['bookedBy'] {
  if (paid.length === 0) return 'another_branch';
  if (paid.every(part => part.byHand)) return 'hand';
  return paid.some(part => part.statementId === statementId)
    ? 'this_statement'
    : 'another_statement';
}

function rowOf(
  verdict: Verdict<StoredDeposit>,
  statementId: string,
  invoices: Map<string, Paid>,
): DepositRow {
  const { deposit, parts, doubt = null, difference = 0 } = verdict;
  const row = {
    ...deposit,
    ...describe([]),
    time: deposit.time?.slice(0, 5) ?? null,
    doubt,
    difference,
    bookedBy: null,
    paymentId: deposit.paid.at(-1)?.sumId ?? null,
  };
  if (deposit.unbooked === 0)
    return {
      ...row,
      ...describe(
        deposit.paid.flatMap(part => invoices.get(part.invoiceId) ?? []),
      ),
      result: 'booked',
      bookedBy: bookedBy(deposit, statementId),
    };
  if (parts?.length)
    return {
      ...row,
      ...describe(parts.map(({ item }) => invoices.get(item.id) ?? item)),
      result: 'matched',
    };
  const family =
    verdict.family ?? byLikelihood(verdict, namedBy(verdict))[0]?.family;
  if (!family || deposit.decision === 'aside')
    return { ...row, result: 'unknown' };
  const childNames =
    family.invoices.length > 0
      ? describe(family.invoices).childNames
      : family.childNames;
  if (parts) return { ...row, childNames, result: 'matched' };
  return {
    ...row,
    childNames,
    result: 'choose',
    difference: deposit.unbooked - balanceOf(family.invoices),
  };
}

/** The invoices that were paid or chosen. Where a manager chose between namesakes, the name says which. */
async function invoicesNamedIn(db: Db, { deposits, verdicts }: Judged) {
  const paidBy = ({ paid }: StoredDeposit) => paid.map(part => part.invoiceId);
  const chosen = verdicts.flatMap(({ deposit, parts = [] }) =>
    deposit.decision === 'chosen'
      ? [...paidBy(deposit), ...parts.map(part => part.item.id)]
      : [],
  );
  const invoices = await namedInvoices(db)
    .select([
      'i.id',
      'i.month',
      paidAheadFor.as('paidAheadFor'),
      sql<
        string | null
      >`case when i.id = any(${chosen}) then ${namesakeAtBranch} end`.as(
        'namesakeHint',
      ),
    ])
    .where(
      sql<boolean>`i.id = any(${[...deposits.flatMap(paidBy), ...chosen]})`,
    )
    .execute();
  return new Map<string, Paid>(
    invoices.map(each => [
      each.id,
      each.paidAheadFor
        ? { id: each.id, childName: each.paidAheadFor }
        : { ...each, childName: distinctChildName(each) },
    ]),
  );
}

export async function readStatement(
  context: CallerContext,
  { id }: { id: string },
): Promise<BankStatement> {
  const { db } = context;
  let judged = await judgeStatement(context, db, id);
  // A link moves no money. It is stored as soon as it is seen, so that one record never passes for two deposits.
  while (linksIn(judged).length > 0)
    judged = await transaction(db, async trx => {
      await lockBankAccount(trx, context.scope.branchId);
      await storeLinks(trx, linksIn(await judgeStatement(context, trx, id)));
      return judgeStatement(context, trx, id);
    });
  const invoices = await invoicesNamedIn(db, judged);
  const rows = new Map(
    judged.verdicts.map(verdict => [
      verdict.deposit.id,
      rowOf(verdict, id, invoices),
    ]),
  );
  return {
    id,
    rows: judged.deposits.flatMap(deposit => rows.get(deposit.id) ?? []),
    skippedSheets: judged.skippedSheets,
    bookedAmount: totalOf(bookedFrom(id, judged.deposits)),
    digest: digestOf(judged),
  };
}

/** The payments that a statement has booked, and that stand. */
export const bookedFrom = (statementId: string, deposits: StoredDeposit[]) =>
  deposits
    .flatMap(deposit => deposit.paid)
    .filter(part => part.statementId === statementId);
