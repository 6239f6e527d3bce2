import {
  type AttendanceMethod,
  byChild,
  found,
  progressOf,
  type Roster,
  type RosterChange,
  seoulDay,
  withChanges,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import type { RequestMark } from '../../db/tables/columns';
import { broadcasts, topic } from '../../realtime/publish';
import { withdrawCorrected } from '../makeups/release';
import { type NewNotice, notify } from '../notices/notify';

interface Entry extends Partial<RequestMark> {
  method: AttendanceMethod;
  changes: RosterChange[];
}

interface ChangedChild {
  childId: string;
  childName: string;
  parentId: string;
}

/** Stores the changed rows, the history and the session's progress in one statement, and tells the staff. */
async function store(
  { caller, clock }: CallerContext,
  trx: Db,
  { session, items }: Roster,
  { method, changes, idempotencyKey, requestHash }: Entry,
) {
  const now = clock.now();
  const changed = byChild(changes);
  const written = items
    .filter(row => changed.has(row.childId))
    .map(({ childId, status, shuttle }) => ({
      childId,
      status,
      shuttle,
      marked: Boolean(changed.get(childId)?.status),
    }));
  const staffTold = broadcasts([topic.staff(session.branchId)], {
    type: 'roster',
    sessionId: session.id,
  });

  const { rows } = await sql<{ children: ChangedChild[] | null }>`
    with history as (
      insert into roster_events (session_id, actor_id, method, changes, idempotency_key, request_hash, created_at)
      values (${session.id}, ${caller.id}, ${method}, ${JSON.stringify(changes)}, ${idempotencyKey}, ${requestHash}, ${now})),
    progress as (
      update sessions set status = ${session.status} where id = ${session.id} and status <> ${session.status}),
    stored as (
      insert into attendance as a (session_id, child_id, status, shuttle, method, marked_by, marked_at, scanned_at)
      select ${session.id}, "childId", status, shuttle,
        case when marked then ${method} end,
        case when marked then ${caller.id}::uuid end,
        case when marked then ${now}::timestamptz end,
        ${method === 'qr' ? now : null}
      from json_to_recordset(${JSON.stringify(written)})
        as written("childId" uuid, status text, shuttle boolean, marked boolean)
      on conflict (session_id, child_id) do update set
        status = excluded.status,
        shuttle = excluded.shuttle,
        method = coalesce(excluded.method, a.method),
        marked_by = coalesce(excluded.marked_by, a.marked_by),
        marked_at = coalesce(excluded.marked_at, a.marked_at),
        scanned_at = coalesce(excluded.scanned_at, a.scanned_at)
      returning child_id)
    select json_agg(child) as children, (${staffTold}) from (
      select id as "childId", name as "childName", parent_id as "parentId"
      from children where id = any(array(select child_id from stored))) child`.execute(
    trx,
  );
  return found(rows[0]).children ?? [];
}

function noticesOf(
  { title, date }: Roster['session'],
  changes: RosterChange[],
  children: ChangedChild[],
) {
  const changed = byChild(changes);
  return children.flatMap(({ parentId, childId, childName }): NewNotice[] => {
    const change = changed.get(childId);
    // A scan of a child already marked present changes nothing worth telling.
    const status =
      change?.status?.to === change?.status?.from
        ? undefined
        : change?.status?.to;
    const shuttle = change?.shuttle?.to;
    if (status === undefined && shuttle === undefined) return [];
    return [
      {
        parentId,
        kind: 'attendance_changed',
        data: { childId, childName, title, date, status, shuttle },
      },
    ];
  });
}

/** Writes a save or a scan to a locked roster, with all that follows from it, and returns the roster as it now stands. */
export async function record(
  context: CallerContext,
  trx: Db,
  before: Roster,
  entry: Entry,
): Promise<Roster> {
  const items = withChanges(before.items, entry.changes);
  const today = seoulDay(context.clock.now());
  const session = {
    ...before.session,
    status: progressOf(items, before.session.date, today),
  } as const;

  const children = await store(context, trx, { session, items }, entry);
  await notify(context, trx, noticesOf(session, entry.changes, children));
  if (entry.changes.some(change => change.status?.from === 'absent'))
    await withdrawCorrected(context, trx, [session.id]);
  return { session, items };
}
