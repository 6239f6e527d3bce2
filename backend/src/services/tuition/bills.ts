import {
  type Bill,
  found,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  type Payable,
  SEAT_HOLD_MS,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { compiledOnce } from '../../db/compiledOnce';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';

export type Reader = Pick<CallerContext, 'db' | 'caller'>;

// Conditions on an invoice `i`, written out so that the partial indexes apply.
export const owed = sql<boolean>`i.status in ('unpaid', 'failed')`;
export const checking = sql<boolean>`exists (select from payments where invoice_id = i.id and status = 'pending')`;
export const unresolved = sql<boolean>`(i.claim_open or ${checking})`;

// Conditions on an enrollment `e`.
export const hasPlan = sql<boolean>`exists (select from subscriptions where enrollment_id = e.id and status <> 'cancelled')`;
export const autopayOffered = sql<boolean>`(e.status in ('pending', 'active') and not ${hasPlan}
  and not exists (select from invoices where enrollment_id = e.id and month = e.end_month))`;

/** Enrollments joined to the child, class and branch that they are for. */
export const namedEnrollments = (db: Db) =>
  db
    .selectFrom('enrollments as e')
    .innerJoin('children as ch', 'ch.id', 'e.childId')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .innerJoin('branches as b', 'b.id', 'c.branchId')
    .select([
      'ch.name as childName',
      'c.title as classTitle',
      'b.name as branchName',
    ]);

export const namedInvoices = (db: Db) =>
  namedEnrollments(db).innerJoin('invoices as i', 'i.enrollmentId', 'e.id');

export const bills = (db: Db) =>
  namedInvoices(db).select([
    'i.id',
    'i.enrollmentId',
    'i.month',
    'i.amount',
    'i.status',
    'i.paidAt',
    'i.paymentId',
    'i.claimOpen',
    'i.claimedAt',
    checking.as('checking'),
    sql<string | null>`case when e.status = 'pending'
      then e.created_at + ${sql.lit(SEAT_HOLD_MS)} * interval '1 millisecond' end`.as(
      'seatHeldUntil',
    ),
  ]);

const billsOf = (db: Db, parentId: string) =>
  bills(db).where('ch.parentId', '=', parentId);

/** Everything that a family owes, oldest first. */
export const owedBills = compiledOnce<[parentId: string], Bill>(
  (db, parentId) =>
    billsOf(db, parentId).where(owed).orderBy('i.month').orderBy('i.id'),
);

export async function listBills(
  { db, caller }: CallerContext,
  { status, cursor }: Parsed<typeof tuitionApi.bills>,
) {
  let query = billsOf(db, caller.id);
  if (status) query = query.where(owed);
  if (cursor)
    query = query.where(
      sql<boolean>`(i.month, i.id) < (select month, id from invoices where id = ${cursor})`,
    );
  return pageOf(
    await query
      .orderBy('i.month', 'desc')
      .orderBy('i.id', 'desc')
      .limit(sql.lit(PAGE_SIZE + 1))
      .execute(),
  );
}

export async function readBill(
  { db, caller }: Reader,
  { id }: { id: string },
): Promise<Payable> {
  return found(
    await billsOf(db, caller.id)
      .select(eb => [
        'b.phone as branchPhone',
        sql<Payable['bank']>`case when b.bank_name is not null then
          json_build_object('name', b.bank_name, 'account', b.bank_account, 'holder', b.bank_holder) end`.as(
          'bank',
        ),
        autopayOffered.as('autopayOffered'),
        eb
          .selectFrom('payments')
          .select('declineReason')
          .whereRef('invoiceId', '=', 'i.id')
          .orderBy('number', 'desc')
          .limit(1)
          .as('declineReason'),
      ])
      .where('i.id', '=', id)
      .executeTakeFirst(),
  );
}

/** Changes an invoice or plan that `read` lets the caller see, under its enrollment's lock, and reads it again. */
export const changeLocked = <T extends { enrollmentId: string }>(
  { db, caller }: Reader,
  id: string,
  read: (reader: Reader, input: { id: string }) => Promise<T>,
  change: (trx: Db, record: T) => Promise<unknown>,
) =>
  transaction(db, async trx => {
    const current = () => read({ db: trx, caller }, { id });
    await lock(trx, { enrollments: (await current()).enrollmentId });
    await change(trx, await current());
    return current();
  });
