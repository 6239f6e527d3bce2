import {
  type BranchDetails,
  type branchesApi,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { alertOwner, staffOf } from '../../notices/notify';

const storedRevision = sql<string>`md5(row(phone, address, bank_name, bank_account, bank_holder)::text)`;

const DETAILS = [
  'id',
  'name',
  'district',
  'phone',
  'address',
  'bankName',
  'bankAccount',
  'bankHolder',
  storedRevision.as('revision'),
] as const;

export const readDetails = (
  { db }: Pick<CallerContext, 'db'>,
  { id }: { id: string },
) =>
  db
    .selectFrom('branches')
    .select(DETAILS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

const bankOf = ({ bankName, bankAccount, bankHolder }: BranchDetails) => ({
  bankName,
  bankAccount,
  bankHolder,
});

/** Whoever changes the account redirects all tuition, so everyone in charge hears of it. */
async function announceBank(
  context: CallerContext,
  trx: Db,
  was: BranchDetails,
  saved: BranchDetails,
) {
  const [before, after] = [bankOf(was), bankOf(saved)];
  if (isDeepStrictEqual(before, after)) return;
  await audit(context, trx, {
    action: 'bankAccount.changed',
    branchId: saved.id,
    before,
    after,
  });
  await alertOwner(context, trx, {
    to: staffOf(saved.id, 'branch.manage'),
    kind: 'bank_account_changed',
    data: {
      branch: saved.name,
      at: context.clock.now().toISOString(),
      account:
        after.bankAccount &&
        `${after.bankName} ${after.bankAccount} (${after.bankHolder})`,
    },
  });
}

export const editDetails = (
  context: CallerContext,
  { id, revision, ...details }: Parsed<typeof branchesApi.editDetails>,
) =>
  transaction(context.db, async trx => {
    await lock(trx, { branches: id });
    const was = await readDetails({ db: trx }, { id });
    if (revision && revision !== was.revision)
      throw new Problem('edited_meanwhile');
    const saved = await trx
      .updateTable('branches')
      .set(details)
      .where('id', '=', id)
      .returning(DETAILS)
      .executeTakeFirstOrThrow();
    await announceBank(context, trx, was, saved);
    return saved;
  });
