import { holidaysOf, lessonShare, priceMonth } from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties';

test("the shares of a month's lessons cover its price, by less than ten won each", () => {
  holds(
    fc.integer({ min: 100, max: 1_000_000 }),
    fc.integer({ min: 4, max: 5 }),
    fc.integer({ min: 1, max: 4 }),
    fc.integer({ min: 0, max: 50 }),
    (fee, all, left, percent) => {
      const { lines, amount } = priceMonth({
        fee,
        sessions: { left, all },
        sibling: { percent },
      });
      const surplus = lessonShare(lines, all) * left - amount;
      expect(surplus).toBeGreaterThanOrEqual(0);
      expect(surplus).toBeLessThan(10 * left);
    },
  );
});

test("a feast's days are one holiday, unless only some are closed", () => {
  const closure = {
    id: 'closed',
    branchId: '',
    firstDay: '2025-10-08',
    lastDay: '2025-10-09',
    reason: '',
    credited: false,
  };
  const days = [
    '추석 전날',
    '추석',
    '추석 다음 날',
    '대체공휴일(추석)',
    '한글날',
  ].map((gazetted, index) => ({
    date: `2025-10-0${5 + index}`,
    gazetted,
    lessons: 1,
    closure: index > 2 ? closure : null,
  }));
  expect(
    holidaysOf(days, 'en').map(({ name, lessons }) => `${name} ${lessons}`),
  ).toEqual(['Chuseok 3', 'Chuseok (substitute day) 1', 'Hangul Day 1']);
});
