import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

export function Badge({
  label,
  tone = 'quiet',
}: {
  label: string;
  tone?: Tone;
}) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
});
