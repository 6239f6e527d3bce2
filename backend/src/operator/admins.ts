import { field } from '@hoopbell/domain';
import { transaction } from '../db/transaction';
import { notify } from '../services/notices/notify';
import { StartupError } from '../settings';
import { command } from './command';
import { record } from './history';
import {
  accountOption,
  branchNamed,
  branchOption,
  lockedAccount,
} from './lookUp';
import { withPasswordCode } from './passwordCode';

export const inviteAdmin = command(
  'Create an administrator, and e-mail a code that sets the password',
  {
    branch: branchOption,
    name: field.line(40).describe("The administrator's name"),
    phone: field.mobile.describe('Their mobile number'),
    email: field.email.describe('Where the code goes'),
    language: field.language.default('ko').describe('ko (the default) or en'),
  },
  async (context, { branch: branchName, ...person }) => {
    const branch = await branchNamed(context.db, branchName);
    const admin = {
      ...person,
      role: 'admin' as const,
      adminBranchId: branch.id,
      currentBranchId: branch.id,
    };
    await withPasswordCode(context, person.email, async trx => {
      // Until a password is set, an invitation can be corrected or sent again.
      const account = await trx
        .insertInto('parents')
        .values({ ...admin, createdAt: context.clock.now() })
        .onConflict(conflict =>
          conflict
            .column('phone')
            .doUpdateSet(admin)
            .where('parents.passwordHash', 'is', null),
        )
        .returning(['id', 'language'])
        .executeTakeFirst();
      if (!account) {
        throw new StartupError(
          `${person.phone} already has an account; give it the role with grant-admin.`,
        );
      }
      const parentId = account.id;
      await trx
        .deleteFrom('devices')
        .where('parentId', '=', parentId)
        .execute();
      await record(context, trx, { parentId, branchId: branch.id });
      return {
        account,
        news: { kind: 'admin_granted', data: { branch: branch.name } },
      };
    });
    return `Invited ${person.name} to ${branch.name}; the code went to ${person.email}.`;
  },
);

export const grantAdmin = command(
  'Make an account an administrator, or move one to another branch',
  { account: accountOption, branch: branchOption },
  (context, input) =>
    transaction(context.db, async trx => {
      const branch = await branchNamed(trx, input.branch);
      const { id, name, adminBranchId } = await lockedAccount(
        trx,
        input.account,
      );
      if (adminBranchId === branch.id)
        return `${name} is already an administrator of ${branch.name}.`;
      await trx
        .updateTable('parents')
        .set({ role: 'admin', adminBranchId: branch.id })
        .where('id', '=', id)
        .execute();
      await record(context, trx, { parentId: id, branchId: branch.id });
      await notify(context, trx, [
        { parentId: id, kind: 'admin_granted', data: { branch: branch.name } },
      ]);
      return `${name} is now an administrator of ${branch.name}, and of no other branch.`;
    }),
);

export const revokeAdmin = command(
  'Take the role away at once; the account and its children stay',
  { account: accountOption },
  (context, { account }) =>
    transaction(context.db, async trx => {
      const { id, name, adminBranchId } = await lockedAccount(trx, account);
      if (!adminBranchId)
        throw new StartupError(`${name} is not an administrator.`);
      await trx
        .updateTable('parents')
        .set({ role: 'parent', adminBranchId: null })
        .where('id', '=', id)
        .execute();
      await record(context, trx, { parentId: id, branchId: adminBranchId });
      await notify(context, trx, [
        { parentId: id, kind: 'admin_revoked', data: {} },
      ]);
      return `${name} is no longer an administrator.`;
    }),
);
