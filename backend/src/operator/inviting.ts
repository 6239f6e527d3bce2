import { type Duty, field, fold } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type * as z from 'zod';
import type { Db } from '../db/connect';
import { lock } from '../db/locks';
import { findAccount } from '../services/auth/accounts';
import { signOutEverywhere } from '../services/auth/devices';
import { addInvitedAccount, updateAccount } from '../services/auth/records';
import { lockEveryBranch } from '../services/branches/lockAll';
import { storeBranch } from '../services/branches/names';
import { foundFamily } from '../services/families/records';
import { appoint } from '../services/staff/duties';
import { StartupError } from '../settings';
import { command, type OperatorContext } from './command';
import { record } from './history';
import { branchNamed, branchOption, districtOption } from './lookUp';
import { withPasswordCode } from './passwordCode';

const personOptions = {
  name: field.line(40).describe("The person's name"),
  phone: field.mobile.describe('Their mobile number'),
  email: field.email.describe('Where the code goes'),
  language: field.language.default('ko').describe('ko (the default) or en'),
};

type Person = z.output<z.ZodObject<typeof personOptions>>;

/** Gives the number to the account `p` that an earlier run of this command made for the same person. */
async function correctNumber(
  context: OperatorContext,
  trx: Db,
  { phone, email }: Person,
  samePerson: RawBuilder<boolean>,
) {
  const invited = trx
    .selectFrom('parents as p')
    .innerJoin('operatorActions as action', 'action.parentId', 'p.id')
    .select(['p.id', 'p.name', 'p.phone', 'p.email', 'p.passwordHash'])
    .where('action.command', '=', context.command)
    .where('p.deletedAt', 'is', null)
    .where(samePerson)
    .orderBy('action.id', 'desc');
  await lock(trx, { parents: (await invited.executeTakeFirst())?.id });
  const earlier = await invited.executeTakeFirst();
  if (!earlier || earlier.phone === phone) return;
  if (!earlier.passwordHash) {
    if (await findAccount(trx, phone))
      throw new StartupError(
        `${phone} already has an account; give it the role with grant-owner or grant-admin, and take it from ${earlier.phone} with revoke-admin.`,
      );
    await updateAccount(trx, earlier.id, { phone });
  } else if (earlier.email === email) {
    throw new StartupError(
      `${earlier.name} has set a password, so can sign in with ${email} and change the number under My page.`,
    );
  }
}

/** Until a password is set, an invitation can be corrected or sent again. */
async function addStaffAccount(
  context: OperatorContext,
  trx: Db,
  person: Person,
  { branchId, duty }: { branchId: string; duty: Duty },
) {
  const createdAt = context.clock.now();
  const account = await addInvitedAccount(trx, {
    ...person,
    currentBranchId: branchId,
    createdAt,
  });
  if (!account) {
    throw new StartupError(
      `${person.phone} already has an account; give it the role with ${duty === 'owner' ? 'grant-owner' : 'grant-admin'}.`,
    );
  }
  const parentId = account.id;
  await foundFamily(trx, parentId, createdAt);
  await appoint(context, trx, { parentId, branchId, duty });
  await signOutEverywhere(trx, parentId);
  await record(context, trx, { parentId, branchId });
  return account;
}

/** A repeat must name the branch as it is stored, or a corrected name would add a second one. */
async function firstBranch(
  context: OperatorContext,
  trx: Db,
  naming: { name: string; district: string },
) {
  const stored = await trx
    .selectFrom('branches')
    .select(['id', 'name', 'district'])
    .execute();
  if (!stored[0]) return storeBranch(context, trx, naming);
  const { id, name, district } =
    stored.find(each => fold(each.name) === fold(naming.name)) ?? stored[0];
  if (fold(name) === fold(naming.name) && district === naming.district)
    return id;
  throw new StartupError(
    `The academy already has ${name} (${district}): repeat those, and its owner can rename it or add another in the app.`,
  );
}

export const setUp = command(
  'Start here: add the first branch, and e-mail its owner a code that sets the password',
  { branch: branchOption, district: districtOption, ...personOptions },
  async (context, { branch, district, ...person }) => {
    const duty = 'owner';
    await withPasswordCode(context, person.email, async trx => {
      await lockEveryBranch(trx);
      const branchId = await firstBranch(context, trx, {
        name: branch,
        district,
      });
      // There is one first owner, whichever of her details were mistyped.
      await correctNumber(context, trx, person, sql`true`);
      return {
        account: await addStaffAccount(context, trx, person, {
          branchId,
          duty,
        }),
        news: { kind: 'duty_changed', data: { branch, duty } },
      };
    });
    return `${branch} is ready, with ${person.name} as its owner; the code went to ${person.email}.`;
  },
);

export const inviteAdmin = command(
  'Create a manager, and e-mail a code that sets the password',
  { branch: branchOption, ...personOptions },
  async (context, { branch: branchName, ...person }) => {
    const branch = await branchNamed(context.db, branchName);
    await withPasswordCode(context, person.email, async trx => {
      await correctNumber(context, trx, person, sql`p.email = ${person.email}`);
      return {
        account: await addStaffAccount(context, trx, person, {
          branchId: branch.id,
          duty: 'manager',
        }),
        news: { kind: 'admin_granted', data: { branch: branch.name } },
      };
    });
    return `Invited ${person.name} to ${branch.name}; the code went to ${person.email}.`;
  },
);
