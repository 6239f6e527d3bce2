import { type familyApi, fold, type Parsed } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';

const BRANCHES_LISTED = 100;

export async function searchBranches(
  { db }: Context,
  { q = '' }: Parsed<typeof familyApi.branches>,
) {
  const items = await db
    .selectFrom('branches')
    .select(['id', 'name', 'district', 'phone', 'address'])
    .where(sql`strpos(search_text, ${fold(q)})`, '>', 0)
    .orderBy('name')
    .limit(BRANCHES_LISTED)
    .execute();
  return { items };
}
