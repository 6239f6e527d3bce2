import { type RawBuilder, sql } from 'kysely';
import { absenceNoticeOf, cameByVan } from '../absences/records';

/** When a van meets the row `slot` of classes or sessions: at its start or, on the way home, its end. */
export const classTime = (direction: string, slot: string) =>
  sql.raw<string>(
    `(${slot}.start_time + case ${direction} when 'home' then ${slot}.duration_min else 0 end * interval '1 minute')`,
  );

export const classEnd = (slot: string) => classTime("'home'", slot);

/** A time in the API's form, even inside JSON. */
export const clockTime = (time: RawBuilder<unknown>) =>
  sql`left((${time})::text, 5)`;

/** Whether that moment of `sessions s` is still to come. */
export const stillAhead = (direction: string, now: Date) =>
  sql`(s.date + ${classTime(direction, 's')}) at time zone 'Asia/Seoul' > ${now}`;

/** Whether the tick of `attendance a` is as no person has set it. */
export const untouchedTick = sql`a.shuttle_revision = a.cleared_revision`;

/**
 * Why the child of `attendance a` takes no van to or from `sessions s`, or null. This is the
 * one place for such reasons: runs, rosters, Home, alerts and the vans' records all follow it.
 * No mark takes the ride home from a child whom the van has brought.
 */
export const whyNotRiding = sql`case
  when a.status in ('absent', 'excused') and not ${cameByVan(sql`a.child_id`)} then a.status
  when a.status is null and ${absenceNoticeOf(sql`a.child_id`)} is not null then 'cant_come'
  when not a.shuttle and not (s.status = 'cancelled' and ${untouchedTick}) then 'unticked' end`;

/** The family has said that the child of `attendance a` takes none of that session's trips. */
export const skipsEveryTrip = sql`(
  select bool_and(skip.direction is not null) from trips t left join ride_skips skip using (session_id, child_id, direction)
  where (session_id, child_id) = (a.session_id, a.child_id)) is true`;

/** The reasons that hold for the one trip `t`, on its `run`. */
const whyNotThisTrip = sql`case
  when exists (select from ride_skips where (session_id, child_id, direction) = (t.session_id, t.child_id, t.direction))
    then 'announced'
  when exists (select from run_riders where (session_id, child_id, direction) = (t.session_id, t.child_id, t.direction)
    and run_id is distinct from run.id and state <> 'no_show') then 'other_van'
  when run.status = 'finished' and not exists (select from run_riders where (run_id, child_id) = (run.id, t.child_id))
    then 'too_late' end`;

/**
 * The trips `t` planned for those `sessions s` that meet a condition, each with its run's key and its
 * reason. A cancelled session keeps those of the children whom a van has brought, however late that is heard of.
 */
export const plannedTrips = (condition: RawBuilder<unknown>) => sql`
  select t.session_id, t.child_id, t.direction, t.van_id, t.stop_id, t.time, s.date,
    ${classTime('t.direction', 's')} as class_time, t.class_time <> ${classTime('t.direction', 's')} as outdated,
    run.status as run_status, coalesce(${whyNotRiding}, ${whyNotThisTrip}) as reason
  from sessions s
  cross join lateral (select * from trips where session_id = s.id offset 0) t
  cross join lateral (select * from attendance where (session_id, child_id) = (s.id, t.child_id) limit 1) a
  left join lateral (
    select id, status from runs
    where (van_id, date, direction, class_time) = (t.van_id, s.date, t.direction, ${classTime('t.direction', 's')})
    limit 1) run on true
  where (s.status <> 'cancelled' or ${cameByVan(sql`t.child_id`)}) and ${condition}`;

/** A condition on `sessions s`. */
export const heldAt = (
  branchId: string,
  firstDay: string,
  lastDay = firstDay,
) =>
  sql`s.class_id = any(array(select id from classes where branch_id = ${branchId}))
    and s.date between ${firstDay} and ${lastDay}`;

/** Whether a branch has a van in use. */
export const vansAt = (branchId: RawBuilder<unknown>) =>
  sql<boolean>`exists (select from vans where branch_id = ${branchId} and not retired)`;
