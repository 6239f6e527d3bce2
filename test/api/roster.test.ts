import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { socketFor } from '../support/http';
import { numberedNames } from '../support/records';
import {
  mark,
  ride,
  save,
  scan,
  showCode,
  storedMarks,
} from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

test('two coaches on stale rosters and a scan: every mark survives', async () => {
  const {
    branch,
    coach,
    session,
    children: [a, b, c],
  } = await academy.addRoster(['A', 'B', 'C']);
  const colleague = await academy.addAdmin(branch);
  const code = await showCode(coach, session);
  await Promise.all([
    save(coach, session, [mark(a, 'present'), ride(b), ride(c)]),
    save(colleague, session, [ride(a), mark(b, 'absent')]),
    scan(c, code),
  ]);
  expect(await storedMarks(coach, session)).toEqual({
    A: 'present+shuttle',
    B: 'absent+shuttle',
    C: 'present+shuttle',
  });

  await save(coach, session, [mark(b, 'excused', 'absent')]);
  expect(await storedMarks(coach, session)).toEqual({
    A: 'present+shuttle',
    B: 'excused+shuttle',
    C: 'present+shuttle',
  });
});

test('a true clash is a 409 that writes nothing and says who set what', async () => {
  const {
    branch,
    coach,
    session,
    children: [a, b],
  } = await academy.addRoster(['A', 'B']);
  await save(await academy.addAdmin(branch, { name: 'Yoon Mira' }), session, [
    mark(a, 'excused'),
  ]);
  await save(coach, session, [ride(a)]);
  const { status, body } = await save(coach, session, [
    mark(b, 'present'),
    mark(a, 'absent'),
  ]);
  expect(status).toBe(409);
  expect(body.details).toMatchObject([
    { name: 'A', mine: 'absent', theirs: 'excused', by: 'Yoon Mira' },
  ]);
  expect(await storedMarks(coach, session)).toEqual({
    A: 'excused+shuttle',
    B: 'unmarked',
  });
});

