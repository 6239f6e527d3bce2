import {
  type changesApi,
  firstDayOf,
  isOnLeave,
  isSeated,
  latestOf,
  monthOf,
  type Parsed,
  Problem,
  SEATED,
  seoulDay,
  shiftDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext, Context, SweepStep } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { rehearse } from '../../db/rehearse';
import { transaction } from '../../db/transaction';
import { once } from '../../repeats/once';
import { onLeave } from '../../seats/terms';
import { refreshProgress } from '../../services/attendance/places';
import {
  noteReturnReminder,
  shortenLeave,
} from '../../services/enrollment/leaves';
import { releaseDisplacedMakeups } from '../../services/makeups/displaced';
import { billMonthsAgain } from '../../services/tuition/leaves';
import { assertAsShown } from '../classes/impact';
import { enrollmentEntries } from '../enrollment/history';
import { lockedEnrollment } from '../enrollment/release';
import { followRegainedSeat } from '../shuttle/followRides';
import { lockTerms, withEffects } from './effects';
import { aboutPupil, tellDeskOfStaying, tellGuardians } from './tell';

// The end of a leave: early, or by itself.

type Return = Parsed<typeof changesApi.endLeaveEffects>;

async function applyReturn(
  context: CallerContext,
  trx: Db,
  { id, leaveId, backIn }: Return,
) {
  const { links, reach } = await lockTerms(trx, [id]);
  const entry = await lockedEnrollment(trx, id);
  const now = context.clock.now();
  const today = seoulDay(now);
  if (!isSeated(entry)) throw new Problem('enrollment_over');
  const leave = entry.leaves.find(each => each.id === leaveId);
  if (!leave || backIn < monthOf(today) || !isOnLeave([leave], backIn))
    throw new Problem('leave_changed');

  const backOn = latestOf(today, firstDayOf(backIn));
  const effects = await withEffects(context, trx, reach, async () => {
    await shortenLeave(trx, leaveId, backOn, today);
    await billMonthsAgain(context, trx, idsOf(links), {
      ...leave,
      firstMonth: backIn,
    });
    for (const { classId } of links.filter(isSeated)) {
      await releaseDisplacedMakeups(context, trx, classId, [entry.childId]);
      await followRegainedSeat(context, trx, {
        childId: entry.childId,
        classId,
      });
      await refreshProgress(trx, classId, now);
    }
    return { leave };
  });

  const owed = effects.invoices.reduce(
    (sum, line) => sum + line.owed - line.owedBefore,
    0,
  );
  await audit(context, trx, {
    action: 'leave.shortened',
    enrollmentId: id,
    before: { endMonth: leave.lastMonth },
    after: { firstDay: backOn },
  });
  await tellGuardians(context, trx, entry.familyId, {
    kind: 'leave_shortened',
    data: {
      ...aboutPupil(entry),
      date: backOn,
      tuition: { enrollmentId: id, owed },
    },
  });
  await tellDeskOfStaying(context, trx, entry, 'leave', backOn);
  return effects;
}

export const readEndLeaveEffects = (context: CallerContext, wanted: Return) =>
  rehearse(context.db, trx => applyReturn(context, trx, wanted));

export async function endLeave(
  context: CallerContext,
  { shownEffects, ...wanted }: Parsed<typeof changesApi.endLeave>,
) {
  await once(context, async trx => {
    assertAsShown(await applyReturn(context, trx, wanted), shownEffects);
    return wanted.leaveId;
  });
}

const REMINDER_DAYS = 7;

/** Tells the family that classes and tuition resume, unless the enrollment ends by then or another leave follows. */
async function remindOfReturn(
  context: Context,
  trx: Db,
  leave: { id: string; enrollmentId: string; lastDay: string },
) {
  const date = shiftDay(leave.lastDay, 1);
  const seat = await enrollmentEntries(trx)
    .where(
      sql<boolean>`(e.id = ${leave.enrollmentId} or e.origin_id = ${leave.enrollmentId})`,
    )
    .where(
      sql<boolean>`${date} between e.first_day and coalesce(e.last_day, 'infinity') and not ${onLeave(monthOf(date))}`,
    )
    .where('e.status', 'in', SEATED)
    .executeTakeFirst();
  if (!seat || !(await noteReturnReminder(trx, leave.id))) return;
  await tellGuardians(context, trx, seat.familyId, {
    kind: 'leave_ending',
    data: {
      ...aboutPupil(seat),
      leaveId: leave.id,
      date,
      tuition: { enrollmentId: seat.id, autopay: seat.autopay },
    },
  });
}

export const remindOfReturns: SweepStep = async (context, stopping) => {
  const today = seoulDay(context.clock.now());
  const ending = await context.db
    .selectFrom('leaves')
    .select(['id', 'enrollmentId', 'lastDay'])
    .where(sql<boolean>`not reminded`)
    // After downtime it still goes, ahead of the invoice that it explains.
    .where(eb =>
      eb.between(
        'lastDay',
        shiftDay(today, -REMINDER_DAYS),
        shiftDay(today, REMINDER_DAYS - 1),
      ),
    )
    .execute();
  for (const leave of ending) {
    if (stopping?.aborted) return;
    await transaction(context.db, trx => remindOfReturn(context, trx, leave));
  }
};
