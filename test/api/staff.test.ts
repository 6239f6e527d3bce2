import { CLOSE_SIGNED_OUT } from '@hoopbell/domain';
import { beforeEach, expect, test } from 'vitest';
import { joinRoom } from '../support/chat';
import { noticeTitles, unusedNumber } from '../support/guardians';
import { socketFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';
import { addStaffedBranch } from '../support/staff';

const academy = await sharedAcademy();

// An owner would otherwise be on the staff of every later test's branch.
beforeEach(async () => {
  await academy.sql`delete from staff where duty = 'owner'`;
});

const me = async account => (await account.get('/me')).body;
const BANK = {
  bankName: 'Shinhan Bank',
  bankAccount: '110-123-456789',
  bankHolder: 'HoopBell',
};

test('a manager runs coaches and attendants, and only an owner runs managers', async () => {
  const { at, attendant, coach, manager, owner } =
    await addStaffedBranch(academy);
  const give = async (by, { id }, duty) =>
    (await by.put(`${at}/staff/${id}`, { duty })).status;
  const listed = async () =>
    (await owner.get(`${at}/staff`)).body.items.map(
      each => `${each.duty} ${each.name}`,
    );

  expect(await give(manager, attendant, 'coach')).toBe(204);
  expect(await give(manager, coach, 'manager')).toBe(403);
  expect(await give(manager, manager, 'owner')).toBe(403);
  expect(await give(manager, owner, 'coach')).toBe(403);
  expect((await manager.delete(`${at}/staff/${owner.id}`)).status).toBe(403);
  expect(await give(owner, coach, 'manager')).toBe(204);
  expect((await manager.delete(`${at}/staff/${coach.id}`)).status).toBe(403);
  expect((await owner.delete(`${at}/staff/${manager.id}`)).status).toBe(204);

  expect(await listed()).toEqual([
    'owner Baek Seungho',
    'manager Kang Taeho',
    'coach Oh Soonhee',
  ]);
  expect(await noticeTitles(attendant)).toEqual(['Your duty is now Coach']);
});

test('a change to a duty that is no longer as shown is refused', async () => {
  const { at, coach, owner } = await addStaffedBranch(academy);
  await owner.put(`${at}/staff/${coach.id}`, { duty: 'manager' });
  const { body } = await owner.delete(`${at}/staff/${coach.id}`, {
    shownDuty: 'coach',
  });
  expect(body.code).toBe('duty_changed');
});

test('a demoted manager loses her socket, her invitations and what she was told about money', async () => {
  const { at, manager, owner } = await addStaffedBranch(academy);
  await manager.post(`${at}/staff-invitations`, {
    phone: unusedNumber(),
    duty: 'coach',
  });
  await manager.put(`${at}/details`, BANK);
  expect((await owner.get(`${at}/staff`)).body.invitations).toHaveLength(1);
  const socket = await socketFor(academy.url, manager.accessToken);

  await owner.put(`${at}/staff/${manager.id}`, { duty: 'attendant' });
  expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
  expect((await owner.get(`${at}/staff`)).body.invitations).toEqual([]);
  expect(await noticeTitles(manager)).toEqual(['Your duty is now Attendant']);
});

test('a removed coach cannot come back by an invitation that he had not used', async () => {
  const { at, coach, manager } = await addStaffedBranch(academy);
  const { body } = await manager.post(`${at}/staff-invitations`, {
    phone: coach.phone,
    duty: 'attendant',
  });
  await manager.delete(`${at}/staff/${coach.id}`);
  expect(
    (await coach.post('/invitations/accept', { code: body.code })).body.code,
  ).toBe('invitation_unknown');
  expect((await coach.get(`${at}/runs`)).status).toBe(403);
});

test('a second invitation adds a branch, each with its own duty, and demotes nobody', async () => {
  const { at, branch, manager, owner } = await addStaffedBranch(academy);
  const mapo = await academy.addBranch({ name: 'Mapo' });
  for (const { id } of [branch, mapo]) {
    const { body } = await owner.post(`/branches/${id}/staff-invitations`, {
      phone: manager.phone,
      duty: 'coach',
    });
    await manager.post('/invitations/accept', { code: body.code });
  }
  expect(await me(manager)).toMatchObject({
    adminBranchId: mapo.id,
    duty: 'coach',
    workplaces: [
      { id: branch.id, name: 'Gangnam', duty: 'manager' },
      { id: mapo.id, name: 'Mapo', duty: 'coach' },
    ],
  });
  expect((await manager.get(`${at}/details`)).status).toBe(200);
  expect((await manager.get(`/branches/${mapo.id}/details`)).status).toBe(403);

  const workAt = ({ id }) => manager.put('/me/workplace', { branchId: id });
  expect((await workAt(await academy.addBranch())).status).toBe(403);
  expect((await workAt(branch)).body.duty).toBe('manager');

  await owner.delete(`${at}/staff/${manager.id}`);
  expect(await me(manager)).toMatchObject({
    role: 'admin',
    adminBranchId: mapo.id,
  });
  await owner.delete(`/branches/${mapo.id}/staff/${manager.id}`);
  expect(await me(manager)).toMatchObject({
    role: 'parent',
    adminBranchId: null,
  });
});

test('the academy always keeps an owner, even when two remove each other at once', async () => {
  const { at, manager, owner } = await addStaffedBranch(academy);
  expect((await owner.delete(`${at}/staff/${owner.id}`)).body.code).toBe(
    'last_owner',
  );
  expect((await owner.get('/me/deletion')).body.lastOwner).toBe(true);
  await owner.put(`${at}/staff/${manager.id}`, { duty: 'owner' });

  const answers = await Promise.all([
    owner.delete(`${at}/staff/${manager.id}`),
    manager.delete(`${at}/staff/${owner.id}`),
  ]);
  expect(answers.map(each => each.status).sort()).toEqual([204, 403]);
  expect(
    await academy.sql`select count(*) = (select count(*) from branches) as everywhere
      from staff where duty = 'owner' group by parent_id`,
  ).toEqual([{ everywhere: true }]);
});

test('an owner adds a branch once, renames it, and removes it only while unused', async () => {
  const { at, branch, owner, log } = await addStaffedBranch(academy);
  const add = (name, key) =>
    owner.post(
      '/branches',
      { name, district: '송파구' },
      { 'idempotency-key': key },
    );
  const { body: added } = await add('잠싦', 'first');
  expect((await add('잠싦', 'first')).body.id).toBe(added.id);
  expect((await add(' GANGNAM', 'second')).body.fields).toHaveProperty('name');

  const path = `/branches/${added.id}`;
  const rename = name =>
    owner.put(`${path}/name`, { name, district: '송파구', shown: added });
  expect((await rename('잠실')).status).toBe(200);
  expect((await rename('석촌')).body.code).toBe('edited_meanwhile');
  const found = await academy.anyone.get(
    `/branches?q=${encodeURIComponent('잠실')}`,
  );
  expect(found.body.items).toMatchObject([{ id: added.id }]);

  await owner.put('/me/workplace', { branchId: added.id });
  expect((await owner.delete(at)).body.code).toBe('branch_in_use');
  expect((await owner.delete(path)).status).toBe(204);
  expect(await me(owner)).toMatchObject({
    adminBranchId: branch.id,
    duty: 'owner',
  });
  expect(await log()).toMatchObject([
    { action: 'branch.removed', before: { branchName: '잠실' } },
  ]);
});

test('a new bank account is told to the owner and every manager, and to nobody else', async () => {
  const { at, branch, attendant, coach, manager, owner, log } =
    await addStaffedBranch(academy);
  const colleague = await academy.addAdmin(branch);
  await manager.put(`${at}/details`, BANK);
  await manager.put(`${at}/details`, { ...BANK, address: '12 Teheran-ro' });
  await manager.put(`${at}/details`, {
    ...BANK,
    bankAccount: '333-01-9876543',
  });

  const told = await Promise.all(
    [owner, manager, colleague, coach, attendant].map(noticeTitles),
  );
  expect(told.map(titles => titles.length)).toEqual([2, 2, 2, 0, 0]);
  expect((await owner.get('/notices')).body.items[0].workplaceId).toBe(
    branch.id,
  );
  expect((await academy.sentTo(owner.email)).join()).toContain(
    '333-01-9876543',
  );
  expect((await log())[0]).toMatchObject({
    actorId: manager.id,
    changes: [
      { label: 'Account', before: BANK.bankAccount, after: '333-01-9876543' },
    ],
  });
});

test('an attendant writes in the room, but does not speak for the branch', async () => {
  const { branch, attendant, coach } = await addStaffedBranch(academy);
  const badges = [];
  for (const author of [attendant, coach]) {
    const room = await joinRoom(academy.url, author, branch);
    room.send({ type: 'message', body: 'The van is ten minutes late' });
    const { staff, visitor } = await room.hears('message');
    badges.push({ staff, visitor });
    room.close();
  }
  expect(badges).toEqual([
    { staff: false, visitor: false },
    { staff: true, visitor: false },
  ]);
});
