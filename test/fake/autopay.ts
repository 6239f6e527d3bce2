import {
  firstDayOf,
  isOwed,
  Problem,
  retryDay,
  shiftMonth,
  tuitionApi,
} from '@hoopbell/domain';
import { cardLabel } from '../../dev/cards';
import { byId, ofFamily, sumOf } from './state';
import {
  about,
  charge,
  closePlan,
  declined,
  invoicesOf,
  isRunning,
  issue,
  planOf,
} from './tuition';

const firstUnbilled = (state, enrollment) =>
  shiftMonth(enrollment.startMonth, invoicesOf(state, enrollment).length);

function quote(state, { id }) {
  const enrollment = byId(ofFamily(state, state.enrollments), id);
  const months = invoicesOf(state, enrollment).filter(isOwed);
  return {
    ...about(enrollment),
    months,
    total: sumOf(months),
    nextChargeDate: firstDayOf(firstUnbilled(state, enrollment)),
    endMonth: null,
    bar: planOf(state, enrollment) ? 'autopay_running' : null,
  };
}

const withArrears = (state, plan) => ({
  ...plan,
  overdue: sumOf(invoicesOf(state, plan.enrollment).filter(isOwed)),
  awaitingConsent: 0,
});

function start(state, { id, cardToken }) {
  const { bar, months, ...terms } = quote(state, { id });
  if (bar) throw new Problem(bar);
  if (cardToken === 'test_decline') throw declined(state, 'refused');
  const payments = months.map(invoice =>
    charge(state, invoice, 'autopay', true),
  );
  const plan = state.add('plans', {
    ...terms,
    status: 'active',
    failureCount: 0,
    agreedAmount: terms.monthlyFee,
    cardLabel: cardLabel(cardToken),
    renews: cardToken !== 'test_decline_renewal',
  });
  return {
    subscription: withArrears(state, plan),
    paymentId: payments.at(-1)?.id ?? null,
  };
}

function renew(state, plan) {
  for (const invoice of invoicesOf(state, plan.enrollment).filter(isOwed)) {
    if (charge(state, invoice, 'autopay', plan.renews)) continue;
    invoice.status = 'failed';
    const nextChargeDate = retryDay(++plan.failureCount, state.today());
    return nextChargeDate
      ? Object.assign(plan, { status: 'past_due', nextChargeDate })
      : closePlan(plan);
  }
  plan.nextChargeDate = firstDayOf(firstUnbilled(state, plan.enrollment));
}

export function billMonth(state) {
  for (const seat of state.enrollments)
    while (
      seat.status === 'active' &&
      firstUnbilled(state, seat) <= state.month()
    )
      issue(state, seat, firstUnbilled(state, seat));
  for (const plan of state.plans)
    if (isRunning(plan) && plan.nextChargeDate <= state.today())
      renew(state, plan);
}

const listPlans = (state, { status }) => ({
  items: ofFamily(state, state.plans)
    .filter(plan => !status || isRunning(plan))
    .map(plan => withArrears(state, plan))
    .reverse(),
});

const listOffers = state => ({
  items: ofFamily(state, state.enrollments)
    .filter(seat => seat.status === 'active' && !planOf(state, seat))
    .map(about),
});

export const autopayRoutes = [
  [tuitionApi.autopayQuote, quote],
  [tuitionApi.startAutopay, start],
  [tuitionApi.subscriptions, listPlans],
  [tuitionApi.autopayOffers, listOffers],
  [
    tuitionApi.cancelAutopay,
    (state, { id }) =>
      withArrears(state, closePlan(byId(ofFamily(state, state.plans), id))),
  ],
];
