import {
  type attendanceApi,
  type CalendarEntry,
  calendarStatus,
  firstDayOf,
  found,
  type Mark,
  type Parsed,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';

type Stored = Omit<CalendarEntry, 'status'> & {
  mark: Mark | null;
  cancelled: boolean;
};

export async function readCalendar(
  { db, caller, clock }: CallerContext,
  { id, month }: Parsed<typeof attendanceApi.calendar>,
) {
  const now = clock.now();
  const first = firstDayOf(month ?? seoulMonth(now));
  const { rows } = await sql<{ entries: Stored[] }>`
    select (
      select coalesce(json_agg(entry order by entry.date, entry."startTime"), '[]') from (
        select s.id as "sessionId", s.date, left(s.start_time::text, 5) as "startTime",
          s.duration_min as "durationMin", s.status = 'cancelled' as cancelled,
          s.cancel_reason as "cancelReason", p.makeup, a.status as mark, a.shuttle is true as shuttle,
          (select title from classes where id = s.class_id),
          (select case when status = 'pending' and target_session_id is null then 'needs_slot' else status end
           from makeup_requests
           where missed_session_id = s.id and child_id = ch.id and status <> 'withdrawn') as "makeupRequest"
        from places p
        join sessions s on s.id = p.session_id
        left join attendance a on a.session_id = s.id and a.child_id = ch.id
        where p.child_id = ch.id and p.date >= ${first} and p.date < (${first}::date + interval '1 month')::date) entry) as entries
    from children ch
    where ch.id = ${id} and ch.parent_id = ${caller.id} and ch.deleted_at is null`.execute(
    db,
  );

  return {
    items: found(rows[0]).entries.map(({ mark, cancelled, ...entry }) => ({
      ...entry,
      status: calendarStatus({ ...entry, cancelled }, mark, now),
    })),
  };
}
