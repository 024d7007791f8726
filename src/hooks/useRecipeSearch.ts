import { useAtomValue } from 'jotai';
import type { SearchParameters } from '@/services/recipesApi';
import { RequestError } from '@/services/requestError';
import { isConnectedAtom } from '@/store/atoms/connection';
import { usePagedQuery } from './usePagedQuery';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 32;
const OFFLINE_STATE = { data: undefined, error: new RequestError('offline') };

/** Each set of parameters has its own cache entry, so a late reply replaces nothing. */
export function useRecipeSearch(parameters: SearchParameters) {
  const { api } = useRuntime();
  const query = usePagedQuery(['search', parameters], cursor =>
    api.recipes.searchRecipes({ limit: PAGE_SIZE, ...parameters }, cursor),
  );
  return useAtomValue(isConnectedAtom) ? query : { ...query, ...OFFLINE_STATE };
}
