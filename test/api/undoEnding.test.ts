import { afterEach, describe, expect, test } from 'vitest';
import { expectBalancedBooks, familyWithBooks } from '../support/books';
import { addSampleBranch, csvOf } from '../support/imports';
import { sharedAcademy } from '../support/sharedAcademy';
import { fact, leg, riderStates, started } from '../support/shuttle';
import { addWaiter, expectSoundSeats, familyInTerm } from '../support/term';

const academy = await sharedAcademy();
afterEach(async () => {
  await expectBalancedBooks(academy);
  await expectSoundSeats(academy);
});

const pathOf = ({ enrollment }) => `/enrollments/${enrollment.id}`;
const undo = family => family.coach.post(`${pathOf(family)}/cancel/undo`, {});

/** Minjun's January is paid, and one of February's four Thursdays has passed. */
async function inFebruary(before = async _family => undefined) {
  const family = await familyInTerm(academy, { autopay: false });
  await before(family);
  await family.liveTo('2027-02-05');
  return Object.assign(family, { february: (await family.latestInvoice()).id });
}

async function standing(family) {
  const { coach, branch } = family;
  const { waiting, classes } = (
    await coach.get(`/branches/${branch.id}/payment-status`)
  ).body;
  return {
    waiting,
    classes,
    invoices: await family.list('/invoices'),
    credit: await family.credit(),
    enrollment: (await coach.get(pathOf(family))).body,
    days: await family.days('2027-02'),
  };
}

describe('undoing an ending leaves all as it was', () => {
  test.each([
    ['unpaid', () => undefined],
    ['paid', family => family.transfer(family.february)],
    ['part paid', family => family.send(90_000, family.february)],
    ['overpaid', family => family.send(200_000, family.february)],
    [
      'with an extra and a refund of its own',
      async family => {
        await family.adjust(30_000, family.february, 'Uniform');
        await family.refund(await family.transfer(family.february), 10_000);
      },
    ],
    [
      'with an end month set',
      family =>
        family.coach.put(`${pathOf(family)}/end-month`, {
          endMonth: '2027-03',
        }),
    ],
  ])('a month under way, %s', async (_how, arrange) => {
    const family = await inFebruary();
    await arrange(family);
    const before = await standing(family);
    for (const ender of [family.coach, family.parent]) {
      expect((await family.cancel(ender)).status).toBe(200);
      expect(await standing(family)).not.toEqual(before);
      expect((await undo(family)).status).toBe(204);
      expect(await standing(family)).toEqual(before);
    }
  });

  test.each([0, 50_000, 160_000])(
    "a month that has not met, with %i paid and a sister's late discount",
    async paid => {
      const family = await familyInTerm(academy, { autopay: false });
      await family.setPrices({ siblingPercent: 10 });
      await family.transfer((await family.addSibling()).invoice.id);
      await family.liveTo('2027-02-01');
      const february = (await family.list('/invoices')).find(
        each => each.month === '2027-02' && each.childName === 'Minjun',
      );
      if (paid) await family.send(paid, february.id);
      const before = await standing(family);
      await family.cancel(family.coach);
      await undo(family);
      expect(await standing(family)).toEqual(before);
    },
  );
});

test('a monthly discount is kept, and a month that began meanwhile is billed', async () => {
  const family = await familyInTerm(academy, { autopay: false });
  await family.coach.post(`${pathOf(family)}/standing-lines`, {
    amount: -30_000,
    reason: 'Scholarship',
  });
  await family.liveTo('2027-01-31');
  await family.cancel(family.coach);
  await family.liveTo('2027-02-01');
  await undo(family);
  expect(await family.balances()).toEqual([
    '2027-01 Minjun 160000 0',
    '2027-02 Minjun 130000 130000',
  ]);
});

test("a discount that held only between two undone endings leaves no mark on a sister's invoice", async () => {
  const family = await familyInTerm(academy, { autopay: false });
  const { coach, parent, child, bears } = family;
  await family.setPrices({ siblingPercent: 10 });
  const { body: second } = await parent.post('/enrollments', {
    childId: child.id,
    classId: bears.id,
    startMonth: '2027-01',
  });
  await family.transfer(second.invoice.id);
  await family.transfer(
    (await family.addSibling({ monthlyFee: 150_000 })).invoice.id,
  );
  await family.liveTo('2027-02-01');
  const owed = await family.list('/invoices?status=owed');
  await family.transfer(
    owed.find(each => each.enrollmentId === second.enrollment.id).id,
  );
  const before = await family.balances();
  for (const each of [family, second])
    await coach.post(`${pathOf(each)}/cancel`, {});
  for (const each of [second, family]) await undo({ ...each, coach });
  expect(await family.balances()).toEqual(before);
});

