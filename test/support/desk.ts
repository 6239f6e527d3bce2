import { enrolledFamily } from './tuition';

/** An enrolled family, with what its branch's administrator does and sees. */
export async function familyAtDesk(academy, options = {}) {
  const family = await enrolledFamily(academy, options);
  const { parent, coach, branch, invoice } = family;
  const status = `/branches/${branch.id}/payment-status`;
  const because = { reason: 'Wrong child' };

  return Object.assign(family, {
    report: (id = invoice.id) => parent.put(`/invoices/${id}/transfer-claim`),
    withdraw: (id = invoice.id) =>
      parent.delete(`/invoices/${id}/transfer-claim`),
    reject: (id = invoice.id, shown = {}) =>
      coach.post(`/invoices/${id}/transfer-claim/reject`, shown),
    transfer: async (id = invoice.id) =>
      (await family.record('bank_transfer', { id })).body.payment,
    /** Gives the refund. */
    refund: async ({ id }, amount) =>
      (
        await coach.post(`/payments/${id}/refunds`, { amount, reason: 'Moved' })
      ).body.refunds.at(-1),
    writeOff: (id = invoice.id) =>
      coach.post(`/invoices/${id}/write-offs`, { reason: 'Hardship' }),
    /** `records` is 'payments', 'refunds' or 'write-offs'. */
    undo: (records, { id }, shown = {}) =>
      coach.post(`/${records}/${id}/undo`, { ...because, ...shown }),
    ledger: async (id = invoice.id) =>
      (await coach.get(`/invoices/${id}/ledger`)).body,
    takings: async (month = invoice.month) =>
      (await coach.get(`${status}?month=${month}`)).body.classes[0],
    async csv(month = invoice.month) {
      const { body } = await coach.get(`${status}/csv?month=${month}`);
      return Buffer.from(body.base64, 'base64').toString();
    },
    enrollAgain: () =>
      parent.post('/enrollments', {
        childId: family.child.id,
        classId: family.academyClass.id,
        startMonth: invoice.month,
      }),
    cancel: (account = parent) =>
      account.post(`/enrollments/${family.enrollment.id}/cancel`),
  });
}
