import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';

export function Card({
  isFilled,
  style,
  ...viewProps
}: ViewProps & { isFilled?: boolean }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isFilled ? styles.filled : styles.outlined, style]}
      {...viewProps}
    />
  );
}

/** The buttons at the foot of a screen. They stack when they do not fit a row. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.actionBar}>
      {Children.map(
        children,
        child => child && <View style={styles.action}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
    filled: { backgroundColor: colors.quietSurface },
    outlined: { borderWidth: 1, borderColor: colors.line },
    actionBar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  }),
);
