import type { AxiosRequestConfig } from 'axios';
import type { SignInResult, TokenPair } from '@domain/account/types';
import type { CredentialStore } from './credentialStore';
import { hasErrorCode } from './requestError';
import type { SendRequest } from './transport';

/**
 * Adds the access token. A 401 triggers one shared refresh and a retry. When the
 * refresh is rejected, requests wait for `signInAgain`, so their action is kept.
 */
export function createAuthorizedTransport(
  send: SendRequest,
  credentials: CredentialStore,
  signInAgain: () => Promise<void>,
): SendRequest {
  let renewal: Promise<void> | undefined;

  async function renewCredentials(expired: SignInResult) {
    try {
      const tokens = await send<TokenPair>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: expired.refreshToken },
      });
      if (credentials.get() === expired) {
        await credentials.set({ ...expired, ...tokens });
      }
    } catch (error) {
      if (
        !hasErrorCode(error, 'unauthenticated') ||
        credentials.get() !== expired
      ) {
        throw error;
      }
      await signInAgain();
    }
  }

  function sendAs<Body>(
    account: SignInResult | null,
    config: AxiosRequestConfig,
  ) {
    const headers = account
      ? { authorization: `Bearer ${account.accessToken}` }
      : {};
    return send<Body>({ ...config, headers });
  }

  return async <Body>(config: AxiosRequestConfig) => {
    const used = credentials.get();
    try {
      return await sendAs<Body>(used, config);
    } catch (error) {
      if (!used || !hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      if (credentials.get() === used) {
        renewal ??= renewCredentials(used).finally(() => {
          renewal = undefined;
        });
        await renewal;
      }
      // One account's request is never repeated under another account.
      if (credentials.get()?.profile.uid !== used.profile.uid) {
        throw error;
      }
      return sendAs<Body>(credentials.get(), config);
    }
  };
}
