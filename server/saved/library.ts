import { and, desc, eq } from 'drizzle-orm';
import { countRecipesOverLimit } from '@domain/account/recipeLimit';
import type { Profile } from '@domain/account/types';
import type { FieldErrors } from '@domain/api/errors';
import { LIMITS } from '@domain/limits';
import { listLibraryIds } from '@domain/recipes/library';
import type { Database } from '../db/connection';
import { recipes, savedRecipes } from '../db/schema';
import { HttpError } from '../http/errors';

/** Reads an account's saves and the ids of its own and imported recipes. */
export async function readLibrary(db: Database, uid: string) {
  const saves = await db
    .select({
      recipeId: savedRecipes.recipeId,
      saved: savedRecipes.saved,
      changedAt: savedRecipes.changedAt,
    })
    .from(savedRecipes)
    .where(eq(savedRecipes.uid, uid))
    .orderBy(desc(savedRecipes.changedAt));
  const ownRows = await db
    .select({ id: recipes.id })
    .from(recipes)
    .where(and(eq(recipes.ownerUid, uid), eq(recipes.status, 'published')))
    .orderBy(desc(recipes.updatedAt));
  return { saves, ownRecipeIds: ownRows.map(({ id }) => id) };
}

export async function countExcessRecipes(
  db: Database,
  { uid, tier }: Profile,
): Promise<number> {
  const libraryIds = listLibraryIds(await readLibrary(db, uid));
  return countRecipesOverLimit(tier, libraryIds.length);
}

export function createSaveLimitError(fields?: FieldErrors): HttpError {
  return new HttpError(
    'save_limit',
    `A Standard account holds at most ${LIMITS.standardRecipeCount} recipes`,
    fields,
  );
}
