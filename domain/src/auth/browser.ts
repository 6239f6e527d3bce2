import { HOUR } from '../core/dates';

/** How long a browser keeps a sign-in. `brief` is for a shared computer. */
export type Stay = 'lasting' | 'brief';

/** A brief sign-in ends after this, even in a browser that restores its cookies when reopened. */
export const BRIEF_SIGN_IN_MS = 12 * HOUR;

/** With this header, which names a stay, the refresh token travels in a cookie and not in bodies. */
export const STAY_HEADER = 'x-sign-in-cookie';

/** A cookie that scripts may read, and that opens nothing. It tells that the token's cookie is there. */
export const MARK_COOKIE = 'hoopbell-signed-in';

/** Reads one of our own cookies, whose names and values need no escaping. */
export const cookieValue = (cookies: string | undefined, name: string) =>
  cookies?.match(`(?:^|; )${name}=([\\w.-]+)`)?.[1];

/** The device that a key is from. */
export const deviceOfKey = (key = '') => key.split('.')[1];
