import { StyleSheet, View } from 'react-native';
import type { Step } from '@domain/recipes/types';
import { Column, Row } from '@/components/layout';
import { AppText, Caption, Icon } from '@/components/ui';
import { formatCountdown } from '@/i18n/formatDate';
import { createStylesHook, radius, spacing } from '@/theme';

export function StepList({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  return (
    <Column role="list" gap="lg">
      {steps.map(({ order, text, timerSeconds }) => (
        <View key={order} role="listitem" style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" color="brand" maxFontSizeMultiplier={1.2}>
              {order}
            </AppText>
          </View>
          <Column fill gap="xs">
            <AppText>{text}</AppText>
            {timerSeconds !== null && (
              <Row gap="xs">
                <Icon name="clock" size={14} color="quietText" />
                <Caption>{formatCountdown(timerSeconds)}</Caption>
              </Row>
            )}
          </Column>
        </View>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: spacing.md },
    number: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.brandTint,
    },
  }),
);
