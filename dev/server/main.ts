import { runUntilStopped } from '@hoopbell/backend/process';
import { LOGINS, PASSWORD } from '../logins';
import { serveWeb } from '../web/serve';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './database';
import { startDevServer } from './start';

await runUntilStopped(async () => {
  const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await ensureDatabase(DATABASE_URL);
  const server = await startDevServer({ ...process.env, DATABASE_URL });
  const web = process.argv.includes('--api-only')
    ? undefined
    : await serveWeb(server.url, Number(process.env.WEB_PORT || 5173));

  console.log(
    [
      '',
      'HoopBell is running. Ctrl-C stops it.',
      ...(web ? [`  App     ${web.url}`] : []),
      `  Server  ${server.url}`,
      '',
      `Test logins, all with the password ${PASSWORD}`,
      ...LOGINS.map(
        ({ phone, role, name, branch }) =>
          `  ${phone}  ${role.padEnd(6)}  ${name} (${branch})`,
      ),
      '',
    ].join('\n'),
  );

  return {
    async stop() {
      await web?.stop();
      await server.stop();
    },
  };
});
