import { CODE_RESEND_MS, DAY, HOUR, MINUTE } from '@hoopbell/domain';
import type { Limit } from '../throttle';

// Passwords and codes are counted apart, so guessed passwords never lock the
// owner out of signing in by code.
export const WRONG_PASSWORDS: Limit = {
  name: 'password',
  limit: 10,
  windowMs: 15 * MINUTE,
};
export const WRONG_CODES: Limit = { name: 'code', limit: 10, windowMs: DAY };

export const CODE_RESEND: Limit = {
  name: 'resend',
  limit: 1,
  windowMs: CODE_RESEND_MS,
};
/** Bounds what a stranger can make us send to one person. */
export const CODES_SENT: Limit = { name: 'sent', limit: 10, windowMs: HOUR };

// One address may be a gym's Wi-Fi with 200 parents on it, each mistyping once.
export const WRONG_PASSWORDS_FROM_ADDRESS: Limit = {
  name: 'password-address',
  limit: 300,
  windowMs: 15 * MINUTE,
};
export const WRONG_CODES_FROM_ADDRESS: Limit = {
  name: 'code-address',
  limit: 300,
  windowMs: 15 * MINUTE,
};
export const CODES_ASKED_FROM_ADDRESS: Limit = {
  name: 'sent-address',
  limit: 600,
  windowMs: HOUR,
};
export const SIGN_UPS_FROM_ADDRESS: Limit = {
  name: 'sign-up-address',
  limit: 600,
  windowMs: HOUR,
};
