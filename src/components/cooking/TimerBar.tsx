import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback';
import { Column, ScrollRow } from '@/components/layout';
import { Chip } from '@/components/ui';
import type { CookingTimer, CookingTimers } from '@/hooks/useCookingTimers';
import { formatCountdown } from '@/i18n/formatDate';
import { joinParts } from '@/i18n/formatText';

interface TimerBarProps {
  cookingTimers: CookingTimers;
  onShowStep: (stepIndex: number) => void;
}

function getTimerKey({ stepIndex, timerIndex }: CookingTimer): string {
  return `${stepIndex}:${timerIndex}`;
}

/** Every running and finished timer, whichever step is showing. */
export function TimerBar({
  cookingTimers: { timers, stopTimer },
  onShowStep,
}: TimerBarProps) {
  const { t } = useTranslation();
  const finishedTimers = timers.filter(timer => timer.remainingSeconds === 0);
  const runningTimers = timers
    .filter(timer => timer.remainingSeconds > 0)
    .sort((left, right) => left.remainingSeconds - right.remainingSeconds);

  return (
    <>
      {finishedTimers.map(timer => (
        <Column inset key={getTimerKey(timer)}>
          <Notice
            tone="error"
            icon="bell"
            message={t('cooking.timerFinished', { label: timer.label })}
            action={{
              label: t('common.dismiss'),
              onPress: () => stopTimer(timer),
            }}
          />
        </Column>
      ))}
      {runningTimers.length > 0 && (
        <ScrollRow>
          {runningTimers.map(timer => (
            <Chip
              key={getTimerKey(timer)}
              isSelected
              icon="clock"
              label={joinParts([
                timer.label,
                formatCountdown(timer.remainingSeconds),
              ])}
              onPress={() => onShowStep(timer.stepIndex)}
            />
          ))}
        </ScrollRow>
      )}
    </>
  );
}
