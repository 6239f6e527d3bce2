import {
  type ComingSession,
  seoulDay,
  shiftDay,
  startOf,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { instantText } from '../../db/packedRows';

/** Whether a child is on the van to `sessions s`, or has got off it. */
export const cameByVan = (childId: RawBuilder<unknown>) => sql`exists (
  select from run_riders rider where (rider.session_id, rider.child_id) = (s.id, ${childId})
    and rider.direction = 'to_class' and rider.state in ('aboard', 'got_off'))`;

/**
 * What a child's family has said of `sessions s`, as the API's `absenceNotice`. It is void for a
 * child who boards the van after all, who would otherwise be left without a ride home.
 */
export const absenceNoticeOf = (childId: RawBuilder<unknown>) => sql`(
  select json_build_object('reason', told.reason, 'at', ${instantText(sql`told.created_at`)})
  from absence_notices told
  where told.child_id = ${childId} and told.date = s.date and coalesce(told.session_id, s.id) = s.id
    -- The session's own notice outranks the day's. An order would cost a sort for each child of a roster.
    and (told.session_id is not null or not exists (
      select from absence_notices own where (own.child_id, own.date, own.session_id) = (told.child_id, s.date, s.id) offset 0))
    and not ${cameByVan(sql`told.child_id`)})`;

export type ComingPlace = ComingSession & {
  branchId: string;
  cameByVan: boolean;
};

/** A child's sessions that are still to begin, soonest first. */
export async function comingPlaces(db: Db, childId: string, now: Date) {
  const { rows } = await sql<ComingPlace>`
    select p.session_id, s.date, s.start_time, c.title, c.branch_id, p.makeup,
      ${absenceNoticeOf(sql`p.child_id`)} as absence_notice, ${cameByVan(sql`p.child_id`)} as came_by_van
    from places p join sessions s on s.id = p.session_id join classes c on c.id = s.class_id
    where p.child_id = ${childId} and p.date >= ${seoulDay(now)} and s.status <> 'cancelled'
    order by s.date, s.start_time`.execute(db);
  return rows.filter(place => now < startOf(place));
}

export interface NewAbsenceNotice {
  date: string;
  /** Null for the whole day. */
  sessionId: string | null;
  reason: string | null;
  createdAt: Date | string;
}

export async function addAbsenceNotices(
  trx: Db,
  childId: string,
  notices: NewAbsenceNotice[],
) {
  if (notices.length === 0) return;
  await trx
    .insertInto('absenceNotices')
    .values(notices.map(notice => ({ childId, ...notice })))
    .execute();
}

/** Clears these sessions. Where the whole day was given, its other sessions keep the notice. */
export async function clearSessions(
  trx: Db,
  childId: string,
  places: ComingPlace[],
) {
  const sessionIds = places.map(place => place.sessionId);
  await sql`
    with cleared as (
      delete from absence_notices
      where child_id = ${childId} and date = any(${places.map(place => place.date)})
        and (session_id is null or session_id = any(${sessionIds}))
      returning *)
    insert into absence_notices
    select child_id, date, p.session_id, reason, created_at
    from cleared join places p using (child_id, date)
    where p.child_id = ${childId} and cleared.session_id is null and p.session_id <> all(${sessionIds})
    on conflict do nothing`.execute(trx);
}

export const clearDays = (trx: Db, childId: string, days: string[]) =>
  sql`delete from absence_notices where child_id = ${childId} and date = any(${days})`.execute(
    trx,
  );

/** Once every session of a range is withdrawn, its empty days must not catch a makeup booked later. */
export const clearEmptyRanges = (trx: Db, childId: string, today: string) =>
  sql`
    delete from absence_notices where child_id = ${childId} and session_id is null and date > ${today}
      and created_at not in (
        select created_at from absence_notices join places using (child_id, date)
        where child_id = ${childId} and date >= ${today})`.execute(trx);

export const eraseAbsenceNotices = (trx: Db, childId: string) =>
  trx.deleteFrom('absenceNotices').where('childId', '=', childId).execute();

/** A reason may tell of an illness, so it is kept only while its roster may still be marked. */
const KEPT_DAYS = 60;

export async function forgetAbsenceNotices({ db, clock }: Context) {
  await db
    .deleteFrom('absenceNotices')
    .where('date', '<', shiftDay(seoulDay(clock.now()), -KEPT_DAYS))
    .execute();
}
