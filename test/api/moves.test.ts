import { afterEach, describe, expect, test } from 'vitest';
import { expectBalancedBooks } from '../support/books';
import { sharedAcademy } from '../support/sharedAcademy';
import { addWaiter, expectSoundSeats, familyInTerm } from '../support/term';

const academy = await sharedAcademy();
afterEach(async () => {
  await expectBalancedBooks(academy);
  await expectSoundSeats(academy);
});

const TODAY = '2027-01-21';

test('the month under way keeps its invoice, and auto-pay charges the new fee from the next', async () => {
  const family = await familyInTerm(academy);
  const query = `classId=${family.bears.id}&firstDay=${TODAY}`;
  const { body: effects } = await family.coach.get(
    `/enrollments/${family.enrollment.id}/move-effects?${query}`,
  );
  expect(effects).toMatchObject({
    moves: [
      {
        firstDay: TODAY,
        feeFrom: '2027-02',
        feeBefore: 160_000,
        fee: 140_000,
        autopay: 'carried',
      },
    ],
    invoices: [],
    seatsLeft: 39,
  });
  expect(
    (await family.move('2027-01-22', { shownEffects: effects.digest })).body
      .code,
  ).toBe('impact_changed');
  const { body } = await family.move(TODAY, { shownEffects: effects.digest });
  expect(body.enrollment).toMatchObject({
    classId: family.bears.id,
    status: 'active',
    startMonth: '2027-02',
  });
  expect(await family.seats()).toEqual(['Bears active', 'Tigers ended']);
  expect(await family.days('2027-01')).toEqual([23, 30]);
  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual([
    '2027-01 paid 160000',
    '2027-02 paid 140000',
  ]);
});

test.each([
  ['2027-03-01', [4, 11, 18, 25]],
  ['2027-02-15', [4, 11, 20, 27]],
])(
  'a move from %s bills each month once, even if no job ran meanwhile',
  async (firstDay, february) => {
    const family = await familyInTerm(academy);
    await family.move(firstDay);
    expect(await family.days('2027-02')).toEqual(february);
    await family.liveTo('2027-04-02');
    expect(await family.invoices()).toEqual([
      '2027-01 paid 160000',
      '2027-02 paid 160000',
      '2027-03 paid 140000',
      '2027-04 paid 140000',
    ]);
    expect(await family.seats()).toEqual(['Bears active', 'Tigers ended']);
  },
);

test('a higher fee waits for consent, which is asked for once the old class is paid up', async () => {
  const family = await familyInTerm(academy, {
    bears: { monthlyFee: 200_000 },
  });
  await family.move('2027-03-01');
  await family.liveTo('2027-02-01');
  expect(
    (await family.notices()).filter(kind => kind === 'fee_consent_needed'),
  ).toHaveLength(1);
  await family.liveTo('2027-03-01');
  expect((await family.invoices()).slice(1)).toEqual([
    '2027-02 paid 160000',
    '2027-03 unpaid 200000',
  ]);
  await family.parent.put(
    `/subscriptions/${(await family.subscription()).id}/fee-consent`,
    { monthlyFee: 200_000 },
  );
  expect((await family.invoices()).at(-1)).toBe('2027-03 paid 200000');
});

test('a month paid ahead goes with the child at the new fee, and comes back', async () => {
  const family = await familyInTerm(academy, { startMonth: '2027-03' });
  await family.move(TODAY);
  expect([await family.days('2027-02'), await family.days('2027-03')]).toEqual([
    [],
    [6, 13, 20, 27],
  ]);
  expect([await family.invoices(), await family.credit()]).toEqual([
    ['2027-03 paid 140000'],
    20_000,
  ]);
  await family.undoMove();
  expect([await family.invoices(), await family.credit()]).toEqual([
    ['2027-03 paid 160000'],
    0,
  ]);
});

test('the old invoice pays for one seat that month, however the family enrolls again', async () => {
  const family = await familyInTerm(academy, { autopay: false });
  const { parent, child, academyClass, bears } = family;
  const enroll = async ({ id }) =>
    (
      await parent.post('/enrollments', {
        childId: child.id,
        classId: id,
        startMonth: '2027-01',
      })
    ).body;
  const { enrollment } = (await family.move(TODAY)).body;
  const second = await enroll(academyClass);
  expect(second.invoice.balance).toBe(160_000);
  await parent.post(`/enrollments/${second.enrollment.id}/cancel`);
  expect(
    (await parent.get(`/enrollments/${enrollment.id}`)).body.leaving.refundDue,
  ).toMatchObject([{ month: '2027-01' }]);
  await parent.post(`/enrollments/${enrollment.id}/cancel`);
  expect((await enroll(bears)).invoice).toMatchObject({
    id: family.invoice.id,
    balance: 0,
  });
});

