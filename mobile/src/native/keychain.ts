import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../ports/storage';

const service = 'kr.hoopbell.app.sign-in';

export const keychain: TokenStore = {
  async read() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    await Keychain.setGenericPassword('hoopbell', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
