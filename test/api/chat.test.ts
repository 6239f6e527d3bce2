import { recheckRooms } from '@hoopbell/backend/db/publish';
import { MINUTE } from '@hoopbell/domain';
import { expect, onTestFinished, test } from 'vitest';
import { joinRoom } from '../support/chat';
import { addMessages, addRoom, numbered } from '../support/messages';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const join = (account, branch?) => joinRoom(academy.url, account, branch);
const bodies = messages => messages.map(message => message.body);
const history = async (account, branch) =>
  (await account.get(`/branches/${branch.id}/messages`)).body;

test('a message reaches its own room with a name and no phone number', async () => {
  const { branch, coach, mina } = await addRoom(academy);
  const other = await addRoom(academy);
  const [sender, reader, outsider] = await Promise.all([
    join(coach, branch),
    join(mina, branch),
    join(other.mina, other.branch),
  ]);
  const body = '🏀'.repeat(1000);
  sender.send({ type: 'message', body: ` ${body}\n` });

  expect(await reader.hears('message')).toMatchObject({
    body,
    authorName: 'Han Sangwoo',
    staff: true,
    pinned: false,
  });
  expect(
    JSON.stringify([reader.events, await history(mina, branch)]),
  ).not.toContain(coach.phone);
  outsider.send({ type: 'join', branchId: branch.id });
  outsider.send({ type: 'message', branchId: branch.id, body: 'Let me in' });
  await outsider.hears('error', 2);
  expect(outsider.heard('error').map(error => error.code)).toEqual([
    'not_in_room',
    'not_in_room',
  ]);
  expect(outsider.heard('message')).toEqual([]);
});

test("a child's enrollment opens another branch's room, and its end closes it on an open socket", async () => {
  const { branch, coach } = await addRoom(academy);
  const { mina: visitor } = await addRoom(academy);
  const { id } = await academy.addEnrollment(
    await academy.addChild(visitor),
    await academy.addClass(branch),
  );
  expect((await visitor.get('/rooms')).body.items).toHaveLength(2);
  const [sender, reader] = await Promise.all([
    join(coach, branch),
    join(visitor, branch),
  ]);
  sender.send({ type: 'message', body: 'Before' });
  await reader.hears('message');

  await academy.sql`update enrollments set status = 'ended', last_day = first_day where id = ${id}`;
  await recheckRooms(academy.db, visitor.id);
  await reader.hears('rooms');
  sender.send({ type: 'message', body: 'After' });
  await sender.hears('message', 2);
  reader.send({ type: 'message', body: 'Still here?' });
  expect(await reader.hears('error')).toMatchObject({ code: 'not_in_room' });
  expect(bodies(reader.heard('message'))).toEqual(['Before']);
});

test('a message sent again, even from two sockets at once, appears once', async () => {
  const { branch, mina, juno } = await addRoom(academy);
  const [first, second, reader] = await Promise.all(
    [mina, mina, juno].map(account => join(account, branch)),
  );
  const frame = { type: 'message', body: 'Once', clientId: 'abc' };
  first.send(frame);
  second.send(frame);
  const { id } = await first.hears('message');
  const later = await join(mina, branch);
  later.send(frame);
  expect(await later.hears('message')).toMatchObject({ id });
  later.send({ type: 'message', body: 'Next' });
  await reader.hears('message', 2);
  expect(bodies(reader.heard('message'))).toEqual(['Once', 'Next']);
});

test('a fourth pin unpins the one pinned earliest, and families get one notice a pin', async () => {
  const { branch, coach, mina } = await addRoom(academy);
  const [a, b, c, d] = await addMessages(academy, branch, coach, [
    'A',
    'B',
    'C',
    'D',
  ]);
  const [admin, reader] = await Promise.all([
    join(coach, branch),
    join(mina, branch),
  ]);
  for (const { id } of [c, a, b, b, d]) admin.send({ type: 'pin', id });
  await reader.hears('pinned', 5);

  expect(reader.heard('unpinned')).toMatchObject([{ id: c.id, pinned: false }]);
  expect(bodies((await history(mina, branch)).pins)).toEqual(['D', 'B', 'A']);
  expect((await academy.sentTo(mina.id)).sort()).toEqual(
    ['A', 'B', 'C', 'D'].map(body => `Pinned news from Gangnam\n${body}`),
  );
  expect(await academy.sentTo(coach.id)).toEqual([]);
});

test("only the branch's administrators pin and unpin", async () => {
  const { branch, coach, mina } = await addRoom(academy);
  const [{ id }] = await addMessages(academy, branch, coach, ['A']);
  for (const account of [mina, (await addRoom(academy)).coach]) {
    const socket = await join(account);
    socket.send({ type: 'pin', id });
    socket.send({ type: 'unpin', id });
    await socket.hears('error', 2);
    expect(socket.heard('error')).toMatchObject(
      Array(2).fill({ code: 'forbidden', ref: id }),
    );
  }
});

