import {
  earliestEndMonth,
  type enrollmentApi,
  type EnrollmentEntry,
  formats,
  isSeated,
  monthOf,
  type Parsed,
  Problem,
  seoulDay,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { notify } from '../notices/notify';
import { cancelAutopayFor, stopAutopayPastEnd } from '../tuition/closing';
import { readEnrollment } from './history';
import {
  assertSettled,
  limitSeat,
  lockedEnrollment,
  releaseSeat,
} from './release';

async function lockedSeat(trx: Db, enrollmentId: string) {
  const entry = await lockedEnrollment(trx, enrollmentId);
  if (!isSeated(entry)) throw new Problem('enrollment_over');
  await assertSettled(trx, entry);
  return entry;
}

/** A family is told of an ending that it did not ask for itself. */
async function tellFamily(
  context: CallerContext,
  trx: Db,
  { parentId, childName, classTitle }: EnrollmentEntry,
  endMonth: string | null,
) {
  if (parentId === context.caller.id) return;
  const data = { childName, classTitle, endMonth };
  await notify(context, trx, [{ parentId, kind: 'ended_by_branch', data }]);
}

/** Nobody can go past a class's retirement, and a parent cannot go past an end that the branch has set. */
async function claimEnd(
  { caller }: CallerContext,
  trx: Db,
  { id, classId, latestEndMonth }: EnrollmentEntry,
  endMonth: string | null,
) {
  const { branchId, meetsUntil } = await trx
    .selectFrom('classes')
    .select(['branchId', 'meetsUntil'])
    .where('id', '=', classId)
    .executeTakeFirstOrThrow();
  const goesPast = (month: string | null) =>
    month && (!endMonth || endMonth > month);
  if (goesPast(meetsUntil && monthOf(meetsUntil)))
    throw new Problem('class_retired');
  if (caller.adminBranchId === branchId)
    await trx
      .updateTable('enrollments')
      .set({ branchEndMonth: endMonth })
      .where('id', '=', id)
      .execute();
  else if (goesPast(latestEndMonth)) throw new Problem('end_set_by_branch');
}

/** Makes `endMonth` the last month of classes and invoices. The caller has checked access. */
async function endEnrollmentAt(
  context: CallerContext,
  enrollmentId: string,
  endMonth: string,
) {
  const now = context.clock.now();
  await transaction(context.db, async trx => {
    const entry = await lockedSeat(trx, enrollmentId);
    if (entry.status === 'pending') throw new Problem('enrollment_unpaid');
    const earliest = earliestEndMonth(entry, seoulDay(now));
    if (endMonth < earliest)
      throw Problem.at('endMonth', 'end_too_early', {
        month: formats[context.language].monthYear(earliest),
      });
    await claimEnd(context, trx, entry, endMonth);
    await limitSeat(trx, entry, endMonth, now);
    if (endMonth !== entry.endMonth)
      await tellFamily(context, trx, entry, endMonth);
  });
  await stopAutopayPastEnd(context, enrollmentId);
}

const carryOn = (context: CallerContext, enrollmentId: string) =>
  transaction(context.db, async trx => {
    await claimEnd(context, trx, await lockedSeat(trx, enrollmentId), null);
    await trx
      .updateTable('enrollments')
      .set({ endMonth: null, lastDay: null })
      .where('id', '=', enrollmentId)
      .execute();
  });

/** Frees the seat at once. The caller has checked access. */
async function cancelEnrollmentNow(
  context: CallerContext,
  enrollmentId: string,
) {
  const { db, caller, clock } = context;
  // Checked first as well, so that a refusal leaves auto-pay running.
  await transaction(db, trx => lockedSeat(trx, enrollmentId));
  await cancelAutopayFor(context, [enrollmentId]);
  await transaction(db, async trx => {
    const entry = await lockedSeat(trx, enrollmentId);
    const byBranch = entry.status === 'active' && entry.parentId !== caller.id;
    await releaseSeat(
      trx,
      entry,
      clock.now(),
      byBranch ? 'ended' : 'cancelled',
    );
    await tellFamily(context, trx, entry, null);
  });
}

export async function setEndMonth(
  context: CallerContext,
  { id, endMonth }: Parsed<typeof enrollmentApi.setEndMonth>,
) {
  await readEnrollment(context, { id });
  await (endMonth
    ? endEnrollmentAt(context, id, endMonth)
    : carryOn(context, id));
  return readEnrollment(context, { id });
}

export async function cancelEnrollment(
  context: CallerContext,
  { id }: { id: string },
) {
  await readEnrollment(context, { id });
  await cancelEnrollmentNow(context, id);
  return readEnrollment(context, { id });
}
