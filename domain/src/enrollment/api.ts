import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { wonOrNothing } from '../tuition/amounts';
import { refundLineSchema } from '../tuition/refundRules';
import { firstMonthSchema, invoiceSchema } from '../tuition/schemas';
import {
  catalogClassSchema,
  enrollmentDetailSchema,
  enrollmentEntrySchema,
  enrollmentSchema,
  familyStandingSchema,
} from './schemas';
import { unpaidSeatsApi } from './unpaidSeatsApi';

/** Why a family is leaving, which its branch is told. */
export const leavingReasonField = field.blankable(field.line(200));

export const enrollmentApi = {
  classes: endpoint({
    method: 'GET',
    path: '/branches/:id/classes',
    action: 'classes.browse',
    summary:
      "A branch's active classes, and which of the caller's children are in each",
    input: byId,
    output: listOf(catalogClassSchema).extend({ family: familyStandingSchema }),
    offline: true,
  }),
  academyClass: endpoint({
    method: 'GET',
    path: '/classes/:id/offer',
    action: 'classes.browse',
    summary:
      'An active class, and the sessions left in each month it can be started in',
    input: byId,
    output: catalogClassSchema.extend({
      starts: z.array(z.object({ month: field.month, sessionsLeft: z.int() })),
      /** What each child would be billed for each of those months. */
      prices: z.array(firstMonthSchema),
      /** What each child's earlier enrollments in it have paid and owe for those months. */
      covered: z.array(
        z.object({
          childId: field.id,
          month: field.month,
          paid: z.int(),
          owed: z.int(),
        }),
      ),
      family: familyStandingSchema,
    }),
  }),
  enroll: endpoint({
    method: 'POST',
    path: '/enrollments',
    action: 'enrollment.make',
    on: ['children', 'childId'],
    summary:
      'Hold a seat and give its first invoice, which an earlier enrollment may have paid; 409 if it costs more than was `shown`',
    input: z.strictObject({
      childId: field.id,
      classId: field.id,
      startMonth: field.month,
      shown: z
        .strictObject({ monthlyFee: z.int(), amount: z.int() })
        .optional(),
    }),
    output: z.object({ enrollment: enrollmentSchema, invoice: invoiceSchema }),
  }),
  enrollments: endpoint({
    method: 'GET',
    path: '/enrollments',
    action: 'enrollment.request',
    summary:
      "The caller's enrollments of every status, those with a seat first",
    input: z.object({
      childId: field.id.optional(),
      only: field.id.optional(),
      cursor: field.id.optional(),
    }),
    output: listOf(enrollmentEntrySchema),
    offline: true,
  }),
  enrollment: endpoint({
    method: 'GET',
    path: '/enrollments/:id',
    action: 'enrollment.end',
    summary: "An enrollment, for its parent or its branch's administrator",
    input: byId,
    output: enrollmentDetailSchema,
  }),
  setEndMonth: endpoint({
    method: 'PUT',
    path: '/enrollments/:id/end-month',
    action: 'enrollment.end',
    summary: "Set an active enrollment's last month; null lets it go on",
    input: byId
      .extend({
        endMonth: field.month.nullable(),
        reason: leavingReasonField.optional(),
        shown: z.strictObject({ endMonth: field.month.nullable() }).optional(),
      })
      .strict(),
    output: enrollmentDetailSchema,
  }),
  refundQuote: endpoint({
    method: 'GET',
    path: '/enrollments/:id/refund-quote',
    action: 'enrollment.end',
    summary:
      "The refund by the branch's rule if classes stop after `lastDay`, or now; its lines add up to it",
    input: byId.extend({ lastDay: field.typedDay.optional() }),
    output: z.object({ amount: z.int(), lines: z.array(refundLineSchema) }),
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/enrollments/:id/cancel',
    action: 'enrollment.end',
    summary:
      'Give up a seat now, which stops its invoices and auto-pay and makes its refund due; 409 if its status or the totals of `leaving` are not as `shown`',
    input: byId
      .extend({
        reason: leavingReasonField.optional(),
        /** For a manager: the sum that comes off the month under way in place of the rule's, and the facts that she went by. */
        refund: z
          .strictObject({
            amount: wonOrNothing,
            sessionsUsed: z.int().min(0).optional(),
            academyAtFault: z.boolean().optional(),
          })
          .optional(),
        shown: z
          .strictObject({
            status: enrollmentSchema.shape.status,
            owed: z.int().optional(),
            refundDue: z.int().optional(),
          })
          .optional(),
      })
      .strict(),
    output: enrollmentDetailSchema,
  }),
  ...unpaidSeatsApi,
};
