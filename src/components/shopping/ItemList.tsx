import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ShoppingItem } from '@domain/shopping/types';
import { NO_SCROLL_ANCHORING } from '@/components/layout';
import { useListActions } from '@/hooks/useListActions';
import { foldedSectionsAtom, type ListSection } from '@/store/atoms/shopping';
import { spacing } from '@/theme';
import { AisleHeader } from './AisleHeader';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';

type ListRow = ListSection | ShoppingItem;

const getRowKey = (row: ListRow) => row.id;
const getRowType = (row: ListRow) => ('items' in row ? 'section' : 'item');

export function ItemList({ sections }: { sections: ListSection[] }) {
  const { updateItem } = useListActions();
  const foldedIds = useAtomValue(foldedSectionsAtom);
  const [editedId, setEditedId] = useState<string | null>(null);
  const rows = sections.flatMap(section => [
    section,
    ...(foldedIds.includes(section.id) ? [] : section.items),
  ]);
  // Looked up on each render, so that saving keeps a tick from another device.
  const editedItem =
    editedId &&
    sections.flatMap(({ items }) => items).find(({ id }) => id === editedId);

  const renderRow: ListRenderItem<ListRow> = useCallback(
    ({ item: row }) =>
      'items' in row ? (
        <AisleHeader section={row} />
      ) : (
        <ItemRow item={row} onChange={updateItem} onEdit={setEditedId} />
      ),
    [updateItem],
  );

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {editedItem ? (
        <ItemSheet item={editedItem} onClose={() => setEditedId(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
