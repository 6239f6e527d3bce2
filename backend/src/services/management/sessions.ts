import { type Mark, seoulDay, type Session } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { publish, topic } from '../../realtime/publish';
import { refreshProgress } from '../attendance/places';
import { record } from '../attendance/record';
import { loadRoster, sessionColumns } from '../attendance/roster';
import { releaseMakeupsAt } from '../makeups/release';

// The steps shared by cancelling, closing, moving and retiring.

export interface LockedSession extends Session {
  closureId: string | null;
  /** A child has arrived, so the session is taking place whatever the clock says. */
  held: boolean;
}

export const idsOf = (rows: { id: string }[]) => rows.map(row => row.id);

/** Locks and reads the sessions that meet a condition on `sessions s` and `classes c`. */
export async function lockSessions(trx: Db, condition: RawBuilder<unknown>) {
  const query = sql<LockedSession>`
    select ${sessionColumns}, s.closure_id,
      exists (select from attendance where session_id = s.id and status = 'present') as held
    from sessions s join classes c on c.id = s.class_id
    where ${condition}`;
  await lock(trx, { sessions: idsOf((await query.execute(trx)).rows) });
  return (await query.execute(trx)).rows;
}

/** Takes the riders and some kinds of mark off rosters, as a save would: in the history, and told to the family. */
export async function clearRosters(
  context: CallerContext,
  trx: Db,
  sessions: Session[],
  marks: Mark[],
) {
  const cleared = (status: Mark | null) => marks.some(mark => mark === status);
  const { rows } = await sql<{ id: string }>`
    select distinct session_id as id from attendance
    where session_id = any(${idsOf(sessions)}) and (shuttle or status = any(${marks}))`.execute(
    trx,
  );
  for (const { id } of rows) {
    const roster = await loadRoster(trx, id);
    const changes = roster.items
      .filter(row => row.shuttle || cleared(row.status))
      .map(({ childId, status, shuttle }) => ({
        childId,
        ...(cleared(status) && { status: { from: status, to: null } }),
        ...(shuttle && { shuttle: { from: true, to: false } }),
      }));
    await record(context, trx, roster, { method: 'manual', changes });
  }
}

/** Brings today's progress, and the screens of the coaches on court, up to date. */
export async function refreshToday(trx: Db, sessions: Session[], now: Date) {
  for (const { id, date, classId, branchId } of sessions) {
    if (date !== seoulDay(now)) continue;
    await refreshProgress(trx, classId, now);
    await publish(trx, [topic.staff(branchId)], {
      type: 'roster',
      sessionId: id,
    });
  }
}

/** For sessions that will not be held. Excused marks stay, since they still apply if one is restored. */
export async function vacate(
  context: CallerContext,
  trx: Db,
  sessions: Session[],
) {
  await releaseMakeupsAt(context, trx, idsOf(sessions));
  await clearRosters(context, trx, sessions, ['absent']);
}

export async function callOff(
  context: CallerContext,
  trx: Db,
  sessions: Session[],
  why: { cancelReason: string; closureId?: string },
) {
  await vacate(context, trx, sessions);
  await updateSessions(trx, sessions)
    .set({ status: 'cancelled', ...why })
    .execute();
  await refreshToday(trx, sessions, context.clock.now());
}

export async function putBackOn(trx: Db, sessions: Session[], now: Date) {
  await updateSessions(trx, sessions)
    .set({ status: 'scheduled', cancelReason: null, closureId: null })
    .execute();
  await refreshToday(trx, sessions, now);
}

export const updateSessions = (trx: Db, sessions: Session[]) =>
  trx.updateTable('sessions').where(sql<boolean>`id = any(${idsOf(sessions)})`);

/** Each child with a place at these sessions, and the first of them that they will attend. */
export const pupilsAt = (trx: Db, sessions: Session[]) =>
  trx
    .selectFrom('places as p')
    .innerJoin('sessions as s', 's.id', 'p.sessionId')
    .innerJoin('classes as c', 'c.id', 's.classId')
    .innerJoin('children as ch', 'ch.id', 'p.childId')
    .distinctOn('p.childId')
    .select([
      'ch.parentId',
      'p.childId',
      'ch.name as childName',
      'c.title',
      's.date',
      's.startTime',
    ])
    .where(sql<boolean>`p.session_id = any(${idsOf(sessions)})`)
    .where('ch.deletedAt', 'is', null)
    .orderBy(sql`p.child_id, s.status = 'cancelled', s.date`)
    .execute();
