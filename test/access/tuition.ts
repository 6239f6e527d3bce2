import { guarded, own } from './world';

const card = { cardToken: 'test_ok' };
const month = '2027-01';

const of = (record, input = {}) =>
  guarded(world => ({ id: world[record].id, ...input }));

const ofPlan = (input = {}) =>
  guarded(async ({ parent, enrollment }) => {
    const { body } = await parent.post(
      `/enrollments/${enrollment.id}/autopay`,
      card,
    );
    return { id: body.subscription.id, ...input };
  });

export const tuitionAccess = {
  'GET /invoices': own(({ invoice }) => ({
    status: 'owed',
    cursor: invoice.id,
  })),
  'GET /invoices/:id': of('invoice'),
  'POST /invoices/:id/pay': of('invoice', card),
  'PUT /invoices/:id/transfer-claim': of('invoice'),
  'DELETE /invoices/:id/transfer-claim': of('invoice'),
  'POST /enrollments/:id/payment-check': of('enrollment'),
  'GET /payments': own(() => ({ status: 'succeeded' })),
  'GET /payments/:id': of('payment'),
  'GET /payments/:id/pdf': of('payment'),

  'GET /enrollments/:id/autopay': of('enrollment'),
  'POST /enrollments/:id/autopay': of('pendingEnrollment', {
    ...card,
    shown: { total: 160_000, monthlyFee: 160_000 },
  }),
  'GET /autopay-offers': own(),
  'GET /subscriptions': own(async world => {
    await world.parent.post(
      `/enrollments/${world.enrollment.id}/autopay`,
      card,
    );
    return { status: 'running' };
  }),
  'PUT /subscriptions/:id/card': ofPlan(card),
  'PUT /subscriptions/:id/fee-consent': ofPlan({ monthlyFee: 160_000 }),
  'DELETE /subscriptions/:id': ofPlan(),

  'GET /branches/:id/payment-status': of('branch', { month }),
  'GET /branches/:id/payment-status/csv': of('branch', { month }),
  'GET /classes/:id/invoices': of('offer', { month, status: 'open' }),
  'GET /invoices/:id/ledger': of('invoice'),
  'POST /invoices/:id/manual-payment': of('invoice', {
    method: 'bank_transfer',
    onlyIfOwed: true,
  }),
  'POST /invoices/:id/transfer-claim/reject': of('invoice'),
  'POST /invoices/:id/reminders': of('invoice'),
  'POST /payments/:id/refunds': of('payment', {
    amount: 40_000,
    reason: 'Moved away',
  }),
};
