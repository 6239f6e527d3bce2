import { found } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { worksAt } from '../staff/duties';

/** An account that has chosen a branch or has ever enrolled or written there, so that stepping out dodges nothing. */
export const knownAccount = (db: Db, branchId: string, parentId: string) =>
  db
    .selectFrom('parents as p')
    .select(['p.id', 'p.name', worksAt(parentId, branchId).as('staff')])
    .where('p.id', '=', parentId)
    .where('p.deletedAt', 'is', null)
    .where(
      sql<boolean>`(p.current_branch_id = ${branchId} or ${worksAt(parentId, branchId)}
        or exists (select from chat_messages where author_id = p.id and branch_id = ${branchId})
        or exists (
          select from guardians
          join children using (family_id)
          join enrollments on child_id = children.id
          join classes on classes.id = class_id
          where guardians.parent_id = p.id and classes.branch_id = ${branchId}))`,
    );

/** Locked, so that it cannot give up its number unnoticed while it is being muted or barred. */
export async function lockKnownAccount(
  trx: Db,
  branchId: string,
  parentId: string,
) {
  await lock(trx, { parents: parentId });
  return found(await knownAccount(trx, branchId, parentId).executeTakeFirst());
}
