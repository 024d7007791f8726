import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { Recipe } from '@domain/recipes/types';
import type { QueryState } from '@/components/feedback';
import type { Api } from '@/services/createApi';
import { storedRecipesAtom } from '@/store/atoms/localCopy';
import { useRuntime } from './useRuntime';

export function createRecipeQuery(api: Api, id: string) {
  return queryOptions({
    queryKey: ['recipe', id],
    queryFn: () => api.recipes.getRecipe(id),
  });
}

/** Reads the on-device copy if there is one, and asks the server otherwise. */
export function useRecipe(id: string): QueryState<Recipe> {
  const { api } = useRuntime();
  const stored = useAtomValue(storedRecipesAtom).get(id);
  const query = useQuery({ ...createRecipeQuery(api, id), enabled: !stored });
  const recipe = stored ?? query.data;
  // A failed refresh must not interrupt someone who is cooking.
  return recipe ? { ...query, data: recipe, error: null } : query;
}
