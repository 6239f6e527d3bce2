import { guarded } from './world';

export const tuitionAccess = {
  'GET /invoices/:id': guarded(({ invoice }) => ({ id: invoice.id })),
  'POST /invoices/:id/pay': guarded(({ invoice }) => ({
    id: invoice.id,
    cardToken: 'test_ok',
  })),
  'GET /payments/:id': guarded(({ payment }) => ({ id: payment.id })),
};
