import type {
  Entitlement,
  Preferences,
  Profile,
  SignInResult,
} from '@domain/account/types';
import type { Http } from './http';

export interface Credentials {
  email: string;
  password: string;
}

/** Takes a client without credentials: an expired token must not block sign-in. */
export function createSignInApi(http: Http) {
  return {
    registerAccount: (body: Credentials & { preferences: Preferences }) =>
      http.post<SignInResult>('/auth/register', body),
    logIn: (body: Credentials) => http.post<SignInResult>('/auth/login', body),
    logOut: (refreshToken: string) =>
      http.post('/auth/logout', { refreshToken }),
    requestResetCode: (email: string) =>
      http.post('/auth/forgot-password', { email }),
    redeemResetCode: (body: Credentials & { code: string }) =>
      http.post<SignInResult>('/auth/reset-password', body),
  };
}

export function createAccountApi(http: Http) {
  return {
    readProfile: () => http.get<Profile>('/profile'),
    updatePreferences: (patch: Partial<Preferences>) =>
      http.patch<Profile>('/profile', patch),
    replacePassword: (body: { currentPassword: string; password: string }) =>
      http.post('/auth/change-password', body),
    startTrial: () => http.post<Entitlement>('/account/trial'),
    submitReceipt: (receipt: string) =>
      http.post<Entitlement>('/account/purchase', { receipt }),
    exportData: () => http.get<object>('/account/export'),
    deleteAccount: () => http.delete('/account'),
  };
}
