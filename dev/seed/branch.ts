import {
  after,
  branchSearchText,
  type Child,
  DAY,
  type Duty,
  firstDayOf,
  type GuardianKind,
  HOUR,
  monthOf,
  schoolYearOf,
  seoulDay,
  seoulInstant,
  shiftMonth,
  TERMS_VERSION,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import { LOGINS, VIEWER } from '../logins';
import type { Place } from './places';
import { nth, type Rows } from './rows';
import { type SeedClass, timetable } from './timetable';

/** A branch whose rosters began two months ago: its classes, staff, families and news. */
export function addBranch(
  rows: Rows,
  place: Place,
  placeIndex: number,
  now: Date,
  passwordHash: string,
) {
  const today = seoulDay(now);
  const opened = firstDayOf(shiftMonth(monthOf(today), -2));
  const createdAt = after(seoulInstant(opened, '10:00'), -3 * DAY);
  const schoolYear = schoolYearOf(monthOf(today));
  // Everyone was at school when the branch opened, even if 1 March has passed since.
  const lowestGrade = 1 + schoolYear - schoolYearOf(monthOf(opened));
  const branchId = randomUUID();
  const slots = timetable(place, branchId, today, opened);
  const classAt = (slot: number, daysAhead: number) =>
    nth(nth(slots, slot), daysAhead);

  function addAccount({
    name,
    phone,
    email,
    duty,
    joins,
  }: {
    name: string;
    phone: string;
    email?: string;
    duty: Duty | null;
    /** Makes it a guardian in this family, in place of founding one. */
    joins?: { familyId: string; access: GuardianKind };
  }) {
    const id = randomUUID();
    rows.add('parents', {
      id,
      name,
      phone,
      email,
      passwordHash,
      createdAt,
      phoneConfirmed: true,
      emailConfirmed: Boolean(email),
      birthDate: '1985-03-12',
      language: place.language,
      currentBranchId: branchId,
      adminBranchId: duty && branchId,
    });
    if (duty) rows.add('staff', { branchId, parentId: id, duty });
    else if (joins)
      rows.add('guardians', {
        ...joins,
        parentId: id,
        createdAt: after(createdAt, DAY),
      });
    else {
      rows.add('families', { id, firstGuardianId: id, createdAt });
      rows.add('guardians', {
        familyId: id,
        parentId: id,
        access: 'full',
        createdAt,
      });
    }
    for (const kind of ['terms', 'guardian'] as const)
      rows.add('consents', {
        parentId: id,
        kind,
        version: TERMS_VERSION,
        givenAt: createdAt,
      });
    return id;
  }

  function addChild(
    child: Pick<Child, 'familyId' | 'name' | 'gender' | 'grade'> &
      Partial<Child>,
  ) {
    const id = randomUUID();
    rows.add('children', {
      id,
      schoolYear,
      birthDate: `${schoolYear - 6 - child.grade}-05-14`,
      school: nth(place.schools, 0),
      district: place.district,
      ...child,
    });
    return id;
  }

  const enroll = (childId: string, { id: classId }: SeedClass) =>
    rows.add('enrollments', {
      childId,
      classId,
      status: 'active',
      startMonth: monthOf(opened),
      firstDay: opened,
      createdAt,
    });

  rows.add('branches', {
    id: branchId,
    name: place.name,
    district: place.district,
    phone: place.phone,
    address: place.address,
    searchText: branchSearchText(place),
    bankName: place.bank,
    bankAccount: `000-000-00010${placeIndex}`,
    bankHolder: `HoopBell ${place.name}`,
  });

  // The parent login has a son in class today and another day, and a daughter whose seat is not yet paid for.
  const logins = LOGINS.filter(
    login => login.branch === place.name && login !== VIEWER,
  ).map(addAccount);
  const [parentId, staffId] = [nth(logins, 0), nth(logins, 1)];
  if (VIEWER.branch === place.name) {
    addAccount({
      name: '김동욱',
      phone: '010-0000-1005',
      duty: null,
      joins: { familyId: parentId, access: 'full' },
    });
    addAccount({ ...VIEWER, joins: { familyId: parentId, access: 'view' } });
  }
  const named = (gender: 'M' | 'F') => ({
    familyId: parentId,
    gender,
    name: place.fullName(nth(place.surnames, 0), nth(place[gender], 0)),
  });
  const son = addChild({ ...named('M'), grade: 4 });
  const daughter = addChild({ ...named('F'), grade: 2 });
  enroll(son, classAt(1, 0));
  enroll(son, classAt(2, 4));
  rows.add('enrollments', {
    childId: daughter,
    classId: classAt(0, 2).id,
    status: 'pending',
    startMonth: monthOf(today),
    firstDay: today,
    createdAt: after(seoulInstant(today, '20:30'), -DAY),
  });

  const families: string[] = [];
  let count = 0;
  for (const academyClass of slots.flat()) {
    const { filled, ...stored } = academyClass;
    rows.add('classes', stored);
    for (let seat = 0; seat < filled; seat++) {
      count++;
      // Every fifth child is a sibling in a family from an earlier class.
      const family =
        count % 5 === 0 ? Math.floor(families.length / 3) : families.length;
      const surname = nth(place.surnames, family + 1);
      families[family] ??= addAccount({
        duty: null,
        name: place.fullName(
          nth(place.surnames, family * 3 + Math.floor(family / 16)),
          nth(place.adults, family),
        ),
        phone: `010-000${placeIndex + 1}-${String(family).padStart(4, '0')}`,
      });
      const gender =
        academyClass.gender === 'mixed'
          ? nth(['M', 'F'] as const, count)
          : academyClass.gender;
      const grade = Math.min(
        academyClass.gradeMax,
        Math.max(lowestGrade, academyClass.gradeMin + (count % 3)),
      );
      const school = nth(place.schools, count);
      const childId = addChild({
        familyId: nth(families, family),
        gender,
        grade,
        name: place.fullName(surname, nth(place[gender], count)),
        school: grade > 6 ? school.replace(/초$/, '중') : school,
        district: academyClass.district ?? place.district,
      });
      enroll(childId, academyClass);
    }
  }

  place.news.forEach((post, index) => {
    const postedAt = after(
      seoulInstant(today, '11:00'),
      (Math.floor(index / 3) - 2) * DAY + (index % 3) * HOUR,
    );
    rows.add('chatMessages', {
      branchId,
      authorId: 'staff' in post ? staffId : nth(families, index),
      body: post.body,
      createdAt: postedAt,
      pinnedAt: 'pinned' in post ? postedAt : null,
    });
  });
  return { branchId, staffId, son };
}

export type Cast = ReturnType<typeof addBranch>;
