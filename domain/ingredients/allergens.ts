/** The EU's 14 allergen groups. Each is also an ingredient id. */
export const ALLERGEN_IDS = [
  'gluten',
  'milk',
  'egg',
  'peanut',
  'tree-nuts',
  'soy',
  'sesame',
  'celery',
  'mustard',
  'fish',
  'crustaceans',
  'molluscs',
  'lupin',
  'sulphites',
] as const;

export type AllergenId = (typeof ALLERGEN_IDS)[number];

export function listAllergens(containedIds: readonly string[]): AllergenId[] {
  return ALLERGEN_IDS.filter(id => containedIds.includes(id));
}
