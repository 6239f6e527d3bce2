import { after, HOUR, MINUTE } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { addFamily } from '../support/family';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const cancel = (caller, { id }) => caller.post(`/enrollments/${id}/cancel`);
const endAt = (caller, { id }, endMonth) =>
  caller.put(`/enrollments/${id}/end-month`, { endMonth });
const titlesTo = async parent =>
  (await academy.sentTo(parent.id)).map(text => text.split('\n')[0]);

test('an unpaid seat gets one reminder the day before, and goes after 168 hours', async () => {
  const { parent, enroll, reach, standing } = await addFamily(academy, {
    academyClass: { capacity: 1 },
  });
  const { enrollment } = (await enroll()).body;
  const wait = ms => reach(after(enrollment.createdAt, ms));

  await wait(144 * HOUR - MINUTE);
  expect(await titlesTo(parent)).toEqual([]);
  await wait(144 * HOUR);
  await wait(168 * HOUR - MINUTE);
  expect(await titlesTo(parent)).toEqual(['Pay to keep the seat']);
  expect((await standing(enrollment)).status).toBe('pending');

  await wait(168 * HOUR);
  expect(await standing(enrollment)).toMatchObject({
    status: 'cancelled',
    invoices: ['2027-01 void'],
  });
  expect(await titlesTo(parent)).toEqual([
    'Pay to keep the seat',
    'An unpaid seat was released',
  ]);
  expect((await enroll()).status).toBe(201);
});

test('neither its deadline nor its parent ends a seat while its payment is unresolved', async () => {
  const { parent, enroll, reach, standing } = await addFamily(academy);
  const { enrollment, invoice } = (await enroll()).body;
  const late = after(enrollment.createdAt, 170 * HOUR);
  await academy.sql`update invoices set claim_open = true, claimed_at = ${after(late, -4 * HOUR)} where id = ${invoice.id}`;
  await reach(late);
  expect((await cancel(parent, enrollment)).body.message).toContain(
    'A payment for Tigers is still being confirmed',
  );
  expect(await standing(enrollment)).toMatchObject({
    status: 'pending',
    invoices: ['2027-01 unpaid'],
  });
});

test('cancelling while paying never voids an invoice that was charged', async () => {
  for (let round = 0; round < 8; round++) {
    const { parent, enroll, standing } = await addFamily(academy);
    const { enrollment, invoice } = (await enroll()).body;
    await Promise.all([
      cancel(parent, enrollment),
      new Promise(resolve => setTimeout(resolve, round * 2)).then(() =>
        parent.post(`/invoices/${invoice.id}/pay`, { cardToken: 'test_ok' }),
      ),
    ]);
    const charged = (await academy.charges()).some(
      ({ invoiceId }) => invoiceId === invoice.id,
    );
    expect((await standing(enrollment)).invoices).toEqual([
      charged ? '2027-01 paid' : '2027-01 void',
    ]);
  }
});

test('an end month is billed and attended in full, and nothing follows it', async () => {
  const { parent, child, join, reach, standing } = await addFamily(academy);
  const enrollment = await join();
  const sessionsIn = async month =>
    (await parent.get(`/children/${child.id}/attendance?month=${month}`)).body
      .items.length;
  expect((await endAt(parent, enrollment, '2027-02')).body).toMatchObject({
    endMonth: '2027-02',
    lastDay: '2027-02-28',
  });

  await reach('2027-02-28T23:59:00+09:00');
  expect((await standing(enrollment)).status).toBe('active');
  await reach('2027-03-01T00:00:00+09:00');
  expect(await standing(enrollment)).toEqual({
    status: 'ended',
    invoices: ['2027-01 paid', '2027-02 paid'],
    subscription: 'cancelled',
  });
  expect([await sessionsIn('2027-02'), await sessionsIn('2027-03')]).toEqual([
    4, 0,
  ]);
  expect((await endAt(parent, enrollment, '2027-04')).body.code).toBe(
    'enrollment_over',
  );
});

test.each([null, '2027-03'])(
  'auto-pay goes on when an end month is changed to %s',
  async later => {
    const { parent, join, reach, standing } = await addFamily(academy);
    const enrollment = await join();
    await endAt(parent, enrollment, '2027-01');
    await reach('2027-01-31T12:00:00+09:00');
    expect((await endAt(parent, enrollment, later)).body.autopay).toBe(true);
    await reach('2027-02-01T12:00:00+09:00');
    expect(await standing(enrollment)).toEqual({
      status: 'active',
      invoices: ['2027-01 paid', '2027-02 paid'],
      subscription: 'active',
    });
  },
);

test('an end month is refused before the last month paid, past a retired class, and for an unpaid seat', async () => {
  const { branch, parent, academyClass, enroll, join } =
    await addFamily(academy);
  const paid = await join('2027-03');
  expect((await endAt(parent, paid, '2027-02')).body.fields).toEqual({
    endMonth: 'The last month cannot be before March 2027.',
  });
  await academy.sql`update classes set active = false, meets_until = '2027-03-31' where id = ${academyClass.id}`;
  for (const later of ['2027-04', null])
    expect((await endAt(parent, paid, later)).body.code).toBe('class_retired');
  const { enrollment } = (
    await enroll('2027-01', await academy.addClass(branch, { weekday: 5 }))
  ).body;
  expect((await endAt(parent, enrollment, '2027-02')).body.code).toBe(
    'enrollment_unpaid',
  );
});

