import {
  type changesApi,
  type EnrollmentEntry,
  found,
  isSeated,
  latestOf,
  type Parsed,
  Problem,
  seoulDay,
  shiftDay,
  totalOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { rehearse } from '../../db/rehearse';
import { once } from '../../repeats/once';
import { assertNoClash } from '../../seats/clashes';
import { refreshProgress } from '../../services/attendance/places';
import { loadClass } from '../../services/classes/classes';
import { reopenEnrollment } from '../../services/enrollment/records';
import { dropFromLine } from '../../services/enrollment/waitlist';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { announceRides } from '../../services/shuttle/announce';
import { dropRetiredLegs } from '../../services/shuttle/usualRides';
import { restoreInvoices } from '../../services/tuition/beforeEnding';
import { announceIssued, issueFor } from '../../services/tuition/issue';
import { moveLessonCredits } from '../../services/tuition/lessonCredits';
import { refundsOwedFor } from '../../services/tuition/refundsDue';
import { assertAsShown } from '../classes/impact';
import { followRegainedSeat } from '../shuttle/followRides';
import { lockTerms, withEffects } from '../term/effects';
import { aboutPupil, tellGuardians } from '../term/tell';
import { countOffers, withdrawOffer } from '../term/withdrawOffer';
import { type BeforeEnding, undoableEnding } from './beforeEnding';
import { assertNoChargeInDoubt, lockedEnrollment } from './release';

/** The seat was the child's before anyone's in the line. Gives the name of one whose offer of it is withdrawn. */
async function takeSeatBack(
  context: CallerContext,
  trx: Db,
  { id, childId, childName, classId, classTitle: title }: EnrollmentEntry,
  before: BeforeEnding,
) {
  const isFull = async () => (await loadClass(trx, classId)).seatsLeft <= 0;
  const waitsAgain =
    (await isFull()) && (await countOffers(trx, classId)) > before.offers
      ? await withdrawOffer(context, trx, classId)
      : null;
  if (await isFull())
    throw new Problem('seat_gone', { values: { childName, title } });
  await dropFromLine(trx, classId, [childId]);
  await reopenEnrollment(trx, id, before);
  return waitsAgain;
}

/** False if a ride cannot come back, as its van or stop has been retired. */
async function restoreRides(
  context: CallerContext,
  trx: Db,
  seat: EnrollmentEntry,
) {
  const lostLegs = await dropRetiredLegs(trx, seat.id);
  const wholeDays = await followRegainedSeat(context, trx, seat);
  await announceRides(trx, found(context.scope.branchId), seat.familyId);
  return wholeDays && lostLegs === 0;
}

async function restoreSeat(
  context: CallerContext,
  trx: Db,
  seat: EnrollmentEntry,
  before: BeforeEnding,
) {
  const { id, childId, classId } = seat;
  const now = context.clock.now();
  const firstDay = latestOf(
    found(seat.firstDay),
    shiftDay(found(seat.lastDay), 1),
  );
  await assertNoClash(trx, {
    childId,
    classId,
    firstDay,
    lastDay: before.lastDay,
  });
  const waitsAgain = await takeSeatBack(context, trx, seat, before);

  const refundOwed = await refundsOwedFor(trx, childId);
  await restoreInvoices(context, trx, before.invoices);
  await moveLessonCredits(context, trx, id, firstDay);
  await announceIssued(context, trx, await issueFor(trx, [id], now));
  await releaseDisplacedMakeups(context, trx, classId, [childId]);
  const rideEnds = !(await restoreRides(context, trx, seat));
  await refreshProgress(trx, classId, now);
  return {
    refundWithdrawn: refundOwed - (await refundsOwedFor(trx, childId)),
    autopayStopped: before.autopay,
    waitsAgain,
    rideEnds,
  };
}

async function applyUndo(context: CallerContext, trx: Db, id: string) {
  const now = context.clock.now();
  const { reach } = await lockTerms(trx, [id]);
  const ending = await undoableEnding(trx, sql`e.id = ${id}`, now);
  const seat = await lockedEnrollment(trx, id);
  if (isSeated(seat)) throw new Problem('already_enrolled');
  if (!ending) throw new Problem('ending_stands');
  if (ending.refunded) throw new Problem('ending_refunded');
  await assertNoChargeInDoubt(trx, seat);
  const effects = await withEffects(context, trx, reach, () =>
    restoreSeat(context, trx, seat, ending.before),
  );

  await audit(context, trx, {
    action: 'ending.undone',
    enrollmentId: id,
    before: { status: seat.status, lastDay: seat.lastDay },
    after: { status: 'active' },
  });
  const { refundWithdrawn, autopayStopped } = effects;
  const { owed } = await lockedEnrollment(trx, id);
  await tellGuardians(context, trx, seat.familyId, {
    kind: 'ending_undone',
    data: {
      ...aboutPupil(seat),
      date: seoulDay(now),
      tuition: {
        enrollmentId: id,
        owed: totalOf(owed),
        refundWithdrawn,
        autopayStopped,
      },
    },
  });
  return effects;
}

export const readUndoEndingEffects = (
  context: CallerContext,
  { id }: { id: string },
) => rehearse(context.db, trx => applyUndo(context, trx, id));

export async function undoEnding(
  context: CallerContext,
  { id, shownEffects }: Parsed<typeof changesApi.undoEnding>,
) {
  await once(context, async trx => {
    assertAsShown(await applyUndo(context, trx, id), shownEffects);
    return id;
  });
}
