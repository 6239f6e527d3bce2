import { SEAT_HOLD_MS, seatHeldUntil } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';

// How long an unpaid seat is held. The caller holds the enrollment's lock.

/** When the enrollment `e` loses its seat, or null unless it is pending. */
export const seatDeadline = sql<
  string | null
>`case when e.status = 'pending' then coalesce(
  e.seat_held_until, e.created_at + ${sql.lit(SEAT_HOLD_MS)} * interval '1 millisecond') end`;

/**
 * Makes an enrollment that a payment activated pending, with seven fresh days, unless one of
 * its invoices is still paid. Gives the new deadline, or null if nothing changed.
 */
export async function holdSeatAgain(trx: Db, enrollmentId: string, now: Date) {
  const until = seatHeldUntil(now);
  const { rows } = await sql`
    update enrollments e set status = 'pending', seat_held_until = ${until}, reminded = false
    where id = ${enrollmentId} and status = 'active' and paid_in and not exists (
      select from invoices where enrollment_id = e.id and status = 'paid')
    returning id`.execute(trx);
  return rows[0] ? until : null;
}

/** Holds a pending seat at least until then. */
export async function extendSeatHold(
  trx: Db,
  enrollmentId: string,
  until: Date,
) {
  await sql`update enrollments e set seat_held_until = ${until}, reminded = false
    where id = ${enrollmentId} and ${seatDeadline} < ${until}`.execute(trx);
}

/** For seats whose month is paid. */
export const confirmSeats = (trx: Db, enrollmentIds: string[]) =>
  sql`update enrollments set status = 'active', paid_in = true where id = any(${enrollmentIds}) and status = 'pending'`.execute(
    trx,
  );

/** The enrollment `e` was given up while it still waited for its first payment. */
export const releasedUnpaid = sql<boolean>`(e.status = 'cancelled' and not e.paid_in and not e.imported and e.origin_id is null)`;
