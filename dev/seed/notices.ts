import type { Db } from '@hoopbell/backend/db/connect';
import { after, DAY, whoMay } from '@hoopbell/domain';
import { sql } from 'kysely';
import { LOGINS } from '../logins';

const child = sql`'childId', ch.id, 'childName', ch.name`;

/** Gives the test logins the notices that the last eight days would have sent them. */
export async function addNotices(trx: Db, now: Date) {
  await sql`
    insert into notices (parent_id, kind, data, created_at, read_at)
    select p.id, kind, data, at, case when at < ${after(now, -2 * DAY)} then at end
    from parents p, lateral (
      select 'attendance_changed', a.marked_at, jsonb_strip_nulls(jsonb_build_object(
        ${child}, 'title', c.title, 'date', s.date, 'status', a.status, 'shuttle', nullif(a.shuttle, false)))
      from children ch
      join attendance a on a.child_id = ch.id
      join sessions s on s.id = a.session_id
      join classes c on c.id = s.class_id
      where ch.family_id = p.id
      union all
      select 'invoice_issued', i.created_at, jsonb_build_object(
        ${child}, 'invoiceId', i.id, 'classTitle', c.title, 'month', i.month, 'amount', i.amount)
      from children ch
      join enrollments e on e.child_id = ch.id
      join invoices i on i.enrollment_id = e.id
      join classes c on c.id = e.class_id
      where ch.family_id = p.id
      union all
      select 'news_pinned', m.pinned_at, jsonb_build_object(
        'branchId', b.id, 'branchName', b.name, 'messageId', m.id, 'excerpt', m.body)
      from branches b
      join chat_messages m on m.branch_id = b.id
      where b.id = p.current_branch_id and p.admin_branch_id is null
      union all
      select 'makeup_requested', m.created_at, jsonb_build_object(
        ${child}, 'workplaceId', c.branch_id, 'session', jsonb_build_object(
        'title', c.title, 'date', s.date, 'startTime', left(s.start_time::text, 5)))
      from makeup_requests m
      join children ch on ch.id = m.child_id
      join sessions s on s.id = m.target_session_id
      join classes c on c.id = s.class_id
      join staff on staff.branch_id = c.branch_id and duty = any(${whoMay('makeup.decide')})
      where staff.parent_id = p.id) told (kind, at, data)
    where p.phone = any(${LOGINS.map(login => login.phone)}) and at between ${after(now, -8 * DAY)} and ${now}
    order by at`.execute(trx);
}
