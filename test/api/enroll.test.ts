import { expect, onTestFinished, test } from 'vitest';
import { addFamily } from '../support/family';
import { clientFor } from '../support/http';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const outcomes = answers =>
  answers.map(({ body }) => body.code ?? 'enrolled').sort();

test('a double tap makes one pending enrollment with one invoice', async () => {
  const { parent, enroll, standing } = await addFamily(academy);
  expect(outcomes(await Promise.all([enroll(), enroll()]))).toEqual([
    'already_enrolled',
    'enrolled',
  ]);
  const { items } = (await parent.get('/enrollments')).body;
  expect(await Promise.all(items.map(standing))).toMatchObject([
    { status: 'pending', invoices: ['2027-01 unpaid'] },
  ]);
});

test('on 20 February a grade-4 boy may start a grade 5–6 class in March, not in February', async () => {
  await academy.setClock('2027-02-20T10:00:00+09:00');
  const { enroll } = await addFamily(academy, {
    academyClass: { gradeMin: 5, gradeMax: 6 },
  });
  expect((await enroll('2027-02')).body.code).toBe('wrong_grade');
  for (const month of ['2027-01', '2027-05'])
    expect((await enroll(month)).body.code).toBe('bad_start_month');
  expect((await enroll('2027-03')).body).toMatchObject({
    enrollment: { status: 'pending', startMonth: '2027-03' },
    invoice: { month: '2027-03', amount: 160_000 },
  });
});

test('a child who finishes school keeps their class, and can start no other', async () => {
  const { branch, parent, child, enroll, join, reach, standing } =
    await addFamily(academy, { child: { grade: 12 } });
  const enrollment = await join();
  await reach('2027-03-01T00:00:00+09:00');
  expect((await standing(enrollment)).status).toBe('active');
  const lesson = await academy.addClass(branch, {
    type: 'private',
    capacity: 2,
  });
  expect((await enroll('2027-03', lesson)).body.code).toBe('graduated');

  const edit = async grade =>
    (
      await parent.put(`/children/${child.id}`, {
        ...child,
        schoolYear: undefined,
        grade,
      })
    ).body;
  expect(await edit(undefined)).toMatchObject({ grade: 13, schoolYear: 2027 });
  expect(await edit(12)).toMatchObject({ grade: 12, schoolYear: 2027 });
});

test('the sessions left leave out those that are over or cancelled', async () => {
  const { parent, academyClass, reach } = await addFamily(academy);
  const left = async () =>
    (await parent.get(`/classes/${academyClass.id}/offer`)).body.starts.map(
      start => `${start.month}: ${start.sessionsLeft}`,
    );
  expect(await left()).toEqual(['2027-01: 2', '2027-02: 4', '2027-03: 4']);
  await academy.sql`update sessions set status = 'cancelled' where class_id = ${academyClass.id} and date = '2027-02-04'`;
  await reach('2027-01-21T17:00:00+09:00');
  expect(await left()).toEqual(['2027-01: 1', '2027-02: 3', '2027-03: 4']);
});

test('history pages through every status once, seats first, and filters by child', async () => {
  const { parent, child, academyClass } = await addFamily(academy);
  const sister = await academy.addChild(parent, { name: 'Sua' });
  const seat = await academy.addEnrollment(sister, academyClass);
  for (let count = 0; count < 34; count++)
    await academy.addEnrollment(child, academyClass, {
      status: count % 2 ? 'ended' : 'cancelled',
      lastDay: '2026-12-31',
    });
  const first = (await parent.get('/enrollments')).body;
  const second = (await parent.get(`/enrollments?cursor=${first.nextCursor}`))
    .body;
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids[0], ids.length, new Set(ids).size, second.nextCursor]).toEqual([
    seat.id,
    35,
    35,
    undefined,
  ]);
  expect(
    (await parent.get(`/enrollments?childId=${sister.id}`)).body.items,
  ).toMatchObject([{ id: seat.id, childName: 'Sua' }]);
});

