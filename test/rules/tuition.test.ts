import { after, DAY, daysBetween, mayClaim, retryDay } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { anyDay, anyInstant, holds } from '../support/properties';

test('a failed charge is tried three and six days later, and no more', () =>
  holds(anyDay, day => {
    const second = retryDay(1, day);
    const third = retryDay(2, second);
    expect([
      daysBetween(day, second),
      daysBetween(day, third),
      retryDay(3, third),
    ]).toEqual([3, 6, null]);
  }));

test('a transfer can be claimed again only within three days of the first claim', () =>
  holds(anyInstant, first => {
    expect(mayClaim(first, after(first, 3 * DAY - 1))).toBe(true);
    expect(mayClaim(first, after(first, 3 * DAY))).toBe(false);
  }));
