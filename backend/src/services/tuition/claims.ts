import { after, CLAIM_MS, isOwed, mayClaim, Problem } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { announceInvoices, announceToStaff } from './announce';
import { changeLocked, readBill } from './bills';
import { readLedgerRow } from './ledger';

// "I've sent it": the time between a parent's transfer and the branch seeing it.

const closeClaims = (trx: Db) =>
  trx.updateTable('invoices').set({ claimOpen: false }).returning('id');

export const claimTransfer = (context: CallerContext, { id }: { id: string }) =>
  changeLocked(context, id, readBill, async (trx, bill) => {
    const now = context.clock.now();
    if (bill.claimOpen) return;
    if (!isOwed(bill)) throw new Problem('nothing_owed');
    if (!mayClaim(bill.claimedAt, now)) throw new Problem('claim_spent');
    await trx
      .updateTable('invoices')
      .set({ claimOpen: true, claimedAt: bill.claimedAt ?? now })
      .where('id', '=', id)
      .execute();
    await announceToStaff(context, trx, 'transfer_reported', id);
  });

export const withdrawClaim = (context: CallerContext, { id }: { id: string }) =>
  changeLocked(context, id, readBill, trx =>
    closeClaims(trx).where('id', '=', id).execute(),
  );

export const rejectClaim = (context: CallerContext, { id }: { id: string }) =>
  changeLocked(context, id, readLedgerRow, async (trx, row) => {
    if (!row.claimOpen) throw new Problem('no_claim');
    await closeClaims(trx).where('id', '=', id).execute();
    await announceInvoices(context, trx, 'transfer_rejected', [id]);
  });

export const lapseClaims = (context: Context) =>
  transaction(context.db, async trx => {
    const lapsed = sql<boolean>`claim_open and claimed_at <= ${after(context.clock.now(), -CLAIM_MS)}`;
    const due = await trx
      .selectFrom('invoices')
      .select('enrollmentId')
      .where(lapsed)
      .execute();
    const enrollments = due.map(invoice => invoice.enrollmentId);
    await lock(trx, { enrollments });
    const closed = await closeClaims(trx)
      .where(sql<boolean>`enrollment_id = any(${enrollments}) and ${lapsed}`)
      .execute();
    await announceInvoices(
      context,
      trx,
      'transfer_lapsed',
      closed.map(invoice => invoice.id),
    );
  });
