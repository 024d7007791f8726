import { parseArgs } from 'node:util';
import { indexById } from '@domain/collections';
import type { Recipe } from '@domain/recipes/types';
import { readIngredients } from '../server/content/readIngredients';
import { readRecipes } from '../server/content/readRecipes';
import { listContentErrors } from './contentRules/contentErrors';
import { getServingGrams } from './contentRules/recipeRules';

const { values: options, positionals: recipeIds } = parseArgs({
  allowPositionals: true,
  options: {
    show: { type: 'boolean' },
    stats: { type: 'boolean' },
    directory: { type: 'string', default: 'content' },
  },
});
const table = indexById(readIngredients(options.directory));
const recipes = readRecipes(options.directory, table);

function printFigures(recipe: Recipe) {
  const { kcal, protein, carbs, fat, sodium } = recipe.nutrientsPerServing;
  console.log(
    `${recipe.id}: ${recipe.diet}, ${recipe.prepMinutes} min, ${kcal} kcal,`,
    `P ${protein} C ${carbs} F ${fat}, sodium ${sodium} mg,`,
    `${getServingGrams(recipe, table)} g, [${recipe.allergens}]`,
  );
}

function printTotals() {
  const countRecipes = (predicate: (recipe: Recipe) => boolean) =>
    recipes.filter(predicate).length;
  console.log({
    ingredients: table.size,
    recipes: recipes.length,
    vegan: countRecipes(({ diet }) => diet === 'vegan'),
    vegetarian: countRecipes(({ diet }) => diet === 'vegetarian'),
    fishOrMeat: countRecipes(({ diet }) => diet === 'flexitarian'),
    within30Minutes: countRecipes(({ prepMinutes }) => prepMinutes <= 30),
    breakfasts: countRecipes(({ tags }) => tags.includes('breakfast')),
    highProtein: countRecipes(
      ({ nutrientsPerServing: { protein = 0, kcal = 0 } }) =>
        protein >= 30 && kcal <= 650,
    ),
  });
}

if (options.show) {
  recipes.filter(({ id }) => recipeIds.includes(id)).forEach(printFigures);
} else if (options.stats) {
  printTotals();
} else {
  const errors = listContentErrors(options.directory);
  console.log([...errors, `${errors.length} errors`].join('\n'));
  process.exitCode = errors.length > 0 ? 1 : 0;
}
