import { useAtomValue } from 'jotai';
import { expandLinks } from '@domain/ingredients/links';
import { excludedIdsAtom } from '@/store/atoms/account';
import { ingredientTableAtom } from '@/store/atoms/ingredients';
import { useIngredientName } from './useIngredientName';

/** Returns a function that names the user's exclusions that the foods `ids` are or contain. */
export function useExcludedNames(): (ids: readonly string[]) => string {
  const table = useAtomValue(ingredientTableAtom);
  const excludedIds = useAtomValue(excludedIdsAtom);
  const getName = useIngredientName();

  return ids => {
    const containedIds = expandLinks(ids, table);
    return excludedIds
      .filter(id => containedIds.includes(id))
      .map(getName)
      .join(', ');
  };
}
