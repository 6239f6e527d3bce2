import {
  type classesApi,
  endOf,
  found,
  type Parsed,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { isRehearsal, rehearse } from '../../db/rehearse';
import { transaction } from '../../db/transaction';
import { tellReopened } from '../../services/classes/announce';
import {
  closuresFrom,
  lockTimetable,
  removeClosure,
} from '../../services/classes/closures';
import type { LessonCredit } from '../../services/classes/creditNews';
import { lockSessions } from '../../services/classes/sessions';
import { releaseMakeupsDuring } from '../../services/makeups/displaced';
import { lockTuitionAt } from '../../services/tuition/lessonCredits';
import { assertAsShown, impactOf } from './impact';
import { putBackOn, uncredit } from './sessionSteps';

async function reopen(context: CallerContext, trx: Db, id: string) {
  const branchId = found(context.scope.branchId);
  const now = context.clock.now();
  const today = seoulDay(now);
  await lockTimetable(trx, branchId);
  const closure = found(
    await closuresFrom(trx, branchId, today)
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const closed = sql`s.closure_id = ${id}`;
  if (closure.credited) await lockTuitionAt(trx, closed);
  const coming = (await lockSessions(trx, closed)).filter(
    session => now < endOf(session),
  );

  let takenBack: LessonCredit[] = [];
  const impact = await impactOf(
    trx,
    { sessionIds: idsOf(coming) },
    async () => {
      takenBack = await uncredit(context, trx, coming);
      await putBackOn(trx, coming, now);
      await releaseMakeupsDuring(context, trx, idsOf(coming));
      await removeClosure(trx, id);
    },
  );
  const firstDay = closure.firstDay > today ? closure.firstDay : today;
  if (!isRehearsal(trx))
    await tellReopened(context, trx, { ...closure, firstDay }, takenBack);
  return impact;
}

export const readReopenImpact = (
  context: CallerContext,
  { id }: { id: string },
) => rehearse(context.db, trx => reopen(context, trx, id));

export const reopenDays = (
  context: CallerContext,
  { id, shownImpact }: Parsed<typeof classesApi.reopenDays>,
) =>
  transaction(context.db, async trx =>
    assertAsShown(await reopen(context, trx, id), shownImpact),
  );
