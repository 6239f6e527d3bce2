import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { invoiceSchema } from '../tuition/schemas';
import {
  enrollmentEntrySchema,
  enrollmentSchema,
  offerSchema,
} from './schemas';

export const enrollmentApi = {
  classes: endpoint({
    method: 'GET',
    path: '/branches/:id/classes',
    access: 'user',
    summary:
      "A branch's active classes, and which of the caller's children are in each",
    input: byId,
    output: listOf(offerSchema),
    offline: true,
  }),
  offer: endpoint({
    method: 'GET',
    path: '/classes/:id/offer',
    access: 'user',
    summary:
      'An active class, and the sessions left in each month it can be started in',
    input: byId,
    output: offerSchema.extend({
      starts: z.array(z.object({ month: field.month, sessionsLeft: z.int() })),
    }),
  }),
  enroll: endpoint({
    method: 'POST',
    path: '/enrollments',
    access: 'user',
    summary: 'Hold a seat and issue its first invoice',
    input: z.object({
      childId: field.id,
      classId: field.id,
      startMonth: field.month,
    }),
    output: z.object({ enrollment: enrollmentSchema, invoice: invoiceSchema }),
  }),
  enrollments: endpoint({
    method: 'GET',
    path: '/enrollments',
    access: 'user',
    summary:
      "The caller's enrollments of every status, those with a seat first",
    input: z.object({
      childId: field.id.optional(),
      cursor: field.id.optional(),
    }),
    output: listOf(enrollmentEntrySchema),
    offline: true,
  }),
  enrollment: endpoint({
    method: 'GET',
    path: '/enrollments/:id',
    access: 'user',
    summary: "An enrollment, for its parent or its branch's administrator",
    input: byId,
    output: enrollmentEntrySchema,
  }),
  setEndMonth: endpoint({
    method: 'PUT',
    path: '/enrollments/:id/end-month',
    access: 'user',
    summary: "Set an active enrollment's last month; null lets it go on",
    input: byId.extend({ endMonth: field.month.nullable() }),
    output: enrollmentEntrySchema,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/enrollments/:id/cancel',
    access: 'user',
    summary: 'Give up a seat now, which stops its invoices and auto-pay',
    input: byId,
    output: enrollmentEntrySchema,
  }),
};
