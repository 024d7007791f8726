import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {
  createStylesHook,
  radius,
  spacing,
  useColors,
  type ColorName,
} from '@/theme';
import { AppText } from './AppText';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  outline: 'brand',
  plain: 'brand',
  danger: 'onBrand',
  plainDanger: 'accent',
} satisfies Record<string, ColorName>;

// On narrower phones, two buttons with icons do not fit side by side.
const MIN_WIDTH_FOR_ICON = 360;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  onPress,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && hasRoomForIcon && (
        <Decoration>
          <Icon name={icon} size={18} color={color} />
        </Decoration>
      )}
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    primary: { backgroundColor: colors.brand },
    outline: { borderWidth: 1, borderColor: colors.brand },
    plain: {},
    danger: { backgroundColor: colors.accent },
    plainDanger: {},
  }),
);
