import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@domain/limits';
import { AppText, Icon } from '@/components/ui';
import { createStylesHook, spacing } from '@/theme';

function TierCell({
  value,
  isPlus,
}: {
  value: boolean | string;
  isPlus?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isPlus ? 'brand' : 'quietText';
  const presenceLabel = value
    ? t('paywall.included')
    : t('paywall.notIncluded');
  return (
    <View
      role="cell"
      accessible
      aria-label={typeof value === 'string' ? value : presenceLabel}
      style={styles.cell}>
      {value === true ? (
        <Icon name="check" color={color} />
      ) : (
        <AppText
          variant={isPlus ? 'label' : 'secondary'}
          color={color}
          maxFontSizeMultiplier={1}>
          {value || '–'}
        </AppText>
      )}
    </View>
  );
}

export function TierTable() {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows: [
    feature: string,
    standard: boolean | string,
    plus: boolean | string,
  ][] = [
    [t('paywall.allRecipes'), true, true],
    [t('paywall.standardWeek'), true, true],
    [
      t('paywall.savedRecipes'),
      String(LIMITS.standardRecipeCount),
      t('paywall.unlimited'),
    ],
    [t('paywall.personalPlans'), false, true],
    [t('planner.themedPlans'), false, true],
    [t('paywall.noAds'), false, true],
  ];
  return (
    <View role="table" aria-label={t('paywall.comparison')}>
      <View role="row" style={styles.header}>
        <View role="cell" style={styles.feature} />
        <AppText
          role="columnheader"
          variant="captionStrong"
          maxFontSizeMultiplier={1.1}
          style={styles.cell}>
          {t('tiers.standard')}
        </AppText>
        <AppText
          role="columnheader"
          variant="captionStrong"
          maxFontSizeMultiplier={1.1}
          color="brand"
          style={styles.cell}>
          {t('tiers.plus')}
        </AppText>
      </View>
      {rows.map(([feature, standard, plus]) => (
        <View key={feature} role="row" style={styles.row}>
          <AppText
            role="rowheader"
            variant="secondary"
            maxFontSizeMultiplier={1.5}
            style={styles.feature}>
            {feature}
          </AppText>
          <TierCell value={standard} />
          <TierCell value={plus} isPlus />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: { flexDirection: 'row', paddingBottom: spacing.xs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.line,
    },
    feature: { flex: 1 },
    cell: { width: 74, alignItems: 'center', textAlign: 'center' },
  }),
);
