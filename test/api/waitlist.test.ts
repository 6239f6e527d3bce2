import { expect, onTestFinished, test } from 'vitest';
import { clientFor } from '../support/http';
import { classFields, numberedNames } from '../support/records';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';
import { addWaiter, expectSoundSeats, familyInTerm } from '../support/term';

const academy = await sharedAcademy();

/** Minjun fills Tigers, and these children wait for it. */
async function fullClass(names, tigers = {}) {
  const family = await familyInTerm(academy, {
    autopay: false,
    tigers: { capacity: 1, ...tigers },
  });
  const { academyClass, coach, parent, enrollment } = family;
  const waiters = [];
  for (const name of names)
    waiters.push(await addWaiter(academy, academyClass, name));
  const path = `/classes/${academyClass.id}/waitlist`;
  return Object.assign(family, {
    waiters,
    path,
    free: () => parent.post(`/enrollments/${enrollment.id}/cancel`),
    line: async () =>
      (await coach.get(path)).body.items.map(
        each => `${each.childName} ${each.outcome ?? each.position}`,
      ),
    enrollIn: (child, { id } = academyClass, as = child.parent) =>
      as.post('/enrollments', {
        childId: child.id,
        classId: id,
        startMonth: '2027-01',
      }),
  });
}

test('a full class shows no seat, and each family its own place', async () => {
  const {
    waiters: [a, b],
    branch,
    path,
    bears,
  } = await fullClass(['A', 'B']);
  expect([a.joined.body, b.joined.body]).toEqual([
    { position: 1 },
    { position: 2 },
  ]);
  expect((await a.parent.post(path, { childId: a.id })).body).toEqual({
    position: 1,
  });
  expect(
    (await b.parent.get(`/branches/${branch.id}/classes`)).body.items[0],
  ).toMatchObject({
    seatsLeft: 0,
    waiting: 2,
    places: [{ childId: b.id, position: 2 }],
  });
  await a.parent.delete(`${path}/${a.id}`);
  expect((await b.parent.get('/waitlist')).body.items).toMatchObject([
    { classTitle: 'Tigers', position: 1 },
  ]);
  expect((await a.parent.post(path, { childId: a.id })).body).toEqual({
    position: 2,
  });
  expect((await addWaiter(academy, bears, 'C')).joined.body.code).toBe(
    'class_has_seats',
  );
});

test('only a child whom the class would take can wait for it', async () => {
  const { academyClass, parent, child, path } = await fullClass([], {
    gradeMax: 4,
  });
  expect(
    (await addWaiter(academy, academyClass, 'Old', { grade: 6 })).joined.body
      .code,
  ).toBe('wrong_grade');
  expect((await parent.post(path, { childId: child.id })).body.code).toBe(
    'already_enrolled',
  );
});

test.each(
  Object.entries({
    'a cancellation': family => family.free(),
    'more capacity': ({ coach, academyClass }) =>
      coach.put(`/classes/${academyClass.id}`, classFields({ capacity: 2 })),
    'a change of class': family => family.move('2027-01-21'),
    'a deleted account': ({ parent }) =>
      parent.post('/me/deletion', { password: parent.password }),
  }),
)(
  '%s gives the seat to the first in line, with no job in between',
  async (_, free) => {
    const family = await fullClass(['A', 'B']);
    const [a] = family.waiters;
    expect((await free(family)).status).toBeLessThan(300);
    expect(await family.line()).toEqual(['A offered', 'B 1']);
    expect(await a.seat()).toMatchObject({
      status: 'pending',
      offered: true,
      owed: [{ month: '2027-01', amount: 160_000 }],
    });
  },
);

test('the offer goes out by text or mail, and passes on when it is turned down or lapses, at no cost', async () => {
  const family = await fullClass(['A', 'B', 'C']);
  const [a, b, c] = family.waiters;
  await family.free();
  expect(
    [
      ...(await academy.sentTo(a.parent.email)),
      ...(await academy.sentTo(a.parent.phone)),
    ].join(),
  ).toContain('A seat in Tigers for A');
  await a.parent.post(`/enrollments/${(await a.seat()).id}/cancel`);
  expect(await a.seat()).toMatchObject({ status: 'cancelled', owed: [] });

  await family.liveTo('2027-01-28T15:50');
  await Promise.all([b.parent.signIn(), c.parent.signIn()]);
  expect(await family.line()).toEqual([
    'A declined',
    'B declined',
    'C offered',
  ]);
  expect((await b.seat()).owed).toEqual([]);
  // One lesson of January is left, which is not worth its whole fee.
  expect((await c.seat()).startMonth).toBe('2027-02');
});

test('a seat that credit paid for is turned down at no cost, even after the class has met', async () => {
  const family = await fullClass(['A']);
  const [a] = family.waiters;
  const { invoice } = (await family.enrollIn(a, family.bears)).body;
  await family.send(300_000, invoice.id);
  await family.free();
  await family.skipTo('2027-01-22');
  await a.parent.signIn();
  const { id } = await a.seat();
  expect(
    (await a.parent.get(`/enrollments/${id}`)).body.leaving.refundDue,
  ).toMatchObject([{ amount: 160_000 }]);
});

test('a seat that is freed during a class puts no second child in it', async () => {
  const family = await fullClass(['A']);
  await family.skipTo('2027-01-21T16:10');
  await family.free();
  expect(await family.line()).toEqual(['A offered']);
  await expectSoundSeats(academy);
});

