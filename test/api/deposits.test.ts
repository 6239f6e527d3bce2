import { DAY, totalOf } from '@hoopbell/domain';
import { afterEach, expect, test } from 'vitest';
import { expectBalancedBooks, familyWithBooks } from '../support/books';
import {
  addSampleBooks,
  bankDeskOf,
  resultsOf,
  statementOf,
} from '../support/deposits';
import { tablesHolding } from '../support/erasure';
import { sharedAcademy } from '../support/sharedAcademy';
import { sampleSheet } from '../support/sheets';

const academy = await sharedAcademy();
afterEach(() => expectBalancedBooks(academy));

const SAMPLE = sampleSheet('statement-b-cp949.csv');
const STATED = [
  '이지영 matched',
  '오다은1월 matched',
  '이하윤 choose namesakes',
  '윤태호 choose amount',
  '박지호농구 matched',
  '(주)가온 unknown',
];

const paymentsAt = branch => academy.sql`
  select ch.name, p.amount, p.paid_on, i.status from payments p join invoices i on i.id = p.invoice_id
    join enrollments e on e.id = i.enrollment_id join children ch on ch.id = e.child_id join classes c on c.id = e.class_id
  where c.branch_id = ${branch.id} and p.status = 'succeeded' order by p.paid_on, ch.name collate "C", p.amount`;

/** A family that owes ₩160,000, at a branch that shares its account with none but those given the same number. */
async function owingFamily(name = '김민준', bankAccount = null) {
  const branch = await academy.addBranch(
    bankAccount
      ? { bankAccount, bankName: 'Shinhan', bankHolder: 'HoopBell' }
      : {},
  );
  const family = await familyWithBooks(academy, { at: { branch }, name });
  return Object.assign(family, { bank: bankDeskOf(family.coach, branch) });
}

test('the four sample statements give their stated results, and are one set of deposits', async () => {
  await academy.setClock('2027-01-07T10:00:00+09:00');
  const desk = await addSampleBooks(academy);
  const locked = sampleSheet('statement-d-locked.xlsx');
  expect((await desk.send(locked)).body.code).toBe('file_locked');
  const statements = [
    await desk.match(SAMPLE),
    await desk.match(sampleSheet('statement-a.xls')),
    await desk.match(sampleSheet('statement-c-html.xls')),
    (await desk.send(locked, '', { 'x-file-password': '000101' })).body,
  ];
  for (const statement of statements)
    expect(resultsOf(statement).sort()).toEqual(STATED.toSorted());
  expect(
    statements[0].rows.map(row => [
      row.line,
      row.amount,
      row.invoiceIds.length,
    ]),
  ).toEqual([
    [2, 270_000, 2],
    [3, 120_000, 1],
    [5, 150_000, 0],
    [6, 100_000, 0],
    [7, 270_000, 2],
    [8, 55_000, 0],
  ]);
  expect(statements[0].rows[3]).toMatchObject({
    childNames: ['윤건우'],
    difference: -50_000,
  });
  expect(await paymentsAt(desk.branch)).toEqual([]);
  expect(await tablesHolding(academy, '관리사무소|480000|2270000')).toEqual([]);

  const colleague = bankDeskOf(
    await academy.addAdmin(desk.branch),
    desk.branch,
  );
  const answers = await Promise.all(
    statements.map((statement, at) =>
      (at % 2 ? colleague : desk).book(statement),
    ),
  );
  expect(answers.map(answer => answer.body.booked).sort()).toEqual([
    0, 0, 0, 3,
  ]);
  expect(
    (await paymentsAt(desk.branch)).map(each => Object.values(each).join(' ')),
  ).toEqual([
    '김민준 150000 2027-01-02 paid',
    '김서연 120000 2027-01-02 paid',
    '오다은 120000 2027-01-02 paid',
    '박지호 120000 2027-01-04 paid',
    '박지호 150000 2027-01-04 paid',
  ]);
  expect(resultsOf(await desk.match(SAMPLE))).toEqual(
    STATED.map(row => row.replace('matched', 'booked')),
  );
});

