import { getDailyShare, type NutrientKey } from '../../nutrition/nutrients';
import type { Diet } from '../../recipes/diet';
import { QUICK_MINUTES } from '../../recipes/filters';
import {
  listPeakSeasons,
  MEAL_SLOTS,
  type MealSlot,
  type Season,
} from '../../recipes/tags';
import { getTagMismatch, mapMealSlots, type TagMismatch } from '../mealRules';
import type { PlannableRecipe } from '../plannable';
import { GOAL_NUTRIENTS } from '../planNutrients';
import type { Random } from './random';
import { GOAL_WEIGHTS } from './weights';

/** Counts the draft's different recipes that share an ingredient or a keyword. */
export interface Counter {
  count: number;
}

/** A recipe with the values that the search reads on every step precomputed. */
export interface Candidate {
  readonly recipe: PlannableRecipe;
  /** False for a fixed meal's recipe that no other slot may take. */
  readonly isInPool: boolean;
  readonly kcal: number | undefined;
  /** Fractions of the daily values, in the order of `GOAL_NUTRIENTS`. */
  readonly goalShares: readonly number[];
  readonly sodiumShare: number;
  readonly tagMismatches: Record<MealSlot, TagMismatch>;
  readonly perishableCounters: readonly Counter[];
  readonly keywordCounters: readonly Counter[];
  readonly wasInLastWeek: boolean;
  /** The goal cost per use that does not depend on the other meals. */
  readonly baseCost: number;
  /** The number of slots of the draft that hold this recipe. */
  useCount: number;
}

interface CandidateContext {
  poolIds: ReadonlySet<string>;
  diet: Diet;
  season: Season;
  recentRecipeIds: readonly (readonly string[])[];
  random: Random;
}

/** An unknown amount counts as one meal's part of the daily value, not as zero. */
function estimateShare(recipe: PlannableRecipe, key: NutrientKey): number {
  const amount = recipe.nutrientsPerServing[key];
  return amount === undefined
    ? 1 / MEAL_SLOTS.length
    : getDailyShare(key, amount);
}

function isSlowBreakfast({ tags, prepMinutes }: PlannableRecipe): boolean {
  return tags.includes('breakfast') && prepMinutes > QUICK_MINUTES;
}

function getSeasonCost(recipe: PlannableRecipe, season: Season): number {
  const peakSeasons = listPeakSeasons(recipe.tags);
  if (peakSeasons.length === 0) {
    return 0;
  }
  return peakSeasons.includes(season)
    ? -GOAL_WEIGHTS.outOfSeason / 2
    : GOAL_WEIGHTS.outOfSeason;
}

function getOrCreateCounter(counters: Map<string, Counter>, key: string) {
  let counter = counters.get(key);
  if (counter === undefined) {
    counter = { count: 0 };
    counters.set(key, counter);
  }
  return counter;
}

/** Returns a function that gives the one `Candidate` of each recipe id. */
export function createCandidateLookup({
  poolIds,
  diet,
  season,
  recentRecipeIds,
  random,
}: CandidateContext): (recipe: PlannableRecipe) => Candidate {
  const candidatesById = new Map<string, Candidate>();
  const perishableCounters = new Map<string, Counter>();
  const keywordCounters = new Map<string, Counter>();
  const recentIdSets = recentRecipeIds.map(ids => new Set(ids));

  function createCandidate(recipe: PlannableRecipe): Candidate {
    const recentWeekIndex = recentIdSets.findIndex(ids => ids.has(recipe.id));
    return {
      recipe,
      isInPool: poolIds.has(recipe.id),
      kcal: recipe.nutrientsPerServing.kcal,
      goalShares: GOAL_NUTRIENTS.map(key => estimateShare(recipe, key)),
      sodiumShare: estimateShare(recipe, 'sodium'),
      tagMismatches: mapMealSlots(slot => getTagMismatch(recipe, slot)),
      perishableCounters: recipe.perishableIds.map(id =>
        getOrCreateCounter(perishableCounters, id),
      ),
      keywordCounters: recipe.keywords.map(keyword =>
        getOrCreateCounter(keywordCounters, keyword),
      ),
      wasInLastWeek: recentWeekIndex === 0,
      baseCost:
        (recipe.nutrientsIncomplete ? GOAL_WEIGHTS.incompleteNutrients : 0) +
        (GOAL_WEIGHTS.recentUse[recentWeekIndex] ?? 0) +
        (recipe.diet === diet ? 0 : GOAL_WEIGHTS.stricterDiet) +
        (isSlowBreakfast(recipe) ? GOAL_WEIGHTS.slowBreakfast : 0) +
        getSeasonCost(recipe, season) +
        GOAL_WEIGHTS.noise * random(),
      useCount: 0,
    };
  }

  return recipe => {
    const candidate = candidatesById.get(recipe.id) ?? createCandidate(recipe);
    candidatesById.set(recipe.id, candidate);
    return candidate;
  };
}
