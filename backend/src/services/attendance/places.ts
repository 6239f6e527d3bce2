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
  const listedAlready = await trx
    .selectFrom('places')
    .select('childId')
    .where('sessionId', '=', session.id)
    .where('childId', '=', childId)
    .where('makeup', 'is', false)
    .executeTakeFirst();
  const closed = session.status === 'done' && now >= endOf(session);
  return listedAlready || closed ? shiftDay(today, 1) : today;
}

/** The last roster day of a child who leaves now: today only if today's class has begun for them. */
export async function lastRosterDay(
  trx: Db,
  { childId, classId }: Seat,
  now: Date,
) {
  const today = seoulDay(now);
  const session = await sessionToday(trx, classId, now);
  if (!session) return shiftDay(today, -1);
  await lock(trx, { sessions: session.id });
  const marked = await trx
    .selectFrom('attendance')
    .select('id')
    .where('sessionId', '=', session.id)
    .where('childId', '=', childId)
    .where('status', 'is not', null)
    .executeTakeFirst();
  return marked || now >= startOf(session) ? today : shiftDay(today, -1);
}

/** The last month in which a closed enrollment's class met, or null if it never did. */
export async function lastMonthMet(trx: Db, enrollmentId: string) {
  const { rows } = await sql<{ month: string | null }>`
    select to_char(max(s.date), 'YYYY-MM') as month
    from enrollments e
    join sessions s on s.class_id = e.class_id and s.date between e.first_day and e.last_day
    where e.id = ${enrollmentId} and s.status <> 'cancelled'`.execute(trx);
  return rows[0]?.month ?? null;
}

/** Drops a child's shuttle ticks and advance marks at coming sessions where they have lost their place. */
export async function releaseLostPlaces(trx: Db, childId: string, now: Date) {
  await sql`
    delete from attendance a using sessions s
    where s.id = a.session_id and a.child_id = ${childId} and s.date >= ${seoulDay(now)}
      and not exists (select from places p where p.session_id = s.id and p.child_id = ${childId})`.execute(
    trx,
  );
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

/** Keeps today's session "done" exactly when everyone is marked, after its roster has changed. */
export async function refreshProgress(trx: Db, classId: string, now: Date) {
  const session = await sessionToday(trx, classId, now);
  if (session) await storeProgress(trx, session.id, now);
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
