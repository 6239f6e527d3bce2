import { startOf } from '../attendance/rules';
import type { Session } from '../attendance/schemas';
import { seoulDay, shiftDay, weekdayOf } from '../core/dates';
import type { Class } from '../enrollment/schemas';
import { LAST_GRADE } from '../families/rules';

export type Timetable = Pick<Class, 'weekday' | 'startTime' | 'durationMin'>;

/** An academy's week runs from Monday to Sunday, so a weekend stays together. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export const timetableChanged = (was: Timetable, is: Timetable) =>
  was.weekday !== is.weekday ||
  was.startTime !== is.startTime ||
  was.durationMin !== is.durationMin;

const WEEK_MINUTES = 7 * 24 * 60;

function minuteOfWeek({ weekday, startTime }: Timetable) {
  const [hour = 0, minute = 0] = startTime.split(':').map(Number);
  return (weekday * 24 + hour) * 60 + minute;
}

const startsDuring = (one: Timetable, other: Timetable) =>
  (minuteOfWeek(one) - minuteOfWeek(other) + WEEK_MINUTES) % WEEK_MINUTES <
  other.durationMin;

/** Whether two weekly classes share a minute. One may begin as the other ends. */
export const timetablesOverlap = (one: Timetable, other: Timetable) =>
  startsDuring(one, other) || startsDuring(other, one);

/**
 * Where a session falls on a new timetable. It moves within its own week, so no
 * week gains or loses a class, and stays (null) if either time has passed.
 */
export function movedSlot(
  session: Pick<Session, 'date' | 'startTime'>,
  { weekday, startTime, durationMin }: Timetable,
  now: Date,
) {
  const date = shiftDay(
    session.date,
    WEEK.indexOf(weekday) - WEEK.indexOf(weekdayOf(session.date)),
  );
  const slot = { date, startTime, durationMin };
  return now < startOf(session) && now < startOf(slot) ? slot : null;
}

/** The day of this week's session, if it is still to come and a new timetable leaves it where it is. */
export function dayLeftBehind(was: Timetable, is: Timetable, now: Date) {
  const today = seoulDay(now);
  const date = shiftDay(
    today,
    WEEK.indexOf(was.weekday) - WEEK.indexOf(weekdayOf(today)),
  );
  const session = { date, startTime: was.startTime };
  return now < startOf(session) && !movedSlot(session, is, now) ? date : null;
}

export const lastClosableDay = (today: string) => shiftDay(today, 365);

/** Whether a month loses classes when its class is retired after `lastMonth`, or at once (null). */
export const isCutShort = (month: string, lastMonth: string | null) =>
  lastMonth === null || month > lastMonth;

/** Whom a Private class takes, whatever grades and gender are stored with it. */
export const ANY_CHILD = {
  gradeMin: 1,
  gradeMax: LAST_GRADE,
  gender: 'mixed',
} as const;
