/* eslint no-bitwise: off -- mulberry32 is defined by bitwise operations. */

// Bound once: a global lookup on every search step is slow in Jest's VM.
const { floor, imul } = Math;

/** Returns a pseudorandom number in [0, 1). */
export type Random = () => number;

/** Creates a mulberry32 generator from the low 32 bits of the integer `seed`. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  const item = items[floor(random() * items.length)];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

export function shuffleItems<Item>(
  items: readonly Item[],
  random: Random,
): Item[] {
  const shuffledItems: Item[] = [];
  // The inside-out variant of the Fisher-Yates shuffle.
  items.forEach((item, index) => {
    const swapIndex = floor(random() * (index + 1));
    shuffledItems.push(shuffledItems[swapIndex] ?? item);
    shuffledItems[swapIndex] = item;
  });
  return shuffledItems;
}
