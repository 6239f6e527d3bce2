import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { monthsChargedSchema, subscriptionEntrySchema } from './autopay';
import { autopayQuoteSchema, subscriptionSchema } from './schemas';

const withCard = byId.extend({ cardToken: field.line(500) }).strict();

/** What the parent was told would be charged at once. The call is refused if it would be more. */
const shownAmount = z.int().optional();

export const autopayApi = {
  autopayQuote: endpoint({
    method: 'GET',
    path: '/enrollments/:id/autopay',
    action: 'tuition.pay',
    summary: 'What starting auto-pay would charge now, and when next',
    input: byId,
    output: autopayQuoteSchema,
  }),
  startAutopay: endpoint({
    method: 'POST',
    path: '/enrollments/:id/autopay',
    action: 'tuition.pay',
    summary:
      'Pay every month owed and start a subscription; 402 on a decline, 409 if the quote that was `shown` no longer holds',
    input: withCard.extend({
      shown: autopayQuoteSchema
        .pick({ total: true, monthlyFee: true })
        .strict()
        .optional(),
    }),
    output: monthsChargedSchema.extend({
      subscription: subscriptionEntrySchema,
      /** The last of the payments made now, if anything was owed. */
      paymentId: field.id.nullable(),
    }),
  }),
  subscriptions: endpoint({
    method: 'GET',
    path: '/subscriptions',
    action: 'tuition.pay',
    summary:
      "The caller's subscriptions, newest first; all, or those still running",
    input: z.object({
      status: z.literal('running').optional(),
      only: field.id.optional(),
      cursor: field.id.optional(),
    }),
    output: listOf(subscriptionEntrySchema),
    offline: true,
  }),
  autopayOffers: endpoint({
    method: 'GET',
    path: '/autopay-offers',
    action: 'tuition.pay',
    summary: "The caller's active enrollments that could have a subscription",
    input: z.object({}),
    output: listOf(
      subscriptionSchema.pick({
        enrollmentId: true,
        childName: true,
        classTitle: true,
        branchName: true,
        monthlyFee: true,
        siblingDiscount: true,
      }),
    ),
    offline: true,
  }),
  changeCard: endpoint({
    method: 'PUT',
    path: '/subscriptions/:id/card',
    action: 'card.use',
    summary: "Change a subscription's card, which then pays what is overdue",
    input: withCard.extend({ shownAmount }),
    output: subscriptionEntrySchema,
  }),
  agreeToFee: endpoint({
    method: 'PUT',
    path: '/subscriptions/:id/fee-consent',
    action: 'card.use',
    summary: "Agree to the class's present fee, and pay what waited for that",
    input: byId.extend({ monthlyFee: z.int(), shownAmount }).strict(),
    output: subscriptionEntrySchema,
  }),
  cancelAutopay: endpoint({
    method: 'DELETE',
    path: '/subscriptions/:id',
    action: 'tuition.pay',
    summary: 'Cancel a subscription; the enrollment goes on',
    input: byId,
    output: subscriptionEntrySchema,
  }),
};
