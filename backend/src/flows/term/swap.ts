import {
  type changesApi,
  type Class,
  found,
  latestOf,
  monthOf,
  type Parsed,
  Problem,
  SEATED,
  seatsIn,
  shiftDay,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { namesakeInClass } from '../../seats/namesakes';
import { exchangingSeats } from '../../seats/room';
import { lastRosterDay } from '../../services/attendance/places';
import { dropFromLine } from '../../services/enrollment/waitlist';
import { makeMoves } from './makeMoves';
import {
  loadMover,
  loadTarget,
  moveObstacle,
  type Mover,
  movers,
} from './movers';

// Two children change places. No seat is free at any moment, so neither class's line has one to claim.

const pupilsOf = (db: Db, classId: string) =>
  movers(db).where('e.classId', '=', classId);

export const loadPartner = async (trx: Db, id: string, target: Class) =>
  found(
    await pupilsOf(trx, target.id).where('e.id', '=', id).executeTakeFirst(),
  );

/** Both change on one day: the first on which each holds a seat, and neither has been in class. */
async function dayOfSwap(trx: Db, pair: Mover[], wantedDay: string, now: Date) {
  const days = [];
  for (const mover of pair)
    days.push(
      mover.firstDay,
      shiftDay(await lastRosterDay(trx, mover, now), 1),
    );
  return latestOf(wantedDay, ...days);
}

/** For two locked children and their classes. */
export async function swapChildren(
  context: CallerContext,
  trx: Db,
  [one, other]: [Mover, Mover],
  wantedDay: string,
) {
  const day = await dayOfSwap(
    trx,
    [one, other],
    wantedDay,
    context.clock.now(),
  );

  async function intoSeatOf(mover: Mover, { id, classId }: Mover) {
    const target = await loadTarget(context, trx, classId);
    const obstacle = moveObstacle(context, mover, target, day);
    if (obstacle) throw obstacle;
    await dropFromLine(trx, classId, [mover.childId]);
    return { mover, target, swappedWith: id };
  }

  const there = await intoSeatOf(one, other);
  const back = await intoSeatOf(other, one);
  return {
    moves: await exchangingSeats(trx, new Problem('class_full'), () =>
      makeMoves(context, trx, [there, back], day),
    ),
    seatsLeft: seatsIn(there.target, monthOf(day)),
  };
}

export async function listSwapOptions(
  context: CallerContext,
  { id, classId, firstDay }: Parsed<typeof changesApi.swapOptions>,
) {
  const { db, language } = context;
  const mover = await loadMover(db, id);
  const own = await loadTarget(context, db, mover.classId);
  const wanted = await loadTarget(context, db, classId);
  const pupils = await pupilsOf(db, wanted.id)
    .select(namesakeInClass.as('namesakeHint'))
    .where('e.status', 'in', SEATED)
    .execute();
  return {
    items: pupils.map(pupil => ({
      ...pupil,
      enrollmentId: pupil.id,
      obstacle:
        moveObstacle(context, pupil, own, firstDay)?.body(language).message ??
        null,
    })),
  };
}
