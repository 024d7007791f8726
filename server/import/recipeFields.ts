import { stripBullet } from '@domain/parsing/cleanText';
import { findDurations } from '@domain/parsing/durations';
import {
  isIngredientHeading,
  splitStepBlock,
} from '@domain/parsing/pastedText';
import { readNumber } from '@domain/parsing/readNumber';
import { foldText } from '@domain/text/foldText';
import {
  isSchemaNode,
  listValues,
  readLines,
  readTexts,
  type SchemaNode,
} from './schemaValues';

const ISO_DURATION =
  /^P(?:0+Y)?(?:0+M)?(?:([\d.]+)D)?T?(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?$/i;
const RANGE_START = /\b\d{1,4} ?(?:[-–]|to) ?(?=\d)/g;
const SERVING_COUNT =
  /(?:serves|servings?:|feeds|for) ?(\d{1,4})|(\d{1,4}) (?:serv|portion|people|person)/i;
/** A count such as "12 muffins", but not a size such as "500 g" or "9-inch". */
const YIELD_COUNT =
  /(?<![\d.,/])\d{1,4}(?![\d/]|[\d ./½-]{0,6}(?:g|grams?|kg|ml|l|lit(?:re|er)s?|oz|ounces?|lbs?|pounds?|inch|cm)\b)/i;
const COMMA_BEFORE_NUMBER = /, (?=[\d¼-¾])/;
const PLACEHOLDER_STEP_NAME =
  /^(?:\p{L}* ?\d+|step|instructions?|directions?|method|)$/u;

/** A range such as "serves 4-6" gives its upper end. */
export function readServings(recipe: SchemaNode): number | null {
  const text = readTexts(recipe.recipeyield ?? recipe.yield)
    .join('; ')
    .replace(RANGE_START, '');
  const stated = SERVING_COUNT.exec(text);
  const countIndex = text.search(YIELD_COUNT);
  const count = stated
    ? Number(stated[1] ?? stated[2])
    : countIndex >= 0 && readNumber(text.slice(countIndex))?.value;
  return count ? Math.ceil(count) : null;
}

function readMinutes(value: unknown): number {
  const [first] = listValues(value);
  const [text = ''] = readTexts(
    isSchemaNode(first) ? (first.maxvalue ?? first.minvalue ?? first) : first,
  );
  const iso = ISO_DURATION.exec(text);
  if (iso) {
    const [, days = 0, hours = 0, minutes = 0, seconds = 0] = iso;
    return (
      (Number(days) * 24 + Number(hours)) * 60 +
        Number(minutes) +
        Number(seconds) / 60 || 0
    );
  }
  return /^\d{1,4}$/.test(text)
    ? Number(text)
    : (findDurations(text.replace(/^PT/i, ''))[0]?.seconds ?? 0) / 60;
}

export function readTotalMinutes(recipe: SchemaNode): number | null {
  const minutes = Math.round(
    readMinutes(recipe.totaltime) ||
      readMinutes(recipe.preptime) + readMinutes(recipe.cooktime),
  );
  return minutes > 0 && Number.isSafeInteger(minutes) ? minutes : null;
}

function readIngredient(value: unknown): string[] {
  if (!isSchemaNode(value) || !value.name) {
    return readLines(value);
  }
  // A PropertyValue holds the amount apart from the food.
  const quantity = value.value ?? value.amount ?? value.quantity;
  const unit = value.unittext ?? value.unit;
  return [readTexts([quantity, unit, value.name]).join(' ')];
}

/** Splits a whole list that a site published as one comma-separated string. */
function splitCommaList(line: string): string[] {
  const parts = line.split(COMMA_BEFORE_NUMBER);
  return parts.length > 2 ? parts : [line];
}

export function readIngredientLines(recipe: SchemaNode): string[] {
  const entries = listValues(
    recipe.recipeingredient ??
      recipe.recipeingredients ??
      recipe.ingredients ??
      recipe.ingredient,
  )
    .flatMap(entry =>
      isSchemaNode(entry) && entry.itemlistelement
        ? listValues(entry.itemlistelement)
        : entry,
    )
    .map(readIngredient);
  // A single entry is the whole list; otherwise each entry is one line.
  const lines =
    entries.length === 1
      ? entries.flat().flatMap(splitCommaList)
      : entries.map(parts => parts.join(' '));
  return lines
    .map(stripBullet)
    .filter(line => line && !isIngredientHeading(line));
}

/** Puts a step's name before its text, unless it only repeats or numbers it. */
function readStepLines(step: SchemaNode): string[] {
  const lines = readLines(step);
  const [firstLine = '', ...otherLines] = lines;
  const [name = ''] = readTexts(step.name);
  const foldedName = foldText(name);
  const isTitle =
    !PLACEHOLDER_STEP_NAME.test(foldedName) &&
    !foldText(lines.join(' ')).includes(foldedName.slice(0, 30));
  if (!isTitle) {
    return lines;
  }
  const title = /[.!?:]$/.test(name) ? name : `${name}:`;
  return [`${title} ${firstLine}`, ...otherLines];
}

function listInstructionLines(value: unknown): string[] {
  return listValues(value).flatMap(item => {
    if (!isSchemaNode(item)) {
      return readLines(item);
    }
    const childLines = listInstructionLines(
      item.itemlistelement ?? item.steps ?? item.step ?? item.item,
    );
    return childLines.length > 0 ? childLines : readStepLines(item);
  });
}

export function readSteps(recipe: SchemaNode): string[] {
  return listInstructionLines(
    recipe.recipeinstructions ?? recipe.instructions,
  ).flatMap(splitStepBlock);
}

/** Returns the first http(s) URL in `value`, resolved against `pageUrl`. */
export function readImageUrl(value: unknown, pageUrl: string): string | null {
  const addresses = listValues(value).flatMap(image =>
    isSchemaNode(image) ? listValues([image.url, image.contenturl]) : image,
  );
  for (const address of addresses) {
    if (
      typeof address === 'string' &&
      address.trim() &&
      URL.canParse(address, pageUrl)
    ) {
      const { href, protocol } = new URL(
        address.replaceAll('&amp;', '&'),
        pageUrl,
      );
      if (protocol === 'https:' || protocol === 'http:') {
        return href;
      }
    }
  }
  return null;
}
