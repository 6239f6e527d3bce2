import {
  type FamilyAtBranch,
  type LedgerRow,
  type Parsed,
  Problem,
  spread,
  type tuitionApi,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { once } from '../../repeats/once';
import { announceInvoices, announcePayments } from './announce';
import { money, moneyOf } from './balances';
import { readFamilyBooks } from './credits';
import { eraseReasons } from './erasure';
import { changeAtDesk } from './frontDesk';
import { assertAsShown, inBooks, namedInvoices } from './invoices';
import { readLedgerRow } from './ledger';
import { lockBooks } from './locked';
import { readReceipt } from './receipts';
import { assertRefundable } from './refundsDue';
import { settle } from './settle';

// Refunds are only recorded here: the money goes back outside the app.

/** `refunded` is only ever copied from the refunds that stand, so it cannot drift from them. */
export const recountRefunded = (trx: Db, paymentId: string | null) =>
  sql`update payments p set refunded = (
    select coalesce(sum(amount), 0) from refunds r
    where payment_id = p.id and not exists (select from corrections where refund_id = r.id))
  where id = ${paymentId}`.execute(trx);

interface NewRefund {
  invoiceId: string;
  /** Null if it is kept as credit. */
  paymentId: string | null;
  amount: number;
  /** The part that comes out of the family's credit. */
  ofCredit?: number;
  reason: string;
}

/** What was paid too much goes back first. The rest had paid the invoice, which is not owed again for that. */
async function storeRefund(
  context: CallerContext,
  trx: Db,
  { ofCredit = 0, ...refund }: NewRefund,
) {
  const { invoiceId, paymentId, amount, reason } = refund;
  const now = context.clock.now();
  const before = await moneyOf(trx, invoiceId);
  const ofPrice = Math.max(
    0,
    amount - ofCredit - (before.held - before.collected),
  );
  await trx
    .insertInto('refunds')
    .values({
      ...refund,
      ofPrice,
      recordedBy: context.caller.id,
      createdAt: now,
    })
    .execute();
  if (ofCredit > 0)
    await trx
      .insertInto('creditMoves')
      .values({ invoiceId, amount: ofCredit, createdAt: now })
      .execute();
  await recountRefunded(trx, paymentId);
  await settle(trx, [invoiceId], now);

  await (paymentId
    ? announcePayments(context, trx, 'refund_recorded', [paymentId], { amount })
    : announceInvoices(context, trx, 'refund_credited', [invoiceId], {
        amount,
      }));
  await audit(context, trx, {
    action: paymentId ? 'refund.recorded' : 'refund.credited',
    invoiceId,
    after: { amount },
    reason: reason || null,
  });
}

/** Shares a refund among the family's payments that it can go back on: those that meet `first`, then the latest. */
async function onPayments(
  trx: Db,
  books: FamilyAtBranch,
  amount: number,
  first: RawBuilder<unknown>,
) {
  const payments = await namedInvoices(trx)
    .innerJoin('payments as p', 'p.invoiceId', 'i.id')
    .select(['p.id', 'p.invoiceId', 'p.amount', 'p.refunded'])
    .where(inBooks(books))
    .where('p.status', '=', 'succeeded')
    .orderBy(sql`(${first}) is true desc, p.surplus desc, p.number desc`)
    .execute();
  return spread(amount, payments, payment => payment.amount - payment.refunded)
    .parts;
}

export async function recordRefund(
  context: CallerContext,
  { id, amount, reason, shownRefundable }: Parsed<typeof tuitionApi.refund>,
) {
  const { invoiceId } = await readReceipt(context, { id });
  await changeAtDesk(context, invoiceId, async trx => {
    const receipt = await readReceipt({ db: trx }, { id });
    assertAsShown(shownRefundable, receipt.refundable);
    assertRefundable(context, amount, receipt.refundable);
    const invoice = await moneyOf(trx, invoiceId);
    // After what is owed back comes the credit that it gave, and only then what paid for lessons.
    const beyond =
      amount - Math.max(invoice.owedBack, invoice.held - invoice.collected);
    const ofCredit = Math.max(0, Math.min(beyond, receipt.creditLeft));
    await storeRefund(context, trx, {
      invoiceId,
      paymentId: id,
      amount,
      ofCredit,
      reason,
    });
  });
  return readReceipt(context, { id });
}

/** Does something with all that is owed back on an invoice. */
async function clearRefundOwed(
  context: CallerContext,
  { id, shownAmount }: { id: string; shownAmount?: number },
  clear: (trx: Db, invoice: LedgerRow) => Promise<void>,
) {
  await changeAtDesk(context, id, (trx, invoice) => {
    if (invoice.refundOwed === 0) throw new Problem('no_refund_owed');
    assertAsShown(shownAmount, invoice.refundOwed);
    return clear(trx, invoice);
  });
  return readLedgerRow(context, { id });
}

export const returnRefund = (
  context: CallerContext,
  { reason, ...input }: Parsed<typeof tuitionApi.returnRefund>,
) =>
  clearRefundOwed(context, input, async (trx, invoice) => {
    for (const { item, amount } of await onPayments(
      trx,
      invoice,
      invoice.refundOwed,
      sql`i.id = ${invoice.id}`,
    ))
      await storeRefund(context, trx, {
        invoiceId: invoice.id,
        paymentId: item.id,
        amount,
        reason,
      });
  });

export const convertRefund = (
  context: CallerContext,
  input: Parsed<typeof tuitionApi.convertRefund>,
) =>
  clearRefundOwed(context, input, (trx, { id, refundOwed }) =>
    storeRefund(context, trx, {
      invoiceId: id,
      paymentId: null,
      amount: refundOwed,
      reason: '',
    }),
  );

export async function refundCredit(
  context: CallerContext,
  {
    reason,
    shownAmount,
    amount,
    ...whose
  }: Parsed<typeof tuitionApi.refundCredit>,
) {
  const books = { branchId: whose.id, familyId: whose.familyId };
  await once(context, async trx => {
    await lockBooks(trx, books);
    const { credit, accountDeleted } = await readFamilyBooks(
      { db: trx },
      whose,
    );
    assertAsShown(shownAmount, credit);
    assertRefundable(context, amount, credit);
    const gaveCredit = sql`(select m.drawn < 0 from ${money} m)`;
    for (const { item, amount: part } of await onPayments(
      trx,
      books,
      amount,
      gaveCredit,
    ))
      await storeRefund(context, trx, {
        invoiceId: item.invoiceId,
        paymentId: item.id,
        amount: part,
        ofCredit: part,
        reason,
      });
    if (accountDeleted) await eraseReasons(trx, books.familyId);
    return books.familyId;
  });
  return readFamilyBooks(context, whose);
}
