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
import { namesakeInClass } from '../../seats/namesakes';
import {
  creditUsed,
  familyCredit,
  isOwedBack,
  money,
  unsettledIds,
} from './balances';
import { deskRecords } from './corrections';
import { needsContact } from './erasure';
import {
  agreedAmount,
  holdsAdvance,
  invoiceEntries,
  namedInvoices,
  onAutopay,
  owedOrReported,
  paidAheadFor,
  type Reader,
  reported,
} from './invoices';
import { writtenOff } from './lines';
import { namedPayments, receipted } from './receipts';

/** The family owes the invoice `i`, or the branch owes a refund or an answer on it. */
export const isOpen = sql<boolean>`(${owedOrReported} or ${isOwedBack})`;

/** A list of invoices leaves out one that only holds money paid ahead, which would pass for a month that is paid. */
export const isListed = sql<boolean>`(not ${holdsAdvance} or ${isOpen})`;

/** `isOpen`, for a query over all months, which it keeps from reading the settled ones. */
export const isOpenOfAnyMonth = sql<boolean>`(i.id in ${unsettledIds} and ${isOpen})`;

export const ledgerRows = (db: Db) =>
  invoiceEntries(db)
    .innerJoin('familyContacts as family', 'family.id', 'ch.familyId')
    .crossJoinLateral(money.as('m'))
    .select([
      'e.classId',
      'family.parentId',
      'family.name as parentName',
      sql<
        string | null
      >`coalesce(family.phone, case when ${needsContact} then family.debt_phone end)`.as(
        'parentPhone',
      ),
      sql<boolean>`family.deleted_at is not null`.as('accountDeleted'),
      namesakeInClass.as('namesakeHint'),
      'i.remindedOn',
      onAutopay.as('autopay'),
      reported.as('reported'),
      'm.owedBack as refundOwed',
      sql<string | null>`case when m.owed_back > 0 then i.refund_due_on end`.as(
        'refundDueOn',
      ),
      'm.refunded',
      writtenOff.as('writtenOff'),
    ]);

export async function readLedgerRow(
  { db }: Reader,
  { id }: { id: string },
): Promise<LedgerRow> {
  return found(
    await ledgerRows(db)
      .where('i.id', '=', id)

      .executeTakeFirst(),
  );
}

export async function readInvoiceLedger(
  { db }: Reader,
  { id }: { id: string },
) {
  const row = await ledgerRows(db)
    .select([
      'i.refundLines',
      'm.held',
      'm.drawn',
      creditUsed.as('creditUsed'),
      familyCredit.as('credit'),
      agreedAmount.as('agreedAmount'),
      paidAheadFor.as('paidAheadFor'),
    ])
    .where('i.id', '=', id)
    .executeTakeFirstOrThrow();
  const payments = await namedPayments(db)
    .where('i.id', '=', id)
    .where(receipted)
    .orderBy('p.number')
    .execute();
  const adjustments = await deskRecords(
    db,
    'adjustments',
    sql`invoice_id = ${id}`,
  );
  return {
    ...row,
    credited: Math.max(-row.drawn, 0),
    payments: payments.filter(payment => !payment.undone),
    undonePayments: payments.filter(payment => payment.undone),
    adjustments: adjustments.filter(({ kind }) => kind !== 'write_off'),
    writeOffs: adjustments
      .filter(({ kind }) => kind === 'write_off')
      .map(each => ({ ...each, amount: -each.amount })),
    conversions: await deskRecords(
      db,
      'refunds',
      sql`invoice_id = ${id} and payment_id is null`,
    ),
  };
}

export async function listClassLedger(
  { db, clock }: CallerContext,
  {
    id,
    month = seoulMonth(clock.now()),
    status,
    cursor,
  }: Parsed<typeof tuitionApi.classLedger>,
) {
  let query = ledgerRows(db)
    .where('c.id', '=', id)
    .where('i.month', '=', month)
    .where(status ? isOpen : isListed);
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
