import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/ui';
import { createStylesHook, radius, spacing } from '@/theme';

export function RadioCard({
  isSelected,
  style,
  ...touchableProps
}: TouchableProps & { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      padding: spacing.md + 1,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.line,
    },
    selected: {
      padding: spacing.md,
      borderWidth: 2,
      borderColor: colors.brand,
      backgroundColor: colors.brandTint,
    },
  }),
);
