import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createStylesHook,
  radius,
  spacing,
  useColors,
  type ColorName,
} from '@/theme';

interface ProgressBarProps {
  share: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the value always stands beside it as text. */
export function ProgressBar({
  share,
  color = 'brand',
  style,
}: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          { backgroundColor, width: `${Math.min(1, share) * 100}%` },
        ]}
      />
    </View>
  );
}

export function StepProgress({
  stepCount,
  stepIndex,
}: {
  stepCount: number;
  stepIndex: number;
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index <= stepIndex && styles.reached]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      height: 8,
      borderRadius: radius.round,
      backgroundColor: colors.line,
    },
    fill: { height: '100%', borderRadius: radius.round },
    segments: { flexDirection: 'row', gap: spacing.xs },
    segment: {
      flex: 1,
      height: 5,
      borderRadius: radius.round,
      backgroundColor: colors.line,
    },
    reached: { backgroundColor: colors.brand },
  }),
);
