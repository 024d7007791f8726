import type { PhraseIndex } from './phraseIndex';
import { createTokenSet } from './vocabulary';

/** The words for one food in "salt and pepper" or "oil or lard". */
export interface Segment {
  /** The word that joins this segment to the previous one, or "". */
  connector: string;
  tokens: string[];
}

const CONNECTORS = createTokenSet('or and with in');
const MAX_SHARED_TOKEN_COUNT = 3;

/** Splits `tokens` at connectors, except inside a name: "half and half". */
export function splitSegments(
  index: PhraseIndex,
  tokens: readonly string[],
): Segment[] {
  const isInPhrase = tokens.map(() => false);
  for (const { start, end } of index.findPhrases(tokens)) {
    // "Sea salt and pepper" is split, since "sea salt" has claimed "salt".
    if (!isInPhrase[start]) {
      isInPhrase.fill(true, start, end);
    }
  }
  let segment: Segment = { connector: '', tokens: [] };
  const segments = [segment];
  tokens.forEach((token, tokenIndex) => {
    if (CONNECTORS.has(token) && !isInPhrase[tokenIndex]) {
      segment = { connector: token, tokens: [] };
      segments.push(segment);
    } else {
      segment.tokens.push(token);
    }
  });
  return segments.filter(candidate => candidate.tokens.length > 0);
}

/**
 * Completes `tokens` with the ending of `otherTokens` where that makes a known
 * name: "almond" in "almond or peanut butter" is almond butter.
 */
export function completeSegment(
  index: PhraseIndex,
  tokens: string[],
  otherTokens: readonly string[],
): string[] | null {
  const maxCount = Math.min(MAX_SHARED_TOKEN_COUNT, otherTokens.length - 1);
  // An alternative with its own amount is a whole food: "or 2 tbsp lime juice".
  const isIndependent =
    /^\d/.test(otherTokens[0] ?? '') ||
    otherTokens
      .slice(-MAX_SHARED_TOKEN_COUNT)
      .includes(tokens[tokens.length - 1] ?? '');
  for (let count = maxCount; count > 0 && !isIndependent; count -= 1) {
    const completed = [...tokens, ...otherTokens.slice(-count)];
    const [phrase] = index.findPhrases(completed).slice(-1);
    if (
      phrase &&
      phrase.start < tokens.length &&
      phrase.end === completed.length
    ) {
      return completed;
    }
  }
  return null;
}