test('she chooses the rest, books them and undoes it all', async () => {
  const desk = await addSampleBooks(academy);
  const statement = await desk.match(SAMPLE);
  const namesakes = await desk.likely(statement, '이하윤');
  expect(
    namesakes
      .map(each => `${each.name} ${each.phoneEnd} ${each.likeliest}`)
      .sort(),
  ).toEqual(['이도현 2003 false', '최유진 2002 false']);
  const [short] = await desk.likely(statement, '윤태호');
  expect(short).toMatchObject({
    children: [{ name: '윤건우', grade: 4 }],
    likeliest: true,
  });

  expect(
    (
      await desk.decide(statement, '윤태호', 'chosen', {
        familyId: short.id,
        shownOwed: 1,
      })
    ).body.code,
  ).toBe('amount_changed');
  await desk.decide(statement, '윤태호', 'chosen', { familyId: short.id });
  await desk.decide(statement, '이하윤', 'chosen', {
    familyId: namesakes[0].id,
  });
  await desk.decide(statement, '오다은1월', 'held');
  const { body: decided } = await desk.decide(statement, '(주)가온', 'aside');
  expect(
    (await desk.book(statement, { shown: statement.digest })).body.code,
  ).toBe('statement_changed');
  expect((await desk.book(statement, { shown: decided.digest })).body).toEqual({
    booked: 4,
  });
  const { body: booked } = await desk.manager.get(
    `/statements/${statement.id}`,
  );
  for (const { rows } of [decided, booked])
    expect([rows[2].childNames, rows[3].childNames]).toEqual([
      [`이하윤 (${namesakes[0].name})`],
      ['윤건우'],
    ]);
  expect(await paymentsAt(desk.branch)).toContainEqual({
    name: '윤건우',
    amount: 100_000,
    paidOn: '2027-01-03',
    status: 'unpaid',
  });
  expect(
    (await desk.manager.get(`/branches/${desk.branch.id}/statements`)).body
      .items,
  ).toMatchObject([{ firstDay: '2027-01-02', deposits: 6, open: 1 }]);
  expect((await desk.decide(statement, '이지영', 'aside')).body.code).toBe(
    'deposit_booked',
  );
  expect(
    (await desk.manager.delete(`/statements/${statement.id}`)).body.code,
  ).toBe('statement_booked');

  const undone = await desk.manager.post(`/statements/${statement.id}/undo`, {
    reason: 'Wrong file',
    shownAmount: 790_000,
  });
  expect(resultsOf(undone.body)).toEqual(resultsOf(decided));
  expect(await paymentsAt(desk.branch)).toEqual([]);
  const logged =
    await academy.sql`select action from audit_entries where branch_id = ${desk.branch.id}`;
  expect(logged.map(entry => entry.action)).toEqual(
    expect.arrayContaining([
      'deposit.matched',
      'deposit.setAside',
      'deposits.booked',
      'payment.recorded',
      'deposits.undone',
    ]),
  );
  await desk.manager.delete(`/statements/${statement.id}`);
  expect(
    await academy.sql`select id from deposits where branch_id = ${desk.branch.id}`,
  ).toEqual([]);
});

test('booking confirms a reported transfer and the seat, and tells the family; an undone one is asked about', async () => {
  const family = await owingFamily();
  const { senderName } = (await family.report()).body;
  const statement = await family.bank.match(
    statementOf(`01-21 15:50:00,${senderName},160000`),
  );
  await family.bank.book(statement);
  expect(await family.ledger()).toMatchObject({
    status: 'paid',
    claimOpen: false,
  });
  expect(await family.seat()).toBe('active');
  expect(await family.notices()).toContain('payment_received');

  await family.undo('payments', {
    id: (await family.bank.reread(statement)).rows[0].paymentId,
  });
  expect((await family.ledger()).claimOpen).toBe(true);
  expect(resultsOf(await family.bank.reread(statement))).toEqual([
    `${senderName} choose undone`,
  ]);
  await family.bank.decide(statement, senderName, 'chosen', {
    familyId: family.parent.id,
  });
  expect((await family.bank.book(statement)).body).toEqual({ booked: 1 });
});

test('an overlapping file books only what is new, and two deposits that look alike are both kept', async () => {
  const family = await owingFamily();
  await family.addSibling({ name: '김서연', monthlyFee: 160_000 });
  const row = '01-20,김민준,160000';
  await family.bank.book(await family.bank.match(statementOf(row)));
  const [overlapping] = await Promise.all(
    [1, 2].map(() => family.bank.match(statementOf(row, row, row))),
  );
  expect(resultsOf(overlapping).sort()).toEqual([
    '김민준 booked',
    '김민준 choose amount',
    '김민준 matched',
  ]);
  expect(
    await academy.sql`select id from deposits where branch_id = ${family.branch.id}`,
  ).toHaveLength(3);
  await family.bank.book(overlapping);
  expect(totalOf(await paymentsAt(family.branch))).toBe(320_000);
});

