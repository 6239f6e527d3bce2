import {
  ANY_CHILD,
  type Makeup,
  type MakeupSlot,
  pageOf,
  seoulDay,
  type SlotFacts,
  slotRefusal,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { dueElsewhere } from '../../seats/clashes';
import { sessionRoom } from '../../seats/room';
import { awayFromMissedClass } from '../../seats/terms';

type Absence = Pick<Makeup, 'childId' | 'missedSessionId' | 'branchId'>;

interface SessionFacts extends Omit<SlotFacts, 'joined'> {
  /** The title of the class at which the child is due then. */
  clash: string | null;
  overfull: boolean;
  isPrivate: boolean;
}

const SLOTS_A_PAGE = 100;
/** More than a page, as some sessions are full or unsuited. */
const JUDGED_AT_ONCE = 140;
const soonestFirst = sql`s.date, s.start_time, c.title, s.id`;

/** The sessions `s` of an absence's branch, each with what rules it out as a slot, if anything. */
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
  const { rows } = await sql<SessionFacts>`
    select s.id, c.title, s.date, s.start_time, s.duration_min, c.grade_min, c.grade_max, c.next_grades, c.gender,
      room.seats_left, room.overfull, s.status = 'cancelled' as cancelled,
      ${dueElsewhere(childId, missedSessionId)} as clash, c.type = 'private' as is_private,
      ${awayFromMissedClass(childId, missedSessionId)} as on_leave
    from classes c
    join sessions s on s.class_id = c.id
    cross join lateral ${sessionRoom} room
    where c.branch_id = ${branchId} and ${condition}
    order by ${soonestFirst}`.execute(db);
  return rows.map(({ cancelled, clash, overfull, isPrivate, ...stored }) => {
    const slot = isPrivate ? { ...stored, ...ANY_CHILD } : stored;
    const facts = { ...slot, cancelled, joined: clash !== null };
    return { slot, clash, overfull, refusal: slotRefusal(child, facts, now) };
  });
}

export const judgeSlot = async (
  db: Db,
  absence: Absence,
  sessionId: string | null,
  now: Date,
) => (await judgeSlots(db, absence, sql`s.id = ${sessionId}`, now))[0];

/** The soonest slots after the session `cursor`. Only as many sessions are judged as it takes to fill the page. */
export async function pageOfSlots(
  db: Db,
  absence: Absence,
  now: Date,
  { cursor, except }: { cursor?: string; except?: string | null },
) {
  // Shown the day itself, PostgreSQL would plan the query anew each time in a branch with years of sessions.
  const coming = sql`classes c, lateral (
    select * from sessions where class_id = c.id and date >= (select ${seoulDay(now)}::date) offset 0) s`;
  const slots: MakeupSlot[] = [];
  let last = cursor;
  do {
    const next = sql`s.id = any(array(
      select s.id from ${coming} where c.branch_id = ${absence.branchId}
        and ${last ? sql`(${soonestFirst}) > (select ${soonestFirst} from sessions s join classes c on c.id = s.class_id where s.id = ${last})` : sql`true`}
      order by ${soonestFirst} limit ${sql.lit(JUDGED_AT_ONCE)}))`;
    const judged = await judgeSlots(db, absence, next, now);
    for (const { slot, refusal } of judged)
      if (!refusal && slot.id !== except) slots.push(slot);
    last = judged[JUDGED_AT_ONCE - 1]?.slot.id;
  } while (last && slots.length <= SLOTS_A_PAGE);
  return pageOf(slots, SLOTS_A_PAGE);
}
