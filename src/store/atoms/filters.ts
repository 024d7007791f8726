import { atom } from 'jotai';
import { listUnique } from '@domain/collections';
import { isWiderDiet } from '@domain/recipes/diet';
import type { SearchFilters } from '@domain/recipes/filters';
import { dietAtom, preferencesAtom } from './account';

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

/** The applied filters that differ from the preferences. */
export const filterOverrideAtom = atom<Partial<SearchFilters>>({});

/** Always includes the exclusions of the profile. */
export const appliedFiltersAtom = atom(
  (get): SearchFilters => {
    const defaults = get(defaultFiltersAtom);
    const filters = { ...defaults, ...get(filterOverrideAtom) };
    return {
      ...filters,
      excluded: listUnique([...defaults.excluded, ...filters.excluded]),
    };
  },
  (get, set, filters: SearchFilters) => {
    const defaults = get(defaultFiltersAtom);
    const changes = Object.entries(filters).filter(
      ([key, value]) => value !== defaults[key as keyof SearchFilters],
    );
    set(filterOverrideAtom, {
      ...Object.fromEntries(changes),
      excluded: filters.excluded.filter(id => !defaults.excluded.includes(id)),
    });
  },
);

/** For articles and ready-made plans: the profile's diet and every exclusion. */
export const dietaryRulesAtom = atom(get => ({
  diet: get(preferencesAtom).diet,
  excluded: get(appliedFiltersAtom).excluded,
}));

/** For plans and swaps. A search across every diet must not put meat in a vegan's week. */
export const planFiltersAtom = atom((get): SearchFilters => {
  const filters = get(appliedFiltersAtom);
  const diet = get(dietAtom);
  return isWiderDiet(filters.diet, diet) ? { ...filters, diet } : filters;
});
