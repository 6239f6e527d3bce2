import { enrollmentApi } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { noticeTitles } from '../support/guardians';
import { clientFor } from '../support/http';
import { mark, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { newChild, newParent } from '../support/signUp';
import { addSeatHolders } from '../support/unpaidSeats';

const academy = await sharedAcademy();

async function openDesk(families) {
  const desk = await addSeatHolders(academy, families);
  const path = `/branches/${desk.branch.id}/unpaid-seats`;
  return {
    ...desk,
    list: async () =>
      enrollmentApi.unpaidSeats.output.parse((await desk.coach.get(path)).body),
    release: seats => desk.coach.post(`${path}/release`, { seats }),
  };
}
const pay = (parent, { invoice }) =>
  parent.post(`/invoices/${invoice.id}/pay`, { cardToken: 'test_ok' });

test('staff see who holds seats and has never paid, those with most first', async () => {
  const { holders, list } = await openDesk({
    Ahn: ['Ara'],
    Baek: ['Bada', 'Bora'],
    Cho: ['Chan', 'Chae'],
  });
  await pay(holders.Cho, holders.Cho.seats[0]);
  expect(await list()).toMatchObject({
    seatCount: 3,
    items: [
      {
        name: 'Baek',
        phone: holders.Baek.phone,
        barred: false,
        seats: [{ childName: 'Bada' }, { childName: 'Bora' }],
      },
      { name: 'Ahn', seats: [{ classTitle: 'Tigers', owed: 0 }] },
    ],
  });
});

test('many seats are released at once, but none that changed after it was shown', async () => {
  const { coach, academyClass, holders, list, release } = await openDesk({
    Ahn: ['Ara', 'Arin'],
    Baek: ['Paid'],
    Cho: ['Reported'],
    Do: ['Attended'],
  });
  const { Ahn, Baek, Cho, Do } = holders;
  const seatsShown = async () =>
    (await list()).items.flatMap(holder => holder.seats);
  const idsOf = (...parents) =>
    parents.flatMap(({ seats }) => seats.map(seat => seat.enrollment.id));
  const shown = await seatsShown();
  await pay(Baek, Baek.seats[0]);
  await Cho.put(`/invoices/${Cho.seats[0].invoice.id}/transfer-claim`);
  await save(coach, await academy.sessionOf(academyClass, '2027-01-21'), [
    mark(Do.seats[0].child, 'present'),
  ]);

  const outcome = { released: idsOf(Ahn), kept: idsOf(Baek, Cho, Do) };
  expect((await release(shown)).body).toEqual(outcome);
  expect((await release(shown)).body).toEqual(outcome);
  expect((await Ahn.get('/notices')).body.items).toHaveLength(2);
  expect((await Ahn.get('/home')).body.bills).toEqual([]);

  const left = await seatsShown();
  expect(left).toMatchObject([{ reported: true }, { owed: 160_000 }]);
  expect((await release(left)).body.released).toEqual(idsOf(Cho, Do));
  expect((await Do.get('/home')).body.bills).toMatchObject([
    { amount: 160_000 },
  ]);
});

test("another branch's seat among them releases nothing", async () => {
  const ours = await openDesk({ Ahn: ['Ara'] });
  const theirs = await openDesk({ Baek: ['Bada'] });
  const seats = [ours.holders.Ahn, theirs.holders.Baek].map(parent => ({
    id: parent.seats[0].enrollment.id,
  }));
  expect((await ours.release(seats)).status).toBe(404);
  for (const desk of [ours, theirs])
    expect((await desk.list()).seatCount).toBe(1);
});

test("a bar shows on the list and the family's page, and follows the number to a new account", async () => {
  const { branch, coach, academyClass, holders, list } = await openDesk({
    Ahn: ['Ara'],
  });
  const { id, phone, password, post } = holders.Ahn;
  await coach.put(`/branches/${branch.id}/bars/${id}`);
  expect((await list()).items).toMatchObject([{ barred: true }]);
  expect(
    (await coach.get(`/branches/${branch.id}/families/${id}`)).body.barred,
  ).toBe(true);

  await post('/me/deletion', { password });
  const { body } = await academy.anyone.post('/auth/signup', {
    parent: { ...newParent, phone },
    children: [newChild],
    branchId: branch.id,
  });
  const again = clientFor(academy.url, body.accessToken);
  const [child] = (await again.get('/children')).body.items;
  expect(
    (
      await again.post('/enrollments', {
        childId: child.id,
        classId: academyClass.id,
        startMonth: '2027-01',
      })
    ).body.code,
  ).toBe('barred');
});

test('staff hear of a month that is paid after its seat has gone, and enrolling again costs nothing', async () => {
  const { coach, academyClass, holders, list, release } = await openDesk({
    Ahn: ['Ara'],
    Baek: ['Bada'],
  });
  const [[gone], [held]] = [holders.Ahn.seats, holders.Baek.seats];
  await save(coach, await academy.sessionOf(academyClass, '2027-01-21'), [
    mark(gone.child, 'present'),
  ]);
  await release((await list()).items.find(each => each.name === 'Ahn').seats);
  for (const { invoice } of [gone, held])
    await coach.post(`/invoices/${invoice.id}/manual-payment`, {
      method: 'bank_transfer',
    });
  expect(
    (await noticeTitles(coach)).filter(title => /no seat/.test(title)),
  ).toEqual(['Ara has paid, but has no seat']);
  const again = await holders.Ahn.post('/enrollments', {
    childId: gone.child.id,
    classId: academyClass.id,
    startMonth: '2027-01',
  });
  expect(again.body).toMatchObject({
    enrollment: { status: 'active' },
    invoice: { status: 'paid' },
  });
});

test('they hear of it next month too, and though the child has another class', async () => {
  const { branch, coach, academyClass, holders } = await openDesk({
    Ahn: ['Ara'],
  });
  const [{ child, invoice }] = holders.Ahn.seats;
  await academy.setClock('2027-01-21T16:30:00+09:00');
  await coach.signIn();
  await save(coach, await academy.sessionOf(academyClass, '2027-01-21'), [
    mark(child, 'present'),
  ]);
  await academy.addEnrollment(
    child,
    await academy.addClass(branch, { weekday: 6 }),
  );
  await academy.setClock('2027-02-01T09:00:00+09:00');
  await academy.runJobs();
  await coach.signIn();
  await coach.post(`/invoices/${invoice.id}/manual-payment`, {
    method: 'bank_transfer',
    paidOn: '2027-01-25',
  });
  expect(await noticeTitles(coach)).toContain('Ara has paid, but has no seat');
});
