import {
  after,
  DAY,
  seoulDay,
  seoulInstant,
  seoulTime,
  shiftDay,
} from '../core/dates';
import { totalOf } from './pricing';
import type { Invoice, InvoiceEntry, LedgerRow, Payment } from './schemas';

/** The statuses in which an invoice still has to be paid. */
export const OWED = ['unpaid', 'failed'] as const;

export const isOwed = ({ status }: Pick<Invoice, 'status'>) =>
  OWED.some(owed => owed === status);

/** What the first rejection of a reported transfer leaves the family, to pay in. */
export const REJECTION_GRACE_MS = 3 * DAY;

/** No deadline applies while a report waits, unless one was rejected before. */
export const reportHolds = (
  invoice: Pick<InvoiceEntry, 'claimOpen' | 'graceUntil'>,
) => invoice.claimOpen && !invoice.graceUntil;

/** Staff last told of a report by this time are told again: at nine the next morning, or after a day if that is sooner. */
export const staffReminderCutoff = (now: Date) =>
  seoulTime(now) >= '09:00'
    ? after(seoulInstant(seoulDay(now)), -1)
    : after(now, -DAY);

const MAX_FAILURES = 3;
const RETRY_DAYS = 3;

/** When a subscription is tried again after its nth failure, or null when that failure ends it. */
export const retryDay = (failures: number, failedOn: string) =>
  failures < MAX_FAILURES ? shiftDay(failedOn, RETRY_DAYS) : null;

export const refundable = (
  payment: Pick<Payment, 'amount' | 'refunded' | 'undone'>,
) => (payment.undone ? 0 : payment.amount - payment.refunded);

/** A card charge or a reported transfer is being confirmed, so it is not to be paid again. */
export const isAwaited = (
  invoice: Pick<InvoiceEntry, 'checking' | 'claimOpen'>,
) => invoice.checking || invoice.claimOpen;

export const balanceOf = (invoices: Pick<Invoice, 'balance'>[]) =>
  invoices.reduce((sum, { balance }) => sum + balance, 0);

/** How much of a payment an invoice takes: its balance or, of a transfer that it no longer needs, what was reported. */
export const roomFor =
  (method: Payment['method']) =>
  ({ id, balance, reported }: Pick<LedgerRow, 'id' | 'balance' | 'reported'>) =>
    balance > 0 || method !== 'bank_transfer'
      ? balance
      : totalOf(reported.filter(each => each.id === id));

const OLDEST_DAYS = 731;

/** Money is booked for today, or a day in the last two years. */
export const isBookableDay = (day: string, today: string) =>
  day <= today && Date.parse(today) - Date.parse(day) <= OLDEST_DAYS * DAY;

/** How many days before its due day an invoice is first reminded of. */
export const REMINDER_DAYS_BEFORE = 3;

/** The days allowed for an invoice that comes after its month's due day. */
export const DAYS_TO_PAY = 7;

/** Sorts items into lists by a key, in the order in which each key first comes. */
export function groupsOf<T>(items: T[], keyOf: (item: T) => string) {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

/** A family's money is kept branch by branch. */
export interface FamilyAtBranch {
  familyId: string;
  branchId: string;
}

/** A list for each family and branch. */
export const billsOf = <T extends FamilyAtBranch>(invoices: T[]) =>
  groupsOf(invoices, each => each.familyId + each.branchId);
