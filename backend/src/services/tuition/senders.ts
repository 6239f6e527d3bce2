import { senderName } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { ofFamilies } from '../families/children';
import { namedEnrollments } from './invoices';

/** By family, the sender name that Pay gives it at a branch. It goes by the child who enrolled first, so it lasts. */
export async function senderNames(
  db: Db,
  branchId: string,
  familyIds?: string[],
) {
  const families = await namedEnrollments(db)
    .innerJoin('familyContacts as family', 'family.id', 'ch.familyId')
    .select(['ch.familyId', 'family.phone'])
    .distinctOn('ch.familyId')
    .where('c.branchId', '=', branchId)
    .where(
      familyIds
        ? ofFamilies(familyIds)
        : sql<boolean>`family.deleted_at is null`,
    )
    .orderBy(sql`ch.family_id, ch.deleted_at is not null, e.created_at, ch.id`)
    .execute();
  return new Map(
    families.map(({ familyId, childName, phone }) => [
      familyId,
      senderName(childName, phone),
    ]),
  );
}
