import {
  type Parent,
  type Parsed,
  Problem,
  type securityApi,
} from '@hoopbell/domain';
import type { CallerContext, Context } from '../../context';
import { onViolation, transaction } from '../../db/transaction';
import { networkOf, orSkip, spend } from '../../limits/throttle';
import { findAccount, readAccount } from './accounts';
import {
  countMessage,
  type Destination,
  destinationsOf,
  mailboxOf,
} from '../../notices/channels';
import { CODE_SENT, offerCode, tryCode } from './codes';
import {
  CODES_ASKED_FROM_ADDRESS,
  CONFIRMATIONS_ASKED,
  WRONG_CODES_FROM_ADDRESS,
} from './limits';

/** Apart from the account's own subject, which strangers' guesses can use up. */
const confirming = (parentId: string) => `${parentId}:confirming`;

async function recipientFor(
  context: Context,
  account: Parent,
  destination: Destination,
) {
  const proved = account.phoneConfirmed || account.emailConfirmed;
  await spend(
    context,
    CONFIRMATIONS_ASKED[proved ? 'proved' : 'unproved'],
    mailboxOf(destination),
  );
  const holder = await findAccount(context.db, destination.sentTo);
  const sender = holder && holder.id !== account.id ? 'rival' : 'anyone';
  // A refusal here would tell that another account uses the address.
  const counted = await orSkip(countMessage(context, destination, sender));
  return counted && { ...destination, parentId: account.id };
}

export async function requestConfirmation(
  context: CallerContext,
  { channel, address }: Parsed<typeof securityApi.requestConfirmation>,
) {
  const account = await readAccount(context.db, context.caller.id);
  const destination = destinationsOf(context, account).find(
    each => each.channel === channel,
  );
  if (address && address !== destination?.sentTo)
    throw new Problem('contact_replaced');
  if (!destination) throw new Problem('channel_unavailable');
  await transaction(context.db, async trx => {
    const counting = { ...context, db: trx };
    await offerCode(
      counting,
      confirming(account.id),
      `confirm_${channel}`,
      () => recipientFor(counting, account, destination),
    );
    await spend(counting, CODES_ASKED_FROM_ADDRESS, networkOf(context.address));
  });
  return CODE_SENT;
}

export async function confirmChannel(
  context: CallerContext,
  { channel, code }: Parsed<typeof securityApi.confirmChannel>,
) {
  const { db, caller, address } = context;
  const refund = await spend(
    context,
    WRONG_CODES_FROM_ADDRESS,
    networkOf(address),
  );
  const tried = await tryCode(
    context,
    confirming(caller.id),
    `confirm_${channel}`,
    code,
  );
  if (tried.result === 'spent') throw Problem.at('code', 'confirmation_spent');
  if (tried.result !== 'right') throw Problem.at('code', 'wrong_confirmation');
  await refund();
  await db
    .updateTable('parents')
    .set(
      channel === 'sms' ? { phoneConfirmed: true } : { emailConfirmed: true },
    )
    .where('id', '=', caller.id)
    .where(channel === 'sms' ? 'phone' : 'email', '=', tried.sentTo)
    .execute()
    .catch(onViolation('one_account_per_email', new Problem('email_taken')));
  return readAccount(db, caller.id);
}
