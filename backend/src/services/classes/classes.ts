import {
  type classesApi,
  found,
  type Parsed,
  seoulDay,
  seoulMonth,
  shiftDay,
} from '@hoopbell/domain';
import { sql, type Updateable } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import type { Tables } from '../../db/tables';
import { once } from '../../repeats/once';
import { classesWithSeats } from '../../seats/room';
import { extendSchedule } from './schedule';

const revision =
  sql<string>`md5(row(type, title, weekday, start_time, duration_min,
  grade_min, grade_max, gender, district, capacity, monthly_fee)::text)`.as(
    'revision',
  );

export const loadClass = async (db: Db, id: string) =>
  found(
    await classesWithSeats(db)
      .select(['meetsUntil', revision])
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export const updateClass = (
  trx: Db,
  id: string,
  changes: Updateable<Tables['classes']>,
) => trx.updateTable('classes').set(changes).where('id', '=', id).execute();

export async function readTimetable(
  { db, clock }: CallerContext,
  { id }: { id: string },
) {
  const now = clock.now();
  const paidMonths = sql<string[]>`array(
    select i.month::text from enrollments e join invoices i on i.enrollment_id = e.id
    where e.class_id = classes.id and e.status = 'active'
      and i.status = 'paid' and i.month >= ${seoulMonth(now)})`;
  const items = await classesWithSeats(db)
    .select(['meetsUntil', revision, paidMonths.as('paidMonths')])
    .where('branchId', '=', id)
    .where(sql<boolean>`(active or meets_until >= ${seoulDay(now)})`)
    .orderBy('startTime')
    .orderBy('title')
    .execute();
  return { items };
}

export async function createClass(
  context: CallerContext,
  { id: branchId, ...fields }: Parsed<typeof classesApi.createClass>,
) {
  const opened = await once(context, async trx => {
    const now = context.clock.now();
    await lock(trx, { branches: branchId });
    const { id } = await trx
      .insertInto('classes')
      .values({
        ...fields,
        branchId,
        scheduledThrough: shiftDay(seoulDay(now), -1),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await extendSchedule(trx, [id], now);
    return id;
  });
  return loadClass(context.db, opened.id);
}
