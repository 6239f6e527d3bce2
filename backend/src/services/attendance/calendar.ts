import {
  type attendanceApi,
  type CalendarEntry,
  calendarStatus,
  firstDayOf,
  found,
  type Mark,
  monthOf,
  type Parsed,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { hotRead } from '../../db/hotRead';
import { backFromLeave } from '../../seats/terms';
import { absenceNoticeOf } from '../absences/records';

type Stored = Omit<CalendarEntry, 'status'> & {
  mark: Mark | null;
  cancelled: boolean;
};

const storedMonth = hotRead(
  { id: 'uuid', month: 'text', first: 'date' },
  ({ id, month, first }) => sql<{
    entries: Stored[];
    enrolledFrom: string | null;
    backOn: string | null;
  }>`
    select (
      select coalesce(json_agg(entry order by entry.date, entry."startTime"), '[]') from (
        select s.id as "sessionId", s.date, left(s.start_time::text, 5) as "startTime",
          s.duration_min as "durationMin", s.status = 'cancelled' as cancelled,
          s.cancel_reason as "cancelReason", p.makeup, a.status as mark, a.shuttle is true as shuttle,
          ${absenceNoticeOf(sql`ch.id`)} as "absenceNotice",
          (select title from classes where id = s.class_id),
          (select case when status = 'pending' and target_session_id is null then 'needs_slot' else status end
           from makeup_requests
           where missed_session_id = s.id and child_id = ch.id and status <> 'withdrawn') as "makeupRequest"
        from places p
        join sessions s on s.id = p.session_id
        left join attendance a on a.session_id = s.id and a.child_id = ch.id
        where p.child_id = ch.id and p.date >= ${first} and p.date < (${first}::date + interval '1 month')::date) entry) as entries,
      (select min(first_day) from enrollments
       where child_id = ch.id and status in ('pending', 'active')) as enrolled_from,
      ${backFromLeave(month)} as back_on
    from children ch
    where ch.id = ${id}`,
);

export async function readCalendar(
  { db, clock }: CallerContext,
  { id, month }: Parsed<typeof attendanceApi.calendar>,
) {
  const now = clock.now();
  const first = firstDayOf(month ?? seoulMonth(now));
  const rows = await storedMonth(db, { id, month: monthOf(first), first });

  const { entries, ...term } = found(rows[0]);
  return {
    ...term,
    items: entries.map(({ mark, cancelled, ...entry }) => ({
      ...entry,
      status: calendarStatus({ ...entry, cancelled }, mark, now),
    })),
  };
}
