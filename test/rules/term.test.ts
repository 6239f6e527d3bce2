import {
  firstDayOf,
  monthOf,
  monthsOfMove,
  planningMonth,
  raisedGrades,
  shiftDay,
  shiftMonth,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, holds } from '../support/properties';

test('a move gives each month to one class, and the new one none that has begun', () => {
  holds(anyDay, fc.nat(90), fc.nat(24), (today, ahead, since) => {
    const firstDay = shiftDay(today, ahead);
    const { lastOldMonth, firstNewMonth } = monthsOfMove(
      shiftMonth(monthOf(today), -since),
      firstDay,
      today,
    );
    expect(firstNewMonth).toBe(shiftMonth(lastOldMonth, 1));
    expect(
      firstDayOf(firstNewMonth) > today &&
        firstDayOf(firstNewMonth) >= firstDay,
    ).toBe(true);
    expect(
      lastOldMonth === monthOf(today) || firstDayOf(lastOldMonth) < firstDay,
    ).toBe(true);
  });
});

test('raised grades take in every child at school, and shut out none who fitted', () => {
  const grade = fc.integer({ min: 1, max: 12 });
  holds(
    grade,
    fc.nat(3),
    fc.array(fc.integer({ min: 1, max: 13 })),
    (gradeMin, span, grades) => {
      for (const raised of raisedGrades(
        { gradeMin, gradeMax: Math.min(12, gradeMin + span) },
        grades,
      ))
        expect(
          grades.filter(
            each =>
              each >= gradeMin &&
              each <= 12 &&
              (each < raised.gradeMin || each > raised.gradeMax),
          ),
        ).toEqual([]);
    },
  );
  expect(raisedGrades({ gradeMin: 3, gradeMax: 4 }, [4, 5])).toEqual([
    { gradeMin: 4, gradeMax: 5 },
    { gradeMin: 3, gradeMax: 5 },
  ]);
});

test('March is planned for from January', () => {
  expect(
    ['2026-12-31', '2027-01-01', '2027-03-31', '2027-04-01'].map(planningMonth),
  ).toEqual(['2026-12', '2027-03', '2027-03', '2027-04']);
});
