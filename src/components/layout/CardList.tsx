import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';

// FlashList would otherwise scroll a new first card out of view.
export const NO_SCROLL_ANCHORING = { disabled: true };

function CardSeparator() {
  return <View style={styles.separator} />;
}

export function CardList<Item extends { id: string }>(
  props: FlashListProps<Item>,
) {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
  separator: { height: spacing.md },
});
