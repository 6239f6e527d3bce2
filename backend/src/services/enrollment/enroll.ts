import {
  type enrollmentApi,
  enrollmentBar,
  found,
  type Parsed,
  Problem,
  seoulDay,
  startMonths,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { firstRosterDay, refreshProgress } from '../attendance/places';
import { childrenOf } from '../family/children';
import { recheckRooms } from '../news/membership';
import { classesFor } from './catalog';

export async function enroll(
  context: CallerContext,
  { childId, classId, startMonth }: Parsed<typeof enrollmentApi.enroll>,
) {
  const { db, caller, clock } = context;
  const now = clock.now();

  return transaction(db, async trx => {
    await lock(trx, { children: childId, classes: classId });
    const child = found(
      await childrenOf(trx, caller.id)
        .where('id', '=', childId)
        .executeTakeFirst(),
    );
    const offer = found(
      await classesFor(trx, caller.id)
        .where('id', '=', classId)
        .executeTakeFirst(),
    );
    if (!startMonths(seoulDay(now)).includes(startMonth))
      throw Problem.at('startMonth', 'bad_start_month');
    const bar = enrollmentBar(
      child,
      offer,
      startMonth,
      offer.enrolledChildIds.includes(childId),
    );
    if (bar) throw new Problem(bar);

    const firstDay = await firstRosterDay(
      trx,
      { childId, classId, startMonth },
      now,
    );
    const enrollment = await trx
      .insertInto('enrollments')
      .values({
        childId,
        classId,
        startMonth,
        firstDay,
        status: 'pending',
        createdAt: now,
      })
      .returning([
        'id',
        'childId',
        'classId',
        'startMonth',
        'endMonth',
        'status',
        'createdAt',
      ])
      .executeTakeFirstOrThrow();
    const invoice = await trx
      .insertInto('invoices')
      .values({
        enrollmentId: enrollment.id,
        month: startMonth,
        amount: offer.monthlyFee,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await refreshProgress(trx, classId, now);
    await recheckRooms(trx, caller.id);
    return { enrollment, invoice };
  });
}
