import { useAtomValue } from 'jotai';
import { getDisplayName } from '@domain/ingredients/displayName';
import type { IngredientLine } from '@domain/recipes/types';
import { formatAmount } from '@/i18n/formatAmount';
import { ingredientTableAtom } from '@/store/atoms/ingredients';

/** Formats a line as "3" and "onions, sliced". */
export function useLineFormatter() {
  const table = useAtomValue(ingredientTableAtom);
  return (line: IngredientLine) => {
    const ingredient = table.get(line.ingredientId ?? '');
    // A cook's own wording, such as "large eggs", stays as written.
    const name =
      ingredient && [ingredient.name, ingredient.plural].includes(line.name)
        ? getDisplayName(
            ingredient,
            line.quantityMax ?? line.quantity,
            line.unit,
          )
        : line.name;
    return {
      amount: formatAmount(line),
      food: line.note ? `${name}, ${line.note}` : name,
    };
  };
}
