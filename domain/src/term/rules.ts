import { monthOf, shiftDay, shiftMonth } from '../core/dates';
import { foreseenRefusal } from '../enrollment/refusal';
import { firstMonthOf } from '../enrollment/rules';
import type {
  CatalogClass,
  Class,
  EnrollmentEntry,
  FamilyStanding,
} from '../enrollment/schemas';
import { LAST_GRADE } from '../families/rules';
import type { Child } from '../families/schemas';
import type { Leave } from './records';

export const latestOf = (first: string, ...others: string[]) =>
  others.reduce((latest, each) => (each > latest ? each : latest), first);

/** How many lines one child can stand in. */
export const MOST_WAITS = 10;

/** The first of `months` in which a waiting child could take a free seat, or else what stops them in the first. */
export function judgeWaiting(
  child: Child,
  wanted: CatalogClass,
  months: string[],
  family: FamilyStanding,
) {
  const refusalIn = (month: string) =>
    foreseenRefusal(child, { ...wanted, seatsLeft: 1 }, month, family);
  const startMonth = months.find(month => !refusalIn(month));
  if (startMonth) return { startMonth };
  return {
    refusal:
      months.map(refusalIn)[0] ?? ({ code: 'no_sessions_left' } as const),
  };
}

/**
 * Shares out the months between the class that a child leaves and the one joined on `firstDay`. The
 * old one bills every month that has begun by then, and the new one each later month.
 */
export function monthsOfMove(
  oldStartMonth: string,
  firstDay: string,
  today: string,
) {
  const lastOldMonth = latestOf(
    monthOf(today),
    monthOf(shiftDay(firstDay, -1)),
  );
  return {
    lastOldMonth,
    firstNewMonth: latestOf(oldStartMonth, shiftMonth(lastOldMonth, 1)),
  };
}

/** A leave ends at most this many months from now. */
export const LEAVE_MONTHS_AHEAD = 12;

export const isOnLeave = (leaves: Leave[], month: string) =>
  leaves.some(leave => leave.firstMonth <= month && month <= leave.lastMonth);

export function monthsBetween(first: string, last: string) {
  const months = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1))
    months.push(month);
  return months;
}

/** The months that the app offers for a new leave: those of the enrollment that are not taken. */
export function leaveMonths(entry: EnrollmentEntry, today: string) {
  const first = latestOf(monthOf(today), firstMonthOf(entry));
  const end = entry.movedTo ? null : entry.endMonth;
  return monthsBetween(
    first,
    shiftMonth(monthOf(today), LEAVE_MONTHS_AHEAD),
  ).filter(month => !isOnLeave(entry.leaves, month) && month <= (end ?? month));
}

/** The month whose grades a manager plans by: March in January and February, and otherwise this one. */
export const planningMonth = (today: string) =>
  latestOf(monthOf(today), `${today.slice(0, 4)}-03`);

type Grades = Pick<Class, 'gradeMin' | 'gradeMax'>;

/** The two ways to keep children of these grades in a class: it moves up with them, or only takes older ones too. */
export function raisedGrades(
  { gradeMin, gradeMax }: Grades,
  grades: number[],
): Grades[] {
  const inSchool = grades.filter(grade => grade <= LAST_GRADE);
  const top = Math.max(gradeMax, ...inSchool);
  if (top === gradeMax) return [];
  const bottom = Math.max(
    gradeMin,
    Math.min(gradeMin + top - gradeMax, ...inSchool),
  );
  return [...new Set([bottom, gradeMin])].map(lowest => ({
    gradeMin: lowest,
    gradeMax: top,
  }));
}
