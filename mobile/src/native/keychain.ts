import type * as Keychain from 'react-native-keychain';
import type { KeyValueStore, TokenStore } from '../ports/storage';

const service = 'kr.hoopbell.app.sign-in';
const MARK = 'signedInOnThisInstall';

/**
 * iOS keeps the Keychain when an app is removed, but not its storage. So tokens
 * count only beside a mark in storage, and a new install starts signed out.
 */
export function keychainTokens(
  keychain: typeof Keychain,
  storage: KeyValueStore,
): TokenStore {
  const mark = () => storage.setItem(MARK, 'yes').catch(() => undefined);

  async function writtenByThisInstall() {
    if (await storage.getItem(MARK)) return true;
    // Release 1.0.0 left no mark, but its saved state names the account.
    const state = JSON.parse((await storage.getItem('persist:state')) ?? '{}');
    if (!JSON.parse(state.session ?? '{}').parent) return false;
    await mark();
    return true;
  }

  async function clear() {
    await keychain.resetGenericPassword({ service });
  }

  return {
    clear,
    async read() {
      const entry = await keychain.getGenericPassword({ service });
      if (!entry) return null;
      // Storage that cannot be read is damaged, not new, and damage signs nobody out.
      if (await writtenByThisInstall().catch(() => true)) return entry.password;
      await clear();
      return null;
    },
    async write(secret) {
      await keychain.setGenericPassword('hoopbell', secret, {
        service,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await mark();
    },
  };
}
