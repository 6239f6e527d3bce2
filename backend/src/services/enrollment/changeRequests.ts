import type { ChangeRequest } from '@hoopbell/domain';
import { type Insertable, sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';

// The caller holds the enrollment's lock.

/** Of the enrollment `e`, while it has its seat. */
export const requestOfSeat = sql<ChangeRequest | null>`(
  select json_build_object('id', r.id, 'note', note, 'declineReason', decline_reason,
    'move', (select json_build_object('classId', id, 'classTitle', title, 'firstDay', r.first_day) from classes where id = r.class_id),
    'leave', case when r.class_id is null then json_build_object('firstMonth', first_month, 'lastMonth', last_month) end)
  from change_requests r where r.enrollment_id = e.id and e.status in ('pending', 'active'))`;

/** The `change_requests r` that a branch has yet to answer. */
export const requestsWaitingAt = (branchId: string) => sql`change_requests r
  where r.decline_reason is null and (
    select c.branch_id from enrollments e join classes c on c.id = e.class_id
    where e.id = r.enrollment_id and e.status in ('pending', 'active')) = ${branchId}`;

export const removeChangeRequest = (trx: Db, enrollmentId: string) =>
  trx
    .deleteFrom('changeRequests')
    .where('enrollmentId', '=', enrollmentId)
    .execute();

/** Takes the place of one that was declined. */
export async function storeChangeRequest(
  trx: Db,
  request: Insertable<Tables['changeRequests']>,
) {
  await removeChangeRequest(trx, request.enrollmentId);
  const { id } = await trx
    .insertInto('changeRequests')
    .values(request)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const storeChangeDeclined = (
  trx: Db,
  id: string,
  declineReason: string,
) =>
  trx
    .updateTable('changeRequests')
    .set({ declineReason })
    .where('id', '=', id)
    .execute();

/** A move settles a wish for another class. A wish for a leave goes with the child. */
export async function passOnLeaveRequest(
  trx: Db,
  fromId: string,
  toId: string,
) {
  await sql`update change_requests set enrollment_id = ${toId} where enrollment_id = ${fromId} and class_id is null
    and not exists (select from change_requests where enrollment_id = ${toId})`.execute(
    trx,
  );
  await removeChangeRequest(trx, fromId);
}

export const eraseChangeRequests = (trx: Db, childId: string) =>
  sql`delete from change_requests where enrollment_id in (select id from enrollments where child_id = ${childId})`.execute(
    trx,
  );
