import {
  type classesApi,
  type EnrollmentEntry,
  firstMonthOf,
  isCutShort,
  lastDayOf,
  type Parsed,
  Problem,
  seoulDay,
  shiftDay,
  startMonths,
  startOf,
  totalOf,
  withLeavingSum,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { rehearse } from '../../db/rehearse';
import { transaction } from '../../db/transaction';
import { notify, payersOf } from '../../notices/notify';
import { removeRosters } from '../../services/attendance/places';
import { loadClass, updateClass } from '../../services/classes/classes';
import { lockSessions, removeSessions } from '../../services/classes/sessions';
import { lockBooksOf } from '../../services/enrollment/locking';
import { removeMakeupsFor } from '../../services/makeups/release';
import { quoteEnding, quoteLeaving } from '../../services/tuition/leaving';
import {
  type LeavingEarly,
  quoteCutShort,
  settleMonthUnderWay,
} from '../../services/tuition/leavingEarly';
import {
  assertNoChargeInDoubt,
  endSeatAfter,
  endSeatNow,
} from '../enrollment/release';
import { followArrivals } from '../term/arrivals';
import { callOffMoveInto } from '../term/moveBack';
import { closeLine } from '../term/offers';
import { assertAsShown, impactOf } from './impact';
import { refreshToday, vacate } from './sessionSteps';
import { reachOfClass, seatsOf } from './snapshot';

type Retirement = Parsed<typeof classesApi.retireClass>;

/** Locks the class, and gives the seats that would outlast it. A last month can be brought forward but not put off. */
async function seatsToEnd(
  { clock }: CallerContext,
  trx: Db,
  { id, lastMonth }: Retirement,
) {
  await lock(trx, { classes: id });
  const { active, meetsUntil } = await loadClass(trx, id);
  if (lastMonth && !startMonths(seoulDay(clock.now())).includes(lastMonth))
    throw Problem.at('lastMonth', 'bad_last_month');
  if (lastMonth && !active && lastDayOf(lastMonth) > (meetsUntil ?? ''))
    throw new Problem('class_retired');

  await lockBooksOf(trx, idsOf(await seatsOf(trx, id)));
  const seats = (await seatsOf(trx, id)).filter(
    ({ endMonth }) => !endMonth || isCutShort(endMonth, lastMonth),
  );
  for (const seat of seats) await assertNoChargeInDoubt(trx, seat);
  return seats;
}

/** They are removed, not cancelled, so that a class that is gone leaves the calendars. */
async function removeSessionsAfter(
  context: CallerContext,
  trx: Db,
  classId: string,
  day: string,
) {
  const now = context.clock.now();
  const sessions = (
    await lockSessions(trx, sql`c.id = ${classId} and s.date > ${day}`)
  ).filter(
    session => !session.held && !session.pickedUp && now < startOf(session),
  );
  const ids = idsOf(sessions);
  await vacate(context, trx, sessions);
  await removeRosters(trx, ids);
  await removeMakeupsFor(trx, ids);
  await removeSessions(trx, ids);
  await refreshToday(trx, sessions, now);
}

type Ending = EnrollmentEntry & { cutShort?: LeavingEarly };

/** Call while the month still has its sessions. */
async function withMonthsCutShort(
  { clock }: CallerContext,
  trx: Db,
  seats: EnrollmentEntry[],
) {
  const now = clock.now();
  const endings: Ending[] = [];
  for (const seat of seats)
    endings.push({ ...seat, cutShort: await quoteCutShort(trx, seat, now) });
  return endings;
}

async function endSeat(
  context: CallerContext,
  trx: Db,
  { cutShort, ...seat }: Ending,
  lastMonth: string | null,
) {
  const { id, familyId, childName, classTitle } = seat;
  const staysOn = lastMonth !== null && firstMonthOf(seat) <= lastMonth;
  if (!staysOn && (await callOffMoveInto(context, trx, seat))) return;
  const quote = await (staysOn
    ? quoteEnding(trx, seat, lastMonth)
    : quoteLeaving(trx, seat, context.clock.now()));
  const status = seat.status === 'active' ? 'ended' : 'cancelled';
  await (staysOn
    ? endSeatAfter(context, trx, seat, lastMonth)
    : endSeatNow(context, trx, seat, status));
  if (cutShort)
    await settleMonthUnderWay(context, trx, cutShort, { academyAtFault: true });

  const { refundDue } = cutShort
    ? withLeavingSum(quote, cutShort.underWay, cutShort.sum)
    : quote;
  const data = {
    enrollmentId: id,
    childName,
    title: classTitle,
    lastMonth,
    refundDue: totalOf(refundDue),
  };
  await notify(context, trx, [
    { to: payersOf(familyId), kind: 'class_retired', data },
  ]);
}

async function retire(
  context: CallerContext,
  trx: Db,
  { id, lastMonth }: Retirement,
) {
  const now = context.clock.now();
  const seats = await seatsToEnd(context, trx, { id, lastMonth });
  const endings = lastMonth
    ? seats
    : await withMonthsCutShort(context, trx, seats);
  const meetsUntil = lastMonth
    ? lastDayOf(lastMonth)
    : shiftDay(seoulDay(now), -1);
  return impactOf(trx, await reachOfClass(trx, id, now), async () => {
    await updateClass(trx, id, { active: false, meetsUntil });
    await closeLine(context, trx, id);
    await removeSessionsAfter(context, trx, id, meetsUntil);
    for (const seat of endings) await endSeat(context, trx, seat, lastMonth);
    return followArrivals(context, trx, seats);
  });
}

export const readRetireImpact = (
  context: CallerContext,
  { id, lastMonth = null }: { id: string; lastMonth?: string | null },
) => rehearse(context.db, trx => retire(context, trx, { id, lastMonth }));

/** The class and its enrollments end in one transaction, so no family is left paying for it. */
export const retireClass = (context: CallerContext, input: Retirement) =>
  transaction(context.db, async trx =>
    assertAsShown(await retire(context, trx, input), input.shownImpact),
  );
