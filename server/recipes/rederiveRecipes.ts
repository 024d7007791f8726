import { isDeepStrictEqual } from 'node:util';
import { isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import type { IngredientLine, Recipe } from '@domain/recipes/types';
import type { IngredientCatalogue } from '../catalogue/ingredientCatalogue';
import type { Database } from '../db/connection';
import { recipes } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { iterateRecipeBatches, replaceUnchangedRecipe } from './queries';

function rederiveLine(
  line: IngredientLine,
  recipe: Recipe,
  { table, matcher }: IngredientCatalogue,
): IngredientLine {
  const aisle = table.get(line.ingredientId ?? '')?.aisle ?? line.aisle;
  if (recipe.source === 'catalogue') {
    return { ...line, aisle };
  }
  // A user's text may mention a food that the table has only just learnt.
  const { mentionedIds } = resolveIngredientLine(
    line.text,
    matcher,
    line.ingredientId,
  );
  return { ...line, aisle, mentionedIds };
}

/** Matches every own recipe too, because its text may mention a new name. */
export function isAffectedByIngredient(ingredientId: string): SQL | undefined {
  return or(
    isNotNull(recipes.ownerUid),
    sql`${recipes.facts} -> 'containedIds' ? ${ingredientId}`,
  );
}

/** Derives the matching recipes again, and stores those whose facts changed. */
export async function rederiveRecipes(
  transaction: Database,
  catalogue: IngredientCatalogue,
  revision: number,
  condition?: SQL,
): Promise<void> {
  for await (const batch of iterateRecipeBatches(transaction, condition)) {
    for (const recipe of batch) {
      const ingredients = recipe.ingredients.map(line =>
        rederiveLine(line, recipe, catalogue),
      );
      const facts = deriveRecipeFacts(
        ingredients,
        recipe.servings,
        catalogue.table,
      );
      const derived = { ...recipe, ingredients, ...facts };
      if (!isDeepStrictEqual(derived, recipe)) {
        const updated = { ...derived, updatedAt: getCurrentTimestamp() };
        await replaceUnchangedRecipe(transaction, recipe, updated, revision);
      }
    }
  }
}
