import type { Db } from '@hoopbell/backend/db/connect';
import { seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';

interface Cast {
  branchId: string;
  staffId: string;
  /** The parent login's son: a shuttle rider who missed a class three days ago. */
  son: string;
}

const MAKEUPS_WAITING = 3;

/** Marks every session that has ended, except yesterday's last, and ticks most of today's riders. */
export async function addAttendance(
  trx: Db,
  { branchId, staffId, son }: Cast,
  now: Date,
  makeupNote: string,
) {
  const today = sql`${seoulDay(now)}::date`;
  await sql`
    insert into attendance (session_id, child_id, shuttle, status, method, marked_by, marked_at)
    select s.id, p.child_id, rides and (mark is null or mark = 'present'), mark,
      case when held then 'manual' end, case when held then ${staffId}::uuid end, case when held then starts end
    from sessions s
    join classes c on c.id = s.class_id
    join places p on p.session_id = s.id
    join children ch on ch.id = p.child_id,
    lateral (select (s.date + s.start_time) at time zone 'Asia/Seoul' as starts,
      ch.id = ${son} or hashtext(ch.name) % 3 = 0 as rides,
      abs(hashtext(ch.name || (${today} - s.date)) % 16) as roll) facts,
    lateral (select starts + interval '1 hour' < ${now} and (s.date < ${today} or c.type <> 'team') as held) timing,
    lateral (select case
      when not held then null
      when ch.id = ${son} then case ${today} - s.date when 3 then 'absent' when 14 then 'excused' else 'present' end
      when roll = 0 then 'absent' when roll = 1 then 'excused' else 'present' end as mark) marks
    where c.branch_id = ${branchId} and s.date <= ${today} and (held or rides)
      and not (s.date = ${today} - 1 and c.type = 'private')
      and not (s.date = ${today} and c.type = 'team' and ch.id <> ${son} and roll < 8)`.execute(
    trx,
  );

  await sql`
    with marked as (
      select session_id, max(marked_at) as at, json_agg(json_strip_nulls(json_build_object(
        'childId', child_id, 'shuttle', case when shuttle then '{"from": false, "to": true}'::json end))::jsonb
        || jsonb_build_object('status', jsonb_build_object('from', null, 'to', status))) as changes
      from attendance where marked_by = ${staffId} group by session_id),
    logged as (
      insert into roster_events (session_id, actor_id, method, changes, created_at)
      select session_id, ${staffId}, 'manual', changes, at from marked)
    update sessions set status = 'done', attendance_method = 'manual'
    where id in (select session_id from marked)`.execute(trx);

  await sql`
    insert into makeup_requests (child_id, missed_session_id, target_session_id, note, status, created_at)
    select distinct on (missed.date, ch.name) ch.id, missed.id, target.id,
      case when missed.date < ${today} - 1 then ${makeupNote} else '' end, 'pending', a.marked_at + interval '3 hours'
    from attendance a
    join sessions missed on missed.id = a.session_id
    join children ch on ch.id = a.child_id,
    lateral (
      select s.id from sessions s join classes c on c.id = s.class_id
      where c.branch_id = ${branchId} and c.type = 'open' and c.id <> missed.class_id and s.date > ${today} + 1
        and c.gender in ('mixed', ch.gender) and ch.grade between c.grade_min and c.grade_max - 1
      order by s.date limit 1) target
    where a.marked_by = ${staffId} and a.status = 'absent' and ch.id <> ${son} and missed.date < ${today}
    order by missed.date desc, ch.name limit ${MAKEUPS_WAITING}`.execute(trx);
}
