import {
  type attendanceApi,
  found,
  type Parsed,
  seoulDay,
  type SessionSummary,
  shiftDay,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { assertAdminOf } from '../access';
import { sessionColumns } from './roster';

/** How far back, and how many, unmarked sessions are called out. */
const UNMARKED_DAYS = 60;
const UNMARKED_LISTED = 20;

async function summaries(
  db: Db,
  branchId: string,
  condition: RawBuilder<unknown>,
) {
  const { rows } = await sql<SessionSummary>`
    select ${sessionColumns}, c.type, c.grade_min, c.grade_max, c.gender, counts.*
    from classes c
    join sessions s on s.class_id = c.id,
    lateral (
      select count(*) as children, count(a.status) as marked,
        count(*) filter (where a.status = 'present') as present,
        count(*) filter (where a.shuttle) as riders
      from places p
      left join attendance a on a.session_id = s.id and a.child_id = p.child_id
      where p.session_id = s.id) counts
    where c.branch_id = ${branchId} and ${condition}`.execute(db);
  return rows;
}

export async function listSessions(
  { db, caller, clock }: CallerContext,
  { id, date = seoulDay(clock.now()) }: Parsed<typeof attendanceApi.sessions>,
) {
  assertAdminOf(caller, id);
  return {
    items: await summaries(
      db,
      id,
      sql`s.date = ${date} order by s.start_time, c.title`,
    ),
  };
}

export async function readDesk(
  { db, caller, clock }: CallerContext,
  { id }: { id: string },
) {
  assertAdminOf(caller, id);
  const today = seoulDay(clock.now());
  const { rows } = await sql<{
    branchName: string;
    pendingMakeups: number;
    unpaidInvoices: number;
  }>`
    select b.name as branch_name,
      (select count(*) from makeup_requests m
       join sessions s on s.id = m.target_session_id
       join classes c on c.id = s.class_id
       where m.status = 'pending' and c.branch_id = b.id) as pending_makeups,
      (select count(*) from classes c
       join enrollments e on e.class_id = c.id
       join invoices i on i.enrollment_id = e.id
       where i.status in ('unpaid', 'failed') and c.branch_id = b.id) as unpaid_invoices
    from branches b where b.id = ${id}`.execute(db);
  const unmarked = await summaries(
    db,
    id,
    sql`s.date >= ${shiftDay(today, -UNMARKED_DAYS)} and s.date < ${today}
      and s.status = 'scheduled' and counts.marked < counts.children
      order by s.date desc, s.start_time limit ${UNMARKED_LISTED}`,
  );
  return { ...found(rows[0]), unmarked };
}
