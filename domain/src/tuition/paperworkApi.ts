import * as z from 'zod';
import { byId, endpoint, listOf, noInput } from '../core/endpoint';
import * as field from '../core/fields';
import { sharedFileSchema } from './schemas';

const year = z.string().regex(/^20\d\d$/);

export const paperworkApi = {
  yearStatements: endpoint({
    method: 'GET',
    path: '/year-statements',
    action: 'tuition.pay',
    summary:
      "What was paid for each of the caller's children in each year, the latest first",
    input: noInput,
    output: listOf(
      z.object({
        familyId: field.id,
        childId: field.id,
        childName: z.string(),
        year,
        amount: z.int(),
      }),
    ),
    offline: true,
  }),
  yearStatementPdf: endpoint({
    method: 'GET',
    path: '/families/:id/year-statements/:childId',
    action: 'receipt.read',
    summary:
      'What was paid for a child in each month of a year, as a PDF; for a manager, at her branch alone',
    input: byId.extend({ childId: field.id, year }),
    output: sharedFileSchema,
  }),
  cashBook: endpoint({
    method: 'GET',
    path: '/branches/:id/cash-book',
    action: 'money.record',
    summary:
      'The money that came in and went out on each day of a month, the latest first',
    input: byId.extend({ month: field.month }),
    output: listOf(
      z.object({
        day: field.day,
        received: z.int(),
        returned: z.int(),
        movements: z.int(),
        cashReceipts: z.int(),
      }),
    ),
  }),
  cashBookFile: endpoint({
    method: 'GET',
    path: '/branches/:id/cash-book/file',
    action: 'money.record',
    summary:
      'Every payment and refund of a month or a year as an xlsx, day by day, marking those that need a cash receipt',
    input: byId.extend({ period: z.union([field.month, year]) }),
    output: sharedFileSchema,
  }),
};
