import { expect, test } from 'vitest';
import { classFields } from '../support/records';
import { sharedAcademy } from '../support/sharedAcademy';
import { addShuttleClass, leg } from '../support/shuttle';

const academy = await sharedAcademy();

/** Around a class from 16:00 to 17:00, Aram rides at 15:50 and 17:20, and Bora home at 17:35. */
async function ridingClass() {
  const it = await addShuttleClass(academy, ['Aram', 'Bora', 'Walker']);
  const [aram, bora] = it.children;
  await it.giveRide(aram);
  await it.giveRide(bora, {
    toClass: null,
    home: leg(it.otherVan, it.gate, '17:35'),
  });
  const path = `/classes/${it.academyClass.id}`;
  const rideOf = async ({ enrollment }) =>
    (await it.coach.get(`/enrollments/${enrollment.id}/ride`)).body;
  const rides = () => Promise.all([aram, bora].map(rideOf));
  return {
    ...it,
    aram,
    bora,
    rides,
    moveClass: change => it.coach.put(path, classFields(change)),
    moveRides: async (input = {}) =>
      (await it.coach.post(`${path}/rides/move`, input)).body,
    /** Those of a day's runs. One that is called out as old ends in '?'. */
    stopTimes: async date =>
      (await it.day(date)).items
        .flatMap(run =>
          run.riders.map(rider => rider.time + (rider.outdated ? '?' : '')),
        )
        .sort()
        .join(' '),
    times: async () =>
      (await rides())
        .flatMap(ride => [ride.toClass?.time ?? [], ride.home.time].flat())
        .join(' '),
  };
}

test.each([
  [{ startTime: '18:30' }, '2027-01-28', '18:20 19:50 20:05'],
  [{ durationMin: 90 }, '2027-01-28', '15:50 17:50 18:05'],
  [{ weekday: 5 }, '2027-01-29', '15:50 17:20 17:35'],
])(
  'rides keep their distance from a class that changes to %o, and families hear once',
  async (change, date, times) => {
    const it = await ridingClass();
    await it.moveClass(change);
    const told = () =>
      academy.sql`select from notices where parent_id = ${it.bora.parent.id} and kind = 'ride_set'`;
    const before = await told();

    expect(await it.moveRides()).toEqual({ moved: 2 });
    expect(await it.moveRides()).toEqual({ moved: 0 });
    expect(await it.times()).toBe(times);
    expect(await told()).toHaveLength(before.length + 1);

    expect((await it.day(date)).ridesWaiting).toBe(0);
    expect(await it.stopTimes(date)).toBe(times);
  },
);

test('nothing moves to times that she has not seen', async () => {
  const it = await ridingClass();
  await it.moveClass({ startTime: '17:00' });
  const revisions = (await it.rides()).map(ride => ride.revision);
  await it.moveClass({ startTime: '14:00' });
  expect((await it.moveRides({ revisions })).code).toBe('ride_changed');
  expect(await it.times()).toBe('15:50 17:20 17:35');
  await it.moveRides();
  expect(await it.times()).toBe('13:50 15:20 15:35');
});

test("a family's request is left for its own answer", async () => {
  const it = await ridingClass();
  await it.bora.parent.put(
    `/enrollments/${it.bora.enrollment.id}/ride-request`,
    { toClass: null, home: { stopId: it.park.id } },
  );
  await it.moveClass({ startTime: '17:00' });
  expect(await it.moveRides()).toEqual({ moved: 1 });
  expect((await it.rides())[1]).toMatchObject({
    needsReview: true,
    request: { home: { stopName: 'Central Park' } },
  });
});

test('a ride that would cross midnight is left', async () => {
  const it = await ridingClass();
  await it.moveClass({ startTime: '22:30' });
  expect(await it.moveRides()).toEqual({ moved: 1 });
  expect(await it.times()).toBe('22:20 23:50 17:35');
});

test('a session that stays behind keeps the times of its stops, however the rides are saved', async () => {
  const it = await ridingClass();
  await it.moveClass({ weekday: 2, startTime: '18:00' });
  await it.moveRides();
  expect(await it.stopTimes('2027-01-21')).toBe('15:50 17:20 17:35');
  await it.giveRide(it.bora, {
    toClass: null,
    home: leg(it.van, it.park, '19:30'),
  });
  expect(await it.stopTimes('2027-01-21')).toBe('15:50 17:20 17:30');
  expect(await it.stopTimes('2027-01-26')).toBe('17:50 19:20 19:30');
});

test.each([
  ['all at once', it => it.moveRides(), '17:40 17:50 19:20'],
  [
    'by itself',
    it =>
      it.giveRide(it.bora, {
        toClass: null,
        home: leg(it.van, it.gate, '19:30'),
      }),
    '15:50? 17:20? 17:40',
  ],
])(
  'a day that was changed by hand moves with a ride that is saved %s',
  async (_how, save, times) => {
    const it = await ridingClass();
    const { id } = await academy.sessionOf(it.academyClass, '2027-01-28');
    await it.coach.put(`/sessions/${id}/trips/${it.bora.id}`, {
      toClass: leg(it.van, it.park, '15:40'),
      home: null,
    });
    await it.moveClass({ startTime: '18:00' });
    expect(await it.stopTimes('2027-01-28')).toBe('15:40? 15:50? 17:20?');
    await save(it);
    expect(await it.stopTimes('2027-01-28')).toBe(times);
  },
);
