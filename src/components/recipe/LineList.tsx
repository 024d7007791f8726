import { StyleSheet, View } from 'react-native';
import type { IngredientLine } from '@domain/recipes/types';
import { Column } from '@/components/layout';
import { AppText } from '@/components/ui';
import { useLineFormatter } from '@/hooks/useLineFormatter';
import { spacing, useIsLargeText } from '@/theme';
import { ExclusionCaption } from './ExclusionCaption';

function LineRow({ line }: { line: IngredientLine }) {
  const { amount, food } = useLineFormatter()(line);
  const isLargeText = useIsLargeText();
  const ids = [line.ingredientId ?? [], line.mentionedIds].flat();

  return (
    <View role="listitem" accessible style={styles.line}>
      {!isLargeText && (
        <AppText variant="strong" style={styles.amount}>
          {amount}
        </AppText>
      )}
      <Column fill>
        <AppText>
          {isLargeText && amount !== '' && (
            <AppText variant="strong">{`${amount} `}</AppText>
          )}
          {food}
        </AppText>
        <ExclusionCaption ids={ids} />
      </Column>
    </View>
  );
}

export function LineList({ lines }: { lines: IngredientLine[] }) {
  return (
    <View role="list">
      {lines.map((line, index) => (
        <LineRow key={index} line={line} />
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
});