test('an enrollment that runs out frees its seat on the 1st', async () => {
  const family = await fullClass(['A']);
  await family.parent.put(`/enrollments/${family.enrollment.id}/end-month`, {
    endMonth: '2027-01',
  });
  expect(await family.line()).toEqual(['A 1']);
  await family.liveTo('2027-02-01');
  expect(await family.line()).toEqual(['A offered']);
});

test('a child who cannot take the seat is passed over, keeps the place, and is not passed once able to', async () => {
  const family = await fullClass(['A', 'B']);
  const [a, b] = family.waiters;
  const clashing = (
    await family.enrollIn(
      a,
      await academy.addClass(family.branch, { title: 'Lions' }),
    )
  ).body.enrollment;
  await family.free();
  expect(await family.line()).toEqual(['A 1', 'B offered']);
  expect((await a.parent.get('/waitlist')).body.items[0].obstacle).toBe(
    'A is already in Lions at that time.',
  );

  await b.parent.post(`/enrollments/${(await b.seat()).id}/cancel`);
  await a.parent.post(`/enrollments/${clashing.id}/cancel`);
  expect((await family.enrollIn(b)).body.code).toBe('line_first');
  await academy.runJobs();
  expect(await family.line()).toEqual(['A offered', 'B declined']);
});

test('a manager reorders the line, takes a child out, puts them back and adds one', async () => {
  const family = await fullClass(['A', 'B', 'C']);
  const {
    coach,
    path,
    academyClass,
    waiters: [a, , c],
  } = family;
  const place = (child, position, shown?) =>
    coach.put(`${path}/${child.id}`, { position, shown });
  await place(c, 1);
  expect((await place(a, null, { position: 1 })).body.code).toBe(
    'line_changed',
  );
  await place(a, null, { position: 2 });
  expect(await family.line()).toEqual(['C 1', 'A removed', 'B 2']);
  await place(a, 2);
  expect(await family.notices(a.parent)).toEqual([
    'taken_out_of_line',
    'put_in_line',
  ]);

  const { child } = await family.addSibling({ academyClass: family.bears });
  expect(
    (await coach.get(`${path}-candidates?q=seoy`)).body.items,
  ).toMatchObject([{ childId: child.id, obstacle: null }]);
  await coach.post(path, { childId: child.id });
  expect(await family.line()).toEqual(['C 1', 'A 2', 'B 3', 'Seoyeon 4']);

  const larger = new URLSearchParams(classFields({ capacity: 3 }));
  expect(
    (await coach.get(`/classes/${academyClass.id}/edit-impact?${larger}`)).body
      .seatsOffered,
  ).toEqual([
    { childId: c.id, childName: 'C' },
    { childId: a.id, childName: 'A' },
  ]);
  const elsewhere = await fullClass([]);
  expect((await coach.post(elsewhere.path, { childId: child.id })).status).toBe(
    403,
  );
});

test('a retired class and a deleted child leave no line behind', async () => {
  const family = await fullClass(['A', 'B']);
  const [a, b] = family.waiters;
  await a.parent.delete(`/children/${a.id}`);
  expect(await family.line()).toEqual(['B 1']);
  await family.coach.post(`/classes/${family.academyClass.id}/retire`, {
    lastMonth: null,
  });
  expect(await family.notices(b.parent)).toEqual(['taken_out_of_line']);
  expect((await b.parent.get('/waitlist')).body.items).toEqual([]);
});

test('fifty families race for a freed seat across two servers, and the first in line has it', async () => {
  const family = await fullClass(numberedNames(50));
  const { academyClass, waiters, coach, path } = family;
  // Half of them try their luck from outside the line.
  for (const { id, parent } of waiters.slice(25))
    await parent.delete(`${path}/${id}`);
  const second = await spawnServer(academy.databaseUrl);
  onTestFinished(() => second.kill());
  const on = (server, account) =>
    server % 2 ? clientFor(second.url, account.accessToken) : account;
  const holders = () => academy.sql`
    select id, child_id from enrollments where class_id = ${academyClass.id} and status in ('pending', 'active')`;

  for (let round = 0; round < 4; round++) {
    const [held] = await holders();
    const calls = waiters.map(
      (child, n) => () =>
        family.enrollIn(child, academyClass, on(n, child.parent)),
    );
    calls.splice(round * 12, 0, () =>
      on(round, coach).post(`/enrollments/${held.id}/cancel`),
    );
    const statuses = (await Promise.all(calls.map(call => call()))).map(
      answer => answer.status,
    );
    expect(statuses.filter(status => status !== 409)).toEqual([200]);
    expect(await holders()).toMatchObject([{ childId: waiters[round].id }]);
  }
  await expectSoundSeats(academy);
}, 120_000);

test('the desk is told to call a family with no account when its turn comes', async () => {
  const { coach, branch, path, free, notices } = await fullClass([]);
  const { body } = await coach.post(`/branches/${branch.id}/families`, {
    name: 'Oh Sujin',
    phone: '010-7777-0001',
    children: [{ name: 'Daeun', gender: 'F', grade: 4 }],
  });
  await coach.post(path, { childId: body.children[0].id });
  await free();
  expect(await notices(coach)).toContain('desk_seat_offered');
});
