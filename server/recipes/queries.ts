import {
  and,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  notExists,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { indexById } from '@domain/collections';
import type { Recipe } from '@domain/recipes/types';
import type { Database } from '../db/connection';
import { defineQuery, isInPlaceholder } from '../db/preparedQueries';
import { planSlots, recipes } from '../db/schema';
import { upsertRows } from '../db/upsert';
import { toRecipe, toRecipeRow } from './rows';

// Larger batches outlive the young generation, which inflates the heap.
const BATCH_SIZE = 100;

/** Matches catalogue recipes and the own recipes of `uid`. */
export function isVisibleTo(
  uid: string | Placeholder | undefined,
): SQL | undefined {
  return or(
    isNull(recipes.ownerUid),
    uid ? eq(recipes.ownerUid, uid) : undefined,
  );
}

/** Matches own recipes that were deleted and that no week plan refers to. */
export function isObsoleteRecipe(db: Database): SQL {
  return sql`${and(
    isNotNull(recipes.ownerUid),
    eq(recipes.status, 'archived'),
    notExists(
      db.select().from(planSlots).where(eq(planSlots.recipeId, recipes.id)),
    ),
  )}`;
}

export async function selectRecipes(
  db: Database,
  condition: SQL | undefined,
): Promise<Recipe[]> {
  const rows = await db.select().from(recipes).where(condition);
  return rows.map(toRecipe);
}

const getRecipesQuery = defineQuery(db =>
  db
    .select()
    .from(recipes)
    .where(
      and(
        isInPlaceholder(recipes.id, 'ids'),
        isVisibleTo(sql.placeholder('uid')),
      ),
    )
    .prepare('recipes_by_ids'),
);

/** Returns the recipes that `uid` may read, in the order of `ids`. */
export async function findRecipes(
  db: Database,
  ids: string[],
  uid?: string,
): Promise<Recipe[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await getRecipesQuery(db).execute({ ids, uid: uid ?? null });
  const recipesById = indexById(rows.map(toRecipe));
  return [...new Set(ids)].flatMap(id => recipesById.get(id) ?? []);
}

/** Returns `updatedAt` by id for those of `ids` that `uid` may read. */
export async function findRecipeVersions(
  db: Database,
  ids: string[],
  uid: string,
): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: recipes.id, updatedAt: recipes.updatedAt })
    .from(recipes)
    .where(and(inArray(recipes.id, ids), isVisibleTo(uid)));
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Yields the matching recipes in batches, to bound memory. */
export async function* iterateRecipeBatches(db: Database, condition?: SQL) {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const rows = await db
      .select()
      .from(recipes)
      .where(and(condition, gt(recipes.id, lastId)))
      .orderBy(recipes.id)
      .limit(BATCH_SIZE);
    const batch: Recipe[] = rows.map(toRecipe);
    yield batch;
    lastId = batch[BATCH_SIZE - 1]?.id;
  }
}

/** `revision` is the catalogue revision; own recipes do not store it. */
export function upsertRecipes(
  db: Database,
  items: Recipe[],
  revision: number | null,
): Promise<void> {
  const rows = items.map(recipe => toRecipeRow(recipe, revision));
  return upsertRows(db, recipes, [recipes.id], rows);
}

/** Does nothing when the owner has edited `original` since it was read. */
export async function replaceUnchangedRecipe(
  db: Database,
  original: Recipe,
  replacement: Recipe,
  revision: number,
): Promise<void> {
  await db
    .update(recipes)
    .set(toRecipeRow(replacement, revision))
    .where(
      and(
        eq(recipes.id, original.id),
        eq(recipes.updatedAt, original.updatedAt),
      ),
    );
}
