import { expect, test } from 'vitest';
import { managedBranch } from '../support/classes';
import { noticeTitles } from '../support/guardians';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const send = ({ coach, academyClass }, fields = {}, headers = {}) =>
  coach.post(
    `/classes/${academyClass.id}/notices`,
    { body: 'Bring indoor shoes', ...fields },
    headers,
  );

test('a notice reaches each family of one class once, and staff see whom to call', async () => {
  const it = await managedBranch(academy);
  const { aram, bora, coach, academyClass, branch } = it;
  await academy.addEnrollment(
    await academy.addChild(aram.parent, { name: 'Ari' }),
    academyClass,
    { startMonth: '2027-02' },
  );
  const deskFamily = await academy.insert('families', {
    contactName: 'Choi Mina',
    contactPhone: '010-0006-0001',
    branchId: branch.id,
    createdAt: new Date(),
  });
  await academy.addEnrollment(
    await academy.addChild(deskFamily, { name: 'Suho' }),
    academyClass,
  );
  const outsider = await it.addPupil('Outsider');
  await academy.addEnrollment(
    outsider,
    await academy.addClass(branch, { weekday: 2 }),
    { startMonth: '2027-02' },
  );
  await bora.parent.patch('/me/notice-settings', { classNotices: false });

  const audiences = await coach.get(`/branches/${branch.id}/class-audiences`);
  expect(audiences.body.items.at(-1)).toMatchObject({
    id: academyClass.id,
    families: 3,
    withoutAccount: 1,
  });
  expect((await send(it, { shownFamilies: 2 })).body.code).toBe(
    'audience_changed',
  );

  await send(it, { shownFamilies: 3 }, { 'idempotency-key': 'shoes' });
  const { id } = (
    await send(it, { shownFamilies: 3 }, { 'idempotency-key': 'shoes' })
  ).body;
  expect(await academy.sentTo(aram.parent.phone)).toEqual([
    '[HoopBell] Notice for Tigers\nBring indoor shoes',
  ]);
  expect(await noticeTitles(outsider.parent)).toEqual([]);
  const { items } = (await aram.parent.get('/notices')).body;
  expect(items).toHaveLength(1);
  await aram.parent.post('/notices/read', { id: items[0].id });

  expect((await coach.get(`/class-notices/${id}`)).body.readers).toMatchObject([
    { childNames: ['Aram', 'Ari'], state: 'read', messaged: true },
    {
      childNames: ['Bora'],
      state: 'unread',
      messaged: false,
      phone: bora.parent.phone,
    },
    {
      childNames: ['Suho'],
      state: 'no_account',
      name: 'Choi Mina',
      phone: '010-0006-0001',
    },
  ]);
  expect(
    (await coach.get(`/branches/${branch.id}/class-notices`)).body.items,
  ).toMatchObject([{ id, families: 3, read: 1 }]);
});

test('at night it waits unless urgent, and withdrawing it stops what has not gone', async () => {
  const it = await managedBranch(academy);
  await it.travelTo('2027-01-21T22:00');
  const { id } = (await send(it)).body;
  await send(it, { body: 'The hall is flooded', urgent: true });
  await academy.runJobs();
  await it.coach.delete(`/class-notices/${id}`);

  await it.travelTo('2027-01-22T08:00');
  expect(await academy.sentTo(it.aram.parent.phone)).toEqual([
    expect.stringContaining('flooded'),
  ]);
  expect(await it.told(it.aram, 'class_notice')).toEqual([
    'The hall is flooded',
  ]);
});
