import { only } from './world';

const because = { reason: 'Moved away' };
const manager = input => only('manager', input);
const ofBranch = (input = {}) =>
  manager(({ branch }) => ({ id: branch.id, ...input }));
const ofBill = (input = {}) =>
  only('full', ({ parent, branch }) => ({
    id: parent.id,
    branchId: branch.id,
    ...input,
  }));
const ofBooks = (input = {}) =>
  manager(({ parent, branch }) => ({
    id: branch.id,
    familyId: parent.id,
    ...input,
  }));

/** The path of a paid invoice, on which a second transfer is now owed back. */
async function paidTwice({ coach, payment }) {
  const path = `/invoices/${payment.invoiceId}`;
  await coach.post(`${path}/manual-payment`, { method: 'bank_transfer' });
  return path;
}
const ofRefundOwed = (input = {}) =>
  manager(async world => {
    await paidTwice(world);
    return { id: world.payment.invoiceId, ...input };
  });
const ofConversion = (input = {}) =>
  manager(async world => {
    const path = await paidTwice(world);
    await world.coach.put(`${path}/refund-due`, { amount: 1000, ...because });
    await world.coach.post(`${path}/conversions`, {});
    const { body } = await world.coach.get(`${path}/ledger`);
    return { id: body.conversions.at(-1).id, ...input };
  });
const ofAdjustment = (input = {}) =>
  manager(async ({ coach, invoice }) => {
    await coach.post(`/invoices/${invoice.id}/adjustments`, {
      amount: -1000,
      ...because,
    });
    const { body } = await coach.get(`/invoices/${invoice.id}/ledger`);
    return { id: body.adjustments.at(-1).id, ...input };
  });
const shuttleFee = { amount: 20_000, reason: 'Shuttle' };

export const booksAccess = {
  'GET /families/:id/bills/:branchId': ofBill(),
  'POST /families/:id/bills/:branchId/pay': ofBill({ cardToken: 'test_ok' }),
  'PUT /families/:id/bills/:branchId/transfer-claim': ofBill(),

  'GET /branches/:id/invoices': only('coach', ({ branch }) => ({
    id: branch.id,
    q: 'Private',
    month: '2027-01',
  })),
  'POST /branches/:id/reminders': ofBranch(),
  'GET /branches/:id/credits': ofBranch(),
  'GET /branches/:id/books/:familyId': ofBooks(),
  'POST /branches/:id/books/:familyId/payments': ofBooks({
    method: 'cash',
    amount: 50_000,
    paidOn: '2027-01-20',
  }),
  'POST /branches/:id/books/:familyId/refunds': ofBooks({
    amount: 1000,
    ...because,
  }),

  'POST /invoices/:id/adjustments': manager(({ invoice }) => ({
    id: invoice.id,
    amount: -1000,
    ...because,
  })),
  'GET /adjustments/:id/undo': ofAdjustment(),
  'POST /adjustments/:id/undo': ofAdjustment(because),
  'POST /invoices/:id/refunds': ofRefundOwed(because),
  'PUT /invoices/:id/refund-due': ofRefundOwed({ amount: 1000, ...because }),
  'POST /invoices/:id/conversions': ofRefundOwed(),
  'GET /conversions/:id/undo': ofConversion(),
  'POST /conversions/:id/undo': ofConversion(because),

  'GET /branches/:id/pricing': ofBranch(),
  'GET /branches/:id/pricing/reach': ofBranch(),
  'PUT /branches/:id/pricing': ofBranch({
    siblingPercent: 10,
    prorateFirstMonth: true,
    dueDay: 25,
    refundRule: 'academy',
  }),
  'GET /enrollments/:id/standing-lines': manager(({ enrollment }) => ({
    id: enrollment.id,
  })),
  'POST /enrollments/:id/standing-lines': manager(({ enrollment }) => ({
    id: enrollment.id,
    ...shuttleFee,
  })),
  'DELETE /enrollments/:id/standing-lines/:lineId': manager(
    async ({ coach, enrollment: { id } }) => {
      const { body } = await coach.post(
        `/enrollments/${id}/standing-lines`,
        shuttleFee,
      );
      return { id, lineId: body.items[0].id };
    },
  ),
};
