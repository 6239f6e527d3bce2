import * as z from 'zod';
import { DUTIES, GUARDIAN_KINDS } from '../access';
import * as field from '../core/fields';
import { normalizeMobile } from '../core/phone';
import { characterCount } from '../core/text';
import { CODE_LENGTH, PASSWORD_MAX, PASSWORD_MIN } from './rules';

export const isEmail = (identifier: string) => identifier.includes('@');

export const identifierField = field.typed(
  text => field.email.safeParse(text).data ?? normalizeMobile(text),
  'bad_identifier',
);

export const passwordField = z
  .string()
  .min(1, field.because('required'))
  .refine(
    text => characterCount(text) <= PASSWORD_MAX,
    field.because('password_length'),
  );

export const newPasswordField = passwordField.refine(
  text => characterCount(text) >= PASSWORD_MIN,
  field.because('password_length'),
);

/** A hidden password field takes only ASCII, so the app lets nobody choose anything else. */
export const typablePasswordField = newPasswordField.regex(
  /^[ -~]*$/,
  field.because('password_untypable'),
);

/** The digits of a code, whether typed, spaced out or pasted with its whole message. */
export function codeDigits(typed: string) {
  const text = typed.normalize('NFKC');
  const runs = text.match(/\d+/g) ?? [];
  return runs.find(run => run.length === CODE_LENGTH) ?? runs.join('');
}

export const codeField = field.typed(text => {
  const digits = codeDigits(text);
  return digits.length === CODE_LENGTH ? digits : undefined;
}, 'bad_code');

/** From `POST /auth/number-claim/verify`. With it, a new number counts as confirmed. */
export const phoneProofField = z.string().max(200).optional();

export const channelSchema = z.enum(['sms', 'email']);
export type Channel = z.infer<typeof channelSchema>;

export const parentSchema = z.object({
  id: field.id,
  authId: z.string(),
  name: z.string(),
  /** Empty after its number was freed for someone else, until it gives its own. */
  phone: z.string(),
  email: z.string().nullable(),
  phoneConfirmed: z.boolean(),
  emailConfirmed: z.boolean(),
  /** Null for an invited administrator. */
  birthDate: field.day.nullable(),
  language: field.language,
  currentBranchId: field.id,
  role: z.enum(['parent', 'admin']),
  /** The branch being worked at, and the duty there. The sign-in that 1.0.0 stored names no duty. */
  adminBranchId: field.id.nullable(),
  duty: z.enum(DUTIES).nullable().default(null),
  /** Every branch at which it has a duty, by name. */
  workplaces: z
    .array(z.object({ id: field.id, name: z.string(), duty: z.enum(DUTIES) }))
    .default([]),
  /** Those that the account is a guardian of, oldest first. */
  families: z
    .array(z.object({ id: field.id, access: z.enum(GUARDIAN_KINDS) }))
    .default([]),
  createdAt: field.instant,
});
export type Parent = z.infer<typeof parentSchema>;

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  parent: parentSchema,
  /** Kept through sign-out and shown at the next sign-in. Missing from what 1.0.0 stored on phones. */
  deviceKey: z.string().optional(),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const deviceSchema = z.object({
  id: field.id,
  name: z.string().nullable(),
  createdAt: field.instant,
  lastSeenAt: field.instant,
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
