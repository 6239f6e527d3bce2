import {
  type DayPupil,
  distinctName,
  found,
  type Parsed,
  type RunDay,
  type runsApi,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext, Context } from '../../context';
import { namesakeOnDay } from '../../seats/namesakes';
import { classEnd, clockTime, heldAt, vansAt, whyNotRiding } from './expected';
import { loadRuns } from './runs';
import { ridesWaitingAt } from './usualRides';

/** The starts of a van that are looked through for names to offer. */
const RECENT_RUNS = 20;

const pupilColumns = (branchId: string, date: string) => sql`
  ch.id as "childId", ch.name, ${namesakeOnDay(branchId, date)} as "namesakeHint", ch.school, s.id as "sessionId", (select title from classes where id = s.class_id),
  ${clockTime(sql`s.start_time`)} as "startTime", ${clockTime(classEnd('s'))} as "endTime"`;

type Hinted<T> = T & { namesakeHint: string | null };

const toldApart = <T extends DayPupil>(pupil: Hinted<T>) => ({
  ...pupil,
  name: distinctName(pupil),
});

const unplacedAt = (branchId: string, date: string) => sql`
  select ${pupilColumns(branchId, date)}, contact.name as "parentName", contact.phone as "parentPhone"
  from sessions s,
    lateral (select * from attendance where session_id = s.id and shuttle offset 0) a,
    lateral (select * from children where id = a.child_id limit 1) ch,
    lateral (select * from family_contacts where id = ch.family_id limit 1) contact
  where ${heldAt(branchId, date)} and s.status <> 'cancelled' and ${whyNotRiding} is null
    and ${vansAt(sql.val(branchId))}
    and not exists (select from trips where (session_id, child_id) = (s.id, ch.id))`;

export async function readRunDay(
  { db, clock }: Context,
  { id, date = seoulDay(clock.now()) }: Parsed<typeof runsApi.day>,
): Promise<RunDay> {
  const around = sql<
    Omit<RunDay, 'items' | 'unplaced'> & {
      unplaced: Hinted<RunDay['unplaced'][number]>[];
    }
  >`
    select ${vansAt(sql.val(id))} as has_vans, ${ridesWaitingAt(id)} as rides_waiting,
      (select coalesce(json_agg(child order by "startTime", name), '[]') from (${unplacedAt(id, date)}) child) as unplaced,
      (select coalesce(json_agg(event || jsonb_build_object('vanId', v.id) order by event->>'at' desc), '[]')
        from vans v,
          lateral (select id from runs where van_id = v.id and status <> 'planned'
            order by date desc limit ${RECENT_RUNS}) r,
          lateral (select event from run_events where run_id = r.id and event->>'type' = 'started'
            order by event->>'at' desc limit 1) start
        where v.branch_id = ${id}) as crews,
      array(select (select name from parents where id = parent_id) from staff where branch_id = ${id} order by 1) as staff_names`;
  const [items, { rows }] = await Promise.all([
    loadRuns(db, id, date),
    around.execute(db),
  ]);
  const { unplaced, ...rest } = found(rows[0]);
  return { ...rest, items, unplaced: unplaced.map(toldApart) };
}

/** A child whom a van has carried that day can be boarded for home, even with no place left. */
export async function listPupils(
  { db, clock }: Context,
  { id, date = seoulDay(clock.now()) }: Parsed<typeof runsApi.pupils>,
) {
  const { rows } = await sql<Hinted<DayPupil>>`
    select ${pupilColumns(id, date)} from sessions s,
      lateral (
        select child_id from places where session_id = s.id
        union select child_id from run_riders where session_id = s.id and state <> 'no_show') p,
      lateral (select * from children where id = p.child_id limit 1) ch
    where ${heldAt(id, date)} and ch.deleted_at is null order by s.start_time, ch.name, ch.id`.execute(
    db,
  );
  return { items: rows.map(toldApart) };
}

export const logSharedList = (
  context: CallerContext,
  { id, date }: Parsed<typeof runsApi.listShared>,
) =>
  audit(context, context.db, {
    action: 'riders.shared',
    branchId: id,
    after: { date },
  });
