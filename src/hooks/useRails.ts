import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { RecipeSummary } from '@domain/recipes/types';
import { applyPreset, RAIL_PRESETS } from '@/components/discover/presets';
import { VISIBLE_TILE_COUNT } from '@/components/recipe/RecipeRail';
import { appliedFiltersAtom } from '@/store/atoms/filters';
import { todayAtom } from '@/store/atoms/weeks';
import { useRuntime } from './useRuntime';

const RAIL_LENGTH = 12;

export type RailName = (typeof RAIL_PRESETS)[number];

/** Moves the recipes that `otherRails` open with to the end of `rail`. */
function demoteRepeats(rail: RecipeSummary[], otherRails: RecipeSummary[][]) {
  const visibleIds = otherRails.flatMap(other =>
    other.slice(0, VISIBLE_TILE_COUNT).map(({ id }) => id),
  );
  const getRank = ({ id }: RecipeSummary) => Number(visibleIds.includes(id));
  return [...rail].sort((left, right) => getRank(left) - getRank(right));
}

export function useRails() {
  const { api } = useRuntime();
  const filters = useAtomValue(appliedFiltersAtom);
  const today = useAtomValue(todayAtom);

  async function fetchRail(name: RailName) {
    const parameters = {
      ...applyPreset(name, filters, today),
      limit: RAIL_LENGTH,
    };
    return (await api.recipes.searchRecipes(parameters)).items;
  }

  return useQuery({
    queryKey: ['rails', filters, today],
    async queryFn(): Promise<Record<RailName, RecipeSummary[]>> {
      const [allQuick, newest, allSeasonal] = await Promise.all([
        fetchRail('quick'),
        fetchRail('new'),
        fetchRail('seasonal'),
      ]);
      const quick = demoteRepeats(allQuick, [newest]);
      return {
        quick,
        new: newest,
        seasonal: demoteRepeats(allSeasonal, [newest, quick]),
      };
    },
  });
}
