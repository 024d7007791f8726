import { StyleSheet, View } from 'react-native';
import { listStepTimers } from '@domain/parsing/stepTimer';
import type { Step } from '@domain/recipes/types';
import { Column, Row } from '@/components/layout';
import { AppText, Caption, Icon } from '@/components/ui';
import { formatCountdown } from '@/i18n/formatDate';
import { joinParts } from '@/i18n/formatText';
import { createStylesHook, radius, spacing } from '@/theme';

function StepDurations({ step }: { step: Step }) {
  const durations = listStepTimers(step).map(({ seconds }) =>
    formatCountdown(seconds),
  );
  if (durations.length === 0) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon name="clock" size={14} color="quietText" />
      <Caption>{joinParts(durations)}</Caption>
    </Row>
  );
}

export function StepList({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  return (
    <Column role="list" gap="lg">
      {steps.map(step => (
        <View key={step.order} role="listitem" style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" color="brand" maxFontSizeMultiplier={1.2}>
              {step.order}
            </AppText>
          </View>
          <Column fill gap="xs">
            <AppText>{step.text}</AppText>
            <StepDurations step={step} />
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
