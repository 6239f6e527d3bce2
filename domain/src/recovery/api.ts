import { z } from 'zod';
import { DUTIES } from '../access';
import { codeSentSchema } from '../auth/api';
import { codeField } from '../auth/schemas';
import { HOUR } from '../core/dates';
import { byId, endpoint, noOutput } from '../core/endpoint';
import * as field from '../core/fields';

export const DESK_CODE_LIFE_MS = HOUR;

const deskAccountSchema = z.object({
  id: field.id,
  name: z.string(),
  phone: z.string(),
  phoneConfirmed: z.boolean(),
  /** At this branch. */
  duty: z.enum(DUTIES).nullable(),
  /** Those who have enrolled at this branch. */
  childNames: z.array(z.string()),
  /** The caller may give it a reset code, and correct a number that is not confirmed. */
  inReach: z.boolean(),
  /** Its number is not confirmed, and it has no enrollment or duty anywhere. */
  freeable: z.boolean(),
});
export type DeskAccount = z.infer<typeof deskAccountSchema>;

/** How the manager checked who was asking. It goes into the audit log. */
const reason = field.line(200);

const deskCodeSchema = z.object({
  code: z.string(),
  url: z.string(),
  /** What she signs in with. */
  identifier: z.string(),
  expiresAt: field.instant,
});
export type DeskCode = z.infer<typeof deskCodeSchema>;

const number = z.object({ phone: field.mobile });

export const recoveryApi = {
  accounts: endpoint({
    method: 'GET',
    path: '/branches/:id/accounts',
    action: 'account.recover',
    summary:
      "Find the branch's guardians and staff by name, child or number, and say what holds a number that is none of theirs",
    input: byId.extend({ q: field.line(60) }),
    output: z.object({
      items: z.array(deskAccountSchema),
      otherNumber: z
        .object({
          phone: z.string(),
          state: z.enum(['unused', 'freeable', 'confirmed', 'elsewhere']),
        })
        .nullable(),
    }),
  }),
  giveCode: endpoint({
    method: 'POST',
    path: '/branches/:id/recoveries',
    action: 'account.recover',
    summary:
      "Give one of the branch's guardians or staff a code for /auth/reset/verify, good for an hour",
    input: byId.extend({ parentId: field.id, reason }),
    output: deskCodeSchema,
  }),
  correctNumber: endpoint({
    method: 'PUT',
    path: '/branches/:id/accounts/:parentId/phone',
    action: 'account.recover',
    summary:
      "Correct the unconfirmed number of one of the branch's accounts; 409 if it is no longer `shownPhone`",
    input: byId.extend({
      parentId: field.id,
      ...number.shape,
      reason,
      shownPhone: z.string().max(20).optional(),
    }),
    output: noOutput,
  }),
  freeNumber: endpoint({
    method: 'POST',
    path: '/branches/:id/freed-numbers',
    action: 'account.recover',
    summary:
      'Take a number from an account that never confirmed it and has no enrollment or duty',
    input: byId.extend({ ...number.shape, reason }),
    output: noOutput,
  }),
  requestClaim: endpoint({
    method: 'POST',
    path: '/auth/number-claim',
    action: 'public',
    summary:
      'Text a code to a number that an account holds unconfirmed; the answer is the same for any number',
    input: number,
    output: codeSentSchema,
  }),
  claimNumber: endpoint({
    method: 'POST',
    path: '/auth/number-claim/verify',
    action: 'public',
    summary:
      'Free a number with its code; signing up or changing to it with `phoneProof` then confirms it',
    input: number.extend({ code: codeField }),
    output: z.object({ phoneProof: z.string() }),
  }),
};