test('simultaneous pins leave three, and a listener never sees four', async () => {
  const { branch, coach, mina } = await addRoom(academy);
  const messages = await addMessages(
    academy,
    branch,
    coach,
    numbered('Pin', 12),
  );
  const reader = await join(mina, branch);
  const admins = await Promise.all(messages.map(() => join(coach, branch)));
  admins.forEach((admin, index) =>
    admin.send({ type: 'pin', id: messages[index].id }),
  );
  await reader.hears('pinned', 12);

  const seen = new Set();
  for (const { type, body } of reader.events) {
    if (type === 'pinned') expect(seen.add(body).size).toBeLessThan(4);
    if (type === 'unpinned') seen.delete(body);
  }
  expect(seen.size).toBe(3);
  expect(new Set(bodies((await history(mina, branch)).pins))).toEqual(seen);
});

test('history comes in pages without gaps, and reading clears the unread count for good', async () => {
  const { branch, coach, mina } = await addRoom(academy);
  const sent = await addMessages(academy, branch, coach, numbered('News', 65));
  const read = [];
  let query = '';
  do {
    const { items, nextCursor } = (
      await mina.get(`/branches/${branch.id}/messages${query}`)
    ).body;
    read.push(...items);
    query = nextCursor && `?cursor=${nextCursor}`;
  } while (query);
  expect(bodies(read).reverse()).toEqual(bodies(sent));

  const unread = async account =>
    (await account.get('/rooms')).body.items[0].unread;
  await academy.advance(MINUTE);
  expect(
    await Promise.all(
      [mina, coach, await academy.addParent(branch)].map(unread),
    ),
  ).toEqual([65, 0, 0]);
  for (const { seq } of [sent[59], sent[3]])
    await mina.put(`/branches/${branch.id}/messages/read`, { seq });
  expect(await unread(mina)).toBe(5);
});

test("a bad frame is refused in the account's language, and the socket goes on", async () => {
  const branch = await academy.addBranch();
  const socket = await join(
    await academy.addParent(branch, { language: 'ko' }),
  );
  socket.send({ type: 'message', body: '안녕하세요' });
  socket.send({ type: 'join', branchId: branch.id });
  for (const body of ['가'.repeat(1001), ' \u200b\n', 'a\0b'])
    socket.send({ type: 'message', body, clientId: 'x' });
  socket.raw.send('{');
  socket.send({ type: 'pin', id: 7 });
  socket.send({ type: 'ping' });
  await socket.hears('pong');
  expect(socket.heard('error')).toMatchObject([
    { code: 'join_first' },
    { ref: 'x', fields: { body: '입력한 내용이 너무 깁니다.' } },
    { fields: { body: '필수 항목입니다.' } },
    { fields: { body: '보이지 않는 특수 문자를 지워 주세요.' } },
    { code: 'unreadable' },
    { code: 'invalid_input' },
  ]);
  socket.send({ type: 'message', body: 'x'.repeat(20_000) });
  expect(await socket.closed).toBe(1009);
});

test('an account sends thirty messages a minute, over all its sockets', async () => {
  const { branch, mina } = await addRoom(academy);
  const [first, second] = await Promise.all([
    join(mina, branch),
    join(mina, branch),
  ]);
  for (const body of numbered('Hi', 30)) first.send({ type: 'message', body });
  await second.hears('message', 30);
  second.send({ type: 'message', body: 'More' });
  expect(await second.hears('error')).toMatchObject({ code: 'throttled' });
  await academy.advance(MINUTE);
  second.send({ type: 'message', body: 'Later' });
  expect(await first.hears('message', 31)).toMatchObject({ body: 'Later' });
});

test('a flood is refused while earlier frames still wait for the database', async () => {
  const { branch, mina } = await addRoom(academy);
  const socket = await join(mina, branch);
  await academy.db.transaction().execute(async trx => {
    await trx
      .selectFrom('branches')
      .select('id')
      .where('id', '=', branch.id)
      .forUpdate()
      .execute();
    socket.send({ type: 'message', body: 'Stuck' });
    for (let count = 0; count < 100; count++)
      socket.send({ type: 'join', branchId: branch.id });
    expect(await socket.hears('error', 40)).toMatchObject({
      code: 'throttled',
    });
  });
  expect(await socket.hears('message')).toMatchObject({ body: 'Stuck' });
});

test.each(['send', 'ping', 'pong'])(
  'a socket that will not stop (%s) is dropped',
  async kind => {
    const socket = await join((await addRoom(academy)).mina);
    for (let count = 0; count < 400; count++)
      socket.raw[kind]('{"type":"ping"}');
    expect(await socket.closed).toBe(1006);
  },
);

test('a message sent to one server process reaches a client of another', async () => {
  const { branch, coach, mina } = await addRoom(academy);
  const second = await spawnServer(academy.databaseUrl);
  onTestFinished(() => second.kill());
  const [here, there] = await Promise.all([
    join(coach, branch),
    joinRoom(second.url, mina, branch),
  ]);
  here.send({ type: 'message', body: 'Across' });
  await there.hears('message');
  there.send({ type: 'message', body: 'And back' });
  await Promise.all([here.hears('message', 2), there.hears('message', 2)]);
  for (const socket of [here, there])
    expect(bodies(socket.heard('message'))).toEqual(['Across', 'And back']);
});
