import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { clientFor } from '../support/http';
import { mark, save } from '../support/roster';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';
import { enrolledFamily } from '../support/tuition';

const academy = await sharedAcademy();
let family;
beforeEach(async () => {
  family = await enrolledFamily(academy);
});

const OWED = ['2027-01 unpaid 160000'];
const WITHDRAWN = ['2027-01 void 160000'];
const cancel = ({ id } = family.enrollment) =>
  family.parent.post(`/enrollments/${id}/cancel`);
const enrollAgain = async () =>
  (
    await family.parent.post('/enrollments', {
      childId: family.child.id,
      classId: family.academyClass.id,
      startMonth: '2027-01',
    })
  ).body.enrollment;
const leaving = async () =>
  (await family.parent.get(`/enrollments/${family.enrollment.id}`)).body
    .leaving;
const unpaid = async () =>
  (await family.invoices()).filter(each => each.includes('unpaid'));

async function markOn(day, to, from = null) {
  const session = await academy.sessionOf(family.academyClass, day);
  expect(
    (await save(family.coach, session, [mark(family.child, to, from)])).status,
  ).toBe(200);
}

test.each([
  ['present', OWED],
  ['absent', WITHDRAWN],
])(
  'cancelling an unpaid seat after a session marked %s leaves %s',
  async (status, invoices) => {
    await markOn('2027-01-21', status);
    await cancel();
    expect(await family.invoices()).toEqual(invoices);
  },
);

test('a seat that expires owes each month attended, even one that had no invoice yet, as was foretold', async () => {
  await family.skipTo('2027-01-28T16:30');
  family = await enrolledFamily(academy);
  await markOn('2027-01-28', 'present');
  await family.liveTo('2027-02-04T16:05');
  await markOn('2027-02-04', 'present');
  expect((await leaving()).owed).toEqual([
    { month: '2027-01', amount: 160_000 },
    { month: '2027-02', amount: 160_000 },
  ]);
  await family.liveTo('2027-02-05');
  expect(await family.seat()).toBe('cancelled');
  expect(await family.invoices()).toEqual([...OWED, '2027-02 unpaid 160000']);
  expect((await family.list('/notices'))[0]).toMatchObject({
    body: expect.stringContaining('₩320,000 of tuition is still owed'),
    link: { enrollmentId: family.enrollment.id },
  });
});

test('attending, cancelling and enrolling again and again owes the month once', async () => {
  await markOn('2027-01-21', 'present');
  await cancel();
  await family.skipTo('2027-01-28T16:05');
  const again = await enrollAgain();
  await markOn('2027-01-28', 'present');
  await cancel(again);
  expect(await family.invoices()).toEqual(OWED);
});

test('a mark made or corrected after the cancel decides the debt, and the family is told', async () => {
  await family.skipTo('2027-01-21T16:30');
  await cancel();
  expect(await family.invoices()).toEqual(WITHDRAWN);
  await markOn('2027-01-21', 'present');
  expect(await family.invoices()).toEqual(OWED);
  await markOn('2027-01-21', 'absent', 'present');
  expect(await family.invoices()).toEqual(WITHDRAWN);
  expect(await family.notices()).toEqual(
    expect.arrayContaining(['attended_month_owed', 'invoice_withdrawn']),
  );
});

test('a late mark adds nothing to a month that a new seat is billed for, and outlasts that seat', async () => {
  await family.skipTo('2027-01-22');
  await cancel();
  const again = await enrollAgain();
  await markOn('2027-01-21', 'present');
  expect(await unpaid()).toEqual(OWED);
  family.enrollment = again;
  expect(await leaving()).toMatchObject({
    owed: [{ month: '2027-01', amount: 160_000 }],
    dropped: [],
  });
  await cancel(again);
  expect(await unpaid()).toEqual(OWED);
});

test("correcting one enrollment's mark leaves owed a month that the next one attended", async () => {
  await markOn('2027-01-21', 'present');
  await cancel();
  await family.skipTo('2027-01-28T16:05');
  const again = await enrollAgain();
  await markOn('2027-01-28', 'present');
  await cancel(again);
  await markOn('2027-01-21', 'absent', 'present');
  expect(await unpaid()).toEqual(OWED);
});

test('a mark that races the cancel on another server leaves the month owed', async () => {
  const second = await spawnServer(academy.databaseUrl);
  onTestFinished(() => second.kill());
  await clientFor(second.url).put('/dev/clock', {
    now: '2027-01-22T09:00:00+09:00',
  });
  for (let round = 0; round < 8; round++) {
    await academy.setClock('2027-01-21T09:00:00+09:00');
    family = await enrolledFamily(academy);
    await family.skipTo('2027-01-22');
    await Promise.all([
      markOn('2027-01-21', 'present'),
      clientFor(second.url, family.parent.accessToken).post(
        `/enrollments/${family.enrollment.id}/cancel`,
      ),
    ]);
    expect([await family.seat(), await family.invoices()]).toEqual([
      'cancelled',
      OWED,
    ]);
  }
});
