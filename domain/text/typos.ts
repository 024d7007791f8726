import { distance } from 'fastest-levenshtein';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Levenshtein distance, with two exchanged letters counted as one edit. */
function countEdits(typed: string, word: string): number {
  const editCount = distance(typed, word);
  return editCount === 2 && sortLetters(typed) === sortLetters(word)
    ? 1
    : editCount;
}

/** Lists the words of `vocabulary` that `typed` most likely misspells. */
export function findCorrections(
  typed: string,
  vocabulary: readonly string[],
): string[] {
  if (typed.length < MIN_CORRECTED_LENGTH) {
    return [];
  }
  const maxEdits = typed.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const candidates = vocabulary
    .filter(word => Math.abs(word.length - typed.length) <= maxEdits)
    .map(word => ({ word, editCount: countEdits(typed, word) }))
    .filter(({ editCount }) => editCount <= maxEdits);
  const minEdits = Math.min(...candidates.map(({ editCount }) => editCount));
  return candidates
    .filter(({ editCount }) => editCount === minEdits)
    .map(({ word }) => word);
}
