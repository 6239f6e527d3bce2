import * as z from 'zod';
import { DUTIES, GUARDIAN_KINDS } from '../access';
import { parentSchema } from '../auth/schemas';
import { byId, endpoint, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import {
  invitationCodeField,
  invitationPreviewSchema,
  madeInvitationSchema,
} from './schemas';

const withCode = z.object({ code: invitationCodeField });

export const invitationsApi = {
  inviteGuardian: endpoint({
    method: 'POST',
    path: '/families/:id/invitations',
    action: 'guardians.manage',
    on: ['guardians', 'id'],
    summary:
      "Invite a number into a family, in place of any open invitation to it; staff invite only the family's own number, and only its first guardian",
    input: byId.extend({ phone: field.mobile, access: z.enum(GUARDIAN_KINDS) }),
    output: madeInvitationSchema,
  }),
  inviteStaff: endpoint({
    method: 'POST',
    path: '/branches/:id/staff-invitations',
    action: 'staff.manage',
    summary:
      'Invite a number to a duty that the caller may give, in place of any open invitation to it',
    input: byId.extend({ phone: field.mobile, duty: z.enum(DUTIES) }),
    output: madeInvitationSchema,
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/invitations/:id',
    action: 'invitation.revoke',
    summary: 'Make an open invitation useless',
    input: byId,
    output: noOutput,
  }),
  preview: endpoint({
    // A query would put the code into the logs of proxies.
    method: 'POST',
    path: '/invitations/preview',
    action: 'public',
    summary: 'Who invites, and to what',
    input: withCode,
    output: invitationPreviewSchema,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invitations/accept',
    action: 'account.use',
    summary:
      "Accept an invitation to the caller's number; for a full guardian this also records the guardian's consent",
    input: withCode,
    output: parentSchema,
  }),
};
