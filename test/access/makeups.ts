import { addAbsences, choice } from '../support/makeups';
import { only, own, perWorld } from './world';

const chosen = perWorld(async world => {
  const { missed, slot } = await addAbsences(
    world.academy,
    {
      ...world,
      children: [world.child],
    },
    { startTime: '10:00' },
  );
  return choice(world.child, missed, slot, 'Had a cold');
});

const requested = perWorld(async world => {
  const input = await chosen(world);
  return { input, id: (await world.parent.post('/makeups', input)).body.id };
});

export const makeupsAccess = {
  'GET /makeup-absences': own(),
  'GET /makeups': own(world => requested(world).then(() => ({}))),
  'GET /makeup-slots': only('full', async world => {
    const { childId, missedSessionId } = await chosen(world);
    return { childId, missedSessionId };
  }),
  'POST /makeups': only('full', chosen),
  'PUT /makeups': only('full', async world => (await requested(world)).input),
  'GET /branches/:id/makeups': only('coach', async world => ({
    id: world.branch.id,
    view: 'waiting',
    cursor: (await requested(world)).id,
  })),
  'POST /makeups/:id/approve': only('coach', async world => {
    const { id, input } = await requested(world);
    return { id, targetSessionId: input.targetSessionId };
  }),
  'POST /makeups/:id/withdraw': only('full', async world => ({
    id: (await requested(world)).id,
  })),
  'POST /makeups/:id/another-slot': only('coach', async world => ({
    id: (await requested(world)).id,
    reason: 'A match is on that day',
  })),
  'DELETE /makeups/:id/another-slot': only('coach', async world => {
    const { id } = await requested(world);
    await world.coach.post(`/makeups/${id}/another-slot`, {
      reason: 'A match',
    });
    return { id };
  }),
  'POST /makeups/:id/decline': only('coach', async world => ({
    id: (await requested(world)).id,
    reason: 'A match is on that day',
  })),
};
