import { totalOf, tuitionApi } from '@hoopbell/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { callAs } from '../access/world';
import { expectBalancedBooks, familyWithBooks } from '../support/books';
import { addSampleBranch, csvOf } from '../support/imports';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
afterEach(() => expectBalancedBooks(academy));

// February costs ₩160,000 for four Thursdays, of which the first has passed.
let family;
let february;
beforeEach(async () => {
  family = await familyWithBooks(academy);
  await family.transfer();
  await family.liveTo('2027-02-05');
  february = (await family.latestInvoice()).id;
});

const path = () => `/enrollments/${family.enrollment.id}`;
const quote = async (query = '') =>
  (await family.coach.get(`${path()}/refund-quote?${query}`)).body;
const waiting = async () =>
  (await family.coach.get(`/branches/${family.branch.id}/payment-status`)).body
    .waiting;

test("the quote follows the last day and the branch's rule, and leaves a uniform out", async () => {
  await family.adjust(30_000, february, 'Uniform');
  await family.transfer(february);
  const { amount, lines } = await quote();
  expect(lines.map(line => `${line.kind} ${line.amount}`)).toEqual([
    'fee 160000',
    'used -40000',
    'penalty -16000',
  ]);
  expect(amount).toBe(104_000);
  const amounts = () =>
    Promise.all(
      ['03', '04', '11', '25'].map(
        async day => (await quote(`lastDay=2027-02-${day}`)).amount,
      ),
    );
  expect(await amounts()).toEqual([190_000, 104_000, 64_000, 0]);
  await family.setPrices({ refundRule: 'academy' });
  expect(await amounts()).toEqual([190_000, 106_670, 0, 0]);
});

test.each([
  ['a fee raised', [[40_000, 'adjustment']], 130_000],
  ['a fee lowered', [[-40_000, 'adjustment']], 78_000],
  [
    'a discount taken back',
    [
      [-40_000, 'adjustment'],
      [40_000, 'adjustment'],
    ],
    104_000,
  ],
  [
    'a uniform given back',
    [
      [30_000, 'extra'],
      [-30_000, 'extra'],
    ],
    104_000,
  ],
  [
    'a fee raised beside a uniform',
    [
      [30_000, 'extra'],
      [40_000, 'adjustment'],
    ],
    130_000,
  ],
])(
  'the refund is of the tuition as it stands after %s',
  async (_, lines, refund) => {
    for (const [amount, kind] of lines)
      await family.adjust(amount, february, 'Corrected', kind);
    await family.transfer(february);
    expect((await quote()).amount).toBe(refund);
    await family.cancel();
    expect(await waiting()).toMatchObject([{ refundOwed: refund }]);
  },
);

test('a rise that was never paid is not refunded', async () => {
  await family.transfer(february);
  await family.adjust(40_000, february, 'Twice a week', 'adjustment');
  expect((await quote()).amount).toBe(90_000);
  await family.cancel();
  expect(await family.ledger(february)).toMatchObject({
    balance: 0,
    refundOwed: 90_000,
  });
});

test('a leave takes off the corrected tuition, and only an extra can be lowered as one', async () => {
  await family.adjust(40_000, february, 'Twice a week', 'adjustment');
  await family.adjust(30_000, february, 'Uniform');
  const lower = amount => family.adjust(-amount, february, 'No socks', 'extra');
  expect((await lower(30_010)).body.code).toBe('lowered_too_far');
  await lower(5_000);
  await family.coach.post(`${path()}/leaves`, {
    firstMonth: '2027-02',
    lastMonth: '2027-02',
  });
  expect((await family.ledger(february)).amount).toBe(25_000);
});

test("a parent's leaving puts the refund on the manager's list with its deadline, until it is returned", async () => {
  await family.transfer(february);
  expect((await family.parent.get(path())).body.leaving.refundDue).toEqual([
    { month: '2027-02', amount: 104_000 },
  ]);
  expect(
    (
      await family.parent.post(`${path()}/cancel`, {
        refund: { amount: 160_000 },
      })
    ).status,
  ).toBe(403);
  await family.cancel();
  // The weekend and the two days off for 설날 do not count.
  expect(await waiting()).toMatchObject([
    { id: february, refundOwed: 104_000, refundDueOn: '2027-02-12' },
  ]);
  expect(totalOf((await family.ledger(february)).refundLines)).toBe(104_000);
  expect(await family.notices(family.coach)).toContain('refund_owed');

  await family.coach.post(`/invoices/${february}/refunds`, { reason: 'Left' });
  expect(await waiting()).toEqual([]);
});

test('the manager may change the sum, up to what was paid, and enrolling again withdraws it', async () => {
  await family.transfer(february);
  const end = amount =>
    family.coach.post(`${path()}/cancel`, { refund: { amount } });
  expect((await end(160_010)).body.code).toBe('refund_too_large');
  await end('120,000원');
  expect(await waiting()).toMatchObject([{ refundOwed: 120_000 }]);
  expect((await family.list('/notices'))[0].body).toContain(
    'will refund ₩120,000',
  );

  await family.parent.post('/enrollments', {
    childId: family.child.id,
    classId: family.academyClass.id,
    startMonth: '2027-02',
  });
  expect(await waiting()).toEqual([]);
});

