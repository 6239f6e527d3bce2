import * as z from 'zod';
import { monthOf } from '../core/dates';
import * as field from '../core/fields';
import { totalOf } from './pricing';
import {
  enrollmentEntrySchema,
  monthAmountSchema,
} from '../enrollment/schemas';
import { subscriptionSchema } from './schemas';

/** A subscription with how its enrollment's tuition stands. */
export const subscriptionEntrySchema = subscriptionSchema.extend({
  endMonth: enrollmentEntrySchema.shape.endMonth,
  /** Each unpaid invoice's balance, and the whole of what it `billed`. */
  owed: z.array(monthAmountSchema.extend({ id: field.id, billed: z.int() })),
  /** Nothing is charged for now: a reported transfer or an earlier charge is being confirmed. */
  paused: z.boolean(),
  /** The guardian whose card it is, unless that is the caller. The card's label is then withheld. */
  otherPayer: z.string().nullable(),
});
export type SubscriptionEntry = z.infer<typeof subscriptionEntrySchema>;

/** The months that starting auto-pay charged. A refusal that came part-way has them as its `details`. */
export const monthsChargedSchema = z.object({
  charged: z.array(monthAmountSchema.extend({ paymentId: field.id })),
});
export type MonthCharged = z.infer<
  typeof monthsChargedSchema
>['charged'][number];

/** The invoices that auto-pay leaves alone, since they are above the fee that the parent agreed to. */
export const skippedInvoices = ({ owed, agreedAmount }: SubscriptionEntry) =>
  owed.filter(invoice => invoice.billed > agreedAmount);

export const chargedOnNewCard = ({ paused, overdue }: SubscriptionEntry) =>
  paused ? 0 : overdue;

/** A card that has failed is not tried before its day, whatever is agreed to meanwhile. */
export const chargedOnConsent = ({
  paused,
  status,
  owed,
  monthlyFee,
  agreedAmount,
}: SubscriptionEntry) =>
  paused || status === 'past_due'
    ? 0
    : totalOf(
        owed.filter(
          ({ billed }) => billed <= Math.max(monthlyFee, agreedAmount),
        ),
      );

/** What the next month costs. Auto-pay is agreed for the whole fee, since a sibling may leave. */
export const monthlyPrice = ({
  monthlyFee,
  siblingDiscount,
}: Pick<SubscriptionEntry, 'monthlyFee' | 'siblingDiscount'>) =>
  monthlyFee - siblingDiscount;

/** When the card is next charged, or why it will not be. */
export function nextCharge(subscription: SubscriptionEntry) {
  const { nextChargeDate, endMonth, paused, overdue, agreedAmount } =
    subscription;
  if (endMonth && monthOf(nextChargeDate) > endMonth)
    return { none: 'ending' } as const;
  if (paused) return { none: 'paused' } as const;
  if (overdue === 0 && monthlyPrice(subscription) > agreedAmount)
    return { none: 'consent' } as const;
  return { date: nextChargeDate };
}
