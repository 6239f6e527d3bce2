import {
  type enrollmentApi,
  type EnrollmentEntry,
  extrasOf,
  type InvoiceLine,
  isSeated,
  linesByRule,
  monthOf,
  type MonthUnderWay,
  type Parsed,
  type RefundLine,
  seoulMonth,
  splitLeavingSum,
  totalOf,
  usualLeavingSum,
  withLeavingSum,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { paysForSeat, termOrigin } from '../../seats/terms';
import { grantCredit } from './adjustments';
import { heldIn } from './attended';
import { money } from './balances';
import { pricingOf } from './branchPricing';
import { updateInvoice } from './invoices';
import {
  invoicesOnLeaving,
  lastDayOnLeaving,
  lessonsBeforeImport,
  quoteLeaving,
  type Seat,
  stillToMoveIn,
} from './leaving';
import { invoiceLines, waivedOnLeaving } from './lines';
import { makeRefundDue } from './refundsDue';

// The month in which a child leaves. Whole months are settled in leaving.ts.

/** What an earlier enrollment paid or owes is still part of the month's tuition. */
const tuitionOf = (lines: InvoiceLine[]) =>
  totalOf(
    lines.filter(
      ({ kind }) => kind !== 'already_paid' && kind !== 'already_owed',
    ),
  ) - extrasOf(lines);

/** The sessions that the invoice `i` buys the child of `e`: none that is cancelled, or before they joined. */
const sessionsBought = (lastDay: string) => sql`(
  select json_build_object('used', count(distinct s.id) filter (where s.date <= ${lastDay}) + ${lessonsBeforeImport},
    'all', count(distinct s.id) + ${lessonsBeforeImport})
  from enrollments same join sessions s on s.class_id = same.class_id
  where same.child_id = e.child_id and (same.class_id = e.class_id or coalesce(same.origin_id, same.id) = ${termOrigin})
    and s.status <> 'cancelled' and ${heldIn(sql.ref('i.month'))}
    and s.date >= same.first_day and (same.id = e.id or s.date <= same.last_day))`;

/** The month of a move can be cut short twice. What the invoice `i` lost the first time then counts as a refund would. */
const waivedInMonthOfMove = sql`(select case when moved_to is null then 0 else ${waivedOnLeaving} end
  from enrollments where id = i.enrollment_id)`;

/** How the month of `lastDay` stands for an enrollment whose classes stop after it, if it has tuition. */
export async function monthUpTo(db: Db, enrollmentId: string, lastDay: string) {
  // Giving up a seat that the child has yet to move into only calls that move off.
  const { rows } = await sql<
    Omit<MonthUnderWay, 'rule' | 'fee'> & {
      invoiceId: string;
      branchId: string;
      lines: InvoiceLine[];
      waived: number;
    }
  >`
    select i.id as invoice_id, i.month, ${invoiceLines} as lines, ${sessionsBought(lastDay)} as sessions, ${waivedInMonthOfMove} as waived,
      m.refunded + greatest(m.collected - m.kept, 0) as returned, m.owed, m.kept, (select branch_id from classes where id = e.class_id)
    from enrollments e, invoices i, lateral ${money} m
    where e.id = ${enrollmentId} and ${paysForSeat} and i.month = ${monthOf(lastDay)} and m.owed + m.kept > 0
      and not ${stillToMoveIn}`.execute(db);
  if (!rows[0]) return undefined;
  const { branchId, lines, waived, returned, ...facts } = rows[0];
  const fee = tuitionOf(lines) + waived;
  if (fee <= 0) return undefined;
  const { refundRule: rule } = await pricingOf(db, branchId);
  return { ...facts, fee, rule, returned: returned + waived };
}

async function monthUnderWay(db: Db, seat: Seat, lastDay: string) {
  if (seat.status !== 'active') return undefined;
  const month = await monthUpTo(db, seat.id, lastDay);
  if (!month?.sessions.used) return undefined;
  const goesWhole = (await invoicesOnLeaving(db, seat, lastDay)).some(
    ({ id, met }) => id === month.invoiceId && !met,
  );
  return goesWhole ? undefined : month;
}

/** What a manager may say of that month. */
export type LeavingTerms = Parsed<typeof enrollmentApi.cancel>['refund'];

/** What ending an enrollment now does to its money, the month under way included. */
export async function quoteLeavingEarly(
  db: Db,
  seat: Seat,
  now: Date,
  terms?: LeavingTerms,
) {
  const wholeMonths = await quoteLeaving(db, seat, now);
  const underWay = await monthUnderWay(
    db,
    seat,
    await lastDayOnLeaving(db, seat, now),
  );
  if (!underWay) return { leaving: wholeMonths, leavingEarly: null };
  const sum = terms?.amount ?? usualLeavingSum(underWay);
  return {
    leaving: withLeavingSum(wholeMonths, underWay, sum),
    leavingEarly: { wholeMonths, underWay, sum },
  };
}

export interface LeavingEarly {
  underWay: MonthUnderWay & { invoiceId: string };
  sum: number;
}

/** What the month under way gives back where the branch stops its class now, if that costs the child a lesson. */
export async function quoteCutShort(
  db: Db,
  seat: EnrollmentEntry,
  now: Date,
): Promise<LeavingEarly | undefined> {
  const lastDay = await lastDayOnLeaving(db, seat, now);
  const soFar = await monthUnderWay(db, seat, lastDay);
  // A child who moves on during the month has the rest of it in the new class.
  const untilMove =
    seat.movedTo?.planned && monthOf(seat.movedTo.firstDay) === seoulMonth(now)
      ? await monthUnderWay(db, seat, seat.lastDay ?? lastDay)
      : undefined;
  const month = untilMove ?? soFar;
  if (!month) return undefined;
  const { all } = month.sessions;
  const had = soFar?.month === month.month ? soFar.sessions.used : 0;
  const lost = (untilMove?.sessions.used ?? all) - had;
  if (lost === 0) return undefined;
  const underWay = { ...month, sessions: { all, used: all - lost } };
  return { underWay, sum: totalOf(linesByRule(underWay, true)) };
}

/** Does what was quoted to the month under way, keeps the rule's arithmetic on its invoice, and gives the refund. */
export async function settleMonthUnderWay(
  context: CallerContext,
  trx: Db,
  { underWay, sum }: LeavingEarly,
  terms?: Partial<LeavingTerms>,
) {
  const { invoiceId, sessions } = underWay;
  const { waived, refund } = splitLeavingSum(underWay, sum);
  if (waived > 0)
    await grantCredit(context, trx, [
      { invoiceId, kind: 'leaving', amount: waived },
    ]);
  if (refund > 0) await makeRefundDue(context, trx, invoiceId, refund);
  const used = Math.min(terms?.sessionsUsed ?? sessions.used, sessions.all);
  const lines = linesByRule(
    { ...underWay, sessions: { ...sessions, used } },
    terms?.academyAtFault,
  );
  await updateInvoice(trx, invoiceId, { refundLines: JSON.stringify(lines) });
  return refund;
}

/** The refund if classes stop after `lastDay`. Its lines add up to it. */
export async function refundOnLeaving(db: Db, seat: Seat, lastDay: string) {
  const lines: RefundLine[] = [];
  const underWay = await monthUnderWay(db, seat, lastDay);
  if (underWay) {
    lines.push(...linesByRule(underWay));
    const { waived } = splitLeavingSum(underWay, totalOf(lines));
    if (waived > 0)
      lines.push({ kind: 'unpaid', amount: -waived, month: underWay.month });
  }
  for (const { month, refundDue } of isSeated(seat)
    ? await invoicesOnLeaving(db, seat, lastDay)
    : [])
    if (refundDue > 0)
      lines.push({ kind: 'whole_month', amount: refundDue, month });
  return { amount: totalOf(lines), lines };
}
