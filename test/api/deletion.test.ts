import { familiesApi, shownDeletion } from '@hoopbell/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { familyWithBooks } from '../support/books';
import { familyAtDesk } from '../support/desk';
import { tablesHolding } from '../support/erasure';
import { addFamily } from '../support/family';
import { mark, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { addShuttleClass, atTime, fact, started } from '../support/shuttle';

const academy = await sharedAcademy();

const deleteAccount = (parent, quote?) =>
  parent.post('/me/deletion', {
    password: parent.password,
    shown: quote && shownDeletion(quote),
  });
const quoteFor = async (parent, path = '/me/deletion') =>
  familiesApi.accountDeletion.output.parse((await parent.get(path)).body);
const noticesOf = async account => (await account.get('/notices')).body.items;

/** Enrolls a child without paying, and marks them present today. */
async function attendUnpaid({ parent, child, academyClass, coach }) {
  const { invoice } = (
    await parent.post('/enrollments', {
      childId: child.id,
      classId: academyClass.id,
      startMonth: '2027-01',
    })
  ).body;
  await save(coach, await academy.sessionOf(academyClass, '2027-01-21'), [
    mark(child, 'present'),
  ]);
  return invoice;
}

async function addDebtor(people = {}) {
  const family = await addFamily(academy, people);
  const coach = await academy.addAdmin(family.branch);
  return {
    ...family,
    coach,
    invoice: await attendUnpaid({ ...family, coach }),
  };
}

test("a deleted account's debt is stated, told and kept, and each name goes as its debt is settled", async () => {
  const family = await addDebtor({
    parent: { name: 'Gone parent' },
    child: { name: 'Owing elder' },
  });
  const { branch, parent, coach, invoice } = family;
  const younger = await academy.addChild(parent, { name: 'Owing younger' });
  const second = await attendUnpaid({ ...family, child: younger });
  await academy.addChild(parent, { name: 'Gone sibling' });
  const record = () =>
    coach.get(`/branches/${branch.id}/families/${parent.id}`);

  const quote = await quoteFor(parent);
  expect(quote.owed).toMatchObject([
    { childName: 'Owing elder', classTitle: 'Tigers', amount: 160_000 },
    { childName: 'Owing younger', month: '2027-01', amount: 160_000 },
  ]);
  expect((await deleteAccount(parent, quote)).status).toBe(204);
  await academy.runJobs();

  expect(await tablesHolding(academy, 'gone (parent|sibling)')).toEqual([]);
  expect(await noticesOf(coach)).toMatchObject([
    { title: 'Owing younger left owing ₩160,000' },
    { link: { to: 'paymentStatus', invoiceId: invoice.id } },
  ]);
  expect(
    (await coach.get(`/invoices/${invoice.id}/ledger`)).body,
  ).toMatchObject({
    status: 'unpaid',
    childName: 'Owing elder',
    parentPhone: parent.phone,
  });
  expect(
    (await coach.get(`/branches/${branch.id}/families?group=owing`)).body.items,
  ).toMatchObject([{ phone: parent.phone, deleted: true, owed: 320_000 }]);

  await coach.post(`/invoices/${invoice.id}/manual-payment`, {
    method: 'cash',
  });
  expect(await tablesHolding(academy, 'owing elder')).toEqual([]);
  expect((await record()).body).toMatchObject({
    phone: parent.phone,
    owed: [{ childName: 'Owing younger' }],
  });

  await coach.post(`/invoices/${second.id}/write-offs`, {
    reason: 'Owing younger moved abroad',
  });
  expect(await tablesHolding(academy, `owing younger|${parent.phone}`)).toEqual(
    [],
  );
  expect((await record()).status).toBe(404);
});

test('the sweep erases a settled debtor whom a crash left behind', async () => {
  const { parent, invoice } = await addDebtor({
    child: { name: 'Left behind' },
  });
  await deleteAccount(parent);
  await academy.sql`delete from attendance where child_id in (select id from children where family_id = ${parent.id})`;
  await academy.sql`update invoices set status = 'void' where id = ${invoice.id}`;
  await academy.runJobs();
  expect(await tablesHolding(academy, `left behind|${parent.phone}`)).toEqual(
    [],
  );
});

test('a branch that is owed nothing keeps no number', async () => {
  const { parent, join } = await addDebtor();
  const mapo = await academy.addBranch({ name: 'Mapo' });
  const coach = await academy.addAdmin(mapo);
  await join('2027-01', await academy.addClass(mapo, { weekday: 6 }));
  await deleteAccount(parent);

  const families = `/branches/${mapo.id}/families`;
  expect((await coach.get(`${families}/${parent.id}`)).status).toBe(404);
  for (const group of ['enrolled', 'owing', 'former'])
    expect((await coach.get(`${families}?group=${group}`)).body.items).toEqual(
      [],
    );
});

test('a reported transfer does not stop a deletion, and stays for staff to answer', async () => {
  const { branch, parent, coach, invoice } = await addDebtor();
  await academy.sql`update branches set bank_name = 'Shinhan', bank_account = '110', bank_holder = 'HoopBell' where id = ${branch.id}`;
  await parent.put(`/invoices/${invoice.id}/transfer-claim`);
  expect((await quoteFor(parent)).unconfirmed).toMatchObject([
    { amount: 160_000 },
  ]);
  expect((await deleteAccount(parent)).status).toBe(204);
  expect(
    (await coach.get(`/invoices/${invoice.id}/ledger`)).body,
  ).toMatchObject({
    status: 'unpaid',
    claimOpen: true,
  });
});

test.each(['found', 'missing'])(
  'a transfer for a seat that goes keeps the name and number only until it is settled as %s',
  async outcome => {
    const family = await familyAtDesk(academy, { name: `Sender ${outcome}` });
    const { parent, child } = family;
    await family.report();
    expect((await deleteAccount(parent)).status).toBe(204);

    const payment = outcome === 'found' && (await family.transfer());
    expect(await family.ledger()).toMatchObject({
      status: 'void',
      childName: child.name,
      parentPhone: parent.phone,
    });
    await (payment ? family.refund(payment, 160_000) : family.reject());
    expect(
      await tablesHolding(academy, `${child.name}|${parent.phone}`),
    ).toEqual([]);
  },
);

test("a deleted account's refund keeps that child's name and the number until it is recorded", async () => {
  const family = await familyWithBooks(academy, {
    name: 'Refunded child',
    startMonth: '2027-02',
  });
  const { parent, child, coach, invoice } = family;
  await academy.addChild(parent, { name: 'Idle sibling' });
  await family.transfer();
  await deleteAccount(parent);
  await academy.runJobs();

  expect(await family.ledger()).toMatchObject({
    refundOwed: 160_000,
    childName: child.name,
    parentPhone: parent.phone,
  });
  expect(await tablesHolding(academy, 'idle sibling')).toEqual([]);
  await coach.post(`/invoices/${invoice.id}/refunds`, {
    reason: `To the mother of ${child.name}`,
  });
  expect(await tablesHolding(academy, `${child.name}|${parent.phone}`)).toEqual(
    [],
  );
});

test("a deleted account's credit keeps them until the last of it has gone back", async () => {
  const family = await familyWithBooks(academy, { name: 'Credited child' });
  const { parent, child, coach, branch } = family;
  await family.send(190_000);
  await family.skipTo('2027-01-29');
  await deleteAccount(parent);
  const giveBack = amount =>
    coach.post(`${family.booksPath}/refunds`, { amount, reason: 'Left' });

  await giveBack(10_000);
  expect(
    (await coach.get(`/branches/${branch.id}/credits`)).body.items,
  ).toMatchObject([{ childNames: [child.name], amount: 20_000 }]);
  expect(await family.books()).toMatchObject({
    name: child.name,
    phone: parent.phone,
  });
  await giveBack(20_000);
  expect(await tablesHolding(academy, `${child.name}|${parent.phone}`)).toEqual(
    [],
  );
});

test('a reported transfer does not stop the deletion of a child', async () => {
  const { parent, child, report, ledger } = await familyAtDesk(academy);
  await report();
  expect((await parent.delete(`/children/${child.id}`)).status).toBe(204);
  expect(await ledger()).toMatchObject({ status: 'void', claimOpen: true });
});

test('a charge whose reply was lost is settled, and does not stop a deletion', async () => {
  const { parent, pay, ledger } = await familyAtDesk(academy);
  expect((await pay('test_lost_reply')).body.code).toBe('payment_checking');
  expect((await deleteAccount(parent)).status).toBe(204);
  expect((await ledger()).status).toBe('paid');
});

test('a deletion is refused if its debt is not the one shown, and auto-pay runs on', async () => {
  const family = await addFamily(academy);
  const { branch, parent, join, standing } = family;
  const paid = await join(
    '2027-02',
    await academy.addClass(branch, { weekday: 6 }),
  );
  const quote = await quoteFor(parent);
  expect(quote).toMatchObject({
    autopay: true,
    owed: [],
    refundDue: [{ month: '2027-02', amount: 160_000 }],
  });
  await attendUnpaid({ ...family, coach: await academy.addAdmin(branch) });
  expect((await deleteAccount(parent, quote)).body.code).toBe(
    'deletion_changed',
  );
  expect(await standing(paid)).toMatchObject({
    status: 'active',
    subscription: 'active',
  });
});

test("a deleted child's debt is stated, told, and can still be paid", async () => {
  const { branch, parent, child, coach, invoice } = await addDebtor();
  const quote = await quoteFor(parent, `/children/${child.id}/deletion`);
  const remove = seen =>
    parent.delete(`/children/${child.id}`, { shown: shownDeletion(seen) });

  expect(quote.owed).toMatchObject([{ amount: 160_000 }]);
  expect((await remove({ ...quote, owed: [] })).body.code).toBe(
    'deletion_changed',
  );
  expect((await remove(quote)).status).toBe(204);
  expect(await noticesOf(coach)).toMatchObject([
    { title: 'Minjun left owing ₩160,000' },
  ]);
  expect(
    (await coach.get(`/branches/${branch.id}/families?group=owing`)).body.items,
  ).toMatchObject([{ childNames: ['Minjun'] }]);
  expect(
    (await parent.post(`/invoices/${invoice.id}/pay`, { cardToken: 'test_ok' }))
      .body.payment.status,
  ).toBe('succeeded');
});

test("a branch's last administrator is told so, even if a colleague has only just left", async () => {
  const branch = await academy.addBranch();
  const [first, second] = [
    await academy.addAdmin(branch),
    await academy.addAdmin(branch),
  ];
  const earlier = await quoteFor(second);
  expect(earlier.lastAdminOf).toBeNull();
  await deleteAccount(first);
  expect((await deleteAccount(second, earlier)).body.code).toBe(
    'deletion_changed',
  );
  const quote = await quoteFor(second);
  expect(quote.lastAdminOf).toBe('Gangnam');
  expect((await deleteAccount(second, quote)).status).toBe(204);
});

test('a deletion that waits for a branch holds no lock that comes after it', async () => {
  const { branch, parent, child } = await addDebtor();
  await academy.insert('chatMessages', {
    branchId: branch.id,
    authorId: parent.id,
    body: 'Hello',
    createdAt: academy.context.clock.now(),
  });
  let deletion;
  await academy.db.transaction().execute(async trx => {
    await sql`select from branches where id = ${branch.id} for no key update`.execute(
      trx,
    );
    deletion = deleteAccount(parent);
    await expect
      .poll(
        () =>
          academy.sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        { timeout: 10_000 },
      )
      .toHaveLength(1);
    await sql`select from parents p, children ch, enrollments e
      where p.id = ${parent.id} and ch.id = ${child.id} and e.child_id = ch.id
      for no key update nowait`.execute(trx);
  });
  expect((await deletion).status).toBe(204);
});

test('a deletion waits until the van has brought the child home', async () => {
  const it = await addShuttleClass(academy, ['Aram']);
  const [aram] = it.children;
  await it.giveRide(aram);
  async function after(time, direction, ...events) {
    await academy.setClock(atTime(time));
    for (const person of [it.coach, aram.parent]) await person.signIn();
    await it.send(await it.run(direction), ...events);
    const { status, body } = await deleteAccount(aram.parent);
    return body?.code ?? status;
  }
  const boards = time => [started(time), fact(time, 'boarded', aram)];

  expect(await after('15:50', 'to_class', ...boards('15:50'))).toBe(
    'child_not_home',
  );
  expect(await after('15:58', 'to_class', fact('15:58', 'got_off', aram))).toBe(
    'child_not_home',
  );
  expect(await after('17:05', 'home', ...boards('17:05'))).toBe(
    'child_not_home',
  );
  expect(await after('17:20', 'home', fact('17:20', 'got_off', aram))).toBe(
    204,
  );
});
