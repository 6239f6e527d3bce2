import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { Given } from '../../db/hotRead';

export const barredAt = (parentId: Given, branchId: Given) =>
  sql<boolean>`exists (select from branch_bars bar where bar.parent_id = ${parentId} and bar.branch_id = ${branchId})`;

export async function isBarred(db: Db, parentId: string, branchId: string) {
  const { barred } = await db
    .selectNoFrom(barredAt(parentId, branchId).as('barred'))
    .executeTakeFirstOrThrow();
  return barred;
}
