import { atom } from 'jotai';
import { listUnique } from '@domain/collections';
import type { SearchFilters } from '@domain/recipes/filters';
import { preferencesAtom } from './account';

const defaultFiltersAtom = atom((get): SearchFilters => {
  const { diet, excludedIngredientIds, nutrientDefaults } =
    get(preferencesAtom);
  return {
    ...nutrientDefaults,
    diet,
    maxMinutes: null,
    excluded: excludedIngredientIds,
  };
});

/** Null until the user applies filters, and again after a change of preferences. */
export const filterOverrideAtom = atom<SearchFilters | null>(null);

/** Always includes the exclusions of the profile. */
export const appliedFiltersAtom = atom(
  (get): SearchFilters => {
    const defaults = get(defaultFiltersAtom);
    const filters = get(filterOverrideAtom) ?? defaults;
    return {
      ...filters,
      excluded: listUnique([...defaults.excluded, ...filters.excluded]),
    };
  },
  (_get, set, filters: SearchFilters) => set(filterOverrideAtom, filters),
);

/** For articles and ready-made plans: the profile's diet and every exclusion. */
export const dietaryRulesAtom = atom(get => ({
  diet: get(preferencesAtom).diet,
  excluded: get(appliedFiltersAtom).excluded,
}));
