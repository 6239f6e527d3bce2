import {
  type branchesApi,
  findBranches,
  fold,
  type Parsed,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';

const MOST_LISTED = 500;

/** Hangul is matched letter by letter and by its romanization, which SQL cannot do; an academy has few branches. */
export async function searchBranches(
  { db }: Context,
  { q = '' }: Parsed<typeof branchesApi.branches>,
) {
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name', 'district', 'phone', 'address'])
    .orderBy('name')
    .execute();
  return { items: findBranches(q, branches).slice(0, MOST_LISTED) };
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
