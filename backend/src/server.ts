import type { Router } from 'express';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context, Ports } from './context';
import { createContext } from './createContext';
import { connect, type Db } from './db/connect';
import { migrate } from './db/migrate';
import { startWorker } from './jobs/worker';
import { createLog } from './log';
import { startRealtime } from './realtime/sockets';
import { type Settings, StartupError } from './settings';

/** How long requests under way may take to finish at shutdown. */
const DRAIN_MS = 10_000;

interface ServerOptions {
  settings: Settings;
  ports: Ports;
  /** May refuse the database before anything in it is changed. */
  checkDatabase?: (db: Db) => Promise<void>;
  /** Runs on the migrated database before the first request, and may add routes. */
  prepare?: (context: Context) => Promise<Router | undefined>;
  /** False leaves it to the caller to run the sweep of due work. */
  sweeps?: boolean;
}

async function listen(http: Server, { PORT, HOST }: Settings) {
  try {
    await once(http.listen(PORT, HOST), 'listening');
  } catch (cause) {
    throw new StartupError(
      `Port ${PORT} is taken or not allowed: stop the program that uses it, or set PORT to another.`,
      { cause },
    );
  }
  return (http.address() as AddressInfo).port;
}

export async function startServer({
  settings,
  ports,
  checkDatabase,
  prepare,
  sweeps = true,
}: ServerOptions) {
  const log = createLog(settings.LOG_LEVEL);
  const { db, pool } = await connect(settings, log);
  await checkDatabase?.(db);
  await migrate(db, pool, log);

  const context = createContext(settings, ports, db, log);
  const http = createServer(
    createApp(context, settings, await prepare?.(context)),
  );
  const realtime = await startRealtime(context, http, settings.DATABASE_URL);
  const port = await listen(http, settings);
  const worker = await startWorker(context, pool, sweeps);
  log.info({ port }, 'listening');

  return {
    port,
    context,
    async stop() {
      const closed = once(http.close(), 'close');
      const impatience = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
      await Promise.all([realtime.stop(), worker.stop(), closed]);
      clearTimeout(impatience);
      await db.destroy();
    },
  };
}
