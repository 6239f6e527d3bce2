import { balances } from '@hoopbell/backend/services/tuition/balances';
import { expect, test, vi } from 'vitest';
import { managedBranch, NEEDS_A_SLOT } from '../support/classes';
import { mark, ride, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { familyInTerm } from '../support/term';

const academy = await sharedAcademy();

async function standing({ enrollment }) {
  const [row] = await academy.sql`
    select status,
      array(select month || ' ' || status from invoices where enrollment_id = e.id order by month) as invoices,
      (select status from subscriptions where enrollment_id = e.id) as subscription
    from enrollments e where id = ${enrollment.id}`;
  return row;
}

test('a class retired after a month meets until then, and nothing later is billed', async () => {
  const it = await managedBranch(academy);
  const regular = await it.join('Chan', '2027-01', 'autopay');
  const unpaid = await it.join('Chan', '2027-01');
  const prepaid = await it.join('Chan', '2027-03', 'autopay');
  const waiting = await it.join('Chan', '2027-03');
  expect((await it.retire('2027-02')).status).toBe(204);

  const catalog = await it.aram.parent.get(`/branches/${it.branch.id}/classes`);
  expect(catalog.body.items).toEqual([]);
  expect(await it.calendar(regular, '2027-02')).toHaveLength(4);
  expect(await it.calendar(regular, '2027-03')).toEqual([]);
  expect(await it.told(prepaid, 'class_retired')).toEqual([
    expect.stringContaining('refund'),
  ]);
  expect(await it.told(regular, 'class_retired')).toEqual([
    expect.not.stringContaining('refund'),
  ]);
  const longer = await regular.parent.put(
    `/enrollments/${regular.enrollment.id}/end-month`,
    { endMonth: '2027-04' },
  );
  expect(longer.body.code).toBe('class_retired');
  await unpaid.parent.post(`/invoices/${unpaid.invoice.id}/pay`, {
    cardToken: 'test_ok',
  });

  for (const month of ['02', '03', '04']) {
    await it.travelTo(`2027-${month}-01T12:00`);
    await academy.runJobs();
  }
  expect(
    await Promise.all([regular, unpaid, prepaid, waiting].map(standing)),
  ).toEqual([
    {
      status: 'ended',
      invoices: ['2027-01 paid', '2027-02 paid'],
      subscription: 'cancelled',
    },
    {
      status: 'ended',
      invoices: ['2027-01 paid', '2027-02 unpaid'],
      subscription: null,
    },
    { status: 'ended', invoices: ['2027-03 paid'], subscription: 'cancelled' },
    { status: 'cancelled', invoices: ['2027-03 void'], subscription: null },
  ]);
  const timetable = await it.coach.get(`/branches/${it.branch.id}/timetable`);
  expect(timetable.body.items).toEqual([]);
});

test('a class retired at once keeps its past, and frees riders and makeups', async () => {
  const it = await managedBranch(academy);
  const regular = await it.join('Chan', '2027-01', 'autopay');
  const next = await it.on('2027-01-28');
  const guest = await it.addGuest(next);
  await save(it.coach, next, [ride(it.aram)]);
  await save(it.coach, await it.on('2027-01-14'), [mark(it.aram, 'present')]);
  expect((await it.retire(null)).status).toBe(204);

  expect(await it.calendar(it.aram)).toEqual([
    '07 16:00 not_recorded',
    '14 16:00 present',
  ]);
  expect(await guest.makeup()).toMatchObject(NEEDS_A_SLOT);
  const today = await it.coach.get(`/branches/${it.branch.id}/sessions`);
  expect(today.body.items).toEqual([]);

  await it.travelTo('2027-02-01T12:00');
  await academy.runJobs();
  expect(await standing(regular)).toEqual({
    status: 'ended',
    invoices: ['2027-01 paid'],
    subscription: 'cancelled',
  });
});

test('a payment in doubt holds up the retirement, and nothing is half done', async () => {
  const it = await managedBranch(academy);
  const regular = await it.join('Chan', '2027-01', 'autopay');
  const { parent, invoice } = await it.join('Chan', '2027-01');
  await academy.insert('payments', {
    parentId: parent.id,
    invoiceId: invoice.id,
    amount: invoice.amount,
    method: 'card_once',
    status: 'pending',
    createdAt: academy.context.clock.now(),
  });
  expect((await it.retire(null)).body.code).toBe('enrollment_unsettled');
  expect(await standing(regular)).toMatchObject({
    status: 'active',
    subscription: 'active',
  });
  expect((await it.edit({})).body.active).toBe(true);
});

test('a last month can be repeated or brought forward, but not put off', async () => {
  const it = await managedBranch(academy);
  expect((await it.retire('2026-12')).body.code).toBe('bad_last_month');
  await Promise.all([it.retire('2027-02'), it.retire('2027-02')]);
  expect(await it.told(it.aram, 'class_retired')).toHaveLength(1);
  expect((await it.retire('2027-03')).body.code).toBe('class_retired');
  expect((await it.edit({})).body.code).toBe('class_retired');
  await it.retire('2027-01');
  expect(await it.calendar(it.aram, '2027-02')).toEqual([]);
});

test('a class is retired, and its auto-pay stopped, while the provider is down', async () => {
  const it = await managedBranch(academy);
  const regular = await it.join('Chan', '2027-01', 'autopay');
  vi.spyOn(academy.context.billing, 'cancelAutopay').mockRejectedValueOnce(
    new Error('No answer'),
  );
  expect((await it.retire(null)).status).toBe(204);
  expect(await standing(regular)).toMatchObject({ subscription: 'cancelled' });
});

test('retiring states its refunds and debts by name, tracks them, and waits for no transfer report', async () => {
  const it = await managedBranch(academy);
  await academy.sql`update branches set bank_name = 'Shinhan', bank_account = '110-123-456789', bank_holder = 'HoopBell' where id = ${it.branch.id}`;
  const prepaid = await it.join('Chan', '2027-02', 'once');
  const regular = await it.join('Dami', '2027-01', 'autopay');
  const reported = await it.join('Eun', '2027-02');
  const attended = await it.join('Hana', '2027-01');
  const report = await reported.parent.put(
    `/invoices/${reported.invoice.id}/transfer-claim`,
  );
  expect(report.status).toBeLessThan(300);
  await save(it.coach, it.session, [
    mark(regular, 'present'),
    mark(attended, 'present'),
  ]);

  const path = `/classes/${it.academyClass.id}/retire`;
  const impact = (await it.coach.get(`${path}-impact`)).body;
  expect(impact).toMatchObject({
    refundsDue: [
      { childName: 'Chan', month: '2027-02', amount: 160_000 },
      // One of her two lessons, and a tenth for the academy's being the cause.
      { childName: 'Dami', month: '2027-01', amount: 96_000 },
    ],
    invoicesChanged: [{ childName: 'Eun', was: 160_000, amount: 0 }],
    stillOwed: [{ childName: 'Hana', month: '2027-01', amount: 160_000 }],
  });
  const stale = await it.coach.post(path, {
    lastMonth: '2027-01',
    shownImpact: impact.digest,
  });
  expect(stale.body.code).toBe('impact_changed');
  expect(await standing(regular)).toMatchObject({
    status: 'active',
    subscription: 'active',
  });

  const done = await it.coach.post(path, {
    lastMonth: null,
    shownImpact: impact.digest,
  });
  expect(done.status).toBe(204);
  expect(
    await balances(academy.db).where('i.id', '=', prepaid.invoice.id).execute(),
  ).toMatchObject([{ kept: 0, owedBack: 160_000 }]);
  expect(await it.told(prepaid, 'class_retired')).toEqual([
    expect.stringContaining('a refund of ₩160,000'),
  ]);
  expect(await it.told(regular, 'class_retired')).toEqual([
    expect.stringContaining('a refund of ₩96,000'),
  ]);
  expect(await it.told({ parent: it.coach }, 'refund_owed')).toHaveLength(2);
});

// Tigers meets on 4, 11, 18 and 25 February, at ₩40,000 a lesson. The academy adds a tenth of the month.
test.each([
  ['02-05', '02-06', 0],
  ['02-05', '02-20', 96_000],
  ['02-05', '02-27', 136_000],
  ['02-02', '02-20', 136_000],
  ['02-01', '02-20', 136_000],
  ['02-02', '02-03', 0],
])(
  'retiring on %s gives a child who moves out on %s the lessons between',
  async (today, moveDay, refund) => {
    const family = await familyInTerm(academy);
    await family.liveTo(`2027-${today}`);
    await family.move(`2027-${moveDay}`);
    const { status } = await family.coach.post(
      `/classes/${family.enrollment.classId}/retire`,
      { lastMonth: null },
    );
    expect(status).toBe(204);
    expect(await family.seats()).toEqual(['Bears active', 'Tigers ended']);
    await academy.runJobs();
    expect(await family.takings('2027-02')).toMatchObject({
      billed: 160_000,
      refundOwed: refund,
    });
  },
);
