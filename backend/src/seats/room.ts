import type { Class } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { onViolation } from '../db/transaction';

// Is there room? A class's seats go to enrollments, whatever guests it has.
// A makeup guest only borrows a seat that no enrollment fills on that day.

/** The `enrollments e` that hold a seat in the row of `classes`. */
export const seated = sql`enrollments e where e.class_id = classes.id and e.status in ('pending', 'active')`;

/** Those of them whose child is not about to change class. */
export const staying = sql`${seated} and e.moved_to is null`;

/** Those whose seat another child can have from the day of their move. `seats_taken` counts the same way. */
const movingOut = sql`${seated} and e.moved_to is not null and (e.hands_over or extract(day from e.last_day + 1) = 1)`;

/** The seats of the row of `classes` that are free from today on. Counting is enough unless one changes hands. */
export const seatsLeft = sql<number>`(capacity - case when exists (select from ${movingOut} offset 0)
  then seats_taken(classes.id) else (select count(*) from ${seated}) end)`;

const laterSeats = sql<Class['laterSeats']>`(
  select coalesce(json_agg(json_build_object('month', to_char(first, 'YYYY-MM'),
    'seatsLeft', capacity - seats_taken(classes.id, first)) order by first), '[]')
  from (select distinct (date_trunc('month', e.last_day::timestamp) + interval '1 month')::date from ${movingOut}) freed (first))`;

/** Whether the class of an enrollment that is about to move has no room to keep it after all. */
export async function isHandedOver(
  db: Db,
  { id, classId }: { id: string; classId: string },
) {
  const { rows } = await sql`
    select id from classes where id = ${classId} and exists (
      select from ${movingOut} and e.id = ${id} and seats_taken(classes.id, e.last_day + 1) >= capacity)`.execute(
    db,
  );
  return rows.length > 0;
}

/** Lets children change places between full classes: the seats are counted once `exchange` is done, and not on the way. */
export async function exchangingSeats<T>(
  trx: Db,
  ifOverfull: Error,
  exchange: () => Promise<T>,
) {
  const constraints = sql`set constraints within_capacity, within_capacity_again`;
  await sql`${constraints} deferred`.execute(trx);
  const result = await exchange();
  await sql`${constraints} immediate`
    .execute(trx)
    .catch(onViolation('within_capacity', ifOverfull));
  return result;
}

export const classesWithSeats = (db: Db) =>
  db
    .selectFrom('classes')
    .select([
      'id',
      'branchId',
      'type',
      'title',
      'weekday',
      'startTime',
      'durationMin',
      'gradeMin',
      'gradeMax',
      'nextGrades',
      'gender',
      'district',
      'capacity',
      'monthlyFee',
      'active',
    ])
    .select([seatsLeft.as('seatsLeft'), laterSeats.as('laterSeats')]);

/** One row, of the two figures below. Join it laterally where both are needed. */
export const sessionRoom = sql`(
  select greatest(0, c.capacity - count(*)) as seats_left, count(*) > c.capacity as overfull
  from places where session_id = s.id)`;

/** The seats that `sessions s` of `classes c` can still lend to guests. */
export const sessionSeatsLeft = sql`(select seats_left from ${sessionRoom} room)`;

/** Whether `sessions s` of `classes c` has lent a seat that it no longer has. */
export const sessionOverfull = sql`(select overfull from ${sessionRoom} room)`;
