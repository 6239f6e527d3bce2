import {
  type changesApi,
  type EnrollmentEntry,
  firstDayOf,
  formats,
  found,
  isSeated,
  lastDayOf,
  latestOf,
  LEAVE_MONTHS_AHEAD,
  monthOf,
  type Parsed,
  Problem,
  seoulMonth,
  shiftDay,
  shiftMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { rehearse } from '../../db/rehearse';
import { once } from '../../repeats/once';
import { awayFromMissedClass, sameTerm, termOrigin } from '../../seats/terms';
import { releaseLostPlaces } from '../../services/attendance/lostDays';
import {
  lastRosterDay,
  refreshProgress,
} from '../../services/attendance/places';
import { removeChangeRequest } from '../../services/enrollment/changeRequests';
import { addLeave } from '../../services/enrollment/leaves';
import {
  lockedWhere,
  takeSlotAway,
  untaken,
} from '../../services/makeups/release';
import { waiveLeaveMonths } from '../../services/tuition/leaves';
import { assertAsShown } from '../classes/impact';
import { assertNoChargeInDoubt, lockedEnrollment } from '../enrollment/release';
import { lockTerms, withEffects } from './effects';
import { aboutPupil, tellGuardians } from './tell';

type Wanted = Parsed<typeof changesApi.leaveEffects>;
type Links = Awaited<ReturnType<typeof lockTerms>>['links'];

function assertMonthsInTerm(
  { clock, language }: CallerContext,
  seats: Links,
  { firstMonth, lastMonth }: Wanted,
) {
  const f = formats[language];
  const thisMonth = seoulMonth(clock.now());
  const last = shiftMonth(thisMonth, LEAVE_MONTHS_AHEAD);
  const assertWithin = (path: string, month: string, first: string) => {
    if (month < first || month > last)
      throw Problem.at(path, 'bad_leave_month', {
        first: f.monthYear(first),
        last: f.monthYear(last),
      });
  };
  assertWithin(
    'firstMonth',
    firstMonth,
    latestOf(thisMonth, monthOf(found(seats[0]).firstDay)),
  );
  assertWithin('lastMonth', lastMonth, firstMonth);
  const { lastDay } = found(seats.at(-1));
  if (lastDay && lastMonth > monthOf(lastDay))
    throw Problem.at('lastMonth', 'ends_before_change', {
      date: f.date(lastDay),
    });
}

/** A leave is of whole months, so not of one in which the child has come. */
async function assertMonthsFree(
  { language }: CallerContext,
  trx: Db,
  { childName }: EnrollmentEntry,
  { id, firstMonth, lastMonth }: Wanted,
) {
  const { overlaps, attended } = await trx
    .selectFrom('enrollments as e')
    .select([
      sql<boolean>`exists (select from leaves where enrollment_id = ${termOrigin}
        and greatest(first_month, ${firstMonth}) <= least(last_month, ${lastMonth}))`.as(
        'overlaps',
      ),
      sql<boolean>`exists (
        select from (select link.class_id, link.last_day from ${sameTerm}) link, lateral (
          select id from sessions
          where class_id = link.class_id and date between ${firstDayOf(firstMonth)} and coalesce(link.last_day, 'infinity') offset 0) s
        where (select status from attendance where session_id = s.id and child_id = e.child_id) = 'present')`.as(
        'attended',
      ),
    ])
    .where('e.id', '=', id)
    .executeTakeFirstOrThrow();
  if (overlaps) throw new Problem('leave_overlaps');
  if (attended)
    throw Problem.at('firstMonth', 'leave_month_attended', {
      childName,
      month: formats[language].month(firstMonth),
    });
}

/** A leave that starts this month leaves the rosters of its past days as they are. */
async function firstDayAway(
  trx: Db,
  seats: Links,
  firstMonth: string,
  now: Date,
) {
  if (firstMonth > seoulMonth(now)) return firstDayOf(firstMonth);
  return shiftDay(await lastRosterDay(trx, found(seats[0]), now), 1);
}

async function releaseMakeupsOnLeave(
  context: Context,
  trx: Db,
  childId: string,
) {
  const away = sql`m.child_id = ${childId} and ${untaken(context.clock.now())} and (
    select ${awayFromMissedClass(childId, sql.ref('m.missed_session_id'))} from sessions s where s.id = m.target_session_id)`;
  for (const makeup of await lockedWhere(trx, away))
    await takeSlotAway(context, trx, makeup, 'slot_on_leave');
}

async function applyLeave(context: CallerContext, trx: Db, wanted: Wanted) {
  const { id, ...months } = wanted;
  const { links, reach } = await lockTerms(trx, [id]);
  const entry = await lockedEnrollment(trx, id);
  const seats = links.filter(isSeated);
  const now = context.clock.now();
  if (!isSeated(entry)) throw new Problem('enrollment_over');
  if (seats.some(seat => seat.status === 'pending'))
    throw new Problem('change_needs_payment');
  assertMonthsInTerm(context, seats, wanted);
  await assertMonthsFree(context, trx, entry, wanted);
  for (const link of links)
    await assertNoChargeInDoubt(trx, { ...entry, id: link.id });

  const firstDay = await firstDayAway(trx, seats, months.firstMonth, now);
  const leaveId = await addLeave(trx, id, { ...months, firstDay }, now);
  const effects = await withEffects(context, trx, reach, async () => {
    if (entry.request?.leave) await removeChangeRequest(trx, id);
    const credited = await waiveLeaveMonths(context, trx, idsOf(links), months);
    await releaseMakeupsOnLeave(context, trx, entry.childId);
    await releaseLostPlaces(trx, entry.childId, now);
    for (const { classId } of seats) await refreshProgress(trx, classId, now);
    // In the digest, so that a request that was withdrawn meanwhile is not granted.
    return { credited, requestId: entry.request?.id };
  });
  await audit(context, trx, {
    action: 'leave.granted',
    enrollmentId: id,
    after: { startMonth: months.firstMonth, endMonth: months.lastMonth },
  });
  await tellGuardians(context, trx, entry.familyId, {
    kind: 'leave_granted',
    data: {
      ...aboutPupil(entry),
      ...months,
      date: lastDayOf(months.lastMonth),
      tuition: { enrollmentId: id, credited: effects.credited },
    },
  });
  return { leaveId, effects };
}

export const readLeaveEffects = (context: CallerContext, wanted: Wanted) =>
  rehearse(
    context.db,
    async trx => (await applyLeave(context, trx, wanted)).effects,
  );

export async function grantLeave(
  context: CallerContext,
  { shownEffects, ...wanted }: Parsed<typeof changesApi.grantLeave>,
) {
  const { id } = await once(context, async trx => {
    const { leaveId, effects } = await applyLeave(context, trx, wanted);
    assertAsShown(effects, shownEffects);
    return leaveId;
  });
  return { ...wanted, id };
}
