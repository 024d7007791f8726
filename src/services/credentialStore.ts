import type { SignInResult } from '@domain/account/types';
import type { Keychain } from '@/device/types';
import { decodeStoredValue, encodeStoredValue } from '@/sync/storedFormat';

export type CredentialStore = ReturnType<typeof createCredentialStore>;

/** Holds the signed-in account's tokens in the keychain and in memory. */
export function createCredentialStore(keychain: Keychain) {
  let current: SignInResult | null = null;
  return {
    get: () => current,
    async load() {
      const secret = await keychain.getSecret().catch(() => null);
      current = decodeStoredValue<SignInResult>(secret) ?? null;
      return current;
    },
    async set(credentials: SignInResult | null) {
      current = credentials;
      await (credentials
        ? keychain.setSecret(encodeStoredValue(credentials))
        : keychain.clearSecret());
    },
  };
}
