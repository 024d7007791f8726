import { build, preview } from 'vite';
import { encodeStoredValue } from '@/sync/storedFormat';
import { createViteConfig } from '../../../dev/browser/viteConfig';

export async function buildBrowserEntry() {
  await build(createViteConfig('', 'production'));
}

/** Serves the built browser entry in front of the API at `apiUrl`. */
export async function serveBrowserEntry(apiUrl) {
  const server = await preview({
    ...createViteConfig(apiUrl, 'production'),
    logLevel: 'silent',
    preview: { port: 0 },
  });
  return {
    url: new URL(server.resolvedUrls.local[0]).origin,
    close: () => server.close(),
  };
}

/** The storage of a phone that is onboarded and, with `user`, signed in. */
export function createStorageState(origin, user?) {
  const values = {
    'device/isOnboarded': true,
    ...(user && {
      keychain: {
        accessToken: user.accessToken,
        refreshToken: user.refreshToken,
        profile: user.profile,
      },
    }),
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name,
    value: encodeStoredValue(value),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
