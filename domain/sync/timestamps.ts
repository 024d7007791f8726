import type { Timestamped } from './types';

/** Returns `nowMs`, or just after `previous`, so that an edit beats what it saw. */
export function createEditTimestamp(
  nowMs: number,
  previous: Timestamped | undefined,
): string {
  const minimumMs = previous ? Date.parse(previous.changedAt) + 1 : 0;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}
