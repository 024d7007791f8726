import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { Recipe } from '@domain/recipes/types';
import type { QueryState } from '@/components/feedback';
import type { Api } from '@/services/createApi';
import { storedRecipesAtom } from '@/store/atoms/localCopy';
import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

function createRecipeQuery(api: Api, id: string) {
  return queryOptions({
    queryKey: ['recipe', id],
    queryFn: () => api.recipes.readRecipe(id),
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

/** Returns a function that passes the full recipe with `id` to `onLoaded`. */
export function useRecipeLoader(onLoaded: (recipe: Recipe) => void) {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useAction(async (id: string) =>
    onLoaded(await queryClient.fetchQuery(createRecipeQuery(api, id))),
  ).mutate;
}
