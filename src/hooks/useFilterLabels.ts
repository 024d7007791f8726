import { useTranslation } from 'react-i18next';
import type { SearchFilters } from '@domain/recipes/filters';
import { listBoundLabels } from '@/i18n/formatRecipe';
import { useIngredientName } from './useIngredientName';

/** One short label per active filter: "Vegan", "≤ 30 min", "No peanut". */
export function useFilterLabels(filters: SearchFilters): string[] {
  const { t } = useTranslation();
  const getName = useIngredientName();
  const { diet, maxMinutes, excluded } = filters;
  return [
    ...(diet === 'flexitarian' ? [] : [t(`diets.${diet}.name`)]),
    ...(maxMinutes === null
      ? []
      : [`≤ ${t('common.minutes', { minutes: maxMinutes })}`]),
    ...excluded.map(id => t('filters.without', { name: getName(id) })),
    ...listBoundLabels(filters),
  ];
}
