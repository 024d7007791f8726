import { listUnique } from '../collections';
import type { Recipe } from '../recipes/types';
import { isNegated } from './dietClaims';
import { listPhraseIds } from './mentions';
import type { Phrase, PhraseIndex } from './phraseIndex';
import { createTokenSet, tokenizeFood } from './vocabulary';

/** Except after "with", these name an action or a part of the dish. */
const COOKING_WORDS = createTokenSet(
  'toast sprinkle wrap roll batter dough cream frosting',
);
/** After "the", these stand for a listed food, and so do the words of the title. */
const CATEGORY_WORDS = createTokenSet(
  'noodle pasta nut bread crouton gravy vinaigrette dressing custard',
);
const COMPARISON_START = /\bas (?:thin|thick|soft|smooth) as$/;
const COMPARISON_ENDINGS = createTokenSet('size sized like');
const CLAUSE_SEPARATOR = /[.,;:!()]/;

export type RecipeText = Pick<Recipe, 'title' | 'ingredients' | 'steps'>;

/** True for "as thin as milk" and "egg-sized". */
function isComparison(
  tokens: readonly string[],
  { start, end }: Phrase,
): boolean {
  return (
    COMPARISON_START.test(tokens.slice(0, start).join(' ')) ||
    COMPARISON_ENDINGS.has(tokens[end] ?? '')
  );
}

/** Returns the foods that a step names and no line does: "top with peanuts". */
export function listStepOnlyIds(
  index: PhraseIndex,
  { title, ingredients, steps }: RecipeText,
): string[] {
  const titleTokens = tokenizeFood(title);
  const lineTokens = new Set(
    ingredients.flatMap(({ text }) => tokenizeFood(text)),
  );

  function isAddition(tokens: readonly string[], phrase: Phrase): boolean {
    const previousToken = tokens[phrase.start - 1];
    const isKnown = (token: string) =>
      lineTokens.has(token) ||
      (previousToken !== 'with' && COOKING_WORDS.has(token)) ||
      (previousToken === 'the' &&
        (CATEGORY_WORDS.has(token) || titleTokens.includes(token)));
    return (
      !tokens.slice(phrase.start, phrase.end).every(isKnown) &&
      !isComparison(tokens, phrase) &&
      !isNegated(tokens, phrase)
    );
  }

  const clauses = steps
    .flatMap(({ text }) => text.split(CLAUSE_SEPARATOR))
    .map(tokenizeFood);
  return listUnique(
    clauses.flatMap(tokens =>
      index
        .findPhrases(tokens)
        .filter(phrase => isAddition(tokens, phrase))
        .flatMap(phrase => listPhraseIds(index, tokens, phrase)),
    ),
  );
}
