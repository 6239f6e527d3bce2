import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { invoiceSchema } from '../tuition/schemas';
import { classSchema, enrollmentSchema } from './schemas';

export const enrollmentApi = {
  classes: endpoint({
    method: 'GET',
    path: '/branches/:id/classes',
    access: 'user',
    summary:
      "A branch's active classes, and which of the caller's children are in each",
    input: byId,
    output: listOf(classSchema.extend({ enrolledChildIds: z.array(field.id) })),
    offline: true,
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
};
