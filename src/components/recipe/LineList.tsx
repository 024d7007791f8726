import { StyleSheet, View } from 'react-native';
import type { IngredientLine } from '@domain/recipes/types';
import { AppText } from '@/components/ui';
import { useLineFormatter } from '@/hooks/useLineFormatter';
import { spacing, useIsLargeText } from '@/theme';

export function LineList({ lines }: { lines: IngredientLine[] }) {
  const formatLine = useLineFormatter();
  const isLargeText = useIsLargeText();
  return (
    <View role="list">
      {lines.map(formatLine).map(({ amount, food }, index) => (
        <View key={index} role="listitem" accessible style={styles.line}>
          {isLargeText ? (
            <AppText style={styles.food}>
              {amount ? (
                <AppText variant="strong">{`${amount} `}</AppText>
              ) : null}
              {food}
            </AppText>
          ) : (
            <>
              <AppText variant="strong" style={styles.amount}>
                {amount}
              </AppText>
              <AppText style={styles.food}>{food}</AppText>
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  amount: { minWidth: 76, maxWidth: '45%' },
  food: { flex: 1 },
});
