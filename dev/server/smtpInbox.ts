import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { Outbox } from './outbox';

/** A real SMTP server on loopback, which files each message in the outbox. */
export async function startSmtpInbox(outbox: Pick<Outbox, 'record'>) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(recipient => recipient.address).join(', ');
      simpleParser(stream)
        .then(mail =>
          outbox.record({
            channel: 'email',
            to,
            text: mail.text?.trim() ?? '',
          }),
        )
        .then(() => done(), done);
    },
  });
  // A sender that is killed mid-message is its own problem.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
