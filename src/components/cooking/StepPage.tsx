import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { listStepTimers } from '@domain/parsing/stepTimer';
import type { IngredientLine, Step } from '@domain/recipes/types';
import { Card, ScrollBody } from '@/components/layout';
import { LineList } from '@/components/recipe/LineList';
import { AppText } from '@/components/ui';
import type { CookingTimers } from '@/hooks/useCookingTimers';
import { spacing } from '@/theme';
import { TimerCard } from './TimerCard';

interface StepPageProps {
  step: Step;
  stepIndex: number;
  /** All lines of the recipe, scaled to the chosen servings. */
  lines: IngredientLine[];
  cookingTimers: CookingTimers;
}

export function StepPage({
  step,
  stepIndex,
  lines,
  cookingTimers,
}: StepPageProps) {
  const presets = useMemo(() => listStepTimers(step), [step]);
  const stepLines = step.lineIndexes.flatMap(index => lines[index] ?? []);

  return (
    <ScrollBody tabIndex={0} contentContainerStyle={styles.page}>
      <AppText variant="step">{step.text}</AppText>
      {presets.map((preset, timerIndex) => (
        <TimerCard
          key={timerIndex}
          preset={preset}
          stepIndex={stepIndex}
          timerIndex={timerIndex}
          cookingTimers={cookingTimers}
        />
      ))}
      {stepLines.length > 0 && (
        <Card isFilled style={styles.card}>
          <LineList lines={stepLines} />
        </Card>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  card: { paddingHorizontal: spacing.lg },
});
