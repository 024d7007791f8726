/** The unit of a plain count, such as "2 onions". */
export const COUNT_UNIT = '';

export const GRAMS_PER_MASS_UNIT = {
  g: 1,
  kg: 1000,
  oz: 28.3495,
  lb: 453.592,
} as const;

/** Spoons are metric; cups and larger measures are US customary. */
export const MILLILITRES_PER_VOLUME_UNIT = {
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  tsp: 5,
  dessertspoon: 10,
  tbsp: 15,
  cup: 236.6,
  'fl oz': 29.57,
  pint: 473.2,
  quart: 946.4,
  gallon: 3785,
  pinch: 0.3,
  dash: 0.6,
  drop: 0.05,
  splash: 10,
  shot: 30,
  glass: 200,
} as const;

/** Units whose weight comes from `Ingredient.weights`. */
export const PIECE_UNITS = [
  'bag',
  'ball',
  'bar',
  'block',
  'bottle',
  'box',
  'bulb',
  'bunch',
  'can',
  'carton',
  'clove',
  'cm',
  'cube',
  'ear',
  'fillet',
  'handful',
  'head',
  'inch',
  'jar',
  'knob',
  'leaf',
  'loaf',
  'package',
  'piece',
  'punnet',
  'rasher',
  'rib',
  'sachet',
  'scoop',
  'sheet',
  'slice',
  'spear',
  'sprig',
  'square',
  'stalk',
  'stem',
  'stick',
  'strip',
  'tub',
  'wedge',
] as const;

export type MassUnit = keyof typeof GRAMS_PER_MASS_UNIT;
export type VolumeUnit = keyof typeof MILLILITRES_PER_VOLUME_UNIT;
export type PieceUnit = (typeof PIECE_UNITS)[number];
export type Unit = typeof COUNT_UNIT | MassUnit | VolumeUnit | PieceUnit;

/** A mass or a volume, such as 400 g. */
export interface Measure {
  quantity: number;
  unit: MassUnit | VolumeUnit;
}

export const UNITS: readonly Unit[] = [
  COUNT_UNIT,
  ...(Object.keys(GRAMS_PER_MASS_UNIT) as MassUnit[]),
  ...(Object.keys(MILLILITRES_PER_VOLUME_UNIT) as VolumeUnit[]),
  ...PIECE_UNITS,
];

export function isUnit(value: string): value is Unit {
  return (UNITS as readonly string[]).includes(value);
}

export function isMassUnit(unit: Unit): unit is MassUnit {
  return unit in GRAMS_PER_MASS_UNIT;
}

export function isVolumeUnit(unit: Unit): unit is VolumeUnit {
  return unit in MILLILITRES_PER_VOLUME_UNIT;
}

/** True for units that are bought in whole numbers. */
export function isCountableUnit(unit: Unit): boolean {
  return !isMassUnit(unit) && !isVolumeUnit(unit);
}
