import { computeWeekBalance } from '@domain/plans/balance';
import { findBestSwap } from '@domain/plans/swaps';
import type { SlotAddress } from '@domain/plans/types';
import {
  createRecipe,
  createWeek,
  NO_FILTERS,
  omitSlots,
  placeRecipe,
  type RecipeOverrides,
} from './fixtures';

const MONDAY_LUNCH = { day: 0, slot: 'lunch' } as const;
const MONDAY_DINNER = { day: 0, slot: 'dinner' } as const;
const TUESDAY_LUNCH = { day: 1, slot: 'lunch' } as const;
const FRIDAY_DINNER = { day: 4, slot: 'dinner' } as const;
const SUNDAY_DINNER = { day: 6, slot: 'dinner' } as const;

const LOW_CALCIUM = createRecipe('low', { nutrients: { calcium: 20 } });
const HIGH_CALCIUM = createRecipe('high', { nutrients: { calcium: 600 } });
const WEEK = placeRecipe(
  createWeek({ nutrients: { calcium: 150 } }),
  LOW_CALCIUM,
  [MONDAY_DINNER],
);

/** Only Monday's dinner is unlocked. */
const REQUEST = {
  candidates: [HIGH_CALCIUM],
  meals: WEEK,
  lockedSlots: omitSlots(WEEK, [MONDAY_DINNER]),
  nutrient: 'calcium',
  filters: { ...NO_FILTERS, diet: 'vegan' },
} as const;

describe('findBestSwap', () => {
  it('picks the slot and recipe with the largest gain', () => {
    const candidates = [createRecipe('medium'), HIGH_CALCIUM];
    expect(
      findBestSwap({ ...REQUEST, candidates, lockedSlots: [] }),
    ).toMatchObject({
      ...MONDAY_DINNER,
      recipe: HIGH_CALCIUM,
    });
  });

  it('reports the shares that the week balance shows', () => {
    const weekAfter = placeRecipe(WEEK, HIGH_CALCIUM, [MONDAY_DINNER]);
    expect(findBestSwap(REQUEST)).toMatchObject({
      shareBefore: computeWeekBalance(WEEK).nutrients.calcium.share,
      shareAfter: computeWeekBalance(weekAfter).nutrients.calcium.share,
    });
  });

  it('skips locked slots', () => {
    const lockedSlots = omitSlots(WEEK, [FRIDAY_DINNER]);
    expect(findBestSwap({ ...REQUEST, lockedSlots })).toMatchObject(
      FRIDAY_DINNER,
    );
  });

  it('replaces neither half of a leftover pair', () => {
    const meals = placeRecipe(WEEK, LOW_CALCIUM, [TUESDAY_LUNCH]);
    const lockedSlots = omitSlots(WEEK, [MONDAY_DINNER, TUESDAY_LUNCH]);
    expect(findBestSwap({ ...REQUEST, meals, lockedSlots })).toBeNull();
  });

  it.each<[string, RecipeOverrides]>([
    ['fails the filters', { diet: 'vegetarian' }],
    ['is not tagged for the meal', { tags: ['lunch'] }],
    ['takes over 45 minutes at dinner', { prepMinutes: 46 }],
    ['has incomplete nutrients', { nutrientsIncomplete: true }],
    [
      "changes the day's kcal by over 5%",
      { nutrients: { calcium: 600, kcal: 576 } },
    ],
    [
      'leaves the displayed percentage unchanged',
      { nutrients: { calcium: 21 } },
    ],
  ])('rejects a recipe that %s', (_, overrides) => {
    const recipe = createRecipe('new', {
      nutrients: { calcium: 600 },
      ...overrides,
    });
    expect(findBestSwap({ ...REQUEST, candidates: [recipe] })).toBeNull();
  });

  it.each<[string, SlotAddress[]]>([
    ['twice in the week', [FRIDAY_DINNER, SUNDAY_DINNER]],
    ['on the same day', [MONDAY_LUNCH]],
    ["as the next day's lunch", [TUESDAY_LUNCH]],
  ])('rejects a recipe that is planned %s', (_, addresses) => {
    const meals = placeRecipe(WEEK, HIGH_CALCIUM, addresses);
    expect(findBestSwap({ ...REQUEST, meals })).toBeNull();
  });

  it('offers no swap for vitamin B12', () => {
    const candidates = [createRecipe('new', { nutrients: { vitaminB12: 5 } })];
    expect(
      findBestSwap({ ...REQUEST, candidates, nutrient: 'vitaminB12' }),
    ).toBeNull();
  });
});
