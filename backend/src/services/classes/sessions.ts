import type { Session } from '@hoopbell/domain';
import { type RawBuilder, sql, type Updateable } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import type { Tables } from '../../db/tables';

/** A Session, from `sessions s` and `classes c`. The code is kept but not shown while the method is manual. */
export const sessionColumns = sql`
  s.id, s.class_id, c.branch_id, c.title, s.date, s.start_time, s.duration_min, s.status,
  s.cancel_reason, s.attendance_method,
  case when s.attendance_method = 'qr' then s.qr_token end as qr_token`;

// The steps shared by cancelling, closing, moving and retiring.

export interface LockedSession extends Session {
  closureId: string | null;
  credited: boolean;
  /** A child has arrived, so the session is taking place whatever the clock says. */
  held: boolean;
  /** A van has picked a child up for it, who must be taken home whatever becomes of it. */
  pickedUp: boolean;
}

/** Locks and reads the sessions that meet a condition on `sessions s` and `classes c`. */
export async function lockSessions(trx: Db, condition: RawBuilder<unknown>) {
  const query = sql<LockedSession>`
    select ${sessionColumns}, s.closure_id, s.credited,
      exists (select from attendance where session_id = s.id and status = 'present') as held,
      exists (select from run_riders where session_id = s.id and direction = 'to_class' and state <> 'no_show') as picked_up
    from sessions s join classes c on c.id = s.class_id
    where ${condition}`;
  await lock(trx, { sessions: idsOf((await query.execute(trx)).rows) });
  return (await query.execute(trx)).rows;
}

export const updateSessions = (
  trx: Db,
  sessions: Session[],
  changes: Updateable<Tables['sessions']>,
) =>
  trx
    .updateTable('sessions')
    .set(changes)
    .where(sql<boolean>`id = any(${idsOf(sessions)})`)
    .execute();

export const removeSessions = (trx: Db, ids: string[]) =>
  sql`delete from sessions where id = any(${ids})`.execute(trx);
