import { matchesFilters, type SearchFilters } from '../../recipes/filters';
import { getSeason } from '../../recipes/tags';
import { computeKcalTargets } from '../kcalTargets';
import {
  getPairedAddress,
  mapMealSlots,
  MAX_USES_PER_WEEK,
} from '../mealRules';
import type { PlannableRecipe } from '../plannable';
import { findAtSlot } from '../slots';
import type { Meal } from '../types';
import { annealDraft } from './anneal';
import { createCandidateLookup } from './candidates';
import { assignCandidate, createDraft } from './draft';
import { fillOpenSlots } from './initialFill';
import { listOptions } from './options';
import { createRandom, shuffleItems } from './random';
import { repairPlacement } from './repairPlacement';

export interface WeekRequest {
  recipes: readonly PlannableRecipe[];
  filters: SearchFilters;
  weekStart: string;
  /** Meals that stay. Their recipes need not be in `recipes` or pass `filters`. */
  fixedMeals: readonly Meal<PlannableRecipe>[];
  /** The recipe ids of last week, then those of the week before. */
  recentRecipeIds: readonly (readonly string[])[];
  /** Whether each dinner returns as the next day's lunch. */
  leftovers: boolean;
  /** An integer. Equal requests, with `recipes` in equal order, give equal weeks. */
  seed: number;
}

/**
 * Lists the leftover lunches of fixed dinners that are not in `recipes`, such
 * as a user's own. The search cannot place them, as it draws from `recipes`.
 */
function listExternalLeftovers({
  recipes,
  filters,
  fixedMeals,
}: WeekRequest): Meal<PlannableRecipe>[] {
  return fixedMeals.flatMap(meal => {
    const { recipe } = meal;
    const lunchAddress = meal.slot === 'dinner' ? getPairedAddress(meal) : null;
    if (!lunchAddress || findAtSlot(fixedMeals, lunchAddress)) {
      return [];
    }
    const uses = fixedMeals.filter(other => other.recipe.id === recipe.id);
    const isExternal = !recipes.some(({ id }) => id === recipe.id);
    const isAllowed =
      uses.length < MAX_USES_PER_WEEK && matchesFilters(recipe, filters);
    return isExternal && isAllowed ? [{ ...lunchAddress, recipe }] : [];
  });
}

/**
 * Returns meals, in chronological order, for the slots that `fixedMeals` leaves
 * open. A slot is omitted only when the hard rules allow no fuller week.
 */
export function generateWeek(request: WeekRequest): Meal<PlannableRecipe>[] {
  const { filters, fixedMeals, recentRecipeIds, leftovers } = request;
  const random = createRandom(request.seed);
  const pool = shuffleItems(
    request.recipes.filter(recipe => matchesFilters(recipe, filters)),
    random,
  );
  const getCandidate = createCandidateLookup({
    poolIds: new Set(pool.map(recipe => recipe.id)),
    diet: filters.diet,
    season: getSeason(request.weekStart),
    recentRecipeIds,
    random,
  });
  const optionsByMeal = mapMealSlots(slot =>
    listOptions(pool, slot).map(getCandidate),
  );

  const targets = computeKcalTargets(pool, fixedMeals, filters);
  const draft = createDraft(targets, leftovers);
  const presetMeals = leftovers
    ? [...fixedMeals, ...listExternalLeftovers(request)]
    : fixedMeals;
  for (const slot of draft.slots) {
    const presetMeal = findAtSlot(presetMeals, slot);
    if (presetMeal) {
      assignCandidate(draft, slot, getCandidate(presetMeal.recipe));
    } else {
      slot.options = optionsByMeal[slot.slot];
    }
  }

  const openSlots = draft.slots.filter(slot => slot.options.length > 0);
  fillOpenSlots(draft, openSlots);
  repairPlacement(draft, openSlots, random);
  annealDraft(draft, openSlots, random);

  return draft.slots
    .filter(slot => findAtSlot(fixedMeals, slot) === undefined)
    .flatMap(({ day, slot, candidate }) =>
      candidate ? [{ day, slot, recipe: candidate.recipe }] : [],
    );
}
