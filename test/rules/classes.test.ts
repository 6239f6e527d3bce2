import {
  dayLeftBehind,
  daysBetween,
  formats,
  movedSlot,
  readBankAccount,
  readPhone,
  readTime,
  readWon,
  shiftDay,
  startOf,
  timetablesOverlap,
  weekdayOf,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, holds } from '../support/properties';

test.each([
  [
    '16:30',
    ['1630', '4:30', '430', '4.30 PM', '오후 4시 30분', '4시 반', '１６：３０'],
  ],
  ['16:00', ['16', '4', '4 p.m.', '16시', '16:00 pm']],
  ['09:30', ['930', '9:30', '0930', '오전 9:30']],
  ['07:30', ['07:30', '0730', '7:30am']],
  ['20:00', ['8', '저녁 8시']],
  ['12:00', ['12', '12pm', '오후 12시']],
  ['00:15', ['12:15 am']],
  [undefined, ['', '24:00', '16:60', '4:3', '16:30 am', '16300', 'soon', '-4']],
])('the time %s is read from %j', (time, typed) => {
  expect(typed.map(readTime)).toEqual(typed.map(() => time));
});

test.each([
  [160_000, ['160000', '160,000', '160.000', '￦ 160,000', '16만', '16만 원']],
  [165_000, ['16.5만', '16만 5천원']],
  [undefined, ['', '16,00', '160.5', '-160000', '1e5', 'free', '만']],
])('the fee %s is read from %j', (fee, typed) => {
  expect(typed.map(readWon)).toEqual(typed.map(() => fee));
});

test.each([
  ['(02) 555 0134', '02-555-0134'],
  ['+82 31 555 0134', '031-555-0134'],
  ['032-000-0101', '032-000-0101'],
  ['15880134', '1588-0134'],
  ['07055550134', '070-5555-0134'],
  ['050713550134', '0507-1355-0134'],
  ['555-0134', undefined],
  ['2555-0134', undefined],
])("a branch's number typed as %s is %s", (typed, phone) => {
  expect(readPhone(typed)).toBe(phone);
});

test('an account number keeps its groups', () => {
  expect(
    [' 110 123 – 456789', '3333012345678', '110-123', 'KB 110123456789'].map(
      readBankAccount,
    ),
  ).toEqual(['110-123-456789', '3333012345678', undefined, undefined]);
});

const anyTime = fc
  .nat(24 * 60 - 1)
  .map(minutes => new Date(minutes * 60_000).toISOString().slice(11, 16));

test('whatever the app shows is read back unchanged', () => {
  holds(anyTime, fc.nat(10_000_000), (time, fee) => {
    expect(readTime(time)).toBe(time);
    expect(readWon(formats.en.won(fee))).toBe(fee);
    expect(readWon(formats.ko.won(fee))).toBe(fee);
  });
});

test('a session moves within its week, and never from or into the past', () => {
  const mondayOf = day => shiftDay(day, -((weekdayOf(day) + 6) % 7));
  const hoursAhead = fc.integer({ min: -48, max: 240 });
  holds(
    anyDay,
    anyTime,
    fc.nat(6),
    anyTime,
    hoursAhead,
    (date, startTime, weekday, newTime, hours) => {
      const session = { date, startTime };
      const now = new Date(startOf(session) - hours * 3_600_000);
      const moved = movedSlot(
        session,
        { weekday, startTime: newTime, durationMin: 60 },
        now,
      );
      if (hours <= 0) expect(moved).toBeNull();
      if (hours >= 168) expect(moved).not.toBeNull();
      if (!moved) return;
      expect(weekdayOf(moved.date)).toBe(weekday);
      expect(daysBetween(mondayOf(date), mondayOf(moved.date))).toBe(0);
      expect(startOf(moved) > now).toBe(true);
    },
  );
});

test.each([
  [[4, '16:00'], [4, '16:59'], true],
  [[4, '16:00'], [4, '17:00'], false],
  [[4, '16:00'], [5, '16:00'], false],
  [[6, '23:30'], [0, '00:15'], true],
])('hour-long classes at %j and %j overlap: %s', (one, other, overlap) => {
  const [a, b] = [one, other].map(([weekday, startTime]) => ({
    weekday,
    startTime,
    durationMin: 60,
  }));
  expect([timetablesOverlap(a, b), timetablesOverlap(b, a)]).toEqual([
    overlap,
    overlap,
  ]);
});

test('a session that cannot move within its week is named, unless it is over', () => {
  const on = weekday => ({ weekday, startTime: '16:30', durationMin: 60 });
  const thursday = time => new Date(`2027-01-07T${time}+09:00`);
  expect(dayLeftBehind(on(4), on(3), thursday('10:00'))).toBe('2027-01-07');
  expect(dayLeftBehind(on(4), on(5), thursday('10:00'))).toBeNull();
  expect(dayLeftBehind(on(4), on(3), thursday('18:00'))).toBeNull();
});
