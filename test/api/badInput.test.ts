import { endpointName, endpoints } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { accessTable } from '../access';
import { buildWorld, callAs } from '../access/world';
import { spoiled } from '../support/badValues';
import { socketFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

test.each(endpoints.map(endpoint => [endpointName(endpoint), endpoint]))(
  '%s answers bad input without a fault',
  async (name, endpoint) => {
    const world = await buildWorld(academy);
    const caller = endpoint.access === 'admin' ? world.coach : world.parent;
    const valid = await accessTable[name].input(world);
    const paged = endpoint.input.shape?.cursor ? { cursor: '1' } : {};
    for (const input of [
      ...spoiled(valid),
      ...[...spoiled(paged)].map(page => ({ ...valid, ...page })),
      valid,
    ]) {
      const { status, body } = await callAs(caller, endpoint, input);
      expect(status, JSON.stringify(input).slice(0, 400)).toBeLessThan(500);
      if (status >= 400)
        expect(body).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
    }
  },
);

test.each([
  ['torn JSON', '{"identifier":', 400],
  ['a bare value', 'null', 400],
  ['a list', '[]', 422],
  ['no body', undefined, 422],
  [
    'deep nesting',
    `{"identifier":${'['.repeat(30_000)}${']'.repeat(30_000)}}`,
    422,
  ],
  ['a huge body', JSON.stringify({ identifier: 'x'.repeat(200_000) }), 413],
])('%s is refused plainly', async (_, body, status) => {
  const response = await fetch(`${academy.url}/auth/login`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json' },
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toHaveProperty('message');
});

test('a path that cannot be decoded is a 400', async () => {
  expect((await academy.anyone.get('/sessions/%E0%A4%A/roster')).status).toBe(
    400,
  );
});

test('every socket event answers bad input with an error event, and the socket lives on', async () => {
  const { branch, coach } = await buildWorld(academy);
  const message = await academy.insert('chatMessages', {
    branchId: branch.id,
    authorId: coach.id,
    body: 'Hello',
    createdAt: new Date(),
  });
  const frames = [
    { type: 'auth', token: coach.accessToken },
    { type: 'join', branchId: branch.id },
    { type: 'message', body: 'Hello', branchId: branch.id, clientId: 'first' },
    { type: 'pin', id: message.id },
    { type: 'unpin', id: message.id },
  ].flatMap(frame => [...spoiled(frame)]);

  const codes = new Set();
  // A socket each, because one that is flooded is refused before its frames are read.
  for (const frame of [...frames, null, [], 'join']) {
    const socket = await socketFor(academy.url, coach.accessToken);
    socket.send(frame);
    socket.send({ type: 'ping' });
    await expect
      .poll(() => socket.events, { interval: 2, timeout: 5000 })
      .toContainEqual({ type: 'pong' });
    socket.events.forEach(event => codes.add(event.code));
    socket.close();
  }
  expect(codes).toContain('invalid_input');
  expect(codes).not.toContain('server_fault');
});
