import type { SignInResult } from '@domain/account/types';
import type { Keychain } from '@/device/types';
import { decodeStoredValue, encodeStoredValue } from '@/sync/storedFormat';
import { createTaskQueue } from '@/sync/taskQueue';

export type CredentialStore = ReturnType<typeof createCredentialStore>;

/** Holds the signed-in account's tokens in the keychain and in memory. */
export function createCredentialStore(
  keychain: Keychain,
  onWriteError: () => void,
) {
  // In order, so that a slow write cannot restore the tokens after a sign-out.
  const enqueueWrite = createTaskQueue();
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
      await enqueueWrite(() =>
        credentials
          ? keychain.setSecret(encodeStoredValue(credentials))
          : keychain.clearSecret(),
      ).catch(onWriteError);
    },
  };
}
