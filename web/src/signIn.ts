import {
  authApi,
  deviceOfKey,
  type SignedIn,
  type Stay,
  STAY_HEADER,
} from '@hoopbell/domain';
import { type AxiosInstance, getAdapter } from 'axios';
import type { StayChoice } from '../../mobile/src/ports/browser';
import type { TokenStore } from '../../mobile/src/ports/storage';
import { removeSignInMark, signInMark } from './signInMark';
import { onSharedComputer } from './storage';

const RECORD = 'hoopbell.signIn';
const RESUME_TIMEOUT_MS = 10_000;
const USES_COOKIE = [authApi.refresh.path, authApi.signOut.path];

let stay: Stay = onSharedComputer() ? 'brief' : 'lasting';

export const stayChoice: StayChoice = {
  get: () => stay,
  set: chosen => (stay = chosen),
};

/** Has the server keep the refresh token in its cookie. */
export function withCookie(http: AxiosInstance) {
  const send = getAdapter('xhr');
  http.defaults.adapter = async request => {
    request.headers.set(STAY_HEADER, stay);
    // Tabs take turns with the cookie: a token that arrives after its successor ends the sign-in.
    return USES_COOKIE.includes(request.url ?? '') && navigator.locks
      ? navigator.locks.request(RECORD, () => send(request))
      : send(request);
  };
  return http;
}

/** Keeps the account and its 15-minute access token, which count only while the cookie is theirs. */
export function cookieTokens(http: AxiosInstance): TokenStore {
  /** The device that this tab is signed in as. Another tab may have moved on. */
  let held: string | undefined;
  const shelf = () => (onSharedComputer() ? sessionStorage : localStorage);

  function forget() {
    sessionStorage.removeItem(RECORD);
    if (!signInMark()) localStorage.removeItem(RECORD);
  }

  async function write(record: string) {
    held = deviceOfKey((JSON.parse(record) as SignedIn).deviceKey);
    if (held === signInMark()?.deviceId) shelf().setItem(RECORD, record);
  }

  /** For a new tab on a shared computer, or a browser that has emptied its storage but kept its cookies. */
  async function resume() {
    const { status, data } = await http.post<SignedIn>(
      authApi.refresh.path,
      {},
      { timeout: RESUME_TIMEOUT_MS, validateStatus: () => true },
    );
    if (status === 401) removeSignInMark();
    if (status !== 200) return null;
    await write(JSON.stringify(data));
    return JSON.stringify(data);
  }

  return {
    write,
    async read() {
      held = signInMark()?.deviceId;
      if (!held) {
        forget();
        return null;
      }
      const record = shelf().getItem(RECORD);
      return record?.includes(held) ? record : resume();
    },
    async clear() {
      // Offline the cookie itself stays, until the server hears of the sign-out.
      if (held === signInMark()?.deviceId) removeSignInMark();
      forget();
    },
  };
}
