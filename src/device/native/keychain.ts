import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../types';

const SERVICE = 'app.lovage.credentials';
const ACCOUNT = 'lovage';

export const keychain: Keychain = {
  async getSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setSecret(secret) {
    const result = await setGenericPassword(ACCOUNT, secret, {
      service: SERVICE,
      // iOS: never restored to another device, and still writable when the
      // screen locks during a token refresh.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a Keystore key that needs no biometric prompt or permission.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for service ${SERVICE}`);
    }
  },

  async clearSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
