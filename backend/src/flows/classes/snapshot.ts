import { SEATED, seoulDay } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { sameTerm } from '../../seats/terms';
import { cameByVan } from '../../services/absences/records';
import { rideNeedsReview } from '../../services/shuttle/usualRides';
import { balances } from '../../services/tuition/balances';
import { lessonCreditsAt } from '../../services/tuition/lessonCredits';
import { monthlyCharge } from '../../services/tuition/pricing';
import { enrollmentEntries } from '../enrollment/history';

/** The records that a change to the timetable can reach. */
export interface Reach {
  sessionIds: string[];
  enrollmentIds?: string[];
}

interface OfChild {
  id: string;
  childId: string;
  childName: string;
}

type OnDay = OfChild & { date: string };

/** How those records stand. Each list has a fixed order, so that two readings compare. */
export async function takeSnapshot(
  db: Db,
  { sessionIds, enrollmentIds = [] }: Reach,
) {
  const read = async <T>(query: RawBuilder<T>) =>
    (await query.execute(db)).rows;
  const reached = sql`s.id = any(${sessionIds})`;

  const makeups = (session: RawBuilder<unknown>, where: RawBuilder<unknown>) =>
    read(sql<OnDay>`
      select m.id, m.child_id, ch.name as child_name, s.date from makeup_requests m
      join children ch on ch.id = m.child_id
      join sessions s on s.id = ${session}
      where m.status in ('pending', 'approved') and ${where}
      order by s.date, ch.name, ch.id`);
  const rosterRows = (where: RawBuilder<unknown>) =>
    read(sql<OnDay>`
      select a.id, a.child_id, ch.name as child_name, s.date from attendance a
      join children ch on ch.id = a.child_id
      join sessions s on s.id = a.session_id
      where ${reached} and ${where}
      order by s.date, ch.name, ch.id`);

  return {
    sessions: await read(sql<{
      id: string;
      date: string;
      cancelled: boolean;
      reason: string | null;
    }>`
      select id, date, status = 'cancelled' as cancelled, cancel_reason as reason
      from sessions s where ${reached} order by date, id`),
    slots: await makeups(
      sql`m.target_session_id`,
      sql`(m.target_session_id = any(${sessionIds})
        or m.child_id = any(array(select child_id from enrollments where id = any(${enrollmentIds}))))`,
    ),
    credits: await lessonCreditsAt(db, sessionIds),
    requests: await makeups(sql`m.missed_session_id`, reached),
    rides: await rosterRows(sql`a.shuttle`),
    pickedUpInVain: await read(sql<OfChild>`
      select distinct ch.id, r.child_id, ch.name as child_name from sessions s
      join run_riders r on r.session_id = s.id
      join children ch on ch.id = r.child_id
      where ${reached} and s.status = 'cancelled' and ${cameByVan(sql`ch.id`)}
      order by ch.name, ch.id`),
    marks: await rosterRows(sql`a.status is not null`),
    seats: await read(sql<
      OfChild & {
        lastDay: string | null;
        feeToAgree: number | null;
        rideNeedsReview: boolean;
      }
    >`
      select e.id, e.child_id, ch.name as child_name, e.last_day, ${rideNeedsReview} as ride_needs_review,
        (select ${monthlyCharge} from subscriptions
         where enrollment_id = e.id and status <> 'cancelled' and agreed_amount < ${monthlyCharge}) as fee_to_agree
      from enrollments e
      join children ch on ch.id = e.child_id
      join classes c on c.id = e.class_id
      where e.id = any(${enrollmentIds}) order by ch.name, ch.id`),
    invoices: await balances(db)
      .innerJoin('children as ch', 'ch.id', 'e.childId')
      .select(['e.childId', 'ch.name as childName'])
      // An invoice can pass between a child's enrollments in one class, and the month of a move is billed by the class before.
      .where(
        sql<boolean>`(e.child_id, e.class_id) in (
          select link.child_id, link.class_id from enrollments e, ${sameTerm} and e.id = any(${enrollmentIds}))`,
      )
      .orderBy(sql`ch.name, e.child_id, i.month, i.amount`)
      .execute(),
  };
}

export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

export const seatsOf = (db: Db, classId: string) =>
  enrollmentEntries(db)
    .where('e.classId', '=', classId)
    .where('e.status', 'in', SEATED)
    .orderBy(sql`ch.name, e.id`)
    .execute();

/** What a change to a class can touch: its seats, and its sessions from today on. */
export const reachOfClass = async (db: Db, classId: string, now: Date) => ({
  enrollmentIds: idsOf(await seatsOf(db, classId)),
  sessionIds: idsOf(
    await db
      .selectFrom('sessions')
      .select('id')
      .where('classId', '=', classId)
      .where('date', '>=', seoulDay(now))
      .execute(),
  ),
});
