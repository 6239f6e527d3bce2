import {
  type changesApi,
  type Class,
  found,
  monthOf,
  type Parsed,
  Problem,
  seatsIn,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { rehearse } from '../../db/rehearse';
import { once } from '../../repeats/once';
import { assertAsShown } from '../classes/impact';
import { lockTerms, withEffects } from './effects';
import { claimSeats } from './line';
import { makeMoves } from './makeMoves';
import {
  assertMoveDay,
  loadMover,
  loadTarget,
  moveObstacle,
  type Mover,
} from './movers';
import { offerSeats } from './offers';
import { loadPartner, swapChildren } from './swap';

/** Moves locked children of one class, whom nothing stops, into a locked class that has room for them. */
export async function moveChildren(
  context: CallerContext,
  trx: Db,
  going: Mover[],
  target: Class,
  firstDay: string,
) {
  const now = context.clock.now();
  const childIds = going.map(mover => mover.childId);
  const { classId: oldClassId } = found(going[0]);
  await claimSeats(trx, target.id, childIds, now, monthOf(firstDay));
  const moves = await makeMoves(
    context,
    trx,
    going.map(mover => ({ mover, target })),
    firstDay,
  );
  await offerSeats(context, trx, oldClassId);
  return {
    moves,
    seatsLeft: seatsIn(target, monthOf(firstDay)) - going.length,
  };
}

type Move = Parsed<typeof changesApi.moveEffects>;

async function applyMove(
  context: CallerContext,
  trx: Db,
  { id, classId, firstDay, swapWith }: Move,
) {
  assertMoveDay(context, firstDay);
  if (swapWith && !context.scope.asStaff) throw new Problem('forbidden');
  const { reach } = await lockTerms(trx, swapWith ? [id, swapWith] : [id], [
    classId,
  ]);
  const mover = await loadMover(trx, id);
  const target = await loadTarget(context, trx, classId);
  const partner = swapWith && (await loadPartner(trx, swapWith, target));
  const obstacle = moveObstacle(context, mover, target, firstDay);
  if (obstacle) throw obstacle;
  if (!partner && seatsIn(target, monthOf(firstDay)) <= 0)
    throw new Problem('class_full');
  return withEffects(context, trx, reach, async () => ({
    ...(await (partner
      ? swapChildren(context, trx, [mover, partner], firstDay)
      : moveChildren(context, trx, [mover], target, firstDay))),
    staying: [],
    // In the digest, so that a request that was withdrawn meanwhile is not granted.
    requestId: mover.request?.id,
  }));
}

export const readMoveEffects = (context: CallerContext, move: Move) =>
  rehearse(context.db, trx => applyMove(context, trx, move));

export async function moveEnrollment(
  context: CallerContext,
  { shownEffects, ...move }: Parsed<typeof changesApi.move>,
) {
  const enrollment = (db: Db, id: string) =>
    db
      .selectFrom('enrollments')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
  const { id } = await once(context, async trx => {
    assertAsShown(await applyMove(context, trx, move), shownEffects);
    return found((await enrollment(trx, move.id))?.movedTo);
  });
  return { enrollment: found(await enrollment(context.db, id)) };
}
