import {
  byChild,
  DAY,
  found,
  type Parsed,
  Problem,
  type ProblemCode,
  replayRun,
  type Run,
  type RunEvent,
  type runsApi,
  seoulInstant,
  withNamedChildren,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify } from '../../notices/notify';
import { announceRides, noticesOfEvents } from './announce';
import { classTime, heldAt } from './expected';
import { type LoadedRun, loadRuns } from './runs';

type Sent = Parsed<typeof runsApi.addEvents>;

/** Several times what two phones could tap on the largest van. */
const MAX_EVENTS = 2000;

const refusalAt = (
  code: ProblemCode,
  name: string,
  events: RunEvent[],
  refused: (event: RunEvent) => unknown,
) =>
  events.some(refused) &&
  new Problem(code, {
    fields: Object.fromEntries(
      events.flatMap((event, index) =>
        refused(event) ? [[`events.${index}.${name}`, code]] : [],
      ),
    ),
  });

/**
 * An event is a fact, so no state of the run or roster refuses it: only a child whom
 * the branch has never had, or a time yet to come. Gives the events as they are stored.
 */
async function admitted(
  trx: Db,
  run: Run,
  events: Sent['events'],
  now: Date,
): Promise<RunEvent[]> {
  const { rows } = await sql<{ childId: string; deleted: boolean }>`
    select id as child_id, deleted_at is not null as deleted from children ch
    where id = any(${events.flatMap((event: RunEvent) => event.childId ?? [])}) and exists (
      select from enrollments e join classes c on c.id = e.class_id
      where e.child_id = ch.id and c.branch_id = ${run.branchId})`.execute(trx);
  const known = byChild(rows);
  const latest =
    Math.max(now.getTime(), seoulInstant(run.date).getTime()) + 2 * DAY;
  const refusal =
    refusalAt(
      'unknown_rider',
      'childId',
      events,
      ({ childId }) => childId && !known.has(childId),
    ) ||
    refusalAt(
      'event_in_future',
      'at',
      events,
      ({ at }) => Date.parse(at) > latest,
    );
  if (refusal) throw refusal;

  return events.map((event: RunEvent) => ({
    ...event,
    at: new Date(event.at).toISOString(),
    ...(known.get(event.childId ?? '')?.deleted && { metBy: undefined }),
  }));
}

/** Rewrites what a locked run's events say of it and of each child. */
async function storeOutcome(trx: Db, run: LoadedRun, events: RunEvent[]) {
  const { id, branchId, date, direction } = run;
  const { status, riders } = replayRun(
    withNamedChildren(run.riders, events),
    events,
  );

  // A child boarded on the spot belongs to whichever of their classes is nearest to the run.
  const nearestSession = sql`(
    select s.id from places p join sessions s on s.id = p.session_id
    where p.child_id = "childId" and ${heldAt(branchId, date)}
    order by abs(extract(epoch from ${classTime('r.direction', 's')} - r.class_time)) limit 1)`;

  await trx.updateTable('runs').set({ status }).where('id', '=', id).execute();
  await trx.deleteFrom('runRiders').where('runId', '=', id).execute();
  await sql`
    insert into run_riders (run_id, child_id, date, direction, session_id, stop_id, time, state, at, boarded_at, not_met_at, met_by)
    select r.id, "childId", r.date, ${direction}, coalesce("rodeFor", ${nearestSession}), "stopId", time,
      state, at, "boardedAt", "notMetAt", "metBy"
    from runs r, jsonb_to_recordset(${JSON.stringify(riders.filter(rider => rider.at))}) as rider(
      "childId" uuid, "rodeFor" uuid, "stopId" uuid, time time, state text,
      at timestamptz, "boardedAt" timestamptz, "notMetAt" timestamptz, "metBy" text)
    where r.id = ${id}`.execute(trx);
}

/** Adds events that a locked run does not have yet. */
export async function storeRunEvents(
  trx: Db,
  run: LoadedRun,
  events: RunEvent[],
  sentBy: string,
  now: Date,
) {
  await sql`
    insert into run_events (run_id, id, event, child_id, sent_by, received_at)
    select ${run.id}, event->>'id', event, (event->>'childId')::uuid, ${sentBy}, ${now}
    from jsonb_array_elements(${JSON.stringify(events)}) event`.execute(trx);
  await storeOutcome(trx, run, [...run.events, ...events]);
}

export const addRunEvents = (context: CallerContext, { id, events }: Sent) =>
  transaction(context.db, async trx => {
    const now = context.clock.now();
    const branchId = found(context.scope.branchId);
    await lock(trx, { runs: id });
    const { date } = await trx
      .selectFrom('runs')
      .select('date')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const load = async () =>
      found((await loadRuns(trx, branchId, date, id))[0]);

    const before = await load();
    const seen = new Set(idsOf(before.events));
    const fresh = (await admitted(trx, before, events, now)).filter(
      event => !seen.has(event.id) && seen.add(event.id),
    );
    if (fresh.length === 0) return before;
    if (seen.size > MAX_EVENTS) throw new Problem('too_many_events');

    await storeRunEvents(trx, before, fresh, context.caller.id, now);
    const after = await load();
    await notify(context, trx, noticesOfEvents(before, after));
    await announceRides(trx, branchId);
    return after;
  });
