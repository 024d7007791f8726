import { useTranslation } from 'react-i18next';
import { computeWeekBalance } from '@domain/plans/balance';
import { WEEK_SLOTS } from '@domain/plans/slots';
import type { Meal } from '@domain/plans/types';
import { LinkCard } from '@/components/ui';
import { formatNutrient } from '@/i18n/formatRecipe';
import { joinParts } from '@/i18n/formatText';

export function BalanceLink({
  meals,
  onPress,
}: {
  meals: Meal[];
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { nutrients, partlyFilled, mealCount, plantCount, lowNutrients } =
    computeWeekBalance(meals);
  const energy = formatNutrient(
    'kcal',
    Math.round(nutrients.kcal.dailyAverage),
    nutrients.kcal.incomplete,
  );
  const detail = joinParts([
    partlyFilled
      ? t('balance.mealsPlanned', {
          planned: mealCount,
          total: WEEK_SLOTS.length,
        })
      : t('balance.energyPerDay', { energy }),
    t('balance.plantCount', { count: plantCount }),
    lowNutrients.length > 0 &&
      t('balance.lowCount', { count: lowNutrients.length }),
  ]);
  return (
    <LinkCard
      icon="bar-chart-2"
      title={t('balance.title')}
      detail={detail}
      onPress={onPress}
    />
  );
}
