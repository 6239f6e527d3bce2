import {
  earliestEndMonth,
  type enrollmentApi,
  type EnrollmentEntry,
  formats,
  isSeated,
  lastDayOf,
  type Parsed,
  Problem,
  seoulDay,
  shiftDay,
  totalOf,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify, payersOf } from '../../notices/notify';
import { assertNoClash } from '../../seats/clashes';
import { refreshProgress } from '../../services/attendance/places';
import { lockBooksOf } from '../../services/enrollment/locking';
import { storeBranchEndMonth } from '../../services/enrollment/records';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { lastDayOnLeaving } from '../../services/tuition/leaving';
import {
  quoteLeavingEarly,
  refundOnLeaving,
  settleMonthUnderWay,
} from '../../services/tuition/leavingEarly';
import { assertRefundable } from '../../services/tuition/refundsDue';
import { followRegainedSeat } from '../shuttle/followRides';
import { reversibleMoveInto } from '../term/moveBack';
import { tellDeskOfLeaving, tellDeskOfStaying } from '../term/tell';
import { endUndoably } from './beforeEnding';
import { findEnrollment, readEnrollment } from './history';
import {
  assertNoChargeInDoubt,
  assertSettled,
  changeEndMonth,
  endSeatAfter,
  endSeatNow,
  lockClassOf,
  lockedEnrollment,
} from './release';

/** Locks an enrollment that the caller may end. A reported transfer stops its parent, but never the branch. */
async function lockedSeat(context: CallerContext, trx: Db, id: string) {
  await lockClassOf(trx, id);
  await lockBooksOf(trx, [id]);
  const entry = await findEnrollment({ ...context, db: trx }, id);
  if (!isSeated(entry)) throw new Problem('enrollment_over');
  if (entry.movedTo?.planned) throw new Problem('move_planned');
  await (entry.byStaff ? assertNoChargeInDoubt : assertSettled)(trx, entry);
  return entry;
}
type Seat = Awaited<ReturnType<typeof lockedSeat>>;

/** A family is told of an ending that it did not ask for itself, and of what it still owes. Call it afterwards. */
async function tellFamily(
  context: CallerContext,
  trx: Db,
  { id, familyId, childName, classTitle }: EnrollmentEntry,
  endMonth: string | null,
  refund?: number,
) {
  const owed = totalOf((await lockedEnrollment(trx, id)).owed);
  const data = {
    enrollmentId: id,
    childName,
    classTitle,
    endMonth,
    owed,
    refund,
    byGuardian: !context.scope.asStaff,
  };
  await notify(context, trx, [
    {
      to: { ...payersOf(familyId), except: context.caller.id },
      kind: 'ended_by_branch',
      data,
    },
  ]);
}

/** Nobody can go past a class's retirement, and a parent cannot go past an end that the branch has set. */
function assertEndAllowed(
  { clock, language }: CallerContext,
  seat: Seat,
  endMonth: string | null,
) {
  if (endMonth && seat.status === 'pending')
    throw new Problem('enrollment_unpaid');
  if (seat.movedTo)
    throw new Problem('old_seat_taken', {
      values: { childName: seat.childName, title: seat.classTitle },
    });
  const earliest = earliestEndMonth(seat, seoulDay(clock.now()));
  if (endMonth && endMonth < earliest)
    throw Problem.at('endMonth', 'end_too_early', {
      month: formats[language].monthYear(earliest),
    });
  const goesPast = (month: string | null) =>
    month && (!endMonth || endMonth > month);
  if (goesPast(seat.classLastMonth)) throw new Problem('class_retired');
  if (goesPast(seat.endLimit)) throw new Problem('end_set_by_branch');
}

