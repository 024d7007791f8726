import { countRecipesOverLimit } from '@domain/account/recipeLimit';
import { listLibraryIds } from '@domain/recipes/library';
import type { SaveRecord } from '@domain/sync/types';
import { writeAccountData } from '../account/profiles';
import type { Database } from '../db/connection';
import { savedRecipes } from '../db/schema';
import { listItemErrors } from '../http/errors';
import { assertRecipesVisible } from '../recipes/assertRecipesVisible';
import { findRecipeVersions } from '../recipes/queries';
import { upsertLatest } from '../sync/latestWins';
import { createSaveLimitError, readLibrary } from './library';

/** Applies all of `changes` or none. Returns the account's recipe count. */
export function applySaveChanges(
  db: Database,
  uid: string,
  changes: SaveRecord[],
): Promise<number> {
  return writeAccountData(db, uid, async (transaction, { tier }) => {
    // A removal always passes, also when its recipe no longer exists.
    const additions = changes.map(({ recipeId, saved }) => ({
      recipeId: saved ? recipeId : null,
    }));
    await assertRecipesVisible(transaction, uid, 'items', additions);
    const visibleVersions = await findRecipeVersions(
      transaction,
      changes.map(({ recipeId }) => recipeId),
      uid,
    );
    const idsBefore = new Set(
      listLibraryIds(await readLibrary(transaction, uid)),
    );
    await upsertLatest(
      transaction,
      savedRecipes,
      ['uid', 'recipeId'],
      changes
        .filter(({ recipeId }) => visibleVersions.has(recipeId))
        .map(change => ({ ...change, uid })),
    );
    const idsAfter = listLibraryIds(await readLibrary(transaction, uid));
    // Only additions are refused, newest first, so removals always pass.
    const refusedIds = idsAfter
      .filter(id => !idsBefore.has(id))
      .slice(0, countRecipesOverLimit(tier, idsAfter.length));
    if (refusedIds.length > 0) {
      throw createSaveLimitError(
        listItemErrors(
          'items',
          changes,
          ({ recipeId }) => refusedIds.includes(recipeId),
          ({ recipeId }) => `Saving ${recipeId} exceeds the limit`,
        ),
      );
    }
    return idsAfter.length;
  });
}
