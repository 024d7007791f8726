import { COUNT_UNIT, isVolumeUnit } from '../ingredients/units';
import type { IngredientLine } from '../recipes/types';
import { cleanText, stripBullet } from './cleanText';
import { readLineAmount, type LineAmount } from './readLineAmount';
import { readPattern, type ReadResult } from './readNumber';
import { readTrailingAmount } from './readTrailingAmount';
import { readTrailingUnit } from './readUnit';
import { joinNotes, splitNote } from './splitNote';
import { findUnitSize } from './unitSize';

export type ParsedLine = Pick<
  IngredientLine,
  'quantity' | 'quantityMax' | 'unit' | 'unitSize' | 'name' | 'note'
>;

const NO_AMOUNT: LineAmount = {
  quantity: null,
  quantityMax: null,
  unit: COUNT_UNIT,
  notes: [],
};

const LABEL =
  /^(?:optional|garnish|topping|to (?:serve|garnish|finish)|for )[a-z ]{0,30}:|^(?:garnish|toppings?) [-–—] |^\(optional\)|^(?:0 )?(?:to (?:your )?taste|as (?:needed|required|you like))\b/i;
const APPROXIMATION =
  /^(?:(?:about|approx(?:imately)?\.?|around|roughly|up to|at least|most of|just (?:under|over)|another|plus|scant|generous|heaped|heaping|rounded|level|good|an?) |[~≈] ?){1,3}/i;
const PART_OF_FOOD =
  /^(?:[a-z,&+/-]{1,12} ){0,5}?(?:juice|zest|rind|peel|seeds|leaves|kernels|flesh|pulp|segments|whites?|yolks?|ends?) (?:[a-z&]{1,12} ){0,4}?(?:of|from) (?:about )?|^(?:(?:finely |grated |juice |zest |and |& )){1,5}/i;
const FILLER =
  /^(?:of (?:an? |the )?|an? (?!few|little)|(?:each:?|items?|servings?|portions?|links?|nos?\.|numbers?),? (?:of )?)/i;
const SIZE_WORDS =
  /^(?:(?:very|extra)[ -])?(?:small|sm|medium|med|md|large|lg|big|jumbo)(?:(?: to | or |[-/])(?:medium|large))?(?:[ -]sized?)?[.,]? (?!grain|or )/i;
const VAGUE_AMOUNT =
  /^(?:an? )?(?:(?:small|big|good|generous) )?(?:few|couple|some|little(?! gem)|bit|drizzle|squeeze|sprinkl(?:e|ing)(?= of)|dollop|glug|touch|plenty)(?: of)? /i;

const FULL_WIDTH_ASCII = /[\uff01-\uff5e]+/g;
const SPOON_JOINED_TO_FOOD = /(\d ?tb?sp)(?!oon)(?=[a-z]{3})/i;

function normalizeLine(text: string): string {
  return stripBullet(cleanText(text))
    .replace(FULL_WIDTH_ASCII, characters => characters.normalize('NFKC'))
    .replace(SPOON_JOINED_TO_FOOD, '$1 ')
    .replace(/\(e?s\)/gi, '');
}

/** An article is no quantity, but it marks where the food starts. */
function readArticle(text: string): ReadResult<LineAmount> | null {
  const article = readPattern(text, /^an? /i);
  return article && { value: NO_AMOUNT, rest: article.rest };
}

/** Reads an amount after words that match `prefixPattern`, which become a note. */
function readPrefixedAmount(
  text: string,
  prefixPattern: RegExp,
): ReadResult<LineAmount> | null {
  const prefix = readPattern(text, prefixPattern);
  const amount =
    prefix && (readLineAmount(prefix.rest) ?? readArticle(prefix.rest));
  if (!prefix || !amount) {
    return null;
  }
  const note = prefix.value.replace(/^an? | (?:of|from) (?:about )?$/gi, '');
  const notes = [note.toLowerCase(), ...amount.value.notes];
  return { value: { ...amount.value, notes }, rest: amount.rest };
}

function extractAmount(text: string): ReadResult<LineAmount> {
  const amount =
    readPrefixedAmount(text, PART_OF_FOOD) ??
    readLineAmount(text) ??
    readPrefixedAmount(text, APPROXIMATION) ??
    readTrailingAmount(text);
  if (!amount) {
    return { value: NO_AMOUNT, rest: text };
  }
  // With no food after it, the unit in "5 cloves" is the spice.
  const isSpice =
    amount.value.unit === 'clove' &&
    /^(?:$|[,(])/.test(amount.rest) &&
    !/garlic/i.test(text);
  return isSpice
    ? {
        value: { ...amount.value, unit: COUNT_UNIT },
        rest: `cloves ${amount.rest}`,
      }
    : amount;
}

/** Splits an ingredient line into its amount, its food and the cook's remarks. */
export function parseIngredientLine(text: string): ParsedLine {
  const line = normalizeLine(text);
  const label = readPattern(line, LABEL);
  const hasLabel = label !== null && label.rest !== '';
  const { value: amount, rest } = extractAmount(hasLabel ? label.rest : line);
  const { quantity, quantityMax } = amount;

  const foodText = rest.replace(FILLER, '');
  const isCount = amount.unit === COUNT_UNIT;
  const size = isCount
    ? (readPattern(foodText, VAGUE_AMOUNT) ?? readPattern(foodText, SIZE_WORDS))
    : null;
  const food = splitNote(size?.rest ?? foodText);
  const trailingUnit = isCount ? readTrailingUnit(food.name) : null;

  const unit = trailingUnit?.value ?? amount.unit;
  const name = (trailingUnit?.rest ?? food.name).replace(FILLER, '');
  const note = joinNotes([
    hasLabel ? label.value : '',
    ...amount.notes,
    size?.value ?? '',
    food.note,
  ]);
  const midpoint = ((quantity ?? 1) + (quantityMax ?? quantity ?? 1)) / 2;
  const noteSize = findUnitSize(note, midpoint, unit);
  // The weight in "1 cup + 2 tbsp (150 g)" is more exact than the volumes.
  const unitSize = isVolumeUnit(unit)
    ? (noteSize ?? amount.unitSize)
    : (amount.unitSize ?? noteSize);
  return {
    quantity,
    quantityMax,
    unit,
    name,
    note,
    ...(unitSize && { unitSize }),
  };
}
