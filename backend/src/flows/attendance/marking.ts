import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { sharedStatement, stopSharing } from '../../db/sharedTransaction';
import { followMarks, unpaidSeatsAt } from '../../services/tuition/attended';

/** Says whether a child on any of the rosters has left. */
const lockRoster = sharedStatement(async (trx, ids: readonly string[]) => {
  // Unseen by the planner, which would otherwise plan again for each list.
  const sessionIds = sql<string[]>`(select ${ids}::uuid[])::uuid[]`;
  // One trip takes both locks in `lock`'s order: the seats are summed up before a session's row is locked.
  const { rows } = await sql<{ anyCancelled: boolean | null }>`
    select (select bool_or(status = 'cancelled') from (${unpaidSeatsAt(sessionIds)}) seat) as any_cancelled
    from sessions where id = any(${sessionIds}) order by id for no key update`.execute(
    trx,
  );
  return ids.map(() => Boolean(rows[0]?.anyCancelled));
});

/** Runs `work` with a session's roster locked, then has the invoices of children who have left follow its marks. */
export async function marking<T>(
  context: Context,
  trx: Db,
  sessionId: string,
  work: () => Promise<T>,
) {
  const anyLeft = await lockRoster(trx, sessionId);
  if (!anyLeft) return work();
  stopSharing(trx);
  const result = await work();
  await followMarks(context, trx, sessionId);
  return result;
}
