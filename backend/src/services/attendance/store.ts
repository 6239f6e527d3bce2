import {
  type AttendanceMethod,
  byChild,
  found,
  type Roster,
  type RosterChange,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { broadcasts, topic } from '../../db/publish';
import { sharedStatement } from '../../db/sharedTransaction';
import { type NewNotice, notifying } from '../../notices/notify';

export interface Entry {
  method: AttendanceMethod;
  changes: RosterChange[];
}

/** A makeup that was asked for an absence from the session. */
export interface MakeupAsked {
  childId: string;
  withdrawn: boolean;
}

interface Saving extends Entry {
  context: CallerContext;
  /** As it is to stand. */
  roster: Roster;
  notices: NewNotice[];
  now: Date;
}

function entryOf({ context, roster, method, changes, now }: Saving) {
  return {
    sessionId: roster.session.id,
    progress: roster.session.status,
    actorId: context.caller.id,
    method,
    changes,
    at: now,
  };
}

function rowsOf({ roster, changes }: Saving, turn: number) {
  const changed = byChild(changes);
  return roster.items
    .filter(row => changed.has(row.childId))
    .map(({ childId, status, shuttle, lateScanAt }) => ({
      turn,
      childId,
      status,
      shuttle,
      marked: Boolean(changed.get(childId)?.status),
      ticked: Boolean(changed.get(childId)?.shuttle),
      late: lateScanAt !== null,
    }));
}

/** Stores the changed rows, the history, the sessions' progress and the notices in one statement, and tells the staff. */
export const store = sharedStatement(async (trx, saves: readonly Saving[]) => {
  const entries = saves.map((save, turn) => ({ turn, ...entryOf(save) }));
  const staffTold = broadcasts(
    saves.map(({ roster: { session } }) => ({
      topics: [topic.staff(session.branchId)],
      event: { type: 'roster', sessionId: session.id },
    })),
  );
  const told = notifying(
    found(saves[0]).context,
    saves.flatMap(save => save.notices),
  );

  const { rows } = await sql<{
    noticeIds: number[];
    saved: { revision: number; makeups: MakeupAsked[] }[];
  }>`
    with entry as (
      select * from json_to_recordset(${JSON.stringify(entries)})
        as entry(turn int, "sessionId" uuid, progress text, "actorId" uuid, method text, changes json, at timestamptz)),
    history as (
      insert into roster_events (session_id, actor_id, method, changes, created_at)
      select "sessionId", "actorId", method, changes, at from entry
      returning id as revision, session_id as "sessionId"),
    progress as (
      update sessions set status = (select progress from entry where "sessionId" = id)
      where id = any(array(select "sessionId" from entry))
        and status <> (select progress from entry where "sessionId" = id)),
    stored as (
      insert into attendance as a (session_id, child_id, status, shuttle, method, marked_by, marked_at, scanned_at,
        late_scan, status_revision, shuttle_revision)
      select "sessionId", "childId", status, shuttle,
        case when marked then method end,
        case when marked then "actorId" end,
        case when marked then at end,
        case when method = 'qr' then at end, late,
        case when marked then revision else 0 end,
        case when ticked then revision else 0 end
      from entry join history using ("sessionId")
      join json_to_recordset(${JSON.stringify(saves.flatMap(rowsOf))})
        as written(turn int, "childId" uuid, status text, shuttle boolean, marked boolean, ticked boolean, late boolean)
        using (turn)
      on conflict (session_id, child_id) do update set
        status = excluded.status,
        shuttle = excluded.shuttle,
        method = coalesce(excluded.method, a.method),
        marked_by = coalesce(excluded.marked_by, a.marked_by),
        marked_at = coalesce(excluded.marked_at, a.marked_at),
        scanned_at = coalesce(excluded.scanned_at, a.scanned_at),
        late_scan = excluded.late_scan,
        status_revision = greatest(excluded.status_revision, a.status_revision),
        shuttle_revision = greatest(excluded.shuttle_revision, a.shuttle_revision)),
    ${told.insert}
    select (${staffTold}), ${told.columns},
      (select json_agg(json_build_object('revision', revision, 'makeups',
          (select coalesce(json_agg(json_build_object('childId', child_id, 'withdrawn', status = 'withdrawn')), '[]')
           from makeup_requests where missed_session_id = "sessionId")) order by turn)
       from entry join history using ("sessionId")) as saved`.execute(trx);
  const { noticeIds, saved } = found(rows[0]);
  await told.sendOn(trx, noticeIds);
  return saved;
});
