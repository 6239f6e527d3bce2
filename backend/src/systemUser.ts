import { userInfo } from 'node:os';

/** The system user's name. A container often runs under a bare uid, which has none. */
export function systemUserName() {
  try {
    return userInfo().username;
  } catch {
    return undefined;
  }
}
