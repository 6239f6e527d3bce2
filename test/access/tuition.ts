import { only, own, perWorld } from './world';

const card = { cardToken: 'test_ok' };
const month = '2027-01';

const of = (who, record, input = {}) =>
  only(who, world => ({ id: world[record].id, ...input }));

const subscription = perWorld(async ({ parent, enrollment }) => {
  const { body } = await parent.post(
    `/enrollments/${enrollment.id}/autopay`,
    card,
  );
  return body.subscription.id;
});
const ofSubscription = (who, input = {}) =>
  only(who, async world => ({ id: await subscription(world), ...input }));

const because = { reason: 'Wrong child' };
const ofCash = (input = {}) =>
  only('manager', async world => {
    const { body } = await world.coach.post(
      `/invoices/${await debt(world)}/manual-payment`,
      { method: 'cash' },
    );
    return { id: body.payment.id, ...input };
  });

/** An earlier month of the active enrollment, unpaid. */
async function debt({ academy, enrollment }) {
  const [invoice] = await academy.sql`
    insert into invoices (enrollment_id, month, amount, created_at)
    select ${enrollment.id}, to_char(to_date(least(min(month), '2026-01'), 'YYYY-MM') - 1, 'YYYY-MM'), 160000, now()
    from invoices where enrollment_id = ${enrollment.id} returning id`;
  return invoice.id;
}

export const tuitionAccess = {
  'GET /invoices': own(({ invoice }) => ({
    status: 'owed',
    cursor: invoice.id,
  })),
  'GET /invoices/:id': of('full', 'invoice'),
  'POST /invoices/:id/pay': of('full', 'invoice', card),
  'PUT /invoices/:id/transfer-claim': of('full', 'invoice'),
  'DELETE /invoices/:id/transfer-claim': of('full', 'invoice'),
  'POST /enrollments/:id/payment-check': of('full', 'enrollment'),
  'GET /payments': own(() => ({ status: 'succeeded' })),
  'GET /payments/:id': of('full manager', 'payment'),
  'GET /payments/:id/pdf': of('full manager', 'payment'),

  'GET /enrollments/:id/autopay': of('full', 'enrollment'),
  'POST /enrollments/:id/autopay': of('full', 'pendingEnrollment', {
    ...card,
    shown: { total: 160_000, monthlyFee: 160_000 },
  }),
  'GET /autopay-offers': own(),
  'GET /subscriptions': own(async world => {
    await subscription(world);
    return { status: 'running' };
  }),
  'PUT /subscriptions/:id/card': ofSubscription('payer', card),
  'PUT /subscriptions/:id/fee-consent': ofSubscription('payer', {
    monthlyFee: 160_000,
  }),
  'DELETE /subscriptions/:id': ofSubscription('full'),

  'GET /branches/:id/payment-status': of('coach', 'branch', { month }),
  'GET /branches/:id/payment-status/csv': of('manager', 'branch', { month }),
  'GET /classes/:id/invoices': of('coach', 'academyClass', {
    month,
    status: 'open',
  }),
  'GET /invoices/:id/ledger': of('coach', 'invoice'),
  'POST /invoices/:id/manual-payment': of('manager', 'invoice', {
    method: 'bank_transfer',
    onlyIfOwed: true,
  }),
  'POST /invoices/:id/transfer-claim/reject': of('manager', 'invoice'),
  'POST /invoices/:id/reminders': of('manager', 'invoice'),
  'POST /payments/:id/refunds': of('manager', 'payment', {
    amount: 40_000,
    reason: 'Moved away',
  }),

  'GET /payments/:id/undo': ofCash(),
  'POST /payments/:id/undo': ofCash(because),
  'POST /refunds/:id/undo': only('manager', async ({ coach, payment }) => {
    const { body } = await coach.post(`/payments/${payment.id}/refunds`, {
      amount: 1000,
      ...because,
    });
    return { id: body.refunds[0].id, ...because };
  }),
  'POST /invoices/:id/write-offs': only('manager', async world => ({
    id: await debt(world),
    ...because,
  })),
  'POST /write-offs/:id/undo': only('manager', async world => {
    const path = `/invoices/${await debt(world)}`;
    await world.coach.post(`${path}/write-offs`, because);
    const { body } = await world.coach.get(`${path}/ledger`);
    return { id: body.writeOffs[0].id, ...because };
  }),
};
