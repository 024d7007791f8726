import { isDeepStrictEqual } from 'node:util';
import type { Profile } from '@domain/account/types';
import { BOUNDED_NUTRIENTS } from '@domain/nutrition/nutrientRange';
import { removeFilter, type SearchFilters } from '@domain/recipes/filters';
import { extractQueryFilters } from '@domain/recipes/queryFilters';
import type { RelaxableFilter, SearchPage } from '@domain/recipes/responses';
import type { SearchQuery } from '@domain/recipes/schemas';
import type { Catalogue } from '../catalogue/catalogueCache';
import { resolveFilters } from '../catalogue/viewerFilters';

const RELAXABLE_FILTERS: RelaxableFilter[] = [
  'maxMinutes',
  ...BOUNDED_NUTRIENTS,
  'excluded',
  'diet',
];

export function buildSearchPage(
  catalogue: Catalogue,
  profile: Profile | undefined,
  request: SearchQuery,
): SearchPage {
  const typed = extractQueryFilters(request.q, catalogue.ingredients);
  const filters = resolveFilters(catalogue, profile, request);

  function searchRecipes({ excluded, maxMinutes, ...others }: SearchFilters) {
    return catalogue.searchRecipes(
      { ...request, q: typed.q },
      {
        ...others,
        excluded: [...excluded, ...typed.excluded],
        maxMinutes: Math.min(maxMinutes ?? Infinity, typed.maxMinutes),
      },
    );
  }

  const page = searchRecipes(filters);

  function countWithout(filter: RelaxableFilter) {
    const profileExclusions = profile?.excludedIngredientIds ?? [];
    const relaxed = removeFilter(filters, filter, profileExclusions);
    const isUnchanged = isDeepStrictEqual(relaxed, filters);
    return { filter, total: isUnchanged ? 0 : searchRecipes(relaxed).total };
  }

  const relaxations = page.total > 0 ? [] : RELAXABLE_FILTERS.map(countWithout);
  return {
    ...page,
    items: page.items.map(({ summary }) => summary),
    relaxations: relaxations.filter(({ total }) => total > 0),
  };
}
