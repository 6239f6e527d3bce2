import {
  absenceRefusal,
  endOf,
  makeupsApi,
  Problem,
  slotRefusal,
  startOf,
} from '@hoopbell/domain';
import { rowsOf } from './attendance';
import { assertAdminOf, byId, childrenOf, ofFamily, sortedBy } from './state';
import { namesOf } from './tuition';

const withSeats = (state, session) => ({
  ...session,
  seatsLeft: session.capacity - rowsOf(state, session).length,
});

const rowOf = (state, session, child) =>
  rowsOf(state, session).find(row => row.childId === child.id);

const barOf = (state, child, session) =>
  slotRefusal(
    child,
    {
      ...withSeats(state, session),
      joined: state.sessions.some(
        other =>
          startOf(other) < endOf(session) &&
          startOf(session) < endOf(other) &&
          rowOf(state, other, child),
      ),
    },
    state.now(),
  );

const shown = (state, makeup) => ({
  ...makeup,
  target: withSeats(state, makeup.target),
});

const requestFor = (state, child, missed) =>
  state.makeups.find(each => each.child === child && each.missed === missed);

function refusalOf(state, child, missed) {
  const row = rowOf(state, missed, child);
  return absenceRefusal(
    { ...missed, absent: row?.status === 'absent', makeup: row?.makeup },
    state.today(),
  );
}

const unrequested = state => ({
  items: sortedBy(state.sessions, each => each.date).flatMap(missed =>
    childrenOf(state)
      .filter(
        child =>
          !requestFor(state, child, missed) && !refusalOf(state, child, missed),
      )
      .map(child => ({
        ...missed,
        missedSessionId: missed.id,
        childId: child.id,
        childName: child.name,
      })),
  ),
});

function slots(state, { childId, missedSessionId }) {
  const child = byId(childrenOf(state), childId);
  const missed = byId(state.sessions, missedSessionId);
  const made = requestFor(state, child, missed);
  const refusal = made
    ? made.status !== 'pending' && 'makeup_settled'
    : refusalOf(state, child, missed);
  if (refusal) throw new Problem(refusal);
  return {
    ...namesOf({ child, academyClass: missed }),
    missed,
    request: made ? shown(state, made) : null,
    items: sortedBy(state.sessions, each => each.date + each.startTime)
      .filter(
        each => each.branch === missed.branch && !barOf(state, child, each),
      )
      .map(session => withSeats(state, session)),
  };
}

function request(state, choice) {
  const absence = slots(state, choice);
  const target = byId(state.sessions, choice.targetSessionId);
  const refusal =
    target.branchId === absence.branchId
      ? barOf(state, absence.child, target)
      : 'slot_elsewhere';
  if (refusal || absence.request)
    throw new Problem(refusal ?? 'makeup_requested');
  const makeup = {
    ...absence,
    ...choice,
    target,
    status: 'pending',
    slotLost: null,
    declineReason: null,
  };
  return shown(state, state.add('makeups', makeup));
}

const decide =
  status =>
  (state, { id, reason = null }) => {
    const makeup = byId(state.makeups, id);
    assertAdminOf(state, makeup.branchId);
    if (makeup.status !== 'pending') throw new Problem('makeup_settled');
    const refusal =
      status === 'approved' && barOf(state, makeup.child, makeup.target);
    if (refusal) throw new Problem(refusal);
    return shown(
      state,
      Object.assign(makeup, { status, declineReason: reason }),
    );
  };

function ofBranch(state, { id, view }) {
  assertAdminOf(state, id);
  const waiting = view === 'waiting';
  const items = state.makeups
    .filter(
      ({ branchId, status }) =>
        branchId === id && waiting === (status === 'pending'),
    )
    .map(makeup => shown(state, makeup));
  return { items: waiting ? items : items.reverse() };
}

export const makeupRoutes = [
  [makeupsApi.slots, slots],
  [makeupsApi.request, request],
  [
    makeupsApi.list,
    state => ({
      items: ofFamily(state, state.makeups)
        .map(makeup => shown(state, makeup))
        .reverse(),
    }),
  ],
  [makeupsApi.unrequested, unrequested],
  [makeupsApi.ofBranch, ofBranch],
  [makeupsApi.approve, decide('approved')],
  [makeupsApi.decline, decide('declined')],
];
