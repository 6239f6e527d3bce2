import {
  after,
  type EnrollmentEntry,
  SEAT_REMINDER_MS,
  totalOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context, SweepStep } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify, payersOf, staffOf } from '../../notices/notify';
import { loadClass } from '../../services/classes/classes';
import { seatDeadline } from '../../services/enrollment/hold';
import { lockBooksOf } from '../../services/enrollment/locking';
import {
  endIfFinished,
  noteReminder,
  pastEndMonth,
} from '../../services/enrollment/records';
import { followFeeCuts } from '../../services/tuition/feeCuts';
import { paymentAwaited } from '../../services/tuition/reportHold';
import { realignSubscriptions } from '../../services/tuition/subscriptionState';
import { offerSeats } from '../term/offers';
import { endSeatNow, lockClassOf, lockedEnrollment } from './release';

async function releaseUnpaidSeat(
  context: Context,
  trx: Db,
  entry: EnrollmentEntry,
) {
  const { id, familyId, childName, classTitle } = entry;
  await endSeatNow(context, trx, entry);
  const owed = totalOf((await lockedEnrollment(trx, id)).owed);
  const data = { enrollmentId: id, childName, classTitle, owed };
  await notify(context, trx, [
    { to: payersOf(familyId), kind: 'seat_released', data },
  ]);
}

/** Reminds the family once, and frees the seat when its time is up. A payment under way holds both off. */
const chaseSeat = (context: Context, id: string, now: Date) =>
  transaction(context.db, async trx => {
    await lockClassOf(trx, id);
    const entry = await lockedEnrollment(trx, id);
    const { awaited } = await trx
      .selectNoFrom(paymentAwaited(sql.val(id), now).as('awaited'))
      .executeTakeFirstOrThrow();
    if (!entry.seatHeldUntil || awaited) return;
    const { familyId, childName, classTitle, oldestOwed } = entry;
    const until = new Date(entry.seatHeldUntil);
    if (now < after(until, -SEAT_REMINDER_MS)) return;
    if (now >= until) return releaseUnpaidSeat(context, trx, entry);

    const first = await noteReminder(trx, id);
    if (!first || !oldestOwed) return;
    const data = {
      childName,
      classTitle,
      invoiceId: oldestOwed.id,
      until: until.toISOString(),
    };
    const { branchId } = await loadClass(trx, entry.classId);
    await notify(context, trx, [
      entry.parentId
        ? { to: payersOf(familyId), kind: 'seat_expiring', data }
        : {
            to: staffOf(branchId, 'families.manage'),
            kind: 'desk_seat_expiring',
            data: { ...data, familyId, childId: entry.childId },
          },
    ]);
  });

const chaseUnpaidSeats: SweepStep = async (context, stopping) => {
  const now = context.clock.now();
  const { rows } = await sql<{ id: string }>`
    select id from enrollments e
    where status = 'pending' and ${seatDeadline} <= ${after(now, SEAT_REMINDER_MS)}
      and (${seatDeadline} <= ${now} or not reminded)`.execute(context.db);
  for (const { id } of rows) {
    if (stopping?.aborted) return;
    await chaseSeat(context, id, now);
  }
};

const endFinishedEnrollments: SweepStep = async (context, stopping) => {
  const { db, clock } = context;
  const now = clock.now();
  const due = await db
    .selectFrom('enrollments')
    .select(['id', 'classId'])
    .where(pastEndMonth(now))
    .execute();
  for (const { id, classId } of due) {
    if (stopping?.aborted) return;
    await transaction(db, async trx => {
      await lock(trx, { classes: classId });
      await lockBooksOf(trx, [id]);
      await endIfFinished(trx, id, now);
      await realignSubscriptions(trx, [id]);
      await offerSeats(context, trx, classId);
    });
  }
};

export const enrollmentDue = [
  endFinishedEnrollments,
  followFeeCuts,
  chaseUnpaidSeats,
];
