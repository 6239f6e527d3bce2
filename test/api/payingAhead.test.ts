import { lessonCreditsAt } from '@hoopbell/backend/services/tuition/lessonCredits';
import { receiptFacts } from '@hoopbell/domain';
import { afterEach, expect, test } from 'vitest';
import { expectBalancedBooks } from '../support/books';
import { bankDeskOf, resultsOf, statementOf } from '../support/deposits';
import { signUpThrough, unusedNumber } from '../support/guardians';
import { addSampleBranch, csvOf } from '../support/imports';
import { sharedAcademy } from '../support/sharedAcademy';
import { rowsIn } from '../support/sheets';

const academy = await sharedAcademy();
afterEach(() => expectBalancedBooks(academy));

/** Minjun (₩150,000) and his sister (₩120,000), imported in January and billed from a later month. */
async function importedFamily(billFrom = '2027-02') {
  const desk = await addSampleBranch(academy);
  const { manager, branch } = desk;
  const phone = unusedNumber();
  await desk.take(
    csvOf(
      `김민준,,남,4,이지영,${phone},수요반`,
      `김서연,,여,3,이지영,${phone},토요반`,
    ),
    `billFrom=${billFrom}`,
  );
  const [{ id, familyId }] = await academy.sql`
    select e.id, family_id from enrollments e join children ch on ch.id = child_id where class_id = ${desk.wednesday.id}`;
  const booksPath = `/branches/${branch.id}/books/${familyId}`;
  const books = async () => (await manager.get(booksPath)).body;
  return {
    ...desk,
    ...bankDeskOf(manager, branch),
    familyId,
    join: async () =>
      signUpThrough(academy, await desk.inviteFamily(familyId, phone)),
    minjun: `/enrollments/${id}`,
    books,
    pay: amount =>
      manager.post(`${booksPath}/payments`, { method: 'cash', amount }),
    /** Like '2027-02 김민준 150000 0': the amount, then the balance. */
    async invoices() {
      const { open, settled } = await books();
      return [...open, ...settled]
        .map(
          each =>
            `${each.month} ${each.childName} ${each.amount} ${each.balance}`,
        )
        .sort();
    },
    async liveTo(day) {
      await academy.setClock(`${day}T09:00:00+09:00`);
      await manager.signIn();
      await academy.runJobs();
    },
  };
}

const BOTH_PAID = ['2027-02 김민준 150000 0', '2027-02 김서연 120000 0'];

test('money before the first invoice is credit, which pays that month at its own prices', async () => {
  const family = await importedFamily();
  await Promise.all([family.pay(200_000), family.pay(70_000)]);
  expect((await family.books()).credit).toBe(270_000);
  expect(await family.invoices()).toEqual([]);

  await family.manager.put(`/branches/${family.branch.id}/pricing`, {
    siblingPercent: 10,
  });
  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual([
    '2027-02 김민준 150000 0',
    '2027-02 김서연 108000 0',
  ]);
  expect((await family.books()).credit).toBe(12_000);
});

test('nothing calls it the tuition of one child, or of this month', async () => {
  const family = await importedFamily();
  const parent = await family.join();
  const { payment } = (await family.pay(120_000)).body;
  const facts = receiptFacts(payment, 'en').map(fact => fact.value);
  expect(facts.slice(3, 6)).toEqual(['김민준, 김서연', 'Paid ahead', 'Cash']);
  const list = async path => (await parent.get(path)).body.items;
  expect((await list('/notices'))[0].body).toMatch(/^Paid ahead · ₩120,000/);
  expect((await list('/enrollments')).map(each => each.lastPaidMonth)).toEqual([
    null,
    null,
  ]);
  expect(
    (await family.manager.get(`/branches/${family.branch.id}/payment-status`))
      .body,
  ).toMatchObject({ classes: [], credit: 120_000 });
});

test('no list of invoices shows it as a month that is paid', async () => {
  const family = await importedFamily();
  const { manager, branch, wednesday } = family;
  const parent = await family.join();
  const { payment } = (await family.pay(120_000)).body;
  for (const [reader, path] of [
    [parent, '/invoices'],
    [manager, `/classes/${wednesday.id}/invoices`],
    [manager, `/branches/${branch.id}/invoices?q=${encodeURI('김민준')}`],
  ])
    expect((await reader.get(path)).body.items, path).toEqual([]);
  expect(
    (await manager.get(`/invoices/${payment.invoiceId}/ledger`)).body,
  ).toMatchObject({ paidAheadFor: '김민준, 김서연', credited: 120_000 });
  expect((await parent.get(`/invoices/${payment.invoiceId}`)).status).toBe(404);
  expect(
    (await manager.get(`/branches/${branch.id}/audit`)).body.items[0].subject,
  ).toBe('김민준, 김서연 · Paid ahead');
});

