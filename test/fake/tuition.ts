import {
  isOwed,
  isSeated,
  Problem,
  seatHeldUntil,
  tuitionApi,
  tuitionWords,
} from '@hoopbell/domain';
import { assertAdminOf, byId, ofFamily, sortedBy, sumOf } from './state';

export const namesOf = ({ child, offer }) => ({
  child,
  childName: child.name,
  parentId: child.parent.id,
  parentName: child.parent.name,
  parentPhone: child.parent.phone,
  classId: offer.id,
  classTitle: offer.title,
  monthlyFee: offer.monthlyFee,
  branchId: offer.branchId,
  branchName: offer.branch.name,
  branchPhone: offer.branch.phone,
  branchAddress: offer.branch.address,
});

export const about = enrollment => ({
  ...namesOf(enrollment),
  enrollment,
  enrollmentId: enrollment.id,
});

export const invoicesOf = ({ invoices }, enrollment) =>
  invoices.filter(invoice => invoice.enrollment === enrollment);

export const isRunning = plan => plan.status !== 'cancelled';

export const planOf = ({ plans }, enrollment) =>
  plans.find(plan => plan.enrollment === enrollment && isRunning(plan));

export const closePlan = plan =>
  Object.assign(plan, { status: 'cancelled', cardLabel: null });

export const issue = ({ add }, enrollment, month) =>
  add('invoices', {
    ...about(enrollment),
    month,
    amount: enrollment.offer.monthlyFee,
    status: 'unpaid',
    paidAt: null,
    paymentId: null,
    declineReason: null,
  });

function billOf(state, { enrollment, ...invoice }) {
  const pending = enrollment.status === 'pending';
  return {
    ...invoice,
    seatHeldUntil: pending
      ? seatHeldUntil(enrollment.createdAt).toISOString()
      : null,
    autopayOffered: isSeated(enrollment) && !planOf(state, enrollment),
    bank: null,
    checking: false,
    claimOpen: false,
    claimedAt: null,
    remindedOn: null,
    refundOwed: 0,
  };
}

const billsOf = state =>
  sortedBy(ofFamily(state, state.invoices), invoice => invoice.month).map(
    invoice => billOf(state, invoice),
  );

export const owedBills = state => billsOf(state).filter(isOwed);

export const declined = ({ language }, reason) =>
  new Problem('card_declined', {
    values: { reason: tuitionWords(language)(reason) },
    details: { reason },
  });

export function charge({ add, payments }, invoice, method, passes) {
  const number = payments.length + 1;
  const payment = add('payments', {
    ...invoice,
    invoiceId: invoice.id,
    number: 100_000 + number,
    method,
    providerRef: `local_${number}`,
    status: passes ? 'succeeded' : 'failed',
    surplus: false,
    refunded: 0,
    refunds: [],
    recordedBy: null,
  });
  invoice.declineReason = passes ? null : 'insufficient_funds';
  if (!passes) return undefined;
  Object.assign(invoice, {
    status: 'paid',
    paidAt: payment.createdAt,
    paymentId: payment.id,
  });
  if (invoice.enrollment.status === 'pending')
    invoice.enrollment.status = 'active';
  return payment;
}

function pay(state, { id, cardToken }) {
  const invoice = byId(ofFamily(state, state.invoices), id);
  if (!isOwed(invoice)) throw new Problem('nothing_owed');
  const payment = charge(
    state,
    invoice,
    'card_once',
    cardToken !== 'test_decline',
  );
  if (!payment) throw declined(state, invoice.declineReason);
  return { invoice: billOf(state, invoice), payment };
}

const paymentsOf = (state, status) =>
  ofFamily(state, state.payments)
    .filter(payment => !status || payment.status === status)
    .reverse();

function paymentStatus(state, { id, month = state.month() }) {
  assertAdminOf(state, id);
  const invoices = state.invoices.filter(invoice => invoice.branchId === id);
  const classes = state.classes.flatMap(offer => {
    const billed = invoices.filter(
      each =>
        each.classId === offer.id &&
        each.month === month &&
        each.status !== 'void',
    );
    const open = billed.filter(isOwed).map(invoice => billOf(state, invoice));
    const takings = {
      billed: sumOf(billed),
      owed: sumOf(open),
      collected: sumOf(billed) - sumOf(open),
      refunded: 0,
    };
    return billed.length
      ? { ...offer, ...takings, open, openCount: open.length }
      : [];
  });
  const openMonths = invoices
    .filter(each => isOwed(each) && each.month !== month)
    .map(each => each.month)
    .sort();
  return {
    classes: sortedBy(
      classes,
      each => `${!each.openCount}${each.weekday}${each.startTime}`,
    ),
    otherMonths: [...new Set(openMonths)].map(other => ({
      month: other,
      openCount: openMonths.filter(each => each === other).length,
    })),
  };
}

export const tuitionRoutes = [
  [
    tuitionApi.bills,
    (state, { status }) => ({
      items: (status ? owedBills : billsOf)(state).reverse(),
    }),
  ],
  [tuitionApi.bill, (state, { id }) => byId(billsOf(state), id)],
  [tuitionApi.pay, pay],
  [
    tuitionApi.payments,
    (state, { status }) => ({ items: paymentsOf(state, status) }),
  ],
  [
    tuitionApi.receipt,
    (state, { id }) => byId(paymentsOf(state, 'succeeded'), id),
  ],
  [tuitionApi.paymentStatus, paymentStatus],
];
