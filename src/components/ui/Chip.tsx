import { StyleSheet } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs + 2,
      paddingHorizontal: spacing.lg - 2,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: colors.line,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
    label: { flexShrink: 1 },
  }),
);