/** Puts an end off or takes it away, which seats the child on days that others may have counted on. */
async function extendSeat(
  context: CallerContext,
  trx: Db,
  seat: Seat,
  firstDay: string,
  endMonth: string | null,
) {
  const { id, childId, classId, familyId, childName, classTitle } = seat;
  const lastDay = endMonth && lastDayOf(endMonth);
  await assertNoClash(trx, { childId, classId, firstDay, lastDay });
  await changeEndMonth(context, trx, seat, endMonth);
  await releaseDisplacedMakeups(context, trx, classId, [childId]);
  await followRegainedSeat(context, trx, seat);
  await refreshProgress(trx, classId, context.clock.now());
  await tellDeskOfStaying(context, trx, seat, 'end', firstDay);

  const data = {
    enrollmentId: id,
    childName,
    classTitle,
    endMonth,
    autopay: seat.autopay,
    byGuardian: !context.scope.asStaff,
  };
  await notify(context, trx, [
    {
      to: { ...payersOf(familyId), except: context.caller.id },
      kind: 'extended_by_branch',
      data,
    },
  ]);
}

export async function setEndMonth(
  context: CallerContext,
  { id, endMonth, reason, shown }: Parsed<typeof enrollmentApi.setEndMonth>,
) {
  const { childId, classId } = await findEnrollment(context, id);
  await transaction(context.db, async trx => {
    await lock(trx, { children: childId, classes: classId });
    const seat = await lockedSeat(context, trx, id);
    if (shown && shown.endMonth !== seat.endMonth)
      throw new Problem('enrollment_changed');
    assertEndAllowed(context, seat, endMonth);
    if (seat.byStaff) await storeBranchEndMonth(trx, id, endMonth);
    if (endMonth === seat.endMonth) return;
    if (endMonth && (!seat.endMonth || endMonth < seat.endMonth)) {
      await endSeatAfter(context, trx, seat, endMonth);
      await tellFamily(context, trx, seat, endMonth);
      await tellDeskOfLeaving(context, trx, seat, endMonth, reason);
    } else if (seat.endMonth) {
      await extendSeat(
        context,
        trx,
        seat,
        shiftDay(lastDayOf(seat.endMonth), 1),
        endMonth,
      );
    }
  });
  return readEnrollment(context, { id });
}

export async function quoteRefund(
  context: CallerContext,
  { id, lastDay }: Parsed<typeof enrollmentApi.refundQuote>,
) {
  const { db, clock } = context;
  const seat = await findEnrollment(context, id);
  return refundOnLeaving(
    db,
    seat,
    lastDay ?? (await lastDayOnLeaving(db, seat, clock.now())),
  );
}

export async function cancelEnrollment(
  context: CallerContext,
  { id, reason, refund, shown }: Parsed<typeof enrollmentApi.cancel>,
) {
  const { db, scope, clock } = context;
  if (refund && !scope.asStaff) throw new Problem('forbidden');

  async function seatAsShown(trx: Db) {
    const seat = await lockedSeat(context, trx, id);
    if (await reversibleMoveInto(context, trx, seat))
      throw new Problem('move_planned');
    const { leaving, leavingEarly } = await quoteLeavingEarly(
      trx,
      seat,
      clock.now(),
      refund,
    );
    const differs = (part: 'owed' | 'refundDue') =>
      shown?.[part] !== undefined && shown[part] !== totalOf(leaving[part]);
    if (
      (shown && shown.status !== seat.status) ||
      differs('owed') ||
      differs('refundDue')
    )
      throw new Problem('enrollment_changed');
    const { owed = 0, kept = 0 } = leavingEarly?.underWay ?? {};
    assertRefundable(context, refund?.amount ?? 0, owed + kept);
    return { seat, leaving, leavingEarly };
  }

  await transaction(db, async trx => {
    const { seat, leaving, leavingEarly } = await seatAsShown(trx);
    const byBranch =
      seat.status === 'active' && !scope.familyIds.includes(seat.familyId);
    await endUndoably(trx, seat, async () => {
      await endSeatNow(context, trx, seat, byBranch ? 'ended' : 'cancelled');
      if (leavingEarly)
        await settleMonthUnderWay(context, trx, leavingEarly, refund);
    });
    await tellFamily(context, trx, seat, null, totalOf(leaving.refundDue));
    await tellDeskOfLeaving(context, trx, seat, null, reason);
  });
  return readEnrollment(context, { id });
}
