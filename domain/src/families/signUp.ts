import * as z from 'zod';
import { newPasswordField, phoneProofField } from '../auth/schemas';
import * as field from '../core/fields';
import { invitationCodeField } from '../invitations/schemas';
import { childInput } from './schemas';

export const MAX_CHILDREN = 30;

const consent = z
  .boolean()
  .refine(given => given, field.because('consent_required'));

export const nameAndContacts = {
  name: field.line(40),
  phone: field.mobile,
  email: field.blankable(field.email),
};

const children = z.array(childInput).max(MAX_CHILDREN);

/** What someone with no invitation has to give. */
export const ownSignUpInput = z.object({
  parent: z.object({
    ...nameAndContacts,
    birthDate: field.birthDay,
    password: newPasswordField,
    termsConsent: consent,
    guardianConsent: consent,
  }),
  children: children.min(1, field.because('required')),
  branchId: field.id,
  deviceName: field.line(80).optional(),
  phoneProof: phoneProofField,
});

/** An invitation brings its branch and needs no child, and it decides whether a guardian's consent is due. */
export const signUpInput = ownSignUpInput
  .extend({
    parent: ownSignUpInput.shape.parent.extend({
      guardianConsent: z.boolean().default(false),
    }),
    children: children.default([]),
    branchId: field.id.optional(),
    invitation: invitationCodeField.optional(),
  })
  .refine(input => input.invitation || input.children.length > 0, {
    path: ['children'],
    ...field.because('required'),
  })
  .refine(input => input.invitation || input.branchId, {
    path: ['branchId'],
    ...field.because('required'),
  })
  .refine(
    input => input.parent.guardianConsent || input.children.length === 0,
    {
      path: ['parent', 'guardianConsent'],
      ...field.because('consent_required'),
    },
  );
