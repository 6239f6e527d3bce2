import {
  authApi,
  cookieValue,
  deviceOfKey,
  MARK_COOKIE,
  SIGN_IN_IDLE_MS,
  type SignedIn,
  type Stay,
  STAY_HEADER,
} from '@hoopbell/domain';
import type { Request, RequestHandler, Response } from 'express';
import { isBrief } from '../services/auth/tokens';

// A browser's refresh token travels in a cookie that no script can read. The cookie counts
// only beside STAY_HEADER, which a page of another origin is never allowed to send.

export const stayOf = ({ headers }: Request) => headers[STAY_HEADER];

/** The page's own origin tells whether it came over TLS, which ends at a proxy. */
function cookiesAt(origin = '') {
  const secure = !origin.startsWith('http://');
  return {
    // With this prefix, no neighbouring subdomain can plant the cookie.
    token: {
      name: secure ? '__Host-hoopbell' : 'hoopbell',
      secure,
      httpOnly: true,
      sameSite: 'strict',
    },
    mark: { name: MARK_COOKIE, secure, httpOnly: false, sameSite: 'lax' },
  } as const;
}

export function signInCookies(
  { refreshToken, deviceKey }: SignedIn,
  origin: string | undefined,
) {
  const { token, mark } = cookiesAt(origin);
  const stay: Stay = isBrief(refreshToken) ? 'brief' : 'lasting';
  const maxAge = stay === 'lasting' ? SIGN_IN_IDLE_MS : undefined;
  return [
    { ...token, maxAge, value: refreshToken },
    { ...mark, maxAge, value: `${stay}.${deviceOfKey(deviceKey)}` },
  ];
}

const isSignedIn = (answer: unknown): answer is SignedIn =>
  answer instanceof Object && 'refreshToken' in answer;

/** For a browser, moves the refresh token out of any answer that has one. */
export function withTokenInCookie(response: Response, answer: unknown) {
  if (!isSignedIn(answer) || !stayOf(response.req)) return answer;
  const cookies = signInCookies(answer, response.req.headers.origin);
  for (const { name, value, ...options } of cookies)
    response.cookie(name, value, options);
  return { ...answer, refreshToken: '' };
}

/** Hands the cookie's token to the two calls that take one. */
export const tokenFromCookie: RequestHandler = (request, response, next) => {
  if (!stayOf(request)) return next();
  const cookies = cookiesAt(request.headers.origin);
  const sent = cookieValue(request.headers.cookie, cookies.token.name);
  request.body = { refreshToken: sent || 'missing' };
  if (request.path === authApi.signOut.path) {
    for (const { name, ...options } of Object.values(cookies))
      response.clearCookie(name, options);
  }
  next();
};
