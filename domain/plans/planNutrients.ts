/** The nutrients whose daily values the generator and swaps aim for. */
export const GOAL_NUTRIENTS = [
  'protein',
  'fibre',
  'iron',
  'calcium',
  'zinc',
  'folate',
] as const;

/** The nutrients that the week balance averages. */
export const BALANCE_NUTRIENTS = [
  'kcal',
  ...GOAL_NUTRIENTS,
  'vitaminB12',
  'sodium',
] as const;

export type GoalNutrient = (typeof GOAL_NUTRIENTS)[number];
export type BalanceNutrient = (typeof BALANCE_NUTRIENTS)[number];

export function isGoalNutrient(key: string): key is GoalNutrient {
  return (GOAL_NUTRIENTS as readonly string[]).includes(key);
}
