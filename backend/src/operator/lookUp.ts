import { field, identifierField } from '@hoopbell/domain';
import type { Db } from '../db/connect';
import { lock } from '../db/locks';
import { findAccount } from '../services/auth/accounts';
import { findBranch } from '../services/branches/names';
import { StartupError } from '../settings';

export const branchOption = field.line(60).describe("The branch's name");
export const districtOption = field
  .line(40)
  .describe('Where it is, such as 강남구');
export const accountOption = identifierField.describe(
  "The account's mobile number or confirmed e-mail",
);

export async function branchNamed(db: Db, name: string) {
  const branch = await findBranch(db, name);
  if (branch) return branch;
  throw new StartupError(
    `No branch is named "${name}"; the list command shows them all.`,
  );
}

export async function lockedAccount(trx: Db, identifier: string) {
  await lock(trx, { parents: (await findAccount(trx, identifier))?.id });
  const account = await findAccount(trx, identifier);
  if (account) return account;
  throw new StartupError(`No account signs in with ${identifier}.`);
}