test('a child can move twice in a month, or stop at its end', async () => {
  const family = await familyInTerm(academy);
  const first = (await family.move(TODAY)).body.enrollment;
  const { id } = (
    await family.move(
      '2027-01-25',
      { classId: family.academyClass.id },
      first.id,
    )
  ).body.enrollment;
  expect(await family.days('2027-01')).toEqual([23, 28]);
  expect(
    (
      await family.parent.put(`/enrollments/${id}/end-month`, {
        endMonth: '2027-01',
      })
    ).status,
  ).toBe(200);
  await family.liveTo('2027-02-02');
  expect(await family.invoices()).toEqual(['2027-01 paid 160000']);
  expect((await family.subscription()).status).toBe('cancelled');
});

test('a lesson of the new class is credited on the invoice that pays for it', async () => {
  const family = await familyInTerm(academy);
  await family.move(TODAY);
  const { id } = await academy.sessionOf(family.bears, '2027-01-30');
  await family.coach.post(`/sessions/${id}/cancel`, {
    reason: 'Snow',
    credit: true,
  });
  expect(await family.credit()).toBe(32_000);
});

test('a move is refused by its cause', async () => {
  const family = await familyInTerm(academy);
  const to = async (fields, branch = family.branch) =>
    (
      await family.move(TODAY, {
        classId: (await academy.addClass(branch, fields)).id,
      })
    ).body.code;
  expect(await to({ gradeMin: 5 })).toBe('wrong_grade');
  expect(await to({}, await academy.addBranch())).toBe('move_to_other_branch');
  expect((await family.move('2027-01-20')).body.code).toBe('bad_move_day');
  const full = await academy.addClass(family.branch, { capacity: 1 });
  const { enrollment } = await family.addSibling({ academyClass: full });
  expect((await family.move(TODAY, { classId: full.id })).body.code).toBe(
    'class_full',
  );
  expect((await family.move(TODAY, {}, enrollment.id)).body.code).toBe(
    'change_needs_payment',
  );
  // The class that is left is no clash.
  expect(await to({ startTime: '16:30' })).toBeUndefined();
});

