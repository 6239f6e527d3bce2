import {
  balanceOf,
  billsOf,
  type FamilyAtBranch,
  groupsOf,
  type NoticeContent,
  SEATED,
  seoulMonth,
  shiftMonth,
  totalOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { notify, payersOf, staffOf } from '../../notices/notify';
import { amountOwed, familyCredit, owedBack } from './balances';
import {
  claimedAmount,
  holdsAdvance,
  namedInvoices,
  oldestOwedFirst,
} from './invoices';

type InvoiceNews = NoticeContent<
  | 'invoice_issued'
  | 'invoice_reminder'
  | 'tuition_overdue'
  | 'paid_by_credit'
  | 'payment_failed'
  | 'invoice_written_off'
  | 'write_off_corrected'
  | 'adjustment_corrected'
  | 'refund_credited'
  | 'conversion_corrected'
  | 'refund_changed'
  | 'transfer_rejected'
>;
type PaymentNews = NoticeContent<
  | 'payment_received'
  | 'payment_surplus'
  | 'payment_corrected'
  | 'refund_recorded'
  | 'refund_corrected'
>;
type StaffNews = NoticeContent<
  'transfer_reported' | 'transfer_waiting' | 'refund_owed'
>;

/** Replaces the amount, where the news is about some other. */
interface Part {
  amount: number;
}

const invoiceFacts = (db: Db) =>
  namedInvoices(db).select([
    'ch.familyId',
    'c.branchId',
    'e.childId',
    'i.id as invoiceId',
    'i.month',
  ]);

const among = (ids: string[]) => sql<boolean>`i.id = any(${ids})`;

/** What a notice says of an invoice, with the family to tell. While it is owed, the amount is its balance. */
export const billedFacts = (db: Db) =>
  invoiceFacts(db).select(
    sql<number>`coalesce(nullif(${amountOwed}, 0), i.amount)`.as('amount'),
  );

/** The facts of several invoices of one family, as one notice tells them. */
export function asOne<T extends FamilyAtBranch & Part>([first, ...others]: [
  T,
  ...T[],
]) {
  const { familyId, branchId } = first;
  return {
    ...first,
    amount: first.amount + totalOf(others),
    together:
      others.length > 0
        ? { familyId, branchId, others: others.length }
        : undefined,
  };
}

/** A notice for each invoice. */
export async function announceInvoices(
  context: Context,
  trx: Db,
  kind: InvoiceNews['kind'],
  ids: string[],
  part?: Part,
) {
  if (ids.length === 0) return;
  const rows = await billedFacts(trx).where(among(ids)).execute();
  await notify(
    context,
    trx,
    rows.map(({ familyId, ...data }) => ({
      to: payersOf(familyId),
      kind,
      data: { ...data, ...part },
    })),
  );
}

/** A notice for each family, however many of the invoices are its own. */
export async function announceTogether(
  context: Context,
  trx: Db,
  kind: InvoiceNews['kind'],
  ids: string[],
  part?: Part,
) {
  const rows = await billedFacts(trx)
    .where(among(ids))
    .orderBy(oldestOwedFirst)
    .execute();
  await notify(
    context,
    trx,
    billsOf(rows)
      .map(asOne)
      .map(({ familyId, ...data }) => ({
        to: payersOf(familyId),
        kind,
        data: { ...data, ...part },
      })),
  );
}

export async function announceAdjustment(
  context: Context,
  trx: Db,
  id: string,
  by: number,
) {
  const { familyId, ...facts } = await invoiceFacts(trx)
    .select(['i.amount', amountOwed.as('balance'), familyCredit.as('credit')])
    .where('i.id', '=', id)
    .executeTakeFirstOrThrow();
  await notify(context, trx, [
    {
      to: payersOf(familyId),
      kind: 'invoice_adjusted',
      data: { ...facts, by },
    },
  ]);
}

/** A notice for each sum, however many invoices it paid. */
export async function announcePayments(
  context: Context,
  trx: Db,
  kind: PaymentNews['kind'],
  ids: string[],
  part?: Part,
) {
  if (ids.length === 0) return;
  const rows = await invoiceFacts(trx)
    .innerJoin('payments as p', 'p.invoiceId', 'i.id')
    .select([
      'p.id as paymentId',
      'p.partOf',
      'p.amount',
      amountOwed.as('balance'),
      holdsAdvance.as('paidAhead'),
    ])
    // A card pays exactly the balance, so it leaves no credit to look up.
    .select(
      sql<number>`case when p.recorded_by is null then 0 else ${familyCredit} end`.as(
        'credit',
      ),
    )
    .where(sql<boolean>`p.id = any(${ids})`)
    .orderBy('p.number')
    .execute();
  await notify(
    context,
    trx,
    groupsOf(rows, row => row.partOf ?? row.paymentId).map(sum => {
      const { familyId, ...data } = asOne(sum);
      return {
        to: payersOf(familyId),
        kind,
        data: { ...data, balance: balanceOf(sum), ...part },
      };
    }),
  );
}

/** Says nothing of an invoice on which no such sum waits. */
export async function announceToStaff(
  context: Context,
  trx: Db,
  kind: StaffNews['kind'],
  invoiceIds: string[],
) {
  if (invoiceIds.length === 0) return;
  const refund = kind === 'refund_owed';
  const rows = await invoiceFacts(trx)
    .select(['i.reportId', (refund ? owedBack : claimedAmount).as('amount')])
    .where(among(invoiceIds))
    .orderBy(oldestOwedFirst)
    .execute();
  await notify(
    context,
    trx,
    groupsOf(
      rows.filter(row => row.amount > 0),
      row => (!refund && row.reportId) || row.invoiceId,
    )
      .map(asOne)
      .map(data => ({
        to: staffOf(data.branchId, 'money.record'),
        kind,
        data,
      })),
  );
}

/** Of invoices whose unpaid seats were released. The money may have come in time, and the child still be coming, unless enrolled since. */
export async function announcePaidWithoutSeat(
  context: Context,
  trx: Db,
  invoiceIds: string[],
) {
  if (invoiceIds.length === 0) return;
  const rows = await invoiceFacts(trx)
    .where(among(invoiceIds))
    .where('i.status', '=', 'paid')
    .where('i.month', '>=', shiftMonth(seoulMonth(context.clock.now()), -1))
    .where(
      sql<boolean>`not exists (select from enrollments where child_id = e.child_id and status = any(${SEATED})
        and (class_id = e.class_id or (created_at at time zone 'Asia/Seoul')::date > e.last_day + 1))`,
    )
    .execute();
  await notify(
    context,
    trx,
    rows.map(data => ({
      to: staffOf(data.branchId, 'families.manage'),
      kind: 'paid_without_seat',
      data,
    })),
  );
}
