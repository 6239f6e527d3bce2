import { expect, test, vi } from 'vitest';
import { managedBranch, NEEDS_A_SLOT } from '../support/management';
import { mark, ride, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

/** A new family enrolls, and then pays once, starts auto-pay, or does neither. */
async function join(it, startMonth, paying?) {
  const child = await it.addPupil('Chan');
  const { enrollment, invoice } = (
    await child.parent.post('/enrollments', {
      childId: child.id,
      classId: it.offer.id,
      startMonth,
    })
  ).body;
  const path = {
    once: `/invoices/${invoice.id}/pay`,
    autopay: `/enrollments/${enrollment.id}/autopay`,
  }[paying];
  if (path) await child.parent.post(path, { cardToken: 'test_ok' });
  return { ...child, enrollment, invoice };
}

async function standing({ enrollment }) {
  const [row] = await academy.sql`
    select status,
      array(select month || ' ' || status from invoices where enrollment_id = e.id order by month) as invoices,
      (select status from subscriptions where enrollment_id = e.id) as plan
    from enrollments e where id = ${enrollment.id}`;
  return row;
}

test('a class retired after a month meets until then, and nothing later is billed', async () => {
  const it = await managedBranch(academy);
  const regular = await join(it, '2027-01', 'autopay');
  const unpaid = await join(it, '2027-01');
  const prepaid = await join(it, '2027-03', 'autopay');
  const waiting = await join(it, '2027-03');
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
      plan: 'cancelled',
    },
    {
      status: 'ended',
      invoices: ['2027-01 paid', '2027-02 unpaid'],
      plan: null,
    },
    { status: 'ended', invoices: ['2027-03 paid'], plan: 'cancelled' },
    { status: 'cancelled', invoices: ['2027-03 void'], plan: null },
  ]);
  const timetable = await it.coach.get(`/branches/${it.branch.id}/timetable`);
  expect(timetable.body.items).toEqual([]);
});

test('a class retired at once keeps its past, and frees riders and makeups', async () => {
  const it = await managedBranch(academy);
  const regular = await join(it, '2027-01', 'autopay');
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
    plan: 'cancelled',
  });
});

test('a payment in doubt holds up the retirement, and nothing is half done', async () => {
  const it = await managedBranch(academy);
  const regular = await join(it, '2027-01', 'autopay');
  const { parent, invoice } = await join(it, '2027-01');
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
    plan: 'active',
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

test('a class stays as it was if the provider will not stop a plan', async () => {
  const it = await managedBranch(academy);
  const regular = await join(it, '2027-01', 'autopay');
  vi.spyOn(academy.context.billing, 'cancelAutopay').mockRejectedValueOnce(
    new Error('No answer'),
  );
  expect((await it.retire(null)).body.code).toBe('autopay_not_cancelled');
  expect(await it.calendar(it.aram)).toContain('28 16:00 upcoming');

  expect((await it.retire(null)).status).toBe(204);
  expect(await standing(regular)).toMatchObject({ plan: 'cancelled' });
});
