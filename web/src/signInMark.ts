import { cookieValue, MARK_COOKIE } from '@hoopbell/domain';

/** The sign-in that this browser's cookie holds. The server sets the mark beside it, for as long. */
export function signInMark() {
  const mark = cookieValue(document.cookie, MARK_COOKIE)?.split('.');
  return mark && { brief: mark[0] === 'brief', deviceId: mark[1] };
}

export function removeSignInMark() {
  document.cookie = `${MARK_COOKIE}=; Path=/; Max-Age=0`;
}
