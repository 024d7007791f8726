import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, useState } from 'react';
import {
  StatusBar,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { RuntimeContext } from '@/hooks/useRuntime';
import { LargeTextContext, needsLargeTextLayout } from '@/theme';
import '@/i18n';
import { AppShell } from '@/navigation/AppShell';
import {
  createRuntime,
  type Runtime,
  type RuntimeOptions,
} from '@/runtime/createRuntime';
import { darkColors, lightColors, PaletteContext } from '@/theme';

// The transport reports "offline" itself, so queries fail at once and never pause.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 60_000,
    },
    mutations: { networkMode: 'always' },
  },
});

export default function App({
  apiUrl,
  privacyPolicyUrl,
  device,
  createSubscriptions,
}: RuntimeOptions) {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = needsLargeTextLayout(
    width,
    device.fontScale ?? fontScale,
  );
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    void createRuntime({
      apiUrl,
      privacyPolicyUrl,
      device,
      createSubscriptions,
    }).then(setRuntime);
  }, [apiUrl, privacyPolicyUrl, device, createSubscriptions]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.surface }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {runtime && (
          <RuntimeContext value={runtime}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={queryClient}>
                <PaletteContext value={colors}>
                  <LargeTextContext value={isLargeText}>
                    <AppShell />
                  </LargeTextContext>
                </PaletteContext>
              </QueryClientProvider>
            </StoreProvider>
          </RuntimeContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
