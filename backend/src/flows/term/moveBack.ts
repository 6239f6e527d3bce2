import { type EnrollmentEntry, isSeated } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { isHandedOver } from '../../seats/room';
import { releaseLostPlaces } from '../../services/attendance/lostDays';
import { refreshProgress } from '../../services/attendance/places';
import { loadClass } from '../../services/classes/classes';
import { passOnLeaveRequest } from '../../services/enrollment/changeRequests';
import {
  moveUndoable,
  removeUnbegunEnrollment,
  resumeOldEnrollment,
} from '../../services/enrollment/moves';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { namedEnrollments } from '../../services/tuition/invoices';
import { moveLessonCredits } from '../../services/tuition/lessonCredits';
import { passOnInvoices, takeAutopayBack } from '../../services/tuition/moves';
import { followRegainedSeat } from '../shuttle/followRides';
import { aboutPupil, tellGuardians } from './tell';

/** The moves out of those enrollments `e` that meet a condition. The names are the old enrollment's. */
export const movesWhere = (db: Db, condition: RawBuilder<boolean>, now: Date) =>
  namedEnrollments(db)
    .innerJoin('enrollments as newer', 'newer.id', 'e.movedTo')
    .innerJoin('classes as target', 'target.id', 'newer.classId')
    .select([
      'e.id',
      'e.childId',
      'e.classId',
      'e.status',
      'e.swappedWith',
      'ch.familyId',
      moveUndoable(now).as('undoable'),
    ])
    .select([
      'newer.id as newId',
      'newer.firstDay',
      'newer.startMonth',
      'target.id as newClassId',
      'target.title as newTitle',
    ])
    .where(condition)
    .orderBy('ch.name')
    .orderBy('e.id')
    .execute();

export type MadeMove = Awaited<ReturnType<typeof movesWhere>>[number];

/** Whether the locked class that the child leaves has given that seat away. It is kept until the move, unless that is on a 1st or by a swap. */
export const isOldSeatTaken = async (trx: Db, move: MadeMove) =>
  isSeated(move)
    ? isHandedOver(trx, move)
    : (await loadClass(trx, move.classId)).seatsLeft <= 0;

async function returnToOldSeat(context: Context, trx: Db, move: MadeMove) {
  const { id, newId, firstDay } = move;
  const now = context.clock.now();
  await resumeOldEnrollment(trx, id);
  await passOnInvoices(trx, newId, id, move.startMonth, now);
  await takeAutopayBack(trx, newId, id);
  await passOnLeaveRequest(trx, newId, id);
  await removeUnbegunEnrollment(trx, newId);
  await moveLessonCredits(context, trx, id, firstDay);
}

async function followReturn(context: Context, trx: Db, move: MadeMove) {
  const { id, childId, classId, classTitle, newTitle, firstDay } = move;
  const now = context.clock.now();
  await releaseLostPlaces(trx, childId, now);
  await releaseDisplacedMakeups(context, trx, classId, [childId]);
  await followRegainedSeat(context, trx, move);
  await refreshProgress(trx, classId, now);
  await refreshProgress(trx, move.newClassId, now);
  await audit(context, trx, {
    action: 'move.undone',
    enrollmentId: id,
    before: { classTitle: newTitle },
    after: { classTitle },
  });
  await tellGuardians(context, trx, move.familyId, {
    kind: 'move_undone',
    data: {
      ...aboutPupil(move),
      otherTitle: newTitle,
      date: firstDay,
      tuition: { enrollmentId: id },
    },
  });
}

/** Leaves locked children as if they had never been moved. The caller offers any seat that this frees. */
export async function moveBack(context: Context, trx: Db, moves: MadeMove[]) {
  for (const move of moves) await returnToOldSeat(context, trx, move);
  for (const move of moves) await followReturn(context, trx, move);
}

/** The planned move into a seat, if the child can still stay where they are. It locks that class. */
export async function reversibleMoveInto(
  { clock }: Context,
  trx: Db,
  entry: EnrollmentEntry,
) {
  if (!entry.movedFrom) return undefined;
  const [move] = await movesWhere(
    trx,
    sql`e.moved_to = ${entry.id}`,
    clock.now(),
  );
  if (!move?.undoable || !isSeated(move)) return undefined;
  await lock(trx, { classes: move.classId });
  return (await isOldSeatTaken(trx, move)) ? undefined : move;
}

/** For a seat that must go before the child has moved into it: they stay where they are, if they still can. False otherwise. */
export async function callOffMoveInto(
  context: Context,
  trx: Db,
  entry: EnrollmentEntry,
) {
  const move = await reversibleMoveInto(context, trx, entry);
  if (move) await moveBack(context, trx, [move]);
  return Boolean(move);
}
