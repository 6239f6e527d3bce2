import type { NoticeContent } from '@hoopbell/domain';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { notify } from '../notices/notify';
import { namedInvoices } from './bills';

type InvoiceNews = NoticeContent<
  | 'invoice_issued'
  | 'invoice_reminder'
  | 'payment_failed'
  | 'transfer_lapsed'
  | 'transfer_rejected'
>;
type PaymentNews = NoticeContent<
  'payment_received' | 'payment_surplus' | 'refund_recorded'
>;

/** What a notice says of an invoice, with the parent to tell. */
export const billedFacts = (db: Db) =>
  namedInvoices(db).select([
    'ch.parentId',
    'e.childId',
    'i.id as invoiceId',
    'i.month',
    'i.amount',
  ]);

export async function announceInvoices(
  context: Context,
  trx: Db,
  kind: InvoiceNews['kind'],
  ids: string[],
) {
  if (ids.length === 0) return;
  const rows = await billedFacts(trx)
    .where(eb => eb('i.id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  await notify(
    context,
    trx,
    rows.map(({ parentId, ...data }) => ({ parentId, kind, data })),
  );
}

/** `part` replaces the amount where the news is about only some of a payment. */
export async function announcePayments(
  context: Context,
  trx: Db,
  kind: PaymentNews['kind'],
  ids: string[],
  part?: { amount: number },
) {
  if (ids.length === 0) return;
  const rows = await billedFacts(trx)
    .innerJoin('payments as p', 'p.invoiceId', 'i.id')
    .select('p.id as paymentId')
    .where(eb => eb('p.id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  await notify(
    context,
    trx,
    rows.map(({ parentId, ...data }) => ({
      parentId,
      kind,
      data: { ...data, ...part },
    })),
  );
}

export async function announceToStaff(
  context: Context,
  trx: Db,
  kind: 'transfer_reported' | 'refund_owed',
  invoiceId: string,
) {
  const rows = await namedInvoices(trx)
    .innerJoin('parents as staff', 'staff.adminBranchId', 'b.id')
    .clearSelect()
    .select([
      'staff.id as parentId',
      'c.title as classTitle',
      'i.month',
      'i.amount',
    ])
    .where('i.id', '=', invoiceId)
    .execute();
  await notify(
    context,
    trx,
    rows.map(({ parentId, ...data }) => ({ parentId, kind, data })),
  );
}
