import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import type { SearchFilters } from '@domain/recipes/filters';
import { listBoundLabels } from '@/i18n/formatRecipe';
import { dietAtom } from '@/store/atoms/account';
import { useIngredientName } from './useIngredientName';

/** One short label per active filter: "Vegan", "≤ 30 min", "No peanut". */
export function useFilterLabels(filters: SearchFilters): string[] {
  const { t } = useTranslation();
  const getName = useIngredientName();
  const ownDiet = useAtomValue(dietAtom);
  const { diet, maxMinutes, excluded } = filters;
  return [
    ...(diet === 'flexitarian' && diet === ownDiet
      ? []
      : [t(`diets.${diet}.name`)]),
    ...(maxMinutes === null
      ? []
      : [`≤ ${t('common.minutes', { minutes: maxMinutes })}`]),
    ...excluded.map(id => t('filters.without', { name: getName(id) })),
    ...listBoundLabels(filters),
  ];
}
