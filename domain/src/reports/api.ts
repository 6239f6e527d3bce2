import { z } from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { sharedFileSchema } from '../tuition/schemas';
import { branchReportSchema, REPORT_LISTS, reportRowSchema } from './schemas';

const asked = byId.extend({
  month: field.month.optional(),
  /** `all` is every branch whose reports the caller may read. */
  of: z.enum(['branch', 'all']).default('branch'),
});
const listed = asked.extend({
  list: z.enum(REPORT_LISTS),
  classId: field.id.optional(),
});

export const reportsApi = {
  report: endpoint({
    method: 'GET',
    path: '/branches/:id/report',
    action: 'reports.read',
    summary:
      "Tuition, children, attendance and seats of a branch or, with `of=all`, of all the caller's; this month by default",
    input: asked,
    output: branchReportSchema,
  }),
  rows: endpoint({
    method: 'GET',
    path: '/branches/:id/report/rows',
    action: 'reports.read',
    summary: 'The children or invoices behind one figure of a report',
    input: listed.extend({
      cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional(),
    }),
    output: listOf(reportRowSchema),
  }),
  file: endpoint({
    method: 'GET',
    path: '/branches/:id/report/xlsx',
    action: 'reports.read',
    summary: 'A report, or one of its lists, as an xlsx',
    input: listed.partial({ list: true }),
    output: sharedFileSchema,
  }),
};
