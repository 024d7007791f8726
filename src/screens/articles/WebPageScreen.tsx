import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingView, StateView } from '@/components/feedback';
import { BackHeader, Column, Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { isConnectedAtom } from '@/store/atoms/connection';
import type { RootRoutes, ScreenProps } from '@/types/navigation';

export function WebPageScreen({ route }: ScreenProps<RootRoutes, 'WebPage'>) {
  const { t } = useTranslation();
  const { WebPage } = useRuntime().device;
  const isConnected = useAtomValue(isConnectedAtom);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    isConnected ? 'loading' : 'failed',
  );
  const { url } = route.params;
  return (
    <Screen>
      <BackHeader title={url.split('/')[2] ?? url} />
      {status === 'failed' ? (
        <StateView
          icon="cloud-off"
          title={
            isConnected ? t('articles.pageFailed') : t('errors.kinds.offline')
          }>
          <Button
            variant="outline"
            label={t('common.retry')}
            onPress={() => setStatus('loading')}
          />
        </StateView>
      ) : (
        <Column fill>
          <WebPage
            url={url}
            onLoad={() =>
              setStatus(current => (current === 'failed' ? current : 'loaded'))
            }
            onError={() => setStatus('failed')}
          />
          {status === 'loading' && (
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>
              <LoadingView />
            </View>
          )}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
