import { addAbsences, choice } from '../support/makeups';
import { guarded, own } from './world';

async function chosen(world) {
  const { missed, slot } = await addAbsences(
    world.academy,
    {
      ...world,
      children: [world.child],
    },
    { startTime: '10:00' },
  );
  return choice(world.child, missed, slot, 'Had a cold');
}

async function requested(world) {
  const input = await chosen(world);
  return { input, id: (await world.parent.post('/makeups', input)).body.id };
}

export const makeupsAccess = {
  'GET /makeups': own(world => requested(world).then(() => ({}))),
  'GET /makeup-slots': guarded(async world => {
    const { childId, missedSessionId } = await chosen(world);
    return { childId, missedSessionId };
  }),
  'POST /makeups': guarded(chosen),
  'PUT /makeups': guarded(async world => (await requested(world)).input),
  'GET /branches/:id/makeups': guarded(async world => ({
    id: world.branch.id,
    view: 'waiting',
    cursor: (await requested(world)).id,
  })),
  'POST /makeups/:id/approve': guarded(async world => {
    const { id, input } = await requested(world);
    return { id, targetSessionId: input.targetSessionId };
  }),
  'POST /makeups/:id/decline': guarded(async world => ({
    id: (await requested(world)).id,
    reason: 'A match is on that day',
  })),
};
