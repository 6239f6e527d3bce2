import type { Ports } from '@hoopbell/backend/context';
import { connect } from '@hoopbell/backend/db/connect';
import { smtpMailer } from '@hoopbell/backend/ports/mail';
import { startServer } from '@hoopbell/backend/server';
import { readSettings } from '@hoopbell/backend/settings';
import { seedOnce } from '../seed';
import { localBilling } from './billing';
import { settableClock } from './clock';
import { claimDatabase } from './database';
import { plainLog } from './log';
import { createOutbox } from './outbox';
import { localPushSender } from './push';
import { devRoutes } from './routes';
import { sheetProgram } from './sheetProgram';
import { startSmtpInbox } from './smtpInbox';

const DEFAULTS = {
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  JWT_SECRET: 'only-for-development-3f9c1b7e5a2d8046',
};

interface Options {
  /** False leaves the database empty. */
  seed?: boolean;
  /** False runs due work only on POST /dev/jobs. */
  sweeps?: boolean;
  /** A built browser app to serve. */
  webBuild?: string;
  /** Replaces or removes stand-ins. */
  adjust?: (ports: Ports) => Ports;
}

/** The real server, handed a stand-in for each outside service. */
export async function startDevServer(
  env: Record<string, string | undefined>,
  { seed = true, sweeps, webBuild, adjust = ports => ports }: Options = {},
) {
  const settings = readSettings({ ...DEFAULTS, ...env });
  const log = plainLog(settings.LOG_LEVEL);
  // The stand-ins keep their records in the database, where they outlast a restart and serve two servers.
  const { db } = await connect({ ...settings, DATABASE_POOL_SIZE: 3 }, log);
  await claimDatabase(db);
  const clock = await settableClock(db);
  const outbox = createOutbox(db);
  const billing = localBilling(db);
  const inbox = await startSmtpInbox(outbox);

  const server = await startServer({
    settings,
    log,
    sweeps,
    webBuild,
    ports: adjust({
      clock,
      sheetProgram,
      billing,
      mail: smtpMailer(inbox.url, 'HoopBell <hello@hoopbell.example>'),
      sms: { send: (to, text) => outbox.record({ channel: 'sms', to, text }) },
      push: localPushSender(db, outbox),
    }),
    async prepare(context) {
      if (seed) await seedOnce(context);
      return devRoutes(context, { clock, outbox, billing });
    },
  });

  return {
    url: `http://127.0.0.1:${server.port}`,
    context: server.context,
    async stop() {
      await server.stop();
      await inbox.stop();
      await db.destroy();
    },
  };
}
