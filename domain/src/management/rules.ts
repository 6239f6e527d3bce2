import { startOf } from '../attendance/rules';
import type { Session } from '../attendance/schemas';
import { shiftDay, weekdayOf } from '../core/dates';
import type { Class } from '../enrollment/schemas';
import { matchesSearch } from '../family/search';
import type { FamilySummary } from './schemas';
import { dialledDigits } from './typing';

export type Timetable = Pick<Class, 'weekday' | 'startTime' | 'durationMin'>;

/** An academy's week runs from Monday to Sunday, so a weekend stays together. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export const timetableChanged = (was: Timetable, is: Timetable) =>
  was.weekday !== is.weekday ||
  was.startTime !== is.startTime ||
  was.durationMin !== is.durationMin;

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

export const lastClosableDay = (today: string) => shiftDay(today, 365);

/** Whether a month loses classes when its class is retired after `lastMonth`, or at once (null). */
export const isCutShort = (month: string, lastMonth: string | null) =>
  lastMonth === null || month > lastMonth;

/** Part of a name, its Hangul initials, or part of the number however that is written. */
export function matchesFamily(query: string, family: FamilySummary) {
  const digits = dialledDigits(query);
  return /^\d+$/.test(digits)
    ? family.phone.replaceAll('-', '').includes(digits)
    : matchesSearch(query, family.name, ...family.childNames);
}
