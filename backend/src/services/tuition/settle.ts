import {
  type CreditClaim,
  type Invoice,
  Problem,
  shareCredit,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { confirmSeats } from '../enrollment/hold';
import { money, owed } from './balances';
import { checking } from './invoices';
import { afterLeaving } from './refundsDue';
import { realignSubscriptions } from './subscriptionState';

/** As `books`, each family and branch that these invoices belong to, and as `i` all of its invoices. */
export const booksAround = (invoiceIds: string[]) => sql`
  (select distinct (select family_id from children where id = e.child_id) as family_id,
      (select branch_id from classes where id = e.class_id) as branch_id
    from invoices i, lateral (select * from enrollments where id = i.enrollment_id offset 0) e
    where i.id = any(${invoiceIds})) books
  cross join lateral (select id, name from children where family_id = books.family_id offset 0) ch
  cross join lateral (select * from enrollments where child_id = ch.id
    and (select branch_id from classes where id = class_id) = books.branch_id offset 0) e
  cross join lateral (select * from invoices where enrollment_id = e.id offset 0) i`;

/** Stores what `shareCredit` decides, and gives the invoices that this touched. */
async function moveCredit(
  trx: Db,
  invoiceIds: string[],
  now: Date,
  undoing: boolean,
) {
  const named = sql`i.id = any(${invoiceIds})`;
  // An invoice draws nothing while a card is being charged for its balance, nor when an undo
  // uncovers a month that the child has left, which is not going to be owed.
  const waits = sql`${checking} or ${undoing} and (i.keepable is not null or ${afterLeaving})`;
  const { rows } = await sql<{ claims: (CreditClaim & { id: string })[] }>`
    select json_agg(json_build_object('id', i.id, 'drawn', m.drawn,
      'least', greatest(m.returned - m.received, case when ${undoing} and ${named} then -m.spare end),
      'most', case when m.spare > 0 then -m.spare else greatest(short, 0) end,
      'wanted', case when ${waits} then least(m.drawn, short) else short end)
      order by i.month, i.created_at, i.id) as claims
    from ${booksAround(invoiceIds)}, lateral ${money} m,
      lateral (select m.billed - m.refunded - m.received + m.returned as short) without_credit
    where ${named} or ${owed} or exists (select from credit_moves where invoice_id = i.id)
    group by books.family_id, books.branch_id`.execute(trx);

  const moves = rows.flatMap(({ claims }) => {
    const { shares, credit } = shareCredit(claims);
    if (undoing && credit < 0) throw new Problem('credit_refunded');
    return shares
      .filter(({ share, drawn }) => share !== drawn)
      .map(({ id, share, drawn }) => ({
        invoiceId: id,
        amount: share - drawn,
        createdAt: now,
      }));
  });
  if (moves.length > 0)
    await trx.insertInto('creditMoves').values(moves).execute();
  return moves.map(move => move.invoiceId);
}

const statusByMoney = sql`case when i.status = 'void' or m.owed > 0 and ${owed} then i.status when m.owed > 0 then 'unpaid'
  when m.collected = 0 and m.refunded > 0 then 'refunded' else 'paid' end`;

/** The payment whose receipt a settled invoice leads to: the one that completed it, while that stands. */
const settlingPayment = sql`case when i.status <> 'void' and m.owed = 0 then (
  select id from payments where invoice_id = i.id and status = 'succeeded' and (not surplus or m.collected > 0)
  order by refunded = amount and m.collected > 0, surplus, id is distinct from i.payment_id, number desc limit 1) end`;

/** Has statuses, seats and auto-pay follow the money, and gives the invoices that hold too little or too much. */
async function storeStatuses(
  trx: Db,
  invoiceIds: string[],
  now: Date,
  paidAt: Date,
) {
  const { rows } = await sql<
    Pick<Invoice, 'id' | 'enrollmentId' | 'status'> & { even: boolean }
  >`
    with stands as (
      select i.id, i.enrollment_id, m.owed, m.held = m.billed - m.refunded as even,
        ${statusByMoney} as status, ${settlingPayment} as payment_id
      from invoices i, lateral ${money} m where i.id = any(${invoiceIds})),
    stored as (
      update invoices i set status = stands.status, payment_id = stands.payment_id,
        paid_at = case when stands.owed = 0 then coalesce(i.paid_at, ${paidAt}) end,
        reopened_at = case when stands.owed > 0 then ${now}::timestamptz end, reminder_stage = 0
      from stands where i.id = any(${invoiceIds}) and i.id = stands.id
        and (i.status, i.payment_id) is distinct from (stands.status, stands.payment_id))
    select id, enrollment_id, status, even from stands`.execute(trx);
  await confirmSeats(
    trx,
    rows.filter(each => each.status === 'paid').map(each => each.enrollmentId),
  );
  await realignSubscriptions(
    trx,
    rows.map(each => each.enrollmentId),
  );
  return idsOf(rows.filter(each => !each.even));
}

/**
 * Call after any change to these invoices' lines or money, holding their families' locks.
 * What was paid too much becomes credit, credit pays what is owed, and statuses, seats and
 * auto-pay follow. When `undoing`, credit that they should never have given is taken back
 * even where it has been spent.
 */
export async function settle(
  trx: Db,
  invoiceIds: string[],
  now: Date,
  { undoing = false, paidAt = now } = {},
) {
  if (invoiceIds.length === 0) return;
  const touched = await moveCredit(trx, invoiceIds, now, undoing);
  await storeStatuses(trx, [...invoiceIds, ...touched], now, paidAt);
}

/** The same, after payments. Nearly all are exactly the balance, and then the family's other invoices need not be read. */
export async function settlePaid(
  trx: Db,
  invoiceIds: string[],
  now: Date,
  paidAt = now,
) {
  await settle(trx, await storeStatuses(trx, invoiceIds, now, paidAt), now, {
    paidAt,
  });
}
