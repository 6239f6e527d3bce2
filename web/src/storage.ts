import { deviceStorage } from '../../mobile/src/native/storage';
import type { KeyValueStore } from '../../mobile/src/ports/storage';
import { signInMark } from './signInMark';

const SHARED = 'hoopbell.sharedComputer';

/** Whether the last sign-in was brief. It outlasts that sign-in, whose end still writes a number and drafts. */
export function onSharedComputer() {
  const mark = signInMark();
  if (mark) sessionStorage.setItem(SHARED, mark.brief ? 'yes' : '');
  return Boolean(sessionStorage.getItem(SHARED));
}

/** On a shared computer nothing is stored beyond the life of the tab. */
export const browserStorage: KeyValueStore = {
  getItem: async key =>
    (onSharedComputer() && sessionStorage.getItem(key)) ||
    deviceStorage.getItem(key),
  setItem: async (key, value) =>
    (onSharedComputer() ? sessionStorage : deviceStorage).setItem(key, value),
  removeItem(key) {
    sessionStorage.removeItem(key);
    return deviceStorage.removeItem(key);
  },
};
