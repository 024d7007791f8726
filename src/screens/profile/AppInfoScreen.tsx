import { useTranslation } from 'react-i18next';
import { BackHeader, Column, Screen, ScrollBody } from '@/components/layout';
import { AppText, Button, Caption, Heading } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import type { ProfileRoutes, ScreenProps } from '@/types/navigation';

const SECTIONS = ['recipes', 'figures', 'storage', 'credits'] as const;

export function AppInfoScreen({
  navigation,
}: ScreenProps<ProfileRoutes, 'AppInfo'>) {
  const { t } = useTranslation();
  const { device, privacyPolicyUrl } = useRuntime();
  const version = device.getAppVersion();
  return (
    <Screen>
      <BackHeader title={t('about.title')} />
      <ScrollBody tabIndex={0}>
        <Column>
          <AppText variant="hero" color="brand">
            {t('common.appName')}
          </AppText>
          <Caption>{t('about.version', { version })}</Caption>
        </Column>
        {SECTIONS.map(section => (
          <Column key={section} gap="xs">
            <Heading>{t(`about.sections.${section}.title`)}</Heading>
            <AppText variant="secondary">
              {t(`about.sections.${section}.text`)}
            </AppText>
          </Column>
        ))}
        {privacyPolicyUrl ? (
          <Button
            variant="outline"
            icon="shield"
            label={t('about.privacyPolicy')}
            onPress={() =>
              navigation.navigate('WebPage', { url: privacyPolicyUrl })
            }
          />
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
