import * as z from 'zod';
import { endpoint, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import {
  codeField,
  identifierField,
  newPasswordField,
  passwordField,
  signedInSchema,
} from './schemas';

const identified = z.object({ identifier: identifierField });
const fromDevice = identified.extend({ deviceName: field.line(80).optional() });
const withRefreshToken = z.object({ refreshToken: z.string().min(1).max(200) });

export const codeSentSchema = z.object({ resendAfter: z.number() });

export const authApi = {
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in with a mobile number or confirmed e-mail, and a password',
    input: fromDevice.extend({ password: passwordField }),
    output: signedInSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for a new pair',
    input: withRefreshToken,
    output: signedInSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    summary: "End this device's sign-in",
    input: withRefreshToken,
    output: noOutput,
  }),
  requestSignInCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary:
      'Send a sign-in code; the answer is the same for an unknown account',
    input: identified,
    output: codeSentSchema,
  }),
  signInWithCode: endpoint({
    method: 'POST',
    path: '/auth/code/verify',
    access: 'public',
    summary: 'Sign in with a code',
    input: fromDevice.extend({ code: codeField }),
    output: signedInSchema,
  }),
  requestResetCode: endpoint({
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Send a code for choosing a new password',
    input: identified,
    output: codeSentSchema,
  }),
  completeReset: endpoint({
    method: 'POST',
    path: '/auth/reset/verify',
    access: 'public',
    summary: 'Set a new password with a code, and sign out every other device',
    input: fromDevice.extend({ code: codeField, password: newPasswordField }),
    output: signedInSchema,
  }),
};
