import * as z from 'zod';
import { byId, endpoint } from '../core/endpoint';
import * as field from '../core/fields';
import { billSchema, paymentSchema, receiptSchema } from './schemas';

export const tuitionApi = {
  bill: endpoint({
    method: 'GET',
    path: '/invoices/:id',
    access: 'user',
    summary: "One of the caller's invoices",
    input: byId,
    output: billSchema,
    offline: true,
  }),
  pay: endpoint({
    method: 'POST',
    path: '/invoices/:id/pay',
    access: 'user',
    summary: 'Pay an invoice once by card; 402 on a decline',
    input: byId.extend({ cardToken: field.line(500) }),
    output: z.object({ invoice: billSchema, payment: paymentSchema }),
  }),
  receipt: endpoint({
    method: 'GET',
    path: '/payments/:id',
    access: 'user',
    summary: 'The receipt of a payment',
    input: byId,
    output: receiptSchema,
    offline: true,
  }),
};
