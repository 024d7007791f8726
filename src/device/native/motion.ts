import { AppState, Platform, type AppStateStatus } from 'react-native';
import {
  accelerometer,
  SensorTypes,
  setUpdateIntervalForType,
  type SensorData,
} from 'react-native-sensors';
import type { MotionSample, Unsubscribe } from '../types';

type MotionListener = (sample: MotionSample) => void;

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

function startAccelerometer(listener: MotionListener): Unsubscribe {
  setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
  const subscription = accelerometer.subscribe({
    next: reading => listener(normalizeReading(reading)),
    // The only error is "sensor not available", which means no samples.
    error: () => {},
  });
  return () => subscription.unsubscribe();
}

/** Runs the accelerometer only while the app is in the foreground. */
export function subscribeToMotion(listener: MotionListener): Unsubscribe {
  let stopAccelerometer: Unsubscribe | undefined;

  function handleAppState(status: AppStateStatus) {
    stopAccelerometer?.();
    stopAccelerometer =
      status === 'active' ? startAccelerometer(listener) : undefined;
  }

  handleAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleAppState);

  return () => {
    subscription.remove();
    stopAccelerometer?.();
  };
}
