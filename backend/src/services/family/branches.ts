import {
  type familyApi,
  fold,
  type Parsed,
  Problem,
  searchKey,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import { onViolation, transaction } from '../../db/transaction';
import { readAccount } from '../auth/accounts';
import { recheckRooms } from '../news/membership';

const MOST_LISTED = 500;

export async function searchBranches(
  { db }: Context,
  { q = '' }: Parsed<typeof familyApi.branches>,
) {
  const items = await db
    .selectFrom('branches')
    .select(['id', 'name', 'district', 'phone', 'address'])
    .where(sql`strpos(search_text, ${searchKey(q)})`, '>', 0)
    .orderBy('name')
    .limit(MOST_LISTED)
    .execute();
  return { items };
}

/** Anyone may read these, so they come from the academy's records and never from a child's. */
export async function listDistricts({ db }: Context) {
  const { rows } = await sql<{ district: string }>`
    select district from branches
    union select district from classes where active and type = 'team'
    order by district limit ${MOST_LISTED}`.execute(db);
  const spellings = new Map(
    rows.map(({ district }) => [fold(district), district]),
  );
  return { items: [...spellings.values()] };
}

export const refuseUnknownBranch = onViolation(
  'parents_current_branch_id_fkey',
  Problem.at('branchId', 'invalid'),
);

export const setBranch = (
  { db, caller }: CallerContext,
  { branchId }: Parsed<typeof familyApi.setBranch>,
) =>
  transaction(db, async trx => {
    await trx
      .updateTable('parents')
      .set({ currentBranchId: branchId })
      .where('id', '=', caller.id)
      .execute()
      .catch(refuseUnknownBranch);
    await recheckRooms(trx, caller.id);
    return readAccount(trx, caller.id);
  });
