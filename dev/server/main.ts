import { logConsoleFaults } from '@hoopbell/backend/log';
import { runUntilStopped } from '@hoopbell/backend/process';
import { WEB_ROOT } from '../../web/tools/config';
import { LOGIN_GUIDE, PASSWORD } from '../logins';
import { serveWeb } from '../web/serve';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './database';
import { startDevServer } from './start';

await runUntilStopped(async () => {
  const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await ensureDatabase(DATABASE_URL);
  const webPort = Number(process.env.WEB_PORT || 5173);
  const server = await startDevServer(
    {
      PUBLIC_URL: `http://127.0.0.1:${webPort}`,
      ...process.env,
      DATABASE_URL,
    },
    // Vite serves the screens, so the server needs only the fonts of its public pages.
    { webBuild: `${WEB_ROOT}fonts` },
  );
  const web = process.argv.includes('--api-only')
    ? undefined
    : await serveWeb(server.url, webPort);

  logConsoleFaults(server.context.log);
  console.log(
    [
      '',
      'HoopBell is running. Ctrl-C stops it.',
      ...(web ? [`  App     ${web.url}`] : []),
      `  Server  ${server.url}`,
      '',
      `Test logins, all with the password ${PASSWORD}`,
      ...LOGIN_GUIDE.flatMap(({ heading, logins }) => [
        '',
        heading,
        ...logins.map(
          ({ phone, kind, name }) => `  ${phone}  ${kind.padEnd(9)}  ${name}`,
        ),
      ]),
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
