import { COUNT_UNIT, type Unit } from '../ingredients/units';
import { readNumber, readPattern, type ReadResult } from './readNumber';
import { readUnit } from './readUnit';

export interface Amount {
  quantity: number;
  quantityMax: number | null;
  unit: Unit;
  /** Words between the number and the unit, such as "heaped". */
  qualifier: string;
}

const RANGE_SEPARATOR = /^(?:-?(?:to|or)[ -]|[-‐‑–—−~])/i;
const UNIT_QUALIFIERS =
  /^(?:(?:very|extra|small|sm|medium|med|md|large|lg|big|little|tiny|huge|fat|plump|thin|thick|wide|good|nice|decent|generous|scant|heaped|heaping|level|rounded|full|whole|fresh|firmly|tightly|loosely|lightly|finely|thinly|packed|minced|crushed|chopped|sliced|peeled|leafy|thumb|sized?|standard|regular|individual|us|metric|to|or|more|so)[.,]?[ /-]){1,4}/i;

/** Reads a unit with any size words before it: "large handfuls". */
export function readQualifiedUnit(
  text: string,
): ReadResult<Pick<Amount, 'unit' | 'qualifier'>> | null {
  const qualifier = readPattern(text, UNIT_QUALIFIERS);
  const unit = readUnit(qualifier?.rest ?? text);
  return (
    unit && {
      value: { unit: unit.value, qualifier: qualifier?.value.trim() ?? '' },
      rest: unit.rest,
    }
  );
}

function readSingleAmount(text: string): ReadResult<Amount> | null {
  const number = readNumber(text);
  if (!number || number.value === 0) {
    return null;
  }
  const unit = readQualifiedUnit(
    number.rest.replace(/^(?:[-‐‑–] ?|(?:of )?an? )/i, ''),
  );
  return {
    value: {
      quantity: number.value,
      quantityMax: null,
      ...(unit?.value ?? { unit: COUNT_UNIT, qualifier: '' }),
    },
    rest: (unit ?? number).rest,
  };
}

/** Reads "2", "14-ounce", "2 heaped tbsp", "1-1.5 tsp" or "200g to 250g". */
export function readAmount(text: string): ReadResult<Amount> | null {
  const lower = readSingleAmount(text);
  const separator = lower && readPattern(lower.rest, RANGE_SEPARATOR);
  const upper = separator && readSingleAmount(separator.rest);
  if (!lower || !upper) {
    return lower;
  }
  const { quantity, unit } = lower.value;
  // "1-15 oz can" is one can, not a range.
  const isPackSize =
    quantity === 1 && upper.value.quantity > 4 && readUnit(upper.rest) !== null;
  const isRange =
    upper.value.quantity > quantity &&
    (unit === COUNT_UNIT || unit === upper.value.unit) &&
    !isPackSize;
  return isRange
    ? {
        value: { ...upper.value, quantity, quantityMax: upper.value.quantity },
        rest: upper.rest,
      }
    : lower;
}
