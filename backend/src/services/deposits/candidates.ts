import { cluesIn, type KeptDeposit, nameKey } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { LONGEST_SHORTLIST } from '../../db/shortlist';

// Matching is given only the families that could change its verdicts. These may find too many, and never too few.

/** A file with more senders than this is about much of its branch anyway. */
const MOST_SENDERS = 300;

/** The families of any branch that these senders could mean. Undefined if it is as quick to read a whole branch. */
async function familiesMeantBy(db: Db, senders: string[]) {
  if (senders.length > MOST_SENDERS) return undefined;
  // As a subquery, so that the plan does not depend on how many there are.
  const clues = sql`(select ${[...new Set(senders.flatMap(cluesIn))]}::text[])`;
  const { rows } = await sql<{ id: string }>`
    with named as materialized (
      select family_id as id from children where sender_clues(name, true) && ${clues}
      union all
      select family_id from guardians where parent_id = any(array(select id from parents where sender_clues(name, false) && ${clues}))
      union all
      select id from families where contact_name is not null and sender_clues(contact_name, false) && ${clues})
    select distinct id from named limit ${sql.lit(LONGEST_SHORTLIST + 1)}`.execute(
    db,
  );
  return rows.length > LONGEST_SHORTLIST ? undefined : idsOf(rows);
}

/** The families to which a manager of these branches has matched a sender like one of these. */
async function familiesChosenFor(
  db: Db,
  branchIds: string[],
  senders: string[],
) {
  const { rows } = await sql<{ id: string }>`
    select distinct d.family_id as id
    from unnest(${branchIds}::uuid[]) branch,
      (select sender_core(key) from unnest(${senders.map(nameKey)}::text[]) key union select '') wanted (core),
      lateral (select family_id from deposits
        where branch_id = branch and sender_core(sender) = core and decision = 'chosen' and sender <> '' offset 0) d`.execute(
    db,
  );
  return idsOf(rows);
}

/** The families that these deposits into the account of these branches may be from. Undefined stands for all. */
export async function candidatesFor(
  db: Db,
  branchIds: string[],
  deposits: KeptDeposit[],
) {
  const senders = [...new Set(deposits.map(deposit => deposit.sender))];
  return (await familiesMeantBy(db, senders))?.concat(
    await familiesChosenFor(db, branchIds, senders),
    deposits.flatMap(deposit => deposit.familyId ?? []),
  );
}
