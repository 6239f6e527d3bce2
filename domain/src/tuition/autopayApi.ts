import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { autopayQuoteSchema, subscriptionSchema } from './schemas';

const withCard = byId.extend({ cardToken: field.line(500) });

export const autopayApi = {
  autopayQuote: endpoint({
    method: 'GET',
    path: '/enrollments/:id/autopay',
    access: 'user',
    summary: 'What starting auto-pay would charge now, and when next',
    input: byId,
    output: autopayQuoteSchema,
  }),
  startAutopay: endpoint({
    method: 'POST',
    path: '/enrollments/:id/autopay',
    access: 'user',
    summary:
      'Pay every month owed and start a plan; 402 on a decline, 409 if the quote that was `shown` no longer holds',
    input: withCard.extend({
      shown: autopayQuoteSchema
        .pick({ total: true, monthlyFee: true })
        .optional(),
    }),
    output: z.object({
      subscription: subscriptionSchema,
      /** The last of the payments made now, if anything was owed. */
      paymentId: field.id.nullable(),
    }),
    idempotent: true,
  }),
  subscriptions: endpoint({
    method: 'GET',
    path: '/subscriptions',
    access: 'user',
    summary: "The caller's plans, newest first; all, or those still running",
    input: z.object({
      status: z.literal('running').optional(),
      cursor: field.id.optional(),
    }),
    output: listOf(subscriptionSchema),
    offline: true,
  }),
  autopayOffers: endpoint({
    method: 'GET',
    path: '/autopay-offers',
    access: 'user',
    summary: "The caller's active enrollments that could have a plan",
    input: z.object({}),
    output: listOf(
      subscriptionSchema.pick({
        enrollmentId: true,
        childName: true,
        classTitle: true,
        monthlyFee: true,
      }),
    ),
    offline: true,
  }),
  changeCard: endpoint({
    method: 'PUT',
    path: '/subscriptions/:id/card',
    access: 'user',
    summary: "Change a plan's card, which then pays what is overdue",
    input: withCard,
    output: subscriptionSchema,
  }),
  agreeToFee: endpoint({
    method: 'PUT',
    path: '/subscriptions/:id/fee-consent',
    access: 'user',
    summary: "Agree to the class's present fee, and pay what waited for that",
    input: byId.extend({ monthlyFee: z.int() }),
    output: subscriptionSchema,
  }),
  cancelAutopay: endpoint({
    method: 'DELETE',
    path: '/subscriptions/:id',
    access: 'user',
    summary: 'Cancel a plan; the enrollment goes on',
    input: byId,
    output: subscriptionSchema,
  }),
};
