import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RecipeDraft } from '@domain/recipes/schemas';
import type { RecipeSummary } from '@domain/recipes/types';
import { hasErrorCode } from '@/services/requestError';
import { setRecipeDraftAtom } from '@/store/atoms/settings';
import { storeRecipes } from '@/sync/storedRecipes';
import { useAccessGates } from './useAccessGates';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** At the limit, the Paywall opens over the form, and success completes the save. */
export function useSaveOwnRecipe(id: string) {
  const { api, store, scheduler } = useRuntime();
  const { openPaywall } = useAccessGates();
  return useMutation({
    async mutationFn(draft: RecipeDraft) {
      const recipe = await api.recipes
        .saveRecipe(id, draft)
        .catch(async error => {
          if (
            hasErrorCode(error, 'save_limit') &&
            (await openPaywall('saveLimit'))
          ) {
            return api.recipes.saveRecipe(id, draft);
          }
          throw error;
        });
      storeRecipes(store, [recipe]);
      store.set(setRecipeDraftAtom, id, null);
      scheduler.requestSync();
    },
  });
}

export function useDeleteOwnRecipe(onDeleted?: () => void) {
  const { t } = useTranslation();
  const { api, store, scheduler } = useRuntime();
  const { requestConfirmation } = useFeedback();
  return useAction(async ({ id, title }: RecipeSummary) => {
    const isConfirmed = await requestConfirmation({
      title: t('library.deleteTitle', { title }),
      message: t('library.deleteMessage'),
      confirmLabel: t('library.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.recipes.deleteRecipe(id);
      store.set(setRecipeDraftAtom, id, null);
      scheduler.requestSync();
      onDeleted?.();
    }
  }).mutate;
}
