import { addMessages } from '../support/messages';
import { guarded, own } from './world';

async function neighboursMessage({ academy, branch }) {
  const neighbour = await academy.addParent(branch);
  const [message] = await addMessages(academy, branch, neighbour, ['Hello']);
  return message;
}

const ofBranch = (rest = {}) =>
  guarded(({ branch }) => ({ id: branch.id, ...rest }));
const ofMessage = (rest = {}) =>
  guarded(async world => ({
    id: (await neighboursMessage(world)).id,
    ...rest,
  }));
const ofMember = guarded(async world => ({
  id: world.branch.id,
  memberId: (await neighboursMessage(world)).authorId,
}));

export const newsAccess = {
  'GET /rooms': own(),
  'GET /branches/:id/messages': ofBranch(),
  'GET /branches/:id/messages/changes': ofBranch({ since: '0' }),
  'PUT /branches/:id/messages/read': ofBranch({ seq: 1 }),
  'POST /messages/:id/reports': ofMessage({ reason: 'spam' }),
  'POST /messages/:id/block': ofMessage(),
  'DELETE /blocks/:id': own(({ coach }) => ({ id: coach.id })),
  'GET /branches/:id/reports': ofBranch(),
  'DELETE /messages/:id/reports': ofMessage(),
  'DELETE /messages/:id': ofMessage(),
  'GET /branches/:id/mutes': ofBranch(),
  'PUT /branches/:id/mutes/:memberId': ofMember,
  'DELETE /branches/:id/mutes/:memberId': ofMember,
};
