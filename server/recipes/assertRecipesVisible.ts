import type { Database } from '../db/connection';
import { assertNoFieldErrors, listItemErrors } from '../http/errors';
import { findRecipeVersions } from './queries';

/** Another account's recipe is refused exactly like one that does not exist. */
export async function assertRecipesVisible(
  db: Database,
  uid: string,
  listName: string,
  items: readonly { recipeId: string | null }[],
): Promise<void> {
  const recipeIds = items.flatMap(({ recipeId }) => recipeId ?? []);
  const visibleVersions = await findRecipeVersions(db, recipeIds, uid);
  assertNoFieldErrors(
    listItemErrors(
      listName,
      items,
      ({ recipeId }) => recipeId !== null && !visibleVersions.has(recipeId),
      ({ recipeId }) => `No recipe has the id ${recipeId}`,
    ),
  );
}
