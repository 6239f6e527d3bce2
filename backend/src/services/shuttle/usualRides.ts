import {
  DIRECTIONS,
  type Enrollment,
  found,
  LEG_OF,
  type Parsed,
  type PlanChoices,
  type ridesApi,
  SEATED,
  seoulDay,
  type UsualRide,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { familiesFor } from '../../access/authorize';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { namesakeInClass } from '../../seats/namesakes';
import { classEnd, classTime, clockTime, vansAt } from './expected';
import { fleetInUse, inUse } from './fleet';
import { legColumns, legRows, type Legs, withChoices } from './planning';

/** Whether the usual ride of `enrollments e` no longer fits its `classes c`. */
export const rideNeedsReview = sql`exists (
  select from rides r where r.enrollment_id = e.id and (
    (r.weekday, r.class_time) <> (c.weekday, ${classTime('r.direction', 'c')})
    or case r.direction when 'home' then r.time < r.class_time else r.time > r.class_time end))`;

/** Null unless every stop then falls on the class's day, and on the right side of it. */
const movedTimes = sql`(
  select jsonb_build_object(${sql.join(
    DIRECTIONS.map(
      way =>
        sql`${sql.lit(LEG_OF[way])}, ${clockTime(sql`min(stop.time) filter (where r.direction = ${sql.lit(way)})`)}`,
    ),
  )})
  from rides r, classes c, lateral (select ${classTime('r.direction', 'c')} as time) class,
    lateral (select class.time + (r.time - r.class_time) as time) stop
  where r.enrollment_id = ride.enrollment_id and c.id = ride.class_id
  having bool_and(case r.direction when 'home' then stop.time >= class.time else stop.time <= class.time end))`;

const waits = sql`(${rideNeedsReview}
  or exists (select from ride_requests where enrollment_id = e.id and decline_reason is null))`;

const hasSeat = sql`e.status = any(${SEATED})`;

export const ridesWaitingAt = (branchId: string) => sql`(
  select count(*) from classes c, lateral (select id from enrollments e where class_id = c.id and ${hasSeat} offset 0) e
  where c.branch_id = ${branchId} and ${waits})`;

const wish = (asked: string) =>
  sql.raw(`case when ${asked} then jsonb_build_object(
    'stopId', ${asked}_stop_id, 'stopName', (select name from stops where id = ${asked}_stop_id)) end`);

type Stored = UsualRide & {
  familyId: string;
  branchId: string;
  seated: boolean;
};

/** The usual rides, or the lack of one, of those `enrollments e` in `classes c` of `children ch` that meet a condition. */
export async function usualRidesWhere(db: Db, condition: RawBuilder<unknown>) {
  const { rows } = await sql<Stored>`
    select ride.*, md5(row(to_class, home, request, weekday, start_time, end_time)::text) as revision,
      case when needs_review then ${movedTimes} end as moved_times from (
      select e.id as enrollment_id, e.child_id, e.class_id, ${hasSeat} as seated, ch.name as child_name, ch.family_id,
        ${namesakeInClass} as namesake_hint,
        c.branch_id, c.title, c.weekday, c.start_time, ${classEnd('c')} as end_time,
        ${legColumns(sql`rides leg where enrollment_id = e.id`)}, ${rideNeedsReview} as needs_review,
        (select jsonb_build_object('toClass', ${wish('to_class')}, 'home', ${wish('home')},
            'note', note, 'declineReason', decline_reason)
          from ride_requests where enrollment_id = e.id) as request
      from enrollments e join classes c on c.id = e.class_id join children ch on ch.id = e.child_id
      where ${condition} offset 0) ride
    order by (weekday + 6) % 7, start_time, title, class_id, child_name`.execute(
    db,
  );
  return rows;
}

export const usualRideOf = async (db: Db, enrollmentId: string) =>
  found((await usualRidesWhere(db, sql`e.id = ${enrollmentId}`))[0]);

export const ridesToReview = (db: Db, classId: string) =>
  usualRidesWhere(
    db,
    sql`c.id = ${classId} and ${hasSeat} and ${rideNeedsReview}`,
  );

/** A child's usual ride in a class where they have a seat, if there is one. */
export async function rideOfSeat(
  db: Db,
  { childId, classId }: Pick<Enrollment, 'childId' | 'classId'>,
) {
  const [ride] = await usualRidesWhere(
    db,
    sql`(e.child_id, c.id) = (${childId}, ${classId}) and ${hasSeat}`,
  );
  return (ride?.toClass ?? ride?.home) ? ride : undefined;
}

export const listUsualRides = async (
  { db }: Context,
  { id, weekday }: Parsed<typeof ridesApi.ofBranch>,
) => ({
  items: await usualRidesWhere(
    db,
    sql`c.branch_id = ${id} and ${hasSeat} and (c.weekday = ${weekday} or ${waits})`,
  ),
});

export async function listFamilyRides({ db, caller, scope }: CallerContext) {
  const items = [];
  const condition = sql`ch.family_id = any(${scope.familyIds}) and ${hasSeat} and ${vansAt(sql`c.branch_id`)}`;
  for (const ride of await usualRidesWhere(db, condition))
    items.push({
      ...ride,
      mayAsk: familiesFor(caller, 'ride.request').includes(ride.familyId),
      stops: (await fleetInUse(db, ride.branchId)).stops,
    });
  return { items };
}

export async function readUsualRide(
  { db }: Pick<Context, 'db'>,
  { id }: { id: string },
) {
  const ride = await usualRideOf(db, id);
  const { rows: others } = await sql<PlanChoices['others'][number]>`
    select r.direction, r.van_id, r.stop_id, r.time
    from classes own cross join unnest(array[${sql.join(DIRECTIONS)}]) way
    join classes c on (c.branch_id, c.weekday) = (own.branch_id, own.weekday) and ${classTime('way', 'c')} = ${classTime('way', 'own')}
    join enrollments e on e.class_id = c.id and ${hasSeat} and e.child_id <> ${ride.childId}
    cross join lateral (select * from rides where (enrollment_id, direction) = (e.id, way) offset 0) r
    where own.id = ${ride.classId}
    order by r.time`.execute(db);
  return withChoices(db, { ...ride, others });
}

/** The caller holds the class's lock, and goes on to have the rosters follow. */
export async function storeUsualRide(
  trx: Db,
  enrollmentId: string,
  legs: Legs,
) {
  await trx
    .deleteFrom('rideRequests')
    .where('enrollmentId', '=', enrollmentId)
    .execute();
  await trx
    .deleteFrom('rides')
    .where('enrollmentId', '=', enrollmentId)
    .execute();
  await sql`
    insert into rides (enrollment_id, direction, van_id, stop_id, time, weekday, class_time, ticked_through)
    select e.id, leg.*, c.weekday, ${classTime('leg.direction', 'c')}, c.scheduled_through
    from enrollments e join classes c on c.id = e.class_id, ${legRows(legs)}
    where e.id = ${enrollmentId}`.execute(trx);
}

/**
 * Gives a new enrollment the ride of the child's last one in its class, unless a session lies between them.
 * That one keeps it too while it has today's session, from which the child is still to be taken home.
 */
export async function takeOverRide(trx: Db, enrollmentId: string, now: Date) {
  const { rows } = await sql`
    with taken as (
      select r.*, earlier.last_day from rides r, enrollments e, lateral (
        select id, last_day from enrollments
        where (child_id, class_id) = (e.child_id, e.class_id) and status in ('ended', 'cancelled')
          and exists (select from rides where enrollment_id = enrollments.id offset 0)
        order by last_day desc, created_at desc limit 1) earlier
      where e.id = ${enrollmentId} and r.enrollment_id = earlier.id
        and not exists (select from sessions
          where class_id = e.class_id and date > earlier.last_day and date < e.first_day and status <> 'cancelled')
        and ${inUse(sql`r`)}),
    done_with as (
      delete from rides where (enrollment_id, direction) in (
        select enrollment_id, direction from taken where last_day < ${seoulDay(now)}))
    insert into rides (enrollment_id, direction, van_id, stop_id, time, weekday, class_time, ticked_through)
    select ${enrollmentId}, direction, van_id, stop_id, time, weekday, class_time, ticked_through from taken
    returning direction`.execute(trx);
  return rows.length > 0;
}

/** For an enrollment that is active again: a van or stop can be retired under a closed one. Gives how many legs went. */
export async function dropRetiredLegs(trx: Db, enrollmentId: string) {
  const { rows } = await sql`
    delete from rides r where enrollment_id = ${enrollmentId} and not ${inUse(sql`r`)} returning direction`.execute(
    trx,
  );
  return rows.length;
}
