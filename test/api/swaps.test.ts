import { afterEach, describe, expect, test } from 'vitest';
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

describe('the class is retired before the child has swapped into it', () => {
  /** Tigers meets four times a month, and its seat has gone to Seojun. */
  async function strand(firstDay, { on = undefined, lastMonth = null } = {}) {
    const { minjun, swap } = await twoFullClasses(academy);
    await swap(firstDay);
    if (on) await minjun.liveTo(on);
    return {
      minjun,
      impact: await minjun.retireBears(lastMonth),
      async moveOn() {
        const { id } = await academy.addClass(minjun.branch, {
          title: 'Lions',
          weekday: 2,
        });
        return (await minjun.move(firstDay, { classId: id })).body.enrollment;
      },
    };
  }

  test('the lessons lost are refunded as in the class itself, unless another class gives them', async () => {
    const { minjun, impact, moveOn } = await strand('2027-02-15', {
      on: '2027-02-05',
    });
    expect(impact).toMatchObject({
      leftWithoutClass: [{ childName: 'Minjun', date: '2027-02-14' }],
      refundsDue: [{ childName: 'Minjun', month: '2027-02', amount: 96_000 }],
    });
    expect((await minjun.list('/notices'))[0].body).toContain('₩96,000');
    const refundOwed = async () =>
      (await minjun.list('/payments'))[0].refundOwed;
    expect(await refundOwed()).toBe(96_000);

    await moveOn();
    expect([await refundOwed(), (await minjun.balances())[1]]).toEqual([
      0,
      '2027-02 Minjun 160000 0',
    ]);
    expect(await minjun.notices()).toContain('refund_changed');
  });

  test('a refund that has gone back is owed again with the new class', async () => {
    // January has not met yet, and still has one lesson for the child.
    const { minjun, impact, moveOn } = await strand('2027-01-27');
    expect(impact.refundsDue[0]).toMatchObject({
      childName: 'Minjun',
      amount: 96_000,
    });
    const { coach, invoice } = minjun;
    await coach.post(`/invoices/${invoice.id}/refunds`, {
      reason: 'Class retired',
      shownAmount: 96_000,
    });
    const { id } = await moveOn();
    expect(await minjun.balances()).toEqual(['2027-01 Minjun 256000 96000']);

    await minjun.send(96_000);
    await minjun.liveTo('2027-01-27');
    expect(
      (await coach.get(`/enrollments/${id}`)).body.leavingEarly.underWay,
    ).toMatchObject({ fee: 160_000, returned: 0 });
  });

  test.each([
    ['2027-02-15', null, 64_000],
    ['2027-02-03', '2027-01', 0],
    ['2027-02-26', null, 160_000],
  ])(
    'a month still to be billed leaves them out (from %s)',
    async (firstDay, lastMonth, amount) => {
      const { minjun, moveOn } = await strand(firstDay, { lastMonth });
      await minjun.liveTo('2027-02-01');
      expect((await minjun.invoices())[1]).toBe(`2027-02 paid ${amount}`);
      await moveOn();
      expect((await minjun.balances())[1]).toBe(
        `2027-02 Minjun 160000 ${160_000 - amount}`,
      );
    },
  );

  test.each(['2027-01-21', '2027-02-01'])(
    'so does a month that is billed on coming back from a leave taken on %s',
    async day => {
      const { minjun, moveOn } = await strand('2027-02-15');
      await minjun.liveTo(day);
      const { body } = await minjun.leave('2027-02');
      await minjun.liveTo('2027-02-02');
      await minjun.comeBack(body, '2027-02');
      expect((await minjun.balances())[1]).toContain('2027-02 Minjun 64000 ');
      await moveOn();
      expect((await minjun.balances())[1]).toContain('2027-02 Minjun 160000 ');
    },
  );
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
