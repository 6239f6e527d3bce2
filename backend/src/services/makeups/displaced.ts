import { type Makeup, seoulDay } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { dueElsewhere } from '../../seats/clashes';
import { sessionOverfull, sessionSeatsLeft } from '../../seats/room';
import { makeupsWhere } from './lists';
import { takeSlotAway, untaken } from './release';
import { judgeSlot } from './slots';

const clashing = sql`${dueElsewhere(sql`m.child_id`, sql`m.missed_session_id`)} is not null`;

/**
 * The requests `m` whose slot `s` may be lost, in the order in which they give
 * way: clashes first, since they free seats, then the unapproved, then the last approved.
 */
export async function makeupsAtRisk(
  db: Db,
  now: Date,
  condition: RawBuilder<unknown>,
) {
  const { rows } = await sql<{ id: string }>`
    select m.id from makeup_requests m
    join sessions s on s.id = m.target_session_id
    join classes c on c.id = s.class_id
    where ${condition} and (m.status = 'pending' or m.status = 'approved' and s.date >= ${seoulDay(now)})
      and case m.status
        when 'pending' then (s.date + s.start_time) at time zone 'Asia/Seoul' <= ${now}
          or ${sessionSeatsLeft} = 0 or ${clashing}
        else ${untaken(now)} and (${sessionOverfull} or ${clashing}) end
    order by ${clashing} desc, m.status = 'approved', m.approval_number desc nulls last, m.created_at desc`.execute(
    db,
  );
  const ids = rows.map(row => row.id);
  if (ids.length === 0) return [];
  return makeupsWhere(
    db,
    sql`m.id = any(${ids}) order by array_position(${ids}::uuid[], m.id)`,
  );
}

/** Judges a locked request anew, since one that gave way before it may have saved its slot. */
export async function releaseIfLost(context: Context, trx: Db, makeup: Makeup) {
  const now = context.clock.now();
  const judged = await judgeSlot(trx, makeup, makeup.targetSessionId, now);
  if (!judged?.refusal) return;
  // An approved guest is one of those who fill the session.
  const seated =
    makeup.status === 'approved' && !judged.overfull && judged.clash === null;
  if (!seated) await takeSlotAway(context, trx, makeup, judged.refusal);
}

/**
 * Enrollments win over makeups. Once a locked class has seated these locked
 * children, lost seats or moved, this hands back the makeups that no longer
 * fit: its guests', and those of the children that now clash with it.
 */
export async function releaseDisplacedMakeups(
  context: Context,
  trx: Db,
  classId: string,
  childIds: string[],
) {
  const now = context.clock.now();
  // Every coming session is locked, or an approval under way would be missed.
  const { rows } = await sql<{ id: string }>`
    select id from sessions where class_id = ${classId} and date >= ${seoulDay(now)}
    union
    select s.id from makeup_requests m join sessions s on s.id = m.target_session_id
    where m.child_id = any(${childIds}) and s.date >= ${seoulDay(now)}`.execute(
    trx,
  );
  const sessions = rows.map(row => row.id);
  await lock(trx, { sessions });
  const there = sql`m.target_session_id = any(${sessions})`;
  for (const makeup of await makeupsAtRisk(trx, now, there))
    await releaseIfLost(context, trx, makeup);
}

/** For sessions that are back on: hands back the makeups that their children booked for that time meanwhile. */
export async function releaseMakeupsDuring(
  context: Context,
  trx: Db,
  sessionIds: string[],
) {
  const ofPupils = sql`m.child_id in (select child_id from places where session_id = any(${sessionIds}))`;
  const atRisk = () => makeupsAtRisk(trx, context.clock.now(), ofPupils);
  const sessions = (await atRisk()).flatMap(each => each.targetSessionId ?? []);
  if (sessions.length === 0) return;
  await lock(trx, { sessions });
  for (const makeup of await atRisk())
    await releaseIfLost(context, trx, makeup);
}
