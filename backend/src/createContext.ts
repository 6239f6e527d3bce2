import { createSecretKey } from 'node:crypto';
import type { Logger } from 'pino';
import type { Context, Ports } from './context';
import type { Db } from './db/connect';
import { callerLookup } from './services/auth/authenticate';
import type { Settings } from './settings';

export const createContext = (
  settings: Settings,
  ports: Ports,
  db: Db,
  log: Logger,
): Context => ({
  ...ports,
  db,
  log,
  secret: createSecretKey(settings.JWT_SECRET, 'utf8'),
  callers: callerLookup(db, ports.clock),
});
