import { listUnique, sumBy } from '../collections';
import { listAllergens } from '../ingredients/allergens';
import { expandLinks } from '../ingredients/links';
import type { Ingredient, IngredientTable } from '../ingredients/types';
import { FOOTPRINT_KG_PER_KG } from '../nutrition/footprint';
import {
  NUTRIENT_KEYS,
  roundNutrient,
  type NutrientKey,
  type Nutrients,
} from '../nutrition/nutrients';
import { deriveDiet } from './diet';
import type { IngredientLine, RecipeFacts } from './types';
import { weighLine } from './weighLine';

interface Portion {
  ingredient: Ingredient;
  grams: number;
}

function sumNutrients(portions: Portion[]) {
  const nutrientsPerServing: Nutrients = {};
  const partialNutrients: NutrientKey[] = [];
  for (const key of NUTRIENT_KEYS) {
    const knownPortions = portions.filter(
      ({ ingredient }) => ingredient.nutrientsPer100g[key] !== undefined,
    );
    if (knownPortions.length === 0) {
      continue;
    }
    const total = sumBy(
      knownPortions,
      ({ ingredient, grams }) =>
        ((ingredient.nutrientsPer100g[key] ?? 0) * grams) / 100,
    );
    nutrientsPerServing[key] = roundNutrient(key, total);
    if (knownPortions.length < portions.length) {
      partialNutrients.push(key);
    }
  }
  return { nutrientsPerServing, partialNutrients };
}

function sumFootprintKg(portions: Portion[]): number {
  const total = sumBy(portions, ({ ingredient, grams }) =>
    ingredient.footprintClass === null
      ? 0
      : (FOOTPRINT_KG_PER_KG[ingredient.footprintClass] * grams) / 1000,
  );
  return Number(total.toFixed(2));
}

/** Computes diet, allergens, nutrients and footprint from a recipe's lines. */
export function deriveRecipeFacts(
  lines: readonly IngredientLine[],
  servings: number,
  table: IngredientTable,
): RecipeFacts {
  const portions: Portion[] = [];
  const namedIds = lines.flatMap(line => line.mentionedIds);
  let dietVerified = true;
  let nutrientsIncomplete = false;

  for (const line of lines) {
    const ingredient = table.get(line.ingredientId ?? '');
    if (!ingredient) {
      dietVerified = false;
      nutrientsIncomplete = true;
      continue;
    }
    namedIds.push(ingredient.id);
    const grams = weighLine(line, ingredient);
    if (grams === 0) {
      continue;
    }
    if (grams === null || ingredient.nutrientsPer100g.kcal === undefined) {
      nutrientsIncomplete = true;
    } else {
      portions.push({ ingredient, grams: grams / servings });
    }
  }

  const containedIds = expandLinks(namedIds, table);
  return {
    diet: deriveDiet(containedIds.flatMap(id => table.get(id) ?? [])),
    dietVerified,
    ...sumNutrients(portions),
    nutrientsIncomplete,
    containedIds,
    allergens: listAllergens(containedIds),
    plants: listUnique(
      portions.flatMap(({ ingredient }) => ingredient.plant ?? []),
    ),
    footprintKg: sumFootprintKg(portions),
  };
}
