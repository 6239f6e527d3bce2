import { type Class, shiftDay, weekdayOf } from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import type { Place } from './places';
import { nth } from './rows';

type Audience = [
  gradeMin: number,
  gradeMax: number,
  gender: Class['gender'],
  capacity: number,
  filled: number,
];

/** Four slots a day. Each lists its classes by days from today, so today always has the same four. */
const SLOTS: {
  type: Class['type'];
  startTime: string;
  monthlyFee: number;
  days: Audience[];
}[] = [
  {
    type: 'open',
    startTime: '14:30',
    monthlyFee: 140_000,
    days: [
      [1, 3, 'mixed', 12, 10],
      [1, 2, 'mixed', 12, 6],
      [1, 3, 'mixed', 12, 7],
    ],
  },
  {
    type: 'team',
    startTime: '16:00',
    monthlyFee: 160_000,
    days: [
      [4, 4, 'M', 14, 11],
      [3, 5, 'M', 12, 9],
      [4, 4, 'M', 10, 10],
      [5, 6, 'M', 12, 7],
      [2, 3, 'F', 12, 6],
      [3, 4, 'M', 12, 8],
      [5, 6, 'F', 12, 8],
    ],
  },
  {
    type: 'open',
    startTime: '17:30',
    monthlyFee: 150_000,
    days: [
      [3, 6, 'F', 14, 11],
      [4, 6, 'mixed', 14, 8],
      [4, 6, 'M', 14, 7],
      [7, 9, 'mixed', 14, 6],
      [3, 6, 'mixed', 14, 8],
    ],
  },
  {
    type: 'private',
    startTime: '19:00',
    monthlyFee: 280_000,
    days: [
      [3, 12, 'mixed', 4, 3],
      [1, 12, 'mixed', 2, 2],
      [1, 12, 'mixed', 3, 1],
    ],
  },
];

export const timetable = (
  place: Place,
  branchId: string,
  today: string,
  opened: string,
) =>
  SLOTS.map(({ days, ...slot }, slotIndex) =>
    nth<readonly string[]>(place.titles, slotIndex).map((title, ahead) => {
      const [gradeMin, gradeMax, gender, capacity, filled] = nth(days, ahead);
      const teamDistrict = ahead === 5 ? place.neighbour : place.district;
      return {
        ...slot,
        id: randomUUID(),
        branchId,
        title,
        gradeMin,
        gradeMax,
        gender,
        capacity,
        filled,
        weekday: weekdayOf(shiftDay(today, ahead)),
        durationMin: 60,
        district: slot.type === 'team' ? teamDistrict : null,
        scheduledThrough: shiftDay(opened, -1),
      };
    }),
  );

export type SeedClass = ReturnType<typeof timetable>[number][number];
