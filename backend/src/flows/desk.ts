import { found, planningMonth, seoulDay, shiftDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../context';
import { summaries } from '../services/attendance/summaries';
import { outgrownAt } from '../services/classes/nextGrades';
import { requestsWaitingAt } from '../services/enrollment/changeRequests';
import { lineLength } from '../services/enrollment/waitlist';
import { vansAt } from '../services/shuttle/expected';
import { isOwedBack, owed } from '../services/tuition/balances';
import { leftWithCredit } from '../services/tuition/credits';
import { type FirstSteps, firstStepsOn } from './firstSteps';

/** How far back unmarked sessions, late scans, refunds' deadlines and leavers' credit are called out. */
const CALLED_OUT_DAYS = 60;

export async function readDesk(
  { db, clock }: CallerContext,
  { id }: { id: string },
) {
  const today = seoulDay(clock.now());
  const since = shiftDay(today, -CALLED_OUT_DAYS);
  const { rows } = await sql<{
    branchName: string;
    pendingMakeups: number;
    unpaidInvoices: number;
    changeRequests: number;
    refundsDue: number;
    leftWithCredit: number;
    outgrown: number;
    hasVans: boolean;
    hasWaitlists: boolean;
    hasClassNotices: boolean;
    hasStatements: boolean;
    firstSteps: FirstSteps | null;
  }>`
    select b.name as branch_name, ${vansAt(sql`b.id`)} as has_vans, ${firstStepsOn(today)} as first_steps,
      exists (select from classes where branch_id = b.id and ${lineLength} > 0) as has_waitlists,
      exists (select from classes c, lateral (select from class_notices where class_id = c.id limit 1) sent
              where c.branch_id = b.id) as has_class_notices,
      exists (select from statements where branch_id = b.id) as has_statements,
      (select count(*) from makeup_requests m
       join sessions s on s.id = m.target_session_id
       join classes c on c.id = s.class_id
       where m.status = 'pending' and c.branch_id = b.id) as pending_makeups,
      (select count(*) from ${requestsWaitingAt(id)}) as change_requests,
      (select count(*) from (
        select * from invoices i where refund_due_on >= ${since} and b.id = (
          select c.branch_id from enrollments e join classes c on c.id = e.class_id where e.id = i.enrollment_id) offset 0) i
       where ${isOwedBack}) as refunds_due,
      ${leftWithCredit(id, since)} as left_with_credit,
      ${outgrownAt(id, planningMonth(today))} as outgrown,
      (select count(*) from classes c
       join enrollments e on e.class_id = c.id
       join invoices i on i.enrollment_id = e.id
       where ${owed} and c.branch_id = b.id) as unpaid_invoices
    from branches b where b.id = ${id}`.execute(db);
  const [unmarked, lateScanned] = await Promise.all([
    summaries(
      db,
      id,
      sql`s.date >= ${since} and s.date < ${today}
        and s.status = 'scheduled' and counts.marked < counts.children
        order by s.date desc, s.start_time`,
    ),
    summaries(
      db,
      id,
      sql`s.date >= ${since} and s.id in (select session_id from attendance where late_scan)
        order by s.date desc, s.start_time`,
    ),
  ]);
  const desk = found(rows[0]);
  return {
    ...desk,
    hasVans: desk.hasVans || undefined,
    firstSteps: desk.firstSteps ?? undefined,
    unmarked,
    lateScanned,
  };
}
