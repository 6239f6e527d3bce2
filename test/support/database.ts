import { randomUUID } from 'node:crypto';
import {
  DEFAULT_DATABASE_URL,
  ensureDatabase,
  runStatement,
  withDatabase,
} from '../../dev/server/database';

/** Only the server and sign-in are taken from DATABASE_URL; its database is never touched. */
const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export async function createDatabase() {
  const name = `hoopbell_test_${randomUUID().replaceAll('-', '')}`;
  const url = withDatabase(serverUrl, name);
  await ensureDatabase(url);
  return {
    url,
    drop: () =>
      runStatement(
        withDatabase(serverUrl, 'postgres'),
        `drop database ${name} with (force)`,
      ),
  };
}
