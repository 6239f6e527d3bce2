import { expect, test } from 'vitest';
import { managedBranch } from '../support/classes';
import { tablesHolding } from '../support/erasure';
import { addGuardian, noticeTitles } from '../support/guardians';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { addShuttleClass, fact, started } from '../support/shuttle';

const academy = await sharedAcademy();

const pathOf = (session, child) =>
  `/sessions/${session.id}/absence-notices/${child.id}`;
const tell = (child, session, body?) =>
  child.parent.put(pathOf(session, child), body);
const tellDays = (child, firstDay, lastDay, reason = 'Jeju') =>
  child.parent.put(`/children/${child.id}/absence-notices`, {
    firstDay,
    lastDay,
    reason,
  });

/** The coming sessions that have a notice, as lines like "02-04 Tigers Jeju". */
const toldOf = async child =>
  (await child.parent.get(`/children/${child.id}/coming-sessions`)).body.items
    .filter(session => session.absenceNotice)
    .map(
      ({ date, title, absenceNotice }) =>
        `${date.slice(5)} ${title} ${absenceNotice.reason}`,
    );

test('a guardian who only views can say it; it sets no mark, frees the ride, and can be withdrawn', async () => {
  const { aram, branch, coach, session } = await managedBranch(academy);
  const grandmother = await addGuardian(academy, aram.parent, 'view');
  await save(coach, session, [ride(aram)]);
  const seen = async () => ({
    row: (await coach.get(`/sessions/${session.id}/roster`)).body.items[0],
    riders: (await coach.get(`/branches/${branch.id}/sessions`)).body.items[0]
      .riders,
    next: (await aram.parent.get('/home')).body.children[0].next,
  });

  await Promise.all(
    [1, 2].map(() =>
      grandmother.put(pathOf(session, aram), { reason: ' A cold ' }),
    ),
  );
  const absenceNotice = { reason: 'A cold' };
  expect(await seen()).toMatchObject({
    row: { status: null, absenceNotice },
    riders: 0,
    next: { sessionId: session.id, shuttle: false, absenceNotice },
  });
  expect(
    (await noticeTitles(aram.parent)).filter(title => /come/.test(title)),
  ).toEqual(["Aram can't come"]);

  await aram.parent.delete(pathOf(session, aram));
  expect(await seen()).toMatchObject({
    row: { absenceNotice: null },
    riders: 1,
    next: { shuttle: true },
  });
  expect((await noticeTitles(grandmother))[0]).toBe('Aram is coming after all');
});

test('both runs show it with its reason, until the child turns up after all', async () => {
  const {
    children: [aram],
    coach,
    session,
    giveRide,
    run,
  } = await addShuttleClass(academy, ['Aram']);
  await giveRide(aram);
  await tell(aram, session, { reason: 'A cold' });
  for (const direction of ['to_class', 'home'])
    expect((await run(direction)).riders).toMatchObject([
      { state: 'not_riding', reason: 'cant_come', absenceReason: 'A cold' },
    ]);

  await save(coach, session, [mark(aram, 'present')]);
  expect((await run('home')).riders).toMatchObject([{ state: 'waiting' }]);
});

test('a child who boards the van after all is expected in class, and keeps the ride home', async () => {
  const it = await addShuttleClass(academy, ['Aram']);
  const [aram] = it.children;
  await it.giveRide(aram);
  await tell(aram, it.session);
  await it.send(
    await it.run('to_class'),
    started('15:40'),
    fact('15:45', 'boarded', aram),
  );

  const roster = await it.coach.get(`/sessions/${it.session.id}/roster`);
  expect(roster.body.items).toMatchObject([{ absenceNotice: null }]);
  expect((await it.run('home')).riders).toMatchObject([{ state: 'waiting' }]);
  expect((await tell(aram, it.session)).body.code).toBe('on_the_way');
});

test('it is refused once the class has started, been cancelled or moved, and for a class of other children', async () => {
  const it = await managedBranch(academy);
  const other = await managedBranch(academy);
  const [next, later] = [await it.on('2027-01-28'), await it.on('2027-02-04')];
  await tell(it.aram, it.session);
  await it.cancel(next);
  await it.travelTo('2027-01-21T16:00');

  const answers = [
    await tell(it.bora, it.session),
    await it.aram.parent.delete(pathOf(it.session, it.aram)),
    await tell(it.aram, next),
    await tell(it.aram, later, { date: '2027-02-03' }),
    await tell(it.aram, await other.on('2027-01-28')),
    await tellDays(it.aram, '2027-01-21', '2027-01-27'),
    await tellDays(it.aram, '2027-03-01', '2027-04-01'),
  ];
  expect(answers.map(answer => answer.body.code)).toEqual([
    'session_begun',
    'session_begun',
    'session_cancelled',
    'session_moved',
    'not_on_roster',
    'no_class_in_days',
    'absence_out_of_reach',
  ]);
  expect(await storedMarks(it.coach, it.session)).toEqual({
    Aram: 'unmarked',
    Bora: 'unmarked',
  });
});

test("a session's own notice outranks the day's", async () => {
  const it = await managedBranch(academy);
  await tell(it.aram, await it.on('2027-01-28'), { reason: 'Dentist' });
  for (const date of ['2027-01-28', '2027-02-04'])
    await academy.sql`insert into absence_notices (child_id, date, reason, created_at)
      values (${it.aram.id}, ${date}, 'Jeju', now())`;
  expect(await toldOf(it.aram)).toEqual([
    '01-28 Tigers Dentist',
    '02-04 Tigers Jeju',
  ]);
});

