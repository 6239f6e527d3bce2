import { eraseMemberFromNews } from '@hoopbell/backend/services/news/membership';
import { expect, test } from 'vitest';
import { joinRoom } from '../support/chat';
import { addMessages, addRoom, enrolledAt } from '../support/messages';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

/** A room in which Juno has said something rude. */
async function rudeRoom() {
  const room = await addRoom(academy);
  await enrolledAt(academy, room.branch, room.mina);
  const [rude] = await addMessages(academy, room.branch, room.juno, [
    'Rude words',
  ]);
  return {
    ...room,
    rude,
    at: `/branches/${room.branch.id}`,
    join: account => joinRoom(academy.url, account, room.branch),
  };
}

test('reports on a message gather in one entry, alert staff once, and close when it is kept', async () => {
  const { branch, coach, mina, juno, rude, at } = await rudeRoom();
  const reports = `/messages/${rude.id}/reports`;
  const third = await enrolledAt(
    academy,
    branch,
    await academy.addParent(branch),
  );
  await Promise.all([
    mina.post(reports, { reason: 'abuse' }),
    mina.post(reports, { reason: 'abuse' }),
    third.post(reports, { reason: 'spam' }),
  ]);
  expect((await juno.post(reports, { reason: 'spam' })).body.code).toBe(
    'own_message',
  );
  expect((await coach.get(`${at}/reports`)).body.items).toMatchObject([
    { id: rude.id, reportCount: 2, reasons: ['abuse', 'spam'] },
  ]);
  expect(await academy.sentTo(coach.id)).toHaveLength(1);
  expect((await coach.get('/rooms')).body.items[0].reports).toBe(1);
  expect((await mina.get('/rooms')).body.items[0].reports).toBe(0);

  await coach.delete(reports);
  expect((await coach.get(`${at}/reports`)).body.items).toEqual([]);
});

test.each([
  [
    'removing a message',
    ({ coach, rude }) => coach.delete(`/messages/${rude.id}`),
  ],
  [
    'erasing its author',
    ({ juno }) =>
      academy.db
        .transaction()
        .execute(trx => eraseMemberFromNews(academy.context, trx, juno.id)),
  ],
])('%s leaves its words in no pin, report or notice', async (_, erase) => {
  const room = await rudeRoom();
  const { coach, mina, rude, at, join } = room;
  const admin = await join(coach);
  admin.send({ type: 'pin', id: rude.id });
  const { revision } = await admin.hears('pinned');
  await mina.post(`/messages/${rude.id}/reports`, { reason: 'abuse' });
  await erase(room);

  const gone = [{ id: rude.id, body: '', authorName: '', pinned: false }];
  expect((await mina.get(`${at}/messages`)).body).toMatchObject({
    items: gone,
    pins: [],
  });
  expect(
    (await mina.get(`${at}/messages/changes?since=${revision}`)).body.items,
  ).toMatchObject(gone);
  expect((await coach.get(`${at}/reports`)).body.items).toEqual([]);
  expect(
    await academy.sql`select id from notices where parent_id = ${mina.id}`,
  ).toEqual([]);
  admin.send({ type: 'pin', id: rude.id });
  expect(await admin.hears('error')).toMatchObject({ code: 'not_found' });
});

test('a block hides an author from history, the socket and the badge, until it is lifted', async () => {
  const { coach, mina, juno, rude, at, join } = await rudeRoom();
  const [reader, author, admin] = await Promise.all(
    [mina, juno, coach].map(join),
  );
  const seen = async () =>
    (await mina.get(`${at}/messages`)).body.items.map(item => item.body);
  await mina.post(`/messages/${rude.id}/block`);
  await reader.hears('rooms');
  author.send({ type: 'message', body: 'More' });
  await admin.hears('message');
  expect((await mina.get('/rooms')).body.items).toMatchObject([
    { unread: 0, lastSeq: 0 },
  ]);
  admin.send({ type: 'message', body: 'Calm down' });

  const staffs = await reader.hears('message');
  expect([staffs.body]).toEqual(await seen());
  expect((await mina.get('/rooms')).body).toMatchObject({
    items: [{ unread: 1 }],
    blocked: [{ name: 'Park Juno' }],
  });
  expect((await mina.post(`/messages/${staffs.id}/block`)).body.code).toBe(
    'staff_always_heard',
  );
  await mina.delete(`/blocks/${juno.id}`);
  expect(await seen()).toEqual(['Calm down', 'More', 'Rude words']);
});

