import { createShakeDetector } from '@/device/shakeDetector';
import type { MotionSample } from '@/device/types';
import { generateShakeTrace } from '../../dev/browser/shakeTrace';
import {
  createShakeMotion,
  generateTrace,
  simulateDrop,
  simulatePuttingDown,
  simulateRunning,
  simulateTrolley,
  simulateWalking,
  type Motion,
} from '../support/motionTraces';

const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);
const typicalShake = createShakeMotion(2.5, 4);

function getShakeTimestamps(trace: MotionSample[]): number[] {
  const detectShake = createShakeDetector();
  return trace
    .filter(sample => detectShake(sample))
    .map(sample => sample.timestampMs);
}

/** The seeds whose trace of `motion` is detected as a shake. */
function getDetectedSeeds(
  motion: Motion,
  options: { durationMs: number; sampleRateHz?: number },
): number[] {
  return SEEDS.filter(seed => {
    const trace = generateTrace(motion, { seed, ...options });
    return getShakeTimestamps(trace).length > 0;
  });
}

describe('a deliberate shake', () => {
  it.each([
    [1.8, 3],
    [2, 4],
    [2.5, 6],
    [3, 2.5],
    [4, 5],
    [6, 7],
  ])('is detected at %d g and %d Hz', (amplitudeG, frequencyHz) => {
    const shake = createShakeMotion(amplitudeG, frequencyHz);

    expect(getDetectedSeeds(shake, { durationMs: 1200 })).toEqual(SEEDS);
  });

  it.each([0, 45, 90])(
    'is detected at %d° from horizontal',
    elevationDegrees => {
      const shake = createShakeMotion(2.5, 4, elevationDegrees);

      expect(getDetectedSeeds(shake, { durationMs: 1200 })).toEqual(SEEDS);
    },
  );

  it.each([25, 40, 100])(
    'is detected at %d samples per second',
    sampleRateHz => {
      const options = { durationMs: 1200, sampleRateHz };

      expect(getDetectedSeeds(typicalShake, options)).toEqual(SEEDS);
    },
  );

  it('is detected directly after walking', () => {
    const walkThenShake: Motion = (seconds, random) =>
      seconds < 5
        ? simulateWalking(seconds, random)
        : typicalShake(seconds, random);

    expect(getDetectedSeeds(walkThenShake, { durationMs: 6200 })).toEqual(
      SEEDS,
    );
  });

  it('is detected in the trace of the browser Shake button', () => {
    expect(getShakeTimestamps(generateShakeTrace(0))).toHaveLength(1);
  });
});

describe('other motion', () => {
  it.each([
    ['walking', simulateWalking, 5000],
    ['running', simulateRunning, 5000],
    ['a rattling trolley', simulateTrolley, 20_000],
    ['putting the phone down', simulatePuttingDown, 2000],
    ['a drop', simulateDrop, 2000],
    ['a weak oscillation', createShakeMotion(1, 4), 2000],
    ['a slow oscillation', createShakeMotion(2, 1.2), 5000],
  ])('is ignored for %s', (_name, motion, durationMs) => {
    expect(getDetectedSeeds(motion, { durationMs })).toEqual([]);
  });

  it('is ignored for a single back-and-forth movement', () => {
    expect(getDetectedSeeds(typicalShake, { durationMs: 250 })).toEqual([]);
  });
});

describe('the debounce', () => {
  function generateShakesAt(...startTimesMs: number[]): MotionSample[] {
    return startTimesMs.flatMap(startMs =>
      generateTrace(typicalShake, { seed: 1, durationMs: 1000, startMs }),
    );
  }

  it('ignores a second shake within 5 s', () => {
    expect(getShakeTimestamps(generateShakesAt(0, 4500))).toHaveLength(1);
  });

  it('accepts a second shake after 5 s', () => {
    expect(getShakeTimestamps(generateShakesAt(0, 5100))).toHaveLength(2);
  });

  it('reports continuous shaking once per 5 s', () => {
    const trace = generateTrace(typicalShake, { seed: 1, durationMs: 15_000 });

    expect(getShakeTimestamps(trace)).toHaveLength(3);
  });

  it('accepts a shake after the clock is set back', () => {
    expect(getShakeTimestamps(generateShakesAt(3_600_000, 0))).toHaveLength(2);
  });
});
