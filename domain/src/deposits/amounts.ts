import { firstDayOf, seoulDay, seoulTime } from '../core/dates';
import { balanceOf } from '../tuition/rules';
import type { LedgerRow } from '../tuition/schemas';
import type { Deposit } from './identity';
import { nameKey } from './senders';

export interface OwedInvoice extends Pick<
  LedgerRow,
  | 'id'
  | 'parentId'
  | 'childName'
  | 'classTitle'
  | 'month'
  | 'status'
  | 'balance'
  | 'claimOpen'
  | 'claimedAt'
> {
  issuedAt: string;
}

/** A deposit made before both an invoice's month and its issue was not sent for that invoice. */
export const couldBeFor = (
  { day, time }: Deposit,
  { month, issuedAt }: OwedInvoice,
) =>
  day >= firstDayOf(month) ||
  `${day} ${time ?? '24'}` >= `${seoulDay(issuedAt)} ${seoulTime(issuedAt)}`;

/**
 * Of invoices listed oldest first, all or the one that an amount pays exactly. Among equals it is the
 * one that the family reported, or else of the oldest month, and there the child's whom the sender names.
 */
export function paidExactly(
  amount: number,
  sender: string,
  invoices: OwedInvoice[],
) {
  const owed = invoices.filter(invoice => invoice.balance > 0);
  if (balanceOf(owed) === amount) return owed;
  const equal = owed.filter(invoice => invoice.balance === amount);
  const one =
    equal.find(invoice => invoice.claimOpen) ??
    equal.find(
      ({ month, childName }) =>
        month === equal[0]?.month &&
        nameKey(sender).includes(nameKey(childName)),
    ) ??
    equal[0];
  return one && [one];
}
