import {
  balanceOf,
  isAwaited,
  type Parsed,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { transaction } from '../../db/transaction';
import { settleAttemptsOf } from './attempts';
import { owed } from './balances';
import { reportTransfer } from './claims';
import { assertAsShown, inBooks, payables, type Reader } from './invoices';
import { lockBooks } from './locked';
import { assertCharged, chargeCard } from './payOnce';
import { assertCards } from './provider';
import { readReceipt } from './receipts';

// Pay all: everything that one family owes one branch, as one charge or one transfer.

type Bill = Parsed<typeof tuitionApi.bill>;

export const readBill = async (
  { db }: Reader,
  { id: familyId, branchId }: Bill,
) => ({
  items: await payables(
    db,
    sql<boolean>`${inBooks({ familyId, branchId })} and ${owed}`,
  ),
});

/** Those that no payment is awaited for or, with none such, the others, which then say why not. */
async function lockPayable(trx: Db, bill: Bill) {
  await lockBooks(trx, { familyId: bill.id, branchId: bill.branchId });
  const { items } = await readBill({ db: trx }, bill);
  return items.every(isAwaited)
    ? items
    : items.filter(each => !isAwaited(each));
}

export async function payAll(
  context: CallerContext,
  { cardToken, shownAmount, ...bill }: Parsed<typeof tuitionApi.payAll>,
) {
  assertCards(context);
  for (const invoice of (await readBill(context, bill)).items)
    if (invoice.checking) await settleAttemptsOf(context, invoice.enrollmentId);
  const id = await chargeCard(context, {
    step: 'bill',
    invoices: trx => lockPayable(trx, bill),
    card: { cardToken },
    shownAmount,
  });
  await assertCharged(context, id);
  return { payment: await readReceipt(context, { id }) };
}

export const claimAll = (
  context: CallerContext,
  { shownAmount, ...bill }: Parsed<typeof tuitionApi.claimAll>,
) =>
  transaction(context.db, async trx => {
    const invoices = await lockPayable(trx, bill);
    if (invoices.length === 0) throw new Problem('nothing_owed');
    if (invoices.some(each => each.checking))
      throw new Problem('payment_checking');
    if (!invoices.some(each => each.claimOpen)) {
      assertAsShown(shownAmount, balanceOf(invoices));
      await reportTransfer(context, trx, idsOf(invoices));
    }
    return readBill({ db: trx }, bill);
  });
