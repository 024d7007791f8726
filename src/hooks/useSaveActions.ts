import { useStore } from 'jotai';
import { countRecipesOverLimit } from '@domain/account/recipeLimit';
import { listUnique } from '@domain/collections';
import type { Recipe, RecipeSummary } from '@domain/recipes/types';
import { i18n } from '@/i18n';
import { libraryIdsAtom } from '@/store/atoms/library';
import { enqueueEdits } from '@/sync/changeQueue';
import { storeRecipes } from '@/sync/storedRecipes';
import { useAccessGates } from './useAccessGates';
import { useFeedback } from './useFeedback';

export function useSaveActions() {
  const store = useStore();
  const { requireAccount, openPaywall, hasPlus } = useAccessGates();
  const { offerUndo } = useFeedback();

  async function saveRecipe(recipe: Recipe | RecipeSummary) {
    if (!(await requireAccount('save'))) {
      return;
    }
    const newCount = listUnique([
      ...store.get(libraryIdsAtom),
      recipe.id,
    ]).length;
    const isOverLimit =
      countRecipesOverLimit(hasPlus() ? 'plus' : 'standard', newCount) > 0;
    if (isOverLimit && !(await openPaywall('saveLimit'))) {
      return;
    }
    // A summary's full recipe arrives with the next sync.
    storeRecipes(store, 'ingredients' in recipe ? [recipe] : []);
    enqueueEdits(store, 'saves', [{ recipeId: recipe.id, saved: true }]);
  }

  function removeSave(recipe: RecipeSummary) {
    enqueueEdits(store, 'saves', [{ recipeId: recipe.id, saved: false }]);
    offerUndo(i18n.t('library.removed'), () => saveRecipe(recipe));
  }

  return { saveRecipe, removeSave };
}
