import { after, type CatalogClass, DAY } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';

// The caller holds the class's lock.

/** Of the row `waitlist w`. For a child who is out of the line, where they would go back. */
export const positionInLine = sql<number>`(select count(*) + 1 from waitlist ahead
  where ahead.class_id = w.class_id and ahead.outcome is null and ahead.place < w.place)`;

const inLine = sql`waitlist w where w.class_id = classes.id and w.outcome is null`;

/** How many children wait for the row of `classes`. */
export const lineLength = sql<number>`(select count(*) from ${inLine})`;

/** Where these families' children stand in that line. */
export const placesOf = (familyIds: string[]) => sql<CatalogClass['places']>`(
  select coalesce(json_agg(json_build_object('childId', child_id, 'position', ${positionInLine})), '[]')
  from ${inLine} and (select family_id from children where id = w.child_id) = any(${familyIds}))`;

interface Place {
  classId: string;
  childId: string;
}

/** Puts a child at the end, unless they are waiting already. */
export const addToLine = (
  trx: Db,
  { classId, childId }: Place,
  fromMonth: string,
  now: Date,
) =>
  sql`
  insert into waitlist as w (class_id, child_id, from_month, created_at) values (${classId}, ${childId}, ${fromMonth}, ${now})
  on conflict (class_id, child_id) do update
    set place = excluded.place, from_month = excluded.from_month, created_at = excluded.created_at, outcome = null, closed_at = null
    where w.outcome is not null`.execute(trx);

export const closePlace = (
  trx: Db,
  { classId, childId }: Place,
  outcome: 'offered' | 'left' | 'removed',
  now: Date,
) =>
  sql`update waitlist set outcome = ${outcome}, closed_at = ${now}
    where class_id = ${classId} and child_id = ${childId} and outcome is null`.execute(
    trx,
  );

/** Makes these children the line, in this order, by sharing out the places that they have. */
export const storeLine = (trx: Db, classId: string, childIds: string[]) =>
  sql`
  update waitlist set outcome = null, closed_at = null, place = (
    select array_agg(place order by place) from waitlist where class_id = ${classId} and child_id = any(${childIds})
  )[array_position(${childIds}::uuid[], child_id)]
  where class_id = ${classId} and child_id = any(${childIds})`.execute(trx);

export const dropFromLine = (trx: Db, classId: string, childIds: string[]) =>
  sql`delete from waitlist where class_id = ${classId} and child_id = any(${childIds})`.execute(
    trx,
  );

/** For locked children who are being deleted. */
export const dropFromAllLines = (trx: Db, childIds: string[]) =>
  sql`delete from waitlist where child_id = any(${childIds})`.execute(trx);

const KEPT_MS = 14 * DAY;

export async function forgetClosedPlaces({ db, clock }: Context) {
  await sql`delete from waitlist where closed_at < ${after(clock.now(), -KEPT_MS)}`.execute(
    db,
  );
}
