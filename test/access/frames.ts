import { EVERYONE_IN_THE_ROOM, neighboursMessage } from './news';
import { only, open, own } from './world';

const ofMessage = only('coach', async world => ({
  id: (await neighboursMessage(world)).id,
}));

/** Every frame that a socket takes, listed as routes are. */
export const frameAccess = {
  auth: open(),
  ping: own(),
  join: only(EVERYONE_IN_THE_ROOM, ({ branch }) => ({ branchId: branch.id })),
  message: only(EVERYONE_IN_THE_ROOM, ({ branch }) => ({
    branchId: branch.id,
    body: 'Hello',
  })),
  pin: ofMessage,
  unpin: ofMessage,
};
