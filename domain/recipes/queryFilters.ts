import type { IngredientSearch } from '../ingredients/ingredientSearch';
import type { IngredientSummary } from '../ingredients/types';
import { foldText } from '../text/foldText';
import { QUICK_MINUTES } from './filters';

const FREE_FROM = /\b((?:tree )?\S+) free\b/g;
const WITHOUT = /\b(?:no|without) (?!cook|bake|knead)(.+?)(?= with |$)/g;
const QUICK = /\b(?:quick|fast|speedy)\b/g;
const FOR_CHILDREN = /\b(?:for )?(?:kids?|child|children)(?: friendly)?\b/g;
const CONJUNCTION = / (?:and|or|no|nor|without) /g;

/**
 * Separates the filters in a typed search from its words. "Peanut free" and
 * "no egg" must exclude the food that a text search would rank first.
 */
export function extractQueryFilters(
  query: string,
  { search, findByName }: IngredientSearch<IngredientSummary>,
) {
  const excluded: string[] = [];

  function excludeFood(name: string): boolean {
    // The first result is the widest family of that name.
    const [food] = search(name, 1);
    excluded.push(...(food ? [food.id] : []));
    return food !== undefined;
  }

  /** Returns the words of `phrase` that name no food. */
  function excludeFoods(phrase: string): string {
    const names = ` ${phrase} `
      .split(CONJUNCTION)
      .flatMap(part => (findByName(part) ? part : part.trim().split(' ')));
    // Only the first word is certain to be a food, so only it may have a typo.
    return names
      .filter(
        (name, index) =>
          !((index === 0 || findByName(name)) && name && excludeFood(name)),
      )
      .join(' ');
  }

  const folded = foldText(query);
  const words = folded
    .replace(FREE_FROM, (_match, phrase) => excludeFoods(phrase))
    .replace(WITHOUT, (_match, phrase) => excludeFoods(phrase))
    .replace(FOR_CHILDREN, 'family');
  const q = words.replace(QUICK, '').trim();
  return {
    q: q === folded ? query : q,
    excluded,
    maxMinutes: q === words.trim() ? Infinity : QUICK_MINUTES,
  };
}
