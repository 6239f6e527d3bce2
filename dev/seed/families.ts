import type { Db } from '@hoopbell/backend/db/connect';
import { after, DAY, HOUR, seoulDay, weekdayOf } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Cast } from './branch';

/** In today's team class, one child cannot come, and a notice has been read by some of the families. */
export async function addAbsenceAndClassNotice(
  trx: Db,
  { branchId, staffId, son }: Cast,
  now: Date,
) {
  const today = seoulDay(now);
  const team = sql`classes c join enrollments e on e.class_id = c.id and e.status = 'active' join children ch on ch.id = e.child_id
    where c.branch_id = ${branchId} and c.type = 'team' and c.weekday = ${weekdayOf(today)}`;
  await sql`
    insert into absence_notices (child_id, date, reason, created_at)
    select ch.id, ${today}, '가족 여행', ${after(now, -DAY)} from ${team}
      and ch.id <> ${son} and not exists (select from rides where enrollment_id = e.id)
    order by ch.name desc limit 1`.execute(trx);

  const sentAt = after(now, -20 * HOUR);
  await sql`
    with sent as (
      insert into class_notices (class_id, author_id, body, child_ids, created_at)
      select c.id, ${staffId}, '다음 달 친선 경기 참가 여부를 이번 주까지 알려 주세요.', array_agg(ch.id), ${sentAt}
      from ${team} group by c.id returning *)
    insert into notices (parent_id, family_id, kind, data, created_at, read_at)
    select p.id, g.family_id, 'class_notice',
      jsonb_build_object('classNoticeId', sent.id, 'title', c.title, 'body', body, 'urgent', false),
      sent.created_at, case when p.email is null and hashtext(p.name) % 3 <> 0 then sent.created_at + interval '1 hour' end
    from sent join classes c on c.id = sent.class_id
    join guardians g on g.family_id in (select family_id from children where id = any(child_ids))
    join parents p on p.id = g.parent_id`.execute(trx);
}