test('of fifty parents who ask two server processes for the last seat, one gets it', async () => {
  const { branch, academyClass, enroll } = await addFamily(academy, {
    academyClass: { capacity: 2 },
  });
  await enroll();
  const second = await spawnServer(academy.databaseUrl);
  onTestFinished(() => second.kill());

  const requests = [];
  for (let count = 0; count < 50; count++) {
    const parent = await academy.addParent(branch);
    const { id: childId } = await academy.addChild(parent);
    const client = clientFor(
      (count % 2 ? academy : second).url,
      parent.accessToken,
    );
    requests.push(() =>
      client.post('/enrollments', {
        childId,
        classId: academyClass.id,
        startMonth: '2027-01',
      }),
    );
  }
  const answers = await Promise.all(requests.map(send => send()));

  expect(outcomes(answers)).toEqual([
    ...Array(49).fill('class_full'),
    'enrolled',
  ]);
  expect(
    await academy.sql`select count(e) as seats, count(i) as invoices
      from enrollments e left join invoices i on i.enrollment_id = e.id where class_id = ${academyClass.id}`,
  ).toEqual([{ seats: 2, invoices: 2 }]);
});

test('a month whose last session is over is neither offered nor accepted', async () => {
  const { branch, parent, academyClass, enroll, reach } =
    await addFamily(academy);
  const offered = async () => [
    (await parent.get(`/branches/${branch.id}/classes`)).body.items[0]
      .startMonths[0],
    (await parent.get(`/classes/${academyClass.id}/offer`)).body.starts[0]
      .month,
  ];
  await reach('2027-01-28T16:58:00+09:00');
  expect(await offered()).toEqual(['2027-01', '2027-01']);
  await reach('2027-01-28T17:00:00+09:00');
  expect(await offered()).toEqual(['2027-02', '2027-02']);
  expect((await enroll('2027-01')).body.code).toBe('no_sessions_left');
  expect((await enroll('2027-02')).status).toBe(201);
});

test('a family that asks two server processes for fourteen seats at once holds ten, and another for each that it pays', async () => {
  const { branch, parent } = await addFamily(academy);
  const second = await spawnServer(academy.databaseUrl);
  onTestFinished(() => second.kill());
  const requests = [];
  for (let count = 0; count < 14; count++) {
    const child = await academy.addChild(parent, { name: `Child ${count}` });
    const { id: classId } = await academy.addClass(branch);
    const client = clientFor(
      (count % 2 ? academy : second).url,
      parent.accessToken,
    );
    requests.push(() =>
      client.post('/enrollments', {
        childId: child.id,
        classId,
        startMonth: '2027-02',
      }),
    );
  }
  const answers = await Promise.all(requests.map(send => send()));
  expect(outcomes(answers)).toEqual([
    ...Array(10).fill('enrolled'),
    ...Array(4).fill('too_many_unpaid_seats'),
  ]);

  const { invoice } = answers.find(({ status }) => status === 201).body;
  await parent.post(`/invoices/${invoice.id}/pay`, { cardToken: 'test_ok' });
  const refused = requests.filter((_, at) => answers[at].status === 409);
  expect(outcomes(await Promise.all(refused.map(send => send())))).toEqual([
    'enrolled',
    ...Array(3).fill('too_many_unpaid_seats'),
  ]);
});

test('a barred account is told so in the catalog, and cannot enroll until the bar is lifted', async () => {
  const { branch, parent, enroll } = await addFamily(academy);
  const coach = await academy.addAdmin(branch);
  const bar = `/branches/${branch.id}/bars/${parent.id}`;
  await coach.put(bar);
  expect(
    (await parent.get(`/branches/${branch.id}/classes`)).body.family.barred,
  ).toBe(true);
  expect((await enroll()).body.code).toBe('barred');
  await coach.delete(bar);
  expect((await enroll()).status).toBe(201);
});
