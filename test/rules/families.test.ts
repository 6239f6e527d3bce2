import {
  earliestEndMonth,
  enrollmentRefusal,
  gradeIn,
  isAdult,
  matchesSearch,
  monthOf,
  schoolYearOf,
  shiftMonth,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, holds } from '../support/properties';

const anyMonth = anyDay.map(monthOf);

test.each([
  ['2007-01-21', '2027-01-21', true],
  ['2007-01-22', '2027-01-21', false],
  ['2004-02-29', '2024-02-28', false],
  ['2004-02-29', '2024-02-29', true],
  ['2007-03-01', '2027-02-28', false],
])('born on %s, on %s an adult: %s', (birthDate, today, adult) => {
  expect(isAdult(birthDate, today)).toBe(adult);
});

test('a grade moves up in March and in no other month', () => {
  holds(anyMonth, fc.integer({ min: 1, max: 12 }), (month, grade) => {
    const child = { grade, schoolYear: schoolYearOf(month) };
    const next = shiftMonth(month, 1);
    expect(gradeIn(child, month)).toBe(grade);
    expect(gradeIn(child, next) - grade).toBe(next.endsWith('-03') ? 1 : 0);
  });
});

const boy = { gender: 'M', district: '강남구', grade: 4, schoolYear: 2026 };
const team = {
  type: 'team',
  gender: 'M',
  district: '강남구',
  gradeMin: 3,
  gradeMax: 4,
  seatsLeft: 1,
};

test.each([
  [{}, {}, null],
  [{ district: ' 강남 구'.normalize('NFD') }, {}, null],
  [{ district: 'ＧＡＮＧＮＡＭ-gu' }, { district: 'Gangnam-gu' }, null],
  [{ district: '서초구' }, {}, 'wrong_district'],
  [{ gender: 'F' }, {}, 'wrong_gender'],
  [{ grade: 2 }, {}, 'wrong_grade'],
  [{ grade: 5 }, { type: 'open' }, 'wrong_grade'],
  [{ district: '서초구' }, { type: 'open' }, null],
  [{ gender: 'F' }, { type: 'open' }, 'wrong_gender'],
  [{ gender: 'F' }, { type: 'open', gender: 'mixed' }, null],
  [{ gender: 'F', grade: 9, district: '서초구' }, { type: 'private' }, null],
  [{ grade: 12, schoolYear: 2025 }, { type: 'private' }, 'graduated'],
  [{}, { seatsLeft: 0 }, 'class_full'],
])('a child with %j in a class with %j: %s', (child, academyClass, bar) => {
  expect(
    enrollmentRefusal(
      { ...boy, ...child },
      { ...team, ...academyClass },
      '2027-01',
      false,
    ),
  ).toBe(bar);
});

test('the earliest end is the latest of this month, the start and the last month paid', () => {
  holds(
    anyDay,
    anyMonth,
    fc.option(anyMonth),
    (today, startMonth, lastPaidMonth) => {
      const floors = [monthOf(today), startMonth, lastPaidMonth].filter(
        Boolean,
      );
      expect(earliestEndMonth({ startMonth, lastPaidMonth }, today)).toBe(
        floors.sort().at(-1),
      );
    },
  );
});

test.each([
  [
    '강남',
    [
      'ㄱ',
      '가',
      '강',
      '강ㄴ',
      '강나',
      '강남',
      'ㄱㄴ',
      '남',
      ' 강 남',
      '강남'.normalize('NFD'),
    ],
  ],
  ['서초', ['ㅅ', 'ㅅㆍ', '서', '섳', '서초']],
  ['광교', ['고', '과', '광', '광ㄱᆢ']],
  ['강서', ['ㄳ']],
  ['일산', ['일', '잀', '일사']],
  ['Yeonsu-gu', ['', 'YEON', 'ｓｕ-g']],
])('%s is found at every keystroke', (name, queries) => {
  expect(queries.filter(query => !matchesSearch(query, name))).toEqual([]);
});

test.each(['ㄴㄱ', 'ㅇㄴ', '강북', '남s', '%', '_'])(
  '%j does not find 강남',
  query => {
    expect(matchesSearch(query, '강남', 'Seoul')).toBe(false);
  },
);