test('it cannot be given a price', async () => {
  const { manager, pay } = await importedFamily();
  const { payment } = (await pay(120_000)).body;
  const { body } = await manager.post(
    `/invoices/${payment.invoiceId}/adjustments`,
    { amount: 30_000, reason: 'Uniform' },
  );
  expect(body.code).toBe('month_not_billed');
});

test('its receipt stays within reach, however many follow', async () => {
  const family = await importedFamily();
  const { payment } = (await family.pay(1000)).body;
  await family.liveTo('2027-02-01');
  for (let later = 1; later <= 12; later++) await family.pay(1000 + later);
  const { payments } = await family.books();
  expect([payments[0].amount, payments.at(-1).id]).toEqual([1012, payment.id]);
});

test.each([
  ['payment-status/csv', 'Status', 'Money in'],
  ['cash-book/file?period=2027-01', 'Month', 'In'],
])('%s counts it, for the family and for no class', async (path, ...names) => {
  const { manager, branch, pay } = await importedFamily();
  await pay(120_000);
  const { body } = await manager.get(`/branches/${branch.id}/${path}`);
  const [header, row] = rowsIn(body);
  expect(
    ['Child', 'Class', ...names].map(name => row[header.indexOf(name)]),
  ).toEqual(['김민준, 김서연', '', 'Paid ahead', 120_000]);
});

test('undoing it leaves nothing owed until the first month is billed in full', async () => {
  const family = await importedFamily();
  const { payment } = (await family.pay(270_000)).body;
  await family.manager.post(`/payments/${payment.id}/undo`, {
    reason: 'For January',
  });
  expect(await family.books()).toMatchObject({ credit: 0, open: [] });
  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual([
    '2027-02 김민준 150000 150000',
    '2027-02 김서연 120000 120000',
  ]);
});

test('the credit outlasts a change of class and a leaving', async () => {
  const family = await importedFamily();
  const { manager, minjun } = family;
  await family.pay(270_000);
  const { body } = await manager.post(`${minjun}/move`, {
    classId: family.saturday.id,
    firstDay: '2027-01-21',
  });
  await manager.post(`/enrollments/${body.enrollment.id}/cancel`, {});
  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual(['2027-02 김서연 120000 0']);
  expect((await family.books()).credit).toBe(150_000);
});

test('auto-pay still begins with the first billed month', async () => {
  const family = await importedFamily('2027-03');
  const parent = await family.join();
  await family.pay(50_000);
  const path = `${family.minjun}/autopay`;
  const begins = { nextChargeDate: '2027-03-01' };
  expect((await parent.get(path)).body).toMatchObject(begins);
  expect(
    (await parent.post(path, { cardToken: 'test_ok' })).body.subscription,
  ).toMatchObject(begins);
});

test.each([0, 50_000])(
  'a lesson of a month that is not billed earns no credit, with %i paid ahead',
  async amount => {
    const family = await importedFamily();
    if (amount) await family.pay(amount);
    const { id } = await academy.sessionOf(family.wednesday, '2027-01-27');
    const { status } = await family.manager.post(`/sessions/${id}/cancel`, {
      reason: 'Snow',
      credit: true,
    });
    expect(status).toBe(204);
    expect(await lessonCreditsAt(academy.db, [id])).toEqual([]);
    expect((await family.books()).credit).toBe(amount);
  },
);

test('a deposit pays ahead only by her own choice', async () => {
  const family = await importedFamily();
  const statement = await family.match(
    statementOf('01-20 10:00:00,이지영,270000'),
  );
  expect(resultsOf(statement)).toEqual(['이지영 choose amount']);
  expect(await family.likely(statement, '이지영')).toMatchObject([
    { firstBilledMonth: '2027-02', likeliest: false },
  ]);
  await family.decide(statement, '이지영', 'chosen', {
    familyId: family.familyId,
  });
  expect((await family.book(statement)).body).toEqual({ booked: 1 });
  expect((await family.reread(statement)).rows).toMatchObject([
    { childNames: ['김민준, 김서연'], months: [] },
  ]);
  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual(BOTH_PAID);
});

test("a deposit from before the first billed month is not taken for that month's", async () => {
  const family = await importedFamily();
  await family.liveTo('2027-02-02');
  const likeliest = async row => {
    const statement = await family.match(statementOf(row));
    expect(resultsOf(statement)[0]).toContain('choose');
    return (await family.likely(statement, '이지영'))[0].likeliest;
  };
  expect(await likeliest('01-20 10:00:00,이지영,270000')).toBe(false);
  expect(await likeliest('02-01 10:00:00,이지영,200000')).toBe(true);
});
