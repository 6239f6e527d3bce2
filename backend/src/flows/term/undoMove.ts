import {
  type changesApi,
  isSeated,
  type Parsed,
  Problem,
  SEATED,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { rehearse } from '../../db/rehearse';
import { once } from '../../repeats/once';
import { assertNoClash } from '../../seats/clashes';
import { exchangingSeats } from '../../seats/room';
import { dropFromLine } from '../../services/enrollment/waitlist';
import { assertAsShown } from '../classes/impact';
import { assertNoChargeInDoubt, lockedEnrollment } from '../enrollment/release';
import { lockTerms, withEffects } from './effects';
import { claimSeats } from './line';
import {
  isOldSeatTaken,
  type MadeMove,
  moveBack,
  movesWhere,
} from './moveBack';
import { offerSeats } from './offers';
import { tellDeskOfStaying } from './tell';

async function assertCanGoBack(
  { scope }: CallerContext,
  trx: Db,
  move: MadeMove,
) {
  const { childId, classId } = move;
  if (!move.undoable || !(scope.asStaff || isSeated(move)))
    throw new Problem('move_under_way');
  await assertNoChargeInDoubt(trx, await lockedEnrollment(trx, move.newId));
  const again = await trx
    .selectFrom('enrollments')
    .select('id')
    .where('classId', '=', classId)
    .where('childId', '=', childId)
    .where('id', '<>', move.id)
    .where('status', 'in', SEATED)
    .executeTakeFirst();
  if (again) throw new Problem('already_enrolled');
}

const oldSeatTaken = ({ childName, classTitle: title }: MadeMove) =>
  new Problem('old_seat_taken', { values: { childName, title } });

async function goBack(context: CallerContext, trx: Db, moves: MadeMove[]) {
  await moveBack(context, trx, moves);
  for (const move of moves) {
    const { lastDay } = await lockedEnrollment(trx, move.id);
    await assertNoClash(trx, { ...move, lastDay });
    await tellDeskOfStaying(context, trx, move, 'move', move.firstDay);
  }
}

/** Undoes locked moves, all or none. */
export async function undoMoves(
  context: CallerContext,
  trx: Db,
  moves: MadeMove[],
) {
  if (moves.length === 0) throw new Problem('no_move_to_undo');
  for (const move of moves) {
    await assertCanGoBack(context, trx, move);
    if (await isOldSeatTaken(trx, move)) throw oldSeatTaken(move);
    if (!isSeated(move))
      await claimSeats(trx, move.classId, [move.childId], context.clock.now());
    await goBack(context, trx, [move]);
  }
  for (const classId of new Set(moves.map(move => move.newClassId)))
    await offerSeats(context, trx, classId);
}

async function undoSwap(
  context: CallerContext,
  trx: Db,
  pair: [MadeMove, MadeMove],
) {
  for (const move of pair) await assertCanGoBack(context, trx, move);
  await exchangingSeats(trx, oldSeatTaken(pair[0]), () =>
    goBack(context, trx, pair),
  );
  for (const { classId, childId } of pair)
    await dropFromLine(trx, classId, [childId]);
}

/** Where a swap has filled the old seat, a manager takes both children back. */
async function applyUndo(context: CallerContext, trx: Db, id: string) {
  const read = (condition: RawBuilder<boolean>) =>
    movesWhere(trx, condition, context.clock.now());
  const partnerIds = context.scope.asStaff
    ? idsOf(await read(sql`e.swapped_with = ${id}`))
    : [];
  const ids = [id, ...partnerIds];
  const { reach } = await lockTerms(trx, ids);
  const moves = await read(sql`e.id = any(${ids})`);
  const move = moves.find(each => each.id === id);
  if (!move) throw new Problem('no_move_to_undo');
  const other = moves.find(
    each => each.id === move.swappedWith && each.swappedWith === id,
  );
  const partner = other?.undoable && (await isOldSeatTaken(trx, move)) && other;
  return withEffects(context, trx, reach, async () => {
    await (partner
      ? undoSwap(context, trx, [move, partner])
      : undoMoves(context, trx, [move]));
    return {
      undone: move.newId,
      swappedBack: partner ? [{ childName: partner.childName }] : [],
    };
  });
}

export const readUndoMoveEffects = (
  context: CallerContext,
  { id }: { id: string },
) => rehearse(context.db, trx => applyUndo(context, trx, id));

export async function undoMove(
  context: CallerContext,
  { id, shownEffects }: Parsed<typeof changesApi.undoMove>,
) {
  await once(context, async trx => {
    assertAsShown(await applyUndo(context, trx, id), shownEffects);
    return id;
  });
}
