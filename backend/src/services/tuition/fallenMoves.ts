import { linesByRule, type RefundLine, totalOf } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { paysForSeat } from '../../seats/terms';
import { addAdjustments, grantCredit } from './adjustments';
import { announceAdjustment, announceInvoices } from './announce';
import { moneyOf } from './balances';
import { updateInvoice } from './invoices';
import { monthUpTo, settleMonthUnderWay } from './leavingEarly';
import { waivedOnLeaving } from './lines';
import { withdrawRefundsDue } from './refundsDue';

// The old class bills the whole month of a move. If the new class is retired first and the
// old seat is gone, the child loses the rest of that month, with the academy as the cause.

/** The invoices `i` of such months, among those of the old enrollments `e` that meet a condition. */
async function monthsLeftShort(db: Db, condition: RawBuilder<unknown>) {
  const { rows } = await sql<{
    enrollmentId: string;
    lastDay: string;
    invoiceId: string;
    refundLines: RefundLine[] | null;
    waived: number;
  }>`
    select e.id as enrollment_id, e.last_day, i.id as invoice_id, i.refund_lines, ${waivedOnLeaving} as waived
    from enrollments e, lateral (
      select * from invoices i where ${paysForSeat} and i.month = to_char(e.last_day, 'YYYY-MM') offset 0) i
    where ${condition} and i.status <> 'void' and e.moved_to is not null and (
      select newer.status = 'ended' and c.meets_until < newer.first_day and to_char(newer.first_day, 'YYYY-MM') = to_char(e.last_day, 'YYYY-MM')
      from enrollments newer join classes c on c.id = newer.class_id where newer.id = e.moved_to)`.execute(
    db,
  );
  return rows;
}

async function lessonsLost(db: Db, condition: RawBuilder<unknown>) {
  const months = [];
  for (const { enrollmentId, lastDay } of await monthsLeftShort(
    db,
    condition,
  )) {
    const underWay = await monthUpTo(db, enrollmentId, lastDay);
    if (!underWay || underWay.sessions.used === underWay.sessions.all) continue;
    const lines = linesByRule(underWay, true);
    months.push({ underWay, lines, sum: totalOf(lines) });
  }
  return months;
}

/** Call once the move out of this locked enrollment has fallen through. Gives the refund that this makes due. */
export async function refundLostLessons(
  context: CallerContext,
  trx: Db,
  id: string,
) {
  const [month] = await lessonsLost(trx, sql`e.id = ${id}`);
  return month
    ? settleMonthUnderWay(context, trx, month, { academyAtFault: true })
    : 0;
}

/** Lowers these enrollments' invoices, billed just now or again after a leave, where the move has fallen through already. */
export async function waiveLostLessons(
  trx: Db,
  enrollmentIds: string[],
  invoiceIds: string[],
  now: Date,
) {
  const billedNow = sql`e.id = any(${enrollmentIds}) and i.id = any(${invoiceIds})`;
  for (const { underWay, lines, sum } of await lessonsLost(trx, billedNow)) {
    if (sum <= 0) continue;
    const { invoiceId } = underWay;
    await grantCredit({ clock: { now: () => now } }, trx, [
      { invoiceId, kind: 'leaving', amount: sum },
    ]);
    await updateInvoice(trx, invoiceId, { refundLines: JSON.stringify(lines) });
  }
}

/** Call before the child moves from this locked enrollment to another class, and so has the whole month after all. */
export async function billLostLessonsAgain(
  context: CallerContext,
  trx: Db,
  id: string,
) {
  const [month] = await monthsLeftShort(trx, sql`e.id = ${id}`);
  if (!month?.refundLines) return;
  const { invoiceId, refundLines, waived } = month;
  const before = await moneyOf(trx, invoiceId);
  await withdrawRefundsDue(trx, [invoiceId]);
  const { owedBack } = await moneyOf(trx, invoiceId);
  if (owedBack < before.owedBack)
    await announceInvoices(context, trx, 'refund_changed', [invoiceId], {
      amount: owedBack,
    });

  const returnedEarlier = -totalOf(
    refundLines.filter(({ kind }) => kind === 'returned'),
  );
  const amount = waived + before.refunded - returnedEarlier;
  if (amount <= 0) return;
  await addAdjustments(context, trx, [
    { invoiceId, kind: 'leaving', amount, was: before.billed },
  ]);
  await announceAdjustment(context, trx, invoiceId, amount);
}
