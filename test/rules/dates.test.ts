import {
  daysBetween,
  daysOf,
  field,
  lastDayOf,
  monthOf,
  normalizeMobile,
  scheduleHorizon,
  seoulDay,
  seoulInstant,
  seoulTime,
  shiftDay,
  weekdayOf,
} from '@hoopbell/domain';
import allNumbers from 'libphonenumber-js/min/metadata';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { koreanNumbers } from '../../domain/src/core/koreanNumbers';
import { anyDay, anyInstant, holds } from '../support/properties';

test("a day and time are Seoul's, whatever the local zone", () => {
  const seoul = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Seoul',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  holds(anyInstant, instant =>
    expect(`${seoulDay(instant)} ${seoulTime(instant)}`).toBe(
      seoul.format(instant),
    ),
  );
});

test('days shift evenly across daylight saving, months and years', () => {
  holds(anyDay, fc.integer({ min: -400, max: 400 }), (day, by) => {
    const shifted = shiftDay(day, by);
    expect(daysBetween(day, shifted)).toBe(by);
    expect(seoulInstant(shifted) - seoulInstant(day)).toBe(by * 86_400_000);
    expect(weekdayOf(shifted)).toBe(new Date(shifted).getUTCDay());
    expect(daysOf(monthOf(day)).at(-1)).toBe(lastDayOf(monthOf(day)));
  });
});

test('sessions are scheduled at least eight weeks ahead', () => {
  holds(anyDay, day =>
    expect(daysBetween(day, scheduleHorizon(day))).toBeGreaterThanOrEqual(56),
  );
});

test('a date reads the same however it is spelled', () => {
  holds(anyDay, day => {
    const [y, m, d] = day.split('-').map(Number);
    for (const typed of [
      day,
      day.replaceAll('-', ''),
      `${y}.${m}.${d}`,
      ` ${y}. ${m}. ${d}. `,
      `${y}/${m}/${d}`,
      `${y}년 ${m}월 ${d}일`,
    ]) {
      expect(field.typedDay.parse(typed)).toBe(day);
    }
  });
});

test.each(['850312', '12/03/1985', '1985-02-30', '1985312', '0000-01-01', ''])(
  '%j is refused as a date',
  typed => {
    expect(field.typedDay.safeParse(typed).success).toBe(false);
  },
);

test.each([
  '02-1234-5678',
  '010-123-456',
  '010-1234-56789',
  '+1 212 555 0100',
  '001 1 212 555 0100',
  '+800 1234 5678',
  'call 010-1234-5678',
])('%j is no mobile number', typed => {
  expect(normalizeMobile(typed)).toBeUndefined();
});

test("the copy of Korea's numbering plan is the library's", () => {
  expect(allNumbers).toMatchObject(koreanNumbers);
  for (const typed of ['+82 10-1234-5678', '001 82 10 1234 5678', '1012345678'])
    expect(normalizeMobile(typed)).toBe('010-1234-5678');
});
