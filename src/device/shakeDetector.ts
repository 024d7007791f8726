import type { MotionSample } from './types';

interface Vector {
  x: number;
  y: number;
  z: number;
}

/** One movement of the hand, in one direction. */
interface Stroke {
  /** The largest acceleration seen during the stroke, in g. */
  peak: Vector;
  startMs: number;
  /** Position in an unbroken series of alternating strokes, from 1. */
  ordinal: number;
}

const SHAKE_DEBOUNCE_MS = 5000;

// Above 1 g, because free fall (a drop, a running stride) reads as 1 g.
const STROKE_THRESHOLD_G = 1.2;
const STROKES_PER_SHAKE = 5;
// A faster reversal is vibration or the ringing of an impact, not a hand.
const MIN_STROKE_DURATION_MS = 50;
// A runner's arm takes about 350 ms per swing.
const MAX_STROKE_DURATION_MS = 280;
const GRAVITY_TIME_CONSTANT_MS = 500;
const VIBRATION_TIME_CONSTANT_MS = 25;

function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function getMagnitude(vector: Vector): number {
  return Math.hypot(vector.x, vector.y, vector.z);
}

function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

/** Timestamps follow the wall clock. A step backwards counts as a long pause. */
function getElapsedMs(fromMs: number, toMs: number): number {
  return toMs >= fromMs ? toMs - fromMs : Infinity;
}

function createLowPassFilter(timeConstantMs: number) {
  let output: MotionSample | undefined;

  return (sample: MotionSample): Vector => {
    const previous = output ?? sample;
    const elapsedMs = getElapsedMs(previous.timestampMs, sample.timestampMs);
    const weight = 1 - Math.exp(-elapsedMs / timeConstantMs);
    output = {
      x: previous.x + weight * (sample.x - previous.x),
      y: previous.y + weight * (sample.y - previous.y),
      z: previous.z + weight * (sample.z - previous.z),
      timestampMs: sample.timestampMs,
    };
    return output;
  };
}

/** Returns the stroke in progress after `acceleration`, which excludes gravity. */
function advanceStroke(
  stroke: Stroke | null,
  acceleration: Vector,
  nowMs: number,
): Stroke | null {
  if (!stroke || getElapsedMs(stroke.startMs, nowMs) > MAX_STROKE_DURATION_MS) {
    return getMagnitude(acceleration) > STROKE_THRESHOLD_G
      ? { peak: acceleration, startMs: nowMs, ordinal: 1 }
      : null;
  }

  const peakMagnitude = getMagnitude(stroke.peak);
  const projection = getDotProduct(acceleration, stroke.peak) / peakMagnitude;
  if (projection < -STROKE_THRESHOLD_G) {
    const isVibration = nowMs - stroke.startMs < MIN_STROKE_DURATION_MS;
    const ordinal = isVibration ? 1 : stroke.ordinal + 1;
    return { peak: acceleration, startMs: nowMs, ordinal };
  }
  return projection > peakMagnitude
    ? { ...stroke, peak: acceleration }
    : stroke;
}

/**
 * Returns a function that takes samples in order and returns true for the one
 * that completes a shake: a quick series of strong strokes in opposite
 * directions. It returns true at most once per SHAKE_DEBOUNCE_MS.
 */
export function createShakeDetector(): (sample: MotionSample) => boolean {
  const estimateGravity = createLowPassFilter(GRAVITY_TIME_CONSTANT_MS);
  const removeVibration = createLowPassFilter(VIBRATION_TIME_CONSTANT_MS);
  let stroke: Stroke | null = null;
  let lastShakeMs = -Infinity;

  return sample => {
    const nowMs = sample.timestampMs;
    const acceleration = subtractVectors(
      removeVibration(sample),
      estimateGravity(sample),
    );
    stroke = advanceStroke(stroke, acceleration, nowMs);

    const isShaking = stroke !== null && stroke.ordinal >= STROKES_PER_SHAKE;
    if (!isShaking || getElapsedMs(lastShakeMs, nowMs) < SHAKE_DEBOUNCE_MS) {
      return false;
    }
    lastShakeMs = nowMs;
    return true;
  };
}
