import {
  after,
  isOwed,
  type Parsed,
  Problem,
  REJECTION_GRACE_MS,
  staffReminderCutoff,
  totalOf,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { audit } from '../../audit/audit';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { extendSeatHold } from '../enrollment/hold';
import { announceTogether, announceToStaff } from './announce';
import { amountOwed } from './balances';
import { readInvoice, updateInvoice } from './invoices';
import { readLedgerRow } from './ledger';
import { changeLocked } from './locked';

// "I've sent it": a parent's report of a transfer, which stays open until staff answer it.

const staffNotTold = (now: Date) =>
  sql<boolean>`claim_open and coalesce(staff_told_at <= ${staffReminderCutoff(now)}, true)`;

/** Staff hear of an invoice's report once a day, however often it is withdrawn and made again. */
async function tellStaff(
  context: Context,
  trx: Db,
  kind: 'transfer_reported' | 'transfer_waiting',
  invoiceIds: string[],
) {
  const now = context.clock.now();
  const due = await trx
    .updateTable('invoices')
    .set({ staffToldAt: now })
    .where(sql<boolean>`id = any(${invoiceIds}) and ${staffNotTold(now)}`)
    .returning('id')
    .execute();
  await announceToStaff(
    context,
    trx,
    kind,
    due.map(invoice => invoice.id),
  );
}

/** Opens one report for the balances of these locked invoices. It is withdrawn or rejected as one. */
export async function reportTransfer(
  context: Context,
  trx: Db,
  invoiceIds: string[],
) {
  await sql`update invoices i set claim_open = true, claimed_at = ${context.clock.now()},
    report_id = ${randomUUID()}, claimed_amount = ${amountOwed} where id = any(${invoiceIds})`.execute(
    trx,
  );
  await tellStaff(context, trx, 'transfer_reported', invoiceIds);
}

export const claimTransfer = (context: CallerContext, { id }: { id: string }) =>
  changeLocked(context, id, readInvoice, async (trx, invoice) => {
    if (invoice.claimOpen) return;
    if (!isOwed(invoice)) throw new Problem('nothing_owed');
    await reportTransfer(context, trx, [id]);
  });

export const withdrawClaim = (context: CallerContext, { id }: { id: string }) =>
  changeLocked(context, id, readInvoice, async (trx, { reported }) => {
    for (const invoice of reported)
      await updateInvoice(trx, invoice.id, { claimOpen: false });
  });

export const rejectClaim = (
  context: CallerContext,
  { id, claimedAt }: Parsed<typeof tuitionApi.rejectClaim>,
) =>
  changeLocked(
    context,
    id,
    readLedgerRow,
    async (trx, { reported, ...shown }) => {
      if (!shown.claimOpen) throw new Problem('no_claim');
      if (claimedAt && claimedAt !== shown.claimedAt)
        throw new Problem('reported_again');
      const now = context.clock.now();
      for (const invoice of reported) {
        const row = await readLedgerRow({ db: trx }, invoice);
        const graceUntil = new Date(
          row.graceUntil ?? after(now, REJECTION_GRACE_MS),
        );
        await updateInvoice(trx, row.id, {
          claimOpen: false,
          rejectedAt: now,
          graceUntil,
        });
        if (isOwed(row))
          await extendSeatHold(trx, row.enrollmentId, graceUntil);
      }
      const amount = totalOf(reported);
      await announceTogether(
        context,
        trx,
        'transfer_rejected',
        idsOf(reported),
        { amount },
      );
      await audit(context, trx, {
        action: 'transfer.rejected',
        invoiceId: id,
        before: { amount },
      });
    },
  );

export async function remindOfReports(context: Context) {
  const due = await context.db
    .selectFrom('invoices')
    .select(['id', 'enrollmentId'])
    .where(staffNotTold(context.clock.now()))
    .execute();
  if (due.length === 0) return;
  await transaction(context.db, async trx => {
    await lock(trx, { enrollments: due.map(each => each.enrollmentId) });
    await tellStaff(
      context,
      trx,
      'transfer_waiting',
      due.map(each => each.id),
    );
  });
}
