import { groupBy } from '../collections';
import { listGlossaryEntries } from './glossary/entries';
import type { Phrase, PhraseIndex } from './phraseIndex';
import { QUALIFIERS } from './qualifiers';
import { createTokenSet, tokenizeFood } from './vocabulary';

/** The tokens from `start` up to `end` that name a food which contains `ids`. */
interface GlossaryTerm {
  ids: readonly string[];
  start: number;
  end: number;
}

interface Spelling {
  tokens: readonly string[];
  ids: readonly string[];
}

type SpellingsByFirstToken = ReadonlyMap<string, readonly Spelling[]>;

/** A term before one of these nouns names no food: "pizza stone". */
const EQUIPMENT_NOUNS = createTokenSet(
  'skewer stone pan tin mat mould mold cutter press iron maker',
);

let cachedSpellings: SpellingsByFirstToken | undefined;

function indexSpellings(): SpellingsByFirstToken {
  const spellings = listGlossaryEntries().flatMap(({ term, ids }) => {
    const tokens = term.split(' ').flatMap(tokenizeFood);
    // "KitKat" finds "kit kat", but "and a" must not find "anda".
    return tokens.length === 1
      ? [{ tokens, ids }]
      : [
          { tokens, ids },
          { tokens: [tokens.join('')], ids },
        ];
  });
  return groupBy(spellings, ({ tokens }) => tokens[0] ?? '');
}

/** Builds the index on first use, which keeps it out of the app's start. */
function listSpellings(firstToken: string): readonly Spelling[] {
  cachedSpellings ??= indexSpellings();
  return cachedSpellings.get(firstToken) ?? [];
}

function findLongestTerm(
  tokens: readonly string[],
  start: number,
): GlossaryTerm | undefined {
  const [longest] = listSpellings(tokens[start] ?? '')
    .filter(spelling =>
      spelling.tokens.every(
        (token, offset) => token === tokens[start + offset],
      ),
    )
    .sort((left, right) => right.tokens.length - left.tokens.length);
  return (
    longest && { ids: longest.ids, start, end: start + longest.tokens.length }
  );
}

/** True for a term that can also describe another food: "sushi" in "sushi nori". */
function isQualifier(tokens: readonly string[], { start, end }: GlossaryTerm) {
  return QUALIFIERS.has(tokens.slice(start, end).join(' '));
}

/** Finds the terms in the name of one food. A name in the table takes precedence. */
export function findGlossaryTerms(
  index: PhraseIndex,
  tokens: readonly string[],
): GlossaryTerm[] {
  const terms: GlossaryTerm[] = [];
  let coveredEnd = 0;
  for (let start = 0; start < tokens.length; start += 1) {
    const term = findLongestTerm(tokens, start);
    if (term && term.end > coveredEnd) {
      terms.push(term);
      coveredEnd = term.end;
    }
  }
  const isOverridden = (term: GlossaryTerm) =>
    index
      .findPhrases(tokens)
      .filter(phrase => phrase.end >= term.end)
      .some(phrase => phrase.start <= term.start || isQualifier(tokens, term));
  return terms.filter(
    term => !EQUIPMENT_NOUNS.has(tokens[term.end] ?? '') && !isOverridden(term),
  );
}

function listTermPhrases(index: PhraseIndex, terms: GlossaryTerm[]): Phrase[] {
  return terms.flatMap(({ ids, start, end }) =>
    ids
      .flatMap(id => index.table.get(id) ?? [])
      .map(ingredient => ({ ingredient, start, end })),
  );
}

/** Finds the fish, wheat and egg of "chikuwa". */
export function findGlossaryPhrases(
  index: PhraseIndex,
  tokens: readonly string[],
): Phrase[] {
  return listTermPhrases(index, findGlossaryTerms(index, tokens));
}

/** Finds unambiguous terms up to "for", after which a term names the dish being made. */
export function findFreeTextPhrases(
  index: PhraseIndex,
  clause: readonly string[],
): Phrase[] {
  const purposeIndex = clause.findIndex(
    (token, tokenIndex) =>
      token === 'for' && clause[tokenIndex + 1] !== 'example',
  );
  const tokens = purposeIndex === -1 ? clause : clause.slice(0, purposeIndex);
  return listTermPhrases(
    index,
    findGlossaryTerms(index, tokens).filter(term => !isQualifier(tokens, term)),
  );
}
