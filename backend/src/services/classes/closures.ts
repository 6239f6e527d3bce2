import {
  type Closure,
  lastClosableDay,
  Problem,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import type { LockedSession } from './sessions';

export const closuresFrom = (db: Db, branchId: string, day: string) =>
  db
    .selectFrom('closures')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('lastDay', '>=', day)
    .orderBy('firstDay');

/** Holds off whatever adds a class to the branch, or adds or moves a session. */
export async function lockTimetable(trx: Db, branchId: string) {
  await lock(trx, { branches: branchId });
  const classes = await trx
    .selectFrom('classes')
    .select('id')
    .where('branchId', '=', branchId)
    .execute();
  await lock(trx, { classes: idsOf(classes) });
}

export async function listClosures(
  { db, clock }: CallerContext,
  { id }: { id: string },
) {
  return { items: await closuresFrom(db, id, seoulDay(clock.now())).execute() };
}

export const cancelOnClosedDays = (trx: Db, sessions: LockedSession[]) =>
  sql`
    update sessions s set status = 'cancelled', cancel_reason = closed.reason, closure_id = closed.id,
      credited = closed.credited
    from classes c join closures closed using (branch_id)
    where s.id = any(${idsOf(sessions)}) and c.id = s.class_id and s.status <> 'cancelled'
      and s.date between closed.first_day and closed.last_day`.execute(trx);

/** Locks the branch's timetable, and stores days that are within reach and not closed yet. */
export async function addClosure(
  trx: Db,
  branchId: string,
  days: Pick<Closure, 'firstDay' | 'lastDay' | 'reason' | 'credited'>,
  now: Date,
) {
  const { firstDay, lastDay } = days;
  const today = seoulDay(now);
  if (firstDay < today) throw Problem.at('firstDay', 'closure_out_of_reach');
  if (lastDay > lastClosableDay(today))
    throw Problem.at('lastDay', 'closure_out_of_reach');

  await lockTimetable(trx, branchId);
  const next = await closuresFrom(trx, branchId, firstDay).executeTakeFirst();
  if (next && next.firstDay <= lastDay)
    throw Problem.at('firstDay', 'closure_overlaps');
  return trx
    .insertInto('closures')
    .values({ branchId, ...days })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const removeClosure = (trx: Db, id: string) =>
  trx.deleteFrom('closures').where('id', '=', id).execute();
