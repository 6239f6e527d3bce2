import {
  after,
  SEAT_HOLD_MS,
  SEAT_REMINDER_MS,
  seatHeldUntil,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { transaction } from '../../db/transaction';
import type { SweepStep } from '../../jobs/sweep';
import { notify } from '../notices/notify';
import { recheckRooms } from '../news/membership';
import { hasUnresolvedPayment } from '../tuition/closing';
import { lockedEnrollment, releaseSeat } from './release';

/** Reminds the family once, and frees the seat when its time is up. A payment under way holds both off. */
const chaseSeat = (context: Context, id: string, now: Date) =>
  transaction(context.db, async trx => {
    const entry = await lockedEnrollment(trx, id);
    if (entry.status !== 'pending' || (await hasUnresolvedPayment(trx, id)))
      return;
    const { parentId, childName, classTitle, oldestOwed } = entry;
    const until = seatHeldUntil(entry.createdAt);

    if (now >= until) {
      await releaseSeat(trx, entry, now);
      const data = { childName, classTitle };
      await notify(context, trx, [{ parentId, kind: 'seat_released', data }]);
      return;
    }
    const first = await trx
      .updateTable('enrollments')
      .set({ reminded: true })
      .where('id', '=', id)
      .where('reminded', 'is', false)
      .returning('id')
      .executeTakeFirst();
    if (!first || !oldestOwed) return;
    const data = {
      childName,
      classTitle,
      invoiceId: oldestOwed.id,
      until: until.toISOString(),
    };
    await notify(context, trx, [{ parentId, kind: 'seat_expiring', data }]);
  });

const chaseUnpaidSeats: SweepStep = async (context, stopping) => {
  const now = context.clock.now();
  const expired = after(now, -SEAT_HOLD_MS);
  const { rows } = await sql<{ id: string }>`
    select id from enrollments
    where status = 'pending' and created_at <= ${after(expired, SEAT_REMINDER_MS)}
      and (created_at <= ${expired} or not reminded)`.execute(context.db);
  for (const { id } of rows) {
    if (stopping?.aborted) return;
    await chaseSeat(context, id, now);
  }
};

const endFinishedEnrollments: SweepStep = async ({ db, clock }, stopping) => {
  const finished = sql<boolean>`status = 'active' and end_month < ${seoulMonth(clock.now())}`;
  const due = await db
    .selectFrom('enrollments')
    .select('id')
    .where(finished)
    .execute();
  for (const { id } of due) {
    if (stopping?.aborted) return;
    await transaction(db, async trx => {
      const { parentId } = await lockedEnrollment(trx, id);
      await trx
        .updateTable('enrollments')
        .set({ status: 'ended' })
        .where('id', '=', id)
        .where(finished)
        .execute();
      await recheckRooms(trx, parentId);
    });
  }
};

export const enrollmentDue = [endFinishedEnrollments, chaseUnpaidSeats];
