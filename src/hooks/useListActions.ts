import { useStore } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShoppingItem } from '@domain/shopping/types';
import { enqueueEdits } from '@/sync/changeQueue';
import { useFeedback } from './useFeedback';

function toItemEdit(item: ShoppingItem) {
  const { id, name, unit, aisle, checked, manual } = item;
  const quantity = item.weekQuantity ?? item.quantity;
  return { id, name, quantity, unit, aisle, checked, manual, removed: false };
}

export function useListActions() {
  const { t } = useTranslation();
  const store = useStore();
  const { offerUndo } = useFeedback();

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
    }),
    [offerUndo, store, t],
  );
}
