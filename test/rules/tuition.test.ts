import {
  after,
  DAY,
  daysBetween,
  retryDay,
  seoulDay,
  staffReminderCutoff,
} from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { namesOf } from '../../mobile/src/screens/tuition/names';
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

test('staff are reminded of a report within a day, and never on the same date', () =>
  holds(anyInstant, now => {
    const cutoff = staffReminderCutoff(new Date(now));
    expect(cutoff >= after(now, -DAY)).toBe(true);
    expect(daysBetween(seoulDay(cutoff), seoulDay(now))).toBe(1);
  }));

test("an invoice's sheets say which of two namesakes it is for", () => {
  const invoice = { childName: '이하윤', classTitle: '화요반' };
  expect(namesOf(invoice)).toBe('이하윤 · 화요반');
  expect(namesOf({ ...invoice, namesakeHint: '최유진' }, '2월')).toBe(
    '이하윤 (최유진) · 화요반 · 2월',
  );
});
