import { afterEach, expect, test } from 'vitest';
import { expectBalancedBooks } from '../support/books';
import { bankDeskOf, resultsOf, statementOf } from '../support/deposits';
import {
  noticeTitles,
  signUpThrough,
  unusedNumber,
} from '../support/guardians';
import { addSampleBranch, csvOf } from '../support/imports';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
afterEach(() => expectBalancedBooks(academy));

/** Minjun (₩150,000) and his sister (₩120,000), imported in January and billed from February. */
async function importedFamily() {
  const desk = await addSampleBranch(academy);
  const { manager, branch } = desk;
  const phone = unusedNumber();
  await desk.take(
    csvOf(
      `김민준,,남,4,이지영,${phone},수요반`,
      `김서연,,여,3,이지영,${phone},토요반`,
    ),
    'billFrom=2027-02',
  );
  const [{ id, familyId }] = await academy.sql`
    select e.id, family_id from enrollments e join children ch on ch.id = child_id where class_id = ${desk.wednesday.id}`;
  const booksPath = `/branches/${branch.id}/books/${familyId}`;
  const books = async () => (await manager.get(booksPath)).body;
  return {
    ...desk,
    ...bankDeskOf(manager, branch),
    familyId,
    phone,
    minjun: `/enrollments/${id}`,
    books,
    pay: (amount, headers?) =>
      manager.post(
        `${booksPath}/payments`,
        { method: 'cash', amount },
        headers,
      ),
    /** Like '2027-02 김민준 150000 0': the amount, then the balance. */
    async invoices() {
      const { open, settled } = await books();
      return [...open, ...settled]
        .filter(each => each.status !== 'void')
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

test('money before the first invoice pays the first month, which is then not billed again', async () => {
  const family = await importedFamily();
  expect((await family.books()).firstBillMonth).toBe('2027-02');
  expect((await family.pay(280_000)).status).toBe(200);
  expect(await family.books()).toMatchObject({
    credit: 10_000,
    firstBillMonth: null,
  });
  expect(await family.invoices()).toEqual(BOTH_PAID);

  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual(BOTH_PAID);
  await family.liveTo('2027-03-01');
  expect(await family.invoices()).toHaveLength(4);
  expect((await family.books()).credit).toBe(0);
});

test('two payments at once issue the month once, with its sibling discount', async () => {
  const family = await importedFamily();
  await family.manager.put(`/branches/${family.branch.id}/pricing`, {
    siblingPercent: 10,
  });
  await Promise.all([family.pay(200_000), family.pay(58_000)]);
  expect(await family.invoices()).toEqual([
    '2027-02 김민준 150000 0',
    '2027-02 김서연 108000 0',
  ]);
  expect((await family.books()).credit).toBe(0);
});

test.each([
  [270_000, ['Tuition paid']],
  [
    100_000,
    ['Tuition is due', 'Tuition is due', 'Part of the tuition is paid'],
  ],
])('after paying %i, the family is told %j', async (amount, titles) => {
  const family = await importedFamily();
  const parent = await signUpThrough(
    academy,
    await family.inviteFamily(family.familyId, family.phone),
  );
  await family.pay(amount);
  expect(await noticeTitles(parent)).toEqual(titles);
});

test('a child who leaves before that month is owed it back', async () => {
  const family = await importedFamily();
  await family.pay(270_000);
  await family.manager.post(`${family.minjun}/cancel`, {});
  const { settled } = await family.books();
  expect(settled.map(each => [each.childName, each.refundOwed])).toEqual([
    ['김민준', 150_000],
    ['김서연', 0],
  ]);
});

test('that month follows a change of class, its undoing and a leave', async () => {
  const family = await importedFamily();
  const { manager, minjun, books } = family;
  await family.pay(270_000);
  await manager.post(`${minjun}/move`, {
    classId: family.saturday.id,
    firstDay: '2027-02-01',
  });
  expect((await books()).credit).toBe(30_000);
  await manager.post(`${minjun}/move/undo`, {});
  expect(await family.invoices()).toEqual(BOTH_PAID);
  await manager.post(`${minjun}/leaves`, {
    firstMonth: '2027-02',
    lastMonth: '2027-02',
  });
  expect((await books()).credit).toBe(150_000);
});

test('a deposit pays ahead only by her own choice, and not once the family has left', async () => {
  for (const leaves of [false, true]) {
    const family = await importedFamily();
    const { familyId } = family;
    const statement = await family.match(
      statementOf('01-20 10:00:00,이지영,270000'),
    );
    expect(resultsOf(statement)).toEqual(['이지영 choose amount']);
    expect(await family.likely(statement, '이지영')).toMatchObject([
      { billed: false, firstBillMonth: '2027-02', likeliest: false },
    ]);
    await family.decide(statement, '이지영', 'chosen', { familyId });
    expect(await family.invoices()).toEqual([]);

    if (leaves)
      for (const { id } of await academy.sql`
        select e.id from enrollments e join children ch on ch.id = child_id where family_id = ${familyId}`)
        await family.manager.post(`/enrollments/${id}/cancel`, {});
    const { body } = await family.book(statement);
    expect(body).toMatchObject(
      leaves
        ? { message: expect.stringContaining('김민준, 김서연') }
        : { booked: 1 },
    );
    expect(await family.invoices()).toEqual(leaves ? [] : BOTH_PAID);
  }
});
