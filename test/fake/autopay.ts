import {
  firstDayOf,
  isOwed,
  Problem,
  retryDay,
  shiftMonth,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import { cardLabel } from '../../dev/cards';
import { byId, ofFamily } from './state';
import {
  about,
  charge,
  closeSubscription,
  declined,
  invoicesOf,
  isRunning,
  issue,
  subscriptionOf,
} from './tuition';

const firstUnbilled = (state, enrollment) =>
  shiftMonth(enrollment.startMonth, invoicesOf(state, enrollment).length);

function quote(state, { id }) {
  const enrollment = byId(ofFamily(state, state.enrollments), id);
  const months = invoicesOf(state, enrollment).filter(isOwed);
  return {
    ...about(enrollment),
    months,
    total: totalOf(months),
    nextChargeDate: firstDayOf(firstUnbilled(state, enrollment)),
    endMonth: null,
    bar: subscriptionOf(state, enrollment) ? 'autopay_running' : null,
  };
}

const withArrears = (state, subscription) => ({
  ...subscription,
  overdue: totalOf(invoicesOf(state, subscription.enrollment).filter(isOwed)),
  awaitingConsent: 0,
  paused: false,
  otherPayer: null,
  owed: invoicesOf(state, subscription.enrollment).filter(isOwed),
});

function start(state, { id, cardToken }) {
  const { bar, months, ...terms } = quote(state, { id });
  if (bar) throw new Problem(bar);
  if (cardToken === 'test_decline') throw declined(state, 'refused');
  const payments = months.map(invoice =>
    charge(state, invoice, 'autopay', true),
  );
  const subscription = state.add('subscriptions', {
    ...terms,
    status: 'active',
    failureCount: 0,
    agreedAmount: terms.monthlyFee,
    cardLabel: cardLabel(cardToken),
    renews: cardToken !== 'test_decline_renewal',
  });
  return {
    subscription: withArrears(state, subscription),
    charged: months.map((invoice, at) => ({
      ...invoice,
      paymentId: payments[at].id,
    })),
    paymentId: payments.at(-1)?.id ?? null,
  };
}

function renew(state, subscription) {
  for (const invoice of invoicesOf(state, subscription.enrollment).filter(
    isOwed,
  )) {
    if (charge(state, invoice, 'autopay', subscription.renews)) continue;
    invoice.status = 'failed';
    const nextChargeDate = retryDay(++subscription.failureCount, state.today());
    return nextChargeDate
      ? Object.assign(subscription, { status: 'past_due', nextChargeDate })
      : closeSubscription(subscription);
  }
  subscription.nextChargeDate = firstDayOf(
    firstUnbilled(state, subscription.enrollment),
  );
}

export function billMonth(state) {
  for (const seat of state.enrollments)
    while (
      seat.status === 'active' &&
      firstUnbilled(state, seat) <= state.month()
    )
      issue(state, seat, firstUnbilled(state, seat));
  for (const subscription of state.subscriptions)
    if (isRunning(subscription) && subscription.nextChargeDate <= state.today())
      renew(state, subscription);
}

const listSubscriptions = (state, { status }) => ({
  items: ofFamily(state, state.subscriptions)
    .filter(subscription => !status || isRunning(subscription))
    .map(subscription => withArrears(state, subscription))
    .reverse(),
});

const listOffers = state => ({
  items: ofFamily(state, state.enrollments)
    .filter(seat => seat.status === 'active' && !subscriptionOf(state, seat))
    .map(about),
});

export const autopayRoutes = [
  [tuitionApi.autopayQuote, quote],
  [tuitionApi.startAutopay, start],
  [tuitionApi.subscriptions, listSubscriptions],
  [tuitionApi.autopayOffers, listOffers],
  [
    tuitionApi.cancelAutopay,
    (state, { id }) =>
      withArrears(
        state,
        closeSubscription(byId(ofFamily(state, state.subscriptions), id)),
      ),
  ],
];
