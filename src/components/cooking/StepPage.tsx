import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IngredientLine, Step } from '@domain/recipes/types';
import { Card, Row, ScrollBody } from '@/components/layout';
import { LineList } from '@/components/recipe/LineList';
import { AppText, Button } from '@/components/ui';
import type { CookingTimer } from '@/hooks/useCookingTimers';
import { formatCountdown } from '@/i18n/formatDate';
import { spacing } from '@/theme';

interface StepPageProps {
  step: Step;
  /** All lines of the recipe, scaled to the chosen servings. */
  lines: IngredientLine[];
  timer: CookingTimer | undefined;
  onStartTimer: (seconds: number) => void;
  onStopTimer: () => void;
}

export function StepPage({
  step,
  lines,
  timer,
  onStartTimer,
  onStopTimer,
}: StepPageProps) {
  const { t } = useTranslation();
  const { timerSeconds } = step;
  const stepLines = step.lineIndexes.flatMap(index => lines[index] ?? []);
  return (
    <ScrollBody tabIndex={0} contentContainerStyle={styles.page}>
      <AppText variant="step" maxFontSizeMultiplier={1.4}>
        {step.text}
      </AppText>
      {timerSeconds !== null && (
        <Card style={styles.card}>
          <Row wrap spread>
            <AppText
              role="timer"
              variant="strong"
              maxFontSizeMultiplier={1.2}
              style={styles.countdown}>
              {formatCountdown(timer?.remainingSeconds ?? timerSeconds)}
            </AppText>
            {timer ? (
              <Button
                variant="outline"
                icon="square"
                label={t('cooking.stopTimer')}
                onPress={onStopTimer}
              />
            ) : (
              <Button
                icon="play"
                label={t('cooking.startTimer')}
                onPress={() => onStartTimer(timerSeconds)}
              />
            )}
          </Row>
        </Card>
      )}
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
  countdown: { fontSize: 38, lineHeight: 56, fontVariant: ['tabular-nums'] },
});