test('the manager is shown, and the family told, that the refund goes and auto-pay is off', async () => {
  const family = await familyInTerm(academy);
  await family.liveTo('2027-02-05');
  await family.cancel(family.coach);
  expect(
    (await family.coach.get(`${pathOf(family)}/cancel/undo`)).body,
  ).toMatchObject({ refundWithdrawn: 104_000, autopayStopped: true });
  await undo(family);
  expect((await family.list('/notices'))[0]).toMatchObject({
    title: 'Minjun stays in Tigers',
    body: expect.stringMatching(/₩104,000 is withdrawn\. Auto-pay has stopped/),
  });
});

test('it waits for a refund that has gone back to be undone', async () => {
  const family = await inFebruary();
  const payment = await family.transfer(family.february);
  await family.cancel(family.coach);
  const refund = await family.refund(payment, 104_000);
  expect((await undo(family)).body.code).toBe('ending_refunded');
  await family.undo('refunds', refund);
  expect((await undo(family)).status).toBe(204);
  expect(await family.ledger(family.february)).toMatchObject({
    status: 'paid',
    refundOwed: 0,
  });
});

test.each([
  ['2027-02-11', 204],
  ['2027-02-12', 409],
])('on %s, with a lesson on the 11th, it answers %i', async (day, status) => {
  const family = await inFebruary();
  await family.cancel(family.coach);
  await family.liveTo(day);
  expect((await undo(family)).status).toBe(status);
});

test('it is refused once the child has enrolled anew', async () => {
  const again = await inFebruary();
  await again.cancel();
  const { body } = await again.parent.post('/enrollments', {
    childId: again.child.id,
    classId: again.academyClass.id,
    startMonth: '2027-02',
  });
  await again.parent.post(`${pathOf(body)}/cancel`);
  expect((await undo(again)).body.code).toBe('ending_stands');
});

test('a second undo changes nothing, and a class with a last month takes the child back until then', async () => {
  const family = await inFebruary();
  await family.coach.post(`/classes/${family.academyClass.id}/retire`, {
    lastMonth: '2027-03',
  });
  const before = await standing(family);
  await family.cancel(family.coach);
  expect((await undo(family)).status).toBe(204);
  expect((await undo(family)).body.code).toBe('already_enrolled');
  expect(await standing(family)).toEqual(before);
});

test('a debt that was written off whole since stays so', async () => {
  const family = await inFebruary();
  await family.coach.post(`${pathOf(family)}/cancel`, {
    refund: { amount: 0 },
  });
  await family.writeOff(family.february);
  await undo(family);
  expect(await family.ledger(family.february)).toMatchObject({
    status: 'void',
    writtenOff: 160_000,
  });
});

