import {
  found,
  type Home,
  monthOf,
  scheduleHorizon,
  seoulDay,
  seoulTime,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { familiesFor } from '../access/authorize';
import type { CallerContext } from '../context';
import { hotRead } from '../db/hotRead';
import { backFromLeave } from '../seats/terms';
import { absenceNoticeOf } from '../services/absences/records';
import { rides } from '../services/attendance/roster';
import { ofFamilies } from '../services/families/children';
import { latestPin } from '../services/news/pins';
import { skipsEveryTrip } from '../services/shuttle/expected';
import { tripsOnHome } from '../services/shuttle/trips';
import { invoicesOwedBy } from '../services/tuition/invoices';

const scheduleOf = hotRead(
  {
    branchId: 'uuid',
    familyIds: 'uuid[]',
    editableIds: 'uuid[]',
    today: 'date',
    time: 'time',
    lastMonth: 'text',
  },
  ({ branchId, familyIds, editableIds, today, time, lastMonth }) => sql<
    Pick<Home, 'branch' | 'children' | 'trips'>
  >`
    select json_build_object('id', id, 'name', name) as branch, (
      select coalesce(json_agg(json_build_object('id', ch.id, 'name', ch.name,
        'incomplete', (ch.birth_date is null or ch.gender is null or '' in (ch.school, ch.district))
          and ${ofFamilies(editableIds)}, 'backOn', case when coming.date is null then ${backFromLeave(lastMonth)} end,
          'next', coming)
        order by coming.date, coming."startTime", ch.birth_date, ch.name), '[]')
      from children ch
      left join lateral (
        select s.id as "sessionId", s.date, left(s.start_time::text, 5) as "startTime", s.makeup,
          ${absenceNoticeOf(sql`ch.id`)} as "absenceNotice",
          s.manual, c.title, b.name as "branchName", ${rides} and not (${skipsEveryTrip}) as shuttle, a.status,
          (a.status = 'present') is true as "checkedIn"
        from (
          select s.id, s.class_id, s.date, s.start_time, p.makeup,
            (s.attendance_method = 'manual') is true as manual
          from places p join sessions s on s.id = p.session_id
          where p.child_id = ch.id and p.date >= ${today} and s.status <> 'cancelled'
            and s.date + s.start_time + s.duration_min * interval '1 minute'
              > ${today}::date + ${time}::time
          order by s.date, s.start_time limit 1) s
        join classes c on c.id = s.class_id
        join branches b on b.id = c.branch_id
        left join attendance a on a.session_id = s.id and a.child_id = ch.id) coming on true
      where ${ofFamilies(familyIds)} and ch.deleted_at is null) as children,
      ${tripsOnHome(ofFamilies(familyIds), today)} as trips
    from branches where id = ${branchId}`,
);

export async function readHome({
  db,
  caller,
  scope,
  clock,
}: CallerContext): Promise<Home> {
  const now = clock.now();
  const today = seoulDay(now);

  const [rows, invoices, pin] = await Promise.all([
    scheduleOf(db, {
      branchId: caller.currentBranchId,
      familyIds: scope.familyIds,
      editableIds: familiesFor(caller, 'family.edit'),
      today,
      time: seoulTime(now),
      lastMonth: monthOf(scheduleHorizon(today)),
    }),
    invoicesOwedBy(db, familiesFor(caller, 'tuition.pay')),
    latestPin(db, caller.currentBranchId, caller.id),
  ]);
  const home = found(rows[0]);
  return { ...home, trips: home.trips ?? undefined, bills: invoices, pin };
}
