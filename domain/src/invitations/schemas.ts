import * as z from 'zod';
import { DUTIES, GUARDIAN_KINDS } from '../access';
import * as field from '../core/fields';
import { readInvitationCode } from './rules';

/** A pasted message may be longer than a field takes, so its code is picked out first. */
export const invitationCodeField = z
  .string()
  .max(2000, field.because('too_long'))
  .overwrite(text => readInvitationCode(text) ?? text)
  .pipe(field.typed(readInvitationCode, 'bad_invitation_code'));

/** What an invitation gives: `access` to a family, or a `duty` at the branch. */
const offerSchema = z.object({
  access: z.enum(GUARDIAN_KINDS).nullable(),
  duty: z.enum(DUTIES).nullable(),
  branchName: z.string(),
  expiresAt: field.instant,
});
export type InvitationOffer = z.infer<typeof offerSchema>;

/** All that the holder of a code learns before accepting: neither its number nor any child. */
export const invitationPreviewSchema = offerSchema.extend({
  invitedBy: z.string(),
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

/** An open invitation, for those who may revoke it. */
export const invitationSchema = offerSchema.extend({
  id: field.id,
  phone: z.string(),
  branchId: field.id,
  familyId: field.id.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** Only a hash of the code is stored, so this is the one time that it is told. */
export const madeInvitationSchema = invitationSchema.extend({
  code: z.string(),
  url: z.string(),
});
export type MadeInvitation = z.infer<typeof madeInvitationSchema>;
