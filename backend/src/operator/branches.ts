import { branchSearchText, field } from '@hoopbell/domain';
import { transaction } from '../db/transaction';
import { StartupError } from '../settings';
import { command } from './command';
import { record } from './history';
import { branchOption, findBranch } from './lookUp';

export const addBranch = command(
  'Add a branch',
  {
    name: branchOption,
    district: field.line(40).describe('Where it is, such as 강남구'),
  },
  (context, branch) =>
    transaction(context.db, async trx => {
      if (await findBranch(trx, branch.name))
        throw new StartupError(`A branch is already named "${branch.name}".`);
      const { id } = await trx
        .insertInto('branches')
        .values({ ...branch, searchText: branchSearchText(branch) })
        .returning('id')
        .executeTakeFirstOrThrow();
      await record(context, trx, { branchId: id });
      return `Added ${branch.name}; give it an administrator with invite-admin.`;
    }),
);

export const listBranches = command(
  'Show the branches and their administrators',
  {},
  async ({ db }) => {
    const branches = await db
      .selectFrom('branches')
      .selectAll()
      .orderBy('name')
      .execute();
    const admins = await db
      .selectFrom('parents')
      .selectAll()
      .where('adminBranchId', 'is not', null)
      .orderBy('name')
      .execute();
    const lines = branches.flatMap(branch => [
      `${branch.name} (${branch.district})`,
      ...admins
        .filter(admin => admin.adminBranchId === branch.id)
        .map(({ phone, name, email, passwordHash }) =>
          [`  ${phone}`, name, email, !passwordHash && '(no password yet)']
            .filter(Boolean)
            .join('  '),
        ),
    ]);
    return lines.join('\n') || 'There is no branch yet; add-branch makes one.';
  },
);
