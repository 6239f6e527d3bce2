import { expect, test, vi } from 'vitest';
import { socketFor } from '../support/http';
import { mark, ride, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const unread = async ({ parent }) =>
  (await parent.get('/notices/unread')).body.count;

test("a notice is worded in the reader's language and pushed to its owner alone", async () => {
  const {
    coach,
    session,
    children: [a, b],
  } = await academy.addRoster(['A', 'B']);
  const [mine, theirs] = await Promise.all(
    [a, b].map(({ parent }) => socketFor(academy.url, parent.accessToken)),
  );
  await save(coach, session, [{ ...mark(a, 'present'), ...ride(a) }]);

  const korean = await a.parent.get('/notices', undefined, {
    'accept-language': 'ko',
  });
  const link = { to: 'attendance', childId: a.id, date: '2027-01-21' };
  expect(korean.body.items).toMatchObject([
    {
      title: 'A: 출석, 차량 이용 예정',
      body: 'Tigers · 1월 21일 (목)',
      link,
      read: false,
    },
  ]);
  await vi.waitFor(
    () =>
      expect(mine.events.at(-1).message).toMatchObject({
        noticeId: korean.body.items[0].id,
        title: 'A: present, on the shuttle',
        link,
      }),
    10_000,
  );
  expect(theirs.events).toEqual([{ type: 'ready' }]);
});

test('a refused save leaves no notice and pushes nothing', async () => {
  const {
    coach,
    session,
    children: [a, b],
  } = await academy.addRoster(['A', 'B']);
  const refused = await save(coach, session, [
    mark(a, 'present'),
    mark(b, 'present', 'absent'),
  ]);
  expect(refused.status).toBe(409);
  expect(await academy.sentTo(a.parent.id)).toEqual([]);
  expect(await unread(a)).toBe(0);
});

test("notices come a page at a time, and reading marks only the reader's own", async () => {
  const {
    coach,
    session,
    children: [a, b],
  } = await academy.addRoster(['A', 'B']);
  await save(coach, session, [mark(b, 'absent')]);
  for (let turn = 0; turn < 32; turn++)
    await save(coach, session, [ride(a, turn % 2 === 0)]);
  const first = (await a.parent.get('/notices')).body;
  const second = (await a.parent.get(`/notices?cursor=${first.nextCursor}`))
    .body;
  const ids = [...first.items, ...second.items].map(notice => notice.id);
  expect(ids).toEqual([...new Set(ids)].sort((x, y) => y - x));
  expect([ids.length, await unread(a)]).toEqual([32, 32]);

  await a.parent.post('/notices/read', { id: ids[0] });
  expect(await unread(a)).toBe(31);
  await a.parent.post('/notices/read', { id: ids[3], andEarlier: true });
  expect([await unread(a), await unread(b)]).toEqual([2, 1]);
});
