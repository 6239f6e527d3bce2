import {
  type changesApi,
  type EnrollmentEntry,
  found,
  latestOf,
  type Parsed,
  Problem,
  seoulDay,
  shiftDay,
  totalOf,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { rehearse } from '../../db/rehearse';
import { once } from '../../repeats/once';
import { assertNoClash } from '../../seats/clashes';
import { refreshProgress } from '../../services/attendance/places';
import { loadClass } from '../../services/classes/classes';
import {
  reopenEnrollment,
  storeBeforeEnding,
} from '../../services/enrollment/records';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import {
  changedSince,
  type InvoiceState,
  invoiceStatesOf,
  refundedSinceEnding,
  restoreInvoices,
} from '../../services/tuition/beforeEnding';
import { announceIssued, issueFor } from '../../services/tuition/issue';
import { moveLessonCredits } from '../../services/tuition/lessonCredits';
import { refundsOwedFor } from '../../services/tuition/refundsDue';
import { assertAsShown } from '../classes/impact';
import { followUsualRides } from '../shuttle/followRides';
import { lockTerms, withEffects } from '../term/effects';
import { claimSeats } from '../term/line';
import { aboutPupil, tellGuardians } from '../term/tell';
import { assertNoChargeInDoubt, lockedEnrollment } from './release';

interface BeforeEnding extends Pick<
  EnrollmentEntry,
  'endMonth' | 'lastDay' | 'autopay'
> {
  /** All of the child's. A later one may rest on the same invoices. */
  enrollmentIds: string[];
  invoices: InvoiceState[];
}

/** Runs `end`, and keeps what is needed to undo it. An unpaid seat, or one with a move ahead, is simply taken anew. */
export async function endUndoably(
  trx: Db,
  seat: EnrollmentEntry,
  end: () => Promise<void>,
) {
  const { id, childId, endMonth, lastDay, autopay } = seat;
  if (seat.status !== 'active' || seat.movedTo || seat.movedFrom?.planned)
    return end();
  const states = await invoiceStatesOf(trx, childId);
  await end();
  const enrollments = await trx
    .selectFrom('enrollments')
    .select('id')
    .where('childId', '=', childId)
    .execute();
  await storeBeforeEnding(trx, id, {
    endMonth,
    lastDay,
    autopay,
    enrollmentIds: idsOf(enrollments),
    invoices: await changedSince(trx, childId, states),
  } satisfies BeforeEnding);
}

/** Nothing rests on the ending of `e` yet. A coach who misses the child in today's class is in time. */
export const endingUndoable = (now: Date) => sql<boolean>`
  case when e.before_ending is null then false else
    (select active from classes where id = e.class_id)
    and (select deleted_at is null from children where id = e.child_id)
    and coalesce((e.before_ending ->> 'lastDay')::date, 'infinity') >= ${seoulDay(now)}
    and not exists (select from sessions
      where class_id = e.class_id and date > e.last_day and date >= e.first_day and date < ${seoulDay(now)} and status <> 'cancelled')
    and e.before_ending -> 'enrollmentIds' @> (select jsonb_agg(id) from enrollments where child_id = e.child_id)
    and not ${refundedSinceEnding} end`;

const undoableEnding = (db: Db, condition: RawBuilder<boolean>, now: Date) =>
  db
    .selectFrom('enrollments as e')
    .select(sql<BeforeEnding>`e.before_ending`.as('before'))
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
  if (await undoableEnding(trx, same, now)) throw new Problem('undo_ending');
}

async function takeSeatBack(
  context: CallerContext,
  trx: Db,
  seat: EnrollmentEntry,
  before: BeforeEnding,
) {
  const { id, childId, childName, classId, classTitle: title } = seat;
  const now = context.clock.now();
  if ((await loadClass(trx, classId)).seatsLeft <= 0)
    throw new Problem('old_seat_taken', { values: { childName, title } });
  await claimSeats(trx, classId, [childId], now);
  const firstDay = latestOf(
    found(seat.firstDay),
    shiftDay(found(seat.lastDay), 1),
  );
  await assertNoClash(trx, {
    childId,
    classId,
    firstDay,
    lastDay: before.lastDay,
  });
  await reopenEnrollment(trx, id, before);

  const refundOwed = await refundsOwedFor(trx, childId);
  await restoreInvoices(context, trx, before.invoices);
  await moveLessonCredits(context, trx, id, firstDay);
  await announceIssued(context, trx, await issueFor(trx, [id], now));
  await releaseDisplacedMakeups(context, trx, classId, [childId]);
  await followUsualRides(trx, [classId], now);
  await refreshProgress(trx, classId, now);
  return {
    refundWithdrawn: refundOwed - (await refundsOwedFor(trx, childId)),
    autopayStopped: before.autopay,
  };
}

async function applyUndo(context: CallerContext, trx: Db, id: string) {
  const now = context.clock.now();
  const { reach } = await lockTerms(trx, [id]);
  const ending = await undoableEnding(trx, sql`e.id = ${id}`, now);
  if (!ending) throw new Problem('ending_stands');
  const seat = await lockedEnrollment(trx, id);
  await assertNoChargeInDoubt(trx, seat);
  const effects = await withEffects(context, trx, reach, () =>
    takeSeatBack(context, trx, seat, ending.before),
  );

  await audit(context, trx, {
    action: 'ending.undone',
    enrollmentId: id,
    before: { status: seat.status, lastDay: seat.lastDay },
    after: { status: 'active' },
  });
  const { refundWithdrawn, autopayStopped } = effects;
  const { owed } = await lockedEnrollment(trx, id);
  await tellGuardians(context, trx, seat.familyId, {
    kind: 'ending_undone',
    data: {
      ...aboutPupil(seat),
      date: seoulDay(now),
      tuition: {
        enrollmentId: id,
        owed: totalOf(owed),
        refundWithdrawn,
        autopayStopped,
      },
    },
  });
  return effects;
}

export const readUndoEndingEffects = (
  context: CallerContext,
  { id }: { id: string },
) => rehearse(context.db, trx => applyUndo(context, trx, id));

export async function undoEnding(
  context: CallerContext,
  { id, shownEffects }: Parsed<typeof changesApi.undoEnding>,
) {
  await once(context, async trx => {
    assertAsShown(await applyUndo(context, trx, id), shownEffects);
    return id;
  });
}
