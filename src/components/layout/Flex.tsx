import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, useIsLargeText } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  /** Adds the screen's side margins. */
  inset?: boolean;
}

export function Column({ gap, fill, inset, style, ...viewProps }: FlexProps) {
  return (
    <View
      style={[
        gap && { gap: spacing[gap] },
        fill && styles.fill,
        inset && styles.inset,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...flexProps}
    />
  );
}

/** A row whose children stand one above the other when the system's text is large. */
export function StackingRow({ gap = 'sm', ...flexProps }: FlexProps) {
  const Layout = useIsLargeText() ? Column : Row;
  return <Layout gap={gap} {...flexProps} />;
}

/** Takes an equal share of a `StackingRow`'s free width. */
export function Cell(flexProps: FlexProps) {
  return <Column fill={!useIsLargeText()} {...flexProps} />;
}

export function ScrollRow({
  gap = 'sm',
  children,
}: PropsWithChildren<Pick<FlexProps, 'gap'>>) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.inset, { gap: spacing[gap] }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inset: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
