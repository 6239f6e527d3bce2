import { addMessages } from '../support/messages';
import { only, own } from './world';

export const EVERYONE_IN_THE_ROOM = 'view neighbour attendant';

export async function neighboursMessage({ academy, branch }) {
  const neighbour = await academy.addParent(branch);
  const [message] = await addMessages(academy, branch, neighbour, ['Hello']);
  return message;
}

const ofBranch = (who, rest = {}) =>
  only(who, ({ branch }) => ({ id: branch.id, ...rest }));
const ofMessage = (who, rest = {}) =>
  only(who, async world => ({
    id: (await neighboursMessage(world)).id,
    ...rest,
  }));
const ofMember = only('coach', async world => ({
  id: world.branch.id,
  memberId: (await neighboursMessage(world)).authorId,
}));

const ofAccount = only('manager', async ({ academy, branch }) => ({
  id: branch.id,
  parentId: (await academy.addParent(branch)).id,
}));

export const newsAccess = {
  'GET /rooms': own(),
  'GET /branches/:id/messages': ofBranch(EVERYONE_IN_THE_ROOM),
  'GET /branches/:id/messages/changes': ofBranch(EVERYONE_IN_THE_ROOM, {
    since: '0',
  }),
  'PUT /branches/:id/messages/read': ofBranch(EVERYONE_IN_THE_ROOM, { seq: 1 }),
  'POST /messages/:id/reports': ofMessage(EVERYONE_IN_THE_ROOM, {
    reason: 'spam',
  }),
  'POST /messages/:id/block': ofMessage(EVERYONE_IN_THE_ROOM),
  'DELETE /blocks/:id': own(({ coach }) => ({ id: coach.id })),
  'GET /branches/:id/reports': ofBranch('coach'),
  'DELETE /messages/:id/reports': ofMessage('coach'),
  'DELETE /messages/:id': ofMessage('coach'),
  'GET /branches/:id/messages/removed': ofBranch('coach'),
  'GET /branches/:id/visitors': ofBranch('coach'),
  'GET /branches/:id/members/:memberId': ofMember,
  'GET /branches/:id/bars': ofBranch('manager'),
  'PUT /branches/:id/bars/:parentId': ofAccount,
  'DELETE /branches/:id/bars/:parentId': ofAccount,
  'GET /branches/:id/mutes': ofBranch('coach'),
  'PUT /branches/:id/mutes/:memberId': ofMember,
  'DELETE /branches/:id/mutes/:memberId': ofMember,
};
