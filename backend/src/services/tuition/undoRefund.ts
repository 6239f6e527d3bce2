import { found, type Parsed, type tuitionApi } from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { rehearse } from '../../db/rehearse';
import {
  announceInvoices,
  announcePayments,
  announceToStaff,
} from './announce';
import { collected, owed } from './balances';
import { billedAgain, recordCorrection } from './corrections';
import { changeAtDesk } from './frontDesk';
import { readLedgerRow } from './ledger';
import { lockInvoices } from './locked';
import { readReceipt } from './receipts';
import { recountRefunded } from './refunds';
import { afterLeaving } from './refundsDue';
import { assertKnockOn, undoAndSettle } from './undoing';

const readRefund = (db: Db, id: string) =>
  db
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

/** Undoes a refund, or one that was kept as credit. */
async function takeBack(
  context: CallerContext,
  trx: Db,
  correction: { id: string; reason: string },
) {
  const { invoiceId, paymentId, amount, ofPrice, createdAt } = await readRefund(
    trx,
    correction.id,
  );
  await lockInvoices(trx, [invoiceId]);
  const knockOn = await undoAndSettle(context, trx, [invoiceId], async () => {
    await recordCorrection(context, trx, 'refundId', correction);
    await recountRefunded(trx, paymentId);
  });

  // The branch holds that money after all, and still owes it if the month is gone or was billed anew.
  const twice = Math.min(ofPrice, await billedAgain(trx, invoiceId, createdAt));
  const { rows } = await sql`
    update invoices i set keepable = case when ${twice} > 0
      then least(keepable, greatest(${collected} - ${twice}, 0)) else coalesce(keepable, 0) end
    from enrollments e where e.id = i.enrollment_id and i.id = ${invoiceId} and not ${owed}
      and (${twice} > 0 or ${ofPrice} > 0 and ${afterLeaving})
    returning i.id`.execute(trx);
  if (rows.length > 0)
    await announceToStaff(context, trx, 'refund_owed', [invoiceId]);

  await (paymentId
    ? announcePayments(context, trx, 'refund_corrected', [paymentId], {
        amount,
      })
    : announceInvoices(context, trx, 'conversion_corrected', [invoiceId], {
        amount,
      }));
  await audit(context, trx, {
    action: paymentId ? 'refund.undone' : 'credit.undone',
    invoiceId,
    before: { amount },
    reason: correction.reason,
  });
  return knockOn;
}

export async function undoRefund(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.undoRefund>,
) {
  const { invoiceId, paymentId } = await readRefund(context.db, input.id);
  await changeAtDesk(context, invoiceId, async trx => {
    await takeBack(context, trx, input);
  });
  return readReceipt(context, { id: found(paymentId) });
}

export const previewUndoConversion = (
  context: CallerContext,
  { id }: { id: string },
) => rehearse(context.db, trx => takeBack(context, trx, { id, reason: '' }));

export async function undoConversion(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.undoConversion>,
) {
  const { invoiceId: id } = await readRefund(context.db, input.id);
  await changeAtDesk(context, id, async trx =>
    assertKnockOn(input.shownOwed, await takeBack(context, trx, input)),
  );
  return readLedgerRow(context, { id });
}
