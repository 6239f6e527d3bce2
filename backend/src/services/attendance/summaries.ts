import {
  type attendanceApi,
  type Parsed,
  seoulDay,
  type SessionSummary,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { sessionColumns } from '../classes/sessions';
import { rides, scannedAt } from './roster';

export async function summaries(
  db: Db,
  branchId: string,
  condition: RawBuilder<unknown>,
) {
  const { rows } = await sql<SessionSummary>`
    select ${sessionColumns}, c.type, c.grade_min, c.grade_max, c.gender, counts.*,
      (select coalesce(json_agg(json_build_object('childId', ch.id, 'name', ch.name, 'at', ${scannedAt})
         order by a.scanned_at, ch.name), '[]')
       from attendance a join children ch on ch.id = a.child_id
       where a.session_id = s.id and a.late_scan) as late_scans
    from classes c
    join sessions s on s.class_id = c.id,
    lateral (
      select count(*) as children, count(a.status) as marked,
        count(*) filter (where a.status = 'present') as present,
        count(*) filter (where ${rides}) as riders,
        count(*) filter (where a.shuttle and not (${rides})) as idle_riders
      from places p
      left join attendance a on a.session_id = s.id and a.child_id = p.child_id
      where p.session_id = s.id) counts
    where c.branch_id = ${branchId} and ${condition}`.execute(db);
  return rows;
}

export async function listSessions(
  { db, clock }: CallerContext,
  { id, date = seoulDay(clock.now()) }: Parsed<typeof attendanceApi.sessions>,
) {
  return {
    items: await summaries(
      db,
      id,
      sql`s.date = ${date} order by s.start_time, c.title`,
    ),
  };
}