test("retrying a save whose answer was lost leaves a colleague's correction standing", async () => {
  const {
    branch,
    coach,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  const changes = [{ ...mark(a, 'absent'), ...ride(a) }];
  await save(coach, session, changes, 'first');
  await save(await academy.addAdmin(branch), session, [
    { ...mark(a, 'present', 'absent'), ...ride(a, false) },
  ]);

  expect(
    (await save(coach, session, changes, 'first')).body.items,
  ).toMatchObject([{ status: 'present', shuttle: false }]);
  expect((await save(coach, session, [ride(a)], 'first')).body.code).toBe(
    'key_reused',
  );
  expect(await academy.sentTo(a.parent.id)).toHaveLength(2);
  expect(
    (await coach.get(`/sessions/${session.id}/history`)).body.items,
  ).toMatchObject([
    {
      changes: [
        {
          name: 'A',
          status: { from: 'absent', to: 'present' },
          shuttle: { to: false },
        },
      ],
    },
    { by: coach.name, changes: [{ status: { from: null, to: 'absent' } }] },
  ]);
});

test.each([
  ['an unknown status', child => mark(child, 'late')],
  ['a child from elsewhere', () => mark({ id: randomUUID() }, 'present')],
  ['a child listed twice', (_, first) => mark(first, 'absent')],
])('one row in twenty with %s: 422 and nothing written', async (_, spoil) => {
  const { coach, session, children } = await academy.addRoster(
    numberedNames(20),
  );
  const changes = children.map((child, index) =>
    index === 13 ? spoil(child, children[0]) : mark(child, 'present'),
  );
  expect((await save(coach, session, changes)).status).toBe(422);
  expect(new Set(Object.values(await storedMarks(coach, session)))).toEqual(
    new Set(['unmarked']),
  );
});

test('a later day takes riders and excused only, and a cancelled session nothing', async () => {
  const {
    coach,
    academyClass,
    session,
    children: [a, b],
  } = await academy.addRoster(['A', 'B']);
  const later = await academy.sessionOf(academyClass, '2027-01-28');
  expect((await save(coach, later, [mark(a, 'present')])).status).toBe(422);
  expect((await save(coach, later, [ride(a), mark(b, 'excused')])).status).toBe(
    200,
  );
  await academy.sql`update sessions set status = 'cancelled' where id = ${session.id}`;
  expect((await save(coach, session, [ride(a)])).body.code).toBe(
    'session_cancelled',
  );
});

test('a session is done exactly while everyone is marked, and unmarked ones are called out', async () => {
  const {
    branch,
    coach,
    academyClass,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  expect(
    (await save(coach, session, [mark(a, 'present')])).body.session.status,
  ).toBe('done');
  const sibling = await academy.addChild(a.parent, { name: 'B' });
  await a.parent.post('/enrollments', {
    childId: sibling.id,
    classId: academyClass.id,
    startMonth: '2027-01',
  });
  expect(
    (await coach.get(`/branches/${branch.id}/sessions`)).body.items,
  ).toMatchObject([{ status: 'scheduled', children: 2, marked: 1 }]);
  expect(
    (await coach.get(`/sessions/${session.id}/roster`)).body.items,
  ).toMatchObject([{ unpaid: false }, { unpaid: true }]);

  const lastWeek = await academy.sessionOf(academyClass, '2027-01-14');
  expect(await storedMarks(coach, lastWeek)).toEqual({ A: 'unmarked' });
  await save(coach, lastWeek, [mark(a, 'absent')]);
  expect(
    (await coach.get(`/branches/${branch.id}/desk`)).body.unmarked,
  ).toMatchObject([{ date: '2027-01-07' }]);
});

test('a session at which everyone was excused beforehand is done when its day comes', async () => {
  const { coach, academyClass, children } = await academy.addRoster(['A', 'B']);
  const days = ['2027-01-28', '2027-02-04', '2027-02-11'];
  const sessions = () =>
    Promise.all(days.map(day => academy.sessionOf(academyClass, day)));
  const excused = children.map(child => mark(child, 'excused'));
  const [all, some, later] = await sessions();
  await save(coach, all, excused);
  await save(coach, some, excused.slice(1));
  await save(coach, later, excused);

  await academy.setClock('2027-02-04T00:00:00+09:00');
  await academy.runJobs();
  expect((await sessions()).map(session => session.status)).toEqual([
    'done',
    'scheduled',
    'scheduled',
  ]);
});

test("the last session's method and riders are offered again", async () => {
  const {
    coach,
    academyClass,
    session,
    children: [a, b],
  } = await academy.addRoster(['A', 'B']);
  const earlier = await academy.sessionOf(academyClass, '2027-01-07');
  await showCode(coach, earlier);
  await save(coach, earlier, [mark(a, 'present'), ride(b)]);
  expect(
    (await coach.get(`/sessions/${session.id}/roster`)).body,
  ).toMatchObject({
    session: { attendanceMethod: null, lastMethod: 'qr' },
    items: [{ rodeLastTime: false }, { rodeLastTime: true, shuttle: false }],
  });
});

test('a save reaches colleagues, the shuttle list and the parent, and nobody else', async () => {
  const {
    branch,
    coach,
    session,
    children: [a, b],
  } = await academy.addRoster(['A', 'B']);
  const [staff, mother, neighbour] = await Promise.all(
    [coach, a.parent, b.parent].map(account =>
      socketFor(academy.url, account.accessToken),
    ),
  );
  await save(coach, session, [ride(a)]);

  await expect
    .poll(() => staff.events)
    .toContainEqual({ type: 'roster', sessionId: session.id });
  await expect.poll(() => mother.events).toContainEqual({ type: 'notice' });
  expect(await academy.sentTo(a.parent.id)).toEqual([
    'A: on the shuttle\nTigers · Thu 21 Jan',
  ]);
  expect(neighbour.events).not.toContainEqual({
    type: 'roster',
    sessionId: session.id,
  });
  expect(
    (await coach.get(`/branches/${branch.id}/shuttle`)).body.items,
  ).toMatchObject([{ riders: [{ name: 'A', parentPhone: a.parent.phone }] }]);
  expect(
    (await a.parent.get(`/children/${a.id}/attendance?month=2027-01`)).body
      .items,
  ).toMatchObject([
    { date: '2027-01-07', status: 'not_recorded' },
    { date: '2027-01-14', status: 'not_recorded' },
    { date: '2027-01-21', status: 'upcoming', shuttle: true },
    { date: '2027-01-28', status: 'upcoming', shuttle: false },
  ]);
});

test('sessions stay eight weeks ahead, with no gap after downtime', async () => {
  const { academyClass } = await academy.addRoster([]);
  await academy.setClock('2027-06-30T23:30:00+09:00');
  await Promise.all([academy.runJobs(), academy.runJobs()]);
  expect(
    await academy.sql`select count(*), max(date) from sessions where class_id = ${academyClass.id} and date > '2027-03-31'`,
  ).toEqual([{ count: 22, max: '2027-08-26' }]);
});
