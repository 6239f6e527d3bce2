import { type changesApi, type Parsed, Problem } from '@hoopbell/domain';
import { type Insertable, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { transaction } from '../../db/transaction';
import { notify, payersOf } from '../../notices/notify';
import { once } from '../../repeats/once';
import {
  removeChangeRequest,
  requestOfSeat,
  requestsWaitingAt,
  storeChangeDeclined,
  storeChangeRequest,
} from '../../services/enrollment/changeRequests';
import { namedEnrollments } from '../../services/tuition/invoices';
import { lockedEnrollment } from '../enrollment/release';
import { readLeaveEffects } from './leave';
import { readMoveEffects } from './move';
import { aboutPupil, tellDesk } from './tell';

type Wish = Omit<
  Insertable<Tables['changeRequests']>,
  'enrollmentId' | 'createdAt'
>;

async function ask(context: CallerContext, enrollmentId: string, wish: Wish) {
  const { id } = await once(context, async trx => {
    const { request: earlier } = await lockedEnrollment(trx, enrollmentId);
    if (earlier?.declineReason === null)
      throw new Problem('change_asked_already');
    const requestId = await storeChangeRequest(trx, {
      ...wish,
      enrollmentId,
      createdAt: context.clock.now(),
    });
    const entry = await lockedEnrollment(trx, enrollmentId);
    if (!entry.request) throw new Problem('enrollment_over');
    const { move, leave } = entry.request;
    await tellDesk(context, trx, {
      kind: 'change_asked',
      data: { ...aboutPupil(entry), enrollmentId, move, leave },
    });
    return requestId;
  });
  return { id };
}

// Each is tried first, so that a family hears at once of what no manager could grant.

export async function askToMove(
  context: CallerContext,
  { id, note, ...move }: Parsed<typeof changesApi.askToMove>,
) {
  await readMoveEffects(context, { id, ...move });
  return ask(context, id, { ...move, note });
}

export async function askForLeave(
  context: CallerContext,
  { id, note, ...months }: Parsed<typeof changesApi.askForLeave>,
) {
  await readLeaveEffects(context, { id, ...months });
  return ask(context, id, { ...months, note });
}

type Named = Parsed<typeof changesApi.withdrawRequest>;

async function lockedRequest(trx: Db, { id, requestId }: Named) {
  const entry = await lockedEnrollment(trx, id);
  if (entry.request?.id !== requestId) throw new Problem('change_request_gone');
  return { entry, request: entry.request };
}

export const withdrawChangeRequest = ({ db }: CallerContext, named: Named) =>
  transaction(db, async trx => {
    await lockedRequest(trx, named);
    await removeChangeRequest(trx, named.id);
  });

export const declineChangeRequest = (
  context: CallerContext,
  { reason, ...named }: Parsed<typeof changesApi.declineRequest>,
) =>
  transaction(context.db, async trx => {
    const { entry, request } = await lockedRequest(trx, named);
    if (request.declineReason !== null)
      throw new Problem('change_request_gone');
    await storeChangeDeclined(trx, request.id, reason);
    const data = {
      ...aboutPupil(entry),
      enrollmentId: entry.id,
      leave: request.leave !== null,
      reason,
    };
    await notify(context, trx, [
      { to: payersOf(entry.familyId), kind: 'change_declined', data },
    ]);
  });

export const listChangeRequests = async (
  { db }: CallerContext,
  { id }: { id: string },
) => ({
  items: await namedEnrollments(db)
    .select(['e.id', 'e.childId', 'e.classId', 'c.weekday', 'c.startTime'])
    .select(requestOfSeat.as('request'))
    .where(
      sql<boolean>`e.id = any(array(select r.enrollment_id from ${requestsWaitingAt(id)}))`,
    )
    .orderBy(
      sql`(select created_at from change_requests where enrollment_id = e.id), ch.name`,
    )
    .execute(),
});
