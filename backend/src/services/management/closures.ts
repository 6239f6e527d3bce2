import {
  type Closure,
  endOf,
  found,
  lastClosableDay,
  type managementApi,
  type Parsed,
  Problem,
  SEATED,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { assertAdminOf } from '../access';
import { notify } from '../notices/notify';
import { callOff, idsOf, lockSessions, putBackOn } from './sessions';

const closuresFrom = (db: Db, branchId: string, day: string) =>
  db
    .selectFrom('closures')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('lastDay', '>=', day)
    .orderBy('firstDay');

/** Holds off whatever adds a class to the branch, or adds or moves a session. */
async function lockTimetable(trx: Db, branchId: string) {
  await lock(trx, { branches: branchId });
  const classes = await trx
    .selectFrom('classes')
    .select('id')
    .where('branchId', '=', branchId)
    .execute();
  await lock(trx, { classes: idsOf(classes) });
}

/** Every family enrolled during a closure, since a session may yet be added or moved into it. */
async function familiesDuring(
  trx: Db,
  { branchId, firstDay, lastDay, reason }: Closure,
) {
  const families = await trx
    .selectFrom('enrollments as e')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .innerJoin('branches as b', 'b.id', 'c.branchId')
    .innerJoin('children as ch', 'ch.id', 'e.childId')
    .distinctOn('ch.parentId')
    .select(['ch.parentId', 'e.childId', 'b.name as branchName'])
    .where('b.id', '=', branchId)
    .where('e.status', 'in', SEATED)
    .where('e.firstDay', '<=', lastDay)
    .where(sql`coalesce(e.last_day, 'infinity')`, '>=', firstDay)
    .execute();
  return families.map(({ parentId, ...family }) => ({
    parentId,
    data: { ...family, date: firstDay, lastDay, reason },
  }));
}

export async function listClosures(
  { db, caller, clock }: CallerContext,
  { id }: { id: string },
) {
  assertAdminOf(caller, id);
  return { items: await closuresFrom(db, id, seoulDay(clock.now())).execute() };
}

export const closeDays = (
  context: CallerContext,
  { id: branchId, ...days }: Parsed<typeof managementApi.closeDays>,
) =>
  transaction(context.db, async trx => {
    assertAdminOf(context.caller, branchId);
    const { firstDay, lastDay, reason } = days;
    const now = context.clock.now();
    const today = seoulDay(now);
    if (firstDay < today) throw Problem.at('firstDay', 'closure_out_of_reach');
    if (lastDay > lastClosableDay(today))
      throw Problem.at('lastDay', 'closure_out_of_reach');

    await lockTimetable(trx, branchId);
    const next = await closuresFrom(trx, branchId, firstDay).executeTakeFirst();
    if (next && next.firstDay <= lastDay)
      throw Problem.at('firstDay', 'closure_overlaps');
    const closure = await trx
      .insertInto('closures')
      .values({ branchId, ...days })
      .returningAll()
      .executeTakeFirstOrThrow();

    const sessions = await lockSessions(
      trx,
      sql`c.branch_id = ${branchId} and s.date between ${firstDay} and ${lastDay}`,
    );
    // Closing in the afternoon leaves the morning's classes as they were.
    const open = sessions.filter(
      session =>
        session.status !== 'cancelled' && !session.held && now < endOf(session),
    );
    await callOff(context, trx, open, {
      cancelReason: reason,
      closureId: closure.id,
    });
    const families = await familiesDuring(trx, closure);
    await notify(
      context,
      trx,
      families.map(family => ({ ...family, kind: 'days_closed' })),
    );
    return closure;
  });

export const reopenDays = (context: CallerContext, { id }: { id: string }) =>
  transaction(context.db, async trx => {
    const branchId = found(context.caller.adminBranchId);
    const now = context.clock.now();
    const today = seoulDay(now);
    await lockTimetable(trx, branchId);
    const closure = found(
      await closuresFrom(trx, branchId, today)
        .where('id', '=', id)
        .executeTakeFirst(),
    );

    const sessions = await lockSessions(trx, sql`s.closure_id = ${id}`);
    const coming = sessions.filter(session => now < endOf(session));
    await putBackOn(trx, coming, now);
    await trx.deleteFrom('closures').where('id', '=', id).execute();

    const firstDay = closure.firstDay > today ? closure.firstDay : today;
    const families = await familiesDuring(trx, { ...closure, firstDay });
    await notify(
      context,
      trx,
      families.map(family => ({ ...family, kind: 'days_reopened' })),
    );
  });
