import { expect, test } from 'vitest';
import { TODAY } from '../support/academy';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import {
  addShuttleClass,
  atTime,
  fact,
  leg,
  riderStates,
  started,
} from '../support/shuttle';

const academy = await sharedAcademy();
const [NEXT_WEEK, WEEK_AFTER] = ['2027-01-28', '2027-02-04'];

const pathOf = ({ enrollment }) => `/enrollments/${enrollment.id}`;
const undo = family => family.coach.post(`${pathOf(family)}/cancel/undo`, {});

async function rider() {
  const it = await addShuttleClass(academy, ['Aram']);
  const [aram] = it.children;
  await it.giveRide(aram);
  return {
    ...it,
    aram,
    end: () => it.coach.post(`${pathOf(aram)}/cancel`, {}),
    undo: () => undo({ ...aram, coach: it.coach }),
  };
}

test('days that were planned, marked or called off by hand come back as they were', async () => {
  const it = await rider();
  const { aram, coach, session } = it;
  const [next, later] = await Promise.all(
    [NEXT_WEEK, WEEK_AFTER].map(day => academy.sessionOf(it.academyClass, day)),
  );
  const answers = [
    await coach.put(`/sessions/${session.id}/trips/${aram.id}`, {
      ...it.bothWays,
      home: leg(it.otherVan, it.gate, '17:30'),
    }),
    await aram.parent.put(`/children/${aram.id}/not-riding`, {
      sessionId: next.id,
      directions: ['home'],
      notRiding: true,
    }),
    await save(coach, later, [ride(aram, false)]),
  ];
  expect(answers.filter(answer => answer.status >= 300)).toEqual([]);
  const days = () =>
    Promise.all([
      ...[TODAY, NEXT_WEEK, WEEK_AFTER].map(it.day),
      storedMarks(coach, later),
    ]);
  const before = await days();
  await it.end();
  expect(await days()).not.toEqual(before);
  await it.undo();
  expect(await days()).toEqual(before);
});

test('"Not riding" outlasts a change in the time of the class', async () => {
  const it = await rider();
  const { aram, academyClass } = it;
  const next = await academy.sessionOf(academyClass, NEXT_WEEK);
  await aram.parent.put(`/children/${aram.id}/not-riding`, {
    sessionId: next.id,
    directions: ['home'],
    notRiding: true,
  });
  await it.end();
  await academy.sql`update sessions set start_time = '15:55' where id = ${next.id}`;
  await it.undo();
  expect((await it.day(NEXT_WEEK)).items.map(riderStates)).toEqual([
    { Aram: 'waiting' },
    { Aram: 'announced' },
  ]);
});

test.each([
  ['17:05', ['home']],
  ['21:00', []],
])(
  'undone at %s, the child has these rides that day: %j',
  async (time, ways) => {
    const it = await rider();
    await it.end();
    await academy.setClock(atTime(time));
    await it.coach.signIn();
    await it.undo();
    const { items, unplaced } = await it.day();
    expect([items.map(run => run.direction), unplaced]).toEqual([ways, []]);
  },
);

test('a ride to a stop that has been retired since does not come back, and she is told', async () => {
  const it = await rider();
  await it.end();
  await it.coach.put(`/stops/${it.park.id}/retired`, { retired: true });
  expect(
    (await it.coach.get(`${pathOf(it.aram)}/cancel/undo`)).body.rideEnds,
  ).toBe(true);
  await it.undo();
  for (const day of [TODAY, NEXT_WEEK])
    expect((await it.day(day)).items.map(run => run.direction)).toEqual([
      'to_class',
    ]);
});

test('what was kept for undoing goes after a month', async () => {
  const it = await rider();
  await it.end();
  const kept = async day => {
    await academy.setClock(`${day}T09:00:00+09:00`);
    await academy.runJobs();
    return academy.sql`select from enrollments where child_id = ${it.aram.id} and before_ending is not null`;
  };
  expect(await kept('2027-02-20')).toHaveLength(1);
  expect(await kept('2027-02-21')).toHaveLength(0);
});

const enrollAnew = (child, { id: classId }) =>
  child.parent.post('/enrollments', {
    childId: child.id,
    classId,
    startMonth: '2027-01',
  });

test.each([
  ['undone', (it, aram) => undo({ ...aram, coach: it.coach })],
  ['enrolled anew', (it, aram) => enrollAnew(aram, it.academyClass)],
])(
  'a child whom the van has brought keeps the ride home: %s',
  async (_, back) => {
    const it = await rider();
    const { aram } = it;
    await academy.setClock(atTime('16:05'));
    await it.coach.signIn();
    await aram.parent.signIn();
    await it.send(
      await it.run('to_class'),
      started('15:45'),
      fact('15:50', 'boarded', aram),
    );
    await save(it.coach, it.session, [mark(aram, 'present')]);
    const home = riderStates(await it.run('home'));
    expect(Object.keys(home)).toEqual(['Aram']);

    await it.coach.post(`${pathOf(aram)}/cancel`, {});
    expect((await back(it, aram)).status).toBeLessThan(300);
    expect(riderStates(await it.run('home'))).toEqual(home);
    expect((await it.day('2027-01-28')).items).toHaveLength(2);
  },
);
