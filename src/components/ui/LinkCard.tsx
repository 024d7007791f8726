import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '@/theme';
import { AppText, Caption } from './AppText';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface LinkCardProps {
  icon: IconName;
  title: string;
  detail: string;
  tone?: Tone;
  onPress: () => void;
}

export function LinkCard({
  icon,
  title,
  detail,
  tone = 'brand',
  onPress,
}: LinkCardProps) {
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, { backgroundColor: useColors()[background] }]}>
      <Decoration>
        <Icon name={icon} size={22} color={foreground} />
      </Decoration>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <Caption>{detail}</Caption>
      </View>
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
