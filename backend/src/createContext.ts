import { createSecretKey } from 'node:crypto';
import type { Logger } from 'pino';
import type { Context, Ports } from './context';
import type { Db } from './db/connect';
import { boundedSenders } from './ports/bounded';
import type { Settings } from './settings';

export const createContext = (
  settings: Settings,
  ports: Ports,
  db: Db,
  log: Logger,
): Context => ({
  ...ports,
  ...boundedSenders(ports),
  db,
  log,
  secret: createSecretKey(settings.JWT_SECRET, 'utf8'),
  publicUrl: settings.PUBLIC_URL,
});
