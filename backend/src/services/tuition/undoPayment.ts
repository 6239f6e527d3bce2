import {
  found,
  type Parsed,
  Problem,
  type tuitionApi,
  type UndoEffect,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { rehearse } from '../../db/rehearse';
import { holdSeatAgain } from '../enrollment/hold';
import { lockBooksOf } from '../enrollment/locking';
import { announcePayments } from './announce';
import { amountOwed } from './balances';
import { recordCorrection } from './corrections';
import { changeAtDesk } from './frontDesk';
import { onAutopay, updateInvoice } from './invoices';
import { adjusted } from './lines';
import { readReceipt } from './receipts';
import { assertKnockOn, undoAndSettle } from './undoing';

const firstsOf = (ids: string[]) =>
  sql`array(select coalesce(part_of, id) from payments where id = any(${ids}))`;

/** The rows of the sums that these payments are part of, the first first. */
const partsOf = (db: Db, ids: string[]) =>
  db
    .selectFrom('payments as p')
    .innerJoin('invoices as i', 'i.id', 'p.invoiceId')
    .select([
      'p.id',
      'p.invoiceId',
      'p.amount',
      'p.method',
      'p.status',
      'p.recordedBy',
      'p.refunded',
      'p.answeredReport',
      'i.enrollmentId',
      'i.paymentId',
    ])
    .where(
      sql<boolean>`(p.id = any(${firstsOf(ids)}) or p.part_of = any(${firstsOf(ids)}))`,
    )
    .orderBy('p.number')
    .execute();

/** A seat is at stake only where its tuition is unpaid again, and not a mere extra. */
async function holdSeatsAgain(trx: Db, invoiceIds: string[], now: Date) {
  const { rows } = await sql<{
    enrollmentId: string;
    unpaid: boolean;
    covered: boolean;
  }>`
    select enrollment_id, ${amountOwed} > ${adjusted} as unpaid, ${onAutopay} as covered
    from invoices i where id = any(${invoiceIds})`.execute(trx);
  let held = false;
  for (const { enrollmentId, unpaid } of rows)
    if (unpaid && (await holdSeatAgain(trx, enrollmentId, now))) held = true;
  return { held, autopay: rows.some(row => row.covered) };
}

/** Undoes payments that staff recorded, with every other part of their sums, and tells what that did. */
export async function undoBooking(
  context: CallerContext,
  trx: Db,
  paymentIds: string[],
  reason: string,
) {
  await lockBooksOf(
    trx,
    (await partsOf(trx, paymentIds)).map(part => part.enrollmentId),
  );
  const parts = await partsOf(trx, paymentIds);
  const first = found(parts[0]);
  if (!first.recordedBy) throw new Problem('paid_by_card');
  if (first.status !== 'succeeded') throw new Problem('already_undone');
  if (parts.some(part => part.refunded > 0)) throw new Problem('refunds_first');

  const reported = parts.filter(part => part.answeredReport);
  const { voided, ...knockOn } = await undoAndSettle(
    context,
    trx,
    parts.map(part => part.invoiceId),
    async () => {
      for (const { id } of parts)
        await recordCorrection(context, trx, 'paymentId', { id, reason });
      await sql`update payments set status = 'failed' where id = any(${idsOf(parts)})`.execute(
        trx,
      );
      for (const { invoiceId } of reported)
        await updateInvoice(trx, invoiceId, { claimOpen: true });
    },
  );
  const { held, autopay } = await holdSeatsAgain(
    trx,
    idsOf(knockOn.owedAgain),
    context.clock.now(),
  );
  await announcePayments(context, trx, 'payment_corrected', idsOf(parts));
  await audit(
    context,
    trx,
    parts.map(({ invoiceId, amount, method }) => ({
      action: 'payment.undone',
      invoiceId,
      before: { amount, method },
      reason,
    })),
  );

  const effects: [UndoEffect, boolean][] = [
    ['seat_pending', held],
    ['owed', knockOn.owedAgain.length > 0],
    ['void', voided.length > 0],
    ['credit_dropped', knockOn.creditChange < 0],
    ['paid_by_other', first.paymentId === first.id],
  ];
  const effect =
    effects.find(([, applies]) => applies)?.[0] ?? 'refund_dropped';
  return { ...knockOn, effect, autopay, reopensReport: reported.length > 0 };
}

export const previewUndo = (context: CallerContext, { id }: { id: string }) =>
  rehearse(context.db, trx => undoBooking(context, trx, [id], ''));

export async function undoPayment(
  context: CallerContext,
  { id, reason, shownEffect, shownOwed }: Parsed<typeof tuitionApi.undoPayment>,
) {
  const { invoiceId } = await readReceipt(context, { id });
  await changeAtDesk(context, invoiceId, async trx => {
    const done = await undoBooking(context, trx, [id], reason);
    if (shownEffect && shownEffect !== done.effect)
      throw new Problem('invoice_changed');
    assertKnockOn(shownOwed, done);
  });
  return readReceipt(context, { id });
}
