import { grantAdmin, inviteAdmin, revokeAdmin } from './admins';
import { addBranch, listBranches } from './branches';
import { showHistory } from './history';
import { attachEmail } from './recovery';

export const commands = new Map([
  ['add-branch', addBranch],
  ['invite-admin', inviteAdmin],
  ['grant-admin', grantAdmin],
  ['revoke-admin', revokeAdmin],
  ['attach-email', attachEmail],
  ['list', listBranches],
  ['history', showHistory],
]);
