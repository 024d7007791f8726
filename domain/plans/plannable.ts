import { listUnique } from '../collections';
import type { Aisle } from '../ingredients/aisles';
import type { IngredientSummary, IngredientTable } from '../ingredients/types';
import { BOUNDED_NUTRIENTS } from '../nutrition/nutrientRange';
import type { Nutrients } from '../nutrition/nutrients';
import type { FilterableRecipe } from '../recipes/filters';
import { MEAL_SLOTS, SEASONS } from '../recipes/tags';
import type { Recipe } from '../recipes/types';
import { tokenizeText } from '../text/tokenize';
import { BALANCE_NUTRIENTS } from './planNutrients';

/** The fields of a recipe that planning reads. */
export interface PlannableRecipe extends FilterableRecipe {
  id: string;
  tags: string[];
  nutrientsIncomplete: boolean;
  /** Ids of the fresh ingredients that have to be bought. */
  perishableIds: string[];
  /** Title words and tags, such as "tofu" or "italian", that identify similar dishes. */
  keywords: string[];
}

const PERISHABLE_AISLES: readonly Aisle[] = [
  'produce',
  'bakery',
  'chilled',
  'meat-and-fish',
];
export const RETAINED_NUTRIENTS = listUnique([
  ...BOUNDED_NUTRIENTS,
  ...BALANCE_NUTRIENTS,
]);
/** Title words and tags that do not make two dishes taste alike. */
const IGNORED_KEYWORDS = new Set<string>([
  ...MEAL_SLOTS,
  ...SEASONS,
  ...['batch', 'budget', 'family', 'lunchbox', 'no-cook', 'one-pot'],
  ...['a', 'and', 'in', 'of', 'on', 'the', 'with'],
]);

function pickRetainedNutrients(nutrients: Nutrients): Nutrients {
  const retainedNutrients: Nutrients = {};
  for (const key of RETAINED_NUTRIENTS) {
    if (nutrients[key] !== undefined) {
      retainedNutrients[key] = nutrients[key];
    }
  }
  return retainedNutrients;
}

function listPerishableIds(
  recipe: Recipe,
  table: IngredientTable<IngredientSummary>,
): string[] {
  return listUnique(
    recipe.ingredients
      .flatMap(line => table.get(line.ingredientId ?? '') ?? [])
      .filter(
        ({ aisle, staple }) => PERISHABLE_AISLES.includes(aisle) && !staple,
      )
      .map(ingredient => ingredient.id),
  );
}

function listKeywords({ title, tags }: Recipe): string[] {
  return listUnique([...tokenizeText(title), ...tags]).filter(
    keyword => !IGNORED_KEYWORDS.has(keyword),
  );
}

export function toPlannableRecipe(
  recipe: Recipe,
  table: IngredientTable<IngredientSummary>,
): PlannableRecipe {
  return {
    id: recipe.id,
    diet: recipe.diet,
    dietVerified: recipe.dietVerified,
    prepMinutes: recipe.prepMinutes,
    containedIds: recipe.containedIds,
    nutrientsPerServing: pickRetainedNutrients(recipe.nutrientsPerServing),
    nutrientsIncomplete: recipe.nutrientsIncomplete,
    tags: recipe.tags,
    perishableIds: listPerishableIds(recipe, table),
    keywords: listKeywords(recipe),
  };
}
