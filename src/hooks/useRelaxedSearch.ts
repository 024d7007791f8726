import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { NO_FILTERS, removeFilter } from '@domain/recipes/filters';
import type { RelaxableFilter } from '@domain/recipes/responses';
import type { SearchParameters } from '@/services/recipesApi';
import { excludedIdsAtom } from '@/store/atoms/account';
import { useRecipeSearch } from './useRecipeSearch';

/** A search that can ignore one filter until `parameters` change. The applied filters stay. */
export function useRelaxedSearch(parameters: SearchParameters) {
  const profileExclusions = useAtomValue(excludedIdsAtom);
  const [relaxation, setRelaxation] = useState<{
    searchKey: string;
    filter: RelaxableFilter | undefined;
  }>();
  const searchKey = JSON.stringify(parameters);
  const ignoredFilter =
    relaxation?.searchKey === searchKey ? relaxation.filter : undefined;

  return {
    query: useRecipeSearch(
      ignoredFilter
        ? removeFilter(
            { ...NO_FILTERS, ...parameters },
            ignoredFilter,
            profileExclusions,
          )
        : parameters,
    ),
    ignoredFilter,
    setIgnoredFilter: (filter?: RelaxableFilter) =>
      setRelaxation({ searchKey, filter }),
  };
}
