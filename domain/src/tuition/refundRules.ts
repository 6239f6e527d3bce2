import * as z from 'zod';
import { shiftDay, weekdayOf } from '../core/dates';
import * as field from '../core/fields';
import type { Leaving, MonthAmount } from '../enrollment/schemas';
import { totalOf } from './pricing';

// The refund to a child who leaves in the middle of a month, by the rule for a sports facility
// (체육시설법 시행령 별표 3의2) or for a 학원 (학원법 시행령 별표 4).

export const refundRule = z.enum(['sports_facility', 'academy']);
export type RefundRule = z.infer<typeof refundRule>;

const sessionsSchema = z.object({ used: z.int(), all: z.int() });

export const refundLineSchema = z.object({
  kind: z.enum([
    'fee',
    'used',
    'first_third',
    'first_half',
    'second_half',
    'penalty',
    'compensation',
    'returned',
    'unpaid',
    'whole_month',
  ]),
  /** In won. A line that lowers the refund is negative. */
  amount: z.int(),
  month: field.month,
  sessions: sessionsSchema.optional(),
});
export type RefundLine = z.infer<typeof refundLineSchema>;

/** The month in which a child leaves, once its classes have begun. */
export const monthUnderWaySchema = z.object({
  month: field.month,
  rule: refundRule,
  /** Its tuition after discounts, without an extra such as a uniform. */
  fee: z.int(),
  sessions: sessionsSchema,
  /** What has been refunded of it already, or is owed back. */
  returned: z.int(),
  owed: z.int(),
  kept: z.int(),
});
export type MonthUnderWay = z.infer<typeof monthUnderWaySchema>;

/** `part` in `whole` of an amount, to ten won. */
const shareOf = (
  amount: number,
  part: number,
  whole: number,
  round: (value: number) => number,
) => Math.min(amount, round((amount * part) / (whole * 10)) * 10);

type Step = Omit<RefundLine, 'month'>;

function sessionsUsed({ fee, sessions }: MonthUnderWay): Step {
  const unused = shareOf(
    fee,
    sessions.all - sessions.used,
    sessions.all,
    Math.ceil,
  );
  return { kind: 'used', amount: unused - fee, sessions };
}

function sportsFacilitySteps(
  underWay: MonthUnderWay,
  academyAtFault: boolean,
): Step[] {
  const { fee } = underWay;
  return [
    sessionsUsed(underWay),
    academyAtFault
      ? { kind: 'compensation', amount: shareOf(fee, 1, 10, Math.ceil) }
      : { kind: 'penalty', amount: -shareOf(fee, 1, 10, Math.floor) },
  ];
}

function academySteps(
  underWay: MonthUnderWay,
  academyAtFault: boolean,
): Step[] {
  if (academyAtFault) return [sessionsUsed(underWay)];
  const { fee, sessions } = underWay;
  const { used, all } = sessions;
  if (used * 3 < all)
    return [
      {
        kind: 'first_third',
        amount: shareOf(fee, 2, 3, Math.ceil) - fee,
        sessions,
      },
    ];
  if (used * 2 < all)
    return [
      {
        kind: 'first_half',
        amount: shareOf(fee, 1, 2, Math.ceil) - fee,
        sessions,
      },
    ];
  return [{ kind: 'second_half', amount: -fee, sessions }];
}

/** What the branch's rule takes off that month. The lines add up to no less than nothing, and no more than it has. */
export function linesByRule(underWay: MonthUnderWay, academyAtFault = false) {
  const { month, rule, fee, sessions, returned, owed, kept } = underWay;
  const lines: RefundLine[] = [{ kind: 'fee', amount: fee, month }];
  function add(step: Step) {
    const amount = Math.max(step.amount, -totalOf(lines));
    if (amount !== 0) lines.push({ ...step, amount, month });
  }
  if (sessions.used > 0)
    (rule === 'academy'
      ? academySteps(underWay, academyAtFault)
      : sportsFacilitySteps(underWay, academyAtFault)
    ).forEach(add);
  add({ kind: 'returned', amount: -returned });
  add({ kind: 'unpaid', amount: Math.min(0, owed + kept - totalOf(lines)) });
  return lines;
}

/** A sum that comes off the month lowers what is owed on it, and the rest goes back. */
export const splitLeavingSum = ({ owed }: MonthUnderWay, sum: number) => ({
  waived: Math.min(sum, owed),
  refund: Math.max(0, sum - owed),
});

/** What comes off unless a manager names a sum. Only she lowers a debt where nothing is to be refunded. */
export function usualLeavingSum(underWay: MonthUnderWay) {
  const sum = totalOf(linesByRule(underWay));
  return sum > underWay.owed ? sum : 0;
}

/** What leaving does to the money once `sum` has come off the month under way. */
export function withLeavingSum(
  leaving: Leaving,
  underWay: MonthUnderWay,
  sum: number,
): Leaving {
  const { month } = underWay;
  const { waived, refund } = splitLeavingSum(underWay, sum);
  const changed = (months: MonthAmount[], by: number) =>
    [
      ...months.filter(each => each.month !== month),
      {
        month,
        amount: totalOf(months.filter(each => each.month === month)) + by,
      },
    ]
      .filter(each => each.amount > 0)
      .sort((a, b) => a.month.localeCompare(b.month));
  return {
    owed: changed(leaving.owed, -waived),
    dropped: changed(leaving.dropped, waived),
    refundDue: changed(leaving.refundDue, refund),
  };
}

/** A sports facility has three business days, and a 학원 five days. */
export function refundDeadline(
  rule: RefundRule,
  leftOn: string,
  isHoliday: (day: string) => boolean,
) {
  if (rule === 'academy') return shiftDay(leftOn, 5);
  let day = leftOn;
  for (let left = 3; left > 0;) {
    day = shiftDay(day, 1);
    if (![0, 6].includes(weekdayOf(day)) && !isHoliday(day)) left--;
  }
  return day;
}
