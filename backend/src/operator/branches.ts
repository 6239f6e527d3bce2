import { transaction } from '../db/transaction';
import { findBranch, storeBranch } from '../services/branches/names';
import { StartupError } from '../settings';
import { command } from './command';
import { record } from './history';
import { branchOption, districtOption } from './lookUp';

export const addBranch = command(
  'Add a branch',
  {
    name: branchOption,
    district: districtOption,
  },
  (context, branch) =>
    transaction(context.db, async trx => {
      if (await findBranch(trx, branch.name))
        throw new StartupError(`A branch is already named "${branch.name}".`);
      const id = await storeBranch(context, trx, branch);
      await record(context, trx, { branchId: id });
      return `Added ${branch.name}; give it an administrator with invite-admin.`;
    }),
);

export const listBranches = command(
  'Show the branches and their staff',
  {},
  async ({ db }) => {
    const branches = await db
      .selectFrom('branches')
      .selectAll()
      .orderBy('name')
      .execute();
    const admins = await db
      .selectFrom('parents')
      .innerJoin('staff', 'staff.parentId', 'parents.id')
      .selectAll()
      .orderBy('name')
      .execute();
    const lines = branches.flatMap(branch => [
      `${branch.name} (${branch.district})`,
      ...admins
        .filter(admin => admin.branchId === branch.id)
        .map(({ phone, name, email, duty, passwordHash }) =>
          [
            `  ${phone}`,
            name,
            duty,
            email,
            !passwordHash && '(no password yet)',
          ]
            .filter(Boolean)
            .join('  '),
        ),
    ]);
    return (
      lines.join('\n') || 'There is no branch yet; set-up makes the first.'
    );
  },
);
