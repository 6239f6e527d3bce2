import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { expectBalancedBooks, familyWithBooks } from '../support/books';
import { sharedAcademy } from '../support/sharedAcademy';
import { changeFee } from '../support/tuition';

const academy = await sharedAcademy();
let family;
beforeEach(async () => {
  family = await familyWithBooks(academy);
});
afterEach(() => expectBalancedBooks(academy));

const payAll = () =>
  family.parent.post(`${family.billPath}/pay`, { cardToken: 'test_ok' });

test('with nothing set, siblings who join late in a month each pay the fee', async () => {
  expect((await family.addSibling()).invoice.lines).toEqual([
    { kind: 'fee', amount: 140_000 },
  ]);
});

const reach = async () =>
  (await family.coach.get(`/branches/${family.branch.id}/pricing/reach`)).body;

test("a change keeps the other prices, and is refused once a colleague's has come between", async () => {
  const shown = {
    siblingPercent: 0,
    prorateFirstMonth: false,
    dueDay: null,
    refundRule: 'sports_facility',
  };
  await family.setPrices({ siblingPercent: '10%', shown });
  expect((await family.setPrices({ dueDay: 25, shown })).body.code).toBe(
    'edited_meanwhile',
  );
  expect((await family.setPrices({ dueDay: '25일' })).body).toMatchObject({
    ...shown,
    siblingPercent: 10,
    dueDay: 25,
  });
  expect((await reach()).owingChildren).toEqual(['Minjun']);
  expect(
    Object.keys(
      (await family.setPrices({ siblingPercent: 101, dueDay: 0 })).body.fields,
    ),
  ).toEqual(['siblingPercent', 'dueDay']);
});

describe('a sibling discount', () => {
  beforeEach(async () => {
    await family.setPrices({ siblingPercent: 10 });
  });

  test('comes off all but the dearest child each month, as the preview names', async () => {
    await family.addSibling({ monthlyFee: 133_333 });
    await family.addSibling({
      name: 'Twin',
      academyClass: family.academyClass,
    });
    await payAll();
    expect((await reach()).siblingSeats).toMatchObject([
      { childName: 'Seoyeon' },
      { childName: 'Twin' },
    ]);
    await family.liveTo('2027-02-01');
    expect(await family.balances()).toEqual([
      '2027-01 Minjun 160000 0',
      '2027-01 Seoyeon 119990 0',
      '2027-01 Twin 144000 0',
      '2027-02 Minjun 160000 160000',
      '2027-02 Seoyeon 119990 119990',
      '2027-02 Twin 144000 144000',
    ]);
  });

  test('is not given for two classes of one child, or a sibling at another branch', async () => {
    const second = await academy.addClass(family.branch, {
      weekday: 6,
      monthlyFee: 100_000,
    });
    await family.parent.post('/enrollments', {
      childId: family.child.id,
      classId: second.id,
      startMonth: '2027-01',
    });
    await family.addSibling({
      academyClass: await academy.addClass(await academy.addBranch(), {
        monthlyFee: 900_000,
      }),
    });
    expect(
      (await family.list('/invoices')).map(each => each.lines.length),
    ).toEqual([1, 1, 1]);
  });

  test('reaches a paid month when a dearer sibling joins, and goes if that seat does', async () => {
    await family.pay();
    const { enrollment } = await family.addSibling({ monthlyFee: 200_000 });
    expect(await family.balances()).toEqual([
      '2027-01 Minjun 144000 0',
      '2027-01 Seoyeon 200000 184000',
    ]);
    await family.parent.post(`/enrollments/${enrollment.id}/cancel`);
    expect(await family.books()).toMatchObject({ credit: 0, open: [] });
    expect((await family.ledger()).amount).toBe(160_000);
  });

  test('of all of it makes an invoice of nothing, which is paid', async () => {
    await family.setPrices({ siblingPercent: 100 });
    expect(await family.addSibling()).toMatchObject({
      enrollment: { status: 'active' },
      invoice: { amount: 0, status: 'paid' },
    });
  });
});

