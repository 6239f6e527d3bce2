import { seoulDay, shiftDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { notify, payersOf } from '../../notices/notify';
import { cameByVan } from '../../services/absences/records';
import { lockSessions } from '../../services/classes/sessions';
import { storeLine } from '../../services/enrollment/waitlist';
import { unresolved } from '../../services/tuition/invoices';
import { closeSeat, lockedEnrollment } from '../enrollment/release';
import { aboutPupil } from './tell';

/** The family has neither paid for the seat `e`, nor said that it has, nor come or boarded the van. */
const untouched = sql<boolean>`e.status = 'pending'
  and not exists (select from invoices i where enrollment_id = e.id and (${unresolved}
    or exists (select from payments where invoice_id = i.id and status = 'succeeded')))
  and not exists (select from sessions s left join attendance a on a.session_id = s.id and a.child_id = e.child_id
    where s.class_id = e.class_id and s.date >= e.first_day and (a.status = 'present' or ${cameByVan(sql`e.child_id`)}))`;

const offersIn = (trx: Db, classId: string) =>
  trx
    .selectFrom('enrollments as e')
    .where('e.classId', '=', classId)
    .where('e.offered', 'is', true);

/** How many seats a class has ever offered to its line. */
export const countOffers = async (trx: Db, classId: string) =>
  (await offersIn(trx, classId).select('e.id').execute()).length;

/** Takes back a locked class's latest untouched offer, and gives the name of the child who then waits again. */
export async function withdrawOffer(
  context: Context,
  trx: Db,
  classId: string,
) {
  const today = seoulDay(context.clock.now());
  const latest = () =>
    offersIn(trx, classId)
      .select('e.id')
      .where(untouched)
      .orderBy('e.createdAt', 'desc')
      .executeTakeFirst();
  const offer = await latest();
  if (!offer) return null;
  const seat = await lockedEnrollment(trx, offer.id);
  await lockSessions(trx, sql`s.class_id = ${classId} and s.date = ${today}`);
  // It may have been paid, or its child have come, while those locks were awaited.
  if ((await latest())?.id !== seat.id) return null;

  // Today's seat goes back too, even if the class has begun.
  await closeSeat(context, trx, seat, 'cancelled', shiftDay(today, -1));
  await storeLine(trx, classId, [seat.childId]);
  await notify(context, trx, [
    {
      to: payersOf(seat.familyId),
      kind: 'offer_withdrawn',
      data: { ...aboutPupil(seat), enrollmentId: seat.id },
    },
  ]);
  return seat.childName;
}
