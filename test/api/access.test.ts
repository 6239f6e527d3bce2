import { authenticate } from '@hoopbell/backend/access/authenticate';
import { authorize } from '@hoopbell/backend/access/authorize';
import { routes } from '@hoopbell/backend/routes/index';
import { clientEvent, endpointName, endpoints } from '@hoopbell/domain';
import { expect, test, vi } from 'vitest';
import { accessTable } from '../access';
import { admittedBy, castFor, WITHOUT_MONEY } from '../access/cast';
import { frameAccess } from '../access/frames';
import { buildWorld, callAs, rightfulCaller } from '../access/world';
import { socketFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const served = routes.map(({ endpoint }) => [endpointName(endpoint), endpoint]);

// A refusal or a read changes nothing, so one world serves them all.
const world = await buildWorld(academy);
const cast = await castFor(world);

const everyone = Object.keys(cast);
const insiders = admittedBy('view attendant');
const expected = ({ kind, who }) =>
  kind === 'guarded' ? admittedBy(who) : everyone;
const isRefusal = ({ status }) => status === 403 || status === 404;

async function whoPasses(attempt) {
  const passed = await Promise.all(everyone.map(attempt));
  return everyone.filter((_, index) => passed[index]).sort();
}

function expectNoSecrets({ child, parent }, body, caller) {
  for (const secret of [child.id, child.name, parent.id, parent.phone])
    expect(JSON.stringify(body), caller).not.toContain(secret);
}

/** A field that is about money, with any value but an empty one. */
const MONEY =
  /"\w*(amount|balance|bank|bill|fee|invoice|owed|paid|price)\w*":(?!null|\[\]|0[,}])/i;

/** Asks the server's gate alone, so that a write that would be let in is not made. */
async function passesGate({ accessToken }, endpoint, request) {
  const { context } = academy;
  const caller = await authenticate(context, accessToken);
  return authorize(context, caller, endpoint, request).then(
    () => true,
    () => false,
  );
}

test('the routes and frames served, declared and listed here are the same', () => {
  const names = served.map(([name]) => name).sort();
  expect(endpoints.map(endpointName).sort()).toEqual(names);
  expect(Object.keys(accessTable).sort()).toEqual(names);
  expect(Object.keys(frameAccess)).toEqual(
    clientEvent.options.map(frame => frame.shape.type.value),
  );
});

test.each(served)('%s keeps out whom it should', async (name, endpoint) => {
  const line = accessTable[name];
  const request = line.kind === 'open' ? {} : await line.input(world);
  const nobody = await callAs(academy.anyone, endpoint, request);
  expect(nobody.body.code === 'signed_out').toBe(line.kind !== 'open');
  if (line.kind === 'open') return;
  const reads = endpoint.method === 'GET';
  if (line.kind === 'own' && !reads) return;

  const admitted = expected(line);
  const passed = await whoPasses(async caller => {
    if (!reads && admitted.includes(caller))
      return passesGate(cast[caller], endpoint, request);
    const answer = await callAs(cast[caller], endpoint, request);
    expect(answer.status, caller).toBeLessThan(500);
    if (isRefusal(answer) || !insiders.includes(caller))
      expectNoSecrets(world, answer.body, caller);
    if (WITHOUT_MONEY.includes(caller))
      expect(JSON.stringify(answer.body), caller).not.toMatch(MONEY);
    if (answer.status === 200)
      expect(endpoint.output.safeParse(answer.body).error).toBeUndefined();
    return !isRefusal(answer);
  });
  expect(passed).toEqual([...admitted].sort());
});

test.each(
  Object.entries(frameAccess).filter(([, line]) => line.kind !== 'open'),
)('the frame %s keeps out whom it should', async (type, line) => {
  const frame = { type, ...(await line.input(world)) };
  const passed = await whoPasses(async caller => {
    const socket = await socketFor(academy.url, cast[caller].accessToken);
    const heard = wanted => socket.events.some(event => event.type === wanted);
    // Frames are answered in order, so a refusal comes before the pong.
    socket.send(frame);
    socket.send({ type: 'ping' });
    await vi.waitUntil(() => heard('pong'), { timeout: 15_000, interval: 5 });
    socket.close();
    return !heard('error');
  });
  expect(passed).toEqual([...expected(line)].sort());
});

// A write that is let in may use up its record, so each gets a small world of its own.
test.each(
  served.filter(
    ([name, { method }]) =>
      method !== 'GET' && accessTable[name]?.kind !== 'open',
  ),
)('%s serves its rightful caller', async (name, endpoint) => {
  const own = await buildWorld(academy);
  const line = accessTable[name];
  const request = await line.input(own);
  if (line.kind === 'own')
    expectNoSecrets(
      own,
      (await callAs(own.otherAdmin, endpoint, request)).body,
      'a stranger',
    );

  const { status, body } = await callAs(
    await rightfulCaller(own, line),
    endpoint,
    request,
  );
  expect([401, 403, 404, 500]).not.toContain(status);
  if (status < 204)
    expect(endpoint.output.safeParse(body).error).toBeUndefined();
});
