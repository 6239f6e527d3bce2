import {
  hasRidden,
  type Mark,
  type RosterChange,
  type RosterRow,
  seoulDay,
  type Session,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { publish, topic } from '../../db/publish';
import { refreshProgress } from '../../services/attendance/places';
import { loadRoster } from '../../services/attendance/roster';
import { noteTicksCleared } from '../../services/attendance/usualTicks';
import { updateSessions } from '../../services/classes/sessions';
import { releaseMakeupsAt } from '../../services/makeups/release';
import { untouchedTick } from '../../services/shuttle/expected';
import { dropRetiredPlans } from '../../services/shuttle/usualTrips';
import {
  creditSessions,
  lessonCreditsAt,
  revokeLessonCredits,
} from '../../services/tuition/lessonCredits';
import { record } from '../attendance/record';
import { followUsualRidesAt } from '../shuttle/followRides';

/**
 * Changes the rosters that have a row of `attendance` meeting a condition, as a save would: in the
 * history, and told to the family. Usual rides go on deciding the ticks that it changes.
 */
async function changeRosters(
  context: CallerContext,
  trx: Db,
  sessions: Session[],
  condition: RawBuilder<unknown>,
  changeOf: (row: RosterRow) => Omit<RosterChange, 'childId'>,
) {
  const { rows } = await sql<{ id: string }>`
    select distinct session_id as id from attendance a
    where session_id = any(${idsOf(sessions)}) and ${condition}`.execute(trx);
  const revisions = [];
  for (const { id } of rows) {
    const roster = await loadRoster(trx, id);
    const changes = roster.items
      .map(row => ({ childId: row.childId, ...changeOf(row) }))
      .filter(change => change.status ?? change.shuttle);
    if (changes.length === 0) continue;
    const { revision } = await record(context, trx, roster, {
      method: 'manual',
      changes,
    });
    revisions.push(revision);
  }
  if (revisions.length > 0) await noteTicksCleared(trx, idsOf(rows), revisions);
}

/** Takes the riders who have yet to board, and some kinds of mark, off rosters. */
export const clearRosters = (
  context: CallerContext,
  trx: Db,
  sessions: Session[],
  marks: Mark[],
  losesTick = (row: RosterRow) => row.shuttle && !row.trips?.some(hasRidden),
) =>
  changeRosters(
    context,
    trx,
    sessions,
    sql`(shuttle or status = any(${marks}))`,
    row => ({
      ...(marks.some(mark => mark === row.status) && {
        status: { from: row.status, to: null },
      }),
      ...(losesTick(row) && { shuttle: { from: true, to: false } }),
    }),
  );

/** For sessions that have moved to another day: a usual rider who was unticked was so for the old one. */
export const tickRidersAgain = (
  context: CallerContext,
  trx: Db,
  sessions: Session[],
) =>
  changeRosters(
    context,
    trx,
    sessions,
    sql`not shuttle and not ${untouchedTick}`,
    row =>
      !row.shuttle && row.trips?.some(trip => trip.planned)
        ? { shuttle: { from: false, to: true } }
        : {},
  );

/** Brings today's progress and the staff's screens up to date. One event makes a phone read everything again. */
export async function refreshToday(trx: Db, sessions: Session[], now: Date) {
  for (const { date, classId } of sessions)
    if (date === seoulDay(now)) await refreshProgress(trx, classId, now);
  const [first] = sessions;
  if (first)
    await publish(trx, [topic.staff(first.branchId)], {
      type: 'roster',
      sessionId: first.id,
    });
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
  why: { cancelReason: string; credited: boolean; closureId?: string },
) {
  await vacate(context, trx, sessions);
  await updateSessions(trx, sessions, { status: 'cancelled', ...why });
  if (why.credited) await creditSessions(context, trx, idsOf(sessions));
  await refreshToday(trx, sessions, context.clock.now());
}

/** Takes back what families were credited for these sessions, and gives it. */
export async function uncredit(
  context: CallerContext,
  trx: Db,
  sessions: Session[],
) {
  const credits = await lessonCreditsAt(trx, idsOf(sessions));
  await revokeLessonCredits(context, trx, idsOf(sessions));
  await updateSessions(trx, sessions, { credited: false });
  return credits;
}

export async function putBackOn(trx: Db, sessions: Session[], now: Date) {
  await updateSessions(trx, sessions, {
    status: 'scheduled',
    cancelReason: null,
    closureId: null,
  });
  await dropRetiredPlans(trx, idsOf(sessions));
  await followUsualRidesAt(trx, sql`s.id = any(${idsOf(sessions)})`, now);
  await refreshToday(trx, sessions, now);
}
