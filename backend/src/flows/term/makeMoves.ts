import {
  type Class,
  groupBy,
  latestOf,
  monthOf,
  monthsOfMove,
  type MoveTerms,
  seoulDay,
  shiftDay,
  totalOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import {
  releaseLostPlaces,
  startAfresh,
} from '../../services/attendance/lostDays';
import {
  firstRosterDay,
  lastRosterDay,
  refreshProgress,
} from '../../services/attendance/places';
import { passOnLeaveRequest } from '../../services/enrollment/changeRequests';
import { storeMove } from '../../services/enrollment/moves';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { billLostLessonsAgain } from '../../services/tuition/fallenMoves';
import {
  agreedAmount,
  namedEnrollments,
} from '../../services/tuition/invoices';
import { announceIssued, issueFor } from '../../services/tuition/issue';
import { moveLessonCredits } from '../../services/tuition/lessonCredits';
import {
  askAboutCarriedAutopay,
  passOnInvoices,
} from '../../services/tuition/moves';
import { monthlyCharge, priceMonths } from '../../services/tuition/pricing';
import { carryStandingLines } from '../../services/tuition/standingLines';
import { realignSubscriptions } from '../../services/tuition/subscriptionState';
import { assertNoChargeInDoubt } from '../enrollment/release';
import { endAfterMove, moveDayOf, type Mover } from './movers';
import { aboutPupil, tellGuardians } from './tell';

interface Going {
  mover: Mover;
  target: Class;
  swappedWith?: string;
}

/** A move from today leaves the child in a class that has begun, and out of one that is over. */
async function daysOfMove(
  trx: Db,
  mover: Mover,
  classId: string,
  firstDay: string,
  now: Date,
) {
  if (firstDay > seoulDay(now))
    return { lastOldDay: shiftDay(firstDay, -1), firstNewDay: firstDay };
  const lastOldDay = await lastRosterDay(trx, mover, now);
  const joining = {
    childId: mover.childId,
    classId,
    startMonth: monthOf(firstDay),
  };
  return {
    lastOldDay,
    firstNewDay: latestOf(
      shiftDay(lastOldDay, 1),
      await firstRosterDay(trx, joining, now),
    ),
  };
}

/** What a month of an enrollment would be billed, and the most that its auto-pay is asked and allowed. */
async function costOf(trx: Db, id: string, month: string) {
  const seat = await namedEnrollments(trx)
    .select([
      'c.monthlyFee',
      monthlyCharge.as('charge'),
      agreedAmount.as('agreed'),
    ])
    .where('e.id', '=', id)
    .executeTakeFirstOrThrow();
  const price = await priceMonths(
    trx,
    sql`select ${id}::uuid, ${month}::text, ${seat.monthlyFee}::int`,
  );
  return { ...seat, price: totalOf(price) };
}

async function prepare(
  context: CallerContext,
  trx: Db,
  going: Going,
  wantedDay: string,
) {
  const { mover } = going;
  const now = context.clock.now();
  await assertNoChargeInDoubt(trx, mover);
  // An enrollment that has ended is billed no more, so it is brought up to date first.
  await announceIssued(context, trx, await issueFor(trx, [mover.id], now));
  const day = moveDayOf(mover, wantedDay);
  const months = monthsOfMove(mover.startMonth, day, seoulDay(now));
  const was = await costOf(trx, mover.id, months.firstNewMonth);
  return { ...going, day, months, was };
}

async function store(
  context: CallerContext,
  trx: Db,
  prepared: Awaited<ReturnType<typeof prepare>>,
) {
  const { mover, target, swappedWith, day, months } = prepared;
  const now = context.clock.now();
  const days = await daysOfMove(trx, mover, target.id, day, now);
  if (mover.movedTo) await billLostLessonsAgain(context, trx, mover.id);
  const id = await storeMove(
    trx,
    mover.id,
    {
      ...days,
      ...months,
      classId: target.id,
      endMonth: endAfterMove(mover),
      swappedWith,
    },
    now,
  );
  await passOnLeaveRequest(trx, mover.id, id);
  await carryStandingLines(trx, mover.id, id);
  await passOnInvoices(trx, mover.id, id, months.firstNewMonth, now);
  await moveLessonCredits(context, trx, id, days.firstNewDay);
  await realignSubscriptions(trx, [mover.id]);
  await releaseLostPlaces(trx, mover.childId, now);
  await startAfresh(trx, [{ childId: mover.childId, classId: target.id }]);
  return { ...prepared, id, firstDay: days.firstNewDay };
}

async function announce(
  context: CallerContext,
  trx: Db,
  {
    id,
    mover,
    target,
    firstDay,
    months,
    was,
  }: Awaited<ReturnType<typeof store>>,
): Promise<MoveTerms> {
  const feeFrom = months.firstNewMonth;
  const { charge, price: fee } = await costOf(trx, id, feeFrom);
  const carried =
    charge > Math.min(was.agreed ?? 0, was.charge)
      ? 'needs_consent'
      : 'carried';
  const autopay = mover.autopay ? carried : null;
  const { title: classTitle, weekday, startTime } = target;
  await tellGuardians(context, trx, mover.familyId, {
    kind: 'class_changed',
    data: {
      ...aboutPupil(mover),
      classTitle,
      weekday,
      startTime,
      date: firstDay,
      rideEnds: mover.rides,
      tuition: { enrollmentId: id, fee, feeFrom, autopay },
    },
  });
  await askAboutCarriedAutopay(context, trx, id);
  await audit(context, trx, {
    action: 'enrollment.moved',
    enrollmentId: id,
    before: { classTitle: mover.classTitle, monthlyFee: was.price },
    after: { classTitle, monthlyFee: fee, firstDay },
  });
  return {
    childId: mover.childId,
    childName: mover.childName,
    firstDay,
    feeFrom,
    feeBefore: was.price,
    fee,
    autopay,
    rideEnds: mover.rides,
  };
}

/**
 * Moves locked children whom nothing stops. Each step is done for all before the next,
 * since one's fee can depend on a sibling's class. The caller sees to seats and lines.
 */
export async function makeMoves(
  context: CallerContext,
  trx: Db,
  going: Going[],
  wantedDay: string,
) {
  const prepared = [];
  for (const each of going)
    prepared.push(await prepare(context, trx, each, wantedDay));
  const stored = [];
  for (const each of prepared) stored.push(await store(context, trx, each));
  const moves = [];
  for (const each of stored) moves.push(await announce(context, trx, each));

  for (const [classId, joining] of groupBy(going, each => each.target.id))
    await releaseDisplacedMakeups(
      context,
      trx,
      classId,
      joining.map(each => each.mover.childId),
    );
  for (const classId of new Set(
    going.flatMap(each => [each.target.id, each.mover.classId]),
  ))
    await refreshProgress(trx, classId, context.clock.now());
  return moves;
}