describe('the way back', () => {
  test.each([TODAY, '2027-03-01'])(
    'undoing a move from %s leaves no trace',
    async firstDay => {
      const family = await familyInTerm(academy, {
        bears: { monthlyFee: 200_000 },
      });
      const before = await family.list('/enrollments');
      await family.move(firstDay);
      expect((await family.undoMove()).status).toBe(204);
      expect(await family.list('/enrollments')).toEqual(before);
      await family.liveTo('2027-03-01');
      expect((await family.invoices()).at(-1)).toBe('2027-03 paid 160000');
    },
  );

  test('a family calls off a planned move, and must before it cancels', async () => {
    const family = await familyInTerm(academy);
    await family.move('2027-02-01');
    expect(
      (await family.parent.post(`/enrollments/${family.enrollment.id}/cancel`))
        .body.code,
    ).toBe('move_planned');
    await family.undoMove(family.parent);
    expect(await family.notices(family.coach)).toEqual(['family_staying']);
    await family.move(TODAY);
    expect((await family.undoMove(family.parent)).body.code).toBe(
      'move_under_way',
    );
    await family.skipTo('2027-01-22');
    expect((await family.undoMove()).body.code).toBe('move_under_way');
  });

  test('a seat that has gone to the line is not taken back', async () => {
    const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
    const next = await addWaiter(academy, family.academyClass, 'Next');
    const path = `/enrollments/${family.enrollment.id}/move-effects?classId=${family.bears.id}&firstDay=${TODAY}`;
    expect((await family.coach.get(path)).body.seatsOffered).toEqual([
      { childId: next.id, childName: 'Next' },
    ]);
    expect((await family.parent.get(path)).body.seatsOffered).toEqual([]);
    await family.move(TODAY);
    expect((await family.undoMove()).body.code).toBe('old_seat_taken');
  });

  test('a seat that a move frees on the 1st can be had for that month at once, and no sooner', async () => {
    const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
    await family.move('2027-02-01');
    const classId = family.academyClass.id;
    const parent = await academy.addParent(family.branch);
    const { id: childId } = await academy.addChild(parent);
    const enroll = startMonth =>
      parent.post('/enrollments', { childId, classId, startMonth });
    const catalog = (await parent.get(`/branches/${family.branch.id}/classes`))
      .body.items;
    expect(catalog.find(each => each.id === classId)).toMatchObject({
      seatsLeft: 0,
      laterSeats: [{ month: '2027-02', seatsLeft: 1 }],
    });
    expect((await enroll('2027-01')).body.code).toBe('class_full');
    expect((await enroll('2027-02')).body.enrollment.status).toBe('pending');
    expect((await family.undoMove()).body.code).toBe('old_seat_taken');
    await expect(
      academy.sql`update enrollments set moved_to = null where id = ${family.enrollment.id}`,
    ).rejects.toMatchObject({ constraint: 'within_capacity' });
    const { password } = family.parent;
    expect(
      (await family.parent.post('/me/deletion', { password })).status,
    ).toBeLessThan(300);
  });

  test.each([
    ['2027-02-01', ['2027-01 paid 160000']],
    ['2027-03-01', ['2027-01 paid 160000', '2027-02 paid 160000']],
  ])(
    'a family whose old seat has gone can still leave before a move on %s',
    async (firstDay, billed) => {
      const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
      await addWaiter(academy, family.academyClass, 'Next');
      const { enrollment } = (await family.move(firstDay)).body;
      await family.parent.post(`/enrollments/${enrollment.id}/cancel`);
      await family.liveTo('2027-02-01');
      await family.liveTo('2027-03-01');
      expect(await family.seats()).toEqual(['Bears cancelled', 'Tigers ended']);
      expect(await family.invoices()).toEqual(billed);
      expect((await family.subscription()).status).toBe('cancelled');
    },
  );

  test('it cancels the new seat only once the old has gone, and then the old one too', async () => {
    const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
    const { enrollment } = (await family.move('2027-03-01')).body;
    const cancel = async ({ id }) =>
      (await family.parent.post(`/enrollments/${id}/cancel`)).body;
    expect((await cancel(enrollment)).code).toBe('move_planned');
    await academy.addEnrollment(
      await academy.addChild(await academy.addParent(family.branch)),
      family.academyClass,
      { startMonth: '2027-03' },
    );
    expect((await cancel(enrollment)).status).toBe('cancelled');
    expect(
      (
        await family.coach.put(
          `/enrollments/${family.enrollment.id}/end-month`,
          { endMonth: null },
        )
      ).body.code,
    ).toBe('old_seat_taken');
    expect((await cancel(family.enrollment)).status).toBe('cancelled');
    await family.liveTo('2027-03-01');
    expect(await family.charges()).toEqual(['succeeded']);
  });

  test('the line has that seat first, from the month in which it is free', async () => {
    const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
    const first = await addWaiter(academy, family.academyClass, 'First');
    const second = await addWaiter(academy, family.academyClass, 'Second');
    await family.move('2027-03-01');
    expect(await first.seat()).toMatchObject({ startMonth: '2027-03' });
    expect(await second.seat()).toBeUndefined();
  });

  test('a child moves up into a full class whose own child moves up that day', async () => {
    const family = await familyInTerm(academy, { bears: { capacity: 1 } });
    const older = await academy.addChild(
      await academy.addParent(family.branch),
    );
    const seat = await academy.addEnrollment(older, family.bears);
    const lions = await academy.addClass(family.branch, {
      title: 'Lions',
      weekday: 2,
    });
    expect((await family.move('2027-03-01')).body.code).toBe('class_full');
    await family.move('2027-03-01', { classId: lions.id }, seat.id);
    expect((await family.move('2027-02-15')).body.code).toBe('class_full');
    await family.move('2027-03-01');
    expect(await family.seats()).toEqual(['Bears active', 'Tigers active']);
  });

  test('retiring the new class leaves the child in the old one, on auto-pay', async () => {
    const family = await familyInTerm(academy);
    await family.move('2027-02-01');
    expect(
      (
        await family.coach.post(`/classes/${family.bears.id}/retire`, {
          lastMonth: null,
        })
      ).status,
    ).toBe(204);
    await family.liveTo('2027-02-01');
    expect([await family.seats(), (await family.invoices())[1]]).toEqual([
      ['Tigers active'],
      '2027-02 paid 160000',
    ]);
  });

  test('the manager is told who stays, and the family is not told that anything ends', async () => {
    const family = await familyInTerm(academy);
    await family.move('2027-02-01');
    expect(await family.retireBears()).toMatchObject({
      movesCalledOff: [{ childName: 'Minjun' }],
      leftWithoutClass: [],
    });
    expect((await family.notices()).slice(-2)).toEqual([
      'class_changed',
      'move_undone',
    ]);
  });

  test('the manager is shown the refund of a month that the old class billed', async () => {
    const family = await familyInTerm(academy);
    await family.move('2027-01-22');
    await family.liveTo('2027-01-25');
    const { refundsDue } = await family.retireBears();
    expect(refundsDue).toEqual([
      { childName: 'Minjun', month: '2027-01', amount: 69_340 },
    ]);
    expect((await family.takings()).refundOwed).toBe(69_340);
  });

  test.each([null, '2027-02'])(
    'retiring the new class (last month: %s) after the old seat has gone tells both sides, and the child can be moved elsewhere',
    async lastMonth => {
      const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
      await addWaiter(academy, family.academyClass, 'Next');
      await family.move('2027-03-01');
      expect(
        (await family.retireBears(lastMonth)).leftWithoutClass,
      ).toMatchObject([
        { childName: 'Minjun', title: 'Tigers', date: '2027-02-28' },
      ]);
      expect((await family.list('/notices'))[0]).toMatchObject({
        title: 'Minjun needs another class after 28 February',
        link: { enrollmentId: family.enrollment.id },
      });

      const lions = await academy.addClass(family.branch, {
        title: 'Lions',
        weekday: 2,
        monthlyFee: 150_000,
      });
      await family.move('2027-03-01', { classId: lions.id });
      await family.liveTo('2027-04-01');
      expect(await family.seats()).toEqual([
        'Bears ended',
        'Lions active',
        'Tigers ended',
      ]);
      expect((await family.invoices()).slice(1)).toEqual([
        '2027-02 paid 160000',
        '2027-03 paid 150000',
        '2027-04 paid 150000',
      ]);
    },
  );

  test('so it does when the class that the child falls back to is ending too', async () => {
    const family = await familyInTerm(academy);
    await family.coach.post(`/classes/${family.academyClass.id}/retire`, {
      lastMonth: '2027-01',
    });
    await family.move('2027-02-01');
    expect(await family.retireBears()).toMatchObject({
      movesCalledOff: [],
      leftWithoutClass: [{ title: 'Tigers', date: '2027-01-31' }],
    });
    expect((await family.notices()).at(-1)).toBe('left_without_class');
  });

  test('auto-pay that had followed the child stops with the class, and the family is told', async () => {
    const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
    await addWaiter(academy, family.academyClass, 'Next');
    await family.move('2027-02-01');
    await family.retireBears();
    expect((await family.subscription()).status).toBe('cancelled');
    expect((await family.list('/notices'))[0].body).toContain(
      'Auto-pay has stopped.',
    );
  });

  test('retiring the old class loses no month, and deleting the account ends both seats', async () => {
    const [family, leaver] = [
      await familyInTerm(academy),
      await familyInTerm(academy),
    ];
    await leaver.move('2027-02-10');
    expect(
      (
        await leaver.parent.post('/me/deletion', {
          password: leaver.parent.password,
        })
      ).status,
    ).toBe(204);
    expect(
      await academy.sql`select status from enrollments where child_id = ${leaver.child.id}`,
    ).toEqual([{ status: 'cancelled' }]);

    await family.move('2027-02-10');
    await family.coach.post(`/classes/${family.academyClass.id}/retire`, {
      lastMonth: '2027-01',
    });
    await family.liveTo('2027-02-01');
    expect((await family.invoices())[1]).toBe('2027-02 paid 140000');
  });
});

