import type { Channel } from '@hoopbell/domain';
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { orSkip, spend } from '../limits/throttle';
import { MESSAGES } from './limits';

export type Contacts = Pick<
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

/** One mailbox answers to any +tag, and at Gmail to any placing of dots. */
export function mailboxOf({ sentTo }: Destination) {
  const [name = '', host] = sentTo.replace(/\+.*@/, '@').split('@');
  if (!host) return sentTo;
  return ['gmail.com', 'googlemail.com'].includes(host)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${host}`;
}

/** Counts a message towards its destination's ten a day, or refuses. */
export const countMessage = (
  context: Context,
  destination: Destination,
  sender: keyof typeof MESSAGES,
) => spend(context, MESSAGES[sender], mailboxOf(destination));

/** Sends a message, unless its destination has had its share for the day, and tells which. */
export async function sendTo(
  context: Context,
  destination: Destination,
  subject: string,
  text: string,
  limit = MESSAGES.alert,
) {
  const refund = await orSkip(spend(context, limit, mailboxOf(destination)));
  if (!refund) return false;
  try {
    await transmit(context, destination, subject, text);
    return true;
  } catch (error) {
    await refund();
    throw error;
  }
}

/** Sends without counting: for a code, which was counted when asked for, and for the operator. */
export function transmit(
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
