import { sql } from 'kysely';
import type { Db } from '../../db/connect';

/** For two records of one child: where both were on a roster, the mark that says more stays. */
export const dropDoubleMarks = (trx: Db, childIds: string[]) =>
  sql`delete from attendance where child_id = any(${childIds}) and id in (
    select id from (
      select id, row_number() over (
        partition by session_id order by status = 'present' desc nulls last, shuttle desc, id) as place
      from attendance where child_id = any(${childIds})) ranked
    where place > 1)`.execute(trx);

/** For children who are about to be removed: the rows left by marks and ticks that were taken back. */
export const removeClearedMarks = (trx: Db, childIds: string[]) =>
  sql`delete from attendance where child_id = any(${childIds}) and status is null and not shuttle`.execute(
    trx,
  );
