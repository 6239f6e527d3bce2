import {
  type Enrollment,
  lastDayOf,
  seatHeldUntil,
  seoulDay,
  seoulMonth,
  shiftDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';

// The caller holds the enrollment's lock, or for a new one its class's.

export async function addEnrollment(
  trx: Db,
  seat: Pick<Enrollment, 'childId' | 'classId' | 'startMonth'> & {
    firstDay: string;
    offered?: boolean;
  },
  now: Date,
) {
  const { id } = await trx
    .insertInto('enrollments')
    .values({
      ...seat,
      status: 'pending',
      seatHeldUntil: seatHeldUntil(now),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

const enrollment = (trx: Db, id: string) =>
  trx.updateTable('enrollments').where('id', '=', id);

/** Null lets it go on. */
export const storeEndMonth = (trx: Db, id: string, endMonth: string | null) =>
  enrollment(trx, id)
    .set({ endMonth, lastDay: endMonth && lastDayOf(endMonth) })
    .execute();

/** The end that the branch has set, which the family cannot put off. */
export const storeBranchEndMonth = (
  trx: Db,
  id: string,
  branchEndMonth: string | null,
) => enrollment(trx, id).set({ branchEndMonth }).execute();

export const closeEnrollment = (
  trx: Db,
  id: string,
  status: 'cancelled' | 'ended',
  lastDay: string,
) => enrollment(trx, id).set({ status, lastDay, endMonth: null }).execute();

export const storeBeforeEnding = (trx: Db, id: string, before: object) =>
  enrollment(trx, id)
    .set({ beforeEnding: JSON.stringify(before) })
    .execute();

const BEFORE_ENDING_DAYS = 31;

export async function forgetBeforeEndings({ db, clock }: Context) {
  await sql`update enrollments set before_ending = null where before_ending is not null
    and last_day < ${shiftDay(seoulDay(clock.now()), -BEFORE_ENDING_DAYS)}`.execute(
    db,
  );
}

/** The caller holds the class's lock too. */
export const reopenEnrollment = (
  trx: Db,
  id: string,
  { endMonth, lastDay }: Record<'endMonth' | 'lastDay', string | null>,
) =>
  enrollment(trx, id)
    .set({ status: 'active', endMonth, lastDay, beforeEnding: null })
    .execute();

/** One that the child has moved out of ends with its last day, which may be in the middle of that month. */
export const pastEndMonth = (now: Date) =>
  sql<boolean>`status = 'active' and end_month <= ${seoulMonth(now)}
    and (end_month < ${seoulMonth(now)} or last_day < ${seoulDay(now)})`;

export const endIfFinished = (trx: Db, id: string, now: Date) =>
  enrollment(trx, id)
    .set({ status: 'ended' })
    .where(pastEndMonth(now))
    .execute();

/** False if the family had been reminded of this unpaid seat already. */
export const noteReminder = async (trx: Db, id: string) =>
  Boolean(
    await enrollment(trx, id)
      .set({ reminded: true })
      .where('reminded', 'is', false)
      .returning('id')
      .executeTakeFirst(),
  );
