import {
  isOwed,
  isSeated,
  priceMonth,
  Problem,
  seatHeldUntil,
  senderName,
  totalOf,
  tuitionApi,
  tuitionWords,
} from '@hoopbell/domain';
import { assertAdminOf, byId, ofFamily, sortedBy } from './state';

export const namesOf = ({ child, academyClass }) => ({
  child,
  childName: child.name,
  parentId: child.parent.id,
  familyId: child.familyId,
  parentName: child.parent.name,
  parentPhone: child.parent.phone,
  classId: academyClass.id,
  classTitle: academyClass.title,
  monthlyFee: academyClass.monthlyFee,
  branchId: academyClass.branchId,
  branchName: academyClass.branch.name,
  branchPhone: academyClass.branch.phone,
  branchAddress: academyClass.branch.address,
});

export const about = enrollment => ({
  ...namesOf(enrollment),
  enrollment,
  enrollmentId: enrollment.id,
});

export const invoicesOf = ({ invoices }, enrollment) =>
  invoices.filter(invoice => invoice.enrollment === enrollment);

export const isRunning = subscription => subscription.status !== 'cancelled';

export const subscriptionOf = ({ subscriptions }, enrollment) =>
  subscriptions.find(
    subscription =>
      subscription.enrollment === enrollment && isRunning(subscription),
  );

export const closeSubscription = subscription =>
  Object.assign(subscription, { status: 'cancelled', cardLabel: null });

export function issue({ add }, enrollment, month) {
  const price = priceMonth({ fee: enrollment.academyClass.monthlyFee });
  return add('invoices', {
    ...about(enrollment),
    month,
    ...price,
    balance: price.amount,
    billed: price.amount,
    creditUsed: 0,
    status: 'unpaid',
    paidAt: null,
    paymentId: null,
    declineReason: null,
  });
}

function invoiceEntryOf(state, { enrollment, ...invoice }) {
  const pending = enrollment.status === 'pending';
  return {
    ...invoice,
    seatHeldUntil: pending
      ? seatHeldUntil(enrollment.createdAt).toISOString()
      : null,
    autopayOffered: isSeated(enrollment) && !subscriptionOf(state, enrollment),
    bank: null,
    senderName: senderName(invoice.childName, invoice.parentPhone),
    dueOn: null,
    creditFrom: null,
    reported: [],
    checking: false,
    claimOpen: false,
    claimedAt: null,
    remindedOn: null,
    refundOwed: 0,
    refunded: 0,
    writtenOff: 0,
    rejectedAt: null,
    graceUntil: null,
    accountDeleted: false,
    autopay: Boolean(subscriptionOf(state, enrollment)),
  };
}

const familyInvoices = state =>
  sortedBy(ofFamily(state, state.invoices), invoice => invoice.month).map(
    invoice => invoiceEntryOf(state, invoice),
  );

export const invoicesOwedBy = state => familyInvoices(state).filter(isOwed);

export const declined = ({ language }, reason) =>
  new Problem('card_declined', {
    values: { reason: tuitionWords(language)(reason) },
    details: { reason },
  });

export function charge({ add, payments, today }, invoice, method, passes) {
  const number = payments.length + 1;
  const payment = add('payments', {
    ...invoice,
    invoiceId: invoice.id,
    number: 100_000 + number,
    method,
    providerRef: `local_${number}`,
    status: passes ? 'succeeded' : 'failed',
    surplus: false,
    paidOn: today(),
    balance: 0,
    credited: 0,
    creditLeft: 0,
    refundable: invoice.amount,
    together: [],
    refunded: 0,
    refunds: [],
    refundOwed: 0,
    undone: null,
    undoneRefunds: [],
    recordedBy: null,
  });
  invoice.declineReason = passes ? null : 'insufficient_funds';
  if (!passes) return undefined;
  Object.assign(invoice, {
    status: 'paid',
    balance: 0,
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
  return { invoice: invoiceEntryOf(state, invoice), payment };
}

const paymentsOf = (state, status) =>
  ofFamily(state, state.payments)
    .filter(payment => !status || payment.status === status)
    .reverse();

function paymentStatus(state, { id, month = state.month() }) {
  assertAdminOf(state, id);
  const invoices = state.invoices.filter(invoice => invoice.branchId === id);
  const classes = state.classes.flatMap(academyClass => {
    const billed = invoices.filter(
      each =>
        each.classId === academyClass.id &&
        each.month === month &&
        each.status !== 'void',
    );
    const open = billed
      .filter(isOwed)
      .map(invoice => invoiceEntryOf(state, invoice));
    const takings = {
      billed: totalOf(billed),
      owed: totalOf(open),
      collected: totalOf(billed) - totalOf(open),
      refunded: 0,
      received: totalOf(billed) - totalOf(open),
      returned: 0,
      refundOwed: 0,
      writtenOff: 0,
    };
    return billed.length
      ? { ...academyClass, ...takings, open, openCount: open.length }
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
    waiting: [],
    toRemind: 0,
    credit: 0,
    toRemind: new Set(invoices.filter(isOwed).map(each => each.familyId)).size,
    otherMonths: [...new Set(openMonths)].map(other => ({
      month: other,
      openCount: openMonths.filter(each => each === other).length,
    })),
  };
}

export const tuitionRoutes = [
  [
    tuitionApi.invoices,
    (state, { status }) => ({
      items: (status ? invoicesOwedBy : familyInvoices)(state).reverse(),
      credits: [],
    }),
  ],
  [tuitionApi.invoice, (state, { id }) => byId(familyInvoices(state), id)],
  [tuitionApi.pay, pay],
  [
    tuitionApi.payments,
    (state, { status }) => ({
      items: paymentsOf(state, status?.replace('receipted', 'succeeded')),
    }),
  ],
  [
    tuitionApi.receipt,
    (state, { id }) => byId(paymentsOf(state, 'succeeded'), id),
  ],
  [tuitionApi.paymentStatus, paymentStatus],
];
