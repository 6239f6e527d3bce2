import { type EnrollmentEntry, Problem, seoulDay } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { storeBeforeEnding } from '../../services/enrollment/records';
import {
  changedSince,
  type InvoiceState,
  invoiceStatesOf,
  refundedSinceEnding,
} from '../../services/tuition/beforeEnding';
import { countOffers } from '../term/withdrawOffer';

// What is kept of an enrollment that is ended at once, so that a mistake can be undone.

export interface BeforeEnding extends Pick<
  EnrollmentEntry,
  'endMonth' | 'lastDay' | 'autopay'
> {
  /** All of the child's. A later one may rest on the same invoices. */
  enrollmentIds: string[];
  /** If the class has made more since, the seat went to its line. */
  offers: number;
  invoices: InvoiceState[];
}

/** Runs `end`, and keeps what is needed to undo it. An unpaid seat, or one with a move ahead, is simply taken anew. */
export async function endUndoably(
  trx: Db,
  seat: EnrollmentEntry,
  end: () => Promise<void>,
) {
  const { id, childId, classId, endMonth, lastDay, autopay } = seat;
  if (seat.status !== 'active' || seat.movedTo || seat.movedFrom?.planned)
    return end();
  const enrollments = await trx
    .selectFrom('enrollments')
    .select('id')
    .where('childId', '=', childId)
    .execute();
  const offers = await countOffers(trx, classId);
  const invoices = await invoiceStatesOf(trx, childId);
  await end();
  await storeBeforeEnding(trx, id, {
    endMonth,
    lastDay,
    autopay,
    enrollmentIds: idsOf(enrollments),
    offers,
    invoices: await changedSince(trx, childId, invoices),
  } satisfies BeforeEnding);
}

const lastDayBefore = sql`coalesce((e.before_ending ->> 'lastDay')::date, 'infinity')`;

/** The ending of `e` has cost the child no lesson yet. A coach who misses them in today's class is in time. */
export const endingUndoable = (now: Date) => sql<boolean>`
  case when e.before_ending is null then false else
    ${lastDayBefore} >= ${seoulDay(now)}
    and (select active or ${lastDayBefore} <= meets_until from classes where id = e.class_id) is true
    and (select deleted_at is null from children where id = e.child_id)
    and not exists (select from sessions
      where class_id = e.class_id and date > e.last_day and date >= e.first_day and date < ${seoulDay(now)} and status <> 'cancelled')
    and e.before_ending -> 'enrollmentIds' @> (select jsonb_agg(id) from enrollments where child_id = e.child_id) end`;

export const undoableEnding = (
  db: Db,
  condition: RawBuilder<boolean>,
  now: Date,
) =>
  db
    .selectFrom('enrollments as e')
    .select([
      sql<BeforeEnding>`e.before_ending`.as('before'),
      refundedSinceEnding.as('refunded'),
    ])
    .where(condition)
    .where(endingUndoable(now))
    .executeTakeFirst();

/** A new enrollment would lose the old one's discounts, and be held only until it is paid. */
export async function assertNoEndingToUndo(
  trx: Db,
  { childId, classId }: Pick<EnrollmentEntry, 'childId' | 'classId'>,
  now: Date,
) {
  const same = sql<boolean>`e.child_id = ${childId} and e.class_id = ${classId}`;
  const ending = await undoableEnding(trx, same, now);
  if (ending && !ending.refunded) throw new Problem('undo_ending');
}
