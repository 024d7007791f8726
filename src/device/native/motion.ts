import { Platform } from 'react-native';
import {
  accelerometer,
  SensorTypes,
  setUpdateIntervalForType,
  type SensorData,
} from 'react-native-sensors';
import type { MotionSample, Unsubscribe } from '../types';

const SAMPLE_INTERVAL_MS = 20;
const STANDARD_GRAVITY = 9.80665;

// The library forwards raw platform values. A phone lying face up reports
// z = -1 (g) on iOS and z = +9.81 (m/s²) on Android. Both become z = +1.
const RAW_UNITS_PER_G = Platform.OS === 'ios' ? -1 : STANDARD_GRAVITY;

function normalizeReading(reading: SensorData): MotionSample {
  return {
    x: reading.x / RAW_UNITS_PER_G,
    y: reading.y / RAW_UNITS_PER_G,
    z: reading.z / RAW_UNITS_PER_G,
    timestampMs: reading.timestamp,
  };
}

export function subscribeToMotion(
  listener: (sample: MotionSample) => void,
): Unsubscribe {
  setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
  const subscription = accelerometer.subscribe({
    next: reading => listener(normalizeReading(reading)),
    // The only error is "sensor not available", which means no samples.
    error: () => {},
  });
  return () => subscription.unsubscribe();
}
