import { DAY, MINUTE } from '../core/dates';

export const PASSWORD_MIN = 8;
export const PASSWORD_MAX = 128;

export const CODE_LENGTH = 6;
export const CODE_LIFE_MS = 10 * MINUTE;
export const CODE_TRIES = 5;
export const CODE_RESEND_MS = MINUTE;

/** A phone stays known to this many accounts. */
export const MAX_DEVICE_KEYS = 10;
/** The same in every key of one account, so that a phone keeps only the newest. */
export const deviceKeyLabel = (key: string) => key.split('.')[0];

export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE;
/** A device is signed out after this long unused, or this long in all. */
export const SIGN_IN_IDLE_MS = 30 * DAY;
export const SIGN_IN_LIFE_MS = 180 * DAY;
