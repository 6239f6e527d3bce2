import { expect, test } from 'vitest';
import { classFields } from '../support/records';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

test('a class is taken as typed, and meets from today', async () => {
  const branch = await academy.addBranch();
  const coach = await academy.addAdmin(branch);
  const { status, body } = await coach.post(
    `/branches/${branch.id}/classes`,
    classFields({
      title: ' Little  Hoopers ',
      startTime: '4:30',
      durationMin: '90분',
      capacity: '12',
      monthlyFee: '₩160,000',
      district: 'Left over from Team',
    }),
  );
  expect(status).toBe(201);
  expect(body).toMatchObject({
    branchId: branch.id,
    title: 'Little Hoopers',
    startTime: '16:30',
    durationMin: 90,
    monthlyFee: 160_000,
    district: null,
    active: true,
    seatsLeft: 12,
  });
  const today = await coach.get(`/branches/${branch.id}/sessions`);
  expect(today.body.items).toMatchObject([
    { classId: body.id, startTime: '16:30', status: 'scheduled' },
  ]);
});

test.each([
  [{ type: 'team', gender: 'M', district: ' ' }, 'district', /needs a school/],
  [{ type: 'team', district: 'Mapo-gu' }, 'gender', /boys or for girls/],
  [{ type: 'private', capacity: 5 }, 'capacity', /1 to 4/],
  [{ capacity: 0 }, 'capacity', /1 to 200/],
  [{ gradeMin: 5, gradeMax: 4 }, 'gradeMax', /below the lowest/],
  [{ startTime: '25:00' }, 'startTime', /like 16:30/],
  [{ durationMin: '1.5' }, 'durationMin', /10 to 480/],
  [{ monthlyFee: '16,00' }, 'monthlyFee', /like 160,000/],
  [{ monthlyFee: 1e12 }, 'monthlyFee', /like 160,000/],
])('a class with %o is refused beside its field', async (bad, name, why) => {
  const branch = await academy.addBranch();
  const coach = await academy.addAdmin(branch);
  const path = `/branches/${branch.id}/classes`;
  const { status, body } = await coach.post(path, classFields(bad));
  expect(status).toBe(422);
  expect(body.fields).toEqual({ [name]: expect.stringMatching(why) });
  expect((await coach.get(path)).body.items).toEqual([]);
});

test('an empty Team form is told all that it lacks at once', async () => {
  const { branch, coach } = await academy.addRoster([]);
  const { body } = await coach.post(
    `/branches/${branch.id}/classes`,
    classFields({ type: 'team', startTime: '', monthlyFee: '' }),
  );
  expect(Object.keys(body.fields).sort()).toEqual([
    'district',
    'gender',
    'monthlyFee',
    'startTime',
  ]);
});

test('opening a class is safe to repeat', async () => {
  const { branch, coach } = await academy.addRoster([]);
  const open = () =>
    coach.post(`/branches/${branch.id}/classes`, classFields(), {
      'idempotency-key': 'once',
    });
  const [first, second] = await Promise.all([open(), open()]);
  expect(first.status).toBe(201);
  expect(second.body).toEqual(first.body);
});
