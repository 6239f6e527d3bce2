import { after, DAY, type Instant, shiftDay } from '../core/dates';
import type { Invoice, Payment } from './schemas';

/** The statuses in which an invoice still has to be paid. */
export const OWED = ['unpaid', 'failed'] as const;

export const isOwed = ({ status }: Pick<Invoice, 'status'>) =>
  OWED.some(owed => owed === status);

/** How long "I've sent it" stands, counted from the first time that it is said of an invoice. */
export const CLAIM_MS = 3 * DAY;

export const claimEnd = (claimedAt: Instant) => after(claimedAt, CLAIM_MS);

/** Claiming again never moves the end, or a seat could be held for ever without paying. */
export const mayClaim = (claimedAt: Instant | null, now: Date) =>
  claimedAt === null || now < claimEnd(claimedAt);

const MAX_FAILURES = 3;
const RETRY_DAYS = 3;

/** When a plan is tried again after its nth failure, or null when that failure ends it. */
export const retryDay = (failures: number, failedOn: string) =>
  failures < MAX_FAILURES ? shiftDay(failedOn, RETRY_DAYS) : null;

export const refundable = (payment: Pick<Payment, 'amount' | 'refunded'>) =>
  payment.amount - payment.refunded;
