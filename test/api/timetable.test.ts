import { expect, test } from 'vitest';
import { managedBranch, NEEDS_A_SLOT } from '../support/classes';
import { classFields } from '../support/records';
import { mark, ride, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

test('capacity cannot drop below the seats taken, even as a family enrolls', async () => {
  const it = await managedBranch(academy);
  const refused = await it.edit({ capacity: 1 });
  expect(refused.status).toBe(409);
  expect(refused.body.fields.capacity).toMatch(/^2 seats are taken/);

  const chan = await it.addPupil('Chan');
  const answers = await Promise.all([
    it.edit({ capacity: 2 }),
    chan.parent.post('/enrollments', {
      childId: chan.id,
      classId: it.academyClass.id,
      startMonth: '2027-01',
    }),
  ]);
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(1);
});

test('a new time keeps the past, the riders and the excused, and releases makeups', async () => {
  const it = await managedBranch(academy);
  const next = await it.on('2027-01-28');
  const guest = await it.addGuest(next);
  await save(it.coach, next, [ride(it.aram), mark(it.bora, 'excused')]);
  await it.edit({ startTime: '1730' });

  expect(await it.calendar(it.aram)).toEqual([
    '07 16:00 not_recorded',
    '14 16:00 not_recorded',
    '21 17:30 upcoming',
    '28 17:30 upcoming shuttle',
  ]);
  expect(await it.calendar(it.bora)).toContain('28 17:30 excused');
  expect(await guest.makeup()).toMatchObject(NEEDS_A_SLOT);
  expect(await it.told(it.aram, 'timetable_changed')).toEqual([
    'From 21 January, Tigers meets on Thursdays, 17:30–18:30.',
  ]);
});

test('a new day clears what was arranged for the old one, and says so', async () => {
  const it = await managedBranch(academy);
  const next = await it.on('2027-01-28');
  await save(it.coach, next, [ride(it.aram), mark(it.bora, 'excused')]);
  await it.edit({ weekday: 1 });

  // This week's Monday has passed, so today's class stays.
  for (const child of [it.aram, it.bora]) {
    expect((await it.calendar(child)).slice(2)).toEqual([
      '21 16:00 upcoming',
      '25 16:00 upcoming',
    ]);
    expect(await it.told(child, 'attendance_changed')).toHaveLength(2);
  }
  expect(await it.told(it.bora, 'timetable_changed')).toEqual([
    'From 25 January, Tigers meets on Mondays, 16:00–17:00.',
  ]);
  expect((await it.calendar(it.aram, '2027-03')).at(-1)).toBe(
    '29 16:00 upcoming',
  );
});

test('however often the day changes, each week has one session', async () => {
  const it = await managedBranch(academy);
  for (const weekday of [0, 1, 6, 3, 5, 2, 0])
    expect((await it.edit({ weekday })).status).toBe(200);
  await it.travelTo('2027-02-02T09:00');
  await academy.runJobs();
  const weeks = await academy.sql`
    select count(s.id) as sessions
    from generate_series('2027-01-04'::date, '2027-04-19', '7 days') monday
    left join sessions s on s.class_id = ${it.academyClass.id} and s.date - monday::date between 0 and 6
    group by monday`;
  expect(weeks.map(week => week.sessions)).toEqual(Array(16).fill(1));
});

test('a session at which a child has arrived stays, and its week gets no other', async () => {
  const it = await managedBranch(academy);
  await save(it.coach, it.session, [mark(it.aram, 'present')]);
  await it.edit({ weekday: 6 });
  expect((await it.calendar(it.aram)).slice(2)).toEqual([
    '21 16:00 present',
    '30 16:00 upcoming',
  ]);
});

test('a new class corrected to a later day meets this week', async () => {
  const { coach, branch } = await managedBranch(academy);
  const { body } = await coach.post(
    `/branches/${branch.id}/classes`,
    classFields({ weekday: 1 }),
  );
  await coach.put(`/classes/${body.id}`, classFields({ weekday: 5 }));
  expect(await academy.sessionOf(body, '2027-01-22')).toMatchObject({
    status: 'scheduled',
  });
});

test('a longer class keeps its makeups, and a new name tells nobody', async () => {
  const it = await managedBranch(academy);
  const guest = await it.addGuest(await it.on('2027-01-28'));
  await it.edit({ title: 'Lions', gradeMin: 6 });
  expect(await it.told(it.aram, 'timetable_changed')).toEqual([]);
  await it.edit({ durationMin: 90 });
  expect(await guest.makeup()).toMatchObject({ status: 'approved' });
  expect(await it.told(guest, 'timetable_changed')).toHaveLength(1);
});

test('a new fee is told, and billed from the next month', async () => {
  const it = await managedBranch(academy);
  await it.edit({ monthlyFee: '18만' });
  expect(await it.told(it.aram, 'fee_changed')).toEqual([
    'From your next invoice it is ₩180,000 a month, in place of ₩160,000.',
  ]);
  await it.travelTo('2027-02-01T09:00');
  await academy.runJobs();
  expect(
    await academy.sql`select amount from invoices where enrollment_id = ${it.aram.enrollment.id} order by month`,
  ).toEqual([{ amount: 160_000 }, { amount: 180_000 }]);
});
