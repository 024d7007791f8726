/** An inverted index. */
export interface Postings {
  keys: string[];
  /** Returns the indexes of the items that have `key`, each once. */
  getIndexes(key: string): Uint32Array;
}

const NO_INDEXES = new Uint32Array();

export function buildPostings<Item>(
  items: readonly Item[],
  listKeys: (item: Item) => readonly string[],
): Postings {
  const indexesByKey = new Map<string, number[]>();
  for (const [index, item] of items.entries()) {
    for (const key of listKeys(item)) {
      const indexes = indexesByKey.get(key);
      if (!indexes) {
        indexesByKey.set(key, [index]);
      } else if (indexes.at(-1) !== index) {
        indexes.push(index);
      }
    }
  }
  const compactIndexes = new Map(
    [...indexesByKey].map(([key, indexes]) => [key, new Uint32Array(indexes)]),
  );
  return {
    keys: [...compactIndexes.keys()],
    getIndexes: key => compactIndexes.get(key) ?? NO_INDEXES,
  };
}
