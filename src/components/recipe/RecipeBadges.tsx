import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listRichNutrients } from '@domain/nutrition/nutrients';
import type { Recipe } from '@domain/recipes/types';
import { Row } from '@/components/layout';
import { Badge, InlineTouchable } from '@/components/ui';
import { formatNumber } from '@/i18n/formatNumber';
import { formatRecipeTime } from '@/i18n/formatRecipe';
import { spacing } from '@/theme';
import { DietBadge } from './DietBadge';
import { FootprintSheet } from './FootprintSheet';

const RICH_BADGE_COUNT = 1;

export function RecipeBadges({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const time = formatRecipeTime(recipe);
  const kg = formatNumber(Math.max(0.1, recipe.footprintKg), 1);
  return (
    <Row wrap style={styles.badges}>
      <DietBadge recipe={recipe} />
      {time && <Badge label={time} />}
      {listRichNutrients(recipe.nutrientsPerServing)
        .slice(0, RICH_BADGE_COUNT)
        .map(key => (
          <Badge
            key={key}
            label={t('recipe.richIn', { nutrient: t(`nutrients.${key}`) })}
          />
        ))}
      {recipe.footprintKg > 0 && !recipe.nutrientsIncomplete && (
        <InlineTouchable
          aria-label={t('recipe.footprintLabel', { kg })}
          onPress={() => setIsExplaining(true)}>
          <Badge label={t('recipe.footprint', { kg })} />
        </InlineTouchable>
      )}
      {isExplaining && (
        <FootprintSheet onClose={() => setIsExplaining(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { gap: spacing.xs + 2 },
});
