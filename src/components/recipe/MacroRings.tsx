import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sumBy } from '@domain/collections';
import type { Nutrients } from '@domain/nutrition/nutrients';
import { Column, Row } from '@/components/layout';
import { AppText, Caption } from '@/components/ui';
import { formatKnownNumber } from '@/i18n/formatNumber';
import { formatNutrient } from '@/i18n/formatRecipe';
import { capitalizeText } from '@/i18n/formatText';
import { createStylesHook, radius, useColors } from '@/theme';

export const MACROS = ['protein', 'carbs', 'fat'] as const;

const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
const RING_SIZE = 64;
const STROKE_WIDTH = 5;
const CENTRE = RING_SIZE / 2;
const RING_RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: CENTRE,
  cy: CENTRE,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** Each ring fills by its macro's share of the serving's energy. */
export function MacroRings({ nutrients }: { nutrients: Nutrients }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const getEnergy = (macro: (typeof MACROS)[number]) =>
    (nutrients[macro] ?? 0) * KCAL_PER_GRAM[macro];
  const totalEnergy = sumBy(MACROS, getEnergy) || 1;

  return (
    <Row spread gap="xs" role="group" aria-label={t('recipe.perServing')}>
      <View style={styles.energy}>
        <AppText variant="energy" maxFontSizeMultiplier={1.1}>
          {formatKnownNumber(nutrients.kcal)}
        </AppText>
        <Caption maxFontSizeMultiplier={1.3}>{t('recipe.kcal')}</Caption>
      </View>
      {MACROS.map(macro => (
        <Column key={macro} gap="xs" style={styles.macro}>
          <View style={styles.ring}>
            <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
              <Circle {...RING} stroke={colors.line} />
              <Circle
                {...RING}
                stroke={colors[macro]}
                strokeLinecap="round"
                strokeDasharray={[
                  (getEnergy(macro) / totalEnergy) * CIRCUMFERENCE,
                  CIRCUMFERENCE,
                ]}
              />
            </Svg>
            <AppText variant="label" maxFontSizeMultiplier={1.1}>
              {formatNutrient(macro, nutrients[macro])}
            </AppText>
          </View>
          <Caption maxFontSizeMultiplier={1.3}>
            {capitalizeText(t(`nutrients.${macro}`))}
          </Caption>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    energy: {
      width: 76,
      minHeight: 80,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.noticeTint,
    },

    macro: { alignItems: 'center' },
    ring: {
      width: RING_SIZE,
      height: RING_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  }),
);
