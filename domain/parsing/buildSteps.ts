import { groupBy, listUnique } from '../collections';
import type { IngredientLine, Step } from '../recipes/types';
import { cleanText } from './cleanText';
import { readStepTimer } from './stepTimer';
import {
  COLOURS,
  createTokenSet,
  isModifier,
  tokenizeFood,
} from './vocabulary';

/** A phrase by which a step may refer to a line. A lower `rank` is closer. */
interface LineReference {
  phrase: string;
  lineIndex: number;
  rank: number;
}

type NamedLine = Pick<IngredientLine, 'name' | 'ingredientId'>;

const MAX_PHRASE_LENGTH = 3;
/** Endings that a step may omit: "the feta" for "feta cheese". */
const OPTIONAL_ENDINGS = createTokenSet(`
  cheese breast thigh leg mince chop shoulder extract essence juice zest powder
  seed pepper chilli mushroom lettuce pasta noodle squash paste sauce bread nut
  breadcrumb
`);
/** Words that are left when an ending is omitted, but name no food. */
const NON_FOOD_WORDS = createTokenSet('baking sweet mixed bell wild of the a');

function listReferences(line: NamedLine, lineIndex: number) {
  const names = [
    ...line.name.split(/ (?:or|and|with|in|&) /i, 4),
    line.ingredientId ?? '',
  ];
  return names.flatMap(name => {
    const allTokens = tokenizeFood(name);
    const foodTokens = allTokens.filter(
      token => COLOURS.has(token) || !isModifier(token),
    );
    const isOnlyName = name === line.name && foodTokens.length === 0;
    const tokens = (isOnlyName ? allTokens : foodTokens).slice(
      -MAX_PHRASE_LENGTH,
    );
    const references = tokens.map((_, start): LineReference => ({
      phrase: tokens.slice(start).join(' '),
      lineIndex,
      rank: start === 0 ? 0 : 1,
    }));
    const [ending = '', shortName] = [...tokens].reverse();
    if (
      shortName &&
      OPTIONAL_ENDINGS.has(ending) &&
      !COLOURS.has(shortName) &&
      !NON_FOOD_WORDS.has(shortName)
    ) {
      references.push({ phrase: shortName, lineIndex, rank: 2 });
    }
    return references;
  });
}

/** Takes the longest phrase first, so "peanut butter" does not name "butter". */
function findLineIndexes(
  text: string,
  referencesByPhrase: ReadonlyMap<string, LineReference[]>,
): number[] {
  const tokens = tokenizeFood(text);
  const phrases: string[] = [];
  for (let start = 0; start < tokens.length; start += 1) {
    for (let length = MAX_PHRASE_LENGTH; length > 0; length -= 1) {
      const phrase = tokens.slice(start, start + length).join(' ');
      if (referencesByPhrase.has(phrase)) {
        phrases.push(phrase);
        start += length - 1;
        break;
      }
    }
  }
  const lineIndexes = listUnique(phrases).flatMap(phrase => {
    const references = referencesByPhrase.get(phrase) ?? [];
    const bestRank = Math.min(...references.map(({ rank }) => rank));
    return references
      .filter(({ rank }) => rank === bestRank)
      .map(({ lineIndex }) => lineIndex);
  });
  return listUnique(lineIndexes).sort((left, right) => left - right);
}

/** Numbers the non-empty `stepTexts` from 1, and finds their timers and lines. */
export function buildSteps(stepTexts: string[], lines: NamedLine[]): Step[] {
  const referencesByPhrase = groupBy(
    lines.flatMap(listReferences),
    ({ phrase }) => phrase,
  );
  return stepTexts
    .map(cleanText)
    .filter(Boolean)
    .map((text, index) => ({
      order: index + 1,
      text,
      ...readStepTimer(text),
      lineIndexes: findLineIndexes(text, referencesByPhrase),
    }));
}
