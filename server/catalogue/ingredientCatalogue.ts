import { createHash } from 'node:crypto';
import { indexById } from '@domain/collections';
import {
  createIngredientSearch,
  type IngredientSearch,
} from '@domain/ingredients/ingredientSearch';
import type {
  Ingredient,
  IngredientSummary,
  IngredientTable,
} from '@domain/ingredients/types';
import {
  createIngredientMatcher,
  type IngredientMatcher,
} from '@domain/parsing/matcher';
import type { IngredientIndex } from '@domain/sync/types';
import type { Database } from '../db/connection';
import { ingredients } from '../db/schema';

export interface IngredientCatalogue extends IngredientSearch<Ingredient> {
  table: IngredientTable;
  matcher: IngredientMatcher;
  /** What phones store. */
  index: IngredientIndex;
}

function summarizeIngredient(ingredient: Ingredient): IngredientSummary {
  return {
    id: ingredient.id,
    name: ingredient.name,
    plural: ingredient.plural,
    aliases: ingredient.aliases,
    aisle: ingredient.aisle,
    linkedIds: ingredient.linkedIds,
    staple: ingredient.staple,
    family: ingredient.family,
    containsMeat: ingredient.containsMeat,
    containsFish: ingredient.containsFish,
    animalProduct: ingredient.animalProduct,
  };
}

export async function loadIngredientCatalogue(
  db: Database,
): Promise<IngredientCatalogue> {
  const rows = await db.select().from(ingredients).orderBy(ingredients.id);
  const items = rows.map(summarizeIngredient);
  const version = createHash('sha256')
    .update(JSON.stringify(items))
    .digest('base64url');
  return {
    ...createIngredientSearch(rows),
    table: indexById(rows),
    matcher: createIngredientMatcher(rows),
    index: { version, items },
  };
}
