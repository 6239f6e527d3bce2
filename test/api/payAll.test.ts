import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { expectBalancedBooks, familyWithBooks } from '../support/books';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
let family, sibling;
beforeEach(async () => {
  family = await familyWithBooks(academy);
  sibling = await family.addSibling();
});
afterEach(() => expectBalancedBooks(academy));

const payAll = (cardToken = 'test_ok', shownAmount = 300_000) =>
  family.parent.post(
    `${family.billPath}/pay`,
    { cardToken, shownAmount },
    { 'idempotency-key': cardToken + shownAmount },
  );
const reportAll = () =>
  family.parent.put(`${family.billPath}/transfer-claim`, {});
const status = async () =>
  (await family.coach.get(`/branches/${family.branch.id}/payment-status`)).body;
const reminders = async () =>
  (await family.notices()).filter(kind => /remind|due/.test(kind));

describe('by card', () => {
  test('is one charge of what was shown, however often it is sent', async () => {
    expect((await payAll('test_ok', 160_000)).body.code).toBe('amount_changed');
    expect((await payAll('test_decline')).status).toBe(402);
    const { body } = await payAll();
    expect((await payAll()).body).toEqual(body);
    expect(await family.charges()).toEqual(['failed', 'succeeded']);
    expect((await academy.charges()).at(-1).amount).toBe(300_000);
    expect(await family.list('/enrollments')).toMatchObject([
      { status: 'active' },
      { status: 'active' },
    ]);
  });

  test('whose answer is lost pays every invoice, and none can be paid again', async () => {
    expect((await payAll('test_lost_reply')).body.code).toBe(
      'payment_checking',
    );
    expect((await family.pay('test_ok', sibling.invoice)).body.code).toBe(
      'nothing_owed',
    );
    expect(await family.list(family.billPath)).toEqual([]);
    expect(await family.charges()).toEqual(['succeeded']);
  });
});

describe('by one transfer', () => {
  test('has one sender name, is one item for staff, and one confirmation books it', async () => {
    const senderName = `Minjun${family.parent.phone.slice(-4)}`;
    expect((await reportAll()).body.items).toMatchObject([
      { senderName, claimOpen: true },
      { senderName, claimOpen: true },
    ]);
    expect((await family.coach.get('/notices')).body.items).toMatchObject([
      { body: 'Minjun · Tigers · January and 1 more · ₩300,000' },
    ]);
    expect((await status()).waiting).toMatchObject([
      { reported: [{ amount: 160_000 }, { amount: 140_000 }] },
    ]);

    const payment = await family.send(300_000, sibling.invoice.id);
    expect(await family.books()).toMatchObject({ credit: 0, open: [] });
    await family.undo('payments', payment);
    expect((await status()).waiting[0].reported).toHaveLength(2);
  });

  test.each(['withdraw', 'reject'])('ends as one on a %s', async end => {
    await reportAll();
    await family[end](sibling.invoice.id);
    expect(await family.list(family.billPath)).toMatchObject([
      { claimOpen: false },
      { claimOpen: false },
    ]);
  });
});

describe('with a due day', () => {
  beforeEach(async () => {
    await payAll();
    await family.setPrices({ dueDay: 10 });
  });

  test('a family is reminded once before and once after it, and not at night', async () => {
    const told = [];
    for (const when of ['01', '06', '07T03:00', '07', '08', '10', '11', '20']) {
      await family.liveTo(`2027-02-${when}`);
      told.push((await reminders()).length);
    }
    expect(told).toEqual([0, 0, 0, 1, 1, 1, 2, 2]);
    expect((await family.list('/notices')).slice(0, 2)).toMatchObject([
      {
        title: 'Tuition is past its due day',
        link: { bill: { branchId: family.branch.id } },
      },
      {
        title: 'Tuition is due by 10 February',
        body: expect.stringContaining('₩300,000'),
      },
    ]);
  });

  test('a reported transfer is never reminded of', async () => {
    await family.liveTo('2027-02-01');
    await reportAll();
    await family.liveTo('2027-02-12');
    expect(
      (await family.coach.post(`/branches/${family.branch.id}/reminders`)).body,
    ).toEqual({ families: 0 });
    expect(await reminders()).toEqual([]);
  });

  test('an unpaid seat is due on the day that it would be lost, if that comes first', async () => {
    const newcomer = await familyWithBooks(academy, {
      at: family,
      startMonth: '2027-02',
    });
    expect((await newcomer.latestInvoice()).dueOn).toBe('2027-01-28');
  });

  test('a short month is due on its last day, and a late invoice has a week', async () => {
    await family.adjust(30_000);
    expect((await family.ledger()).dueOn).toBe('2027-01-28');
    await family.setPrices({ dueDay: 31 });
    await family.liveTo('2027-02-01');
    expect((await family.latestInvoice()).dueOn).toBe('2027-02-28');
  });
});

test('Remind all tells each family once a day, even from two managers at once', async () => {
  await familyWithBooks(academy, { at: family });
  expect((await status()).toRemind).toBe(2);
  const answers = await Promise.all(
    [1, 2].map(() =>
      family.coach.post(`/branches/${family.branch.id}/reminders`),
    ),
  );
  expect(answers.map(answer => answer.body.families).sort()).toEqual([0, 2]);
  expect(await reminders()).toEqual(['invoice_reminder']);
  expect((await status()).toRemind).toBe(0);
});

test("Payment status is searched by initials, number or sender name, with other months' debts", async () => {
  const { parent } = await familyWithBooks(academy, {
    at: family,
    name: '김도윤',
    startMonth: '2027-03',
  });
  const found = async q =>
    (
      await family.coach.get(
        `/branches/${family.branch.id}/invoices?q=${encodeURIComponent(q)}`,
      )
    ).body.items.map(row => row.childName);
  for (const query of [
    'ㄱㄷㅇ',
    '도윤',
    parent.phone,
    `김도윤${parent.phone.slice(-4)}`,
  ])
    expect(await found(query), query).toEqual(['김도윤']);
  expect(await found('bounce')).toEqual(['Seoyeon']);
});
