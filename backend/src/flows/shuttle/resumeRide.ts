import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { announceRides } from '../../services/shuttle/announce';
import { usualRideOf } from '../../services/shuttle/usualRides';
import { followUsualRides } from './followRides';

/**
 * A child who is back in a class without having missed a session still expects the van,
 * so the usual ride passes to the new enrollment. The caller holds the class's lock.
 */
export async function resumeRide(trx: Db, enrollmentId: string, now: Date) {
  const { rows } = await sql`
    update rides r set enrollment_id = e.id from enrollments e, lateral (
      select id, last_day from enrollments
      where (child_id, class_id) = (e.child_id, e.class_id) and status in ('ended', 'cancelled')
        and exists (select from rides where enrollment_id = enrollments.id offset 0)
      order by last_day desc limit 1) earlier
    where e.id = ${enrollmentId} and r.enrollment_id = earlier.id
      and not exists (select from sessions
        where class_id = e.class_id and date > earlier.last_day and date < e.first_day and status <> 'cancelled')
      and not (select retired from vans where id = r.van_id)
      and not (select retired from stops where id = r.stop_id)
    returning r.direction`.execute(trx);
  if (rows.length === 0) return;
  const { classId, branchId, familyId } = await usualRideOf(trx, enrollmentId);
  await followUsualRides(trx, [classId], now);
  await announceRides(trx, branchId, familyId);
}
