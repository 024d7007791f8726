import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { createSlotEdit } from '@domain/plans/slotEdits';
import { rankSwapCandidates } from '@domain/plans/swaps';
import type { Meal } from '@domain/plans/types';
import { Notice } from '@/components/feedback';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { swapContextAtom } from '@/store/atoms/planner';
import type { Week } from '@/store/atoms/weeks';

export function ExcludedMealsNotice({ week }: { week: Week }) {
  const { t } = useTranslation();
  const store = useStore();
  const { applyWithUndo } = usePlanEditor(week.weekStart);
  const count = week.hiddenEntries.length;

  function replaceExcludedMeals() {
    const context = store.get(swapContextAtom);
    const meals: Meal[] = [...context.meals];
    const edits = week.hiddenEntries.flatMap(entry =>
      rankSwapCandidates({ ...context, meals, address: entry, limit: 1 }).map(
        recipe => {
          meals.push({ ...entry, recipe });
          return createSlotEdit(entry, {
            recipeId: recipe.id,
            servings: entry.servings,
            replaced: true,
          });
        },
      ),
    );
    applyWithUndo(edits, t('planner.mealsReplaced', { count: edits.length }));
  }

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      icon="eye-off"
      message={t('planner.excludedCount', { count })}
      action={{
        label: t('planner.replaceAll', { count }),
        onPress: replaceExcludedMeals,
      }}
    />
  );
}
