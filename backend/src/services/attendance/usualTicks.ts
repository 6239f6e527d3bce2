import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { untouchedTick } from '../shuttle/expected';

// What usual rides do to the ticks of locked sessions. Each takes a query of session and child ids.

export const tickUsualRiders = (trx: Db, riders: RawBuilder<unknown>) =>
  sql`
    insert into attendance as a (session_id, child_id, shuttle)
    select distinct session_id, child_id, true from (${riders}) rider
    on conflict (session_id, child_id) do update set shuttle = true where not a.shuttle and ${untouchedTick}`.execute(
    trx,
  );

export const untickFormerRiders = (trx: Db, riders: RawBuilder<unknown>) =>
  sql`update attendance a set shuttle = false where (session_id, child_id) in (${riders}) and ${untouchedTick}`.execute(
    trx,
  );

/** Lets usual rides decide again for whoever has been unticked at these sessions. */
export const forgetUnticks = (trx: Db, sessionIds: string[]) =>
  sql`update attendance set cleared_revision = shuttle_revision where session_id = any(${sessionIds}) and not shuttle`.execute(
    trx,
  );

/** Notes that these history entries changed ticks only because their sessions were cancelled or moved. */
export const noteTicksCleared = (
  trx: Db,
  sessionIds: string[],
  revisions: number[],
) =>
  sql`update attendance set cleared_revision = shuttle_revision
    where session_id = any(${sessionIds}) and shuttle_revision = any(${revisions})`.execute(
    trx,
  );