describe('where the seat has been offered to the line', () => {
  async function offered() {
    const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
    const aram = await addWaiter(academy, family.academyClass, 'Aram');
    await addWaiter(academy, family.academyClass, 'Bora');
    await family.cancel(family.coach);
    return { family, aram };
  }

  test('an unpaid offer is withdrawn, and its child is first in line again', async () => {
    const { family, aram } = await offered();
    expect(
      (await family.coach.get(`${pathOf(family)}/cancel/undo`)).body.waitsAgain,
    ).toBe('Aram');
    expect((await undo(family)).status).toBe(204);
    await academy.runJobs();
    const list = async path => (await aram.parent.get(path)).body.items;
    expect(await list('/waitlist')).toMatchObject([{ position: 1 }]);
    expect(await list('/invoices?status=owed')).toEqual([]);
    expect((await list('/notices'))[0].title).toContain('offered by mistake');
  });

  test('once the class has begun, its child leaves that roster too', async () => {
    const { family } = await offered();
    await academy.setClock('2027-01-21T16:10:00+09:00');
    await family.coach.signIn();
    await undo(family);
    const { id } = await academy.sessionOf(family.academyClass, '2027-01-21');
    const { items } = (await family.coach.get(`/sessions/${id}/roster`)).body;
    expect(items.map(row => row.name)).toEqual(['Minjun']);
  });

  test('two endings are undone in the order made', async () => {
    const family = await familyInTerm(academy, { tigers: { capacity: 2 } });
    const { academyClass, coach } = family;
    const sister = await family.addSibling({ academyClass });
    await family.transfer(sister.invoice.id);
    for (const name of ['Aram', 'Bora'])
      await addWaiter(academy, academyClass, name);
    const both = [family, { ...sister, coach }];
    for (const each of both) await coach.post(`${pathOf(each)}/cancel`, {});
    for (const each of both) expect((await undo(each)).status).toBe(204);
  });

  test('an earlier offer is withdrawn where a later one is paid', async () => {
    const family = await familyInTerm(academy, { tigers: { capacity: 2 } });
    const { academyClass, coach } = family;
    const sister = await family.addSibling({ academyClass });
    await family.transfer(sister.invoice.id);
    const aram = await addWaiter(academy, academyClass, 'Aram');
    const bora = await addWaiter(academy, academyClass, 'Bora');
    for (const each of [family, sister]) {
      await academy.advance(5000);
      await coach.post(`${pathOf(each)}/cancel`, {});
    }
    await family.transfer(
      (await bora.parent.get('/invoices')).body.items[0].id,
    );
    expect((await undo(family)).status).toBe(204);
    expect((await aram.parent.get('/waitlist')).body.items).toHaveLength(1);
    expect((await undo({ ...sister, coach })).body.code).toBe('seat_gone');
  });

  test('one whose child the van has picked up stands, with the ride home', async () => {
    const { family, aram } = await offered();
    const {
      coach,
      branch: { id: branchId },
    } = family;
    const van = await academy.insert('vans', {
      branchId,
      name: 'Van',
      seats: 9,
    });
    const stop = await academy.insert('stops', { branchId, name: 'Gate' });
    await coach.put(`/enrollments/${(await aram.seat()).id}/ride`, {
      toClass: leg(van, stop, '15:55'),
      home: leg(van, stop, '17:20'),
    });
    await family.skipTo('2027-01-21T16:05');
    const runs = async () =>
      (await coach.get(`/branches/${branchId}/runs?date=2027-01-21`)).body
        .items;
    await coach.post(`/runs/${(await runs())[0].id}/events`, {
      events: [started('15:50'), fact('15:55', 'boarded', aram)],
    });
    expect((await undo(family)).body.code).toBe('seat_gone');
    expect(riderStates((await runs())[1])).toEqual({ Aram: 'waiting' });
  });

  test('one whose transfer is reported stands', async () => {
    const { family, aram } = await offered();
    const [invoice] = (await aram.parent.get('/invoices')).body.items;
    await aram.parent.put(`/invoices/${invoice.id}/transfer-claim`);
    expect((await undo(family)).body.code).toBe('seat_gone');
  });
});

test('the desk is led to it, and not to a new enrollment', async () => {
  const family = await familyWithBooks(academy);
  await family.transfer();
  await family.cancel(family.coach);
  const enrollFrom = startMonth =>
    family.coach.post('/enrollments', {
      childId: family.child.id,
      classId: family.academyClass.id,
      startMonth,
    });
  expect((await enrollFrom('2027-01')).body.code).toBe('undo_ending');
  expect((await enrollFrom('2027-02')).status).toBe(201);
});

test('a family that the desk enrolls anew is told that its refund is withdrawn', async () => {
  const family = await inFebruary();
  await family.transfer(family.february);
  await family.cancel(family.coach);
  await family.liveTo('2027-02-12');
  await family.coach.post('/enrollments', {
    childId: family.child.id,
    classId: family.academyClass.id,
    startMonth: '2027-02',
  });
  expect((await family.list('/notices'))[0].body).toContain(
    'The refund of ₩104,000 is withdrawn.',
  );
});

test('the lessons before an import still count for a child who is enrolled anew', async () => {
  const { manager, branch, take, wednesday } = await addSampleBranch(academy);
  await take(
    csvOf('김민준,2016-05-01,남,4,이지영,010-0000-2002,수요반'),
    'billFrom=2027-01',
  );
  const [invoice] = (await manager.get(`/branches/${branch.id}/payment-status`))
    .body.classes[0].open;
  await manager.post(`/invoices/${invoice.id}/manual-payment`, {
    method: 'cash',
  });
  const quote = async id =>
    (await manager.get(`/enrollments/${id}/refund-quote`)).body;
  const before = await quote(invoice.enrollmentId);
  const { body: ended } = await manager.post(
    `/enrollments/${invoice.enrollmentId}/cancel`,
    {},
  );
  // As a family that enrolls by itself would find it.
  await academy.sql`update enrollments set before_ending = null where id = ${ended.id}`;
  const { body } = await manager.post('/enrollments', {
    childId: ended.childId,
    classId: wednesday.id,
    startMonth: '2027-01',
  });
  expect(await quote(body.enrollment.id)).toEqual(before);
});
