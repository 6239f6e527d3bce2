import {
  endOf,
  type Enrollment,
  firstDayOf,
  progressOf,
  seoulDay,
  shiftDay,
  startOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { publish, topic } from '../../db/publish';
import { cameByVan } from '../absences/records';
import { loadRoster } from './roster';

// What joining and leaving a class do to rosters. None of it changes a past one.

type Seat = Pick<Enrollment, 'childId' | 'classId'>;

const sessionToday = (trx: Db, classId: string, now: Date) =>
  trx
    .selectFrom('sessions')
    .selectAll()
    .where('classId', '=', classId)
    .where('date', '=', seoulDay(now))
    .executeTakeFirst();

/** The first day on which a new enrollment puts the child on the roster. */
export async function firstRosterDay(
  trx: Db,
  { childId, classId, startMonth }: Seat & { startMonth: string },
  now: Date,
) {
  const today = seoulDay(now);
  if (firstDayOf(startMonth) > today) return firstDayOf(startMonth);
  const session = await sessionToday(trx, classId, now);
  if (!session) return today;
  // A child who left once the class had begun is still on its roster, and fills that seat for today.
  const { noRoom } = await trx
    .selectFrom('places')
    .select(
      sql<
        boolean | null
      >`bool_or(child_id = ${childId}) or count(*) >= (select capacity from classes where id = ${classId})`.as(
        'noRoom',
      ),
    )
    .where('sessionId', '=', session.id)
    .where('makeup', 'is', false)
    .executeTakeFirstOrThrow();
  const closed = session.status === 'done' && now >= endOf(session);
  return noRoom || closed ? shiftDay(today, 1) : today;
}

/**
 * The last roster day of a child who leaves now: today only if today's class has begun for them.
 * It has for one whom the van has picked up, who must still be looked for and taken home.
 */
export async function lastRosterDay(
  trx: Db,
  { childId, classId }: Seat,
  now: Date,
) {
  const today = seoulDay(now);
  const session = await sessionToday(trx, classId, now);
  if (!session) return shiftDay(today, -1);
  await lock(trx, { sessions: session.id });
  const begun = await trx
    .selectFrom('sessions as s')
    .select('s.id')
    .where('s.id', '=', session.id)
    .where(
      sql<boolean>`(${cameByVan(sql.val(childId))} or exists (
        select from attendance where session_id = s.id and child_id = ${childId} and status is not null))`,
    )
    .executeTakeFirst();
  return begun || now >= startOf(session) ? today : shiftDay(today, -1);
}

async function storeProgress(trx: Db, sessionId: string, now: Date) {
  await lock(trx, { sessions: sessionId });
  const { session, items } = await loadRoster(trx, sessionId);
  await trx
    .updateTable('sessions')
    .set({ status: progressOf(items, session.date, seoulDay(now)) })
    .where('id', '=', sessionId)
    .where('status', '<>', 'cancelled')
    .execute();
}

/**
 * Follows a change in who belongs to a class: today's session stays "done"
 * exactly when everyone is marked, and the rosters open on coaches' phones reload.
 */
export async function refreshProgress(trx: Db, classId: string, now: Date) {
  const today = seoulDay(now);
  const next = await trx
    .selectFrom('sessions')
    .innerJoin('classes', 'classes.id', 'sessions.classId')
    .select(['sessions.id', 'sessions.date', 'classes.branchId'])
    .where('sessions.classId', '=', classId)
    .where('sessions.date', '>=', today)
    .orderBy('sessions.date')
    .limit(1)
    .executeTakeFirst();
  if (!next) return;
  if (next.date === today) await storeProgress(trx, next.id, now);
  await publish(trx, [topic.staff(next.branchId)], {
    type: 'roster',
    sessionId: next.id,
  });
}

/** Longer than any downtime, so that the sweep need not reread years of unmarked sessions. */
const CATCH_UP_DAYS = 30;

/** Where everyone was excused beforehand, no save on the day will make the session done. */
export async function finishExcusedSessions({ db, clock }: Context) {
  const now = clock.now();
  const today = seoulDay(now);
  const { rows } = await sql<{ id: string }>`
    select id from sessions s
    where status = 'scheduled' and date between ${shiftDay(today, -CATCH_UP_DAYS)} and ${today} and (
      select bool_and(a.status is not null) from places p
      left join attendance a using (session_id, child_id)
      where p.session_id = s.id)`.execute(db);
  for (const { id } of rows)
    await transaction(db, trx => storeProgress(trx, id, now));
}

/** For sessions that are about to be removed. */
export const removeRosters = (trx: Db, sessionIds: string[]) =>
  sql`
    with marks as (delete from attendance where session_id = any(${sessionIds}))
    delete from roster_events where session_id = any(${sessionIds})`.execute(
    trx,
  );
