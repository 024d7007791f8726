import type { Profile } from '@domain/account/types';
import { BOUNDED_NUTRIENTS } from '@domain/nutrition/nutrientRange';
import { removeFilter } from '@domain/recipes/filters';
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
  query: SearchQuery,
): SearchPage {
  const filters = resolveFilters(catalogue, profile, query);
  const page = catalogue.searchRecipes(query, filters);

  function countWithout(filter: RelaxableFilter) {
    const profileExclusions = profile?.excludedIngredientIds ?? [];
    const relaxed = removeFilter(filters, filter, profileExclusions);
    return { filter, total: catalogue.searchRecipes(query, relaxed).total };
  }

  const relaxations = page.total > 0 ? [] : RELAXABLE_FILTERS.map(countWithout);
  return {
    ...page,
    items: page.items.map(({ summary }) => summary),
    relaxations: relaxations.filter(({ total }) => total > 0),
  };
}
