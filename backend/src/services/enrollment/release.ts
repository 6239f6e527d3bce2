import { type EnrollmentEntry, lastDayOf, Problem } from '@hoopbell/domain';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import {
  lastMonthMet,
  lastRosterDay,
  refreshProgress,
  releaseLostPlaces,
} from '../attendance/places';
import { recheckRooms } from '../news/membership';
import { hasUnresolvedPayment, voidInvoices } from '../tuition/closing';
import { enrollmentEntries } from './history';

export async function lockedEnrollment(trx: Db, id: string) {
  await lock(trx, { enrollments: id });
  return enrollmentEntries(trx)
    .where('e.id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function assertSettled(trx: Db, entry: EnrollmentEntry) {
  if (await hasUnresolvedPayment(trx, entry.id))
    throw new Problem('enrollment_unsettled', {
      values: { title: entry.classTitle },
    });
}

/** Takes a child out of a class after `endMonth`. The caller holds the enrollment's lock. */
export async function limitSeat(
  trx: Db,
  { id, childId }: EnrollmentEntry,
  endMonth: string,
  now: Date,
) {
  await trx
    .updateTable('enrollments')
    .set({ endMonth, lastDay: lastDayOf(endMonth) })
    .where('id', '=', id)
    .execute();
  await voidInvoices(trx, id, endMonth);
  await releaseLostPlaces(trx, childId, now);
}

/** Takes a child out of a class now. The caller holds the enrollment's lock and has stopped its auto-pay. */
export async function releaseSeat(
  trx: Db,
  entry: EnrollmentEntry,
  now: Date,
  status: 'cancelled' | 'ended' = 'cancelled',
) {
  await assertSettled(trx, entry);
  // A plan started since then would go on charging for a seat that is gone.
  if (entry.autopay) throw new Problem('enrollment_changed');

  const leaving = await lastRosterDay(trx, entry, now);
  const lastDay =
    entry.lastDay && entry.lastDay < leaving ? entry.lastDay : leaving;
  await trx
    .updateTable('enrollments')
    .set({ status, lastDay, endMonth: null })
    .where('id', '=', entry.id)
    .execute();
  await voidInvoices(
    trx,
    entry.id,
    entry.status === 'active' ? await lastMonthMet(trx, entry.id) : null,
  );
  await releaseLostPlaces(trx, entry.childId, now);
  await refreshProgress(trx, entry.classId, now);
  await recheckRooms(trx, entry.parentId);
}
