import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { createShakeDetector } from '@/device/shakeDetector';
import { isTimerRunningAtom } from '@/store/atoms/overlays';
import { useIsForeground } from './useIsForeground';
import { useOpenSupport } from './useOpenSupport';
import { useRuntime } from './useRuntime';

export function useShakeForSupport(): void {
  const { device } = useRuntime();
  const openSupport = useOpenSupport();
  const isForeground = useIsForeground();
  const isTimerRunning = useAtomValue(isTimerRunningAtom);
  const [detectShake] = useState(createShakeDetector);

  useEffect(() => {
    if (isForeground && !isTimerRunning) {
      return device.subscribeToMotion(sample => {
        if (detectShake(sample)) {
          void openSupport();
        }
      });
    }
  }, [device, detectShake, isForeground, isTimerRunning, openSupport]);
}