describe('a prorated first month', () => {
  beforeEach(async () => {
    await family.setPrices({ prorateFirstMonth: true, siblingPercent: 10 });
  });

  test('is billed as Enroll showed it, with credit, and the next month in full', async () => {
    await family.send(170_000);
    const child = await academy.addChild(family.parent, { name: 'Seoyeon' });
    const { id: classId } = await academy.addClass(family.branch, {
      weekday: 5,
      monthlyFee: 133_333,
    });
    const { prices } = (await family.parent.get(`/classes/${classId}/offer`))
      .body;
    const [january, february] = prices.filter(
      each => each.childId === child.id,
    );
    expect(january).toMatchObject({
      lines: [
        {},
        { sessions: { left: 2, all: 5 }, amount: -80_003 },
        { amount: -5340 },
      ],
      creditUsed: 10_000,
      toPay: 37_990,
    });
    expect(february.toPay).toBe(109_990);

    const { invoice } = (
      await family.parent.post('/enrollments', {
        childId: child.id,
        classId,
        startMonth: '2027-01',
        shown: { monthlyFee: 133_333, amount: 37_990 },
      })
    ).body;
    expect(invoice).toMatchObject({ lines: january.lines, balance: 37_990 });
    await payAll();
    await family.liveTo('2027-02-01');
    expect((await family.balances()).at(-1)).toBe(
      '2027-02 Seoyeon 119990 119990',
    );
  });

  test('counts the weeks before a new class opened', async () => {
    const academyClass = await academy.addClass(family.branch, {
      monthlyFee: 200_000,
      scheduledThrough: '2027-01-20',
    });
    expect((await family.addSibling({ academyClass })).invoice.amount).toBe(
      100_000,
    );
  });

  test('keeps its discount when the fee of a coming month is cut', async () => {
    const { academyClass } = await family.addSibling({ startMonth: '2027-02' });
    await family.pay();
    await family.addSibling({
      name: 'Doyun',
      academyClass,
      startMonth: '2027-02',
    });
    await changeFee(academy, academyClass, 100_000);
    expect((await family.balances()).slice(1)).toEqual([
      '2027-02 Doyun 90000 90000',
      '2027-02 Seoyeon 90000 90000',
    ]);
  });
});

test('a monthly extra is on each coming invoice until it is ended, and auto-pay waits for consent to it', async () => {
  const { subscription } = (await family.startAutopay()).body;
  const path = `/enrollments/${family.enrollment.id}/standing-lines`;
  const { body } = await family.coach.post(path, {
    amount: 20_000,
    reason: 'Shuttle',
  });
  expect(body).toMatchObject({
    month: '2027-02',
    lines: [{}, { kind: 'standing', reason: 'Shuttle' }],
  });
  expect(await family.notices()).toEqual([
    'price_changed',
    'fee_consent_needed',
  ]);

  await family.liveTo('2027-02-01');
  expect((await family.balances()).at(-1)).toBe('2027-02 Minjun 180000 180000');
  await family.parent.put(`/subscriptions/${subscription.id}/fee-consent`, {
    monthlyFee: 180_000,
  });
  await family.coach.delete(`${path}/${body.items[0].id}`);
  await family.coach.post(path, { amount: '-20만', reason: 'Scholarship' });
  await family.liveTo('2027-03-01');
  expect((await family.balances()).slice(1)).toEqual([
    '2027-02 Minjun 180000 0',
    '2027-03 Minjun 0 0',
  ]);
  expect(await family.charges()).toHaveLength(2);
});

test('auto-pay tells of the sibling discount that its next charge will have', async () => {
  await family.setPrices({ siblingPercent: 10 });
  const { enrollment } = await family.addSibling();
  await payAll();
  const path = `/enrollments/${enrollment.id}/autopay`;
  const price = { monthlyFee: 140_000, siblingDiscount: 14_000 };
  expect(await family.list('/autopay-offers')).toMatchObject([
    { monthlyFee: 160_000, siblingDiscount: 0 },
    price,
  ]);
  expect((await family.parent.get(path)).body).toMatchObject(price);
  await family.parent.post(path, { cardToken: 'test_ok' });
  expect(await family.subscription()).toMatchObject(price);

  await family.liveTo('2027-02-01');
  expect((await family.list('/payments'))[0].amount).toBe(126_000);
});
