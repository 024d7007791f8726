import type { Nutrients } from './nutrients';

export const BOUNDED_NUTRIENTS = ['kcal', 'protein', 'carbs', 'fat'] as const;

export type BoundedNutrient = (typeof BOUNDED_NUTRIENTS)[number];
export type BoundKey = `${BoundedNutrient}${'Min' | 'Max'}`;

/** Inclusive bounds per serving; null is no bound. */
export type NutrientRange = Record<BoundKey, number | null>;

export const EMPTY_NUTRIENT_RANGE: NutrientRange = {
  kcalMin: null,
  kcalMax: null,
  proteinMin: null,
  proteinMax: null,
  carbsMin: null,
  carbsMax: null,
  fatMin: null,
  fatMax: null,
};

export const BOUND_KEYS = Object.keys(EMPTY_NUTRIENT_RANGE) as BoundKey[];

function isWithinBounds(
  amount: number | undefined,
  min: number | null,
  max: number | null,
): boolean {
  if (amount === undefined) {
    return min === null && max === null;
  }
  return (min === null || amount >= min) && (max === null || amount <= max);
}

export function matchesNutrientRange(
  perServing: Nutrients,
  range: NutrientRange,
): boolean {
  return (
    isWithinBounds(perServing.kcal, range.kcalMin, range.kcalMax) &&
    isWithinBounds(perServing.protein, range.proteinMin, range.proteinMax) &&
    isWithinBounds(perServing.carbs, range.carbsMin, range.carbsMax) &&
    isWithinBounds(perServing.fat, range.fatMin, range.fatMax)
  );
}

const MEALS_PER_DAY = 3;
const KCAL_TOLERANCE = 0.2;

/** Null is no goal. */
export type DailyGoals = Record<'kcal' | 'protein', number | null>;

/** A day aims at three times the kcal midpoint, and three times the protein minimum. */
export function getDailyGoals({
  kcalMin,
  kcalMax,
  proteinMin,
}: NutrientRange): DailyGoals {
  return {
    kcal:
      kcalMin !== null && kcalMax
        ? (MEALS_PER_DAY * (kcalMin + kcalMax)) / 2
        : null,
    protein: proteinMin ? MEALS_PER_DAY * proteinMin : null,
  };
}

/** Converts daily goals to per-serving bounds. A null goal sets no bound. */
export function convertDailyGoals(goals: DailyGoals): Partial<NutrientRange> {
  const range: Partial<NutrientRange> = {};
  if (goals.kcal !== null) {
    const midpoint = Math.round(goals.kcal / MEALS_PER_DAY);
    const tolerance = Math.round(midpoint * KCAL_TOLERANCE);
    range.kcalMin = midpoint - tolerance;
    range.kcalMax = midpoint + tolerance;
  }
  if (goals.protein !== null) {
    range.proteinMin = Math.ceil(goals.protein / MEALS_PER_DAY);
  }
  return range;
}
