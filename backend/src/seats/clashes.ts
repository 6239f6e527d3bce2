import {
  Problem,
  SEATED,
  type Timetable,
  timetablesOverlap,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/connect';

// Is the child due elsewhere then, at any branch? The child's lock keeps the answer true.

interface Term {
  childId: string;
  classId: string;
  firstDay: string;
  lastDay?: string | null;
}

/** The child's other classes that would meet at the same time as this one on `timetable`. */
async function clashesOf(
  db: Db,
  { childId, classId, firstDay, lastDay }: Term,
  timetable: Timetable,
) {
  const others = await db
    .selectFrom('enrollments as e')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .innerJoin('children as ch', 'ch.id', 'e.childId')
    .select(['e.childId', 'ch.name as childName', 'c.branchId', 'c.title'])
    .select(['c.weekday', 'c.startTime', 'c.durationMin'])
    .where('e.childId', '=', childId)
    .where('e.classId', '<>', classId)
    .where('e.status', 'in', SEATED)
    .where('e.firstDay', '<=', lastDay ?? 'infinity')
    .where(sql`coalesce(e.last_day, 'infinity')`, '>=', firstDay)
    .orderBy('c.startTime')
    .execute();
  return others.filter(other => timetablesOverlap(other, timetable));
}

/** Refuses to seat a locked child in a class for days on which another of their classes meets at that time. */
export async function assertNoClash(trx: Db, term: Term) {
  const timetable = await trx
    .selectFrom('classes')
    .select(['weekday', 'startTime', 'durationMin'])
    .where('id', '=', term.classId)
    .executeTakeFirstOrThrow();
  const [clash] = await clashesOf(trx, term, timetable);
  if (!clash) return;
  const { childName, title } = clash;
  throw new Problem('time_clash', { values: { childName, title } });
}

/** The clashes that a class's children would gain from `today` on, if it moved to `timetable`. */
export async function clashesCausedBy(
  db: Db,
  { id: classId, ...was }: Timetable & { id: string },
  timetable: Timetable,
  today: string,
) {
  const terms = await db
    .selectFrom('enrollments')
    .select(['childId', 'classId', 'lastDay'])
    .select(sql<string>`greatest(first_day, ${today})`.as('firstDay'))
    .where('classId', '=', classId)
    .where('status', 'in', SEATED)
    .orderBy(sql`(select name from children where id = child_id), id`)
    .execute();
  const clashes = [];
  for (const term of terms)
    clashes.push(...(await clashesOf(db, term, timetable)));
  return clashes.filter(other => !timetablesOverlap(other, was));
}

const withinADay = sql`date between s.date - 1 and s.date + 1`;

/**
 * The title of what the child has during `sessions s`, or null: a class, or a makeup for another absence than `missed`.
 * The makeups are gathered into an array, so that years of them are read once however many sessions are judged.
 */
export const dueElsewhere = (
  child: string | RawBuilder<unknown>,
  missed: string | RawBuilder<unknown>,
) => sql`(
  select (select title from classes where id = other.class_id) from sessions other
  where other.id = any(array(
      select session_id from places
      where child_id = ${child} and not makeup and ${withinADay}
      union all
      select id from unnest(array(
        select (target_session_id, (select date from sessions where id = target_session_id)) from makeup_requests
        where child_id = ${child} and missed_session_id <> ${missed} and status in ('pending', 'approved'))) slot (id uuid, date date)
      where ${withinADay}))
    and other.status <> 'cancelled'
    and (other.date + other.start_time, other.duration_min * interval '1 minute')
      overlaps (s.date + s.start_time, s.duration_min * interval '1 minute')
  limit 1)`;
