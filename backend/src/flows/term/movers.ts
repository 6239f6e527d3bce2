import {
  type changesApi,
  type Class,
  enrollmentRefusal,
  formats,
  found,
  hasPlannedMove,
  isSeated,
  latestOf,
  mismatch,
  monthOf,
  type Parsed,
  Problem,
  scheduleHorizon,
  seatsIn,
  seoulDay,
  shiftDay,
  timetablesOverlap,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { classesWithSeats } from '../../seats/room';
import { loadClass } from '../../services/classes/classes';
import { enrollmentEntries } from '../enrollment/history';
import { familySeats } from './line';

// Whether a child can change to a class.

/** Enrollments `e`, with all that decides it. */
export const movers = (db: Db) =>
  enrollmentEntries(db)
    .select([
      'e.firstDay',
      'c.branchId',
      'c.meetsUntil',
      'ch.gender',
      'ch.district',
      'ch.grade',
      'ch.schoolYear',
    ])
    .select([
      familySeats.as('seats'),
      sql<boolean>`exists (select from rides where enrollment_id = e.id offset 0)`.as(
        'rides',
      ),
    ])
    .orderBy('ch.name')
    .orderBy('e.id');

export type Mover = Awaited<
  ReturnType<ReturnType<typeof movers>['executeTakeFirstOrThrow']>
>;

export const loadMover = async (db: Db, id: string) =>
  found(await movers(db).where('e.id', '=', id).executeTakeFirst());

/** An end that only the old class's retirement has set, or a move that fell through, does not go with the child. */
export const endAfterMove = ({
  endMonth,
  lastDay,
  meetsUntil,
  movedTo,
}: Mover) => (movedTo || lastDay === meetsUntil ? null : endMonth);

/** A child who has yet to start moves from their first day, and gains no weeks before it. */
export const moveDayOf = (mover: Mover, firstDay: string) =>
  latestOf(firstDay, mover.firstDay);

export function assertMoveDay(
  { clock, language }: CallerContext,
  firstDay: string,
) {
  const today = seoulDay(clock.now());
  const horizon = scheduleHorizon(today);
  if (firstDay < today || firstDay > horizon)
    throw Problem.at('firstDay', 'bad_move_day', {
      date: formats[language].date(horizon),
    });
}

/** Why the enrollment can move nowhere on that day. */
function seatObstacle(
  { clock, language }: CallerContext,
  mover: Mover,
  firstDay: string,
) {
  const { lastDay } = mover;
  if (!isSeated(mover) || (lastDay && lastDay < seoulDay(clock.now())))
    return new Problem('enrollment_over');
  if (mover.status === 'pending') return new Problem('change_needs_payment');
  if (hasPlannedMove(mover)) return new Problem('move_planned');
  if (lastDay && firstDay > shiftDay(lastDay, endAfterMove(mover) ? 0 : 1))
    return Problem.at('firstDay', 'ends_before_change', {
      date: formats[language].date(lastDay),
    });
  return undefined;
}

/** Why a class would not take the child from that day. Seats are judged apart. */
export function classObstacle(mover: Mover, target: Class, firstDay: string) {
  const day = moveDayOf(mover, firstDay);
  const own = mover.seats.filter(seat => seat.childId === mover.childId);
  const unsuited = enrollmentRefusal(
    mover,
    { ...target, seatsLeft: 1 },
    monthOf(day),
    own.some(seat => seat.classId === target.id),
  );
  if (unsuited) return new Problem(unsuited);
  const clash = own.find(
    seat =>
      seat.classId !== mover.classId &&
      (seat.lastDay ?? day) >= day &&
      timetablesOverlap(seat, target),
  );
  return (
    clash &&
    new Problem('time_clash', {
      values: { childName: mover.childName, title: clash.title },
    })
  );
}

/** Why the child cannot change to a class from that day, whatever seats it has. */
export const moveObstacle = (
  context: CallerContext,
  mover: Mover,
  target: Class,
  firstDay: string,
) =>
  seatObstacle(context, mover, firstDay) ??
  classObstacle(mover, target, firstDay);

export async function loadTarget(
  { scope }: CallerContext,
  trx: Db,
  classId: string,
) {
  const target = await loadClass(trx, classId);
  if (target.branchId !== scope.branchId)
    throw Problem.at('classId', 'move_to_other_branch');
  if (!target.active) throw new Problem('class_retired');
  return target;
}

export const activeClassesAt = (db: Db, branchId: string) =>
  classesWithSeats(db)
    .where('branchId', '=', branchId)
    .where('active', 'is', true)
    .orderBy(sql`(weekday + 6) % 7, start_time, title`)
    .execute();

export async function listMoveOptions(
  context: CallerContext,
  { id, firstDay }: Parsed<typeof changesApi.moveOptions>,
) {
  const { db, language, scope } = context;
  const mover = await loadMover(db, id);
  const classes = await activeClassesAt(db, mover.branchId);
  return {
    items: classes
      .filter(target => target.id !== mover.classId)
      .map(target => {
        const seatsLeft = seatsIn(target, monthOf(firstDay));
        const unfit = classObstacle(mover, target, firstDay);
        const onlyFull = !unfit && seatsLeft <= 0;
        const obstacle = onlyFull ? new Problem('class_full') : unfit;
        return {
          ...target,
          seatsLeft,
          suits: !mismatch(mover, target, monthOf(moveDayOf(mover, firstDay))),
          obstacle: obstacle?.body(language).message ?? null,
          bySwap: onlyFull && scope.asStaff && mover.meetsUntil === null,
        };
      }),
  };
}
