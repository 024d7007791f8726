import { listUnique } from '../collections';
import type { SaveRecord } from '../sync/types';

/** Lists the distinct recipes that count towards the limit: own, then newest saves. */
export function listLibraryIds(library: {
  saves: readonly SaveRecord[];
  ownRecipeIds: readonly string[];
}): string[] {
  const savedIds = library.saves
    .filter(({ saved }) => saved)
    .sort(
      (left, right) => Date.parse(right.changedAt) - Date.parse(left.changedAt),
    )
    .map(({ recipeId }) => recipeId);
  return listUnique([...library.ownRecipeIds, ...savedIds]);
}
