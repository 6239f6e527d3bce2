import { expect, test } from 'vitest';
import { expectBalancedBooks } from '../support/books';
import { managedBranch } from '../support/classes';
import { addGuardian } from '../support/guardians';
import { sharedAcademy } from '../support/sharedAcademy';
import { familyInTerm } from '../support/term';

const academy = await sharedAcademy();

const cancel = ({ coach }, { id }, fields = {}) =>
  coach.post(`/sessions/${id}/cancel`, {
    reason: 'Snow',
    credit: true,
    ...fields,
  });

/** A child's invoices, as lines like "2027-01 120000 paid". */
async function invoicesOf(child) {
  await child.parent.signIn();
  const { items } = (await child.parent.get('/invoices')).body;
  return items
    .map(({ month, amount, balance }) => `${month} ${amount} owes ${balance}`)
    .sort();
}

test("a lesson's share lowers an unpaid month, becomes credit on a paid one, and goes when it is restored", async () => {
  const it = await managedBranch(academy);
  const paid = await it.join('Chaerin', '2027-01', 'once');
  const unpaid = await it.join('Dohyun', '2027-01');
  const grandmother = await addGuardian(academy, paid.parent, 'view');
  const session = await it.on('2027-01-28');
  await it.addGuest(session);

  const impact = (
    await it.coach.get(`/sessions/${session.id}/cancel-impact?credit=true`)
  ).body;
  const shares = ['Chaerin', 'Dohyun'].map(childName => ({
    childName,
    month: '2027-01',
    amount: 40_000,
  }));
  expect(impact.creditsGiven).toEqual(shares);
  await Promise.all(
    [1, 2].map(() => cancel(it, session, { shownImpact: impact.digest })),
  );
  expect((await cancel(it, session, { credit: false })).body.code).toBe(
    'cancelled_otherwise',
  );
  expect(await invoicesOf(unpaid)).toEqual(['2027-01 120000 owes 120000']);
  expect((await it.told(paid, 'session_cancelled'))[0]).toContain(
    'credited ₩40,000',
  );
  expect(await it.told({ parent: grandmother }, 'session_cancelled')).toEqual([
    'Tigers · Thu 28 Jan 16:00 · Snow',
  ]);

  await unpaid.parent.post(`/invoices/${unpaid.invoice.id}/pay`, {
    cardToken: 'test_ok',
  });
  await it.travelTo('2027-02-01T09:00');
  await academy.runJobs();
  expect(await invoicesOf(paid)).toEqual([
    '2027-01 120000 owes 0',
    '2027-02 160000 owes 120000',
  ]);

  const undoing = (await it.coach.get(`/sessions/${session.id}/restore-impact`))
    .body;
  expect(undoing.creditsTakenBack).toEqual(shares);
  await it.coach.post(`/sessions/${session.id}/restore`, {
    shownImpact: undoing.digest,
  });
  expect(await invoicesOf(paid)).toEqual([
    '2027-01 160000 owes 0',
    '2027-02 160000 owes 160000',
  ]);
  expect((await invoicesOf(unpaid))[0]).toBe('2027-01 160000 owes 40000');
  expect((await it.told(paid, 'session_restored'))[0]).toContain(
    '₩40,000 is taken back',
  );
  await expectBalancedBooks(academy);
});

test('a month that is billed later takes the share before auto-pay charges it', async () => {
  const it = await managedBranch(academy);
  const child = await it.join('Chaerin', '2027-01', 'autopay');
  await cancel(it, await it.on('2027-02-04'));
  await cancel(it, await it.on('2027-02-11'), { credit: false });
  expect(
    (await it.told(child, 'session_cancelled')).map(
      body => body.split('\n')[1],
    ),
  ).toEqual([
    'You are credited about ₩40,000 towards tuition.',
    'Tuition stays the same.',
  ]);

  await it.travelTo('2027-02-01T12:00');
  await academy.runJobs();
  expect((await invoicesOf(child))[1]).toBe('2027-02 120000 owes 0');
  expect((await academy.charges()).at(-1).amount).toBe(120_000);
  await expectBalancedBooks(academy);
});

