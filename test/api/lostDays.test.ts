import { afterEach, describe, expect, test } from 'vitest';
import { NOW, TODAY } from '../support/academy';
import { addAbsences, approve, askMakeup } from '../support/makeups';
import { classFields } from '../support/records';
import { mark, ride, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { addShuttleClass, leg, riderStates } from '../support/shuttle';
import { familyInTerm } from '../support/term';

const academy = await sharedAcademy();
const DAYS = [TODAY, '2027-02-04', '2027-02-11', '2027-02-18', '2027-02-25'];

const done = async call => expect((await call).status).toBeLessThan(300);
const keptFor = child =>
  academy.sql`select from lost_days where child_id = ${child.id}`;

const toldOf = async (reader, kind) =>
  (
    await academy.sql`select data from notices where parent_id = ${reader.id} and kind = ${kind} order by id desc`
  ).map(notice => notice.data);

const notRidingHome = (parent, child, session) =>
  parent.put(`/children/${child.id}/not-riding`, {
    sessionId: session.id,
    directions: ['home'],
    notRiding: true,
  });

/** A usual rider, with something said, planned or marked for each of `DAYS`. */
async function riderWithPlans() {
  const family = await familyInTerm(academy, { autopay: false });
  const { branch, coach, parent, child, enrollment } = family;
  const branchId = branch.id;
  const van = await academy.insert('vans', { branchId, name: 'Van', seats: 9 });
  const [gate, granny] = await Promise.all(
    ['Gate', 'Granny'].map(name => academy.insert('stops', { branchId, name })),
  );
  const usual = {
    toClass: leg(van, gate, '15:55'),
    home: leg(van, gate, '17:20'),
  };
  const path = `/enrollments/${enrollment.id}`;
  await done(coach.put(`${path}/ride`, usual));
  const sessions = await Promise.all(
    DAYS.map(day => academy.sessionOf(family.academyClass, day)),
  );
  const [today, said, planned, unticked, excused] = sessions;
  await done(notRidingHome(parent, child, today));
  await done(notRidingHome(parent, child, said));
  await done(
    coach.put(`/sessions/${planned.id}/trips/${child.id}`, {
      ...usual,
      home: leg(van, granny, '17:40'),
    }),
  );
  await done(save(coach, unticked, [ride(child, false)]));
  await done(save(coach, excused, [mark(child, 'excused')]));
  const rosterOf = async ({ id }) =>
    (await coach.get(`/sessions/${id}/roster`)).body.items;
  return Object.assign(family, {
    path,
    sessions,
    van,
    granny,
    rosters: () => Promise.all(sessions.map(rosterOf)),
  });
}

const end = it => it.coach.post(`${it.path}/cancel`, {});
const undoEnd = it => it.coach.post(`${it.path}/cancel/undo`, {});
const endAfter = endMonth => it =>
  it.coach.put(`${it.path}/end-month`, { endMonth });

const CHANGES = [
  ['a change of class from today', it => it.move(TODAY), it => it.undoMove()],
  ['a later change of class', it => it.move('2027-02-01'), it => it.undoMove()],
  [
    'a leave',
    it => it.leave('2027-02'),
    async it =>
      it.comeBack((await it.list('/enrollments'))[0].leaves[0], '2027-02'),
  ],
  ['a last month', endAfter('2027-01'), endAfter(null)],
  ['an ending', end, undoEnd],
];

describe('what was said, planned or marked for coming days is back', () => {
  test.each(CHANGES)('each time that %s is undone', async (_, change, undo) => {
    const it = await riderWithPlans();
    const before = await it.rosters();
    for (let turn = 0; turn < 2; turn++) {
      await done(change(it));
      expect((await it.rosters()).at(-1)).toEqual([]);
      await done(undo(it));
      expect(await it.rosters()).toEqual(before);
    }
    expect(await keptFor(it.child)).toEqual([]);
  });

  test('once the last of two changes over a day is undone', async () => {
    const it = await riderWithPlans();
    const before = await it.rosters();
    await done(endAfter('2027-01')(it));
    await done(end(it));
    await done(undoEnd(it));
    expect(await it.rosters()).toEqual([before[0], [], [], [], []]);
    await done(endAfter(null)(it));
    expect(await it.rosters()).toEqual(before);
  });

  test('for a makeup whose absence was corrected by mistake', async () => {
    const it = await addShuttleClass(academy, ['Aram']);
    const {
      coach,
      children: [aram],
    } = it;
    const { missed, slot } = await addAbsences(academy, it);
    await done(approve(coach, (await askMakeup(aram, missed, slot)).body));
    await done(save(coach, slot, [ride(aram)]));
    await done(coach.put(`/sessions/${slot.id}/trips/${aram.id}`, it.bothWays));
    await done(notRidingHome(aram.parent, aram, slot));
    await done(save(coach, missed, [mark(aram, 'present', 'absent')]));
    expect((await it.day(slot.date)).items).toEqual([]);
    await done(save(coach, missed, [mark(aram, 'absent', 'present')]));
    expect((await it.day(slot.date)).items.map(riderStates)).toEqual([
      { Aram: 'waiting' },
      { Aram: 'announced' },
    ]);
  });
});

const atEachLater = (it, action, body) =>
  Promise.all(
    it.sessions
      .slice(1)
      .map(({ id }) => done(it.coach.post(`/sessions/${id}/${action}`, body))),
  );
const cancel = it => atEachLater(it, 'cancel', { reason: 'Snow' });
const restore = it => atEachLater(it, 'restore', {});
const endRide = it =>
  done(it.coach.put(`${it.path}/ride`, { toClass: null, home: null }));
const moveClass = (it, to) =>
  done(it.coach.put(`/classes/${it.academyClass.id}`, classFields(to)));
const later = it => moveClass(it, { startTime: '18:00' });
const moveRides = it =>
  done(it.coach.post(`/classes/${it.academyClass.id}/rides/move`, {}));
const laterWithRides = it => later(it).then(() => moveRides(it));
const anotherDay = it => moveClass(it, { weekday: 5 });
const nothing = () => undefined;

/** The later days, without what differs between two families. */
const laterDays = async it =>
  (await it.rosters())
    .slice(1)
    .map(rows =>
      rows.map(({ status, shuttle, trips }) => [
        status,
        shuttle,
        trips.map(({ direction, stopName, time, reason }) => [
          direction,
          stopName,
          time,
          reason,
        ]),
      ]),
    );

test('a usual rider keeps a day with its own stop through a cancellation that is undone', async () => {
  const it = await riderWithPlans();
  const before = await laterDays(it);
  await cancel(it);
  await restore(it);
  expect(await laterDays(it)).toEqual(before);
});

describe.each(CHANGES.slice(1))('undoing %s', (_, change, undo) => {
  test.each([
    ['the ride ends', endRide, nothing],
    ['the sessions are cancelled', cancel, restore],
    ['the class starts later', later, nothing],
    ['the class starts later, and its rides too', laterWithRides, moveRides],
    ['the class changes its day', anotherDay, moveRides],
  ])(
    'is like no change at all, if meanwhile %s',
    async (__, meanwhile, afterwards) => {
      const [untouched, changed] = [
        await riderWithPlans(),
        await riderWithPlans(),
      ];
      await done(change(changed));
      for (const it of [untouched, changed]) await meanwhile(it);
      await done(undo(changed));
      for (const it of [untouched, changed]) await afterwards(it);
      expect(await laterDays(changed)).toEqual(await laterDays(untouched));
    },
  );
});

test.each([CHANGES[0], CHANGES.at(-1)])(
  'undoing %s asks for a look at a ride that missed its class moving',
  async (_, change, undo) => {
    const it = await riderWithPlans();
    await done(change(it));
    await laterWithRides(it);
    const before = await toldOf(it.coach, 'rides_outdated');
    await done(undo(it));
    expect(await toldOf(it.coach, 'rides_outdated')).toEqual([
      expect.objectContaining({ count: 1 }),
      ...before,
    ]);
  },
);

test('a class that changes its day takes no untick along, and says so', async () => {
  const it = await riderWithPlans();
  await anotherDay(it);
  expect((await laterDays(it)).map(([[, shuttle]]) => shuttle)).toEqual(
    DAYS.slice(1).map(() => true),
  );
  const told = await toldOf(it.parent, 'attendance_changed');
  expect(told.filter(news => news.shuttle)).toMatchObject([
    { date: '2027-02-19' },
  ]);
});

test.each([...CHANGES.slice(1), ['a cancellation', cancel, restore]])(
  'undoing %s gives the usual ride on a day whose own stop has been retired',
  async (_, change, undo) => {
    const it = await riderWithPlans();
    await change(it);
    await done(
      it.coach.put(`/stops/${it.granny.id}/retired`, { retired: true }),
    );
    await undo(it);
    const [{ trips }] = (await it.rosters())[2];
    expect(trips).toMatchObject([
      { stopName: 'Gate', state: 'waiting' },
      { stopName: 'Gate', state: 'waiting' },
    ]);
  },
);

describe('nothing is left to come back', () => {
  test('once the class has changed its day', async () => {
    const it = await riderWithPlans();
    await done(end(it));
    await anotherDay(it);
    expect(await keptFor(it.child)).toEqual([]);
  });

  test('for a new enrollment', async () => {
    const it = await riderWithPlans();
    await done(end(it));
    await done(
      it.parent.post('/enrollments', {
        childId: it.child.id,
        classId: it.academyClass.id,
        startMonth: '2027-02',
      }),
    );
    expect(await keptFor(it.child)).toEqual([]);
  });

  test('for a makeup that is booked a second time', async () => {
    const it = await addShuttleClass(academy, ['Aram']);
    const [aram] = it.children;
    const { missed, slot } = await addAbsences(academy, it);
    const book = async () =>
      (await approve(it.coach, (await askMakeup(aram, missed, slot)).body))
        .body;
    const { id } = await book();
    await done(save(it.coach, slot, [ride(aram)]));
    await done(aram.parent.post(`/makeups/${id}/withdraw`, {}));
    expect(await keptFor(aram)).toHaveLength(1);
    await book();
    expect(await keptFor(aram)).toEqual([]);
  });
});

test('it goes with a deleted child', async () => {
  const it = await riderWithPlans();
  await done(end(it));
  expect(await keptFor(it.child)).toHaveLength(DAYS.length);
  await done(it.parent.delete(`/children/${it.child.id}`));
  expect(await keptFor(it.child)).toEqual([]);
});

describe("today's own plan", () => {
  async function undoneAt(time, legs, meanwhile) {
    const it = await riderWithPlans();
    const [today] = it.sessions;
    const [toClass, home] = legs.map(at => at && leg(it.van, it.granny, at));
    await done(
      it.coach.put(`/sessions/${today.id}/trips/${it.child.id}`, {
        toClass,
        home,
      }),
    );
    await done(end(it));
    await meanwhile(it);
    await academy.setClock(`${TODAY}T${time}:00+09:00`);
    await it.coach.signIn();
    await done(undoEnd(it));
    await moveRides(it);
    const [[{ trips }]] = await it.rosters();
    return trips.map(trip => `${trip.stopName} ${trip.time}`);
  }
  afterEach(() => academy.setClock(NOW));

  test.each([
    ['15:45', { startTime: '18:00' }, ['Granny 17:30', 'Granny 19:40']],
    ['17:45', { startTime: '19:00' }, ['Granny 18:30', 'Granny 20:40']],
    ['17:45', { durationMin: 120 }, ['Granny 18:40']],
  ])('is back at %s in a class changed to %j', async (time, to, trips) => {
    expect(
      await undoneAt(time, ['15:30', '17:40'], it => moveClass(it, to)),
    ).toEqual(trips);
  });

  test('gains no ride home when its only stop has passed', async () => {
    expect(await undoneAt('16:30', ['15:30', null], nothing)).toEqual([
      'Granny 15:30',
    ]);
  });
});

test('each day goes after its last stop, wherever its class has moved', async () => {
  const [it, moved] = [await riderWithPlans(), await riderWithPlans()];
  await done(end(it));
  await done(end(moved));
  await later(moved);
  const keptAt = async time => {
    await academy.setClock(`2027-02-11T${time}:00+09:00`);
    await academy.runJobs();
    return [
      (await keptFor(it.child)).length,
      (await keptFor(moved.child)).length,
    ];
  };
  expect(await keptAt('17:30')).toEqual([3, 3]);
  expect(await keptAt('19:30')).toEqual([2, 3]);
  expect(await keptAt('19:40')).toEqual([2, 2]);
});
