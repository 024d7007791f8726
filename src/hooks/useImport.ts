import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { normalizeWebAddress } from '@domain/parsing/normalizeUrl';
import { toRecipeFormValues } from '@/components/recipeForm/formValues';
import { describeError } from '@/i18n/describeError';
import { hasErrorCode } from '@/services/requestError';
import { setRecipeDraftAtom } from '@/store/atoms/settings';
import { useRuntime } from './useRuntime';

/** Another try cannot help with these, so they lead to the manual form. */
const FINAL_ERROR_CODES = [
  'import_refused',
  'import_timeout',
  'import_wrong_type',
  'import_too_large',
] as const;

/** Reads a page into an unsaved draft. Resolves to the parameters of its form. */
export function useImport() {
  const { t } = useTranslation();
  const { api, store } = useRuntime();
  const manualHint = t('library.enterManually');

  async function readPage(url: string) {
    try {
      const { recognised, draft, missingFields } =
        await api.recipes.importPage(url);
      const values = toRecipeFormValues(draft);
      if (!recognised) {
        return {
          values,
          notice: `${t('library.noRecipeFound')} ${manualHint}`,
        };
      }
      // A guessed yield would make every figure per serving wrong.
      return missingFields.includes('servings')
        ? {
            values: { ...values, servings: '' },
            notice: t('library.servingsMissing'),
          }
        : { values, notice: t('library.review') };
    } catch (error) {
      if (!FINAL_ERROR_CODES.some(code => hasErrorCode(error, code))) {
        throw error;
      }
      const values = toRecipeFormValues({
        sourceUrl: normalizeWebAddress(url),
      });
      return { values, notice: `${describeError(error)} ${manualHint}` };
    }
  }

  return useMutation({
    async mutationFn(url: string) {
      const { values, notice } = await readPage(url);
      const id = uuid.v4();
      store.set(setRecipeDraftAtom, id, values);
      return { id, notice };
    },
  });
}
