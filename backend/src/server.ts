import type { Router } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context, Ports } from './context';
import { createContext } from './createContext';
import { connect, type Db } from './db/connect';
import { migrate } from './db/migrate';
import { httpServerFor } from './httpServer';
import { startWorker } from './jobs/worker';
import { createLog } from './log';
import { readBuild } from './pages/browserApp';
import { startRealtime } from './realtime/sockets';
import { type Settings, StartupError } from './settings';
import { within } from './timeLimit';
import { trackWork } from './underWay';

/** How long requests under way may take to finish at shutdown. */
const DRAIN_MS = 10_000;

interface ServerOptions {
  settings: Settings;
  ports: Ports;
  /** The folder of the screens built for browsers. */
  webBuild?: string;
  /** May refuse the database before anything in it is changed. */
  checkDatabase?: (db: Db) => Promise<void>;
  /** Runs on the migrated database before the first request, and may add routes. */
  prepare?: (context: Context) => Promise<Router | undefined>;
  /** False leaves it to the caller to run the sweep of due work. */
  sweeps?: boolean;
  log?: Context['log'];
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
  webBuild,
  checkDatabase,
  prepare,
  sweeps = true,
  log = createLog(settings.LOG_LEVEL),
}: ServerOptions) {
  const { db, pool } = await connect(settings, log);
  await checkDatabase?.(db);
  await migrate(settings.DATABASE_URL, log);

  const context = createContext(settings, ports, db, log);
  const screens = webBuild
    ? await readBuild(webBuild).catch((err: unknown) => {
        log.warn({ err }, 'browser app not built');
        return undefined;
      })
    : undefined;
  const underWay = trackWork();
  const http = httpServerFor(
    createApp(context, settings, screens, await prepare?.(context)),
    underWay,
  );
  const realtime = await startRealtime(
    context,
    http,
    settings.DATABASE_URL,
    underWay,
  );
  const port = await listen(http, settings);
  const worker = await startWorker(context, pool, sweeps);
  log.info({ port }, 'listening');

  return {
    port,
    context,
    async stop() {
      const closed = once(http.close(), 'close');
      const drained = within(DRAIN_MS, closed.then(underWay.idle)).catch(() =>
        http.closeAllConnections(),
      );
      await Promise.all([realtime.stop(), worker.stop(), drained, closed]);
      await db.destroy();
    },
  };
}
