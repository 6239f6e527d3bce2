import {
  balanceOf,
  type FamilyAtBranch,
  found,
  isBookableDay,
  isOwed,
  type LedgerRow,
  type ManualMethod,
  type Parsed,
  Problem,
  roomFor,
  seoulDay,
  seoulInstant,
  spread,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { once } from '../../repeats/once';
import { settleAttemptsOf } from './attempts';
import { changeAtDesk } from './frontDesk';
import {
  assertAsShown,
  inBooks,
  oldestOwedFirst,
  owedOrReported,
  updateInvoice,
} from './invoices';
import { ledgerRows, readLedgerRow } from './ledger';
import { lockBooks } from './locked';
import { bookPayments, storePayment } from './outcomes';
import { invoiceToKeepCredit } from './payingAhead';
import { readReceipt } from './receipts';

// Money that staff record by hand.

export interface Booking extends FamilyAtBranch {
  amount: number;
  method: ManualMethod;
  /** Today by default. */
  paidOn?: string;
  /** The invoices to pay, in this order. By default, all that are owed or reported, oldest first. */
  invoiceIds?: string[];
  /** It is to be returned, and not kept as credit. */
  unwanted?: boolean;
}

async function invoicesToPay(trx: Db, { invoiceIds, ...books }: Booking) {
  const rows = ledgerRows(trx).where(inBooks(books));
  if (!invoiceIds)
    return rows.where(owedOrReported).orderBy(oldestOwedFirst).execute();
  return rows
    .where(sql<boolean>`i.id = any(${invoiceIds})`)
    .orderBy(sql`array_position(${invoiceIds}::uuid[], i.id)`)
    .execute();
}

interface Part {
  item: Pick<LedgerRow, 'id' | 'parentId' | 'status' | 'claimOpen' | 'balance'>;
  amount: number;
}

/** Books one day's sums, each already shared out over its locked invoices. Gives the id of each one's first payment. */
export async function bookSums(
  context: CallerContext,
  trx: Db,
  {
    method,
    paidOn,
    unwanted = false,
  }: Pick<Booking, 'method' | 'unwanted'> & { paidOn: string },
  sums: Part[][],
) {
  const now = context.clock.now();
  const backdated = paidOn < seoulDay(now);
  const ids = [];
  for (const parts of sums)
    ids.push(
      await storePayment(
        trx,
        parts.map(({ item, amount }) => ({
          invoiceId: item.id,
          parentId: item.parentId,
          amount,
          method,
          surplus: unwanted || item.status === 'void',
          answeredReport: item.claimOpen,
          backdatedTo: backdated ? paidOn : null,
          recordedBy: context.caller.id,
          createdAt: now,
        })),
      ),
    );
  for (const { item } of sums.flat())
    if (item.claimOpen) await updateInvoice(trx, item.id, { claimOpen: false });
  await bookPayments(
    context,
    trx,
    ids.map(id => ({ id })),
    'away',
    backdated ? seoulInstant(paidOn, '12:00') : now,
  );
  await audit(
    context,
    trx,
    sums.flat().map(({ item, amount }) => ({
      action: 'payment.recorded',
      invoiceId: item.id,
      before: { balance: item.balance },
      after: {
        balance: Math.max(item.balance - amount, 0),
        amount,
        method,
        paidOn,
      },
    })),
  );
  return ids;
}

/**
 * Books one sum over a family's invoices, answers their reports and tells the family.
 * What is left over becomes credit. Gives the id of its first payment.
 */
export async function bookAmount(
  context: CallerContext,
  trx: Db,
  booking: Booking,
) {
  const today = seoulDay(context.clock.now());
  const { method, paidOn = today, unwanted } = booking;
  if (!isBookableDay(paidOn, today)) throw Problem.at('paidOn', 'bad_paid_on');

  await lockBooks(trx, booking);
  const invoices = await invoicesToPay(trx, booking);
  const { parts, left } = spread(booking.amount, invoices, roomFor(method));
  const last =
    parts.findLast(({ item }) => item.status !== 'void') ?? parts.at(-1);
  if (last) last.amount += left;
  else
    parts.push({
      item:
        (booking.invoiceIds && invoices[0]) ??
        (await invoiceToKeepCredit(trx, booking, context.clock.now())),
      amount: left,
    });
  // Anything else can be handed back on the spot. A transfer has already arrived, so it is always booked.
  if (method !== 'bank_transfer' && parts.some(({ item }) => item.checking))
    throw new Problem('payment_checking');

  const [id] = await bookSums(context, trx, { method, paidOn, unwanted }, [
    parts,
  ]);
  return found(id);
}

export async function recordPayment(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.recordPayment>,
) {
  const { id, method, amount, paidOn } = input;
  const { enrollmentId, checking } = await readLedgerRow(context, { id });
  if (checking) await settleAttemptsOf(context, enrollmentId);

  const paymentId = await changeAtDesk(context, id, (trx, row) => {
    const transfer = method === 'bank_transfer';
    if (!isOwed(row) && (input.onlyIfOwed || (!amount && !transfer)))
      throw new Problem('nothing_owed');
    if (input.onlyIfReported && !row.claimOpen) throw new Problem('no_claim');
    if (!isOwed(row) && row.writtenOff > 0) throw new Problem('written_off');
    const usual = roomFor(method)(row) || row.amount;
    assertAsShown(input.shownAmount, amount ? row.balance : usual);
    if (!amount && !usual) throw new Problem('nothing_owed');

    return bookAmount(context, trx, {
      familyId: row.familyId,
      branchId: row.branchId,
      amount: amount ?? usual,
      method,
      paidOn,
      invoiceIds:
        amount && transfer && row.claimOpen ? idsOf(row.reported) : [id],
      unwanted: !amount && !isOwed(row),
    });
  });
  return {
    invoice: await readLedgerRow(context, { id }),
    payment: await readReceipt(context, { id: paymentId }),
  };
}

export async function recordFamilyPayment(
  context: CallerContext,
  {
    id: branchId,
    shownAmount,
    ...payment
  }: Parsed<typeof tuitionApi.recordFamilyPayment>,
) {
  const booking = { ...payment, branchId };
  const { id } = await once(context, async trx => {
    await lockBooks(trx, booking);
    assertAsShown(shownAmount, balanceOf(await invoicesToPay(trx, booking)));
    return bookAmount(context, trx, booking);
  });
  return { payment: await readReceipt(context, { id }) };
}