test('of a month paid in part, the debt goes first', async () => {
  await family.send(100_000, february);
  expect((await quote()).amount).toBe(44_000);
  await family.cancel();
  expect(await family.ledger(february)).toMatchObject({
    balance: 0,
    refundOwed: 44_000,
  });
});

test('an unpaid month refunds nothing, and a manager can lower it', async () => {
  expect((await quote()).amount).toBe(0);
  await family.coach.post(`${path()}/cancel`, {
    refund: { amount: 104_000 },
    shown: { status: 'active', owed: 56_000, refundDue: 0 },
  });
  expect(await family.ledger(february)).toMatchObject({
    balance: 56_000,
    refundOwed: 0,
  });
});

const retireNow = () =>
  family.coach.post(`/classes/${family.academyClass.id}/retire`, {
    lastMonth: null,
  });

test.each([
  ['sports_facility', 136_000, '2027-02-12'],
  ['academy', 120_000, '2027-02-10'],
])(
  "retiring the class refunds the rest of the month by the %s rule, as the academy's doing",
  async (refundRule, refundOwed, refundDueOn) => {
    await family.setPrices({ refundRule });
    await family.transfer(february);
    await retireNow();
    expect(await waiting()).toMatchObject([
      { id: february, refundOwed, refundDueOn },
    ]);
  },
);

test('retiring it lowers an unpaid month by the same', async () => {
  await retireNow();
  expect(await family.ledger(february)).toMatchObject({
    balance: 24_000,
    refundOwed: 0,
  });
});

test("retiring it after the month's last lesson refunds nothing", async () => {
  await family.transfer(february);
  await family.skipTo('2027-02-26');
  expect((await retireNow()).status).toBe(204);
  expect(await waiting()).toEqual([]);
});

test('deleting the account makes the same refund owed as cancelling, and Admin calls it out', async () => {
  await family.transfer(february);
  const refundsDue = async () =>
    (await family.coach.get(`/branches/${family.branch.id}/desk`)).body
      .refundsDue;
  expect(await refundsDue()).toBe(0);
  const { parent } = family;
  expect((await parent.get('/me/deletion')).body.refundDue).toMatchObject([
    { month: '2027-02', amount: 104_000 },
  ]);
  await parent.post('/me/deletion', { password: parent.password });
  expect(await waiting()).toMatchObject([
    { refundOwed: 104_000, accountDeleted: true },
  ]);
  expect(await refundsDue()).toBe(1);
});

test("credit is named when a family's last seat ends, and Admin calls it out until it has gone back", async () => {
  await family.transfer(february);
  await family.adjust(-40_000, february);
  const { coach, branch, parent } = family;
  const creditLeft = async () => (await coach.get(path())).body.creditLeft;
  const calledOut = async () =>
    (await coach.get(`/branches/${branch.id}/desk`)).body.leftWithCredit;
  expect([await creditLeft(), await calledOut()]).toEqual([40_000, 0]);

  const sibling = await academy.addEnrollment(
    await academy.addChild(parent, { name: 'Seoyeon' }),
    family.academyClass,
  );
  expect(await creditLeft()).toBe(0);
  await coach.post(`${path()}/cancel`);
  const whose = { id: branch.id, familyId: parent.id };
  const enrolled = async () =>
    (await callAs(coach, tuitionApi.familyBooks, whose)).body.enrolled;
  expect([await enrolled(), await calledOut()]).toEqual([true, 0]);
  await coach.post(`/enrollments/${sibling.id}/cancel`);
  expect([await enrolled(), await calledOut()]).toEqual([false, 1]);

  await callAs(coach, tuitionApi.refundCredit, {
    ...whose,
    amount: 40_000,
    reason: 'Left',
  });
  expect(await calledOut()).toBe(0);
});

test('the lessons that a child had before being imported count as used', async () => {
  await family.liveTo('2027-02-12');
  const { manager, branch, take } = await addSampleBranch(academy);
  await take(
    csvOf('김민준,2016-05-01,남,4,이지영,010-0000-2001,수요반'),
    'billFrom=2027-02',
  );
  const [invoice] = (await manager.get(`/branches/${branch.id}/payment-status`))
    .body.classes[0].open;
  await manager.post(`/invoices/${invoice.id}/manual-payment`, {
    method: 'cash',
  });
  const refund = async () =>
    (await manager.get(`/enrollments/${invoice.enrollmentId}/refund-quote`))
      .body;
  expect(await refund()).toMatchObject({
    amount: 60_000,
    lines: [{}, { kind: 'used', sessions: { used: 2, all: 4 } }, {}],
  });

  await manager.post(`/invoices/${invoice.id}/adjustments`, {
    amount: 25_000,
    reason: 'Uniform',
  });
  expect((await refund()).amount).toBe(35_000);
});
