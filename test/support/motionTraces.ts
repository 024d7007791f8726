import { createRandom, type Random } from '@domain/plans/generator/random';
import type { MotionSample } from '@/device/types';

/** Acceleration in g without gravity, in world axes. */
type Acceleration = [sideways: number, forward: number, up: number];

/** A synthetic model of one activity. */
export type Motion = (seconds: number, random: Random) => Acceleration;

interface TraceOptions {
  /** Selects the phone's orientation, the sensor noise and the timing jitter. */
  seed: number;
  durationMs: number;
  startMs?: number;
  sampleRateHz?: number;
}

const SENSOR_NOISE_G = 0.03;
const AT_REST: Acceleration = [0, 0, 0];
const FREE_FALL: Acceleration = [0, 0, -1];

function sampleGaussian(random: Random, standardDeviation: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - random()));
  return standardDeviation * radius * Math.cos(2 * Math.PI * random());
}

function sampleSine(frequencyHz: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

/** A hard contact at `seconds` = 0 that rings for about 0.15 s. */
function sampleImpact(peakG: number, seconds: number): number {
  return (
    peakG * Math.exp(-seconds / 0.05) * Math.cos(2 * Math.PI * 18 * seconds)
  );
}

function rotatePair(a: number, b: number, angle: number): [number, number] {
  return [
    a * Math.cos(angle) - b * Math.sin(angle),
    a * Math.sin(angle) + b * Math.cos(angle),
  ];
}

/** Returns a function from world axes to the axes of a randomly oriented phone. */
function createRotation(random: Random) {
  const yaw = 2 * Math.PI * random();
  const pitch = 2 * Math.PI * random();
  const roll = 2 * Math.PI * random();

  return ([x, y, z]: Acceleration) => {
    [x, y] = rotatePair(x, y, yaw);
    [y, z] = rotatePair(y, z, pitch);
    [z, x] = rotatePair(z, x, roll);
    return { x, y, z };
  };
}

export function generateTrace(
  motion: Motion,
  { seed, durationMs, startMs = 0, sampleRateHz = 50 }: TraceOptions,
): MotionSample[] {
  const random = createRandom(seed);
  const rotateToPhoneAxes = createRotation(random);
  const samples: MotionSample[] = [];

  let elapsedMs = 0;
  while (elapsedMs < durationMs) {
    const [sideways, forward, up] = motion(elapsedMs / 1000, random);
    const { x, y, z } = rotateToPhoneAxes([sideways, forward, up + 1]);
    samples.push({
      x: x + sampleGaussian(random, SENSOR_NOISE_G),
      y: y + sampleGaussian(random, SENSOR_NOISE_G),
      z: z + sampleGaussian(random, SENSOR_NOISE_G),
      timestampMs: startMs + Math.round(elapsedMs),
    });
    const jitterFactor = 0.9 + 0.2 * random();
    elapsedMs += (1000 / sampleRateHz) * jitterFactor;
  }
  return samples;
}

export function createShakeMotion(
  amplitudeG: number,
  frequencyHz: number,
  elevationDegrees = 0,
): Motion {
  const elevation = (elevationDegrees * Math.PI) / 180;
  return seconds => {
    const magnitude = amplitudeG * sampleSine(frequencyHz, seconds);
    return [
      magnitude * Math.cos(elevation),
      0,
      magnitude * Math.sin(elevation),
    ];
  };
}

/** Two steps per second, each with a heel strike. */
export const simulateWalking: Motion = seconds => [
  0.2 * sampleSine(1, seconds),
  0.5 * sampleSine(1, seconds),
  0.5 * sampleSine(2, seconds) + sampleImpact(1.2, seconds % 0.5),
];

/** Phone in hand: ground contact alternates with free fall while the arm swings. */
export const simulateRunning: Motion = seconds => {
  const stepsPerSecond = 2.8;
  const stepSeconds = seconds % (1 / stepsPerSecond);
  // A half sine with a peak of π averages 1 g over the step.
  const groundForce =
    Math.PI * Math.max(0, sampleSine(stepsPerSecond, seconds));
  const armSwing = sampleSine(stepsPerSecond / 2, seconds);
  return [
    0.4 * armSwing,
    1.2 * armSwing,
    groundForce - 1 + sampleImpact(1, stepSeconds),
  ];
};

/** Broadband vibration, and a jolt at each of four tile joints per second. */
export const simulateTrolley: Motion = (seconds, random) => [
  sampleGaussian(random, 0.4),
  sampleGaussian(random, 0.4),
  sampleGaussian(random, 0.6) + sampleImpact(2.5, seconds % 0.25),
];

/** Lowered for 0.5 s, then meets a table. */
export const simulatePuttingDown: Motion = seconds =>
  seconds < 0.5
    ? [0, 0, -0.6 * sampleSine(2, seconds)]
    : [sampleImpact(1, seconds - 0.5), 0, sampleImpact(4, seconds - 0.5)];

/** Falls 1 m, lands, bounces and lands again. */
export const simulateDrop: Motion = seconds => {
  if (seconds < 0.5) {
    return AT_REST;
  }
  if (seconds < 0.95) {
    return FREE_FALL;
  }
  if (seconds < 1.2) {
    return [
      sampleImpact(5, seconds - 0.95),
      0,
      sampleImpact(16, seconds - 0.95) - 1,
    ];
  }
  return [0, sampleImpact(3, seconds - 1.2), sampleImpact(6, seconds - 1.2)];
};
