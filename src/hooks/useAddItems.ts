import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { listUnique } from '@domain/collections';
import { LIMITS } from '@domain/limits';
import type { ParsedListItem } from '@domain/parsing/parseListItem';
import { listNamedIds } from '@domain/parsing/resolveLine';
import { manualItemSchema } from '@domain/sync/schemas';
import { tokenizeText } from '@domain/text/tokenize';
import { array } from '@domain/validation/fields';
import { validateInput } from '@domain/validation/validateInput';
import { translateValidationMessage } from '@/i18n';
import { ingredientMatcherAtom } from '@/store/atoms/ingredients';
import { itemInputAtom } from '@/store/atoms/settings';
import { foldedSectionsAtom, listSectionsAtom } from '@/store/atoms/shopping';
import { enqueueEdits } from '@/sync/changeQueue';
import { useAccessGates } from './useAccessGates';
import { useExcludedNames } from './useExcludedNames';
import { useFeedback } from './useFeedback';

const itemsSchema = array(manualItemSchema).max(LIMITS.lineCount).required();

function getComparableName({ name }: { name: string }): string {
  return tokenizeText(name).join(' ') || name;
}

export function useAddItems(): (items: ParsedListItem[]) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore();
  const getExcludedNames = useExcludedNames();
  const { requireAccount } = useAccessGates();
  const { offerUndo, showToast } = useFeedback();

  function describeAddition(items: ParsedListItem[]): string {
    const matcher = store.get(ingredientMatcherAtom);
    const excludedNames = getExcludedNames(
      items.flatMap(({ name }) => listNamedIds(name, matcher)),
    );
    const unboughtNames = store
      .get(listSectionsAtom)
      .flatMap(section => section.items)
      .filter(({ checked }) => !checked)
      .map(getComparableName);
    const isRepeated = items.some(item =>
      unboughtNames.includes(getComparableName(item)),
    );
    const aisleNames = listUnique(
      items.map(({ aisle }) => t(`aisles.${aisle}`)),
    );
    return [
      t('shopping.added', { aisle: aisleNames.join(', ') }),
      isRepeated && t('shopping.alreadyListed'),
      excludedNames && t('recipe.containsExcluded', { name: excludedNames }),
    ]
      .filter(Boolean)
      .join('. ');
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
      const message = describeAddition(items);
      enqueueEdits(store, 'items', items);
      store.set(itemInputAtom, '');
      store.set(foldedSectionsAtom, ids =>
        ids.filter(id => !items.some(({ aisle }) => aisle === id)),
      );
      offerUndo(message, () =>
        enqueueEdits(
          store,
          'items',
          items.map(item => ({ ...item, removed: true })),
        ),
      );
    }
  };
}
