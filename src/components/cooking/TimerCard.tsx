import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimerPreset } from '@domain/parsing/stepTimer';
import { Card, Row } from '@/components/layout';
import { AppText, Button, Caption } from '@/components/ui';
import type { CookingTimers } from '@/hooks/useCookingTimers';
import { formatCountdown } from '@/i18n/formatDate';
import { spacing } from '@/theme';

interface TimerCardProps {
  preset: TimerPreset;
  stepIndex: number;
  timerIndex: number;
  cookingTimers: CookingTimers;
}

export function TimerCard({
  preset,
  stepIndex,
  timerIndex,
  cookingTimers: { timers, startTimer, stopTimer },
}: TimerCardProps) {
  const { t } = useTranslation();
  const label = preset.label ?? t('cooking.step', { number: stepIndex + 1 });
  const timer = timers.find(
    other => other.stepIndex === stepIndex && other.timerIndex === timerIndex,
  );

  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <Row wrap spread>
        <View>
          <Caption variant="captionStrong">{label}</Caption>
          <AppText
            role="timer"
            variant="countdown"

            style={styles.digits}>
            {formatCountdown(timer?.remainingSeconds ?? preset.seconds)}
          </AppText>
        </View>
        {timer ? (
          <Button
            variant="outline"
            icon="square"
            label={t('cooking.stopTimer')}
            onPress={() => stopTimer(timer)}
          />
        ) : (
          <Button
            icon="play"
            label={t('cooking.startTimer')}
            onPress={() =>
              startTimer({ stepIndex, timerIndex, label }, preset.seconds)
            }
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  digits: { fontVariant: ['tabular-nums'] },
});
