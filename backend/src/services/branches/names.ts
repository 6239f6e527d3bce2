import {
  type Branch,
  type branchesApi,
  branchSearchText,
  fold,
  found,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import pg from 'pg';
import { type Actor, audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { once } from '../../repeats/once';
import { lockEveryBranch } from './lockAll';

type Naming = Pick<Branch, 'name' | 'district'>;

const asFacts = ({ name, district }: Naming) => ({
  branchName: name,
  district,
});

export const readBranch = async (db: Db, id: string) =>
  found(
    await db
      .selectFrom('branches')
      .select(['id', 'name', 'district', 'phone', 'address'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export async function findBranch(db: Db, name: string) {
  const all = await db.selectFrom('branches').select(['id', 'name']).execute();
  return all.find(branch => fold(branch.name) === fold(name));
}

async function reserveName(trx: Db, name: string, forId?: string) {
  await lockEveryBranch(trx);
  const namesake = await findBranch(trx, name);
  if (namesake && namesake.id !== forId)
    throw Problem.at('name', 'branch_name_taken');
}

export async function storeBranch(actor: Actor, trx: Db, naming: Naming) {
  await reserveName(trx, naming.name);
  const { id } = await trx
    .insertInto('branches')
    .values({ ...naming, searchText: branchSearchText(naming) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await audit(actor, trx, {
    action: 'branch.added',
    branchId: id,
    after: asFacts(naming),
  });
  return id;
}

export async function addBranch(context: CallerContext, naming: Naming) {
  const { id } = await once(context, trx => storeBranch(context, trx, naming));
  return readBranch(context.db, id);
}

export const renameBranch = (
  context: CallerContext,
  { id, shown, ...naming }: Parsed<typeof branchesApi.rename>,
) =>
  transaction(context.db, async trx => {
    await reserveName(trx, naming.name, id);
    const was = await readBranch(trx, id);
    const isStored = ({ name, district }: Naming) =>
      name === was.name && district === was.district;
    if (isStored(naming)) return was;
    if (shown && !isStored(shown)) throw new Problem('edited_meanwhile');
    await trx
      .updateTable('branches')
      .set({ ...naming, searchText: branchSearchText(naming) })
      .where('id', '=', id)
      .execute();
    await audit(context, trx, {
      action: 'branch.renamed',
      branchId: id,
      before: asFacts(was),
      after: asFacts(naming),
    });
    return { ...was, ...naming };
  });

const FOREIGN_KEY_VIOLATION = '23503';

/** The foreign keys know best whether anything uses a branch. Its own log goes out of reach, so `loggedAt` keeps the trace. */
export async function deleteUnusedBranch(
  actor: Actor,
  trx: Db,
  id: string,
  loggedAt: string,
) {
  const was = await readBranch(trx, id);
  await trx
    .deleteFrom('branches')
    .where('id', '=', id)
    .execute()
    .catch((error: unknown) => {
      throw error instanceof pg.DatabaseError &&
        error.code === FOREIGN_KEY_VIOLATION
        ? new Problem('branch_in_use')
        : error;
    });
  await audit(actor, trx, {
    action: 'branch.removed',
    branchId: loggedAt,
    before: asFacts(was),
  });
}
