import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  BILLING_PERIODS,
  TRIAL_DAYS,
  type BillingPeriod,
} from '@domain/account/types';
import { ErrorNotice, Notice } from '@/components/feedback';
import { RadioCard } from '@/components/forms';
import { Cell, Column, Screen, StackingRow } from '@/components/layout';
import { PaywallBanner } from '@/components/paywall/PaywallBanner';
import { TierTable } from '@/components/paywall/TierTable';
import { AppText, Button, Caption, Heading, IconButton } from '@/components/ui';
import { useFeedback } from '@/hooks/useFeedback';
import { usePurchases } from '@/hooks/usePurchases';
import type { PlusAction } from '@/services/acquirePlus';
import { profileAtom } from '@/store/atoms/account';
import { paywallPromptAtom } from '@/store/atoms/overlays';
import { createStylesHook, spacing, useIsLargeText } from '@/theme';
import type { RootRoutes, ScreenProps } from '@/types/navigation';

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<RootRoutes, 'Paywall'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useStore();
  const { showToast } = useFeedback();
  const isLargeText = useIsLargeText();
  const { reason } = route.params;
  const hasTrial = useAtomValue(profileAtom)?.trialUsed === false;
  const [period, setPeriod] = useState<BillingPeriod>('yearly');
  const { canPurchase, offers, acquisition } = usePurchases(action => {
    showToast(
      action === 'trial' ? t('paywall.trialStarted') : t('paywall.welcome'),
    );
    const prompt = store.get(paywallPromptAtom);
    if (prompt) {
      prompt.resolve(true);
      navigation.goBack();
    }
  });

  function getActionProps(action: PlusAction) {
    const isBusy = acquisition.isPending && acquisition.variables === action;
    return {
      isBusy,
      disabled: acquisition.isPending && !isBusy,
      onPress: () => acquisition.mutate(action),
    };
  }

  const buttons = (
    <Column inset gap="xs" style={styles.footer}>
      <ErrorNotice error={acquisition.error} />
      {hasTrial && (
        <Button
          label={t('paywall.startTrial', { days: TRIAL_DAYS })}
          {...getActionProps('trial')}
        />
      )}
      {canPurchase && (
        <StackingRow>
          {offers.data && (
            <Cell>
              <Button
                variant={hasTrial ? 'plain' : 'primary'}
                label={t(`paywall.subscribeFor.${period}`, {
                  price: offers.data[period],
                })}
                {...getActionProps(period)}
              />
            </Cell>
          )}
          <Button
            variant="plain"
            label={t('paywall.restore')}
            {...getActionProps('restore')}
          />
        </StackingRow>
      )}
    </Column>
  );

  return (
    <Screen>
      <Column fill>
        <IconButton
          isRaised
          icon="x"
          label={t('common.close')}
          onPress={navigation.goBack}
          style={styles.close}
        />
        <ScrollView>
          <PaywallBanner />
          <Column gap="lg" style={styles.content}>
            <Column gap="xs">
              <Heading variant="title">
                {t(`paywall.reasons.${reason}.title`)}
              </Heading>
              <AppText color="quietText">
                {t(`paywall.reasons.${reason}.detail`)}
              </AppText>
            </Column>
            <TierTable />
            {offers.data && (
              <StackingRow
                gap="md"
                role="radiogroup"
                aria-label={t('paywall.billing')}>
                {BILLING_PERIODS.map(option => (
                  <Cell key={option}>
                    <RadioCard
                      isSelected={option === period}
                      onPress={() => setPeriod(option)}>
                      <Caption>{t(`paywall.periods.${option}`)}</Caption>
                      <AppText variant="strong">{offers.data[option]}</AppText>
                    </RadioCard>
                  </Cell>
                ))}
              </StackingRow>
            )}
            <ErrorNotice
              error={offers.error}
              message={t('paywall.noPrices')}
              onRetry={offers.refetch}
            />
            {!canPurchase && <Notice message={t('paywall.unavailable')} />}
            {hasTrial && <Caption>{t('paywall.trialTerms')}</Caption>}
            {!hasTrial && canPurchase && (
              <Caption>{t('paywall.terms')}</Caption>
            )}
          </Column>
          {isLargeText && buttons}
        </ScrollView>
      </Column>
      {!isLargeText && buttons}
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    close: {
      position: 'absolute',
      zIndex: 1,
      top: spacing.md,
      left: spacing.md,
      borderWidth: 1,
      borderColor: colors.line,
    },
    content: { padding: spacing.lg },
    footer: {
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.line,
    },
  }),
);
