import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import type { TabRoutes } from '@/types/navigation';

const PRELOADED_TABS: (keyof TabRoutes)[] = [
  'ShoppingTab',
  'PlannerTab',
  'LibraryTab',
];
// Leaves the first screen time to load and draw its content.
const FIRST_DELAY_MS = 1400;
const PRELOAD_INTERVAL_MS = 600;

/** Renders the tabs that show stored data in the background, so that they open at once. */
export function useTabPreloading(
  navigation: BottomTabBarProps['navigation'],
): void {
  useEffect(() => {
    const timers = PRELOADED_TABS.map((name, index) =>
      setTimeout(
        () => navigation.preload(name),
        FIRST_DELAY_MS + index * PRELOAD_INTERVAL_MS,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
