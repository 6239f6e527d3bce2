import { linesByRule, refundDeadline, totalOf } from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties';

const refund = (rule, fee, used, all, atFault = false) =>
  totalOf(
    linesByRule(
      {
        month: '2027-01',
        rule,
        fee,
        sessions: { used, all },
        returned: 0,
        owed: 0,
        kept: fee,
      },
      atFault,
    ),
  );

test.each([
  ['sports_facility', 4, [150_000, 97_500, 60_000, 22_500, 0]],
  ['academy', 4, [150_000, 100_000, 0, 0, 0]],
  ['academy', 5, [150_000, 100_000, 75_000, 0, 0, 0]],
  ['academy', 3, [150_000, 75_000, 0, 0]],
])('%s, after each of %i sessions', (rule, all, refunds) => {
  expect(refunds.map((_, used) => refund(rule, 150_000, used, all))).toEqual(
    refunds,
  );
});

test('where the academy is the cause, the tenth is added', () => {
  expect(refund('sports_facility', 150_000, 2, 4, true)).toBe(90_000);
});

test('rounding favours the family, by less than ten won a line', () => {
  holds(
    fc.integer({ min: 1, max: 900_000 }),
    fc.integer({ min: 1, max: 5 }),
    fc.nat(4),
    (fee, used, left) => {
      const exact = Math.max(0, (fee * left) / (used + left) - fee / 10);
      const given = refund('sports_facility', fee, used, used + left);
      expect(given).toBeGreaterThanOrEqual(exact - 1e-6);
      expect(given).toBeLessThan(exact + 20);
      expect(given).toBeLessThanOrEqual(fee);
    },
  );
});

test('business days leave out weekends and holidays, and a 학원 counts every day', () => {
  const isHoliday = day => ['2027-02-08', '2027-02-09'].includes(day);
  expect(refundDeadline('sports_facility', '2027-02-04', isHoliday)).toBe(
    '2027-02-11',
  );
  expect(refundDeadline('academy', '2027-02-04', isHoliday)).toBe('2027-02-09');
});
