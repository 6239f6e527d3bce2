import {
  type enrollmentApi,
  found,
  PAGE_SIZE,
  pageOf,
  type Parsed,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { hasPlan, namedEnrollments } from '../tuition/bills';

/** Enrollments with their child, class and branch, and how their tuition stands. */
export const enrollmentEntries = (db: Db) =>
  namedEnrollments(db).select([
    'e.id',
    'e.childId',
    'e.classId',
    'e.startMonth',
    'e.endMonth',
    'e.lastDay',
    'e.status',
    'e.createdAt',
    'ch.parentId',
    'c.weekday',
    'c.startTime',
    'c.monthlyFee',
    sql<
      string | null
    >`least(e.branch_end_month, to_char(c.meets_until, 'YYYY-MM'))`.as(
      'latestEndMonth',
    ),
    sql<string | null>`(select max(month) from invoices
        where enrollment_id = e.id and status = 'paid')`.as('lastPaidMonth'),
    sql<{ id: string; month: string } | null>`(
        select json_build_object('id', id, 'month', month) from invoices
        where enrollment_id = e.id and status in ('unpaid', 'failed')
        order by month limit 1)`.as('oldestOwed'),
    hasPlan.as('autopay'),
  ]);

/** Those that hold a seat come first, and then the newest. */
const rank = sql`(e.status in ('pending', 'active'), e.created_at, e.id)`;

export async function listEnrollments(
  { db, caller }: CallerContext,
  { childId, cursor }: Parsed<typeof enrollmentApi.enrollments>,
) {
  let query = enrollmentEntries(db).where('ch.parentId', '=', caller.id);
  if (childId) query = query.where('e.childId', '=', childId);
  if (cursor)
    query = query.where(
      sql<boolean>`(select ${rank} from enrollments e where e.id = ${cursor}) > ${rank}`,
    );
  return pageOf(
    await query
      .orderBy(rank, 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
}

/** An enrollment of the caller's child, or at the branch that the caller administers. */
export const readEnrollment = async (
  { db, caller }: CallerContext,
  { id }: { id: string },
) =>
  found(
    await enrollmentEntries(db)
      .where('e.id', '=', id)
      .where(
        sql<boolean>`(ch.parent_id = ${caller.id} or c.branch_id = ${caller.adminBranchId})`,
      )
      .executeTakeFirst(),
  );
