import { readNumber, readPattern, type ReadResult } from './readNumber';

export interface Duration {
  /** The lower end of a range, when the cook should first check. */
  seconds: number;
  /** The offset of the duration in the text. */
  index: number;
}

const SECONDS_BY_INITIAL: Record<string, number> = { h: 3600, m: 60, s: 1 };
const MAX_DURATION_LENGTH = 60;
const WORD = /[^\s(~,;:]+/g;
const TIME_UNIT =
  /^(?:[-–] ?|(?:more|additional|extra|further|full|(?:of )?an?) )?(hours?|hrs?|h|minutes?|mins?|m|seconds?|secs?)(?![a-zà-ž])/i;
const RANGE_SEPARATOR = /^(?:-?(?:to|or|and)[ -]|[-‐‑–—~])/i;

function readTimeUnit(text: string): ReadResult<number> | null {
  const [matchedText = '', word = ''] = TIME_UNIT.exec(text) ?? [];
  const seconds = SECONDS_BY_INITIAL[word.charAt(0).toLowerCase()];
  return seconds
    ? { value: seconds, rest: text.slice(matchedText.length).trim() }
    : null;
}

/** Reads one number or range with its unit: "5-7 minutes", "an hour". */
function readTerm(text: string) {
  // "A second" is left out: it is usually an ordinal, as in "a second bowl".
  const number = readNumber(text.replace(/^an? (?=hour|minute)/i, '1 '));
  if (!number) {
    return null;
  }
  const separator = readPattern(number.rest, RANGE_SEPARATOR);
  const upperBound = separator && readNumber(separator.rest);
  const unit = readTimeUnit((upperBound ?? number).rest);
  // In "at gas mark 6 - 5 minutes" the first number starts no range.
  const count = Math.min(number.value, upperBound?.value ?? Infinity);
  return (
    unit && {
      seconds: count * unit.value,
      unitSeconds: unit.value,
      rest: unit.rest,
    }
  );
}

/** Reads a term and its smaller part: "1 hour 15 min", "an hour and a half". */
function readDuration(text: string): ReadResult<number> | null {
  const term = readTerm(text);
  if (!term) {
    return null;
  }
  const half = readPattern(term.rest, /^and a half\b/i);
  if (half) {
    return { value: term.seconds + term.unitSeconds / 2, rest: half.rest };
  }
  const next = readTerm(term.rest.replace(/^(?:and|,) /i, ''));
  return next && next.unitSeconds < term.unitSeconds
    ? { value: term.seconds + next.seconds, rest: next.rest }
    : { value: term.seconds, rest: term.rest };
}

/** Returns the durations that `text` states in hours, minutes or seconds. */
export function findDurations(text: string): Duration[] {
  const durations: Duration[] = [];
  let endIndex = 0;
  for (const { index } of text.matchAll(WORD)) {
    const excerpt = text.slice(index, index + MAX_DURATION_LENGTH).trim();
    const duration = index >= endIndex ? readDuration(excerpt) : null;
    if (duration) {
      durations.push({ seconds: Math.round(duration.value), index });
      endIndex = index + excerpt.length - duration.rest.length;
    }
  }
  return durations;
}
