import {
  type classesApi,
  type Closure,
  endOf,
  found,
  type Parsed,
  Problem,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { isRehearsal, rehearse } from '../../db/rehearse';
import { transaction } from '../../db/transaction';
import { tellClosed } from '../../services/classes/announce';
import { addClosure, lockTimetable } from '../../services/classes/closures';
import { holidaysAhead } from '../../services/classes/holidays';
import { lockSessions } from '../../services/classes/sessions';
import {
  lessonCreditsAt,
  lockTuitionAt,
} from '../../services/tuition/lessonCredits';
import { assertAsShown, impactOf } from './impact';
import { callOff } from './sessionSteps';

type Days = Pick<Closure, 'firstDay' | 'lastDay' | 'reason'>;

/** Closes several ranges of days as one change. */
async function close(
  context: CallerContext,
  trx: Db,
  branchId: string,
  ranges: Days[],
  credited: boolean,
) {
  const now = context.clock.now();
  const closures: Closure[] = [];
  for (const days of ranges)
    closures.push(await addClosure(trx, branchId, { ...days, credited }, now));

  const closed = sql`c.branch_id = ${branchId} and s.date >= ${seoulDay(now)} and exists (
    select from closures where id = any(${idsOf(closures)}) and s.date between first_day and last_day)`;
  if (credited) await lockTuitionAt(trx, closed);
  // Closing in the afternoon leaves the morning's classes as they were.
  const open = (await lockSessions(trx, closed)).filter(
    session =>
      session.status !== 'cancelled' && !session.held && now < endOf(session),
  );

  const during = ({ firstDay, lastDay }: Closure) =>
    open.filter(({ date }) => firstDay <= date && date <= lastDay);

  const impact = await impactOf(trx, { sessionIds: idsOf(open) }, async () => {
    for (const closure of closures)
      await callOff(context, trx, during(closure), {
        cancelReason: closure.reason,
        closureId: closure.id,
        credited,
      });
  });
  if (!isRehearsal(trx))
    for (const closure of closures)
      await tellClosed(
        context,
        trx,
        closure,
        await lessonCreditsAt(trx, idsOf(during(closure))),
      );
  return { closures, impact };
}

export const readClosureImpact = (
  context: CallerContext,
  { id, credit, ...days }: Parsed<typeof classesApi.closureImpact>,
) =>
  rehearse(
    context.db,
    async trx =>
      (await close(context, trx, id, [{ ...days, reason: '' }], credit)).impact,
  );

export const closeDays = (
  context: CallerContext,
  { id, credit, shownImpact, ...days }: Parsed<typeof classesApi.closeDays>,
) =>
  transaction(context.db, async trx => {
    const { closures, impact } = await close(context, trx, id, [days], credit);
    assertAsShown(impact, shownImpact);
    return found(closures[0]);
  });

async function closeOnHolidays(
  context: CallerContext,
  trx: Db,
  { id, firstDays, credit }: Parsed<typeof classesApi.holidayImpact>,
) {
  await lockTimetable(trx, id);
  const offered = await holidaysAhead(
    trx,
    id,
    seoulDay(context.clock.now()),
    context.language,
  );
  const chosen = offered.filter(holiday =>
    firstDays.includes(holiday.firstDay),
  );
  if (chosen.length < new Set(firstDays).size)
    throw new Problem('not_a_holiday');
  const ranges = chosen.map(({ firstDay, lastDay, name }) => ({
    firstDay,
    lastDay,
    reason: name,
  }));
  return close(context, trx, id, ranges, credit);
}

export const readHolidayImpact = (
  context: CallerContext,
  input: Parsed<typeof classesApi.holidayImpact>,
) =>
  rehearse(
    context.db,
    async trx => (await closeOnHolidays(context, trx, input)).impact,
  );

export const closeHolidays = (
  context: CallerContext,
  input: Parsed<typeof classesApi.closeHolidays>,
) =>
  transaction(context.db, async trx => {
    const { closures, impact } = await closeOnHolidays(context, trx, input);
    assertAsShown(impact, input.shownImpact);
    return { items: closures };
  });
