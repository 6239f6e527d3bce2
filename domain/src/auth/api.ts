import * as z from 'zod';
import { endpoint, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { MAX_DEVICE_KEYS } from './rules';
import {
  codeField,
  identifierField,
  newPasswordField,
  passwordField,
  signedInSchema,
} from './schemas';

const deviceKey = z.string().min(1).max(200);
const identified = z.object({
  identifier: identifierField,
  /** From this phone's earlier sign-ins. With one, strangers' guesses do not lock it out. */
  deviceKeys: z.array(deviceKey).max(MAX_DEVICE_KEYS).optional(),
});
const fromDevice = identified.extend({ deviceName: field.line(80).optional() });
const withRefreshToken = z.object({ refreshToken: z.string().min(1).max(200) });

export const codeSentSchema = z.object({ resendAfter: z.number() });

export const authApi = {
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    action: 'public',
    summary: 'Sign in with a mobile number or e-mail, and a password',
    input: fromDevice.extend({ password: passwordField }),
    output: signedInSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    action: 'public',
    summary: 'Trade a refresh token for a new pair',
    input: withRefreshToken,
    output: signedInSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    action: 'public',
    summary: "End this device's sign-in",
    input: withRefreshToken,
    output: noOutput,
  }),
  signOutLate: endpoint({
    method: 'POST',
    path: '/auth/logout/late',
    action: 'public',
    summary:
      'End the sign-in of a device that dropped its tokens while offline',
    input: z.object({ deviceKey }),
    output: noOutput,
  }),
  recognize: endpoint({
    method: 'POST',
    path: '/auth/recognition',
    action: 'public',
    summary:
      'Whether an identifier still belongs to an account that this device has signed in to',
    input: identified,
    output: z.object({ known: z.boolean() }),
  }),
  requestSignInCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    action: 'public',
    summary:
      'Send a sign-in code; the answer is the same for an unknown account',
    input: identified,
    output: codeSentSchema,
  }),
  signInWithCode: endpoint({
    method: 'POST',
    path: '/auth/code/verify',
    action: 'public',
    summary: 'Sign in with a code',
    input: fromDevice.extend({ code: codeField }),
    output: signedInSchema,
  }),
  requestResetCode: endpoint({
    method: 'POST',
    path: '/auth/reset',
    action: 'public',
    summary: 'Send a code for choosing a new password',
    input: identified,
    output: codeSentSchema,
  }),
  completeReset: endpoint({
    method: 'POST',
    path: '/auth/reset/verify',
    action: 'public',
    summary: 'Set a new password with a code, and sign out every other device',
    input: fromDevice.extend({ code: codeField, password: newPasswordField }),
    output: signedInSchema,
  }),
};
