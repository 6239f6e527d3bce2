import { type Makeup, slotBar, type SlotFacts } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';

type Absence = Pick<Makeup, 'childId' | 'missedSessionId' | 'branchId'>;

/** Of `sessions s` and `classes c`. An enrollment made after an approval can overfill a session. */
export const seatsLeft = sql`greatest(0, c.capacity - (select count(*) from places where session_id = s.id))`;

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
      exists (select from places where session_id = s.id and child_id = ${childId} and not makeup)
        or exists (
          select from makeup_requests
          where target_session_id = s.id and child_id = ${childId}
            and missed_session_id <> ${missedSessionId} and status in ('pending', 'approved')) as joined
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
