import type { Ports } from './context';
import { systemClock } from './ports/clock';
import { smtpMailer } from './ports/mail';
import type { Settings } from './settings';

/** The outside world of the server and the operator's command. An academy adds its SMS, push and card providers here. */
export const providers = ({ SMTP_URL, MAIL_FROM }: Settings): Ports => ({
  clock: systemClock,
  mail: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : undefined,
});
