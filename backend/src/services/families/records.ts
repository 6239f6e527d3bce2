import { type Insertable, type RawBuilder, sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { NO_NAME } from '../auth/records';

/** Makes an account the first guardian of a family of its own, which takes its id unless others have kept that one. */
export async function foundFamily(trx: Db, parentId: string, createdAt: Date) {
  const passedOn = await trx
    .selectFrom('families')
    .select('id')
    .where('id', '=', parentId)
    .where('firstGuardianId', 'is distinct from', parentId)
    .executeTakeFirst();
  const id = passedOn ? randomUUID() : parentId;
  await sql`
    with founded as (
      insert into families (id, first_guardian_id, created_at) values (${id}, ${parentId}, ${createdAt})
      on conflict do nothing)
    insert into guardians (family_id, parent_id, access, created_at)
    values (${id}, ${parentId}, 'full', ${createdAt}) on conflict do nothing`.execute(
    trx,
  );
  return id;
}

export const leaveFamilies = (trx: Db, parentId: string) =>
  trx.deleteFrom('guardians').where('parentId', '=', parentId).execute();

export const storeChildren = (
  trx: Db,
  children: Insertable<Tables['children']>[],
) => trx.insertInto('children').values(children).returning('id').execute();

/** The name stays, for the family's receipts and the branch's past rosters. */
export const markChildDeleted = (trx: Db, childId: string, now: Date) =>
  sql`update children set deleted_at = ${now}, birth_date = null, school = '', district = ''
    where id = ${childId}`.execute(trx);

/** Erases the names of a family's children `ch` who meet a condition, and gives those children. */
export const eraseChildNames = (
  trx: Db,
  familyId: string,
  condition: RawBuilder<boolean>,
) =>
  trx
    .updateTable('children as ch')
    .set({ name: NO_NAME })
    .where('familyId', '=', familyId)
    .where(condition)
    .returning('id')
    .execute();
