import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { useOpenSupport } from '@/hooks/useOpenSupport';
import { StateView } from './StateView';

function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSupport = useOpenSupport();
  return (
    <Screen>
      <StateView
        icon="alert-triangle"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}>
        {navigation.canGoBack() && (
          <Button label={t('common.goBack')} onPress={navigation.goBack} />
        )}
        <Button
          variant="outline"
          label={t('common.retry')}
          onPress={resetErrorBoundary}
        />
        <Button
          variant="plain"
          label={t('support.contact')}
          onPress={openSupport}
        />
      </StateView>
    </Screen>
  );
}

/** A navigator's `screenLayout`. It confines a crash to its screen. */
export function renderScreenBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={CrashView}>{children}</ErrorBoundary>
  );
}