test('a transfer recorded by hand, even after the upload, is linked and not doubled', async () => {
  const family = await owingFamily();
  const { invoice } = await family.addSibling({
    name: '김서연',
    monthlyFee: 160_000,
  });
  const statement = await family.bank.match(
    statementOf('01-19 09:00:00,김민준,160000'),
  );
  await family.transfer();
  expect((await family.bank.book(statement)).body).toEqual({ booked: 0 });
  expect((await family.bank.reread(statement)).rows).toMatchObject([
    { result: 'booked', bookedBy: 'hand', invoiceIds: [family.invoice.id] },
  ]);

  await family.bank.decide(statement, '김민준', 'held');
  const { body } = await family.bank.decide(statement, '김민준', 'chosen', {
    familyId: family.parent.id,
  });
  expect(body.rows).toMatchObject([
    { result: 'matched', invoiceIds: [invoice.id] },
  ]);
});

test('of a transfer that was recorded in part, only the rest is booked, and its sender is remembered', async () => {
  const family = await owingFamily();
  await family.addSibling({ name: '김서연' });
  const payment = await family.transfer();
  const statement = await family.bank.match(
    statementOf('01-20 09:00:00,박순자1월,310000'),
  );
  expect(
    await family.bank.likely(statement, '박순자1월', 'ㄱㅅㅇ'),
  ).toMatchObject([{ recorded: [{ id: payment.id }] }]);
  await family.bank.decide(statement, '박순자1월', 'chosen', {
    familyId: family.parent.id,
    recordedIds: [payment.id],
  });
  await family.bank.book(statement);
  expect(totalOf(await paymentsAt(family.branch))).toBe(310_000);
  expect(await family.credit()).toBe(10_000);

  await family.adjust(40_000);
  expect(
    resultsOf(
      await family.bank.match(statementOf('01-21 09:00:00,박순자,30000')),
    ),
  ).toEqual(['박순자 matched']);
});

test('branches on one account ask about a name that both have, and only one can book it', async () => {
  const [here, there] = [
    await owingFamily('김민준', '111-22-333444'),
    await owingFamily('김민준', '11122333444'),
  ];
  const file = statementOf('01-20 09:00:00,김민준,160000');
  const [ours, theirs] = [
    await here.bank.match(file),
    await there.bank.match(file),
  ];
  expect(resultsOf(ours)).toEqual(['김민준 choose other_branch']);
  expect(await here.bank.likely(ours, '김민준')).toHaveLength(1);
  expect(
    (
      await here.bank.decide(ours, '김민준', 'chosen', {
        familyId: there.parent.id,
      })
    ).status,
  ).toBe(404);
  await here.bank.decide(ours, '김민준', 'chosen', {
    familyId: here.parent.id,
  });
  await there.bank.decide(theirs, '김민준', 'chosen', {
    familyId: there.parent.id,
  });
  const answers = await Promise.all([
    here.bank.book(ours),
    there.bank.book(theirs),
  ]);
  expect(answers.map(answer => answer.body.booked).sort()).toEqual([0, 1]);
});

test('a deleted account leaves no sender behind, its deposit stays booked, and old statements go', async () => {
  const family = await owingFamily('제갈단비');
  const booked = '01-20 09:00:00,제갈단비,160000';
  await family.bank.book(
    await family.bank.match(
      statementOf(
        booked,
        '01-20 10:00:00,제갈단비 유니폼,30000',
        '01-20 11:00:00,낯선사람,500',
      ),
    ),
  );
  await family.parent.post('/me/deletion', {
    password: family.parent.password,
  });
  await family.coach.post(`/invoices/${family.invoice.id}/refunds`, {
    reason: 'Left',
  });
  expect(await tablesHolding(academy, '제갈단비')).toEqual([]);
  expect(resultsOf(await family.bank.match(statementOf(booked)))).toEqual([
    'booked',
  ]);

  await academy.advance(91 * DAY);
  await academy.runJobs();
  expect(
    await academy.sql`select amount from deposits where branch_id = ${family.branch.id}`,
  ).toEqual([{ amount: 160_000 }]);
});
