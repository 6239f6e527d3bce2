import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';
import { startSmtpInbox } from '../../dev/server/smtpInbox';
import { NOW } from './academy';
import { createDatabase } from './database';
import { runProgramAt } from './serverProcess';

/** The built server and operator's command from NOW on, with an empty database and an SMTP server that refuses nobody@. */
export async function openSite() {
  const database = await createDatabase();
  const mail = [];
  const inbox = await startSmtpInbox({
    async record(message) {
      if (message.to.startsWith('nobody@'))
        throw new Error(`No mailbox for ${message.to}`);
      mail.push(message);
    },
  });
  const settings = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    HOST: '127.0.0.1',
    PORT: '0',
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'HoopBell <hello@example.com>',
    LOG_LEVEL: 'debug',
  };
  const programs = [];
  const shift = Date.parse(NOW) - Date.now();
  function run(args, env = {}) {
    const now = new Date(Date.now() + shift);
    programs.push(runProgramAt(now, args, { ...settings, ...env }));
    return programs.at(-1);
  }

  return {
    settings,
    runServer: (env?) => run(['backend/dist/main.js'], env),
    async startServer() {
      const server = this.runServer();
      const [, port] = await server.printed(/"port":(\d+)/);
      return { ...server, url: `http://127.0.0.1:${port}` };
    },
    operator: (line, env?) =>
      run(['backend/dist/operator.js', ...line.split(' ')], env).exited,
    /** Waits for a message with a code, and takes it out of the inbox. */
    async codeFor(to) {
      const find = () =>
        mail.findIndex(each => each.to === to && /\d{6}/.test(each.text));
      await expect.poll(find, { timeout: 20_000 }).not.toBe(-1);
      return mail.splice(find(), 1)[0].text.match(/\d{6}/)[0];
    },
    async close() {
      await Promise.all(programs.map(program => program.kill()));
      await inbox.stop();
      await database.drop();
    },
  };
}
