import {
  daysOf,
  firstDayOf,
  found,
  Problem,
  schoolYearOf,
  seoulDay,
  seoulMonth,
  shiftMonth,
  weekdayOf,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../dev/logins';

/** Records hold the records that they belong to, as well as their ids. */
export function createState() {
  let offset = 0;
  const now = () => new Date(Date.now() + offset);
  const state = {
    now,
    today: () => seoulDay(now()),
    month: () => seoulMonth(now()),
    setClock(instant) {
      offset = new Date(instant).getTime() - Date.now();
    },
    add(table, values) {
      const record = {
        ...values,
        id: randomUUID(),
        createdAt: now().toISOString(),
      };
      state[table].push(record);
      return record;
    },
    branches: [],
    parents: [],
    signIns: [],
    children: [],
    classes: [],
    sessions: [],
    enrollments: [],
    invoices: [],
    payments: [],
    subscriptions: [],
    makeups: [],
    messages: [],
    notices: [],
    sockets: new Set(),
  };
  return state;
}

export const byId = (records, id) =>
  found(records.find(record => record.id === id));

export const sortedBy = (records, keyOf) =>
  [...records].sort((a, b) => keyOf(a).localeCompare(keyOf(b)));

export const childrenOf = ({ children, caller }) =>
  sortedBy(
    children.filter(child => child.parent === caller && !child.deleted),
    child => child.birthDate + child.name,
  );

/** The caller's own among records that name a child. */
export const ofFamily = ({ caller }, records) =>
  records.filter(({ child }) => child.parent === caller);

export function assertAdminOf({ caller }, branchId) {
  if (caller.adminBranchId !== branchId) throw new Problem('forbidden');
}

export const recordsIn = ({ add, month, sessions }) => ({
  addBranch: values =>
    add('branches', { phone: null, address: null, ...values }),

  addParent(branch, values) {
    const parent = add('parents', {
      authId: randomUUID(),
      phoneConfirmed: false,
      emailConfirmed: false,
      currentBranchId: branch.id,
      role: 'parent',
      adminBranchId: null,
      workplaces: [],
      password: PASSWORD,
      readSeqs: {},
      ...values,
    });
    return Object.assign(parent, {
      families: [{ id: parent.id, access: 'full' }],
    });
  },

  addAdmin(branch, values) {
    const duty = 'manager';
    const staff = {
      role: 'admin',
      duty,
      adminBranchId: branch.id,
      workplaces: [{ id: branch.id, name: branch.name, duty }],
    };
    return this.addParent(branch, { ...values, ...staff });
  },

  addChild: (parent, values) =>
    add('children', {
      parent,
      parentId: parent.id,
      familyId: parent.id,
      schoolYear: schoolYearOf(month()),
      ...values,
    }),

  addClass(branch, values) {
    const academyClass = add('classes', {
      branch,
      branchId: branch.id,
      district: null,
      active: true,
      ...values,
    });
    const days = [-2, -1, 0, 1, 2].flatMap(by =>
      daysOf(shiftMonth(month(), by)),
    );
    for (const date of days.filter(
      day => weekdayOf(day) === academyClass.weekday,
    ))
      add('sessions', {
        ...academyClass,
        classId: academyClass.id,
        date,
        status: 'scheduled',
        cancelReason: null,
        attendanceMethod: null,
        qrToken: null,
        marks: {},
      });
    return academyClass;
  },

  addEnrollment: (child, academyClass, values = {}) =>
    add('enrollments', {
      child,
      childId: child.id,
      academyClass,
      classId: academyClass.id,
      status: 'active',
      startMonth: month(),
      endMonth: null,
      firstDay: firstDayOf(month()),
      lastDay: null,
      ...values,
    }),

  sessionOf: (academyClass, date) =>
    sessions.find(
      each => each.classId === academyClass.id && each.date === date,
    ),
});
