import { assertNotSample } from './db/sampleMark';
import { systemClock } from './ports/clock';
import { smtpMailer } from './ports/mail';
import { runUntilStopped } from './process';
import { startServer } from './server';
import { readSettings } from './settings';

await runUntilStopped(() => {
  const settings = readSettings(process.env);
  const { SMTP_URL, MAIL_FROM } = settings;
  return startServer({
    settings,
    ports: {
      clock: systemClock,
      mail: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    },
    checkDatabase: assertNotSample,
  });
});
