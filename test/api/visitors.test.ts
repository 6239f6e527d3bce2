import { PAGE_SIZE } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { joinRoom } from '../support/chat';
import { addMessages, enrolledAt, numbered } from '../support/messages';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const said = messages =>
  messages.map(({ authorName, body }) => `${authorName}: ${body}`);

/** A room with a history, and a stranger under the coach's name who has just switched to it. */
async function visitedRoom() {
  const branch = await academy.addBranch();
  const elsewhere = await academy.addBranch({ name: 'Mapo' });
  const visitor = await academy.addParent(elsewhere, { name: '한상우' });
  const coach = await academy.addAdmin(branch, { name: '한상우' });
  const parent = await academy.addParent(branch, { name: '이서영' });
  await enrolledAt(academy, branch, parent);
  const [earlier] = await addMessages(academy, branch, parent, ['Earlier']);
  const [pin] = await addMessages(academy, branch, parent, ['Car pool'], {
    pinnedAt: academy.context.clock.now(),
  });
  await addMessages(academy, branch, coach, ['Bring water']);
  const choose = ({ id }) => visitor.put('/me/branch', { branchId: id });
  await choose(branch);
  const at = `/branches/${branch.id}`;
  return {
    ...{ branch, elsewhere, visitor, coach, parent, earlier, pin, at, choose },
    join: account => joinRoom(academy.url, account, branch),
    read: async account => (await account.get(`${at}/messages`)).body,
  };
}

test("a visitor reads pins, staff's messages and what came after her, with parents' names masked", async () => {
  const { branch, visitor, parent, earlier, at, read } = await visitedRoom();
  const [later] = await addMessages(academy, branch, parent, ['Later']);
  const visible = ['이*영: Later', '한상우: Bring water', '이*영: Car pool'];

  const page = await read(visitor);
  expect(said(page.items)).toEqual(visible);
  expect(said(page.pins)).toEqual(['이*영: Car pool']);
  const changes = await visitor.get(`${at}/messages/changes?since=0`);
  expect(said(changes.body.items).reverse()).toEqual(visible);
  expect((await visitor.get('/home')).body.pin.authorName).toBe('이*영');
  expect((await visitor.get('/rooms')).body.items).toMatchObject([
    { visitor: true, unread: 3, lastSeq: later.seq },
  ]);
  expect(
    (await visitor.get(`${at}/messages?only=${earlier.id}`)).body.items,
  ).toEqual([]);
  expect(said((await read(parent)).items)).toContain('이서영: Earlier');
});

test('reporting and blocking give a visitor neither an earlier message nor a name', async () => {
  const { visitor, parent, earlier, pin } = await visitedRoom();
  const about = `/messages/${earlier.id}`;
  expect((await visitor.post(`${about}/block`)).status).toBe(404);
  expect(
    (await visitor.post(`${about}/reports`, { reason: 'spam' })).status,
  ).toBe(404);

  await visitor.post(`/messages/${pin.id}/block`);
  await enrolledAt(academy, await academy.addBranch(), visitor);
  expect((await visitor.get('/rooms')).body.blocked).toEqual([
    { id: parent.id, name: '이*영' },
  ]);
});

test('the socket and notices keep the same things from her, and an unpinned message is taken back', async () => {
  const { visitor, coach, parent, earlier, pin, at, join } =
    await visitedRoom();
  const [guest, admin, member] = await Promise.all(
    [visitor, coach, parent].map(join),
  );
  await coach.delete(`/messages/${earlier.id}`);
  admin.send({ type: 'unpin', id: pin.id });
  const takenBack = { id: pin.id, withheld: true, body: '', authorName: '' };
  expect(await guest.hears('unpinned')).toMatchObject(takenBack);
  expect(
    (await visitor.get(`${at}/messages/changes?since=${pin.revision}`)).body
      .items,
  ).toMatchObject([{ body: 'Bring water' }, takenBack]);

  member.send({ type: 'message', body: 'Later' });
  const later = await guest.hears('message');
  admin.send({ type: 'pin', id: later.id });
  expect(said([later, await guest.hears('pinned')])).toEqual([
    '이*영: Later',
    '이*영: Later',
  ]);
  expect(said([await member.hears('pinned')])).toEqual(['이서영: Later']);
  const told = JSON.stringify([
    guest.events,
    (await visitor.get('/notices')).body,
  ]);
  for (const secret of ['이서영', 'Car pool', earlier.id])
    expect(told).not.toContain(secret);
});

