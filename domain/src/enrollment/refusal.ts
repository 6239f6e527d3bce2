import { firstDayOf } from '../core/dates';
import type { Child } from '../families/schemas';
import { timetablesOverlap } from '../classes/rules';
import { enrollmentRefusal, holdsMostUnpaidSeats } from './rules';
import type { FamilyStanding, CatalogClass } from './schemas';

/** What the server would answer to enrolling the child from `month`, told from the catalog alone. Null is a seat. */
export function foreseenRefusal(
  child: Child,
  wanted: CatalogClass,
  month: string,
  { barred, seats }: FamilyStanding,
) {
  const seated = wanted.enrolledChildIds.includes(child.id);
  if (barred && !seated) return { code: 'barred' } as const;
  const code = enrollmentRefusal(child, wanted, month, seated);
  if (code) return { code } as const;
  if (!wanted.startMonths.includes(month))
    return { code: 'no_sessions_left' } as const;
  const clash = seats.find(
    seat =>
      seat.childId === child.id &&
      (!seat.lastDay || seat.lastDay >= firstDayOf(month)) &&
      timetablesOverlap(seat, wanted),
  );
  if (clash) return { code: 'time_clash', title: clash.title } as const;
  return holdsMostUnpaidSeats(seats)
    ? ({ code: 'too_many_unpaid_seats' } as const)
    : null;
}

/** The month that was asked for if the class can be started in it, or else the next that it can. */
export const nearestStart = ({ startMonths }: CatalogClass, month: string) =>
  startMonths.find(start => start >= month) ?? month;
