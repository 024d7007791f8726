import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useRuntime } from '@/hooks/useRuntime';
import { textStyles, TOUCH_TARGET } from '@/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** A control with the minimum touch size and visible pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const { device } = useRuntime();
  return (
    <Pressable
      {...device.pressableProps}
      // iOS has no trait for a tab, and VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

/** Its touch target overlaps the neighbouring lines, so it takes the height of a caption. */
export function InlineTouchable(props: Omit<TouchableProps, 'style'>) {
  return <Touchable style={styles.inline} {...props} />;
}

const INLINE_OVERLAP = (TOUCH_TARGET - textStyles.caption.lineHeight) / 2;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  inline: { paddingVertical: INLINE_OVERLAP, marginVertical: -INLINE_OVERLAP },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
