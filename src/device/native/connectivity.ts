import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../types';

/**
 * Replaces NetInfo's default probe URL, which is a third-party host. Call it
 * before subscribing: `NetInfo.configure` drops the existing listeners.
 */
export function configureConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });
}

export function subscribeToConnectivity(
  listener: (isOnline: boolean) => void,
): Unsubscribe {
  let wasOnline: boolean | undefined;

  return NetInfo.addEventListener(state => {
    // `isConnected` is null while unknown, and requests should be attempted then.
    const isOnline = state.isConnected !== false;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
}
