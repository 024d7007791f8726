import { useTranslation } from 'react-i18next';
import { scaleLines } from '@domain/recipes/scaling';
import type { Recipe } from '@domain/recipes/types';
import { formatRecipeTime, formatServings } from '@/i18n/formatRecipe';
import { joinParts } from '@/i18n/formatText';
import { useAction } from './useAction';
import { useLineFormatter } from './useLineFormatter';
import { useRuntime } from './useRuntime';

export function useShareRecipe(recipe: Recipe, servings: number) {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const formatLine = useLineFormatter();
  return useAction(() => {
    const lines = scaleLines(recipe, servings)
      .map(formatLine)
      .map(({ amount, food }) => `- ${`${amount} ${food}`.trim()}`);
    const steps = recipe.steps.map(({ order, text }) => `${order}. ${text}`);
    const sections = [
      [
        recipe.title,
        joinParts([formatServings(servings), formatRecipeTime(recipe)]),
      ],
      [t('recipe.tabs.ingredients'), ...lines],
      [t('recipe.tabs.steps'), ...steps],
      [recipe.sourceUrl ?? t('recipe.sharedFrom')],
    ];
    const message = sections.map(section => section.join('\n')).join('\n\n');
    return device.shareText({ title: recipe.title, message });
  }).mutate;
}
