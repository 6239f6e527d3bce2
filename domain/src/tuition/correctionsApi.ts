import * as z from 'zod';
import { byId, endpoint } from '../core/endpoint';
import { signedWon } from './amounts';
import { adjustmentKind } from './lines';
import {
  deskReason,
  knockOnSchema,
  ledgerRowSchema,
  receiptSchema,
  shownAmount,
  undoEffect,
} from './schemas';

const withReason = byId.extend(deskReason.shape).strict();

// A mistake at the desk is put right by a new record, and both stay visible.
export const correctionsApi = {
  undoPreview: endpoint({
    method: 'GET',
    path: '/payments/:id/undo',
    action: 'money.record',
    summary: 'What undoing a payment would do',
    input: byId,
    output: knockOnSchema.extend({
      effect: undoEffect,
      /** Auto-pay would charge the card for the month. */
      autopay: z.boolean(),
      /** The family's report of a transfer would wait for an answer again. */
      reopensReport: z.boolean(),
    }),
  }),
  undoPayment: endpoint({
    method: 'POST',
    path: '/payments/:id/undo',
    action: 'money.record',
    summary:
      'Undo a payment that staff recorded by mistake; 409 if the effect is no longer `shownEffect`',
    input: withReason.extend({
      shownEffect: undoEffect.optional(),
      shownOwed: shownAmount,
    }),
    output: receiptSchema,
  }),
  undoRefund: endpoint({
    method: 'POST',
    path: '/refunds/:id/undo',
    action: 'money.record',
    summary: 'Undo a refund that was recorded by mistake',
    input: withReason,
    output: receiptSchema,
  }),
  adjust: endpoint({
    method: 'POST',
    path: '/invoices/:id/adjustments',
    action: 'money.record',
    summary:
      "Add a line to an invoice; a negative one lowers it, and what was then paid too much becomes credit. An `adjustment` changes the tuition and an `extra` does not; with no `kind`, a rise is an extra. `shownAmount` is the invoice's",
    input: withReason.extend({
      amount: signedWon,
      kind: adjustmentKind.extract(['adjustment', 'extra']).optional(),
      shownAmount,
      shownOwed: shownAmount,
    }),
    output: ledgerRowSchema,
  }),
  undoAdjustmentPreview: endpoint({
    method: 'GET',
    path: '/adjustments/:id/undo',
    action: 'money.record',
    summary: 'What undoing an adjustment would do',
    input: byId,
    output: knockOnSchema,
  }),
  undoAdjustment: endpoint({
    method: 'POST',
    path: '/adjustments/:id/undo',
    action: 'money.record',
    summary: 'Undo an adjustment, and take back the credit that it gave',
    input: withReason.extend({ shownOwed: shownAmount }),
    output: ledgerRowSchema,
  }),
  undoConversionPreview: endpoint({
    method: 'GET',
    path: '/conversions/:id/undo',
    action: 'money.record',
    summary: 'What undoing a conversion to credit would do',
    input: byId,
    output: knockOnSchema,
  }),
  undoConversion: endpoint({
    method: 'POST',
    path: '/conversions/:id/undo',
    action: 'money.record',
    summary: 'Make a refund that was kept as credit owed again',
    input: withReason.extend({ shownOwed: shownAmount }),
    output: ledgerRowSchema,
  }),
  writeOff: endpoint({
    method: 'POST',
    path: '/invoices/:id/write-offs',
    action: 'money.record',
    summary:
      'Give up collecting what is owed on an invoice, which is void unless some of it was paid',
    input: withReason.extend({ shownAmount }),
    output: ledgerRowSchema,
  }),
  undoWriteOff: endpoint({
    method: 'POST',
    path: '/write-offs/:id/undo',
    action: 'money.record',
    summary: 'Make an invoice that was written off owed again',
    input: withReason,
    output: ledgerRowSchema,
  }),
};
