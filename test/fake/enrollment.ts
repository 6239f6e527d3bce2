import {
  endOf,
  enrollmentApi,
  enrollmentRefusal,
  firstDayOf,
  isOwed,
  isSeated,
  monthOf,
  priceMonth,
  Problem,
  seatHeldUntil,
  shiftDay,
  startMonths,
} from '@hoopbell/domain';
import { byId, childrenOf, ofFamily, recordsIn, sortedBy } from './state';
import {
  closeSubscription,
  invoicesOf,
  issue,
  namesOf,
  subscriptionOf,
} from './tuition';

function withSeats(state, academyClass) {
  const seats = state.enrollments.filter(
    seat => seat.academyClass === academyClass && isSeated(seat),
  );
  return {
    ...academyClass,
    seatsLeft: academyClass.capacity - seats.length,
    laterSeats: [],
    enrolledChildIds: ofFamily(state, seats).map(seat => seat.childId),
    startMonths: startMonths(state.today()),
  };
}

const familyOf = state => ({
  barred: false,
  seats: entries(state).filter(isSeated).reverse(),
});

const listClasses = (state, { id }) => ({
  family: familyOf(state),
  items: sortedBy(
    state.classes,
    academyClass => academyClass.weekday + academyClass.startTime,
  )
    .filter(academyClass => academyClass.branchId === id)
    .map(academyClass => withSeats(state, academyClass)),
});

function readClassToEnroll(state, { id }) {
  const fee = byId(state.classes, id).monthlyFee;
  const coming = state.sessions.filter(
    session => session.classId === id && state.now() < endOf(session),
  );
  return {
    ...withSeats(state, byId(state.classes, id)),
    family: familyOf(state),
    covered: [],
    prices: childrenOf(state).flatMap(child =>
      startMonths(state.today()).map(month => ({
        childId: child.id,
        month,
        lines: priceMonth({ fee }).lines,
        creditUsed: 0,
        toPay: fee,
      })),
    ),
    starts: startMonths(state.today()).map(month => ({
      month,
      sessionsLeft: coming.filter(({ date }) => monthOf(date) === month).length,
    })),
  };
}

function enroll(state, { childId, classId, startMonth }) {
  const child = byId(childrenOf(state), childId);
  const academyClass = byId(state.classes, classId);
  if (!startMonths(state.today()).includes(startMonth))
    throw Problem.at('startMonth', 'bad_start_month');
  const seats = withSeats(state, academyClass);
  const refusal = enrollmentRefusal(
    child,
    seats,
    startMonth,
    seats.enrolledChildIds.includes(childId),
  );
  if (refusal) throw new Problem(refusal);
  const enrollment = recordsIn(state).addEnrollment(child, academyClass, {
    status: 'pending',
    startMonth,
    firstDay: [firstDayOf(startMonth), state.today()].sort()[1],
  });
  return { enrollment, invoice: issue(state, enrollment, startMonth) };
}

function entryOf(state, enrollment) {
  const invoices = invoicesOf(state, enrollment);
  return {
    ...enrollment.academyClass,
    ...enrollment,
    ...namesOf(enrollment),
    latestEndMonth: null,
    classLastMonth: null,
    endLimit: null,
    byStaff: false,
    transferReport: null,
    owed: invoices.filter(isOwed),
    leaving: { owed: [], dropped: invoices.filter(isOwed), refundDue: [] },
    seatHeldUntil:
      enrollment.status === 'pending'
        ? seatHeldUntil(enrollment.createdAt).toISOString()
        : null,
    lastPaidMonth:
      invoices.findLast(({ status }) => status === 'paid')?.month ?? null,
    oldestOwed: invoices.find(isOwed) ?? null,
    autopay: Boolean(subscriptionOf(state, enrollment)),
  };
}

export function releaseSeat(state, enrollment) {
  const subscription = subscriptionOf(state, enrollment);
  if (subscription) closeSubscription(subscription);
  if (enrollment.status === 'pending')
    for (const invoice of invoicesOf(state, enrollment))
      Object.assign(invoice, { status: 'void', balance: 0 });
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
  [enrollmentApi.academyClass, readClassToEnroll],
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
