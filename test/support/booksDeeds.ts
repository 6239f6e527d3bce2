import { isOwed, monthOf, shiftDay, totalOf } from '@hoopbell/domain';

const reason = 'Agreed at the desk';

/**
 * What a family or the desk may do about odd amounts, credit and prices in the simulation.
 * `moved(records, amount, call)` makes a call and notes what the bank would have seen of it.
 */
export function booksDeedsOf(family, invoices, moved, day) {
  const { parent, coach, booksPath, billPath } = family;
  const owed = invoices.find(isOwed);
  const latest = invoices.at(-1);
  const reported = invoices.find(each => each.claimOpen);
  const send = (invoice, amount, more = {}) =>
    invoice &&
    moved('payments', amount, () =>
      family.record('bank_transfer', { id: invoice.id, amount, ...more }),
    );

  const withRefundOwed = act => async () => {
    const invoice = (await family.books()).settled.find(
      each => each.refundOwed > 0,
    );
    return invoice && act(`/invoices/${invoice.id}`, invoice.refundOwed);
  };
  const undoLatest = records => async () => {
    for (const { id } of invoices.slice(-4).reverse()) {
      const record = (await family.ledger(id))[records].findLast(
        each => !each.undone,
      );
      if (record) return family.undo(records, record);
    }
    return undefined;
  };

  const ofDesk = {
    payPart: () =>
      send(owed, 54_321, { method: 'cash', paidOn: shiftDay(day, -2) }),
    payTooMuch: () => send(owed ?? latest, 333_333),
    payAtDesk: () =>
      moved('payments', 250_000, () =>
        coach.post(`${booksPath}/payments`, {
          method: 'voucher',
          amount: 250_000,
        }),
      ),
    confirmAll: async () =>
      reported &&
      send(reported, totalOf((await family.ledger(reported.id)).reported)),
    raise: () => family.adjust(30_000, latest.id),
    lower: () => family.adjust(-41_110, latest.id),
    undoAdjustment: undoLatest('adjustments'),
    convert: withRefundOwed(path => coach.post(`${path}/conversions`, {})),
    undoConversion: undoLatest('conversions'),
    convertAndUndo: () => ofDesk.convert().then(ofDesk.undoConversion),
    returnRefund: withRefundOwed((path, amount) =>
      moved('refunds', amount, () =>
        coach.post(`${path}/refunds`, { reason, shownAmount: amount }),
      ),
    ),
    changeRefund: withRefundOwed(path =>
      coach.put(`${path}/refund-due`, { amount: 7770, reason }),
    ),
    async refundCredit() {
      const amount = await family.credit();
      return amount > 0
        ? moved('refunds', amount, () =>
            coach.post(`${booksPath}/refunds`, { amount, reason }),
          )
        : undefined;
    },
  };
  if (family.deleted) return ofDesk;
  return {
    ...ofDesk,
    payAll: () => parent.post(`${billPath}/pay`, { cardToken: family.card }),
    reportAll: () => parent.put(`${billPath}/transfer-claim`, {}),
    standingLine: () =>
      coach.post(`/enrollments/${family.enrollment.id}/standing-lines`, {
        amount: day.endsWith('1') ? -15_000 : 20_000,
        reason,
      }),
    /** A sibling joins and is paid for, or the one who did leaves. */
    async sibling() {
      const { sibling } = family;
      family.sibling = sibling
        ? undefined
        : (
            await family.addSibling({
              academyClass: family.siblingClass,
              startMonth: monthOf(day),
            })
          ).enrollment;
      return sibling
        ? parent.post(`/enrollments/${sibling.id}/cancel`)
        : parent.post(`${billPath}/pay`, { cardToken: family.card });
    },
  };
}

export const BOOKS_DEEDS = {
  payPart: 0.015,
  payTooMuch: 0.01,
  payAtDesk: 0.005,
  confirmAll: 0.02,
  raise: 0.004,
  lower: 0.008,
  undoAdjustment: 0.015,
  convert: 0.015,
  undoConversion: 0.015,
  convertAndUndo: 0.02,
  returnRefund: 0.008,
  changeRefund: 0.004,
  refundCredit: 0.015,
  payAll: 0.02,
  reportAll: 0.01,
  standingLine: 0.002,
  sibling: 0.008,
};
