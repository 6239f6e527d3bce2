import {
  childNames,
  type classesApi,
  type Parsed,
  Problem,
  seoulDay,
  timetableChanged,
} from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { rehearse } from '../../db/rehearse';
import { transaction } from '../../db/transaction';
import { notify, payersOf } from '../../notices/notify';
import { clashesCausedBy } from '../../seats/clashes';
import { loadClass, updateClass } from '../../services/classes/classes';
import { extendSchedule } from '../../services/classes/schedule';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { recordFeeChange } from '../../services/tuition/fees';
import { offerSeats } from '../term/offers';
import { assertAsShown, impactOf } from './impact';
import { moveSessions } from './moveSessions';
import { reachOfClass, seatsOf } from './snapshot';

async function changeFee(
  context: CallerContext,
  trx: Db,
  classId: string,
  fee: { from: number; to: number },
) {
  const seats = await seatsOf(trx, classId);
  const families = new Map(seats.map(seat => [seat.familyId, seat]));
  await notify(
    context,
    trx,
    [...families].map(([familyId, seat]) => ({
      to: payersOf(familyId),
      kind: 'fee_changed',
      data: { enrollmentId: seat.id, title: seat.classTitle, ...fee },
    })),
  );
  await recordFeeChange(context, trx, classId, fee);
  await audit(context, trx, {
    action: 'fee.changed',
    classId,
    before: { monthlyFee: fee.from },
    after: { monthlyFee: fee.to },
  });
}

/** Locks a class with its children, so that none of them joins another class at its new time meanwhile. */
async function lockWithChildren(trx: Db, classId: string) {
  const seated = async () =>
    (await seatsOf(trx, classId)).map(seat => seat.childId);
  await lock(trx, { children: await seated(), classes: classId });
  // A child may have enrolled while the class's lock was awaited.
  const children = await seated();
  await lock(trx, { children });
  return children;
}

/** Children who have a seat keep it, whomever the class is for from now on. */
async function applyEdit(
  context: CallerContext,
  trx: Db,
  { id, revision, ...fields }: Parsed<typeof classesApi.editImpact>,
) {
  const { clock } = context;
  const now = clock.now();
  const childIds = await lockWithChildren(trx, id);
  const was = await loadClass(trx, id);
  if (!was.active) throw new Problem('class_retired');
  if (revision && revision !== was.revision)
    throw new Problem('edited_meanwhile');
  const taken = was.capacity - was.seatsLeft;
  if (fields.capacity < taken)
    throw Problem.at('capacity', 'below_seats_taken', { taken });

  const moves = timetableChanged(was, fields);
  const clashes = moves
    ? await clashesCausedBy(trx, was, fields, seoulDay(now))
    : [];
  // Sessions that the sweep has yet to add for days gone by belong to the old timetable.
  await extendSchedule(trx, [id], now);
  const change = async () => {
    await updateClass(trx, id, fields);
    if (fields.monthlyFee !== was.monthlyFee)
      await changeFee(context, trx, id, {
        from: was.monthlyFee,
        to: fields.monthlyFee,
      });
    if (moves) await moveSessions(context, trx, id, fields);
    if (moves || fields.capacity < was.capacity)
      await releaseDisplacedMakeups(context, trx, id, childIds);
  };
  const impact = await impactOf(
    trx,
    await reachOfClass(trx, id, now),
    change,
    clashes.map(({ childId, childName, branchId, title }) => ({
      childId,
      childName,
      title: branchId === was.branchId ? title : null,
    })),
  );
  return { ...impact, seatsOffered: await offerSeats(context, trx, id) };
}

export const readEditImpact = (
  context: CallerContext,
  edit: Parsed<typeof classesApi.editImpact>,
) => rehearse(context.db, trx => applyEdit(context, trx, edit));

export const editClass = (
  context: CallerContext,
  { shownImpact, ...edit }: Parsed<typeof classesApi.editClass>,
) =>
  transaction(context.db, async trx => {
    const impact = await applyEdit(context, trx, edit);
    assertAsShown(impact, shownImpact);
    // Swapping two classes' times takes a clash on the way, so one that was shown is allowed.
    if (!shownImpact && impact.clashes.length > 0)
      throw new Problem('timetable_clash', {
        values: { names: childNames(impact.clashes) },
        details: impact,
      });
    return loadClass(trx, edit.id);
  });
