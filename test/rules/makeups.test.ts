import {
  absenceRefusal,
  after,
  shiftDay,
  slotRefusal,
  startOf,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, holds } from '../support/properties';

const boy = { gender: 'M', district: 'Gangnam-gu', grade: 4, schoolYear: 2026 };
const slot = {
  date: '2027-02-27',
  startTime: '00:30',
  gradeMin: 3,
  gradeMax: 4,
  gender: 'mixed',
  seatsLeft: 1,
  cancelled: false,
  joined: false,
};
const january = new Date('2027-01-21');

test('an absence earns a makeup through day 30 and no later', () => {
  holds(anyDay, fc.integer({ min: 27, max: 33 }), (date, days) =>
    expect(
      absenceRefusal(
        { date, absent: true, makeup: false },
        shiftDay(date, days),
      ),
    ).toBe(days <= 30 ? null : 'makeup_too_late'),
  );
});

test('a slot is offered until the instant at which it starts', () => {
  expect(slotRefusal(boy, slot, after(startOf(slot), -1))).toBeNull();
  expect(slotRefusal(boy, slot, startOf(slot))).toBe('slot_passed');
});

test('a slot is offered exactly when it suits the child on its date, is free to them and has a seat', () => {
  const grade = fc.integer({ min: 3, max: 6 });
  const rarely = fc.nat(4).map(roll => roll === 0);
  const facts = fc.record({
    date: fc.constantFrom('2027-02-28', '2027-03-01'),
    gradeMin: grade,
    gradeMax: grade,
    gender: fc.constantFrom('M', 'F', 'mixed'),
    seatsLeft: fc.nat(3),
    cancelled: rarely,
    joined: rarely,
  });
  holds(facts, given => {
    const gradeThen = given.date === '2027-03-01' ? 5 : 4;
    expect(slotRefusal(boy, { ...slot, ...given }, january) === null).toBe(
      given.gradeMin <= gradeThen &&
        gradeThen <= given.gradeMax &&
        given.gender !== 'F' &&
        given.seatsLeft > 0 &&
        !given.cancelled &&
        !given.joined,
    );
  });
});
