import type { Channel } from '@hoopbell/domain';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';

type Contacts = Pick<
  Selectable<Tables['parents']>,
  'phone' | 'email' | 'phoneConfirmed' | 'emailConfirmed'
>;

export interface Destination {
  channel: Channel;
  sentTo: string;
}

/** Where this server can reach an account, by text first. */
export function destinationsOf({ sms, mail }: Context, account: Contacts) {
  const all: (Destination & { confirmed: boolean })[] = [];
  if (sms && account.phone)
    all.push({
      channel: 'sms',
      sentTo: account.phone,
      confirmed: account.phoneConfirmed,
    });
  if (mail && account.email)
    all.push({
      channel: 'email',
      sentTo: account.email,
      confirmed: account.emailConfirmed,
    });
  return all;
}

export const confirmedDestinationsOf = (context: Context, account: Contacts) =>
  destinationsOf(context, account).filter(destination => destination.confirmed);

export function sendTo(
  { sms, mail }: Context,
  { channel, sentTo }: Destination,
  subject: string,
  text: string,
) {
  const sending =
    channel === 'sms'
      ? sms?.send(sentTo, `[HoopBell] ${text}`)
      : mail?.send({ to: sentTo, subject: `[HoopBell] ${subject}`, text });
  return (
    sending ??
    Promise.reject(new Error(`This server has no ${channel} provider`))
  );
}
