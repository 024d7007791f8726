import type { AxiosRequestConfig } from 'axios';
import type { SignInResult, TokenPair } from '@domain/account/types';
import type { CredentialStore } from './credentialStore';
import { hasErrorCode, RequestError } from './requestError';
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

  function requireCredentials(uid: string): SignInResult {
    const current = credentials.get();
    if (current?.profile.uid !== uid) {
      throw new RequestError('rejected', {
        code: 'unauthenticated',
        message: `Account ${uid} signed out during the request`,
      });
    }
    return current;
  }

  /** Neither a request nor its response or error reaches another account. */
  function sendAs<Body>(uid: string, config: AxiosRequestConfig) {
    const authorization = `Bearer ${requireCredentials(uid).accessToken}`;
    return send<Body>({ ...config, headers: { authorization } }).finally(() =>
      requireCredentials(uid),
    );
  }

  return async <Body>(config: AxiosRequestConfig) => {
    const used = credentials.get();
    if (!used) {
      return send<Body>(config);
    }
    try {
      return await sendAs<Body>(used.profile.uid, config);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      if (credentials.get() === used) {
        renewal ??= renewCredentials(used).finally(() => {
          renewal = undefined;
        });
        await renewal;
      }
      return sendAs<Body>(used.profile.uid, config);
    }
  };
}
