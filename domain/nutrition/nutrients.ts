interface NutrientDefinition {
  unit: 'kcal' | 'g' | 'mg' | 'µg';
  /** Adult reference intake: EU Regulation 1169/2011, else the FDA's 2016 value. */
  dailyValue: number;
  group: 'macro' | 'mineral' | 'vitamin';
}

export const NUTRIENTS = {
  kcal: { unit: 'kcal', dailyValue: 2000, group: 'macro' },
  protein: { unit: 'g', dailyValue: 50, group: 'macro' },
  carbs: { unit: 'g', dailyValue: 260, group: 'macro' },
  sugars: { unit: 'g', dailyValue: 90, group: 'macro' },
  fat: { unit: 'g', dailyValue: 70, group: 'macro' },
  saturatedFat: { unit: 'g', dailyValue: 20, group: 'macro' },
  fibre: { unit: 'g', dailyValue: 28, group: 'macro' },
  sodium: { unit: 'mg', dailyValue: 2300, group: 'mineral' },
  calcium: { unit: 'mg', dailyValue: 800, group: 'mineral' },
  iron: { unit: 'mg', dailyValue: 14, group: 'mineral' },
  zinc: { unit: 'mg', dailyValue: 10, group: 'mineral' },
  magnesium: { unit: 'mg', dailyValue: 375, group: 'mineral' },
  potassium: { unit: 'mg', dailyValue: 2000, group: 'mineral' },
  phosphorus: { unit: 'mg', dailyValue: 700, group: 'mineral' },
  copper: { unit: 'mg', dailyValue: 1, group: 'mineral' },
  manganese: { unit: 'mg', dailyValue: 2, group: 'mineral' },
  selenium: { unit: 'µg', dailyValue: 55, group: 'mineral' },
  vitaminA: { unit: 'µg', dailyValue: 800, group: 'vitamin' },
  thiamin: { unit: 'mg', dailyValue: 1.1, group: 'vitamin' },
  riboflavin: { unit: 'mg', dailyValue: 1.4, group: 'vitamin' },
  niacin: { unit: 'mg', dailyValue: 16, group: 'vitamin' },
  pantothenicAcid: { unit: 'mg', dailyValue: 6, group: 'vitamin' },
  vitaminB6: { unit: 'mg', dailyValue: 1.4, group: 'vitamin' },
  folate: { unit: 'µg', dailyValue: 200, group: 'vitamin' },
  vitaminB12: { unit: 'µg', dailyValue: 2.5, group: 'vitamin' },
  vitaminC: { unit: 'mg', dailyValue: 80, group: 'vitamin' },
  vitaminD: { unit: 'µg', dailyValue: 5, group: 'vitamin' },
  vitaminE: { unit: 'mg', dailyValue: 12, group: 'vitamin' },
  vitaminK: { unit: 'µg', dailyValue: 75, group: 'vitamin' },
  choline: { unit: 'mg', dailyValue: 550, group: 'vitamin' },
} as const satisfies Record<string, NutrientDefinition>;

export type NutrientKey = keyof typeof NUTRIENTS;

/** A missing key means that the amount is unknown, not zero. */
export type Nutrients = Partial<Record<NutrientKey, number>>;

export const NUTRIENT_KEYS = Object.keys(NUTRIENTS) as NutrientKey[];

/** Rounds to the displayed precision, so that filters compare what users see. */
export function roundNutrient(key: NutrientKey, amount: number): number {
  if (key === 'kcal' || amount >= 10) {
    return Math.round(amount);
  }
  const decimalCount = amount >= 1 || NUTRIENTS[key].unit === 'g' ? 1 : 2;
  return Number(amount.toFixed(decimalCount));
}

/** Returns `amount` as a fraction of the daily value of `key`. */
export function getDailyShare(key: NutrientKey, amount: number): number {
  return amount / NUTRIENTS[key].dailyValue;
}

const HIGHLIGHTED_KEYS: NutrientKey[] = [
  'protein',
  'iron',
  'calcium',
  'fibre',
  'zinc',
  'vitaminB12',
  'folate',
  'vitaminC',
  'vitaminA',
];
const RICH_DAILY_SHARE = 0.5;

/** Lists the nutrients of which one serving gives at least half a daily value. */
export function listRichNutrients(perServing: Nutrients): NutrientKey[] {
  return HIGHLIGHTED_KEYS.filter(
    key => getDailyShare(key, perServing[key] ?? 0) >= RICH_DAILY_SHARE,
  );
}
