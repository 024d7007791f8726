import { QUICK_MINUTES, type SearchFilters } from '@domain/recipes/filters';
import { getSeason } from '@domain/recipes/tags';
import type { SearchParameters } from '@/services/recipesApi';

export const RAIL_PRESETS = ['quick', 'new', 'seasonal'] as const;
export const CHIP_PRESETS = [
  'highProtein',
  'breakfast',
  'family',
  'one-pot',
] as const;

export type PresetName = (typeof RAIL_PRESETS | typeof CHIP_PRESETS)[number];

const HIGH_PROTEIN_GRAMS = 30;

/** Narrows `filters` to a preset. A preset never loosens a filter. */
export function applyPreset(
  preset: PresetName | undefined,
  filters: SearchFilters,
  today: string,
): SearchParameters {
  switch (preset) {
    case 'quick':
      return {
        ...filters,
        maxMinutes: Math.min(QUICK_MINUTES, filters.maxMinutes ?? Infinity),
      };
    case 'new':
      return { ...filters, sort: 'newest' };
    case 'seasonal':
      return { ...filters, season: getSeason(today) };
    case 'highProtein': {
      const proteinMin = Math.max(HIGH_PROTEIN_GRAMS, filters.proteinMin ?? 0);
      return {
        ...filters,
        proteinMin: Math.min(proteinMin, filters.proteinMax ?? Infinity),
      };
    }
    default:
      return { ...filters, tag: preset };
  }
}
