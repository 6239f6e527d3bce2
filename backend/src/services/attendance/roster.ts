import {
  found,
  gradeIn,
  monthOf,
  type Roster,
  type RosterRow,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { assertAdminOf } from '../access';

/** A Session, from `sessions s` and `classes c`. The code is kept but not shown while the method is manual. */
export const sessionColumns = sql`
  s.id, s.class_id, c.branch_id, c.title, s.date, s.start_time, s.duration_min, s.status,
  s.cancel_reason, s.attendance_method,
  case when s.attendance_method = 'qr' then s.qr_token end as qr_token`;

type Stored = Roster['session'] & {
  items: (RosterRow & { schoolYear: number })[];
};

/** A session and its children, read in one statement so that they agree. */
export async function loadRoster(db: Db, sessionId: string): Promise<Roster> {
  const { rows } = await sql<Stored>`
    select ${sessionColumns},
      (select attendance_method from sessions
       where class_id = s.class_id and date < s.date and attendance_method is not null
       order by date desc limit 1) as last_method,
      (select coalesce(json_agg(child order by child.name, child."childId"), '[]') from (
        select ch.id as "childId", ch.name, ch.school, ch.grade, ch.school_year as "schoolYear",
          parent.name as "parentName", parent.phone as "parentPhone", p.unpaid, p.makeup,
          a.status, a.shuttle is true as shuttle, a.scanned_at is not null as scanned,
          (ch.id = any(previous.riders)) is true as "rodeLastTime"
        from places p
        join children ch on ch.id = p.child_id
        join parents parent on parent.id = ch.parent_id
        left join attendance a on a.session_id = s.id and a.child_id = ch.id
        where p.session_id = s.id) child) as items
    from sessions s
    join classes c on c.id = s.class_id
    -- "Last time" is the latest earlier session at which anything was recorded.
    left join lateral (
      select array(select child_id from attendance where session_id = earlier.id and shuttle) as riders
      from sessions earlier
      where class_id = s.class_id and date < s.date and status <> 'cancelled'
        and exists (select from attendance where session_id = earlier.id)
      order by date desc limit 1) previous on true
    where s.id = ${sessionId}`.execute(db);

  const { items, ...session } = found(rows[0]);
  const month = monthOf(session.date);
  return {
    session,
    items: items.map(({ schoolYear, ...row }) => ({
      ...row,
      grade: gradeIn({ grade: row.grade, schoolYear }, month),
    })),
  };
}

export async function readRoster(
  { db, caller }: Pick<CallerContext, 'db' | 'caller'>,
  { id }: { id: string },
) {
  const roster = await loadRoster(db, id);
  assertAdminOf(caller, roster.session.branchId);
  return roster;
}
