import { DESCRIPTORS, tokenizeFood } from './vocabulary';

const NOTE_PUNCTUATION =
  /,(?!\d)|;|:(?!\d)| [-–—] |—| \+ (?=more|extra|[\d¼-¾])/;
const NOTE_PHRASE =
  / (?=(?:or |and )?(?:to (?:your|taste|serve|garnish|decorate|finish|top|cover|coat|dust|drizzle|sprinkle|grease|fry|make|thin)|(?:as|if) (?:needed|required|desired|necessary|preferred|using|you)|for|plus|such as|like|preferably|ideally|optional|divided|about|approx|at room|room temp\w*|of (?:your )?choice|from|see|on (?:top|the (?:vine|side|bone))|made (?:with|from)|(?:packed|tied) in|(?:I|we) (?:used?|like|prefer)|(?:cut|torn|broken|sliced|chopped) (?:in|into)|(?:mixed|dissolved|soaked|beaten|whisked) (?:in|with)|or (?:more|less|so))\b)/;
const NOTE_START = new RegExp(
  `${NOTE_PUNCTUATION.source}|${NOTE_PHRASE.source}`,
  'gi',
);
const TRAILING_PREPARATION =
  /(?: (?:very|\w{3,8}ly|and|chopped|diced|minced|sliced|grated|crushed|peeled|halved|quartered|cubed|shredded|melted|softened|beaten|drained|rinsed|trimmed|juiced|zested)){1,5}(?<=ed|en)$/i;
const EDGE_PUNCTUATION = /^[-–—,;:.*/ ]{1,10}|[-–—,;:.*/ ]{1,10}$/g;

function trimPunctuation(text: string): string {
  return text.replace(/ {2,}/g, ' ').replace(EDGE_PUNCTUATION, '');
}

export function joinNotes(notes: readonly string[]): string {
  return notes.map(trimPunctuation).filter(Boolean).join(', ');
}

/** Separates bracketed text, however nested or unbalanced, from the rest. */
function extractBrackets(text: string) {
  const bracketed: string[] = [];
  let outside = '';
  let depth = 0;
  for (const part of text.split(/([()[\]])/)) {
    if (part === '(' || part === '[') {
      depth += 1;
    } else if (part === ')' || part === ']') {
      depth = Math.max(0, depth - 1);
    } else if (depth === 0) {
      outside += part;
    } else {
      bracketed.push(part);
    }
  }
  return { outside: trimPunctuation(outside), bracketed };
}

function hasFoodWord(text: string): boolean {
  return tokenizeFood(text).some(token => !DESCRIPTORS.has(token));
}

function findNoteIndex(text: string): number {
  let clauseIndex = 0;
  for (const { index } of text.matchAll(NOTE_START)) {
    // The comma in "boneless, skinless chicken" starts no note.
    if (hasFoodWord(text.slice(clauseIndex, index))) {
      return index;
    }
    clauseIndex = index;
  }
  return text.length;
}

/** Splits "onion (red), finely chopped" into the food and the remarks on it. */
export function splitNote(text: string): { name: string; note: string } {
  const { outside, bracketed } = extractBrackets(text);
  const foodText = outside || joinNotes(bracketed.splice(0));
  const noteIndex = findNoteIndex(foodText);
  const food = trimPunctuation(foodText.slice(0, noteIndex));
  const unpreparedFood = food.replace(TRAILING_PREPARATION, '');
  const name = hasFoodWord(unpreparedFood) ? unpreparedFood : food;
  return {
    name,
    note: joinNotes([
      food.slice(name.length),
      ...bracketed,
      foodText.slice(noteIndex),
    ]),
  };
}
