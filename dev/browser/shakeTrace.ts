import type { MotionSample } from '@/device/types';

const SAMPLE_INTERVAL_MS = 20;
const SAMPLE_COUNT = 40;
const FREQUENCY_HZ = 5;
const AMPLITUDE_G = 3;

/** An upright phone shaken from side to side for 0.8 s, starting at `startMs`. */
export function generateShakeTrace(startMs: number): MotionSample[] {
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const elapsedMs = index * SAMPLE_INTERVAL_MS;
    const phase = 2 * Math.PI * FREQUENCY_HZ * (elapsedMs / 1000);
    return {
      x: AMPLITUDE_G * Math.sin(phase),
      y: 1,
      z: 0,
      timestampMs: startMs + elapsedMs,
    };
  });
}
