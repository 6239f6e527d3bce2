import { fileURLToPath } from 'node:url';
import { assertNotSample } from './db/sampleMark';
import { logConsoleFaults } from './log';
import { runUntilStopped } from './process';
import { providers } from './providers';
import { startServer } from './server';
import { readSettings } from './settings';

await runUntilStopped(async () => {
  const settings = readSettings(process.env);
  const server = await startServer({
    settings,
    ports: providers(settings),
    webBuild: fileURLToPath(new URL('../../web/dist', import.meta.url)),
    checkDatabase: assertNotSample,
  });
  logConsoleFaults(server.context.log);
  // Node's own report prints the whole error, which can quote a family's data.
  process.on('uncaughtException', err => {
    server.context.log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  return server;
});
