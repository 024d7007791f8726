import { and, eq } from 'drizzle-orm';
import type { RecipeDraft } from '@domain/recipes/schemas';
import type { Recipe } from '@domain/recipes/types';
import { writeAccountData } from '../account/profiles';
import type { IngredientCatalogue } from '../catalogue/ingredientCatalogue';
import type { Database } from '../db/connection';
import { recipes, savedRecipes } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { requireFound } from '../http/errors';
import { findUsablePictureId } from '../pictures/queries';
import { countExcessRecipes, createSaveLimitError } from '../saved/library';
import { buildRecipe } from './buildRecipe';
import { toRecipeRow } from './rows';

function isOwnRecipe(uid: string, id: string) {
  return and(eq(recipes.id, id), eq(recipes.ownerUid, uid));
}

export function saveOwnRecipe(
  db: Database,
  catalogue: IngredientCatalogue,
  { uid, id }: { uid: string; id: string },
  draft: RecipeDraft,
): Promise<Recipe> {
  return writeAccountData(db, uid, async (transaction, profile) => {
    const existingCount = await transaction.$count(
      recipes,
      and(isOwnRecipe(uid, id), eq(recipes.status, 'published')),
    );
    const recipe = buildRecipe(
      draft,
      {
        id,
        source: draft.source === 'imported' ? 'imported' : 'own',
        ownerUid: uid,
        publishedAt: null,
        pictureId: await findUsablePictureId(transaction, draft.imageUrl, uid),
      },
      catalogue,
    );
    const row = toRecipeRow(recipe, null);
    const [writtenRow] = await transaction
      .insert(recipes)
      .values(row)
      .onConflictDoUpdate({
        target: recipes.id,
        set: row,
        setWhere: eq(recipes.ownerUid, uid),
      })
      .returning({ id: recipes.id });
    requireFound(writtenRow, 'own recipe');
    // An edit passes even when the account is over the limit.
    if (
      existingCount === 0 &&
      (await countExcessRecipes(transaction, profile)) > 0
    ) {
      throw createSaveLimitError();
    }
    return recipe;
  });
}

/** Archives the recipe, so that a week that holds it stays readable. */
export function deleteOwnRecipe(db: Database, uid: string, id: string) {
  return writeAccountData(db, uid, async transaction => {
    const [archivedRow] = await transaction
      .update(recipes)
      .set({ status: 'archived', updatedAt: getCurrentTimestamp() })
      .where(isOwnRecipe(uid, id))
      .returning({ id: recipes.id });
    requireFound(archivedRow, 'own recipe');
    await transaction.delete(savedRecipes).where(eq(savedRecipes.recipeId, id));
  });
}
