import { type EnrollmentEntry, lastDayOf, Problem } from '@hoopbell/domain';
import type { RawBuilder } from 'kysely';
import { audit } from '../../audit/audit';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { releaseLostPlaces } from '../../services/attendance/lostDays';
import { refreshProgress } from '../../services/attendance/places';
import { lockBooksOf } from '../../services/enrollment/locking';
import { passOnUnbilledMonth } from '../../services/enrollment/moves';
import {
  closeEnrollment,
  storeEndMonth,
} from '../../services/enrollment/records';
import { stopAutopay, voidInvoices } from '../../services/tuition/closing';
import { checking, unresolved } from '../../services/tuition/invoices';
import {
  closeInvoices,
  invoicesOnLeaving,
  lastDayOnLeaving,
} from '../../services/tuition/leaving';
import { markRefundsDue } from '../../services/tuition/refundsDue';
import { callOffMoveInto } from '../term/moveBack';
import { offerSeats } from '../term/offers';
import { realignSubscriptions } from '../../services/tuition/subscriptionState';
import { enrollmentEntries } from './history';

export async function lockedEnrollment(trx: Db, id: string) {
  await lockBooksOf(trx, [id]);
  return enrollmentEntries(trx)
    .where('e.id', '=', id)
    .executeTakeFirstOrThrow();
}

/** For work that may free the seat, whose class is locked first. */
export async function lockClassOf(trx: Db, id: string) {
  const seat = await trx
    .selectFrom('enrollments')
    .select('classId')
    .where('id', '=', id)
    .executeTakeFirst();
  await lock(trx, { classes: seat?.classId });
}

const refuseWhile =
  (condition: RawBuilder<boolean>) =>
  async (trx: Db, { id, classTitle }: EnrollmentEntry) => {
    const invoice = await trx
      .selectFrom('invoices as i')
      .select('id')
      .where('enrollmentId', '=', id)
      .where(condition)
      .executeTakeFirst();
    if (invoice)
      throw new Problem('enrollment_unsettled', {
        values: { title: classTitle },
      });
  };

export const assertNoChargeInDoubt = refuseWhile(checking);

/** For a parent's own actions, which also wait for the answer to a transfer that she reported. */
export const assertSettled = refuseWhile(unresolved);

export async function changeEndMonth(
  context: Context,
  trx: Db,
  entry: EnrollmentEntry,
  endMonth: string | null,
) {
  await storeEndMonth(trx, entry.id, endMonth);
  await audit(context, trx, {
    action: 'enrollment.changed',
    enrollmentId: entry.id,
    before: { endMonth: entry.endMonth },
    after: { endMonth },
  });
}

/** Takes a child out of a class after `endMonth`. Auto-pay runs on until then. The caller holds the enrollment's lock. */
export async function endSeatAfter(
  context: Context,
  trx: Db,
  entry: EnrollmentEntry,
  endMonth: string,
) {
  const now = context.clock.now();
  const lastDay = lastDayOf(endMonth);
  await changeEndMonth(context, trx, entry, endMonth);
  await voidInvoices(context, trx, entry.id, endMonth);
  const invoices = await invoicesOnLeaving(trx, entry, lastDay);
  await markRefundsDue(
    context,
    trx,
    idsOf(invoices.filter(each => each.month > endMonth && each.refundDue > 0)),
  );
  await passOnUnbilledMonth(trx, entry.id);
  await realignSubscriptions(trx, [entry.id]);
  await releaseLostPlaces(trx, entry.childId, now);
  await refreshProgress(trx, entry.classId, now);
}

/** The seat is offered to nobody. */
export async function closeSeat(
  context: Context,
  trx: Db,
  entry: EnrollmentEntry,
  status: 'cancelled' | 'ended',
  lastDay: string,
) {
  const now = context.clock.now();
  await stopAutopay(trx, [entry.id]);
  await closeEnrollment(trx, entry.id, status, lastDay);
  await audit(context, trx, {
    action: 'enrollment.ended',
    enrollmentId: entry.id,
    before: { status: entry.status },
    after: { status, lastDay },
  });
  await closeInvoices(context, trx, entry, lastDay);
  await passOnUnbilledMonth(trx, entry.id);
  await releaseLostPlaces(trx, entry.childId, now);
  await refreshProgress(trx, entry.classId, now);
}

/** Takes a child out of a class now, and gives the seat to its line. The caller holds the enrollment's lock. */
export async function endSeatNow(
  context: Context,
  trx: Db,
  entry: EnrollmentEntry,
  status: 'cancelled' | 'ended' = 'cancelled',
) {
  await lockBooksOf(trx, [entry.id]);
  await assertNoChargeInDoubt(trx, entry);

  if (!(await callOffMoveInto(context, trx, entry))) {
    const lastDay = await lastDayOnLeaving(trx, entry, context.clock.now());
    await closeSeat(context, trx, entry, status, lastDay);
  }
  await offerSeats(context, trx, entry.classId);
}
