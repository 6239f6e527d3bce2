import {
  matchesFamily,
  NO_NUMBER,
  normalizeMobile,
  PAGE_SIZE,
  type Parsed,
  type recoveryApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { shortlist } from '../../db/shortlist';
import { accountsAtDesk, isInReach, ownBranches, whyKept } from './belonging';

/** Those who may be the branch's and may match a search, with their children there. */
async function peopleAround(db: Db, branchId: string, q: string) {
  const few = await shortlist(db, q);
  const mayMatch = few
    ? sql`around.parent_id = any(${few.ids}::uuid[] || array(select parent_id from guardians where family_id = any(${few.familyIds})))`
    : sql`true`;
  const { rows } = await sql<{
    id: string;
    name: string;
    phone: string;
    childNames: string[];
  }>`
    select p.id, p.name, p.phone, array_remove(array_agg(child_name order by child_name), null) as child_names
    from (
      select g.parent_id, case when ch.deleted_at is null then ch.name end as child_name
      from classes c join enrollments e on e.class_id = c.id
      join children ch on ch.id = e.child_id join guardians g using (family_id)
      where c.branch_id = ${branchId}
      union select parent_id, null from guardians join families on id = family_id where branch_id = ${branchId}
      union select parent_id, null from staff where branch_id = ${branchId}
      union select id, null from parents where current_branch_id = ${branchId}) around
    join parents p on p.id = around.parent_id and p.deleted_at is null
    where ${mayMatch} group by p.id order by p.name, p.id`.execute(db);
  return rows;
}

const NUMBER_STATES = {
  number_confirmed: 'confirmed',
  number_in_use: 'elsewhere',
} as const;

/** Of an account that is not the branch's, the desk learns only what can be done about its number. */
async function stateOfNumber(db: Db, phone: string) {
  const holder = await accountsAtDesk(db)
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (!holder) return 'unused' as const;
  const refusal = whyKept(holder);
  return refusal ? NUMBER_STATES[refusal] : ('freeable' as const);
}

export async function findAccounts(
  { db, caller }: CallerContext,
  { id, q }: Parsed<typeof recoveryApi.accounts>,
) {
  const phone = normalizeMobile(q);
  const matches = (await peopleAround(db, id, phone ?? q))
    .filter(person => matchesFamily(phone ?? q, person))
    .slice(0, PAGE_SIZE);
  const accounts = await accountsAtDesk(db)
    .where('id', '=', sql<string>`any(${idsOf(matches)})`)
    .execute();
  const items = matches.flatMap(person => {
    const account = accounts.find(each => each.id === person.id);
    if (!account || !ownBranches(account).includes(id)) return [];
    return {
      ...person,
      phoneConfirmed: account.phoneConfirmed,
      duty: account.duties[id] ?? null,
      inReach: isInReach(caller, account),
      freeable: account.phone !== NO_NUMBER && !whyKept(account),
    };
  });
  return {
    items,
    otherNumber:
      phone && items.length === 0
        ? { phone, state: await stateOfNumber(db, phone) }
        : null,
  };
}
