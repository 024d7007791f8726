import { differenceInHours } from 'date-fns/differenceInHours';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import type { Entitlement } from '@domain/account/types';
import { Card, Row } from '@/components/layout';
import { AppText, Badge, Button, Heading } from '@/components/ui';
import { useAccessGates } from '@/hooks/useAccessGates';
import { useAction } from '@/hooks/useAction';
import { i18n } from '@/i18n';
import { formatDay } from '@/i18n/formatDate';
import { joinParts } from '@/i18n/formatText';
import { profileAtom } from '@/store/atoms/account';
import { spacing } from '@/theme';

const MANAGE_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

function describeEntitlement({
  active,
  period,
  expiresAt,
}: Entitlement): string {
  if (period === null || expiresAt === null) {
    return i18n.t('profile.standardDetail');
  }
  const date = formatDay(expiresAt);
  if (!active) {
    return i18n.t('profile.lapsed', { date });
  }
  const count = Math.max(
    1,
    Math.ceil(differenceInHours(expiresAt, new Date()) / 24),
  );
  return joinParts([
    i18n.t(`profile.periods.${period}`, { date }),
    i18n.t('profile.daysLeft', { count }),
  ]);
}

export function MembershipCard() {
  const { t } = useTranslation();
  const profile = useAtomValue(profileAtom);
  const { requireAccount, openPaywall } = useAccessGates();
  const manageSubscription = useAction(() => Linking.openURL(MANAGE_URL));

  if (!profile) {
    return (
      <Card isFilled style={styles.card}>
        <Heading>{t('profile.guestTitle')}</Heading>
        <AppText variant="secondary" color="quietText">
          {t('auth.reasons.register')}
        </AppText>
        <Button
          label={t('auth.modes.register.submit')}
          onPress={() => requireAccount('register')}
        />
        <Button
          variant="outline"
          label={t('auth.modes.signIn.submit')}
          onPress={() => requireAccount('signIn')}
        />
      </Card>
    );
  }

  const { entitlement, tier } = profile;
  return (
    <Card style={styles.card}>
      <Row wrap spread>
        <AppText variant="strong" numberOfLines={1} style={styles.email}>
          {profile.email}
        </AppText>
        <Badge
          tone={tier === 'plus' ? 'brand' : 'quiet'}
          label={t(`tiers.${tier}`)}
        />
      </Row>
      <AppText variant="secondary" color="quietText">
        {describeEntitlement(entitlement)}
      </AppText>
      {entitlement.active && entitlement.period !== 'trial' ? (
        <Button
          variant="outline"
          icon="external-link"
          label={t('profile.manage')}
          onPress={manageSubscription.mutate}
        />
      ) : (
        <Button
          variant="outline"
          label={
            entitlement.active ? t('profile.keepPlus') : t('profile.getPlus')
          }
          onPress={() => openPaywall('upgrade')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  email: { flexShrink: 1 },
});
