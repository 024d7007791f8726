import { useTranslation } from 'react-i18next';
import type { Step } from '@domain/recipes/types';
import { Notice } from '@/components/feedback';
import { Row } from '@/components/layout';
import { Chip } from '@/components/ui';
import type { CookingTimer } from '@/hooks/useCookingTimers';
import { formatCountdown } from '@/i18n/formatDate';
import { joinParts } from '@/i18n/formatText';

interface TimerBarProps {
  timers: CookingTimer[];
  steps: Step[];
  onShowStep: (stepIndex: number) => void;
  onDismiss: (stepIndex: number) => void;
}

/** Every running and finished timer, whichever step is showing. */
export function TimerBar({
  timers,
  steps,
  onShowStep,
  onDismiss,
}: TimerBarProps) {
  const { t } = useTranslation();
  const getLabel = (stepIndex: number) =>
    steps[stepIndex]?.timerLabel ??
    t('cooking.step', { number: stepIndex + 1 });
  const runningTimers = timers.filter(timer => timer.remainingSeconds > 0);
  return (
    <>
      {timers
        .filter(timer => timer.remainingSeconds === 0)
        .map(({ stepIndex }) => (
          <Notice
            key={stepIndex}
            tone="error"
            icon="bell"
            message={t('cooking.timerFinished', { label: getLabel(stepIndex) })}
            action={{
              label: t('common.dismiss'),
              onPress: () => onDismiss(stepIndex),
            }}
          />
        ))}
      {runningTimers.length > 0 && (
        <Row wrap>
          {runningTimers.map(({ stepIndex, remainingSeconds }) => (
            <Chip
              key={stepIndex}
              isSelected
              icon="clock"
              label={joinParts([
                getLabel(stepIndex),
                formatCountdown(remainingSeconds),
              ])}
              onPress={() => onShowStep(stepIndex)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
