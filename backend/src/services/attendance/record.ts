import {
  type AttendanceMethod,
  byChild,
  progressOf,
  type Roster,
  type RosterChange,
  seoulDay,
  withChanges,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { publish, topic } from '../../realtime/publish';
import { withdrawCorrected } from '../makeups/release';
import { notify } from '../notices/notify';

interface Entry {
  method: AttendanceMethod;
  changes: RosterChange[];
  idempotencyKey?: string;
  requestHash?: string;
}

/**
 * Writes a save or a scan to a locked roster, with its history, the session's
 * progress and the parents' notices, and returns the roster as it now stands.
 */
export async function record(
  context: CallerContext,
  trx: Db,
  { session, items }: Roster,
  entry: Entry,
): Promise<Roster> {
  const { caller, clock } = context;
  const now = clock.now();
  await trx
    .insertInto('rosterEvents')
    .values({
      ...entry,
      changes: JSON.stringify(entry.changes),
      sessionId: session.id,
      actorId: caller.id,
      createdAt: now,
    })
    .execute();
  if (entry.changes.length === 0) return { session, items };

  const changes = byChild(entry.changes);
  const updated = withChanges(items, entry.changes);
  const written = updated
    .filter(row => changes.has(row.childId))
    .map(({ childId, status, shuttle }) => ({
      childId,
      status,
      shuttle,
      marked: Boolean(changes.get(childId)?.status),
    }));

  const { rows: children } = await sql<{
    childId: string;
    childName: string;
    parentId: string;
  }>`
    with stored as (
      insert into attendance as a (session_id, child_id, status, shuttle, method, marked_by, marked_at, scanned_at)
      select ${session.id}, "childId", status, shuttle,
        case when marked then ${entry.method} end,
        case when marked then ${caller.id}::uuid end,
        case when marked then ${now}::timestamptz end,
        ${entry.method === 'qr' ? now : null}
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
    select id as child_id, name as child_name, parent_id
    from children where id = any(array(select child_id from stored))`.execute(
    trx,
  );

  const progress = progressOf(updated, session.date, seoulDay(now));
  if (progress !== session.status) {
    await trx
      .updateTable('sessions')
      .set({ status: progress })
      .where('id', '=', session.id)
      .execute();
  }

  await notify(
    context,
    trx,
    children.flatMap(({ parentId, ...child }) => {
      const change = changes.get(child.childId);
      // A scan of a child already marked present changes nothing worth telling.
      const status =
        change?.status?.to === change?.status?.from
          ? undefined
          : change?.status?.to;
      const shuttle = change?.shuttle?.to;
      if (status === undefined && shuttle === undefined) return [];
      const data = {
        ...child,
        title: session.title,
        date: session.date,
        status,
        shuttle,
      };
      return [{ parentId, kind: 'attendance_changed' as const, data }];
    }),
  );
  if (entry.changes.some(change => change.status?.from === 'absent'))
    await withdrawCorrected(context, trx, [session.id]);
  await publish(trx, [topic.staff(session.branchId)], {
    type: 'roster',
    sessionId: session.id,
  });
  return { session: { ...session, status: progress }, items: updated };
}
