/** Aisle ids in the default order of the shopping list. */
export const AISLES = [
  'produce',
  'bakery',
  'chilled',
  'meat-and-fish',
  'grains',
  'tins',
  'nuts',
  'baking',
  'sauces',
  'spices',
  'frozen',
  'drinks',
  'other',
] as const;

export type Aisle = (typeof AISLES)[number];

export const DEFAULT_AISLE: Aisle = 'other';
