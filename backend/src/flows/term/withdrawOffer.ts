import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { notify, payersOf } from '../../notices/notify';
import { reopenPlace } from '../../services/enrollment/waitlist';
import { unresolved } from '../../services/tuition/invoices';
import { closeSeat, lockedEnrollment } from '../enrollment/release';
import { aboutPupil } from './tell';

/** The family has neither paid for the seat `e`, nor said that it has, nor come. */
const untouched = sql<boolean>`e.status = 'pending'
  and not exists (select from invoices i where enrollment_id = e.id and (${unresolved}
    or exists (select from payments where invoice_id = i.id and status = 'succeeded')))
  and not exists (select from sessions s join attendance a on a.session_id = s.id and a.child_id = e.child_id
    where s.class_id = e.class_id and s.date >= e.first_day and a.status = 'present')`;

/** Takes back a locked class's latest untouched offer, other than these, and gives the name of the child who then waits again. */
export async function withdrawOffer(
  context: Context,
  trx: Db,
  classId: string,
  keptIds: string[],
) {
  const latest = () =>
    trx
      .selectFrom('enrollments as e')
      .select('e.id')
      .where('e.classId', '=', classId)
      .where(sql<boolean>`e.offered and e.id <> all(${keptIds})`)
      .where(untouched)
      .orderBy('e.createdAt', 'desc')
      .executeTakeFirst();
  const offer = await latest();
  if (!offer) return null;
  const seat = await lockedEnrollment(trx, offer.id);
  // It may have been paid while its lock was awaited.
  if ((await latest())?.id !== seat.id) return null;

  await closeSeat(context, trx, seat, 'cancelled');
  await reopenPlace(trx, seat);
  await notify(context, trx, [
    {
      to: payersOf(seat.familyId),
      kind: 'offer_withdrawn',
      data: { ...aboutPupil(seat), enrollmentId: seat.id },
    },
  ]);
  return seat.childName;
}
