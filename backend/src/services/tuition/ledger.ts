import {
  found,
  type LedgerRow,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  seoulMonth,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { assertAdminOf } from '../access';
import { bills, namedInvoices, owed, type Reader } from './bills';
import { namedPayments } from './receipts';

/** How many open invoices of a class the month's overview names. */
const OPEN_LISTED = 3;

const surplusHeld = sql`payments where invoice_id = i.id and surplus and refunded < amount`;
const open = sql<boolean>`(${owed} or exists (select from ${surplusHeld}))`;

export const ledgerRows = (db: Db) =>
  bills(db)
    .innerJoin('parents as family', 'family.id', 'ch.parentId')
    .select([
      'e.classId',
      'ch.parentId',
      'family.name as parentName',
      'family.phone as parentPhone',
      'i.remindedOn',
      sql<number>`(select coalesce(sum(amount - refunded), 0) from ${surplusHeld})`.as(
        'refundOwed',
      ),
    ]);

export async function readLedgerRow(
  { db, caller }: Reader,
  { id }: { id: string },
): Promise<LedgerRow> {
  return found(
    await ledgerRows(db)
      .where('i.id', '=', id)
      .where('b.id', '=', caller.adminBranchId)
      .executeTakeFirst(),
  );
}

export const readInvoiceLedger = async (
  context: CallerContext,
  { id }: { id: string },
) => ({
  ...(await readLedgerRow(context, { id })),
  payments: await namedPayments(context.db)
    .where('i.id', '=', id)
    .where('p.status', '=', 'succeeded')
    .orderBy('p.number')
    .execute(),
});

export async function listClassLedger(
  { db, caller, clock }: CallerContext,
  {
    id,
    month = seoulMonth(clock.now()),
    status,
    cursor,
  }: Parsed<typeof tuitionApi.classLedger>,
) {
  const offer = db
    .selectFrom('classes')
    .select('branchId')
    .where('id', '=', id);
  assertAdminOf(caller, found(await offer.executeTakeFirst()).branchId);
  let query = ledgerRows(db)
    .where('c.id', '=', id)
    .where('i.month', '=', month);
  if (status) query = query.where(open);
  if (cursor) {
    const last = namedInvoices(db)
      .clearSelect()
      .select(['ch.name', 'i.id'])
      .where('i.id', '=', cursor);
    query = query.where(sql<boolean>`(ch.name, i.id) > ${last}`);
  }
  return pageOf(
    await query
      .orderBy('ch.name')
      .orderBy('i.id')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
}

export async function readPaymentStatus(
  { db, caller, clock }: CallerContext,
  {
    id,
    month = seoulMonth(clock.now()),
  }: Parsed<typeof tuitionApi.paymentStatus>,
) {
  assertAdminOf(caller, id);
  const ofBranch = db
    .selectFrom('classes as c')
    .innerJoin('enrollments as e', 'e.classId', 'c.id')
    .innerJoin('invoices as i', 'i.enrollmentId', 'e.id')
    .where('c.branchId', '=', id);

  const takings = await ofBranch
    .leftJoin('payments as p', 'p.id', 'i.paymentId')
    .select([
      'c.id',
      'c.title',
      'c.weekday',
      'c.startTime',
      sql<number>`coalesce(sum(i.amount) filter (where i.status <> 'void'), 0)`.as(
        'billed',
      ),
      sql<number>`coalesce(sum(i.amount) filter (where ${owed}), 0)`.as('owed'),
      sql<number>`coalesce(sum(p.amount - p.refunded), 0)`.as('collected'),
      sql<number>`coalesce(sum(p.refunded), 0)`.as('refunded'),
      // Reported transfers and refunds owed come first: they wait for the branch, not the family.
      sql<
        string[]
      >`coalesce(array_agg(i.id order by not i.claim_open, ${owed}, i.id) filter (where ${open}), '{}')`.as(
        'openIds',
      ),
    ])
    .where('i.month', '=', month)
    .groupBy('c.id')
    .orderBy(
      sql`bool_or(i.claim_open) desc, bool_or(${open}) desc, c.weekday, c.start_time`,
    )
    .execute();

  const listed = takings.flatMap(({ openIds }) =>
    openIds.slice(0, OPEN_LISTED),
  );
  const rows = await ledgerRows(db)
    .where(eb => eb('i.id', '=', eb.fn.any(eb.val(listed))))
    .orderBy('i.claimOpen', 'desc')
    .orderBy('ch.name')
    .execute();

  return {
    classes: takings.map(({ openIds, ...offer }) => ({
      ...offer,
      openCount: openIds.length,
      open: rows.filter(row => row.classId === offer.id),
    })),
    otherMonths: await ofBranch
      .select(eb => ['i.month', eb.fn.countAll<number>().as('openCount')])
      .where('i.month', '<>', month)
      .where(open)
      .groupBy('i.month')
      .orderBy('i.month')
      .execute(),
  };
}
