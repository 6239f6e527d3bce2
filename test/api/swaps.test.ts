import { afterEach, expect, test } from 'vitest';
import { expectBalancedBooks } from '../support/books';
import { sharedAcademy } from '../support/sharedAcademy';
import { addWaiter, expectSoundSeats, twoFullClasses } from '../support/term';

const academy = await sharedAcademy();
afterEach(async () => {
  await expectBalancedBooks(academy);
  await expectSoundSeats(academy);
});

const DAYS = ['2027-01-21', '2027-01-27', '2027-02-01'];

test.each(DAYS)(
  'two children swap full classes from %s, and each line keeps its order',
  async firstDay => {
    const { minjun, seojun, swap } = await twoFullClasses(academy);
    const waiters = [
      await addWaiter(academy, minjun.academyClass, 'Aram'),
      await addWaiter(academy, minjun.bears, 'Bora'),
    ];
    await minjun.parent.post(`/classes/${minjun.bears.id}/waitlist`, {
      childId: minjun.child.id,
    });
    expect((await minjun.move(firstDay)).body.code).toBe('class_full');
    const { body: effects } = await minjun.coach.get(
      `/enrollments/${minjun.enrollment.id}/move-effects?classId=${minjun.bears.id}&firstDay=${firstDay}&swapWith=${seojun.enrollment.id}`,
    );
    expect(effects).toMatchObject({
      moves: [
        { childName: 'Minjun', firstDay, fee: 140_000, autopay: 'carried' },
        { childName: 'Seojun', firstDay, fee: 160_000, autopay: null },
      ],
      seatsLeft: 0,
      seatsOffered: [],
    });

    await swap(firstDay, { shownEffects: effects.digest });
    expect(await seojun.notices()).toContain('class_changed');
    const { items } = (
      await minjun.parent.get(`/branches/${minjun.branch.id}/classes`)
    ).body;
    expect(items.map(each => each.seatsLeft)).toEqual([0, 0]);
    await minjun.liveTo('2027-02-01');
    for (const { parent } of [seojun, ...waiters]) await parent.signIn();
    expect([await minjun.seats(), await seojun.seats()]).toEqual([
      ['Bears active', 'Tigers ended'],
      ['Bears ended', 'Tigers active'],
    ]);
    expect([
      (await minjun.invoices())[1],
      (await seojun.invoices())[1],
    ]).toEqual(['2027-02 paid 140000', '2027-02 unpaid 160000']);
    expect(await minjun.list('/waitlist')).toEqual([]);
    for (const { parent } of waiters)
      expect((await parent.get('/waitlist')).body.items).toMatchObject([
        { position: 1 },
      ]);
  },
);

test('a swap during one of the two classes starts tomorrow for both', async () => {
  const { minjun, seojun, swap } = await twoFullClasses(academy);
  await academy.setClock('2027-01-21T16:01:00+09:00');
  await swap('2027-01-21');
  expect([await minjun.days('2027-01'), await seojun.days('2027-01')]).toEqual([
    [21, 23, 30],
    [28],
  ]);
});

test.each(DAYS)(
  'a manager undoes a swap from %s for both, and one family cannot',
  async firstDay => {
    const { minjun, seojun, swap } = await twoFullClasses(academy);
    const waiter = await addWaiter(academy, minjun.bears, 'Bora');
    const both = () =>
      Promise.all([minjun, seojun].map(each => each.list('/enrollments')));
    const before = await both();
    await swap(firstDay);
    expect((await minjun.undoMove(minjun.parent)).status).toBe(409);
    expect(
      (await minjun.coach.get(`/enrollments/${minjun.enrollment.id}/move/undo`))
        .body.swappedBack,
    ).toEqual([{ childName: 'Seojun' }]);
    expect((await minjun.undoMove()).status).toBe(204);
    expect(await both()).toEqual(before);
    expect(await waiter.seat()).toBeUndefined();
  },
);

test("a seat that one of the two gives up goes to the line, and is not the other's to return to", async () => {
  const { minjun, seojun, swap } = await twoFullClasses(academy);
  const waiter = await addWaiter(academy, minjun.bears, 'Bora');
  const { enrollment } = (await swap('2027-02-15')).body;
  await minjun.parent.post(`/enrollments/${enrollment.id}/cancel`);
  expect(await waiter.seat()).toMatchObject({ startMonth: '2027-03' });
  expect(
    (
      await minjun.coach.post(
        `/enrollments/${seojun.enrollment.id}/move/undo`,
        {},
      )
    ).body.code,
  ).toBe('old_seat_taken');
});

test('only a manager swaps, and only with a child of that class whom the other class would take', async () => {
  const { minjun, seojun, swap } = await twoFullClasses(academy);
  const { coach, parent, bears } = minjun;
  const path = `/enrollments/${minjun.enrollment.id}`;
  const query = `classId=${bears.id}&firstDay=2027-02-01`;
  const options = async as =>
    (await as.get(`${path}/move-options?firstDay=2027-02-01`)).body.items;
  const partners = async () =>
    (await coach.get(`${path}/swap-options?${query}`)).body.items;
  expect([await options(coach), await options(parent)]).toMatchObject([
    [{ bySwap: true }],
    [{ bySwap: false }],
  ]);
  expect(await partners()).toMatchObject([
    { enrollmentId: seojun.enrollment.id, childName: 'Seojun', obstacle: null },
  ]);
  expect(
    (
      await parent.get(
        `${path}/move-effects?${query}&swapWith=${seojun.enrollment.id}`,
      )
    ).status,
  ).toBe(403);

  const clashing = await academy.addEnrollment(
    seojun.child,
    await academy.addClass(minjun.branch, { title: 'Lions' }),
  );
  expect((await swap('2027-02-01', { swapWith: clashing.id })).status).toBe(
    404,
  );
  expect((await partners())[0].obstacle).toContain('Lions');
  expect((await swap('2027-02-01')).body.code).toBe('time_clash');
  expect(await minjun.seats()).toEqual(['Tigers active']);
});

test('two managers who make the same swap from either end make it once', async () => {
  const { minjun, seojun, swap } = await twoFullClasses(academy);
  const answers = await Promise.all([
    swap('2027-02-01'),
    minjun.move(
      '2027-02-01',
      { classId: minjun.academyClass.id, swapWith: minjun.enrollment.id },
      seojun.enrollment.id,
    ),
  ]);
  expect(answers.map(({ body }) => body.code).sort()).toEqual([
    'move_planned',
    undefined,
  ]);
});
