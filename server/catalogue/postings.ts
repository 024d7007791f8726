import type { ListColumn } from './columns/listColumn';

/** An inverted index. */
export interface Postings {
  keys: readonly string[];
  /** Returns the indexes of the lists that hold `key`, ascending, once per occurrence. */
  getIndexes(key: string): Uint32Array;
}

const NO_INDEXES = new Uint32Array();

export function buildPostings({ items, offsets }: ListColumn): Postings {
  const counts = items.dictionary.map(() => 0);
  for (const code of items.codes.getArray()) {
    counts[code] = (counts[code] ?? 0) + 1;
  }
  const postingsByCode = counts.map(count => ({
    indexes: new Uint32Array(count),
    length: 0,
  }));
  for (let index = 0; index < offsets.length; index++) {
    const end = offsets.getEnd(index);
    for (let offset = offsets.getStart(index); offset < end; offset++) {
      const posting = postingsByCode[items.codes.getValue(offset)];
      if (posting) {
        posting.indexes[posting.length++] = index;
      }
    }
  }
  return {
    keys: items.dictionary,
    getIndexes: key =>
      postingsByCode[items.findCode(key) ?? -1]?.indexes ?? NO_INDEXES,
  };
}
