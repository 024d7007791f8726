import { foldText } from './foldText';
import { singularizeWord } from './tokenize';

/** True when every word of `query` starts a word of `text`. */
export function matchesQuery(text: string, query: string): boolean {
  const words = foldText(text).split(' ');
  return foldText(query)
    .split(' ')
    .every(typed =>
      words.some(
        word =>
          word.startsWith(typed) ||
          singularizeWord(word) === singularizeWord(typed),
      ),
    );
}
