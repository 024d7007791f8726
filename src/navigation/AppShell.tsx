import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { ConfirmationHost } from '@/components/feedback/ConfirmationHost';
import { ToastHost } from '@/components/feedback/ToastHost';
import { SheetHost } from '@/components/sheets';
import { SupportSheetHost } from '@/components/support/SupportSheetHost';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useRenewalReporting } from '@/hooks/useRenewalReporting';
import { useColors } from '@/theme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

/** A component of its own, so that its subscriptions do not render the navigator. */
function BackgroundTasks() {
  useAppLifecycle();
  useRenewalReporting();
  return null;
}

export function AppShell() {
  const { surface } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: surface },
    }),
    [surface],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}>
      <BackgroundTasks />
      <SheetHost>
        <RootStack />
        <SupportSheetHost />
      </SheetHost>
      <ToastHost />
      <ConfirmationHost />
    </NavigationContainer>
  );
}
