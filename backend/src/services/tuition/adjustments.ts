import {
  extrasOf,
  formats,
  type LedgerRow,
  type Parsed,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { type Actor, audit } from '../../audit/audit';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { rehearse } from '../../db/rehearse';
import { onViolation } from '../../db/transaction';
import { onLeave } from '../../seats/terms';
import { announceAdjustment, announceInvoices } from './announce';
import { billed, moneyOf } from './balances';
import { correctionOf, recordCorrection } from './corrections';
import { changeAtDesk } from './frontDesk';
import { assertAsShown, updateInvoice } from './invoices';
import { readLedgerRow } from './ledger';
import { type NewAdjustment, storeAdjustments } from './lines';
import { lockInvoices } from './locked';
import { assertBillsAMonth } from './payingAhead';
import { settle } from './settle';
import { assertKnockOn, undoAndSettle } from './undoing';

const amountsOf = async (trx: Db, invoiceIds: string[]) =>
  trx
    .selectFrom('invoices as i')
    .select(['id', billed.as('amount')])
    .where(sql<boolean>`id = any(${invoiceIds})`)
    .execute();

/**
 * Lowers invoices by these amounts, at most to nothing. One that is unpaid owes less, and one that
 * is paid gives the difference to the family's credit. The caller tells the family.
 */
export async function grantCredit(
  actor: Actor,
  trx: Db,
  grants: NewAdjustment[],
) {
  const invoiceIds = grants.map(grant => grant.invoiceId);
  await lockInvoices(trx, invoiceIds);
  const amounts = new Map(
    (await amountsOf(trx, invoiceIds)).map(({ id, amount }) => [id, amount]),
  );
  const lowering = [];
  for (const grant of grants) {
    const was = amounts.get(grant.invoiceId) ?? 0;
    const off = Math.min(grant.amount, was);
    if (off <= 0) continue;
    amounts.set(grant.invoiceId, was - off);
    lowering.push({ ...grant, amount: -off, was });
  }
  const stored = await addAdjustments(actor, trx, lowering);
  return stored.map(each => ({ ...each, amount: -each.amount }));
}

export async function addAdjustments(
  actor: Actor,
  trx: Db,
  adjustments: (NewAdjustment & { was: number })[],
) {
  const stored = await storeAdjustments(actor, trx, adjustments);
  await settle(
    trx,
    stored.map(each => each.invoiceId),
    actor.clock.now(),
  );
  await audit(
    actor,
    trx,
    adjustments.map(({ invoiceId, was, amount, reason }) => ({
      action: 'invoice.adjusted',
      invoiceId,
      before: { amount: was },
      after: { amount: was + amount },
      reason,
    })),
  );
  return stored;
}

const adjustmentsAmong = (db: Db, ids: string[]) =>
  db
    .selectFrom('adjustments as a')
    .select(['id', 'invoiceId', 'amount', 'createdAt'])
    .where(sql<boolean>`id = any(${ids})`);

export const readAdjustment = (db: Db, id: string) =>
  adjustmentsAmong(db, [id]).executeTakeFirstOrThrow();

const lowersLeaveMonth = sql<boolean>`a.amount < 0 and (
  select ${onLeave(sql.ref('i.month'))} from invoices i join enrollments e on e.id = i.enrollment_id where i.id = a.invoice_id)`;

/** Undoes those of these adjustments that still stand, and takes back the credit that they gave, spent or not. */
export async function revokeCredit(
  context: Context & Actor,
  trx: Db,
  ids: string[],
  reason: string,
) {
  await lockInvoices(
    trx,
    (await adjustmentsAmong(trx, ids).execute()).map(each => each.invoiceId),
  );
  const adjustments = await adjustmentsAmong(trx, ids)
    .select(['kind', lowersLeaveMonth.as('waived')])
    .where(correctionOf('adjustmentId', 'a'), 'is', null)
    .execute();
  // Undoing these would bill a month on leave. A lesson that is held after all is waived like the rest.
  const waived = adjustments.filter(each => each.waived);
  if (waived.some(each => each.kind !== 'cancelled_lesson'))
    throw new Problem('month_on_leave');
  await audit(
    context,
    trx,
    adjustments.map(({ invoiceId, amount }) => ({
      action: 'adjustment.undone',
      invoiceId,
      before: { amount },
      reason,
    })),
  );
  return undoAndSettle(
    context,
    trx,
    adjustments.map(each => each.invoiceId),
    async () => {
      for (const { id } of adjustments)
        await recordCorrection(context, trx, 'adjustmentId', {
          id,
          reason,
        }).catch(
          onViolation('amount_not_negative', new Problem('lowered_since')),
        );
      if (waived.length > 0)
        await storeAdjustments(
          context,
          trx,
          waived.map(each => ({ ...each, kind: 'leave' })),
        );
    },
  );
}

/** An extra must not eat into a refund owed, and where what the branch keeps is fixed, whatever paid it would be owed back. */
async function makeRoomForExtra(
  trx: Db,
  { id, refundOwed, refunded }: LedgerRow,
) {
  const { keepable } = await trx
    .selectFrom('invoices')
    .select('keepable')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (refundOwed > 0 || (keepable !== null && refunded > 0))
    throw new Problem('month_left');
  await updateInvoice(trx, id, { keepable: null });
}

/** Lowering the price would only turn that much of the refund into credit, and give the family nothing. */
async function assertNoRefundOfPrice(trx: Db, id: string) {
  const { collected, kept } = await moneyOf(trx, id);
  if (collected > kept) throw new Problem('change_refund_instead');
}

export async function adjustInvoice(
  context: CallerContext,
  {
    id,
    amount,
    kind = amount > 0 ? 'extra' : 'adjustment',
    reason,
    shownAmount,
    shownOwed,
  }: Parsed<typeof tuitionApi.adjust>,
) {
  await changeAtDesk(context, id, async (trx, invoice) => {
    if (invoice.status === 'void') throw new Problem('invoice_void');
    await assertBillsAMonth(trx, id);
    if (invoice.checking) throw new Problem('payment_checking');
    assertAsShown(shownAmount, invoice.amount);
    assertAsShown(shownOwed, invoice.balance);
    const most =
      kind === 'extra'
        ? Math.min(invoice.amount, extrasOf(invoice.lines))
        : invoice.amount;
    if (most + amount < 0)
      throw Problem.at('amount', 'lowered_too_far', {
        amount: formats[context.language].won(most),
      });
    if (amount > 0) await makeRoomForExtra(trx, invoice);
    else await assertNoRefundOfPrice(trx, id);

    await addAdjustments(context, trx, [
      {
        invoiceId: id,
        kind,
        amount,
        reason,
        was: invoice.amount,
      },
    ]);
    await announceAdjustment(context, trx, id, amount);
  });
  return readLedgerRow(context, { id });
}

export const previewUndoAdjustment = (
  context: CallerContext,
  { id }: { id: string },
) => rehearse(context.db, trx => revokeCredit(context, trx, [id], ''));

export async function undoAdjustment(
  context: CallerContext,
  { id, reason, shownOwed }: Parsed<typeof tuitionApi.undoAdjustment>,
) {
  const { invoiceId } = await readAdjustment(context.db, id);
  await changeAtDesk(context, invoiceId, async (trx, was) => {
    const knockOn = await revokeCredit(context, trx, [id], reason);
    const { amount, lines } = await readLedgerRow({ db: trx }, was);
    if (amount === was.amount) throw new Problem('already_undone');
    if (extrasOf(lines) < 0) throw new Problem('lowered_since');
    assertKnockOn(shownOwed, knockOn);
    await announceInvoices(context, trx, 'adjustment_corrected', [invoiceId], {
      amount,
    });
  });
  return readLedgerRow(context, { id: invoiceId });
}
