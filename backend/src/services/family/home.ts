import { found, type Home, seoulDay, seoulTime } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { latestPin } from '../news/pins';
import { owedBills } from '../tuition/bills';

export async function readHome({
  db,
  caller,
  clock,
}: CallerContext): Promise<Home> {
  const now = clock.now();
  const today = seoulDay(now);
  const schedule = sql<Pick<Home, 'branch' | 'children'>>`
    select json_build_object('id', id, 'name', name) as branch, (
      select coalesce(json_agg(json_build_object('id', ch.id, 'name', ch.name, 'next', coming)
        order by coming.date, coming."startTime", ch.birth_date, ch.name), '[]')
      from children ch
      left join lateral (
        select soonest.date, left(soonest.start_time::text, 5) as "startTime", soonest.makeup,
          soonest.manual, c.title, b.name as "branchName", a.shuttle is true as shuttle,
          (a.status = 'present') is true as "checkedIn"
        from (
          select s.id, s.class_id, s.date, s.start_time, p.makeup,
            (s.attendance_method = 'manual') is true as manual
          from places p join sessions s on s.id = p.session_id
          where p.child_id = ch.id and p.date >= ${today} and s.status <> 'cancelled'
            and s.date + s.start_time + s.duration_min * interval '1 minute'
              > ${today}::date + ${seoulTime(now)}::time
          order by s.date, s.start_time limit 1) soonest
        join classes c on c.id = soonest.class_id
        join branches b on b.id = c.branch_id
        left join attendance a on a.session_id = soonest.id and a.child_id = ch.id) coming on true
      where ch.parent_id = ${caller.id} and ch.deleted_at is null) as children
    from branches where id = ${caller.currentBranchId}`;

  const [{ rows }, bills, pin] = await Promise.all([
    schedule.execute(db),
    owedBills(db, caller.id),
    latestPin(db, caller.currentBranchId, caller.id),
  ]);
  return { ...found(rows[0]), bills, pin };
}