test('a range follows a class to its new day, and a single notice stays behind', async () => {
  const it = await managedBranch(academy);
  await tell(it.aram, await it.on('2027-01-28'), { reason: 'Dentist' });
  await tellDays(it.aram, '2027.2.1', '2027-02-14');
  expect(await toldOf(it.aram)).toEqual([
    '01-28 Tigers Dentist',
    '02-04 Tigers Jeju',
    '02-11 Tigers Jeju',
  ]);

  await it.edit({ weekday: 5 });
  expect(await toldOf(it.aram)).toEqual([
    '02-05 Tigers Jeju',
    '02-12 Tigers Jeju',
  ]);

  await it.aram.parent.delete(`/children/${it.aram.id}/absence-notices`, {
    firstDay: '2027-01-21',
    lastDay: '2027-02-07',
  });
  expect(await toldOf(it.aram)).toEqual(['02-12 Tigers Jeju']);
  expect(await toldOf(it.bora)).toEqual([]);
});

test("withdrawing one session of a range keeps the day's other, and withdrawing them all leaves nothing", async () => {
  const it = await managedBranch(academy);
  const { aram, branch } = it;
  const evening = await academy.addClass(branch, {
    title: 'Owls',
    startTime: '19:00',
  });
  await academy.addEnrollment(aram, evening);
  await tellDays(aram, '2027-02-01', '2027-02-07');

  await aram.parent.delete(pathOf(await it.on('2027-02-04'), aram));
  expect(await toldOf(aram)).toEqual(['02-04 Owls Jeju']);

  await aram.parent.delete(
    pathOf(await academy.sessionOf(evening, '2027-02-04'), aram),
  );
  await academy.addEnrollment(
    aram,
    await academy.addClass(branch, { weekday: 6 }),
  );
  expect(await toldOf(aram)).toEqual([]);
});

test("the absence's notice offers the makeup, and an excused one does not", async () => {
  const it = await managedBranch(academy);
  await tell(it.aram, it.session);
  await save(it.coach, it.session, [
    mark(it.aram, 'absent'),
    mark(it.bora, 'excused'),
  ]);
  expect(await it.told(it.aram, 'attendance_changed')).toEqual([
    'Tigers · Thu 21 Jan. You can request a makeup until 20 February.',
  ]);
  expect(await it.told(it.bora, 'attendance_changed')).toEqual([
    'Tigers · Thu 21 Jan',
  ]);
});

test('a reason goes with the account, and otherwise after 60 days', async () => {
  const it = await managedBranch(academy);
  await tell(it.aram, it.session, { reason: 'Chickenpox' });
  await tell(it.bora, it.session, { reason: 'Measles' });

  await it.aram.parent.post('/me/deletion', {
    password: it.aram.parent.password,
  });
  expect(await tablesHolding(academy, 'Chickenpox')).toEqual([]);
  expect(await tablesHolding(academy, 'Measles')).toEqual(['absence_notices']);

  await academy.setClock('2027-03-23T00:01:00+09:00');
  await academy.runJobs();
  expect(await tablesHolding(academy, 'Measles')).toEqual([]);
});

test("a coach enters it for a family that phones, and reaches no other branch's class", async () => {
  const { aram, branch, session } = await managedBranch(academy);
  const coach = await academy.addAdmin(branch, { duty: 'coach' });
  const owls = await academy.addClass(await academy.addBranch(), {
    title: 'Owls',
    startTime: '19:00',
  });
  await academy.addEnrollment(aram, owls);
  const atDesk = { ...aram, parent: coach };

  await tell(atDesk, session, { reason: 'Phoned' });
  await tellDays(atDesk, '2027-01-25', '2027-01-31');
  expect(await toldOf(aram)).toEqual([
    '01-21 Tigers Phoned',
    '01-28 Tigers Jeju',
  ]);
  expect((await aram.parent.get('/notices')).body.items[0].body).toContain(
    'The academy has noted it',
  );

  const elsewhere = await academy.sessionOf(owls, '2027-01-21');
  expect((await tell(atDesk, elsewhere)).body.code).toBe('not_on_roster');
  await tellDays(aram, '2027-02-04', '2027-02-04', 'Flu');
  expect((await toldOf(atDesk)).join()).not.toContain('Owls');
  await coach.delete(`/children/${aram.id}/absence-notices`, {
    firstDay: '2027-01-21',
    lastDay: '2027-02-28',
  });
  expect(await toldOf(aram)).toEqual(['02-04 Owls Flu']);
});

test.each([
  ['has not set off', [], []],
  ['has set off', [started('15:45')], ['The van may not stop for Aram']],
])('taking it back when the van %s', async (_, events, warnings) => {
  const it = await addShuttleClass(academy, ['Aram', 'Bora']);
  const [aram] = it.children;
  for (const child of it.children) await it.giveRide(child);
  await tell(aram, it.session);
  if (events.length > 0) await it.send(await it.run('to_class'), ...events);
  await aram.parent.delete(pathOf(it.session, aram));
  expect(
    (await noticeTitles(aram.parent)).filter(title => /van/.test(title)),
  ).toEqual(warnings);
});
