import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { Vibration } from 'react-native';
import { isTimerRunningAtom } from '@/store/atoms/overlays';

const TICK_INTERVAL_MS = 250;
const ALERT_PATTERN_MS = [0, 600, 400, 600, 1600];

export interface CookingTimer {
  stepIndex: number;
  remainingSeconds: number;
}

/** Timers are stored as end times, so time in the background counts. */
export function useCookingTimers() {
  const setIsTimerRunning = useSetAtom(isTimerRunningAtom);
  const [deadlines, setDeadlines] = useState<
    { stepIndex: number; endsAtMs: number }[]
  >([]);
  const [nowMs, setNowMs] = useState(Date.now);
  const timers: CookingTimer[] = deadlines.map(({ stepIndex, endsAtMs }) => ({
    stepIndex,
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
    startTimer(stepIndex: number, seconds: number) {
      const startMs = Date.now();
      setNowMs(startMs);
      setDeadlines([
        ...deadlines,
        { stepIndex, endsAtMs: startMs + seconds * 1000 },
      ]);
    },
    stopTimer(stepIndex: number) {
      setDeadlines(
        deadlines.filter(deadline => deadline.stepIndex !== stepIndex),
      );
    },
  };
}
