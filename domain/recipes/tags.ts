export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

export type MealSlot = (typeof MEAL_SLOTS)[number];
export type Season = (typeof SEASONS)[number];

/** Returns the northern meteorological season of a `YYYY-MM-DD` date. */
export function getSeason(date: string): Season {
  const month = Number(date.slice(5, 7));
  if (month <= 2 || month === 12) {
    return 'winter';
  }
  if (month <= 5) {
    return 'spring';
  }
  return month <= 8 ? 'summer' : 'autumn';
}

/** Lists the seasons of a dish. A dish tagged with all four has none. */
export function listPeakSeasons(tags: readonly string[]): Season[] {
  const seasons = SEASONS.filter(season => tags.includes(season));
  return seasons.length === SEASONS.length ? [] : seasons;
}

export function hasMealTag(tags: readonly string[]): boolean {
  return MEAL_SLOTS.some(slot => tags.includes(slot));
}
