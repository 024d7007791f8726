import { COUNT_UNIT } from '../ingredients/units';
import { readLineAmount, type LineAmount } from './readLineAmount';
import { FRACTION_SIGNS, type ReadResult } from './readNumber';

const TRAILING_AMOUNT_START = new RegExp(
  `(?:[,:=]| [-–—]| [x×])? (?=[\\d${FRACTION_SIGNS}])| [x×](?=\\d)`,
  'i',
);

/** Reads an amount after its food: "Lemon juice, 3 tbsp" or "eggs x 6". */
export function readTrailingAmount(
  text: string,
): ReadResult<LineAmount> | null {
  const separator = TRAILING_AMOUNT_START.exec(text);
  if (!separator) {
    return null;
  }
  const food = text.slice(0, separator.index);
  const amount = readLineAmount(text.slice(food.length + separator[0].length));
  if (!amount || !/^(?:$|[,(])/.test(amount.rest)) {
    return null;
  }
  const { unit } = amount.value;
  // The numbers in "Licor 43" and "leeks, sliced 2 cm" are not amounts.
  const isAmount =
    (unit !== COUNT_UNIT || separator[0] !== ' ') && !food.includes(',');
  return isAmount ? { ...amount, rest: `${food} ${amount.rest}` } : null;
}
