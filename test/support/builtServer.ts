import { SAMPLE_MARK } from '@hoopbell/backend/db/sampleMark';
import { runStatement } from '../../dev/server/database';
import { rebuildIfStale } from './productionBuild';
import { runProgramAt } from './serverProcess';

/** What `npm run build` made, run as `npm start` runs it, on a test academy's database and at its time. */
export async function startBuiltServer({ context, databaseUrl }) {
  await rebuildIfStale('backend');
  await rebuildIfStale('web');
  // The database has no test logins, but the dev server that made it has marked it.
  await runStatement(databaseUrl, `drop table dev.${SAMPLE_MARK}`);
  const server = runProgramAt(context.clock.now(), ['backend/dist/main.js'], {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    HOST: '127.0.0.1',
    PORT: '0',
    JWT_SECRET: context.secret.export().toString(),
  });
  const [, port] = await server.printed(/"port":(\d+)/);
  return { ...server, url: `http://127.0.0.1:${port}` };
}
