import {
  branchesApi,
  endOf,
  familiesApi,
  findBranches,
  gradeIn,
  isSeated,
  pinsOf,
  Problem,
  schoolYearOf,
} from '@hoopbell/domain';
import { endSignIns } from './accounts';
import { placesOf } from './attendance';
import { releaseSeat } from './enrollment';
import { messagesIn } from './news';
import { byId, childrenOf, ofFamily, recordsIn, sortedBy } from './state';
import { invoicesOwedBy } from './tuition';

const seatsOf = state => ofFamily(state, state.enrollments).filter(isSeated);

function listChildren(state) {
  const month = state.month();
  return {
    items: childrenOf(state).map(child => ({
      ...child,
      grade: gradeIn(child, month),
      schoolYear: schoolYearOf(month),
    })),
  };
}

function deleteChild(state, { id }) {
  const child = byId(childrenOf(state), id);
  const seats = seatsOf(state).filter(seat => seat.child === child);
  const classes = seats
    .filter(seat => seat.status === 'active')
    .map(seat => seat.academyClass.title)
    .sort()
    .join(', ');
  if (classes) throw new Problem('child_enrolled', { values: { classes } });
  for (const seat of seats) releaseSeat(state, seat);
  child.deleted = true;
}

function deleteAccount(state, { password }) {
  const { caller } = state;
  if (password !== caller.password)
    throw Problem.at('password', 'wrong_password');
  for (const seat of seatsOf(state)) releaseSeat(state, seat);
  endSignIns(state, signIn => signIn.parent === caller);
  Object.assign(caller, { phone: null, email: null });
}

function nextSession(state, child) {
  const place = placesOf(state, child).find(
    ({ session }) => state.now() < endOf(session),
  );
  if (!place) return null;
  const { session, row } = place;
  return {
    ...session,
    ...row,
    branchName: session.branch.name,
    status: row.status,
    checkedIn: row.status === 'present',
    manual: session.attendanceMethod === 'manual',
    sessionId: session.id,
  };
}

function home(state) {
  const { currentBranchId } = state.caller;
  const children = childrenOf(state).map(child => ({
    ...child,
    incomplete: false,
    next: nextSession(state, child),
  }));
  return {
    branch: byId(state.branches, currentBranchId),
    children: sortedBy(children, ({ next }) =>
      next ? next.date + next.startTime : 'never',
    ),
    bills: invoicesOwedBy(state),
    pin: pinsOf(messagesIn(state, currentBranchId))[0] ?? null,
  };
}

const searchBranches = ({ branches }, { q = '' }) => ({
  items: findBranches(
    q,
    sortedBy(branches, branch => branch.name),
  ),
});

const listDistricts = ({ branches, classes }) => ({
  items: [
    ...new Set([...branches, ...classes].flatMap(each => each.district ?? [])),
  ].sort(),
});

export const familiesRoutes = [
  [familiesApi.home, home],
  [branchesApi.branches, searchBranches],
  [branchesApi.districts, listDistricts],
  [
    familiesApi.setBranch,
    ({ caller }, { branchId }) =>
      Object.assign(caller, { currentBranchId: branchId }),
  ],
  [familiesApi.children, listChildren],
  [
    familiesApi.addChild,
    (state, child) => recordsIn(state).addChild(state.caller, child),
  ],
  [
    familiesApi.editChild,
    (state, child) => Object.assign(byId(childrenOf(state), child.id), child),
  ],
  [familiesApi.deleteChild, deleteChild],
  [familiesApi.deleteAccount, deleteAccount],
];