test('the credit goes when a new timetable puts the lesson back on, and returns with the old one', async () => {
  const it = await managedBranch(academy);
  const child = await it.join('Chaerin', '2027-01');
  await cancel(it, await it.on('2027-01-28'));
  await it.edit({ weekday: 5 });
  expect(await invoicesOf(child)).toEqual(['2027-01 160000 owes 160000']);
  await it.edit({ weekday: 4 });
  expect(await invoicesOf(child)).toEqual(['2027-01 120000 owes 120000']);
  await expectBalancedBooks(academy);
});

test("a child who changes class trades the old class's shares for the new one's, until that is undone", async () => {
  const family = await familyInTerm(academy);
  await cancel(
    family,
    await academy.sessionOf(family.academyClass, '2027-01-28'),
  );
  await cancel(family, await academy.sessionOf(family.bears, '2027-01-30'));
  expect(await family.credit()).toBe(40_000);

  await family.move('2027-01-25');
  expect(await family.credit()).toBe(32_000);
  expect(await family.notices()).toContain('invoice_adjusted');
  await family.undoMove(family.parent);
  expect(await family.credit()).toBe(40_000);
  await family.move('2027-02-01');
  expect(await family.credit()).toBe(40_000);
  await expectBalancedBooks(academy);
});

test('a child who leaves first has the share back once: as credit, and not in the refund too', async () => {
  await academy.setClock('2027-01-07T09:00:00+09:00');
  const family = await familyInTerm(academy);
  await cancel(
    family,
    await academy.sessionOf(family.academyClass, '2027-01-28'),
  );
  await family.skipTo('2027-01-08');
  await family.cancel();
  // Two of the three lessons that ₩120,000 paid for, less a tenth of that.
  expect(await family.ledger()).toMatchObject({
    refundOwed: 68_000,
    credit: 40_000,
  });

  expect((await family.adjust(-10_000)).body.code).toBe(
    'change_refund_instead',
  );
  await expectBalancedBooks(academy);
});

test('calling a leave off credits a lesson that was cancelled meanwhile', async () => {
  const family = await familyInTerm(academy);
  const leave = (await family.leave('2027-01')).body;
  await cancel(
    family,
    await academy.sessionOf(family.academyClass, '2027-01-28'),
  );
  await family.comeBack(leave, '2027-01');
  expect(await family.credit()).toBe(40_000);
  await expectBalancedBooks(academy);
});

test('holidays are only offered, close together or not at all, and are credited even months ahead', async () => {
  const it = await managedBranch(academy);
  const child = await it.join('Chaerin', '2027-01', 'once');
  const path = `/branches/${it.branch.id}`;
  const holidays = async () =>
    (await it.coach.get(`${path}/holidays`)).body.items;
  const closed = async () =>
    (await holidays()).filter(each => each.closure).map(each => each.name);
  const close = (...firstDays) =>
    it.coach.post(`${path}/holiday-closures`, { firstDays, credit: true });
  await academy.runJobs();
  expect((await holidays())[0]).toEqual({
    name: 'Seollal',
    firstDay: '2027-02-06',
    lastDay: '2027-02-09',
    lessons: 0,
    closure: null,
  });

  expect((await close('2027-02-06', '2027-02-10')).body.code).toBe(
    'not_a_holiday',
  );
  expect(await closed()).toEqual([]);
  const [seollal] = (await close('2027-05-13', '2027-02-06')).body.items;
  expect(await academy.sentTo(child.parent.phone)).toEqual([
    expect.stringMatching(/Seollal.*Buddha's Birthday\nEach lesson's share/s),
  ]);
  expect((await close('2027-03-01', '2027-05-13')).body.code).toBe(
    'closure_overlaps',
  );
  await it.coach.delete(`/closures/${seollal.id}`);
  expect(await closed()).toEqual(["Buddha's Birthday"]);

  await it.travelTo('2027-05-01T09:00');
  await academy.runJobs();
  expect((await invoicesOf(child)).at(-1)).toBe('2027-05 120000 owes 120000');
});

test("a lesson's share follows a corrected fee, and leaves out an extra", async () => {
  const it = await managedBranch(academy);
  const child = await it.join('Dohyun', '2027-01');
  for (const amount of [-40_000, 30_000])
    await it.coach.post(`/invoices/${child.invoice.id}/adjustments`, {
      amount,
      reason: amount < 0 ? 'Agreed' : 'Uniform',
    });
  await cancel(it, await it.on('2027-01-28'));
  expect(await invoicesOf(child)).toEqual(['2027-01 120000 owes 120000']);
});