test('a parent asks; a manager declines or approves, but not what was withdrawn', async () => {
  const family = await familyInTerm(academy);
  const { parent, coach, branch } = family;
  const path = `/enrollments/${family.enrollment.id}`;
  const wish = { classId: family.bears.id, firstDay: '2027-02-01' };
  const ask = async () =>
    (await parent.post(`${path}/move-request`, { ...wish, note: 'Piano' }))
      .body;
  const waiting = async () =>
    (await coach.get(`/branches/${branch.id}/change-requests`)).body.items.map(
      each => each.request.note,
    );

  const first = await ask();
  expect([(await ask()).code, await waiting(), await family.seats()]).toEqual([
    'change_asked_already',
    ['Piano'],
    ['Tigers active'],
  ]);
  expect(
    (await coach.get(`/branches/${branch.id}/desk`)).body.changeRequests,
  ).toBe(1);
  await coach.post(`${path}/requests/${first.id}/decline`, {
    reason: 'Ask in March',
  });
  expect((await parent.get(path)).body.request.declineReason).toBe(
    'Ask in March',
  );

  const second = await ask();
  const { digest } = (
    await coach.get(`${path}/move-effects?${new URLSearchParams(wish)}`)
  ).body;
  await parent.delete(`${path}/requests/${second.id}`);
  expect(
    (await family.move(wish.firstDay, { shownEffects: digest })).body.code,
  ).toBe('impact_changed');

  await ask();
  await family.move(wish.firstDay);
  expect([await waiting(), (await family.notices()).slice(-2)]).toEqual([
    [],
    ['change_declined', 'class_changed'],
  ]);
});
