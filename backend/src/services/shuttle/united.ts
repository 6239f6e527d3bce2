import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';

/** For two records of one child: the vans' logs name the kept one from now on. What they say happened stays as it is. */
export async function carryRides(trx: Db, from: string, to: string) {
  const runs = await trx
    .selectFrom('runEvents')
    .select('runId as id')
    .where('childId', '=', from)
    .execute();
  await lock(trx, { runs: idsOf(runs) });
  await sql`update run_events set child_id = ${to}, event = event || jsonb_build_object('childId', ${to}::text)
    where child_id = ${from}`.execute(trx);
  // Where a run listed both records, the one that rode is the child.
  await sql`delete from run_riders r using run_riders other
    where other.run_id = r.run_id and r.child_id in (${from}, ${to}) and other.child_id in (${from}, ${to})
      and (other.state <> 'no_show', other.at, other.child_id) > (r.state <> 'no_show', r.at, r.child_id)`.execute(
    trx,
  );
  await sql`update run_riders set child_id = ${to} where child_id = ${from}`.execute(
    trx,
  );
}
