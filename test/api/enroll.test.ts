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
    offer: { gradeMin: 5, gradeMax: 6 },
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
    (await parent.put(`/children/${child.id}`, { ...child, grade })).body;
  expect(await edit(undefined)).toMatchObject({ grade: 13, schoolYear: 2027 });
  expect(await edit(12)).toMatchObject({ grade: 12, schoolYear: 2027 });
});

test('the sessions left leave out those that are over or cancelled', async () => {
  const { parent, offer, reach } = await addFamily(academy);
  const left = async () =>
    (await parent.get(`/classes/${offer.id}/offer`)).body.starts.map(
      start => `${start.month}: ${start.sessionsLeft}`,
    );
  expect(await left()).toEqual(['2027-01: 2', '2027-02: 4', '2027-03: 4']);
  await academy.sql`update sessions set status = 'cancelled' where class_id = ${offer.id} and date = '2027-02-04'`;
  await reach('2027-01-21T17:00:00+09:00');
  expect(await left()).toEqual(['2027-01: 1', '2027-02: 3', '2027-03: 4']);
});

test('history pages through every status once, seats first, and filters by child', async () => {
  const { parent, child, offer } = await addFamily(academy);
  const sister = await academy.addChild(parent, { name: 'Sua' });
  const seat = await academy.addEnrollment(sister, offer);
  for (let count = 0; count < 34; count++)
    await academy.addEnrollment(child, offer, {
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
  const { branch, offer, enroll } = await addFamily(academy, {
    offer: { capacity: 2 },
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
        classId: offer.id,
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
      from enrollments e left join invoices i on i.enrollment_id = e.id where class_id = ${offer.id}`,
  ).toEqual([{ seats: 2, invoices: 2 }]);
});
