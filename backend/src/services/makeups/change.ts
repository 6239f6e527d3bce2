import { type Makeup, seoulDay } from '@hoopbell/domain';
import { sql, type Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import type { Tables } from '../../db/tables';
import { publish, topic } from '../../db/publish';
import { releaseLostPlaces } from '../attendance/lostDays';
import { refreshProgress } from '../attendance/places';
import { loadMakeup } from './lists';

/** What every notice about a request says. */
export const about = ({ id, childId, childName }: Makeup) => ({
  makeupId: id,
  childId,
  childName,
});

/** What a request forgets once it has a slot again. */
export const WITH_SLOT = {
  slotLost: null,
  turnedDownSessionId: null,
  turnedDownReason: null,
};

/** The session whose lock guards a request. */
const guardOf = (makeup: Makeup) =>
  makeup.targetSessionId ?? makeup.missedSessionId;

/** Locks a request and reads it again. If it has `moved` in between, the lock does not cover it. */
export async function lockMakeup(trx: Db, seen: Makeup) {
  await lock(trx, { children: seen.childId, sessions: guardOf(seen) });
  const makeup = await loadMakeup(trx, seen.id);
  return { makeup, moved: guardOf(makeup) !== guardOf(seen) };
}

/** Writes a change to a locked request, and brings the roster that it touches and the staff's screens up to date. */
export async function changeMakeup(
  { clock }: Context,
  trx: Db,
  makeup: Makeup,
  change: Updateable<Tables['makeupRequests']>,
) {
  const now = clock.now();
  const sessionId = guardOf(makeup);
  const leaves = makeup.status === 'approved';
  const joins = change.status === 'approved';
  await trx
    .updateTable('makeupRequests')
    .set({
      withdrawnFrom: null,
      ...change,
      ...(joins && { approvalNumber: sql`nextval('makeup_approvals')` }),
    })
    .where('id', '=', makeup.id)
    .execute();

  if (leaves) await releaseLostPlaces(trx, makeup.childId, now);
  if ((leaves || joins) && makeup.target?.date === seoulDay(now)) {
    const { classId } = await trx
      .selectFrom('sessions')
      .select('classId')
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow();
    await refreshProgress(trx, classId, now);
  }
  await publish(trx, [topic.staff(makeup.branchId)], {
    type: 'roster',
    sessionId,
  });
  return loadMakeup(trx, makeup.id);
}
