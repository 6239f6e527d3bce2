import { foundFamily } from '@hoopbell/backend/services/families/records';
import { grantDuty } from '@hoopbell/backend/services/staff/duties';
import { scheduleSessions } from '@hoopbell/backend/services/classes/schedule';
import { hashPassword } from '@hoopbell/backend/services/auth/passwords';
import { admit } from '@hoopbell/backend/services/auth/tokens';
import {
  branchSearchText,
  firstDayOf,
  schoolYearOf,
  seoulMonth,
  shiftMonth,
} from '@hoopbell/domain';
import { PASSWORD } from '../../dev/logins';
import { clientFor } from './http';

let passwordHash;
let accounts = 0;

/** A valid class, as the API takes it. */
export const classFields = (overrides = {}) => ({
  type: 'open',
  title: 'Tigers',
  weekday: 4,
  startTime: '16:00',
  durationMin: 60,
  gradeMin: 1,
  gradeMax: 12,
  gender: 'mixed',
  district: null,
  capacity: 40,
  monthlyFee: 160_000,
  ...overrides,
});

/** Puts records straight into an academy's database. Each takes overrides for its columns. */
export function recordsFor(academy) {
  const now = () => academy.context.clock.now();
  const insert = (table, row) =>
    academy.db
      .insertInto(table)
      .values(row)
      .returningAll()
      .executeTakeFirstOrThrow();

  const records = {
    insert,

    addBranch({ name = 'Gangnam', district = 'Gangnam-gu', ...rest } = {}) {
      return insert('branches', {
        name,
        district,
        searchText: branchSearchText({ name, district }),
        ...rest,
      });
    },

    /** An account that is also an HTTP client signed in as it. `signIn()` renews its tokens after the clock has moved. */
    async addParent(branch, overrides = {}) {
      const serial = String(++accounts).padStart(4, '0');
      const account = await insert('parents', {
        name: 'Lee Jiyoung',
        phone: `010-0009-${serial}`,
        email: `parent${serial}@example.com`,
        phoneConfirmed: true,
        emailConfirmed: true,
        birthDate: '1985-03-12',
        passwordHash: await (passwordHash ??= hashPassword(PASSWORD)),
        language: 'en',
        currentBranchId: branch.id,
        createdAt: now(),
        ...overrides,
      });
      await foundFamily(academy.db, account.id, now());
      account.password = PASSWORD;
      account.signIn = async () => {
        const { accessToken, refreshToken } = await admit(
          academy.context,
          academy.db,
          account.id,
        );
        return Object.assign(
          account,
          { accessToken, refreshToken },
          clientFor(academy.url, accessToken),
        );
      };
      return account.signIn();
    },

    async addAdmin(branch, { duty = 'manager', ...overrides } = {}) {
      const account = await records.addParent(branch, {
        name: 'Han Sangwoo',
        ...overrides,
      });
      await grantDuty(academy.db, account.id, branch.id, duty);
      return Object.assign(account, { adminBranchId: branch.id });
    },

    addChild: (parent, overrides = {}) =>
      insert('children', {
        familyId: parent.id,
        name: 'Minjun',
        birthDate: '2016-05-14',
        gender: 'M',
        school: 'Daechi',
        district: 'Gangnam-gu',
        grade: 4,
        schoolYear: schoolYearOf(seoulMonth(now())),
        ...overrides,
      }),

    /** By default on Thursdays at 16:00 for anyone, with sessions from two months back. */
    async addClass(branch, overrides = {}) {
      const added = await insert('classes', {
        branchId: branch.id,
        ...classFields(),
        scheduledThrough: firstDayOf(shiftMonth(seoulMonth(now()), -2)),
        ...overrides,
      });
      await scheduleSessions(academy.context);
      return added;
    },

    /** Active since the 1st of its start month, this one by default, with no invoice yet. */
    addEnrollment: (
      child,
      academyClass,
      { startMonth = seoulMonth(now()), ...rest } = {},
    ) =>
      insert('enrollments', {
        childId: child.id,
        classId: academyClass.id,
        status: 'active',
        startMonth,
        firstDay: firstDayOf(startMonth),
        createdAt: now(),
        ...rest,
      }),

    sessionOf: (academyClass, date) =>
      academy.db
        .selectFrom('sessions')
        .selectAll()
        .where('classId', '=', academyClass.id)
        .where('date', '=', date)
        .executeTakeFirstOrThrow(),

    /** A new branch with a coach, and a class of children, each with a parent, on 21 January 2027. */
    async addRoster(names) {
      const branch = await records.addBranch();
      const coach = await records.addAdmin(branch);
      const academyClass = await records.addClass(branch);
      const children = [];
      for (const name of names) {
        const parent = await records.addParent(branch, {
          name: `Parent of ${name}`,
        });
        const child = await records.addChild(parent, { name });
        const enrollment = await records.addEnrollment(child, academyClass);
        // Waived, so that nothing is owed and the monthly run has nothing to say.
        await insert('invoices', {
          enrollmentId: enrollment.id,
          month: enrollment.startMonth,
          amount: academyClass.monthlyFee,
          status: 'void',
          createdAt: now(),
        });
        children.push({ ...child, parent, enrollment });
      }
      return {
        branch,
        coach,
        academyClass,
        children,
        session: await records.sessionOf(academyClass, '2027-01-21'),
      };
    },
  };
  return records;
}

export const numberedNames = count =>
  Array.from(
    { length: count },
    (_, index) => `Child ${String(index + 1).padStart(2, '0')}`,
  );