test('cancelling stops auto-pay and frees coming shuttle places, and leaves the past alone', async () => {
  const { branch, parent, child, academyClass, join, reach, standing } =
    await addFamily(academy);
  const coach = await academy.addAdmin(branch);
  const enrollment = await join();
  const today = await academy.sessionOf(academyClass, '2027-01-21');
  const coming = await academy.sessionOf(academyClass, '2027-01-28');
  await save(coach, today, [mark(child, 'present')]);
  await save(coach, coming, [ride(child)]);

  expect((await cancel(parent, enrollment)).body.status).toBe('cancelled');
  expect(await storedMarks(coach, today)).toEqual({ Minjun: 'present' });
  expect(await storedMarks(coach, coming)).toEqual({});
  expect(
    await academy.sql`select id from attendance where session_id = ${coming.id}`,
  ).toEqual([]);
  await reach('2027-02-01T12:00:00+09:00');
  expect(await standing(enrollment)).toEqual({
    status: 'cancelled',
    invoices: ['2027-01 paid'],
    subscription: 'cancelled',
  });
});

test.each([
  ['2027-02-04T15:59:00+09:00', '2027-02 void'],
  ['2027-02-04T16:00:00+09:00', '2027-02 unpaid'],
])(
  "cancelled at %s, around the month's first session, leaves %s",
  async (now, invoice) => {
    const { parent, enroll, reach, standing } = await addFamily(academy);
    const { body } = await enroll();
    await parent.post(`/invoices/${body.invoice.id}/pay`, {
      cardToken: 'test_ok',
    });
    await reach(now);
    await cancel(parent, body.enrollment);
    expect((await standing(body.enrollment)).invoices).toEqual([
      '2027-01 paid',
      invoice,
    ]);
  },
);

test("the branch's administrator ends an enrollment, and the family is told", async () => {
  const { branch, parent, join, standing } = await addFamily(academy);
  const enrollment = await join();
  await cancel(await academy.addAdmin(branch), enrollment);
  expect(await standing(enrollment)).toMatchObject({
    status: 'ended',
    subscription: 'cancelled',
  });
  expect(await titlesTo(parent)).toContain(
    'Your branch is ending an enrollment',
  );
});

test('a parent can bring forward an end that the branch has set, but only the branch can put it off', async () => {
  const {
    coach,
    children: [{ parent, enrollment }],
  } = await academy.addRoster(['A']);
  await endAt(coach, enrollment, '2027-02');
  for (const later of ['2027-03', null])
    expect((await endAt(parent, enrollment, later)).body.code).toBe(
      'end_set_by_branch',
    );
  expect((await endAt(parent, enrollment, '2027-01')).body.endMonth).toBe(
    '2027-01',
  );
  await endAt(coach, enrollment, null);
  expect((await endAt(parent, enrollment, '2027-03')).body.endMonth).toBe(
    '2027-03',
  );
});

test('the branch is offered later months than its own end, and the family hears of each change', async () => {
  const { branch, parent, join } = await addFamily(academy);
  const coach = await academy.addAdmin(branch);
  const enrollment = await join();
  const limitFor = async caller =>
    (await caller.get(`/enrollments/${enrollment.id}`)).body.endLimit;
  await endAt(coach, enrollment, '2027-02');
  expect([await limitFor(coach), await limitFor(parent)]).toEqual([
    null,
    '2027-02',
  ]);
  await endAt(coach, enrollment, '2027-04');
  await endAt(coach, enrollment, null);
  const link = { to: 'enrollments', enrollmentId: enrollment.id };
  expect((await parent.get('/notices')).body.items).toMatchObject([
    { link, body: expect.stringContaining('goes on, and so does auto-pay') },
    { link, body: expect.stringContaining('goes on through April 2027') },
    { link, body: expect.stringContaining('ends after February 2027') },
  ]);
});

test('ending and cancelling are refused when what the sheet showed has changed, and auto-pay runs on', async () => {
  const { parent, join, standing } = await addFamily(academy);
  const enrollment = await join();
  const path = `/enrollments/${enrollment.id}`;
  await endAt(parent, enrollment, '2027-03');
  for (const { body } of [
    await parent.put(`${path}/end-month`, {
      endMonth: '2027-02',
      shown: { endMonth: null },
    }),
    await parent.post(`${path}/cancel`, { shown: { status: 'pending' } }),
    await parent.post(`${path}/cancel`, {
      shown: { status: 'active', owed: 160_000 },
    }),
    await parent.post(`${path}/cancel`, {
      shown: { status: 'active', refundDue: 1 },
    }),
  ])
    expect(body.code).toBe('enrollment_changed');
  expect(await standing(enrollment)).toMatchObject({
    status: 'active',
    subscription: 'active',
  });
});

test("a reported transfer does not stop the branch's cancelling, and still waits for its answer", async () => {
  const { branch, parent, enroll } = await addFamily(academy);
  const { enrollment, invoice } = (await enroll()).body;
  await parent.put(`/invoices/${invoice.id}/transfer-claim`);
  expect(
    (await cancel(await academy.addAdmin(branch), enrollment)).body.status,
  ).toBe('cancelled');
  expect((await parent.get(`/invoices/${invoice.id}`)).body).toMatchObject({
    status: 'void',
    claimOpen: true,
  });
});
