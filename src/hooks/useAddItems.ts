import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { listUnique } from '@domain/collections';
import { expandLinks } from '@domain/ingredients/links';
import { LIMITS } from '@domain/limits';
import type { ParsedListItem } from '@domain/parsing/parseListItem';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { findExcludedId } from '@domain/recipes/filters';
import { manualItemSchema } from '@domain/sync/schemas';
import { array } from '@domain/validation/fields';
import { validateInput } from '@domain/validation/validateInput';
import { translateValidationMessage } from '@/i18n';
import { excludedIdsAtom } from '@/store/atoms/account';
import {
  ingredientMatcherAtom,
  ingredientTableAtom,
} from '@/store/atoms/ingredients';
import { itemInputAtom } from '@/store/atoms/settings';
import { foldedSectionsAtom } from '@/store/atoms/shopping';
import { enqueueEdits } from '@/sync/changeQueue';
import { useAccessGates } from './useAccessGates';
import { useFeedback } from './useFeedback';
import { useIngredientName } from './useIngredientName';

const itemsSchema = array(manualItemSchema).max(LIMITS.lineCount).required();

export function useAddItems(): (items: ParsedListItem[]) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore();
  const getName = useIngredientName();
  const { requireAccount } = useAccessGates();
  const { showToast } = useFeedback();

  function describeAddition(items: ParsedListItem[]): string {
    const matcher = store.get(ingredientMatcherAtom);
    const namedIds = items.flatMap(
      ({ name }) => resolveIngredientLine(name, matcher, null).mentionedIds,
    );
    const containedIds = expandLinks(namedIds, store.get(ingredientTableAtom));
    const excludedId = findExcludedId(
      { containedIds },
      store.get(excludedIdsAtom),
    );
    const aisleNames = listUnique(
      items.map(({ aisle }) => t(`aisles.${aisle}`)),
    );
    const message = t('shopping.added', { aisle: aisleNames.join(', ') });
    return excludedId
      ? `${message}. ${t('recipe.containsExcluded', { name: getName(excludedId) })}`
      : message;
  }

  return async parsedItems => {
    const result = validateInput(itemsSchema, parsedItems);
    if (!result.isValid) {
      showToast(
        Object.values(result.fields).map(translateValidationMessage).join('. '),
      );
    } else if (await requireAccount('shop')) {
      const items = result.value.map(item => ({
        ...item,
        id: uuid.v4(),
        checked: false,
        manual: true,
        removed: false,
      }));
      enqueueEdits(store, 'items', items);
      store.set(itemInputAtom, '');
      store.set(foldedSectionsAtom, ids =>
        ids.filter(id => !items.some(({ aisle }) => aisle === id)),
      );
      showToast(describeAddition(items));
    }
  };
}
