import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the home bar, or 0 inside a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTab ? 0 : bottom;
}
