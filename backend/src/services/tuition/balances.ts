import type { FamilyAtBranch, Payment } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { Given } from '../../db/hotRead';

// The one place that says how the money of an invoice `i` stands, in won. Nothing here is stored.

/** Written out, so that the partial index applies. `settle` keeps the status true to `money`. */
export const owed = sql<boolean>`i.status in ('unpaid', 'failed')`;

export const billed = sql<number>`(case when i.status = 'void' then 0 else i.amount end)`;

export interface Money {
  /** Always `collected + refunded + owed`. */
  billed: number;
  /** Every won that came in and went out, as the bank saw it. */
  received: number;
  returned: number;
  /** What it took from the family's credit or, below 0, gave to it. */
  drawn: number;
  /** The money that is on it now: `kept + owedBack`. */
  held: number;
  /** The part of the price that was paid and given back, and so is not owed again. */
  refunded: number;
  collected: number;
  owed: number;
  kept: number;
  owedBack: number;
  /** What was paid beyond the price and is not to be returned, which makes it credit. */
  spare: number;
}

/** One row. Join it laterally where several figures are needed. */
export const money = sql<Money>`(
  select billed, received, returned, drawn, held, refunded, collected, kept,
    billed - refunded - collected as owed, held - kept as owed_back,
    greatest(0, case when i.status = 'void' then least(received - returned, converted)
      else received - returned - (billed - refunded) - greatest(0, unwanted - (returned + converted - of_price)) end) as spare
  from (select coalesce(sum(amount), 0)::int as received,
      least(coalesce(sum(amount) filter (where surplus), 0),
        coalesce(sum(amount) filter (where id is distinct from i.payment_id), 0))::int as unwanted
      from payments where invoice_id = i.id and status = 'succeeded') came,
    (select coalesce(sum(amount) filter (where payment_id is not null), 0)::int as returned,
      coalesce(sum(amount) filter (where payment_id is null), 0)::int as converted,
      coalesce(sum(of_price), 0)::int as of_price
      from refunds r where invoice_id = i.id and not exists (select from corrections where refund_id = r.id)) went,
    (select coalesce(sum(amount), 0)::int as drawn from credit_moves where invoice_id = i.id) moved,
    lateral (select ${billed} as billed, least(of_price, ${billed}) as refunded, received - returned + drawn as held) sums,
    lateral (select least(held, billed - refunded) as collected) paid,
    lateral (select least(held, coalesce(i.keepable, collected)) as kept) allowed)`;

const figure = (name: keyof Money) =>
  sql<number>`(select ${sql.ref(`m.${name}`)} from ${money} m)`;

/** Its balance. */
export const amountOwed = sql<number>`(case when ${owed} then ${figure('owed')} else 0 end)`;
/** Its `refunded`, which needs no adding up where nothing was ever given back. */
export const refundedPart = sql<number>`(case when exists (select from refunds where invoice_id = i.id) then ${figure('refunded')} else 0 end)`;
export const paidAndKept = figure('kept');
export const collected = figure('collected');
export const received = figure('received');
export const returned = figure('returned');

/** How much of its price credit has paid. */
export const creditUsed = sql<number>`(select greatest(0, least(m.drawn, m.billed - m.received)) from ${money} m)`;

// Years of settled invoices are passed over without adding anything up.
const monthGone = sql<boolean>`(i.keepable is not null or i.status = 'void')`;
const unwantedPayments = sql`payments where surplus`;
export const owedBack = sql<number>`(case when ${monthGone}
  or exists (select from ${unwantedPayments} and invoice_id = i.id) then ${figure('owedBack')} else 0 end)`;
export const isOwedBack = sql<boolean>`${owedBack} > 0`;
/** The ids of all that may be owed, reported or owed back. Each side has a partial index. */
export const unsettledIds = sql`(
  select id from invoices i where ${owed} or i.claim_open or ${monthGone}
  union select invoice_id from ${unwantedPayments})`;

/** The part of `owedBack` that is of the payment `p`. Unwanted payments go back first, then the latest. */
export const owedBackOfPayment = sql<number>`(case when p.status = 'succeeded' and (p.surplus or ${monthGone})
  then greatest(0, least(p.amount - p.refunded, ${figure('owedBack')} - (
    select coalesce(sum(amount - refunded), 0)::int from payments
    where invoice_id = i.id and status = 'succeeded' and (surplus, number) > (p.surplus, p.number)))) else 0 end)`;

/** What came in and went out one by one, oldest first, as a bank's statement has them. */
export const movements = sql<
  { day: string; kind: Payment['method'] | 'refund'; amount: number }[]
>`(select coalesce(json_agg(moved order by day, created_at, amount desc), '[]') from (
  select paid_on as day, created_at, method as kind, amount from payments where invoice_id = i.id and status = 'succeeded'
  union all
  select (created_at at time zone 'Asia/Seoul')::date, created_at, 'refund', -amount from refunds r
  where invoice_id = i.id and payment_id is not null and not exists (select from corrections where refund_id = r.id)) moved)`;

type Credit = FamilyAtBranch & { amount: number };

/** The rows `(family_id, branch_id, amount)` that these moves add up to. */
const creditsFrom = (moves: RawBuilder<unknown>) => sql<Credit>`(
  select kin.family_id, taken.branch_id, -sum(move.amount)::int as amount
  from ${moves} group by 1, 2 having sum(move.amount) <> 0)`;

/** All credit there is. Narrow it by branch. */
export const credits = creditsFrom(sql`credit_moves move
  join invoices source on source.id = move.invoice_id join enrollments seat on seat.id = source.enrollment_id
  join children kin on kin.id = seat.child_id join classes taken on taken.id = seat.class_id`);

/** `offset 0` keeps each step on its index. Left free, the planner scans whole tables for each family. */
const movesOf = (condition: RawBuilder<unknown>) => sql`children kin,
    lateral (select id, class_id from enrollments where child_id = kin.id offset 0) seat,
    lateral (select branch_id from classes where id = seat.class_id offset 0) taken,
    lateral (select id from invoices where enrollment_id = seat.id offset 0) source,
    lateral (select amount from credit_moves where invoice_id = source.id offset 0) move
  where exists (select from credit_moves) and ${condition}`;

export const creditsOfFamilies = (familyIds: Given<string[]>) =>
  creditsFrom(movesOf(sql`kin.family_id = any(${familyIds})`));

export const creditOf = (familyId: Given, branchId: Given) =>
  sql<number>`(select coalesce(-sum(move.amount), 0)::int
  from ${movesOf(sql`kin.family_id = ${familyId} and taken.branch_id = ${branchId}`)})`;

/** The credit of the family of the child `ch`, at the branch of the class `c`. */
export const familyCredit = creditOf(
  sql.ref('ch.familyId'),
  sql.ref('c.branchId'),
);

export const moneyOf = (db: Db, invoiceId: string) =>
  db
    .selectFrom('invoices as i')
    .crossJoinLateral(money.as('m'))
    .selectAll('m')
    .where('i.id', '=', invoiceId)
    .executeTakeFirstOrThrow();

/** Invoices `i` of enrollments `e`, each with how it stands. */
export const balances = (db: Db) =>
  db
    .selectFrom('invoices as i')
    .innerJoin('enrollments as e', 'e.id', 'i.enrollmentId')
    .crossJoinLateral(money.as('m'))
    .select([
      'i.id',
      'i.enrollmentId',
      'i.month',
      'm.owed',
      'm.kept',
      'm.owedBack',
    ]);
