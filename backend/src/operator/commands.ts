import { grantAdmin, grantOwner, revokeAdmin } from './admins';
import { addBranch, listBranches } from './branches';
import { showHistory } from './history';
import { inviteAdmin, setUp } from './inviting';
import { attachEmail } from './recovery';

export const commands = new Map([
  ['set-up', setUp],
  ['add-branch', addBranch],
  ['invite-admin', inviteAdmin],
  ['grant-admin', grantAdmin],
  ['grant-owner', grantOwner],
  ['revoke-admin', revokeAdmin],
  ['attach-email', attachEmail],
  ['list', listBranches],
  ['history', showHistory],
]);
