import { StyleSheet } from 'react-native';
import { createStylesHook, radius, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
  /** Adds a round backdrop, for use on a picture. */
  isRaised?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  size = 22,
  isRaised,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isRaised && styles.raised, style]}
      {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
    },
    raised: { backgroundColor: colors.surface },
  }),
);
