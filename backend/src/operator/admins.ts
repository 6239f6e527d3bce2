import { may } from '@hoopbell/domain';
import { transaction } from '../db/transaction';
import { reassign } from '../flows/staff/colleagues';
import { notify } from '../notices/notify';
import { readAccount } from '../services/auth/accounts';
import { lockEveryBranch } from '../services/branches/lockAll';
import { readBranch } from '../services/branches/names';
import { appoint, dutiesOf, dutyAt } from '../services/staff/duties';
import { StartupError } from '../settings';
import { command } from './command';
import { record } from './history';
import {
  accountOption,
  branchNamed,
  branchOption,
  lockedAccount,
} from './lookUp';

export const grantAdmin = command(
  'Make an account a manager of a branch; its other duties stay',
  { account: accountOption, branch: branchOption },
  (context, input) =>
    transaction(context.db, async trx => {
      const branch = await branchNamed(trx, input.branch);
      const { id, name } = await lockedAccount(trx, input.account);
      if (may(await dutyAt(trx, id, branch.id), 'branch.manage'))
        return `${name} is already an administrator of ${branch.name}.`;
      await appoint(context, trx, {
        parentId: id,
        branchId: branch.id,
        duty: 'manager',
      });
      await record(context, trx, { parentId: id, branchId: branch.id });
      await notify(context, trx, [
        {
          to: { parentId: id },
          kind: 'admin_granted',
          data: { branch: branch.name },
        },
      ]);
      const others = (await readAccount(trx, id)).workplaces.flatMap(each =>
        each.id === branch.id ? [] : each.name,
      );
      const besides =
        others.length > 0
          ? `, and still works at ${others.join(', ')}; revoke-admin --branch ends that`
          : '';
      return `${name} is now an administrator of ${branch.name}${besides}.`;
    }),
);

export const grantOwner = command(
  'Make an account an owner, who runs every branch from the app',
  { account: accountOption },
  (context, { account }) =>
    transaction(context.db, async trx => {
      await lockEveryBranch(trx);
      const { id, name, adminBranchId, currentBranchId } = await lockedAccount(
        trx,
        account,
      );
      const branch = await readBranch(trx, adminBranchId ?? currentBranchId);
      if ((await dutyAt(trx, id, branch.id)) === 'owner')
        return `${name} is already an owner.`;
      await appoint(context, trx, {
        parentId: id,
        branchId: branch.id,
        duty: 'owner',
      });
      await record(context, trx, { parentId: id });
      await notify(context, trx, [
        {
          to: { parentId: id },
          kind: 'duty_changed',
          data: { branch: branch.name, duty: 'owner' },
        },
      ]);
      return `${name} is now an owner, and can add branches and staff in the app.`;
    }),
);

export const revokeAdmin = command(
  'Take duties away at once; the account and its children stay',
  {
    account: accountOption,
    branch: branchOption.optional().describe('Only at this branch'),
  },
  (context, input) =>
    transaction(context.db, async trx => {
      await lockEveryBranch(trx);
      const only = input.branch && (await branchNamed(trx, input.branch));
      const { id, name } = await lockedAccount(trx, input.account);
      const there = only ? ` of ${only.name}` : '';
      const held = (await dutiesOf(trx, id)).filter(
        ({ branchId }) => !only || branchId === only.id,
      );
      const [first] = held;
      if (!first)
        throw new StartupError(`${name} is not an administrator${there}.`);
      if (only && first.duty === 'owner')
        throw new StartupError(
          `${name} is an owner, which holds at every branch; leave out --branch.`,
        );
      for (const { branchId } of held) {
        await reassign(context, trx, id, branchId, null);
        await record(context, trx, { parentId: id, branchId });
      }
      const to = { parentId: id };
      await notify(context, trx, [
        only
          ? {
              to,
              kind: 'duty_ended',
              data: { branch: only.name, duty: first.duty },
            }
          : { to, kind: 'admin_revoked', data: {} },
      ]);
      return `${name} is no longer an administrator${there}.`;
    }),
);
