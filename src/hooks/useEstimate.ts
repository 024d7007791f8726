import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useWatch } from 'react-hook-form';
import { splitIngredientBlock } from '@domain/parsing/pastedText';
import { yieldField } from '@domain/recipes/schemas';
import { validateInput } from '@domain/validation/validateInput';
import { ingredientIndexAtom } from '@/store/atoms/ingredients';
import type { RecipeFormValues } from '@/types/recipeForm';
import { useDebouncedValue } from './useDebouncedValue';
import { useRuntime } from './useRuntime';
import type { FormControl } from './useSchemaForm';

const TYPING_DELAY_MS = 300;

/** Matches the form's lines and computes their nutrients as the user types. */
export function useEstimate(control: FormControl<RecipeFormValues>) {
  const { api } = useRuntime();
  const [linesText, servingsText, corrections] = useWatch({
    control,
    name: ['linesText', 'servings', 'corrections'],
  });
  const ingredientVersion = useAtomValue(ingredientIndexAtom)?.version;
  const lines = splitIngredientBlock(
    useDebouncedValue(linesText, TYPING_DELAY_MS),
  );
  const servings = validateInput(yieldField, servingsText);
  const request = {
    lines,
    servings: servings.isValid ? servings.value : 1,
    corrections: corrections.filter(({ text }) => lines.includes(text)),
  };
  const query = useQuery({
    queryKey: ['estimate', request, ingredientVersion],
    queryFn: () => api.recipes.estimateRecipe(request),
    enabled: lines.length > 0,
    placeholderData: keepPreviousData,
  });
  return {
    query,
    estimate: lines.length > 0 ? query.data : undefined,
    hasServings: servings.isValid,
  };
}
