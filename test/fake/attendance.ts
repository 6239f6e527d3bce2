import {
  assertScannable,
  attendanceApi,
  careApi,
  calendarStatus,
  clashesSchema,
  doorState,
  isIdleRider,
  isOwed,
  isRider,
  judgeScan,
  mergeSave,
  monthOf,
  Problem,
  progressOf,
  withChange,
  withRevision,
} from '@hoopbell/domain';
import { randomBytes } from 'node:crypto';
import { notify } from './notices';
import { assertAdminOf, byId, childrenOf, sortedBy } from './state';

const UNMARKED = {
  status: null,
  shuttle: false,
  scanned: false,
  lateScanAt: null,
  namesakeHint: null,
  revisions: { status: 0, shuttle: 0 },
};

const earlier = ({ sessions }, { classId, date }) =>
  sessions.filter(each => each.classId === classId && each.date < date);

export function rowsOf(state, session) {
  const { id, classId, date, marks } = session;
  const lastTime = earlier(state, session).findLast(
    each => Object.keys(each.marks).length,
  );
  const places = [
    ...state.enrollments.filter(
      seat =>
        seat.classId === classId &&
        seat.firstDay <= date &&
        date <= (seat.lastDay ?? date),
    ),
    ...state.makeups.filter(
      makeup => makeup.targetSessionId === id && makeup.status === 'approved',
    ),
  ];
  return sortedBy(places, ({ child }) => child.name).map(
    ({ child, status }) => ({
      ...child,
      childId: child.id,
      parentName: child.parent.name,
      parentPhone: child.parent.phone,
      unpaid: status === 'pending',
      makeup: status === 'approved',
      rodeLastTime: Boolean(lastTime?.marks[child.id]?.shuttle),
      ...UNMARKED,
      ...marks[child.id],
    }),
  );
}

/** A child's sessions in order, each with the child's row on its roster. */
export const placesOf = (state, child) =>
  sortedBy(state.sessions, each => each.date + each.startTime).flatMap(
    session =>
      rowsOf(state, session)
        .filter(row => row.childId === child.id)
        .map(row => ({ session, row })),
  );

function ownSession(state, id) {
  const session = byId(state.sessions, id);
  assertAdminOf(state, session.branchId);
  return session;
}

function roster(state, { id }) {
  const session = ownSession(state, id);
  const lastMethod =
    earlier(state, session).findLast(each => each.attendanceMethod)
      ?.attendanceMethod ?? null;
  return { session: { ...session, lastMethod }, items: rowsOf(state, session) };
}

function record(state, session, change, method) {
  const { childId, status, shuttle } = change;
  const child = byId(state.children, childId);
  session.revision =
    1 + Math.max(...state.sessions.map(each => each.revision ?? 0));
  session.marks[childId] = {
    ...withRevision(
      withChange(session.marks[childId] ?? UNMARKED, change),
      change,
      session.revision,
    ),
    ...(status && {
      by: state.caller.name,
      at: state.now().toISOString(),
      method,
    }),
    ...(method === 'qr' && { scanned: true }),
  };
  session.status = progressOf(
    rowsOf(state, session),
    session.date,
    state.today(),
  );
  notify(state, child.parent, 'attendance_changed', {
    ...session,
    childId,
    childName: child.name,
    status: status?.to,
    shuttle: shuttle?.to,
  });
}

function saveRoster(state, { id, changes }) {
  const session = ownSession(state, id);
  const { effective, clashes } = mergeSave(
    session,
    rowsOf(state, session),
    changes,
    state.today(),
  );
  const details = clashes.map(({ row, ...clash }) => ({
    ...row,
    ...clash,
    revision: row.revisions[clash.field],
    theirs: row[clash.field],
  }));
  if (details.length > 0)
    throw new Problem('roster_clash', {
      details: clashesSchema.parse(details),
    });
  for (const change of effective) record(state, session, change, 'manual');
  return roster(state, { id });
}

function setMethod(state, { id, method }) {
  const session = ownSession(state, id);
  session.code ??= randomBytes(16).toString('hex');
  return Object.assign(session, {
    attendanceMethod: method,
    qrToken: method === 'qr' ? session.code : null,
  });
}

function checkIn(state, { qrToken, childId }) {
  const session = state.sessions.find(({ code }) => code === qrToken);
  if (!session) throw new Problem('qr_unknown');
  assertScannable(session, state.now());
  const family = () =>
    rowsOf(state, session)
      .filter(row => row.parent === state.caller)
      .map(row => ({ ...row, state: doorState(session, row, state.now()) }));
  const { result, row } = judgeScan(session, family(), childId, state.now());
  if (result === 'checked_in')
    record(
      state,
      session,
      { childId: row.childId, status: { to: 'present' } },
      'qr',
    );
  return {
    ...session,
    result,
    childId: row?.childId ?? null,
    children: family(),
  };
}

function calendar(state, { id, month = state.month() }) {
  const child = byId(childrenOf(state), id);
  const items = placesOf(state, child).map(({ session, row }) => ({
    ...session,
    ...row,
    sessionId: session.id,
    status: calendarStatus(session, row.status, state.now()),
    makeupRequest:
      state.makeups.find(
        each => each.child === child && each.missed === session,
      )?.status ?? null,
  }));
  return {
    items: items.filter(({ date }) => monthOf(date) === month),
    enrolledFrom:
      state.enrollments.find(seat => seat.child === child)?.firstDay ?? null,
  };
}

function summaries(state, branchId) {
  assertAdminOf(state, branchId);
  return sortedBy(state.sessions, each => each.date + each.startTime)
    .filter(session => session.branchId === branchId)
    .map(session => {
      const rows = rowsOf(state, session);
      return {
        ...session,
        children: rows.length,
        marked: rows.filter(row => row.status).length,
        present: rows.filter(row => row.status === 'present').length,
        riders: rows.filter(isRider).length,
        idleRiders: rows.filter(isIdleRider).length,
        lateScans: [],
      };
    });
}

function desk(state, { id }) {
  const here = records => records.filter(({ branchId }) => branchId === id);
  return {
    unmarked: summaries(state, id)
      .filter(each => each.date < state.today() && each.marked < each.children)
      .reverse(),
    lateScanned: [],
    branchName: byId(state.branches, id).name,
    pendingMakeups: here(state.makeups).filter(
      ({ status }) => status === 'pending',
    ).length,
    unpaidInvoices: here(state.invoices).filter(isOwed).length,
  };
}

const sessionsOn = (state, { id, date = state.today() }) => ({
  items: summaries(state, id).filter(session => session.date === date),
});

const listRiders = (state, input) => ({
  items: sessionsOn(state, input)
    .items.filter(session => session.riders + session.idleRiders > 0)
    .map(session => ({
      ...session,
      riders: rowsOf(state, session).filter(row => row.shuttle),
    })),
});

export const attendanceRoutes = [
  // Every phone of the staff asks for these as it starts.
  [
    careApi.note,
    (state, { id }) => ({
      ...byId(state.children, id),
      childId: id,
      childName: byId(state.children, id).name,
      allergies: '',
      conditions: '',
    }),
  ],
  [careApi.ofDay, () => ({ items: [] })],
  [attendanceApi.sessions, sessionsOn],
  [attendanceApi.shuttle, listRiders],
  [attendanceApi.desk, desk],
  [attendanceApi.roster, roster],
  [attendanceApi.saveRoster, saveRoster],
  [attendanceApi.setMethod, setMethod],
  [attendanceApi.checkIn, checkIn],
  [attendanceApi.calendar, calendar],
];
