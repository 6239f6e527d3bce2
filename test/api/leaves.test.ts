import { afterEach, expect, test } from 'vitest';
import { expectBalancedBooks } from '../support/books';
import { askMakeup } from '../support/makeups';
import { mark, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { expectSoundSeats, familyInTerm } from '../support/term';

const academy = await sharedAcademy();
afterEach(async () => {
  await expectBalancedBooks(academy);
  await expectSoundSeats(academy);
});

test('the seat is held, nothing is billed, and all resumes after one reminder', async () => {
  const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
  expect((await family.leave('2027-02', '2027-03')).status).toBe(201);
  expect((await family.subscription()).nextChargeDate).toBe('2027-04-01');
  await family.liveTo('2027-03-24');
  expect([await family.days('2027-02'), await family.days('2027-04')]).toEqual([
    [],
    [1, 8, 15, 22, 29],
  ]);
  expect(
    (await family.list(`/branches/${family.branch.id}/classes`))[0].seatsLeft,
  ).toBe(0);
  expect(await family.notices()).toEqual(['leave_granted']);

  for (const day of ['2027-03-25', '2027-03-26', '2027-04-01'])
    await family.liveTo(day);
  expect(await family.notices()).toEqual([
    'leave_granted',
    'leave_ending',
    'payment_received',
  ]);
  expect(await family.invoices()).toEqual([
    '2027-01 paid 160000',
    '2027-04 paid 160000',
  ]);
});

test('a month before a leave is billed even if the first job runs during it', async () => {
  const family = await familyInTerm(academy);
  await family.leave('2027-03');
  await family.liveTo('2027-03-05');
  expect(await family.invoices()).toEqual([
    '2027-01 paid 160000',
    '2027-02 paid 160000',
  ]);
});

test('a paid month becomes credit, which pays the month after, and an extra stays owed', async () => {
  const family = await familyInTerm(academy);
  const { body } = await family.coach.get(
    `/enrollments/${family.enrollment.id}/leave-effects?firstMonth=2027-01&lastMonth=2027-01`,
  );
  expect(body).toMatchObject({
    creditChange: 160_000,
    invoices: [{ billedBefore: 160_000, billed: 0 }],
  });
  await family.adjust(30_000, family.invoice.id, 'Uniform');
  await family.pay();
  await family.leave('2027-01');
  expect([await family.credit(), await family.days('2027-01')]).toEqual([
    160_000,
    [],
  ]);
  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual([
    '2027-01 paid 30000',
    '2027-02 paid 160000',
  ]);
  expect([await family.credit(), (await family.charges()).length]).toEqual([
    0, 2,
  ]);
});

test('calling a leave off takes its credit back', async () => {
  const family = await familyInTerm(academy);
  const before = [
    await family.list('/enrollments'),
    await family.subscription(),
  ];
  await family.comeBack(
    (await family.leave('2027-01', '2027-02')).body,
    '2027-01',
  );
  expect([
    await family.list('/enrollments'),
    await family.subscription(),
  ]).toEqual(before);
  expect([await family.credit(), await family.days('2027-01')]).toEqual([
    0,
    [21, 28],
  ]);
});

test('a family comes back in the middle of a month, which is billed then and changes no past roster', async () => {
  const family = await familyInTerm(academy);
  await family.setPrices({ prorateFirstMonth: true });
  const leave = (await family.leave('2027-02', '2027-04')).body;
  await family.liveTo('2027-02-15');
  await family.comeBack(leave, '2027-02', family.parent);
  await academy.runJobs();
  expect([await family.days('2027-02'), (await family.invoices())[1]]).toEqual([
    [18, 25],
    '2027-02 paid 80000',
  ]);
  expect(await family.notices(family.coach)).toEqual(['family_staying']);
  expect((await family.comeBack(leave, '2027-03')).body.code).toBe(
    'leave_changed',
  );
});

test('a leave goes with a child who changes class, and credits the month that the old class billed', async () => {
  const family = await familyInTerm(academy);
  await family.leave('2027-02');
  const { enrollment } = (await family.move('2027-01-21')).body;
  await family.leave('2027-01', '2027-01', enrollment.id);
  expect([await family.credit(), await family.days('2027-02')]).toEqual([
    160_000,
    [],
  ]);
  await family.liveTo('2027-03-01');
  expect([await family.invoices(), await family.credit()]).toEqual([
    ['2027-01 paid 0', '2027-03 paid 140000'],
    20_000,
  ]);
});

test('a child on leave earns a sibling no discount', async () => {
  const family = await familyInTerm(academy);
  await family.setPrices({ siblingPercent: 10 });
  await family.pay('test_ok', { id: (await family.addSibling()).invoice.id });
  await family.leave('2027-02');
  await family.liveTo('2027-02-01');
  expect((await family.balances()).slice(1)).toEqual([
    '2027-01 Seoyeon 126000 0',
    '2027-02 Seoyeon 140000 140000',
  ]);
});

test('a leave or a move takes the child off the runs, and undoing it puts them back', async () => {
  const family = await familyInTerm(academy);
  const { coach, branch, enrollment } = family;
  const add = async (kind, fields) =>
    (await coach.post(`/branches/${branch.id}/${kind}`, fields)).body.id;
  const toClass = {
    vanId: await add('vans', { name: 'Van', seats: 9 }),
    stopId: await add('stops', { name: 'Gate' }),
    time: '15:30',
  };
  await coach.put(`/enrollments/${enrollment.id}/ride`, {
    toClass,
    home: null,
  });
  const riders = async () =>
    (
      await coach.get(`/branches/${branch.id}/runs?date=2027-02-04`)
    ).body.items.flatMap(run => run.riders).length;

  const leave = (await family.leave('2027-02')).body;
  expect(await riders()).toBe(0);
  await family.comeBack(leave, '2027-02');
  expect(await riders()).toBe(1);
  await family.move('2027-02-01');
  expect(await riders()).toBe(0);
  await family.undoMove();
  expect(await riders()).toBe(1);
});

test('no makeup is taken during a leave', async () => {
  const family = await familyInTerm(academy);
  const child = { ...family.child, parent: family.parent };
  const missed = await academy.sessionOf(family.academyClass, '2027-01-21');
  await save(family.coach, missed, [mark(child, 'absent')]);
  const slot = await academy.sessionOf(family.bears, '2027-02-06');
  await askMakeup(child, missed, slot);
  await family.leave('2027-02');
  expect(await family.list('/makeups')).toMatchObject([
    { slotLost: 'slot_on_leave' },
  ]);
  const again = await family.parent.put('/makeups', {
    childId: child.id,
    missedSessionId: missed.id,
    targetSessionId: slot.id,
    note: '',
  });
  expect(again.body.code).toBe('slot_on_leave');
});

test('a leave is refused by its cause', async () => {
  const family = await familyInTerm(academy);
  const refusal = async (first, last = first) =>
    (await family.leave(first, last)).body.code;
  await save(
    family.coach,
    await academy.sessionOf(family.academyClass, '2027-01-21'),
    [mark(family.child, 'present')],
  );
  expect(await refusal('2027-01')).toBe('leave_month_attended');
  for (const [first, last] of [
    ['2026-12', '2027-02'],
    ['2027-03', '2027-02'],
    ['2027-02', '2028-02'],
  ])
    expect(await refusal(first, last)).toBe('bad_leave_month');
  await family.leave('2027-03');
  expect(await refusal('2027-02', '2027-04')).toBe('leave_overlaps');
  await family.parent.put(`/enrollments/${family.enrollment.id}/end-month`, {
    endMonth: '2027-04',
  });
  expect(await refusal('2027-04', '2027-05')).toBe('ends_before_change');
});

test('the desk hears why a family ends or cancels, until the child is deleted', async () => {
  const { parent, coach, child, enrollment } = await familyInTerm(academy);
  const path = `/enrollments/${enrollment.id}`;
  const told = async () =>
    (await coach.get('/notices')).body.items
      .filter(each => each.link.to === 'family')
      .map(each => `${each.title}. ${each.body}`);
  await parent.put(`${path}/end-month`, {
    endMonth: '2027-02',
    reason: 'We are moving house',
  });
  await parent.post(`${path}/cancel`);
  expect(await told()).toEqual([
    'Minjun has given up a seat in Tigers. No reason is on record.',
    'Minjun leaves Tigers after February. Reason: We are moving house',
  ]);
  await parent.delete(`/children/${child.id}`);
  expect((await told()).join()).not.toContain('moving house');
});

test('Home and the calendar say when a child on leave is back', async () => {
  const family = await familyInTerm(academy);
  await family.leave('2027-01', '2027-03');
  await family.leave('2027-04');
  const read = async path => (await family.parent.get(path)).body;
  expect((await read('/home')).children).toMatchObject([
    { next: null, backOn: '2027-05-01' },
  ]);
  expect((await read(`/children/${family.child.id}/attendance`)).backOn).toBe(
    '2027-05-01',
  );
});

test('undoing an earlier credit bills no month on leave', async () => {
  const family = await familyInTerm(academy);
  const { id } = await academy.sessionOf(family.academyClass, '2027-01-28');
  await family.coach.post(`/sessions/${id}/cancel`, {
    reason: 'Snow',
    credit: true,
  });
  const leave = (await family.leave('2027-01')).body;
  await family.coach.post(`/sessions/${id}/restore`);
  const waiver = (await family.ledger(family.invoice.id)).adjustments.find(
    each => each.kind === 'leave',
  );
  expect((await family.undo('adjustments', waiver)).body.code).toBe(
    'month_on_leave',
  );
  expect(await family.invoices()).toEqual(['2027-01 paid 0']);
  await family.comeBack(leave, '2027-01');
  expect(await family.invoices()).toEqual(['2027-01 paid 160000']);
});
