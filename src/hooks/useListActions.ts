import { useStore } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import type { ParsedListItem } from '@domain/parsing/parseListItem';
import type { ShoppingItem } from '@domain/shopping/types';
import { manualItemSchema } from '@domain/sync/schemas';
import { validateInput } from '@domain/validation/validateInput';
import { translateValidationMessage } from '@/i18n';
import { itemInputAtom } from '@/store/atoms/settings';
import { foldedSectionsAtom } from '@/store/atoms/shopping';
import { enqueueEdits } from '@/sync/changeQueue';
import { useAccessGates } from './useAccessGates';
import { useFeedback } from './useFeedback';

function toItemEdit({
  id,
  name,
  quantity,
  unit,
  aisle,
  checked,
  manual,
}: ShoppingItem) {
  return { id, name, quantity, unit, aisle, checked, manual, removed: false };
}

export function useListActions() {
  const { t } = useTranslation();
  const store = useStore();
  const { requireAccount } = useAccessGates();
  const { offerUndo, showToast } = useFeedback();

  return useMemo(
    () => ({
      updateItem(item: ShoppingItem) {
        enqueueEdits(store, 'items', [toItemEdit(item)]);
      },
      removeItems(items: ShoppingItem[]) {
        const edits = items.map(toItemEdit);
        enqueueEdits(
          store,
          'items',
          edits.map(edit => ({ ...edit, removed: true })),
        );
        offerUndo(t('shopping.cleared', { count: items.length }), () =>
          enqueueEdits(store, 'items', edits),
        );
      },
      async addItem(parsed: ParsedListItem) {
        const result = validateInput(manualItemSchema, parsed);
        if (!result.isValid) {
          showToast(
            Object.values(result.fields)
              .map(translateValidationMessage)
              .join('. '),
          );
        } else if (await requireAccount('shop')) {
          const item = {
            ...result.value,
            id: uuid.v4(),
            checked: false,
            manual: true,
            removed: false,
          };
          enqueueEdits(store, 'items', [item]);
          store.set(itemInputAtom, '');
          store.set(foldedSectionsAtom, ids =>
            ids.filter(id => id !== item.aisle),
          );
          showToast(t('shopping.added', { aisle: t(`aisles.${item.aisle}`) }));
        }
      },
    }),
    [offerUndo, requireAccount, showToast, store, t],
  );
}
