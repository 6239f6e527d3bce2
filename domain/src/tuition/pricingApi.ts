import * as z from 'zod';
import { byId, endpoint } from '../core/endpoint';
import * as field from '../core/fields';
import { readCount } from '../core/typing';
import type { ProblemCode } from '../problems';
import { signedWon } from './amounts';
import { invoiceLineSchema } from './lines';
import { refundRule } from './refundRules';
import { deskReason, shownAmount } from './schemas';

export const pricingSchema = z.object({
  /** 0 is off. */
  siblingPercent: z.int(),
  prorateFirstMonth: z.boolean(),
  /** A day that a month lacks stands for its last. Null is off. */
  dueDay: z.int().nullable(),
  refundRule,
});
export type Pricing = z.infer<typeof pricingSchema>;

/** A whole number, sent as one or typed as 10% or 25일. */
const countBetween = (least: number, most: number, code: ProblemCode) =>
  z.union([z.string(), z.number().transform(String)]).pipe(
    field.typed(text => {
      const count = readCount(text.replace(/[%％일]\s*$/, '')) ?? -1;
      return count >= least && count <= most ? count : undefined;
    }, code),
  );

/** Whom each of a branch's prices touches, or would touch if it were set. */
const pricingReachSchema = z.object({
  /** The seats that a sibling discount comes off next month. */
  siblingSeats: z.array(
    z.object({ childName: z.string(), classTitle: z.string(), fee: z.int() }),
  ),
  /** The classes that have met this month and will again, so that joining now is prorated. */
  classesUnderWay: z.array(
    z.object({
      title: z.string(),
      fee: z.int(),
      sessions: invoiceLineSchema.shape.sessions.unwrap(),
    }),
  ),
  /** The children whose families a due day has reminded, for what is owed now. */
  owingChildren: z.array(z.string()),
});

const standingLinesSchema = z.object({
  childName: z.string(),
  classTitle: z.string(),
  items: z.array(
    z.object({ id: field.id, amount: z.int(), reason: z.string() }),
  ),
  /** The first month that has no invoice yet, and its price as things stand. */
  month: field.month,
  lines: z.array(invoiceLineSchema),
  /** The most that auto-pay may charge, if it is on. */
  agreedAmount: z.int().nullable(),
});

export const pricingApi = {
  pricing: endpoint({
    method: 'GET',
    path: '/branches/:id/pricing',
    action: 'money.record',
    summary: "A branch's prices",
    input: byId,
    output: pricingSchema,
  }),
  pricingReach: endpoint({
    method: 'GET',
    path: '/branches/:id/pricing/reach',
    action: 'money.record',
    summary:
      "The seats, classes and children that each of a branch's prices touches, or would touch",
    input: byId,
    output: pricingReachSchema,
  }),
  setPricing: endpoint({
    method: 'PUT',
    path: '/branches/:id/pricing',
    action: 'money.record',
    summary:
      "Change any of a branch's prices, for invoices issued from now; 409 if they are no longer as `shown`",
    input: byId
      .extend({
        ...pricingSchema.partial().shape,
        siblingPercent: countBetween(0, 100, 'bad_percent').nullish(),
        dueDay: countBetween(1, 31, 'bad_due_day').nullish(),
        shown: pricingSchema.strict().optional(),
      })
      .strict(),
    output: pricingSchema,
  }),
  standingLines: endpoint({
    method: 'GET',
    path: '/enrollments/:id/standing-lines',
    action: 'money.record',
    summary: "An enrollment's monthly discounts and extras, and its next price",
    input: byId,
    output: standingLinesSchema,
  }),
  addStandingLine: endpoint({
    method: 'POST',
    path: '/enrollments/:id/standing-lines',
    action: 'money.record',
    summary:
      "Add an extra to each of an enrollment's coming invoices; a negative one is a discount",
    input: byId
      .extend({ amount: signedWon, ...deskReason.shape, shownAmount })
      .strict(),
    output: standingLinesSchema,
  }),
  endStandingLine: endpoint({
    method: 'DELETE',
    path: '/enrollments/:id/standing-lines/:lineId',
    action: 'money.record',
    summary: 'Leave a monthly discount or extra off the coming invoices',
    input: byId.extend({ lineId: field.id }).strict(),
    output: standingLinesSchema,
  }),
};
