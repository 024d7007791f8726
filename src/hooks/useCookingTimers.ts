import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { Vibration } from 'react-native';
import { isTimerRunningAtom } from '@/store/atoms/overlays';

const TICK_INTERVAL_MS = 250;
const ALERT_PATTERN_MS = [0, 600, 400, 600, 1600];

/** Identifies one of a step's timers. */
interface TimerSource {
  stepIndex: number;
  timerIndex: number;
  label: string;
}

export interface CookingTimer extends TimerSource {
  remainingSeconds: number;
}

export type CookingTimers = ReturnType<typeof useCookingTimers>;

/** Timers are stored as end times, so time in the background counts. */
export function useCookingTimers() {
  const setIsTimerRunning = useSetAtom(isTimerRunningAtom);
  const [deadlines, setDeadlines] = useState<
    (TimerSource & { endsAtMs: number })[]
  >([]);
  const [nowMs, setNowMs] = useState(Date.now);

  const timers: CookingTimer[] = deadlines.map(({ endsAtMs, ...source }) => ({
    ...source,
    remainingSeconds: Math.max(0, Math.ceil((endsAtMs - nowMs) / 1000)),
  }));
  const isRunning = timers.some(timer => timer.remainingSeconds > 0);
  const isRinging = timers.some(timer => timer.remainingSeconds === 0);

  useEffect(() => {
    if (isRunning) {
      setIsTimerRunning(true);
      const interval = setInterval(
        () => setNowMs(Date.now()),
        TICK_INTERVAL_MS,
      );
      return () => {
        clearInterval(interval);
        setIsTimerRunning(false);
      };
    }
  }, [isRunning, setIsTimerRunning]);

  useEffect(() => {
    if (isRinging) {
      Vibration.vibrate(ALERT_PATTERN_MS, true);
      return () => Vibration.cancel();
    }
  }, [isRinging]);

  return {
    timers,
    isRunning,
    startTimer(source: TimerSource, seconds: number) {
      const startMs = Date.now();
      setNowMs(startMs);
      setDeadlines([
        ...deadlines,
        { ...source, endsAtMs: startMs + seconds * 1000 },
      ]);
    },
    stopTimer({ stepIndex, timerIndex }: TimerSource) {
      setDeadlines(
        deadlines.filter(
          other =>
            other.stepIndex !== stepIndex || other.timerIndex !== timerIndex,
        ),
      );
    },
  };
}
