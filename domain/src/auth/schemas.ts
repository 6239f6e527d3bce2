import * as z from 'zod';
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

export const channelSchema = z.enum(['sms', 'email']);
export type Channel = z.infer<typeof channelSchema>;

export const parentSchema = z.object({
  id: field.id,
  authId: z.string(),
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  phoneConfirmed: z.boolean(),
  emailConfirmed: z.boolean(),
  /** Null for an invited administrator. */
  birthDate: field.day.nullable(),
  language: field.language,
  currentBranchId: field.id,
  role: z.enum(['parent', 'admin']),
  adminBranchId: field.id.nullable(),
  createdAt: field.instant,
});
export type Parent = z.infer<typeof parentSchema>;

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ parent: parentSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const deviceSchema = z.object({
  id: field.id,
  name: z.string().nullable(),
  createdAt: field.instant,
  lastSeenAt: field.instant,
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