test('a muted member cannot write until unmuted', async () => {
  const { coach, juno, at, join } = await rudeRoom();
  const author = await join(juno);
  await coach.put(`${at}/mutes/${juno.id}`);
  author.send({ type: 'message', body: 'More' });
  expect(await author.hears('error')).toMatchObject({ code: 'muted' });
  expect((await coach.get(`${at}/mutes`)).body.items).toEqual([
    { id: juno.id, name: 'Park Juno' },
  ]);

  await coach.delete(`${at}/mutes/${juno.id}`);
  author.send({ type: 'message', body: 'Sorry' });
  expect(await author.hears('message')).toMatchObject({ body: 'Sorry' });
});

test('a report after Keep reaches staff again, in a notice that quotes and opens the message', async () => {
  const { coach, mina, rude, at } = await rudeRoom();
  const reports = `/messages/${rude.id}/reports`;
  await mina.post(reports, { reason: 'spam' });
  await coach.delete(reports);
  await mina.post(reports, { reason: 'abuse' });

  expect(
    (await coach.get(`${at}/reports?only=${rude.id}`)).body.items,
  ).toMatchObject([{ id: rude.id, reportCount: 1, reasons: ['abuse'] }]);
  expect((await coach.get('/notices')).body.items).toMatchObject([
    {
      title: 'Park Juno: message reported',
      body: 'Abuse or harassment · “Rude words”',
      link: { to: 'reports', messageId: rude.id },
    },
    { body: 'Spam or advertising · “Rude words”' },
  ]);
  await coach.delete(`/messages/${rude.id}`);
  expect((await coach.get('/notices')).body.items).toEqual([]);
});

test('Keep and Pin are refused if they would do more than their sheet showed', async () => {
  const { branch, coach, mina, rude, join } = await rudeRoom();
  const reports = `/messages/${rude.id}/reports`;
  await mina.post(reports, { reason: 'spam' });
  await (await academy.addAdmin(branch)).post(reports, { reason: 'privacy' });
  expect((await coach.delete(reports, { reportCount: 1 })).body.code).toBe(
    'more_reports',
  );
  expect((await coach.delete(reports, { reportCount: 2 })).status).toBe(204);

  const [oldest] = await addMessages(academy, branch, coach, ['A', 'B', 'C'], {
    pinnedAt: academy.context.clock.now(),
  });
  const admin = await join(coach);
  admin.send({ type: 'pin', id: rude.id, displaces: null });
  expect((await admin.hears('error')).code).toBe('pins_changed');
  admin.send({ type: 'pin', id: rude.id, displaces: oldest.id });
  expect((await admin.hears('unpinned')).id).toBe(oldest.id);
});

test("a removed message's author can still be found and muted", async () => {
  const { coach, rude, at } = await rudeRoom();
  await coach.delete(`/messages/${rude.id}`);
  const [{ authorId, authorName }] = (await coach.get(`${at}/messages/removed`))
    .body.items;
  expect(authorName).toBe('Park Juno');
  await coach.put(`${at}/mutes/${authorId}`);
  expect((await coach.get(`${at}/members/${authorId}`)).body).toMatchObject({
    muted: true,
    barred: false,
  });
});

test('a pin by a blocked author is shown for as long as it is pinned', async () => {
  const { coach, mina, rude, at, join } = await rudeRoom();
  await mina.post(`/messages/${rude.id}/block`);
  const [reader, admin] = await Promise.all([mina, coach].map(join));
  admin.send({ type: 'pin', id: rude.id });

  const pin = { id: rude.id, body: 'Rude words' };
  expect(await reader.hears('pinned')).toMatchObject(pin);
  expect((await mina.get(`${at}/messages`)).body.pins).toMatchObject([pin]);
  expect((await mina.get('/home')).body.pin).toMatchObject(pin);
  expect((await mina.get('/notices')).body.items).toContainEqual(
    expect.objectContaining({ body: 'Rude words' }),
  );
  admin.send({ type: 'unpin', id: rude.id });
  expect(await reader.hears('unpinned')).toMatchObject({ withheld: true });
  expect((await mina.get(`${at}/messages`)).body.items).toEqual([]);
});
