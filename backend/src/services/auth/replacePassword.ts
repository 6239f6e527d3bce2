import type { authApi, Parsed, securityApi } from '@hoopbell/domain';
import type { CallerContext, Context, RequestContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { alertOwner } from '../../notices/notify';
import { forgive } from '../../limits/throttle';
import { lockAccount, readAccount } from './accounts';
import { signOutOthers } from './devices';
import { WRONG_PASSWORDS } from './limits';
import {
  assertOwnPassword,
  assertUncommon,
  hashPassword,
  saltFor,
} from './passwords';
import { proveByCode } from './recoveryCodes';
import { admit } from './tokens';

async function storePassword(
  context: Context,
  trx: Db,
  parentId: string,
  passwordHash: string,
) {
  const was = await trx
    .selectFrom('parents')
    .select('passwordHash')
    .where('id', '=', parentId)
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('parents')
    .set({ passwordHash })
    .where('id', '=', parentId)
    .execute();
  await trx.deleteFrom('codes').where('parentId', '=', parentId).execute();
  await forgive({ ...context, db: trx }, WRONG_PASSWORDS, parentId);
  if (was.passwordHash === null) return;
  await alertOwner(context, trx, {
    to: { parentId },
    kind: 'password_changed',
    data: { at: context.clock.now().toISOString() },
  });
}

export async function completeReset(
  context: RequestContext,
  { password, deviceName, ...proof }: Parsed<typeof authApi.completeReset>,
) {
  // Before the code is used up, so that a refused password costs nothing.
  assertUncommon(password, 'password');
  const { id: parentId, email } = await proveByCode(context, 'reset', proof);
  const passwordHash = await hashPassword(password, saltFor(context, email));
  return transaction(context.db, async trx => {
    await storePassword(context, trx, parentId, passwordHash);
    await trx.deleteFrom('devices').where('parentId', '=', parentId).execute();
    return admit(context, trx, parentId, deviceName);
  });
}

export async function changePassword(
  context: CallerContext,
  { currentPassword, password }: Parsed<typeof securityApi.changePassword>,
) {
  assertUncommon(password, 'password');
  await assertOwnPassword(context, currentPassword, 'currentPassword');
  const { email } = await readAccount(context.db, context.caller.id);
  const passwordHash = await hashPassword(password, saltFor(context, email));
  await transaction(context.db, async trx => {
    await lockAccount(trx, context.caller);
    await storePassword(context, trx, context.caller.id, passwordHash);
    await signOutOthers({ db: trx, caller: context.caller });
  });
}
