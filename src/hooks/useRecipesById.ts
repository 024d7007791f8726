import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { indexById, listUnique } from '@domain/collections';
import { useRuntime } from './useRuntime';

export function useRecipesById(recipeIds: string[]) {
  const { api } = useRuntime();
  const ids = listUnique(recipeIds).sort();
  const { data, error, refetch } = useQuery({
    queryKey: ['recipesById', ids],
    queryFn: () => api.sync.readRecipesByIds(ids),
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
  });
  return { recipesById: indexById(data?.items ?? []), error, refetch };
}
