import { DEFAULT_AISLE } from '../ingredients/aisles';
import type { IngredientLine } from '../recipes/types';
import { cleanText } from './cleanText';
import type { IngredientMatcher } from './matcher';
import { parseIngredientLine } from './parseLine';

/**
 * Parses `text` and matches its food. `chosenIngredientId` is the user's
 * correction: an id replaces the automatic match, and null means no match.
 */
export function resolveIngredientLine(
  text: string,
  matcher: IngredientMatcher,
  chosenIngredientId?: string | null,
): IngredientLine {
  const parsed = parseIngredientLine(text);
  const automaticMatch = matcher.matchLine(parsed);
  const ingredient =
    chosenIngredientId === undefined
      ? automaticMatch
      : matcher.getIngredient(chosenIngredientId ?? '');
  // An unmatched line keeps every mention, so exclusions still apply to it.
  const mainFoodIds = ingredient ? [ingredient.id, automaticMatch?.id] : [];
  return {
    ...parsed,
    name: parsed.name || cleanText(text),
    ingredientId: ingredient?.id ?? null,
    aisle: ingredient?.aisle ?? DEFAULT_AISLE,
    text: cleanText(text),
    mentionedIds: matcher
      .listMentionedIds(parsed)
      .filter(id => !mainFoodIds.includes(id)),
  };
}
