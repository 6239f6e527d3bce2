import type { Db } from '@hoopbell/backend/db/connect';
import { after, DAY } from '@hoopbell/domain';
import { sql } from 'kysely';
import { LOGINS } from '../logins';

/** Gives the test logins the notices that the seeded marks and makeup requests would have sent. */
export async function addNotices(trx: Db, now: Date) {
  await sql`
    insert into notices (parent_id, kind, data, created_at, read_at)
    select p.id, kind, data || jsonb_build_object('childId', ch.id, 'childName', ch.name), at,
      case when at < ${after(now, -4 * DAY)} then at end
    from (
      select a.child_id, a.marked_at as at, null::uuid as staff_of, 'attendance_changed' as kind,
        jsonb_strip_nulls(jsonb_build_object(
          'title', c.title, 'date', s.date, 'status', a.status, 'shuttle', nullif(a.shuttle, false))) as data
      from attendance a
      join sessions s on s.id = a.session_id
      join classes c on c.id = s.class_id
      union all
      select m.child_id, m.created_at, c.branch_id, 'makeup_requested',
        jsonb_build_object('session', jsonb_build_object(
          'title', c.title, 'date', s.date, 'startTime', left(s.start_time::text, 5)))
      from makeup_requests m
      join sessions s on s.id = m.target_session_id
      join classes c on c.id = s.class_id) told
    join children ch on ch.id = told.child_id
    join parents p on case when staff_of is null then p.id = ch.parent_id else p.admin_branch_id = staff_of end
    where p.phone = any(${LOGINS.map(login => login.phone)}) and at > ${after(now, -15 * DAY)}
    order by at`.execute(trx);
}
