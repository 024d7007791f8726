import { useTranslation } from 'react-i18next';
import { BackHeader, Column, Screen, ScrollBody } from '@/components/layout';
import { AppText, Caption, Heading } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';

const SECTIONS = ['recipes', 'figures', 'storage', 'credits'] as const;

export function AppInfoScreen() {
  const { t } = useTranslation();
  const version = useRuntime().device.getAppVersion();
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
      </ScrollBody>
    </Screen>
  );
}
