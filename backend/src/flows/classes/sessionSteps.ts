import {
  hasRidden,
  type Mark,
  type RosterRow,
  seoulDay,
  type Session,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { publish, topic } from '../../db/publish';
import { refreshProgress } from '../../services/attendance/places';
import { loadRoster } from '../../services/attendance/roster';
import { noteTicksCleared } from '../../services/attendance/usualTicks';
import { updateSessions } from '../../services/classes/sessions';
import { releaseMakeupsAt } from '../../services/makeups/release';
import { dropRetiredPlans } from '../../services/shuttle/usualTrips';
import {
  creditSessions,
  lessonCreditsAt,
  revokeLessonCredits,
} from '../../services/tuition/lessonCredits';
import { record } from '../attendance/record';
import { followUsualRidesAt } from '../shuttle/followRides';

/** Takes the riders who have yet to board, and some kinds of mark, off rosters as a save would: in the history, and told to the family. */
export async function clearRosters(
  context: CallerContext,
  trx: Db,
  sessions: Session[],
  marks: Mark[],
  losesTick = (row: RosterRow) => row.shuttle && !row.trips?.some(hasRidden),
) {
  const cleared = (status: Mark | null) => marks.some(mark => mark === status);
  const { rows } = await sql<{ id: string }>`
    select distinct session_id as id from attendance
    where session_id = any(${idsOf(sessions)}) and (shuttle or status = any(${marks}))`.execute(
    trx,
  );
  const revisions = [];
  for (const { id } of rows) {
    const roster = await loadRoster(trx, id);
    const changes = roster.items
      .filter(row => losesTick(row) || cleared(row.status))
      .map(row => ({
        childId: row.childId,
        ...(cleared(row.status) && { status: { from: row.status, to: null } }),
        ...(losesTick(row) && { shuttle: { from: true, to: false } }),
      }));
    if (changes.length === 0) continue;
    const { revision } = await record(context, trx, roster, {
      method: 'manual',
      changes,
    });
    revisions.push(revision);
  }
  if (revisions.length > 0) await noteTicksCleared(trx, idsOf(rows), revisions);
}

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
