import { endpointName, endpoints, parseInput, Problem } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { accessTable } from '../access';
import {
  asReceived,
  buildWorld,
  callAs,
  rightfulCaller,
} from '../access/world';
import { damagedSheets, spoiled, withOddExtras } from '../support/badValues';
import { socketFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

// A read changes nothing, so one world serves them all.
const worldOfReads = await buildWorld(academy);

/** How the server's own parser refuses an input, if it does. A route goes no further with such a one. */
function schemaRefusal(endpoint, input) {
  try {
    parseInput(endpoint.input, asReceived(endpoint, input));
    return undefined;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { status: error.status, body: error.body('en') };
  }
}

/** Of the inputs that their schema refuses, one in so many is sent all the same. Every other input is sent. */
const SEND_EVERY = Number(process.env.SEND_EVERY ?? 11);
let refusals = 0;

test.each(endpoints.map(endpoint => [endpointName(endpoint), endpoint]))(
  '%s answers bad input without a fault',
  async (name, endpoint) => {
    const world =
      endpoint.method === 'GET' ? worldOfReads : await buildWorld(academy);
    const caller = await rightfulCaller(world, accessTable[name]);
    const valid = await accessTable[name].input(world);
    // Some of these have steps of their own ahead of the schema.
    const sendsAll = endpoint.upload || endpoint.action === 'public';
    const faults = [];
    for (const input of [
      ...spoiled(valid),
      ...withOddExtras(valid, endpoint.input.shape),
      valid,
    ]) {
      const refusal = !sendsAll && schemaRefusal(endpoint, input);
      const { status, body } =
        refusal && ++refusals % SEND_EVERY > 0
          ? refusal
          : await callAs(caller, endpoint, input);
      const explained = [body?.code, body?.message].every(
        part => typeof part === 'string',
      );
      if (status >= 500 || (status >= 400 && !explained))
        faults.push(`${status} for ${JSON.stringify(input).slice(0, 400)}`);
    }
    expect(faults).toEqual([]);
  },
);

test.each(endpoints.filter(({ upload }) => upload))(
  '$path refuses a damaged spreadsheet plainly',
  async endpoint => {
    const world = await buildWorld(academy);
    const valid = await accessTable[endpointName(endpoint)].input(world);
    for (const [name, bytes] of Object.entries(damagedSheets())) {
      const { status, body } = await callAs(world.coach, endpoint, {
        ...valid,
        file: bytes.toString('base64'),
      });
      expect([status, body.code], name).toEqual([422, 'not_a_spreadsheet']);
    }
  },
);

test.each([
  ['torn JSON', '{"identifier":', 400],
  ['a bare value', 'null', 400],
  ['a list', '[]', 422],
  ['no body', undefined, 422],
  [
    'a body under __proto__',
    '{"__proto__":{"identifier":"010-1234-5678","password":"not-her-password"}}',
    422,
  ],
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
      .poll(() => socket.events, { interval: 2 })
      .toContainEqual({ type: 'pong' });
    socket.events.forEach(event => codes.add(event.code));
    socket.close();
  }
  expect(codes).toContain('invalid_input');
  expect(codes).not.toContain('server_fault');
});
