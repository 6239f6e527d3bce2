import { DAY, HOUR, MINUTE } from '@hoopbell/domain';
import type { Limit } from '../../limits/throttle';
import { daily, MESSAGES } from '../../notices/limits';

// Passwords and codes are counted apart, so guessed passwords never lock the
// owner out of signing in by code.
export const WRONG_PASSWORDS: Limit = {
  name: 'password',
  limit: 10,
  windowMs: 15 * MINUTE,
};
export const WRONG_CODES: Limit = {
  name: 'code',
  limit: 10,
  windowMs: DAY,
  refusal: 'codes_locked',
};

// These count requests, sent or not, so a refusal tells nothing about any account.
export const CODES_ASKED = daily('asked', MESSAGES.anyone.limit);
export const CONFIRMATIONS_ASKED = {
  /** Anyone can make accounts with nothing confirmed, so they cannot use up an address's share. */
  unproved: daily('confirmation', 5),
  proved: daily('confirmation', MESSAGES.anyone.limit),
};

/** A device needs one in this time. */
export const REFRESHES: Limit = {
  name: 'refresh',
  limit: 20,
  windowMs: 15 * MINUTE,
};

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
export const UNKNOWN_TOKENS_FROM_ADDRESS: Limit = {
  name: 'refresh-address',
  limit: 300,
  windowMs: 15 * MINUTE,
};
