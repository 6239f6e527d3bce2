import { type authApi, type Parsed, Problem } from '@hoopbell/domain';
import type { RequestContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { findAccount } from './accounts';
import { confirmedDestinationsOf } from './channels';
import { offerCode, redeemCode } from './codes';
import { guessPassword } from './passwords';
import { admit } from './tokens';

// An identifier with no account is throttled and answered exactly like one that has.

type PublicPurpose = 'sign_in' | 'reset';

export async function signIn(
  context: RequestContext,
  { identifier, password, deviceName }: Parsed<typeof authApi.signIn>,
) {
  const account = await findAccount(context.db, identifier);
  const right = await guessPassword(
    context,
    account?.id ?? identifier,
    account?.passwordHash,
    password,
  );
  if (!account || !right) throw new Problem('wrong_credentials');

  return transaction(context.db, async trx => {
    // A reset that finished while the password was being checked must win.
    await lock(trx, { parents: account.id });
    const latest = await findAccount(trx, identifier);
    if (latest?.passwordHash !== account.passwordHash)
      throw new Problem('wrong_credentials');
    return admit(context, trx, account.id, deviceName);
  });
}

export const requestCode =
  (purpose: PublicPurpose) =>
  async (context: RequestContext, { identifier }: { identifier: string }) => {
    const account = await findAccount(context.db, identifier);
    const confirmed = account ? confirmedDestinationsOf(context, account) : [];
    const destination =
      confirmed.find(({ sentTo }) => sentTo === identifier) ?? confirmed[0];
    return offerCode(context, account?.id ?? identifier, purpose, destination);
  };

/** The id of the account that a code proves. */
export async function proveByCode(
  context: RequestContext,
  purpose: PublicPurpose,
  identifier: string,
  code: string,
) {
  const id = (await findAccount(context.db, identifier))?.id;
  const sentTo = await redeemCode(context, id ?? identifier, id, purpose, code);
  if (!id || !sentTo) throw Problem.at('code', 'wrong_code');
  return id;
}

export async function signInWithCode(
  context: RequestContext,
  { identifier, code, deviceName }: Parsed<typeof authApi.signInWithCode>,
) {
  const parentId = await proveByCode(context, 'sign_in', identifier, code);
  return transaction(context.db, trx =>
    admit(context, trx, parentId, deviceName),
  );
}
