import { useCallback } from 'react';
import { navigationRef } from '@/navigation/navigationRef';
import { supportContextAtom } from '@/store/atoms/overlays';
import { useRuntime } from './useRuntime';

/** These screens show a password or a code, so they are never captured. */
const SENSITIVE_SCREENS = [
  'SignIn',
  'RequestCode',
  'NewPassword',
  'ChangePassword',
];

/** "SignIn" becomes "Sign in". */
function formatScreenName(routeName: string): string {
  return routeName.replace(/\B[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
}

export function useOpenSupport(): () => Promise<void> {
  const { device, store } = useRuntime();
  return useCallback(async () => {
    if (store.get(supportContextAtom)) {
      return;
    }
    const screen = navigationRef.getCurrentRoute()?.name ?? '';
    // Captured before the sheet covers the screen, and sent only on request.
    const screenshot = SENSITIVE_SCREENS.includes(screen)
      ? null
      : await device.captureScreen().catch(() => null);
    store.set(supportContextAtom, {
      screen: formatScreenName(screen),
      screenshot,
    });
  }, [device, store]);
}
