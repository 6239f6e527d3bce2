import { shiftMonth } from '../core/dates';
import type { MarkCounts, ReportList, ReportMonth } from './schemas';

const MONTHS_REPORTED = 12;

export const monthsUpTo = (last: string) =>
  Array.from({ length: MONTHS_REPORTED }, (_, at) =>
    shiftMonth(last, at + 1 - MONTHS_REPORTED),
  );

/** These lists are today's, and the others a month's. */
export const isOfToday = (list: ReportList) =>
  list === 'seats' || list === 'waiting' || list === 'calls';

/** "94%", or a dash for a share of nothing. Only all is 100%, and only none is 0%. */
export function percentOf(part: number, whole: number) {
  if (whole === 0) return '–';
  const percent = Math.round((100 * part) / whole);
  return `${part > 0 && part < whole ? Math.min(99, Math.max(1, percent)) : percent}%`;
}

/** Of the marks taken. An unmarked child, or one on leave, counts neither way. */
export const attendanceRate = ({
  present = 0,
  absent = 0,
  excused = 0,
}: Partial<MarkCounts>) => percentOf(present, present + absent + excused);

/** The latest first, leaving out those in which the academy had nobody. */
export const monthsWithFigures = (months: ReportMonth[]) =>
  months
    .filter(({ billed, children, left }) => billed + children + left > 0)
    .reverse();
