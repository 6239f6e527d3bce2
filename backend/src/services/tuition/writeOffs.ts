import {
  isOwed,
  type Parsed,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import { readAdjustment } from './adjustments';
import { announceInvoices } from './announce';
import { billedAgain, recordCorrection } from './corrections';
import { changeAtDesk } from './frontDesk';
import { assertAsShown, updateInvoice } from './invoices';
import { readLedgerRow } from './ledger';
import { storeAdjustments } from './lines';
import { settle } from './settle';

export async function writeOff(
  context: CallerContext,
  { id, reason, shownAmount }: Parsed<typeof tuitionApi.writeOff>,
) {
  await changeAtDesk(context, id, async (trx, invoice) => {
    const { balance } = invoice;
    if (!isOwed(invoice)) throw new Problem('nothing_owed');
    if (invoice.checking) throw new Problem('payment_checking');
    if (invoice.claimOpen) throw new Problem('report_first');
    // The seat would stay pending with no invoice left whose payment could activate it.
    if (invoice.seatHeldUntil) throw new Problem('seat_not_debt');
    assertAsShown(shownAmount, balance);

    await storeAdjustments(context, trx, [
      { invoiceId: id, kind: 'write_off', amount: -balance, reason },
    ]);
    if (balance === invoice.amount)
      await updateInvoice(trx, id, { status: 'void' });
    await settle(trx, [id], context.clock.now());
    await announceInvoices(context, trx, 'invoice_written_off', [id], {
      amount: balance,
    });
    await audit(context, trx, {
      action: 'writeOff.recorded',
      invoiceId: id,
      before: { balance },
      after: { balance: 0 },
      reason,
    });
  });
  return readLedgerRow(context, { id });
}

export async function undoWriteOff(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.undoWriteOff>,
) {
  const {
    invoiceId: id,
    amount,
    createdAt,
  } = await readAdjustment(context.db, input.id);
  await changeAtDesk(context, id, async (trx, { status, balance }) => {
    const now = context.clock.now();
    await recordCorrection(context, trx, 'adjustmentId', input);
    if (await billedAgain(trx, id, createdAt))
      throw new Problem('billed_again');
    if (status === 'void')
      await updateInvoice(trx, id, { status: 'unpaid', reopenedAt: now });
    await settle(trx, [id], now);
    await announceInvoices(context, trx, 'write_off_corrected', [id]);
    await audit(context, trx, {
      action: 'writeOff.undone',
      invoiceId: id,
      before: { balance },
      after: { balance: balance - amount },
      reason: input.reason,
    });
  });
  return readLedgerRow(context, { id });
}
