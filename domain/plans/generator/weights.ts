/** The cost of missing each goal, in the order of the goals' priority. */
export const GOAL_WEIGHTS = {
  /** Per day, times the squared relative kcal error. */
  kcalError: 1100,
  /** Per meal with incomplete nutrients, which may miss any target unseen. */
  incompleteNutrients: 20,
  /** Per goal nutrient, times the missing fraction of its daily value. */
  nutrientShortfall: 50,
  /** Times the fraction by which sodium exceeds its daily value. */
  sodiumExcess: 50,
  /** Per meal of last week beyond `MAX_LAST_WEEK_MEALS`. */
  lastWeekExcess: 40,
  /** Per breakfast recipe that takes longer than `QUICK_MINUTES`. */
  slowBreakfast: 5,
  /** Per meal whose recipe was in last week, and in the week before. */
  recentUse: [2.5, 1.75],
  /** Per recipe beyond `MAX_RECIPES_PER_KEYWORD` that shares a keyword. */
  similarRecipe: 1.75,
  /** Per meal of a stricter diet, so that a flexitarian week is not all vegan. */
  stricterDiet: 1.7,
  /** Per different perishable ingredient. */
  perishable: 1.7,
  /** Per meal out of season. A meal in its peak season earns half of it back. */
  outOfSeason: 0.6,
  /** The upper bound of a random cost per recipe, which varies the optimum by seed. */
  noise: 3,
} as const;

export const MAX_LAST_WEEK_MEALS = 7;
export const MAX_RECIPES_PER_KEYWORD = 3;
