import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { USUAL_LOCK_WAIT } from './lockWaits';

/** The longest wait for a free connection, or for a new one. */
const CONNECT_MS = 5000;
/** Beyond statement_timeout, so that only a dead connection stays silent this long. */
const SILENCE_MS = 10_000;

const SESSION_SETTINGS = `
  ${USUAL_LOCK_WAIT};
  set statement_timeout = '8s';
  -- These two free the locks of a server that has frozen or been cut off.
  set idle_in_transaction_session_timeout = '10s';
  set tcp_user_timeout = '20s';
  -- No query here runs for as long as compiling it would take.
  set jit = off;
  -- The default assumes spinning disks, and has one branch's reports scan every branch's rows.
  set random_page_cost = 1.1`;

/** After query_timeout, pg would hand the silent connection to the next caller. This closes it. */
function closeWhenSilent(client: pg.Client) {
  const query: (...args: unknown[]) => Promise<unknown> | undefined =
    client.query.bind(client);
  Object.assign(client, {
    query: (...args: unknown[]) =>
      query(...args)?.catch((error: unknown) => {
        if (!(error instanceof pg.DatabaseError)) void client.end();
        throw error;
      }),
  });
}

export const boundedConnection = (connectionString: string) => ({
  connectionString,
  connectionTimeoutMillis: CONNECT_MS,
  query_timeout: SILENCE_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: SILENCE_MS,
});

/** Connections on which no wait is without end. */
export function openPool(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  log: Logger,
) {
  // The pool replaces a lost connection; unheard, its error would end the process.
  const lost = (err: Error) => log.warn({ err }, 'database connection lost');
  return new pg.Pool({
    ...boundedConnection(settings.DATABASE_URL),
    max: settings.DATABASE_POOL_SIZE,
    onConnect(client) {
      closeWhenSilent(client as pg.Client);
      return client.query(SESSION_SETTINGS);
    },
  })
    .on('error', lost)
    .on('connect', client => client.on('error', lost));
}
