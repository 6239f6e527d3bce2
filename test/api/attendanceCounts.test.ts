import { expect, test } from 'vitest';
import { mark, ride, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

test('an absent child who is ticked is no rider on Admin, on Home or in the notice', async () => {
  const { branch, coach, session, children } = await academy.addRoster([
    'A',
    'B',
    'C',
    'D',
  ]);
  const [a, ...others] = children;
  await save(coach, session, [
    { ...mark(a, 'absent'), ...ride(a) },
    ...others.map(child => ride(child)),
  ]);
  const next = async child =>
    (await child.parent.get('/home')).body.children[0].next;

  expect(
    (await coach.get(`/branches/${branch.id}/sessions`)).body.items,
  ).toMatchObject([{ riders: 3, idleRiders: 1 }]);
  expect(await next(a)).toMatchObject({ shuttle: false, status: 'absent' });
  expect(await next(others[0])).toMatchObject({ shuttle: true, status: null });
  expect(await academy.sentTo(a.parent.id)).toEqual([
    'A: absent\nTigers · Thu 21 Jan. You can request a makeup until 20 February.',
  ]);

  // The driver must still hear who is not coming when nobody is left to ride.
  await save(
    coach,
    session,
    others.map(child => ride(child, false)),
  );
  expect(
    (await coach.get(`/branches/${branch.id}/shuttle`)).body.items,
  ).toMatchObject([{ riders: [{ name: 'A', status: 'absent' }] }]);
});

test('all 28 unmarked sessions are called out', async () => {
  const {
    branch,
    coach,
    children: [a],
  } = await academy.addRoster(['A']);
  for (let count = 0; count < 13; count++)
    await academy.addEnrollment(a, await academy.addClass(branch));
  expect(
    (await coach.get(`/branches/${branch.id}/desk`)).body.unmarked,
  ).toHaveLength(28);
});

test("namesakes are told apart by their parents' names, or else their numbers", async () => {
  const { coach, session, children } = await academy.addRoster(['A', 'A', 'B']);
  const hints = async () => {
    const { items } = (await coach.get(`/sessions/${session.id}/roster`)).body;
    return children.map(
      ({ id }) => items.find(row => row.childId === id).namesakeHint,
    );
  };
  const [first, second] = children.map(child => child.parent);
  expect(await hints()).toEqual([
    first.phone.slice(-4),
    second.phone.slice(-4),
    null,
  ]);
  await academy.sql`update parents set name = 'Choi Yujin' where id = ${second.id}`;
  expect(await hints()).toEqual(['Parent of A', 'Choi Yujin', null]);

  await save(coach, session, [ride(children[1])]);
  expect(
    (await coach.get(`/sessions/${session.id}/history`)).body.items,
  ).toMatchObject([{ changes: [{ name: 'A (Choi Yujin)' }] }]);
});

test("a branch's month adds up each day's marks, and leaves cancelled sessions out", async () => {
  const {
    branch,
    coach,
    academyClass,
    session,
    children: [a, b],
  } = await academy.addRoster(['A', 'B']);
  await academy.addRoster(['Elsewhere']);
  await save(coach, await academy.sessionOf(academyClass, '2027-01-07'), [
    mark(a, 'present'),
    mark(b, 'absent'),
  ]);
  await save(coach, await academy.sessionOf(academyClass, '2027-01-14'), [
    mark(a, 'excused'),
  ]);
  await coach.post(`/sessions/${session.id}/cancel`, { reason: 'Snow' });
  expect(
    (await coach.get(`/branches/${branch.id}/attendance`)).body.items,
  ).toMatchObject([
    { date: '2027-01-07', sessions: 1, present: 1, absent: 1, unmarked: 0 },
    { date: '2027-01-14', excused: 1, unmarked: 1 },
    { date: '2027-01-21', sessions: 0, cancelled: 1, unmarked: 0 },
    { date: '2027-01-28', unmarked: 2 },
  ]);
});

test('a Korean notice tells a planned ride from one that was taken', async () => {
  const {
    coach,
    academyClass,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  await academy.sql`update parents set language = 'ko' where id = ${a.parent.id}`;
  await save(coach, session, [ride(a)]);
  await save(coach, session, [mark(a, 'excused')]);
  await save(coach, await academy.sessionOf(academyClass, '2027-01-14'), [
    ride(a),
  ]);
  const titles = (await academy.sentTo(a.parent.id)).map(
    text => text.split('\n')[0],
  );
  expect(titles.sort()).toEqual([
    'A: 인정 결석',
    'A: 차량 이용',
    'A: 차량 이용 예정',
  ]);
});
