import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { formatISO } from 'date-fns/formatISO';

// Days are 'YYYY-MM-DD', months 'YYYY-MM' and times 'HH:mm', all in Seoul.
// They compare correctly as strings.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Korea has no daylight saving, so no time zone database is needed. */
const SEOUL_OFFSET = 9 * HOUR;

export type Instant = Date | string | number;

export const after = (instant: Instant, ms: number) =>
  new Date(new Date(instant).getTime() + ms);

const seoulClock = (instant: Instant) =>
  after(instant, SEOUL_OFFSET).toISOString();

export const seoulDay = (instant: Instant) => seoulClock(instant).slice(0, 10);
export const seoulMonth = (instant: Instant) => seoulClock(instant).slice(0, 7);
export const seoulTime = (instant: Instant) =>
  seoulClock(instant).slice(11, 16);

export const seoulInstant = (day: string, time = '00:00') =>
  new Date(`${day}T${time}:00+09:00`);

/** date-fns works in the device's zone, where noon exists on every day. */
export const localNoon = (day: string) => new Date(`${day}T12:00:00`);

const dayOf = (date: Date) => formatISO(date, { representation: 'date' });

export const monthOf = (day: string) => day.slice(0, 7);
export const weekdayOf = (day: string) => localNoon(day).getDay();
export const firstDayOf = (month: string) => `${month}-01`;

export const shiftDay = (day: string, by: number) =>
  dayOf(addDays(localNoon(day), by));

export const shiftMonth = (month: string, by: number) =>
  monthOf(dayOf(addMonths(localNoon(firstDayOf(month)), by)));

export const lastDayOf = (month: string) =>
  shiftDay(firstDayOf(shiftMonth(month, 1)), -1);

export const daysBetween = (from: string, to: string) =>
  differenceInCalendarDays(localNoon(to), localNoon(from));

export const ageOn = (birthDate: string, day: string) =>
  differenceInYears(localNoon(day), localNoon(birthDate));

export const daysOf = (month: string) =>
  Array.from({ length: Number(lastDayOf(month).slice(8)) }, (_, index) =>
    shiftDay(firstDayOf(month), index),
  );
