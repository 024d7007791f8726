import { listUnique, sumBy } from '@domain/collections';
import type { IngredientTable } from '@domain/ingredients/types';
import { hasMealTag, SEASONS } from '@domain/recipes/tags';
import type { Recipe } from '@domain/recipes/types';
import { weighLine } from '@domain/recipes/weighLine';
import { foldText } from '@domain/text/foldText';

const MAX_ENERGY_DEVIATION = 0.15;
const MAX_INGREDIENT_OVERLAP = 0.8;
const SERVING_RANGES = {
  kcal: [250, 900],
  sodium: [0, 1400],
  grams: [120, 1100],
} as const;

export interface RecipeRuleContext {
  table: IngredientTable;
  /** The `unit` field of each ingredient record that has one. */
  catalogueUnits: ReadonlyMap<string, string>;
  hasPicture: (recipeId: string) => boolean;
}

function* checkLines(recipe: Recipe, context: RecipeRuleContext) {
  const usedIndexes = recipe.steps.flatMap(step => step.lineIndexes);
  if (usedIndexes.includes(-1)) {
    yield 'a step uses an ingredient that has no line';
  }
  const names = recipe.ingredients.map(line => line.name);
  if (listUnique(names).length < names.length) {
    yield 'an ingredient has two lines';
  }
  for (const [index, line] of recipe.ingredients.entries()) {
    const ingredient = context.table.get(line.ingredientId ?? '');
    if (!ingredient) {
      yield `unknown ingredient ${line.name}`;
      continue;
    }
    if (weighLine(line, ingredient) === null) {
      yield `"${line.text}" has no weight`;
    }
    if (ingredient.nutrientsPer100g.kcal === undefined) {
      yield `${ingredient.id} has no nutrients`;
    }
    if (!usedIndexes.includes(index)) {
      yield `no step uses ${ingredient.id}`;
    }
    const expectedUnit = context.catalogueUnits.get(ingredient.id);
    const unit = line.unit || 'each';
    if (line.quantity !== null && expectedUnit && unit !== expectedUnit) {
      yield `${ingredient.id} has unit ${unit}, expected ${expectedUnit}`;
    }
  }
}

export function getServingGrams(recipe: Recipe, table: IngredientTable) {
  const totalGrams = sumBy(recipe.ingredients, line => {
    const ingredient = table.get(line.ingredientId ?? '');
    return ingredient ? (weighLine(line, ingredient) ?? 0) : 0;
  });
  return Math.round(totalGrams / recipe.servings);
}

function* checkServing(recipe: Recipe, table: IngredientTable) {
  const {
    kcal = 0,
    protein = 0,
    carbs = 0,
    fat = 0,
    fibre = 0,
    sodium = 0,
  } = recipe.nutrientsPerServing;
  const macroKcal = Math.round(4 * (protein + carbs) + 9 * fat + 2 * fibre);
  if (Math.abs(kcal - macroKcal) > macroKcal * MAX_ENERGY_DEVIATION) {
    yield `energy is ${kcal} kcal but the macros give ${macroKcal}`;
  }
  const serving = { kcal, sodium, grams: getServingGrams(recipe, table) };
  for (const measure of ['kcal', 'sodium', 'grams'] as const) {
    const [min, max] = SERVING_RANGES[measure];
    if (serving[measure] < min || serving[measure] > max) {
      yield `${measure} per serving is ${serving[measure]}, expected ${min} to ${max}`;
    }
  }
}

function* checkRecipe(recipe: Recipe, context: RecipeRuleContext) {
  yield* checkLines(recipe, context);
  yield* checkServing(recipe, context.table);
  const totalSeconds = recipe.prepMinutes * 60;
  if (recipe.steps.some(step => (step.timerSeconds ?? 0) > totalSeconds)) {
    yield `a timer is longer than the recipe's ${recipe.prepMinutes} minutes`;
  }
  if (!hasMealTag(recipe.tags)) {
    yield 'no meal tag';
  }
  if (!SEASONS.some(season => recipe.tags.includes(season))) {
    yield 'no season tag';
  }
  if (!context.hasPicture(recipe.id)) {
    yield 'no picture';
  }
}

function* findNearDuplicates(recipes: Recipe[]) {
  const entries = recipes.map(recipe => ({
    id: recipe.id,
    title: foldText(recipe.title),
    names: new Set(recipe.ingredients.map(line => line.name)),
  }));
  for (const [index, left] of entries.entries()) {
    for (const right of entries.slice(index + 1)) {
      const sharedCount = [...left.names].filter(name =>
        right.names.has(name),
      ).length;
      const overlap =
        sharedCount / (left.names.size + right.names.size - sharedCount);
      if (overlap >= MAX_INGREDIENT_OVERLAP || left.title === right.title) {
        yield `recipe ${left.id}: nearly identical to ${right.id}`;
      }
    }
  }
}

export function listRecipeErrors(
  recipes: Recipe[],
  context: RecipeRuleContext,
): string[] {
  return [
    ...recipes.flatMap(recipe =>
      [...checkRecipe(recipe, context)].map(
        error => `recipe ${recipe.id}: ${error}`,
      ),
    ),
    ...findNearDuplicates(recipes),
  ];
}
