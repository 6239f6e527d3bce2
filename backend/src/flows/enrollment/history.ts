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
import {
  firstBilledMonth,
  latestMonthOfSeat,
  onLeave,
} from '../../seats/terms';
import { requestOfSeat } from '../../services/enrollment/changeRequests';
import { seatDeadline } from '../../services/enrollment/hold';
import { leavesOfSeat } from '../../services/enrollment/leaves';
import { movedFrom, movedTo } from '../../services/enrollment/moves';
import { firstGuardian, ofFamilies } from '../../services/families/children';
import { owed } from '../../services/tuition/balances';
import { owedInvoices } from '../../services/tuition/closing';
import {
  hasSubscription,
  namedEnrollments,
} from '../../services/tuition/invoices';
import { readCreditLeft } from '../../services/tuition/credits';
import { quoteLeavingEarly } from '../../services/tuition/leavingEarly';
import { transferReport } from '../../services/tuition/reportHold';

/** Enrollments with their child, class and branch, and how their tuition stands. */
export const enrollmentEntries = (db: Db) =>
  namedEnrollments(db).select([
    'e.id',
    'e.childId',
    'e.classId',
    'e.startMonth',
    'e.endMonth',
    'e.firstDay',
    'e.lastDay',
    'e.status',
    'e.createdAt',
    'ch.familyId',
    firstGuardian.as('parentId'),
    'c.weekday',
    'c.startTime',
    'c.monthlyFee',
    sql<
      string | null
    >`least(e.branch_end_month, to_char(c.meets_until, 'YYYY-MM'))`.as(
      'latestEndMonth',
    ),
    latestMonthOfSeat(
      sql`i.status = 'paid' and i.month >= ${firstBilledMonth} and not ${onLeave(sql.ref('i.month'))}`,
    ).as('lastPaidMonth'),
    sql<{ id: string; month: string } | null>`(
        select json_build_object('id', id, 'month', month) from invoices i
      where enrollment_id = e.id and ${owed}
        order by month limit 1)`.as('oldestOwed'),
    owedInvoices.as('owed'),
    transferReport.as('transferReport'),
    hasSubscription.as('autopay'),
    seatDeadline.as('seatHeldUntil'),
    'e.offered',
    movedFrom.as('movedFrom'),
    movedTo.as('movedTo'),
    leavesOfSeat.as('leaves'),
    requestOfSeat.as('request'),
  ]);

/** Those that hold a seat come first, and then the newest. */
const rank = sql`(e.status in ('pending', 'active'), e.created_at, e.id)`;

export async function listEnrollments(
  { db, scope }: CallerContext,
  { childId, cursor, only }: Parsed<typeof enrollmentApi.enrollments>,
) {
  let query = enrollmentEntries(db).where(ofFamilies(scope.familyIds));
  if (only) query = query.where('e.id', '=', only);
  else if (childId) query = query.where('e.childId', '=', childId);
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

/** An enrollment, with the latest end month that the caller may set. */
export async function findEnrollment({ db, scope }: CallerContext, id: string) {
  const entry = found(
    await enrollmentEntries(db)
      .select([
        sql<string | null>`to_char(c.meets_until, 'YYYY-MM')`.as(
          'classLastMonth',
        ),
      ])
      .where('e.id', '=', id)

      .executeTakeFirst(),
  );
  const byStaff = scope.asStaff;
  return {
    ...entry,
    byStaff,
    endLimit: byStaff ? entry.classLastMonth : entry.latestEndMonth,
  };
}

export async function readEnrollment(
  context: CallerContext,
  { id }: { id: string },
) {
  const entry = await findEnrollment(context, id);
  return {
    ...entry,
    ...(await quoteLeavingEarly(context.db, entry, context.clock.now())),
    ...(await readCreditLeft(context.db, id)),
  };
}
