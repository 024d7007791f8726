import {
  COUNT_UNIT,
  isCountableUnit,
  isMassUnit,
  type Measure,
  type Unit,
} from '../ingredients/units';
import { readAmount, readQualifiedUnit, type Amount } from './readAmount';
import { readPattern, type ReadResult } from './readNumber';
import { convertToMeasure, getCombinedUnitSize } from './unitSize';

/** Everything that a line says before its food. */
export interface LineAmount {
  quantity: number | null;
  quantityMax: number | null;
  unit: Unit;
  unitSize?: Measure;
  notes: string[];
}

const NUMBERED_NAME =
  /^(?:0+ |[\d.,]{1,6} ?%|\d{1,3}(?::\d|\/\d\d (?:ground|lean|beef|mince))|(?:5|7|13|five|seven)[ -]?spice\b|\w{1,5}-(?:grain|cheese|bean|seed|minute)\b|7[ -]?up\b|half[ -](?:and|&|n)[ -]half\b|half[ -]fat\b|1000 island|(?:[6-9]|[1-3]\d)[- ]?(?:inch|["”]))/i;
const MULTIPLICATION_SIGN = /^(?:[x×*](?![a-z])|[-–,](?= ?\d)) ?/i;
const BRACKETED_TEXT = /^[([][^()[\]]{1,60}[)\]]/;
const ALTERNATIVE_SEPARATOR = /^(?:[/|=]|or\b|[-–,](?= ?\d)) ?/i;
const SUM_SEPARATOR = /^(?:\+|plus\b|and\b|&) ?/i;

function getConsumedText(text: string, rest: string): string {
  return text.slice(0, text.length - rest.length).trim();
}

function readAmountWithUnit(text: string): ReadResult<Amount> | null {
  const amount = readAmount(text);
  return amount?.value.unit === COUNT_UNIT ? null : amount;
}

/** Skips the same amount in other units: "/ 1 lb 2 oz", "or 250 ml". */
function skipConversions(text: string): string {
  let rest = text;
  let conversion;
  while (
    (conversion = readAmountWithUnit(rest.replace(ALTERNATIVE_SEPARATOR, '')))
  ) {
    rest = conversion.rest;
  }
  return rest;
}

/** Reads what follows a count: "x 400 g tins", "(14 oz) can", "6-inch". */
function readSizedCount(count: Amount, text: string): ReadResult<LineAmount> {
  const sizeText = text.replace(MULTIPLICATION_SIGN, '');
  const bracket = readPattern(sizeText, BRACKETED_TEXT);
  const afterSize = bracket?.rest ?? skipConversions(sizeText);
  const sizeNote =
    bracket?.value.slice(1, -1) ?? getConsumedText(sizeText, afterSize);
  const size = readAmount(sizeNote);
  const pack = readQualifiedUnit(afterSize.replace(/^-/, ''));
  const { quantity, quantityMax } = count;
  // "2 (300 g) onions" states their total; "2 (6 oz) fillets" states each.
  const isTotal = bracket && !pack && !/[-–] ?[a-z]|oz|ounce/i.test(sizeNote);
  return {
    value: {
      quantity,
      quantityMax,
      unit: pack?.value.unit ?? COUNT_UNIT,
      unitSize:
        size && !isTotal && isCountableUnit(pack?.value.unit ?? COUNT_UNIT)
          ? convertToMeasure(size.value)
          : undefined,
      notes: [sizeNote, pack?.value.qualifier ?? ''],
    },
    rest: pack?.rest ?? afterSize,
  };
}

/** Reads what follows a unit: "plus 2 tbsp", "/9oz", "tin of". */
function readUnitSuffix(amount: Amount, text: string): ReadResult<LineAmount> {
  const { quantity, quantityMax, unit, qualifier } = amount;
  const next = readAmountWithUnit(text.replace(SUM_SEPARATOR, ''));
  const isSum =
    SUM_SEPARATOR.test(text) || (unit === 'lb' && next?.value.unit === 'oz');
  const addend = isSum ? next : null;
  const afterConversions = skipConversions(addend?.rest ?? text);
  const pack =
    isCountableUnit(unit) && unit !== 'cm' && unit !== 'inch'
      ? null
      : readQualifiedUnit(afterConversions);
  // In "1 tsp cloves" and "1 cup gram flour" the second unit belongs to the food.
  const hasPack =
    pack !== null && pack.value.unit !== 'g' && /^[a-z]/i.test(pack.rest);
  const rest = hasPack ? pack.rest : afterConversions;
  const suffix = getConsumedText(text, rest).replace(ALTERNATIVE_SEPARATOR, '');
  return {
    value: {
      quantity,
      quantityMax,
      unit,
      unitSize: addend ? getCombinedUnitSize(amount, addend.value) : undefined,
      notes: [qualifier, suffix],
    },
    rest,
  };
}

/** Reads a unit that has no number: "pinch of", "a few sprigs". */
function readBareUnit(text: string): ReadResult<LineAmount> | null {
  const article = readPattern(
    text,
    /^(?:(?:an? )?(?:few|couple(?: of)?)|several|some|an?) /i,
  );
  const unitText = article?.rest ?? text;
  const unit = readQualifiedUnit(unitText);
  // "Gram flour" and "C sugar" start with no unit.
  const isDoubtful =
    unit !== null &&
    !article &&
    (isMassUnit(unit.value.unit) ||
      getConsumedText(text, unit.rest).length < 3);
  if (!unit || isDoubtful || unit.rest.startsWith('-')) {
    return null;
  }
  const vagueCount = /^an? $/i.test(article?.value ?? '') ? '' : article?.value;
  return {
    value: {
      quantity: null,
      quantityMax: null,
      unit: unit.value.unit,
      notes: [vagueCount ?? '', unit.value.qualifier],
    },
    rest: unit.rest,
  };
}

/** Reads the whole amount at the start of `text`, or returns null. */
export function readLineAmount(text: string): ReadResult<LineAmount> | null {
  if (NUMBERED_NAME.test(text)) {
    return null;
  }
  const amount = readAmount(text);
  if (!amount) {
    return readBareUnit(text);
  }
  return amount.value.unit === COUNT_UNIT
    ? readSizedCount(amount.value, amount.rest)
    : readUnitSuffix(amount.value, amount.rest);
}
