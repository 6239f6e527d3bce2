import {
  found,
  type managementApi,
  type Parsed,
  Problem,
  SEATED,
  seoulDay,
  seoulMonth,
  shiftDay,
  timetableChanged,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Caller, CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { assertAdminOf } from '../access';
import { extendSchedule } from '../attendance/schedule';
import { classesWithSeats } from '../enrollment/catalog';
import { enrollmentEntries } from '../enrollment/history';
import { notify } from '../notices/notify';
import { madeBefore, markOf } from '../repeats';
import { recordFeeChange } from '../tuition/fees';
import { moveSessions } from './move';

/** A class of the branch that the caller administers. */
export async function ownClass(db: Db, caller: Caller, id: string) {
  const offer = found(
    await classesWithSeats(db)
      .select('meetsUntil')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  assertAdminOf(caller, offer.branchId);
  return offer;
}

export const seatsOf = (db: Db, classId: string) =>
  enrollmentEntries(db)
    .where('e.classId', '=', classId)
    .where('e.status', 'in', SEATED)
    .execute();

export async function readTimetable(
  { db, caller, clock }: CallerContext,
  { id }: { id: string },
) {
  assertAdminOf(caller, id);
  const now = clock.now();
  const paidMonths = sql<string[]>`array(
    select i.month::text from enrollments e join invoices i on i.enrollment_id = e.id
    where e.class_id = classes.id and e.status = 'active'
      and i.status = 'paid' and i.month >= ${seoulMonth(now)})`;
  const items = await classesWithSeats(db)
    .select(['meetsUntil', paidMonths.as('paidMonths')])
    .where('branchId', '=', id)
    .where(sql<boolean>`(active or meets_until >= ${seoulDay(now)})`)
    .orderBy('startTime')
    .orderBy('title')
    .execute();
  return { items };
}

export const createClass = (
  context: CallerContext,
  { id: branchId, ...offer }: Parsed<typeof managementApi.createClass>,
) =>
  transaction(context.db, async trx => {
    const { caller, clock } = context;
    assertAdminOf(caller, branchId);
    const now = clock.now();
    await lock(trx, { branches: branchId });
    const mark = markOf(context, offer);
    const earlier = await madeBefore(mark, key =>
      trx
        .selectFrom('classes')
        .selectAll()
        .where('branchId', '=', branchId)
        .where('idempotencyKey', '=', key),
    );
    if (earlier) return ownClass(trx, caller, earlier.id);
    const { id } = await trx
      .insertInto('classes')
      .values({
        ...mark,
        ...offer,
        branchId,
        scheduledThrough: shiftDay(seoulDay(now), -1),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await extendSchedule(trx, [id], now);
    return ownClass(trx, caller, id);
  });

async function changeFee(
  context: CallerContext,
  trx: Db,
  classId: string,
  fee: { from: number; to: number },
) {
  const seats = await seatsOf(trx, classId);
  const families = new Map(seats.map(seat => [seat.parentId, seat.classTitle]));
  await notify(
    context,
    trx,
    [...families].map(([parentId, title]) => ({
      parentId,
      kind: 'fee_changed',
      data: { title, ...fee },
    })),
  );
  await recordFeeChange(context, trx, classId, fee);
}

/** Children who have a seat keep it, whomever the class is for from now on. */
export const editClass = (
  context: CallerContext,
  { id, ...offer }: Parsed<typeof managementApi.editClass>,
) =>
  transaction(context.db, async trx => {
    await lock(trx, { classes: id });
    const was = await ownClass(trx, context.caller, id);
    if (!was.active) throw new Problem('class_retired');
    const taken = was.capacity - was.seatsLeft;
    if (offer.capacity < taken)
      throw Problem.at('capacity', 'below_seats_taken', { taken });

    // Sessions that the sweep has yet to add for days gone by belong to the old timetable.
    await extendSchedule(trx, [id], context.clock.now());
    await trx.updateTable('classes').set(offer).where('id', '=', id).execute();
    if (offer.monthlyFee !== was.monthlyFee)
      await changeFee(context, trx, id, {
        from: was.monthlyFee,
        to: offer.monthlyFee,
      });
    if (timetableChanged(was, offer))
      await moveSessions(context, trx, id, offer);
    return ownClass(trx, context.caller, id);
  });
