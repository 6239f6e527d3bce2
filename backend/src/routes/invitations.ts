import { invitationsApi } from '@hoopbell/domain';
import {
  inviteGuardian,
  inviteStaff,
  revokeInvitation,
} from '../flows/invitations/invite';
import { acceptInvitation } from '../flows/invitations/join';
import { previewInvitation } from '../services/invitations/redeem';
import { created, route } from './route';

export const invitationsRoutes = [
  route(invitationsApi.inviteGuardian, inviteGuardian, created),
  route(invitationsApi.inviteStaff, inviteStaff, created),
  route(invitationsApi.revoke, revokeInvitation),
  route(invitationsApi.preview, previewInvitation),
  route(invitationsApi.accept, acceptInvitation),
];
