import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { SupportTicket } from '@domain/support/tickets';
import { Card, Row } from '@/components/layout';
import { AppText, Caption } from '@/components/ui';
import { createStylesHook, radius, spacing } from '@/theme';

const DIAGNOSTIC_KEYS = ['screen', 'appVersion', 'system'] as const;

export function Diagnostics({
  title,
  values,
}: {
  title: string;
  values: Pick<SupportTicket, (typeof DIAGNOSTIC_KEYS)[number]>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card isFilled role="group" aria-label={title} style={styles.card}>
      <AppText variant="captionStrong">{title}</AppText>
      {DIAGNOSTIC_KEYS.filter(key => values[key] !== '').map(key => (
        <Row key={key} wrap spread>
          <Caption>{t(`support.diagnostics.${key}`)}</Caption>
          <Caption color="text" style={styles.value}>
            {values[key]}
          </Caption>
        </Row>
      ))}
    </Card>
  );
}

export function Screenshot({ uri, height }: { uri: string; height: number }) {
  const { t } = useTranslation();
  return (
    <Image
      source={{ uri }}
      aria-label={t('support.screenshot')}
      resizeMode="contain"
      style={[useStyles().screenshot, { height }]}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { gap: spacing.xs },
    value: { flexShrink: 1, textAlign: 'right' },
    screenshot: { borderRadius: radius.card, backgroundColor: colors.line },
  }),
);
