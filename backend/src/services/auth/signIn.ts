import { type authApi, type Parsed, Problem } from '@hoopbell/domain';
import type { RequestContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { candidatesFor } from './candidates';
import { guessPassword } from './passwords';
import { proveByCode } from './recoveryCodes';
import { admit } from './tokens';

export async function signIn(
  context: RequestContext,
  { password, deviceName, ...identified }: Parsed<typeof authApi.signIn>,
) {
  const candidates = await candidatesFor(context, identified);
  const account = (await guessPassword(context, candidates, password))?.account;
  if (!account) throw new Problem('wrong_credentials');

  return transaction(context.db, async trx => {
    // A reset that finished while the password was being checked must win.
    await lock(trx, { parents: account.id });
    const unchanged = await trx
      .selectFrom('parents')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .executeTakeFirst();
    if (!unchanged) throw new Problem('wrong_credentials');
    return admit(context, trx, account.id, deviceName);
  });
}

export async function signInWithCode(
  context: RequestContext,
  { deviceName, ...proof }: Parsed<typeof authApi.signInWithCode>,
) {
  const { id } = await proveByCode(context, 'sign_in', proof);
  return transaction(context.db, trx => admit(context, trx, id, deviceName));
}
