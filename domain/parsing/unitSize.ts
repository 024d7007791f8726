import {
  GRAMS_PER_MASS_UNIT,
  isCountableUnit,
  isMassUnit,
  isVolumeUnit,
  MILLILITRES_PER_VOLUME_UNIT,
  type Measure,
  type Unit,
} from '../ingredients/units';
import { readAmount, type Amount } from './readAmount';

/** A size beside one of these units is per pack: "2 cans (400 g)". */
const PACK_UNITS: readonly Unit[] = [
  'bag',
  'bar',
  'block',
  'bottle',
  'box',
  'can',
  'carton',
  'jar',
  'package',
  'punnet',
  'sachet',
  'tub',
];
const NOTE_SEPARATOR = /[,;] |[()]|(?<=[a-z.] ?)\/| or /i;
const SIZE_PREFIX =
  /^(?:(?:about|approx(?:imately)?\.?|around|roughly|each|weighing|total(?:l?ing)?|or|~|=) ?){1,4}/i;
const SIZE_SUFFIX =
  /^(?:(?:each|apiece|(?:in )?total|in all|drained|net|weight|sized?|(?:can|tin|jar|pack(?:age|et)?|bag|block)s?) ?){0,3}$/i;

/** Converts `amount` to grams or millilitres; a range gives its midpoint. */
export function convertToMeasure(amount: Amount): Measure | undefined {
  const { quantity, quantityMax, unit } = amount;
  const midpoint = (quantity + (quantityMax ?? quantity)) / 2;
  if (isMassUnit(unit)) {
    return { quantity: midpoint * GRAMS_PER_MASS_UNIT[unit], unit: 'g' };
  }
  return isVolumeUnit(unit)
    ? { quantity: midpoint * MILLILITRES_PER_VOLUME_UNIT[unit], unit: 'ml' }
    : undefined;
}

/** Returns the size per unit that makes `amount` include `addend`. */
export function getCombinedUnitSize(
  amount: Amount,
  addend: Amount,
): Measure | undefined {
  const base = convertToMeasure(amount);
  const extra = convertToMeasure(addend);
  return base && extra?.unit === base.unit
    ? { ...base, quantity: (base.quantity + extra.quantity) / amount.quantity }
    : undefined;
}

function listMeasures(note: string): Measure[] {
  return note.split(NOTE_SEPARATOR).flatMap(clause => {
    const size = readAmount(clause.trim().replace(SIZE_PREFIX, ''));
    // Other words make it the amount of another food: "or 20 g sugar".
    return size && SIZE_SUFFIX.test(size.rest)
      ? (convertToMeasure(size.value) ?? [])
      : [];
  });
}

/** Returns the size of one `unit`, where `note` restates the line's amount. */
export function findUnitSize(
  note: string,
  quantity: number,
  unit: Unit,
): Measure | undefined {
  if (isMassUnit(unit)) {
    return undefined;
  }
  const measures = listMeasures(note);
  const size =
    measures.find(measure => measure.unit === 'g') ??
    (isCountableUnit(unit) ? measures[0] : undefined);
  const isPerUnit =
    !/\b(?:total|in all)\b/i.test(note) &&
    (PACK_UNITS.includes(unit) || /\b(?:each|apiece)\b/i.test(note));
  return size && !isPerUnit
    ? { ...size, quantity: size.quantity / quantity }
    : size;
}
