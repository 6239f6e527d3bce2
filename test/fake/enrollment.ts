import {
  endOf,
  enrollmentApi,
  enrollmentBar,
  firstDayOf,
  isOwed,
  isSeated,
  monthOf,
  Problem,
  seatHeldUntil,
  shiftDay,
  startMonths,
} from '@hoopbell/domain';
import { byId, childrenOf, ofFamily, recordsIn, sortedBy } from './state';
import { closePlan, invoicesOf, issue, namesOf, planOf } from './tuition';

function withSeats(state, offer) {
  const seats = state.enrollments.filter(
    seat => seat.offer === offer && isSeated(seat),
  );
  return {
    ...offer,
    seatsLeft: offer.capacity - seats.length,
    enrolledChildIds: ofFamily(state, seats).map(seat => seat.childId),
  };
}

const listClasses = (state, { id }) => ({
  items: sortedBy(state.classes, offer => offer.weekday + offer.startTime)
    .filter(offer => offer.branchId === id)
    .map(offer => withSeats(state, offer)),
});

function readOffer(state, { id }) {
  const coming = state.sessions.filter(
    session => session.classId === id && state.now() < endOf(session),
  );
  return {
    ...withSeats(state, byId(state.classes, id)),
    starts: startMonths(state.today()).map(month => ({
      month,
      sessionsLeft: coming.filter(({ date }) => monthOf(date) === month).length,
    })),
  };
}

function enroll(state, { childId, classId, startMonth }) {
  const child = byId(childrenOf(state), childId);
  const offer = byId(state.classes, classId);
  if (!startMonths(state.today()).includes(startMonth))
    throw Problem.at('startMonth', 'bad_start_month');
  const seats = withSeats(state, offer);
  const bar = enrollmentBar(
    child,
    seats,
    startMonth,
    seats.enrolledChildIds.includes(childId),
  );
  if (bar) throw new Problem(bar);
  const enrollment = recordsIn(state).addEnrollment(child, offer, {
    status: 'pending',
    startMonth,
    firstDay: [firstDayOf(startMonth), state.today()].sort()[1],
  });
  return { enrollment, invoice: issue(state, enrollment, startMonth) };
}

function entryOf(state, enrollment) {
  const invoices = invoicesOf(state, enrollment);
  return {
    ...enrollment.offer,
    ...enrollment,
    ...namesOf(enrollment),
    latestEndMonth: null,
    lastPaidMonth:
      invoices.findLast(({ status }) => status === 'paid')?.month ?? null,
    oldestOwed: invoices.find(isOwed) ?? null,
    autopay: Boolean(planOf(state, enrollment)),
  };
}

export function releaseSeat(state, enrollment) {
  const plan = planOf(state, enrollment);
  if (plan) closePlan(plan);
  if (enrollment.status === 'pending')
    for (const invoice of invoicesOf(state, enrollment))
      invoice.status = 'void';
  Object.assign(enrollment, {
    status: 'cancelled',
    lastDay: shiftDay(state.today(), -1),
  });
}

export function releaseUnpaidSeats(state) {
  for (const seat of state.enrollments)
    if (
      seat.status === 'pending' &&
      state.now() >= seatHeldUntil(seat.createdAt)
    )
      releaseSeat(state, seat);
}

function cancel(state, { id }) {
  const enrollment = byId(ofFamily(state, state.enrollments), id);
  if (!isSeated(enrollment)) throw new Problem('enrollment_over');
  releaseSeat(state, enrollment);
  return entryOf(state, enrollment);
}

const entries = state =>
  ofFamily(state, state.enrollments)
    .reverse()
    .sort((a, b) => isSeated(b) - isSeated(a))
    .map(enrollment => entryOf(state, enrollment));

export const enrollmentRoutes = [
  [enrollmentApi.classes, listClasses],
  [enrollmentApi.offer, readOffer],
  [enrollmentApi.enroll, enroll],
  [
    enrollmentApi.enrollments,
    (state, { childId }) => ({
      items: entries(state).filter(
        entry => !childId || entry.childId === childId,
      ),
    }),
  ],
  [enrollmentApi.enrollment, (state, { id }) => byId(entries(state), id)],
  [enrollmentApi.cancel, cancel],
];
