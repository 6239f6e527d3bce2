import { routes } from '@hoopbell/backend/routes/index';
import { endpointName, endpoints } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { accessTable } from '../access';
import { buildWorld, callAs } from '../access/world';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const served = routes.map(({ endpoint }) => [endpointName(endpoint), endpoint]);

test('the routes served, declared and listed here are the same', () => {
  const names = served.map(([name]) => name).sort();
  expect(endpoints.map(endpointName).sort()).toEqual(names);
  expect(Object.keys(accessTable).sort()).toEqual(names);
});

test.each(served)('%s keeps out whom it should', async (name, endpoint) => {
  const world = await buildWorld(academy);
  const { kind, input } = accessTable[name];
  const request = await input(world);

  const nobody = await callAs(academy.anyone, endpoint, request);
  expect(nobody.body.code === 'signed_out').toBe(kind !== 'open');
  if (kind === 'open') return;

  for (const stranger of [world.otherFamily, world.otherAdmin]) {
    const { status, body } = await callAs(stranger, endpoint, request);
    expect([403, 404].includes(status), `status ${status}`).toBe(
      kind === 'guarded',
    );
    for (const secret of [
      world.child.id,
      world.child.name,
      world.parent.id,
      world.parent.phone,
    ]) {
      expect(JSON.stringify(body)).not.toContain(secret);
    }
  }

  // The rightful caller gets through, so the refusals above were about who asked.
  const rightful = endpoint.access === 'admin' ? world.coach : world.parent;
  const { status, body } = await callAs(rightful, endpoint, request);
  expect([401, 403, 404, 500]).not.toContain(status);
  if (status < 204)
    expect(endpoint.output.safeParse(body).error).toBeUndefined();
});
