import { DEFAULT_AISLE } from '../ingredients/aisles';
import type { IngredientLine } from '../recipes/types';
import { cleanText } from './cleanText';
import type { IngredientMatcher } from './matcher';
import { parseIngredientLine } from './parseLine';
import { listNames } from './phraseIndex';

/** Replaces a family with its default member, which has allergens and nutrients. */
function getChosenFood(matcher: IngredientMatcher, id: string) {
  const ingredient = matcher.getIngredient(id);
  if (!ingredient?.family) {
    return ingredient;
  }
  const defaultMember = listNames(ingredient)
    .map(name => matcher.findByName(name))
    .find(food => food && !food.family);
  return defaultMember ?? ingredient;
}

/** Returns every food that `text` names. */
export function listNamedIds(
  text: string,
  matcher: IngredientMatcher,
): string[] {
  return resolveIngredientLine(text, matcher, null).mentionedIds;
}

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
  const match = matcher.matchLine(parsed);
  const ingredient =
    chosenIngredientId === undefined
      ? match.ingredient
      : getChosenFood(matcher, chosenIngredientId ?? '');
  // A line that is left unmatched keeps every food, so exclusions still apply.
  const rejectedIds =
    !ingredient && match.ingredient ? [match.ingredient.id] : [];
  return {
    ...parsed,
    name: parsed.name || cleanText(text),
    ingredientId: ingredient?.id ?? null,
    aisle: ingredient?.aisle ?? DEFAULT_AISLE,
    text: cleanText(text),
    mentionedIds: [...rejectedIds, ...match.mentionedIds].filter(
      id => id !== ingredient?.id,
    ),
  };
}
