import type { Preferences } from '@domain/account/types';
import { listUnique } from '@domain/collections';
import { NO_FILTERS, type SearchFilters } from '@domain/recipes/filters';
import { createInputError } from '../http/errors';
import type { Catalogue } from './catalogueCache';

/** An unknown value is refused, because ignoring it would let the food through. */
function resolveIngredientIds(
  { ingredients }: Catalogue,
  values: readonly string[],
  fieldName: string,
): string[] {
  const ids = values.map(value => {
    const ingredient =
      ingredients.table.get(value) ?? ingredients.findByName(value);
    if (!ingredient) {
      throw createInputError({
        [fieldName]: `No ingredient has the id or name "${value}"`,
      });
    }
    return ingredient.id;
  });
  return listUnique(ids);
}

export function resolvePreferences(
  catalogue: Catalogue,
  patch: Partial<Preferences>,
): Partial<Preferences> {
  if (!patch.excludedIngredientIds) {
    return patch;
  }
  return {
    ...patch,
    excludedIngredientIds: resolveIngredientIds(
      catalogue,
      patch.excludedIngredientIds,
      'excludedIngredientIds',
    ),
  };
}

/** Completes `requested`, and always adds the exclusions of `viewer`. */
export function resolveFilters(
  catalogue: Catalogue,
  viewer: Preferences | undefined,
  requested: Partial<SearchFilters>,
): SearchFilters {
  return {
    ...NO_FILTERS,
    ...requested,
    diet: requested.diet ?? NO_FILTERS.diet,
    excluded: resolveIngredientIds(
      catalogue,
      [...(viewer?.excludedIngredientIds ?? []), ...(requested.excluded ?? [])],
      'excluded',
    ),
  };
}

/** For planning, what the request leaves out comes from the profile. */
export function resolvePlanFilters(
  catalogue: Catalogue,
  profile: Preferences,
  requested: Partial<SearchFilters> = profile.nutrientDefaults,
): SearchFilters {
  return resolveFilters(catalogue, profile, {
    ...requested,
    diet: requested.diet ?? profile.diet,
  });
}
