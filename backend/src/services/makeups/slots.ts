import { type Makeup, slotBar, type SlotFacts } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';

type Absence = Pick<Makeup, 'childId' | 'missedSessionId' | 'branchId'>;

/** Of `sessions s` and `classes c`. An enrollment made after an approval can overfill a session. */
export const seatsLeft = sql`greatest(0, c.capacity - (select count(*) from places where session_id = s.id))`;

/** During `sessions s`, the child has a class at any branch, or a makeup for another absence than `missed`. */
export const busy = (
  child: string | RawBuilder<unknown>,
  missed: string | RawBuilder<unknown>,
) => sql`exists (
  select from sessions other
  where other.id = any(array(
      select session_id from places
      where child_id = ${child} and not makeup and date between s.date - 1 and s.date + 1
      union all
      select target_session_id from makeup_requests
      where child_id = ${child} and missed_session_id <> ${missed} and status in ('pending', 'approved')))
    and other.status <> 'cancelled'
    and (other.date + other.start_time, other.duration_min * interval '1 minute')
      overlaps (s.date + s.start_time, s.duration_min * interval '1 minute'))`;

/** The sessions `s` of an absence's branch, each with what bars it as a slot, if anything. */
export async function judgeSlots(
  db: Db,
  { childId, missedSessionId, branchId }: Absence,
  condition: RawBuilder<unknown>,
  now: Date,
) {
  const child = await db
    .selectFrom('children')
    .selectAll()
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  const { rows } = await sql<SlotFacts>`
    select s.id, c.title, s.date, s.start_time, s.duration_min, c.grade_min, c.grade_max, c.gender,
      ${seatsLeft} as seats_left, s.status = 'cancelled' as cancelled,
      ${busy(childId, missedSessionId)} as joined
    from classes c
    join sessions s on s.class_id = c.id
    where c.branch_id = ${branchId} and ${condition}
    order by s.date, s.start_time, c.title`.execute(db);
  return rows.map(facts => {
    const { cancelled, joined, ...slot } = facts;
    return { slot, bar: slotBar(child, facts, now) };
  });
}

export const judgeSlot = async (
  db: Db,
  absence: Absence,
  sessionId: string | null,
  now: Date,
) => (await judgeSlots(db, absence, sql`s.id = ${sessionId}`, now))[0];
