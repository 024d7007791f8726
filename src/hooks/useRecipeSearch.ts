import { useAtomValue } from 'jotai';
import type { SearchParameters } from '@/services/recipesApi';
import { RequestError } from '@/services/requestError';
import { isConnectedAtom } from '@/store/atoms/connection';
import { usePagedQuery } from './usePagedQuery';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 32;
const OFFLINE_STATE = { data: undefined, error: new RequestError('offline') };

/** An editor's search ignores the profile's exclusions. */
export type SearchScope = 'recipes' | 'editor';

/** Each set of parameters has its own cache entry, so a late reply replaces nothing. */
export function useRecipeSearch(
  parameters: SearchParameters,
  scope: SearchScope = 'recipes',
) {
  const { api } = useRuntime();
  const query = usePagedQuery(['search', scope, parameters], cursor =>
    api[scope].searchRecipes({ limit: PAGE_SIZE, ...parameters }, cursor),
  );
  return useAtomValue(isConnectedAtom) ? query : { ...query, ...OFFLINE_STATE };
}
