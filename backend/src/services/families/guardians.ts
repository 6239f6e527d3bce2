import {
  type Action,
  type Guardian,
  type GuardianKind,
  may,
  whoMay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { NO_NAME } from '../auth/records';
import { openInvitations } from '../invitations/records';

/** A family's guardians: the first, and then the others as they joined. */
export const guardiansIn = (db: Db, familyId: string): Promise<Guardian[]> =>
  db
    .selectFrom('guardians as g')
    .innerJoin('families as f', 'f.id', 'g.familyId')
    .innerJoin('parents as p', 'p.id', 'g.parentId')
    .select(['p.id', 'p.name', 'p.phone', 'g.access'])
    .select(sql<boolean>`(f.first_guardian_id = p.id) is true`.as('first'))
    .where('g.familyId', '=', familyId)
    .orderBy('first', 'desc')
    .orderBy('g.createdAt')
    .execute();

/** An account's families as they stand now, oldest first. For a write that has locked what it decides on. */
export async function familiesNow(db: Db, parentId: string, action: Action) {
  const rows = await db
    .selectFrom('guardians')
    .select('familyId')
    .where('parentId', '=', parentId)
    .where(sql<boolean>`access = any(${whoMay(action)})`)
    .orderBy('createdAt')
    .execute();
  return rows.map(row => row.familyId);
}

/** Who answers for the children once this guardian has gone. */
export const successorOf = (guardians: Guardian[], parentId: string) =>
  guardians.find(({ id, access }) => id !== parentId && access === 'full');

const childNamesOf = async (db: Db, familyId: string) =>
  (
    await db
      .selectFrom('children')
      .select('name')
      .where('familyId', '=', familyId)
      .where('deletedAt', 'is', null)
      .orderBy('birthDate')
      .orderBy('name')
      .execute()
  ).map(child => child.name);

export async function listOwnFamilies(context: CallerContext) {
  const { db, caller } = context;
  const items = [];
  for (const [id, access] of Object.entries(caller.families))
    items.push({
      id,
      access,
      childNames: await childNamesOf(db, id),
      guardians: await guardiansIn(db, id),
      invitations: may(access, 'guardians.manage')
        ? await openInvitations(context, { familyId: id })
        : [],
    });
  return { items };
}

// The callers of the writes below hold the family's lock.

/** A family's first guardian is always one with full access, if it has any. */
const fillFirstPlace = (trx: Db, familyId: string) =>
  sql`
    update families f set first_guardian_id = (
      select parent_id from guardians where family_id = f.id and access = 'full'
      order by (parent_id = f.first_guardian_id) is true desc, created_at limit 1)
    where id = ${familyId}`.execute(trx);

/** Adds a guardian, or changes the access of one. */
export async function storeGuardian(
  trx: Db,
  guardian: { familyId: string; parentId: string; access: GuardianKind },
  createdAt: Date,
) {
  await trx
    .insertInto('guardians')
    .values({ ...guardian, createdAt })
    .onConflict(known =>
      known
        .columns(['familyId', 'parentId'])
        .doUpdateSet({ access: guardian.access }),
    )
    .execute();
  await fillFirstPlace(trx, guardian.familyId);
}

export async function deleteGuardian(
  trx: Db,
  familyId: string,
  parentId: string,
) {
  await trx
    .deleteFrom('guardians')
    .where('familyId', '=', familyId)
    .where('parentId', '=', parentId)
    .execute();
  await fillFirstPlace(trx, familyId);
}

/**
 * Takes a locked account out of any family that holds nothing but itself. Otherwise someone
 * who only follows another family, or works on the van, would count as a parent who pays.
 */
export const leaveEmptyFamilies = (trx: Db, parentId: string) =>
  sql`
    with emptied as (
      delete from guardians g where parent_id = ${parentId}
        and not exists (select from guardians where family_id = g.family_id and parent_id <> g.parent_id)
        and not exists (select from invitations where family_id = g.family_id)
        and not exists (select from families where id = g.family_id and branch_id is not null)
        and not exists (
          select from children ch where family_id = g.family_id
            and (deleted_at is null or exists (select from enrollments where child_id = ch.id)))
      returning family_id)
    update children set name = ${NO_NAME} where family_id in (table emptied)`.execute(
    trx,
  );

/** The desk's note of a name and number that are this account's. Call it before the account is erased. */
export const eraseDeskContact = (trx: Db, parentId: string) =>
  sql`
    update families set contact_name = null, contact_phone = null
    where contact_name is not null and (first_guardian_id = ${parentId}
      or first_guardian_id is not null and contact_phone = (select phone from parents where id = ${parentId}))`.execute(
    trx,
  );
