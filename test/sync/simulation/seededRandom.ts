import { createHash } from 'node:crypto';

export function createSeededRandom(seed) {
  let drawCount = 0;

  /** Returns an integer from 0 to `limit - 1`. */
  function pickInteger(limit) {
    drawCount += 1;
    const hash = createHash('sha256').update(`${seed}:${drawCount}`).digest();
    return hash.readUInt32BE() % limit;
  }

  const pickItem = items => items[pickInteger(items.length)];
  return {
    pickInteger,
    pickItem,
    /** Returns a key of `weights`, whose values are integers. */
    pickWeighted: weights =>
      pickItem(
        Object.keys(weights).flatMap(key => Array(weights[key]).fill(key)),
      ),
  };
}
