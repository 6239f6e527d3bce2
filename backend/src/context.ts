import type { Duty, GuardianKind, Language } from '@hoopbell/domain';
import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Db } from './db/connect';
import type { BillingService } from './ports/billing';
import type { Clock } from './ports/clock';
import type { Mailer } from './ports/mail';
import type { PushSender } from './ports/push';
import type { SmsSender } from './ports/sms';
import type { Journal } from './repeats/journal';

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
  /** Where people reach this server. Links are built from it, never from a request. */
  publicUrl?: string;
}

export interface RequestContext extends Context {
  language: Language;
  address: string;
  /** Present when the request came with an Idempotency-Key. */
  journal?: Journal;
  /** She is at a shared computer, so a sign-in that begins now is a brief one. */
  brief?: boolean;
}

export interface Caller {
  id: string;
  deviceId: string;
  name: string;
  currentBranchId: string;
  /** The branch being worked at, which by itself grants nothing. */
  adminBranchId: string | null;
  /** By family id, the oldest family first. */
  families: Record<string, GuardianKind>;
  /** By branch id. */
  duties: Record<string, Duty>;
}

/** Whose a record is. */
export interface Owners {
  branchId?: string;
  /** For a family or a child, which several branches may know. */
  branchIds?: string[];
  familyId?: string;
  payerId?: string;
}

/** What access found out in letting a request through. */
export interface Scope extends Owners {
  /** The families for which the caller may do this. A list shows only theirs. */
  familyIds: string[];
  /** The caller may do this by a duty at the record's branch. */
  asStaff: boolean;
}

export interface CallerContext extends RequestContext {
  caller: Caller;
  scope: Scope;
}

/**
 * Each step asks what is due by the clock. It is safe to repeat and to run on two
 * servers at once, and a long one stops early when `stopping` is aborted.
 */
export type SweepStep = (
  context: Context,
  stopping?: AbortSignal,
) => Promise<void>;