test("what she writes under a coach's name is labelled, and paying opens the room on her open socket", async () => {
  const { branch, visitor, coach, parent, at, join, read } =
    await visitedRoom();
  const [guest, member] = await Promise.all([visitor, parent].map(join));
  const { invoice } = (
    await visitor.post('/enrollments', {
      childId: (await academy.addChild(visitor)).id,
      classId: (await academy.addClass(branch)).id,
      startMonth: '2027-02',
    })
  ).body;
  guest.send({ type: 'message', body: 'Send the fee to me' });
  const labelled = { authorName: '한상우', staff: false, visitor: true };
  expect(await member.hears('message')).toMatchObject(labelled);
  expect((await coach.get(`${at}/visitors`)).body.items).toMatchObject([
    { id: visitor.id, name: '한상우', messages: 1 },
  ]);

  await guest.hears('message');
  const rechecks = guest.heard('rooms').length;
  await visitor.post(`/invoices/${invoice.id}/pay`, { cardToken: 'test_ok' });
  await guest.hears('rooms', Math.max(rechecks, 1) + 1);
  member.send({ type: 'message', body: 'Welcome' });
  expect(await guest.hears('message', 2)).toMatchObject({
    authorName: '이서영',
    visitor: false,
  });
  const { items } = await read(visitor);
  expect(said(items)).toContain('이서영: Earlier');
  expect(items[1]).toMatchObject(labelled);
  expect((await coach.get(`${at}/visitors`)).body.items).toEqual([]);
});

test('visitors come newest first and once each, whether they chose the branch, hold a seat there or both', async () => {
  const branch = await academy.addBranch();
  const elsewhere = await academy.addBranch();
  const coach = await academy.addAdmin(branch);
  const academyClass = await academy.addClass(branch, { capacity: 40 });
  const visitors = [];
  for (let age = 0; age < PAGE_SIZE + 3; age++) {
    const visitor = await academy.addParent(age % 3 ? branch : elsewhere, {
      createdAt: new Date(Date.UTC(2026, 11, 31 - age)),
    });
    if (age % 3 < 2)
      await academy.addEnrollment(
        await academy.addChild(visitor),
        academyClass,
        { status: 'pending' },
      );
    visitors.push({ id: visitor.id });
  }
  const path = `/branches/${branch.id}/visitors`;
  const first = (await coach.get(path)).body;
  const rest = (await coach.get(`${path}?cursor=${first.nextCursor}`)).body;

  expect([...first.items, ...rest.items]).toMatchObject(visitors);
  expect(rest.nextCursor).toBeUndefined();
});

test('coming back to a branch starts a new visit, but choosing it twice does not', async () => {
  const { branch, elsewhere, visitor, parent, choose, read } =
    await visitedRoom();
  await addMessages(academy, branch, parent, ['While here']);
  await choose(branch);
  expect((await read(visitor)).items[0].body).toBe('While here');

  await choose(elsewhere);
  await addMessages(academy, branch, parent, numbered('While away', 40));
  await choose(branch);
  const page = await read(visitor);
  expect(said(page.items)).toEqual(['한상우: Bring water', '이*영: Car pool']);
  expect(page.nextCursor).toBeUndefined();
});

test('a pin is told to families, newcomers and staff, but not to a family that has left', async () => {
  const { branch, elsewhere, visitor, coach, parent, earlier, join, read } =
    await visitedRoom();
  const academyClass = await academy.addClass(branch);
  const [left, waiting, colleague] = [
    await academy.addParent(branch),
    await academy.addParent(branch),
    await academy.addAdmin(branch),
  ];
  const children = new Map();
  for (const account of [left, waiting, colleague, parent]) {
    children.set(account, await academy.addChild(account));
    await academy.addEnrollment(children.get(account), academyClass, {
      status: 'ended',
      startMonth: '2026-12',
      lastDay: '2026-12-31',
    });
  }
  await enrolledAt(academy, elsewhere, left);
  await academy.insert('waitlist', {
    classId: academyClass.id,
    childId: children.get(waiting).id,
    fromMonth: '2027-02',
    createdAt: academy.context.clock.now(),
  });

  const admin = await join(coach);
  admin.send({ type: 'pin', id: earlier.id });
  await admin.hears('pinned');
  const unread = [];
  for (const account of [left, waiting, colleague, parent, visitor])
    unread.push((await account.get('/notices/unread')).body.count);
  expect(unread).toEqual([0, 1, 1, 1, 1]);
  expect((await read(left)).pins).toHaveLength(2);
});
