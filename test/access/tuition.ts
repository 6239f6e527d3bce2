import { guarded, own } from './world';

export const tuitionAccess = {
  'GET /invoices': own(),
  'GET /payments': own(),
  'POST /enrollments/:id/payment-check': guarded(({ enrollment }) => ({
    id: enrollment.id,
  })),
  'GET /invoices/:id': guarded(({ invoice }) => ({ id: invoice.id })),
  'POST /invoices/:id/pay': guarded(({ invoice }) => ({
    id: invoice.id,
    cardToken: 'test_ok',
  })),
  'GET /payments/:id': guarded(({ payment }) => ({ id: payment.id })),
};
