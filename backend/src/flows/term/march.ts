import {
  firstDayOf,
  gradeIn,
  groupBy,
  hasOutgrown,
  latestOf,
  type marchApi,
  monthOf,
  type MoveEffects,
  type Parsed,
  planningMonth,
  Problem,
  seatsIn,
  seoulDay,
  seoulMonth,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { rehearse } from '../../db/rehearse';
import { transaction } from '../../db/transaction';
import { once } from '../../repeats/once';
import { loadClass, updateClass } from '../../services/classes/classes';
import { staysInto } from '../../services/classes/nextGrades';
import { assertAsShown } from '../classes/impact';
import { seatsOf } from '../classes/snapshot';
import { namedEnrollments } from '../../services/tuition/invoices';
import { lockTerms, withEffects } from './effects';
import { moveChildren } from './move';
import { type MadeMove, movesWhere } from './moveBack';
import {
  activeClassesAt,
  assertMoveDay,
  classObstacle,
  loadTarget,
  moveObstacle,
  type Mover,
  movers,
} from './movers';
import { offerSeats } from './offers';
import { undoMoves } from './undoMove';

const undoableMoves = async (
  db: Db,
  condition: RawBuilder<boolean>,
  now: Date,
) =>
  (
    await movesWhere(
      db,
      sql`${condition} and newer.start_month > ${seoulMonth(now)}`,
      now,
    )
  ).filter(move => move.undoable);

const asListed = ({
  id,
  childId,
  childName,
  newTitle,
  firstDay,
}: MadeMove) => ({
  enrollmentId: id,
  childId,
  childName,
  classTitle: newTitle,
  firstDay,
});

export async function readSchoolYear(
  { db, clock }: CallerContext,
  { id, classId }: Parsed<typeof marchApi.plan>,
) {
  const today = seoulDay(clock.now());
  const month = planningMonth(today);
  const firstDay = latestOf(today, firstDayOf(month));
  const staying = sql<boolean>`c.branch_id = ${id} and e.status in ('pending', 'active') and ${staysInto(month)}`;
  const [classes, seats, asked, moves] = await Promise.all([
    activeClassesAt(db, id),
    namedEnrollments(db)
      .select(['e.id', 'e.childId', 'e.classId', 'e.status'])
      .select(['ch.grade', 'ch.schoolYear', 'ch.gender', 'ch.district'])
      .where(staying)
      .orderBy(sql`ch.name, e.id`)
      .execute(),
    classId
      ? movers(db).where(staying).where('c.id', '=', classId).execute()
      : [],
    undoableMoves(db, sql`c.branch_id = ${id}`, clock.now()),
  ]);
  // A Private class takes anyone, so naming those would bury the rest.
  const groups = classes.filter(each => each.type !== 'private');
  const suitable = new Map(
    asked.map(mover => [
      mover.id,
      idsOf(groups.filter(target => !classObstacle(mover, target, firstDay))),
    ]),
  );
  const seatsByClass = groupBy(seats, seat => seat.classId);
  return {
    month,
    items: classes.map(own => ({
      ...own,
      seatsLeft: seatsIn(own, month),
      pupils: (seatsByClass.get(own.id) ?? []).map(seat => ({
        enrollmentId: seat.id,
        childId: seat.childId,
        childName: seat.childName,
        grade: gradeIn(seat, month),
        outgrown: hasOutgrown(seat, own, month),
        unpaid: seat.status === 'pending',
        suitableIds: suitable.get(seat.id),
      })),
      moves: moves.filter(move => move.classId === own.id).map(asListed),
    })),
  };
}

type ClassMove = Parsed<typeof marchApi.moveEffects>;

async function applyClassMove(
  context: CallerContext,
  trx: Db,
  { id, classId, firstDay, who }: ClassMove,
) {
  assertMoveDay(context, firstDay);
  const seatIds = idsOf(await seatsOf(trx, id));
  if (seatIds.length === 0) throw new Problem('nobody_to_move');
  const { reach } = await lockTerms(trx, seatIds, [classId]);
  const [own, target] = [
    await loadClass(trx, id),
    await loadTarget(context, trx, classId),
  ];
  const month = monthOf(firstDay);
  const seats = await movers(trx)
    .where('e.id', 'in', seatIds)
    .where('e.movedTo', 'is', null)
    .execute();

  const going: Mover[] = [];
  const staying: MoveEffects['staying'] = [];
  for (const seat of seats.filter(
    each => who === 'everyone' || hasOutgrown(each, own, month),
  )) {
    const obstacle = moveObstacle(context, seat, target, firstDay);
    if (obstacle)
      staying.push({
        childId: seat.childId,
        childName: seat.childName,
        reason: obstacle.body(context.language).message,
      });
    else going.push(seat);
  }
  if (going.length === 0) throw new Problem('nobody_to_move');
  // Whom to leave behind is the manager's choice, so a class that is short of seats takes nobody.
  if (going.length > seatsIn(target, month))
    throw new Problem('too_few_seats_to_move', {
      values: {
        needed: going.length,
        left: seatsIn(target, month),
        title: target.title,
      },
    });
  return withEffects(context, trx, reach, async () => ({
    ...(await moveChildren(context, trx, going, target, firstDay)),
    staying,
  }));
}

export const readClassMoveEffects = (context: CallerContext, move: ClassMove) =>
  rehearse(context.db, trx => applyClassMove(context, trx, move));

export async function moveClass(
  context: CallerContext,
  { shownEffects, ...move }: Parsed<typeof marchApi.move>,
) {
  await once(context, async trx => {
    assertAsShown(await applyClassMove(context, trx, move), shownEffects);
    return move.id;
  });
}

async function applyClassUndo(
  context: CallerContext,
  trx: Db,
  classId: string,
) {
  const now = context.clock.now();
  const ids = idsOf(
    await undoableMoves(trx, sql`e.class_id = ${classId}`, now),
  );
  if (ids.length === 0) throw new Problem('no_move_to_undo');
  const { reach } = await lockTerms(trx, ids);
  const moves = await undoableMoves(trx, sql`e.id = any(${ids})`, now);
  return withEffects(context, trx, reach, async () => {
    await undoMoves(context, trx, moves);
    return { moves: moves.map(asListed) };
  });
}

export const readClassUndoEffects = (
  context: CallerContext,
  { id }: { id: string },
) => rehearse(context.db, trx => applyClassUndo(context, trx, id));

export async function undoClassMove(
  context: CallerContext,
  { id, shownEffects }: Parsed<typeof marchApi.undoMoves>,
) {
  await once(context, async trx => {
    assertAsShown(await applyClassUndo(context, trx, id), shownEffects);
    return id;
  });
}

export const setGrades = (
  context: CallerContext,
  { id, ...next }: Parsed<typeof marchApi.setGrades>,
) =>
  transaction(context.db, async trx => {
    await lock(trx, { classes: id });
    const { month, ...grades } = next;
    const today = seoulDay(context.clock.now());
    const was = await loadClass(trx, id);
    if (!was.active) throw new Problem('class_retired');
    if (month !== planningMonth(today)) throw new Problem('impact_changed');
    const same =
      grades.gradeMin === was.gradeMin && grades.gradeMax === was.gradeMax;
    await updateClass(
      trx,
      id,
      same || month === monthOf(today)
        ? { ...grades, nextGrades: null }
        : { nextGrades: JSON.stringify(next) },
    );
    await offerSeats(context, trx, id);
    return loadClass(trx, id);
  });
