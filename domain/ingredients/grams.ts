import type { Ingredient, PieceWeights } from './types';
import {
  COUNT_UNIT,
  GRAMS_PER_MASS_UNIT,
  isMassUnit,
  isVolumeUnit,
  MILLILITRES_PER_VOLUME_UNIT,
  type Unit,
} from './units';

/** The weights to try, in order, when the table has none for a unit. */
const EQUIVALENT_PIECES: Partial<Record<Unit, (keyof PieceWeights)[]>> = {
  [COUNT_UNIT]: ['fillet', 'leaf', 'sheet', 'cube', 'rasher'],
  bag: ['package'],
  ball: ['each'],
  block: ['package'],
  box: ['package'],
  bulb: ['head', 'each'],
  carton: ['tub', 'package'],
  ear: ['each'],
  fillet: ['each'],
  head: ['bulb', 'each'],
  leaf: ['sheet'],
  package: ['sachet', 'bag', 'box', 'block', 'tub'],
  piece: ['each'],
  rasher: ['slice'],
  rib: ['stalk', 'stick'],
  sheet: ['leaf', 'each'],
  slice: ['rasher'],
  spear: ['stalk', 'each'],
  stalk: ['stick', 'sprig', 'each'],
  stem: ['sprig', 'stalk'],
  stick: ['stalk', 'each'],
  tub: ['carton', 'package'],
};

function getGramsPerUnit(unit: Unit, ingredient: Ingredient): number | null {
  if (isMassUnit(unit)) {
    return GRAMS_PER_MASS_UNIT[unit];
  }
  if (isVolumeUnit(unit)) {
    return ingredient.density === null
      ? null
      : MILLILITRES_PER_VOLUME_UNIT[unit] * ingredient.density;
  }
  const { weights } = ingredient;
  return (
    weights[unit === COUNT_UNIT ? 'each' : unit] ??
    EQUIVALENT_PIECES[unit]?.map(piece => weights[piece]).find(Boolean) ??
    null
  );
}

/** Returns null when `ingredient` has no density or piece weight for `unit`. */
export function convertToGrams(
  quantity: number,
  unit: Unit,
  ingredient: Ingredient,
): number | null {
  const gramsPerUnit = getGramsPerUnit(unit, ingredient);
  return gramsPerUnit === null ? null : quantity * gramsPerUnit;
}
