import { type Duty, found, mayGrant, Problem } from '@hoopbell/domain';
import { type NotNull, sql } from 'kysely';
import type { Caller } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';

/** The branches that the families of the account `p` deal with, and whether a child has a seat there now. */
const familyTies = sql`(
  select c.branch_id, e.status in ('pending', 'active') as seated
  from guardians g join children ch using (family_id)
  join enrollments e on e.child_id = ch.id join classes c on c.id = e.class_id
  where g.parent_id = p.id
  union
  select f.branch_id, false from guardians g join families f on f.id = g.family_id
  where g.parent_id = p.id and f.branch_id is not null)`;

/**
 * Where the account `p` has a duty or enrollments. Once a child has a seat somewhere,
 * a branch that the family has left no longer counts.
 */
const tiedTo = sql<string[]>`array(
  select branch_id from staff where parent_id = p.id
  union
  select branch_id from (select *, bool_or(seated) over () as seated_anywhere from ${familyTies} tie) tie
  where seated = seated_anywhere)`;

export const accountsAtDesk = (db: Db) =>
  db
    .selectFrom('parents as p')
    .select([
      'id',
      'name',
      'phone',
      'phoneConfirmed',
      'currentBranchId',
      tiedTo.as('tiedTo'),
      sql<
        Record<string, Duty>
      >`(select coalesce(json_object_agg(branch_id, duty), '{}') from staff where parent_id = p.id)`.as(
        'duties',
      ),
    ])
    .where('deletedAt', 'is', null)
    .$narrowType<{ phone: NotNull }>();

export const accountAtDesk = async (db: Db, id: string) =>
  found(await accountsAtDesk(db).where('id', '=', id).executeTakeFirst());

type Account = Awaited<ReturnType<typeof accountAtDesk>>;

/** The branches that answer for an account. One with no ties has the branch that it chose. */
export const ownBranches = (account: Account) =>
  account.tiedTo.length > 0 ? account.tiedTo : [account.currentBranchId];

/** Getting into an account must give a manager no duty that she could not give herself, nor spare her her own password. */
export const isInReach = (caller: Caller, { id, duties }: Account) =>
  id !== caller.id &&
  Object.entries(duties).every(([branchId, duty]) =>
    mayGrant(caller.duties[branchId], duty),
  );

/** Why an account cannot be made to give up its number, if so. */
export function whyKept({ phoneConfirmed, tiedTo: ties }: Account) {
  if (phoneConfirmed) return 'number_confirmed';
  return ties.length > 0 ? 'number_in_use' : undefined;
}

/** Locks an account that the caller may help at this branch. */
export async function lockAccountInReach(
  trx: Db,
  caller: Caller,
  branchId: string,
  parentId: string,
) {
  await lock(trx, { parents: parentId });
  const account = await accountAtDesk(trx, parentId);
  if (!ownBranches(account).includes(branchId)) throw new Problem('not_found');
  if (!isInReach(caller, account)) throw new Problem('out_of_reach');
  return account;
}
