import type { Ports } from '../context';
import { within } from '../timeLimit';

/** The longest that one mail, text or push may take. It is then tried again later. */
export const SEND_MS = 15_000;

/** The same senders, but none can keep a job waiting. */
export const boundedSenders = ({
  mail,
  sms,
  push,
}: Ports): Pick<Ports, 'mail' | 'sms' | 'push'> => ({
  mail: mail && { send: message => within(SEND_MS, mail.send(message)) },
  sms: sms && { send: (to, text) => within(SEND_MS, sms.send(to, text)) },
  push: push && {
    notify: (userId, message) => within(SEND_MS, push.notify(userId, message)),
  },
});
