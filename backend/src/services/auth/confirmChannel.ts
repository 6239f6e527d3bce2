import {
  type Channel,
  type Parsed,
  Problem,
  type securityApi,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { onViolation } from '../../db/transaction';
import { readAccount } from './accounts';
import { destinationsOf } from './channels';
import { offerCode, redeemCode } from './codes';

export async function requestConfirmation(
  context: CallerContext,
  { channel }: { channel: Channel },
) {
  const account = await readAccount(context.db, context.caller.id);
  const destination = destinationsOf(context, account).find(
    each => each.channel === channel,
  );
  if (!destination) throw new Problem('channel_unavailable');
  return offerCode(context, account.id, `confirm_${channel}`, destination);
}

export async function confirmChannel(
  context: CallerContext,
  { channel, code }: Parsed<typeof securityApi.confirmChannel>,
) {
  const { db, caller } = context;
  const sentTo = await redeemCode(
    context,
    caller.id,
    caller.id,
    `confirm_${channel}`,
    code,
  );
  if (!sentTo) throw Problem.at('code', 'wrong_confirmation');
  await db
    .updateTable('parents')
    .set(
      channel === 'sms' ? { phoneConfirmed: true } : { emailConfirmed: true },
    )
    .where('id', '=', caller.id)
    .where(channel === 'sms' ? 'phone' : 'email', '=', sentTo)
    .execute()
    .catch(onViolation('one_account_per_email', new Problem('email_taken')));
  return readAccount(db, caller.id);
}
