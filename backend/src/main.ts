import { assertNotSample } from './db/sampleMark';
import { runUntilStopped } from './process';
import { providers } from './providers';
import { startServer } from './server';
import { readSettings } from './settings';

await runUntilStopped(async () => {
  const settings = readSettings(process.env);
  const server = await startServer({
    settings,
    ports: providers(settings),
    checkDatabase: assertNotSample,
  });
  // Node's own report prints the whole error, which can quote a family's data.
  process.on('uncaughtException', err => {
    server.context.log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  return server;
});
