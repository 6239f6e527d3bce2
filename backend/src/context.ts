import type { Language } from '@hoopbell/domain';
import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Db } from './db/connect';
import type { BillingService } from './ports/billing';
import type { Clock } from './ports/clock';
import type { Mailer } from './ports/mail';
import type { PushSender } from './ports/push';
import type { SmsSender } from './ports/sms';

/** The outside world, handed in by an entry point. A missing provider is never offered to users. */
export interface Ports {
  clock: Clock;
  mail?: Mailer;
  sms?: SmsSender;
  billing?: BillingService;
  push?: PushSender;
}

/** What every service and job works with. */
export interface Context extends Ports {
  db: Db;
  log: Logger;
  secret: KeyObject;
  callers: { load(deviceId: string): Promise<Caller | undefined> };
}

export interface RequestContext extends Context {
  language: Language;
  address: string;
  idempotencyKey?: string;
}

export interface Caller {
  id: string;
  deviceId: string;
  name: string;
  currentBranchId: string;
  /** Null unless the caller is an administrator. */
  adminBranchId: string | null;
}

export interface CallerContext extends RequestContext {
  caller: Caller;
}
