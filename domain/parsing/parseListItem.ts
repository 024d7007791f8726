import { DEFAULT_AISLE, type Aisle } from '../ingredients/aisles';
import { COUNT_UNIT, type Unit } from '../ingredients/units';
import { cleanText } from './cleanText';
import type { IngredientMatcher } from './matcher';
import { parseIngredientLine } from './parseLine';
import { readLineAmount } from './readLineAmount';
import { readTrailingAmount } from './readTrailingAmount';
import { joinNotes } from './splitNote';

export interface ParsedListItem {
  name: string;
  quantity: number | null;
  unit: Unit;
  aisle: Aisle;
}

/** Returns null where a row's one quantity and unit cannot hold the amount. */
function splitAmount(item: string): Omit<ParsedListItem, 'aisle'> | null {
  const amount = readLineAmount(item) ?? readTrailingAmount(item);
  const food = amount?.rest.replace(/^of /i, '').trim();
  if (!amount || !food) {
    return null;
  }
  const { quantity, quantityMax, unit, notes } = amount.value;
  const note = joinNotes(notes);
  return quantity === null || quantityMax !== null
    ? null
    : { name: note ? `${food} (${note})` : food, quantity, unit };
}

/** Parses a typed shopping item. Every word but the amount stays in `name`. */
export function parseListItem(
  text: string,
  matcher: IngredientMatcher,
): ParsedListItem {
  const item = cleanText(text);
  // A known name is taken whole, even if it starts with a number.
  const namedFood = matcher.findByName(item);
  const food =
    namedFood ?? matcher.matchLine(parseIngredientLine(item)).ingredient;
  const parts = namedFood ? null : splitAmount(item);
  return {
    ...(parts ?? { name: item, quantity: null, unit: COUNT_UNIT }),
    aisle: food?.aisle ?? DEFAULT_AISLE,
  };
}

/** Splits "bread, jam, soap" into items. "Onions, red" names one food and stays whole. */
export function parseListItems(
  text: string,
  matcher: IngredientMatcher,
): ParsedListItem[] {
  const items = text
    .split(/[,;](?!\d)|\n/)
    .filter(part => part.trim() !== '')
    .map(part => parseListItem(part, matcher));
  const foodCount = items.filter(({ aisle }) => aisle !== DEFAULT_AISLE).length;
  return foodCount > 1 ? items : [parseListItem(text, matcher)];
}
