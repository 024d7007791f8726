import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roundNutrient } from '@domain/nutrition/nutrients';
import type { WeekBalance } from '@domain/plans/balance';
import {
  GOAL_NUTRIENTS,
  type BalanceNutrient,
} from '@domain/plans/planNutrients';
import { Card, Cell, Column, Row, StackingRow } from '@/components/layout';
import { FootprintSheet } from '@/components/recipe/FootprintSheet';
import { AppText, Caption, ProgressBar, Touchable } from '@/components/ui';
import {
  formatNumber,
  formatPercent,
  markLowerBound,
} from '@/i18n/formatNumber';
import { formatNutrient } from '@/i18n/formatRecipe';
import { capitalizeText } from '@/i18n/formatText';
import { spacing, useIsLargeText } from '@/theme';

const BAR_NUTRIENTS: BalanceNutrient[] = [
  ...GOAL_NUTRIENTS,
  'vitaminB12',
  'sodium',
];

function FigureTile({ value, label }: { value: string; label: string }) {
  return (
    <Card isFilled style={styles.tile}>
      <AppText
        variant="figure"
        numberOfLines={1}
        maxFontSizeMultiplier={useIsLargeText() ? 1.6 : 1}>
        {value}
      </AppText>
      <Caption style={styles.centred}>{label}</Caption>
    </Card>
  );
}

export function BalanceTiles({ balance }: { balance: WeekBalance }) {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const { dailyAverage, incomplete } = balance.nutrients.kcal;
  return (
    <StackingRow style={styles.tiles}>
      <Cell>
        <FigureTile
          value={markLowerBound(formatNumber(dailyAverage, 0), incomplete)}
          label={t('balance.kcalPerDay')}
        />
      </Cell>
      <Cell>
        <FigureTile
          value={String(balance.plantCount)}
          label={t('balance.plants')}
        />
      </Cell>
      <Cell>
        <Touchable onPress={() => setIsExplaining(true)} style={styles.grow}>
          <FigureTile
            value={`≈ ${formatNumber(balance.footprintKgPerDay, 1)}`}
            label={t('balance.footprint')}
          />
        </Touchable>
      </Cell>
      {isExplaining && (
        <FootprintSheet onClose={() => setIsExplaining(false)} />
      )}
    </StackingRow>
  );
}

export function NutrientBars({ balance }: { balance: WeekBalance }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Column role="list" gap="sm">
      {BAR_NUTRIENTS.map(key => {
        const { dailyAverage, share, incomplete } = balance.nutrients[key];
        const needsAttention =
          key === 'sodium'
            ? share > 1
            : balance.lowNutrients.some(low => low === key);
        return (
          <Row key={key} wrap role="listitem" accessible>
            <Column style={isLargeText ? styles.wideName : styles.name}>
              <AppText variant="secondary">
                {key === 'sodium'
                  ? t('balance.saltLimit')
                  : capitalizeText(t(`nutrients.${key}`))}
              </AppText>
              <Caption>
                {formatNutrient(key, roundNutrient(key, dailyAverage))}
              </Caption>
            </Column>
            <ProgressBar
              share={share}
              color={needsAttention ? 'energy' : 'brand'}
              style={styles.fill}
            />
            <AppText variant="label" style={styles.percent}>
              {markLowerBound(formatPercent(share), incomplete)}
            </AppText>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    gap: 0,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },

  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centred: { textAlign: 'center' },
  name: { width: '32%' },
  wideName: { width: '100%' },
  percent: { minWidth: 56, textAlign: 'right' },
});
