import type { authApi, Parsed, securityApi } from '@hoopbell/domain';
import type { CallerContext, Context, RequestContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { alertOwner } from '../notices/notify';
import { forgive } from '../throttle';
import { lockAccount } from './accounts';
import { signOutOthers } from './devices';
import { WRONG_PASSWORDS } from './limits';
import { assertOwnPassword, assertUncommon, hashPassword } from './passwords';
import { proveByCode } from './signIn';
import { admit } from './tokens';

async function storePassword(
  context: Context,
  trx: Db,
  parentId: string,
  passwordHash: string,
) {
  await trx
    .updateTable('parents')
    .set({ passwordHash })
    .where('id', '=', parentId)
    .execute();
  await trx.deleteFrom('codes').where('parentId', '=', parentId).execute();
  await forgive({ ...context, db: trx }, WRONG_PASSWORDS, parentId);
  await alertOwner(context, trx, {
    parentId,
    kind: 'password_changed',
    data: { at: context.clock.now().toISOString() },
  });
}

export async function completeReset(
  context: RequestContext,
  {
    identifier,
    code,
    password,
    deviceName,
  }: Parsed<typeof authApi.completeReset>,
) {
  // Before the code is used up, so that a refused password costs nothing.
  assertUncommon(password, 'password');
  const parentId = await proveByCode(context, 'reset', identifier, code);
  const passwordHash = await hashPassword(password);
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
  const passwordHash = await hashPassword(password);
  await transaction(context.db, async trx => {
    await lockAccount(trx, context.caller);
    await storePassword(context, trx, context.caller.id, passwordHash);
    await signOutOthers({ db: trx, caller: context.caller });
  });
}
