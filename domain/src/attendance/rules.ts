import {
  after,
  lastDayOf,
  MINUTE,
  monthOf,
  seoulDay,
  seoulInstant,
  shiftDay,
  shiftMonth,
} from '../core/dates';
import { Problem } from '../problems';
import type { CalendarEntry, Mark, RosterRow, Session } from './schemas';

type Slot = Pick<Session, 'date' | 'startTime' | 'durationMin'>;

export const startOf = (slot: Pick<Slot, 'date' | 'startTime'>) =>
  seoulInstant(slot.date, slot.startTime);
export const endOf = (slot: Slot) =>
  after(startOf(slot), slot.durationMin * MINUTE);

/** Sessions exist for every month that Enroll offers, which is never less than eight weeks. */
export const scheduleHorizon = (today: string) =>
  lastDayOf(shiftMonth(monthOf(today), 2));

export const MAKEUP_WINDOW_DAYS = 30;

/** The last day on which a makeup can be requested for an absence. */
export const makeupDeadline = (missedOn: string) =>
  shiftDay(missedOn, MAKEUP_WINDOW_DAYS);

/** A check-in code is 128 random bits in hex. */
export const isCheckInCode = (text: string) => /^[0-9a-f]{32}$/.test(text);

/** Nobody is present or absent at a session on a later day. */
export const canMark = (mark: Mark | null, date: string, today: string) =>
  date <= today || mark === null || mark === 'excused';

type Ticked = Pick<CalendarEntry, 'shuttle'> & {
  status: CalendarEntry['status'] | null;
  absenceNotice?: CalendarEntry['absenceNotice'];
};

/** A child who turns up after all keeps their ride home. */
export const isRider = ({ shuttle, status, absenceNotice }: Ticked) =>
  shuttle &&
  (absenceNotice
    ? status === 'present'
    : status !== 'absent' && status !== 'excused');

/** What "Rest present" gives an unmarked child. It is never Excused, which would cost the family its makeup. */
export const expectedMark = (row: Pick<RosterRow, 'absenceNotice'>): Mark =>
  row.absenceNotice ? 'absent' : 'present';

/** A child ticked for the shuttle who is not coming. */
export const isIdleRider = (row: Ticked) => row.shuttle && !isRider(row);

export function progressOf(
  rows: Pick<RosterRow, 'status'>[],
  date: string,
  today: string,
) {
  const done =
    date <= today && rows.length > 0 && rows.every(row => row.status);
  return done ? 'done' : 'scheduled';
}

export function calendarStatus(
  session: Slot & { cancelled: boolean },
  mark: Mark | null,
  now: Date,
): CalendarEntry['status'] {
  if (session.cancelled) return 'cancelled';
  return mark ?? (now < endOf(session) ? 'upcoming' : 'not_recorded');
}

export function assertScannable(session: Session, now: Date) {
  if (session.status === 'cancelled') throw new Problem('session_cancelled');
  if (session.attendanceMethod !== 'qr' || session.date !== seoulDay(now))
    throw new Problem('qr_expired');
}

export function scanResult(
  session: Slot,
  row: Pick<RosterRow, 'status' | 'scanned'>,
  now: Date,
) {
  if (row.scanned) return 'already_checked_in';
  if (!row.status || now < endOf(session)) return 'checked_in';
  if (row.status === 'present') return 'already_checked_in';
  throw new Problem('session_over');
}
