import { parseDecimal } from '../text/parseDecimal';

/** A value read from the start of a string, and the trimmed remainder. */
export interface ReadResult<Value> {
  value: Value;
  rest: string;
}

const NUMBERS_BY_WORD: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  fifteen: 15,
  sixteen: 16,
  eighteen: 18,
  'twenty-five': 25,
  twenty: 20,
  thirty: 30,
  'forty-five': 45,
  forty: 40,
  fifty: 50,
  sixty: 60,
};
const DENOMINATORS_BY_WORD: Record<string, number> = {
  half: 2,
  third: 3,
  quarter: 4,
  fourth: 4,
};

export const FRACTION_SIGNS = '¼-¾⅐-⅞';

const NUMBER_WORD = new RegExp(
  `^(?:${Object.keys(NUMBERS_BY_WORD).join('|')})\\b`,
  'i',
);
const FRACTION_WORD =
  /^(?:(a|one|two|three)[ -])?(half|third|quarter|fourth)s?\b/i;
const FRACTION = new RegExp(
  `^(?:[${FRACTION_SIGNS}]|[\\d¹²³⁴-⁹]{1,2} ?[/⁄∕] ?[1-9₁-₉][\\d₀-₉]?(?!\\d)(?:(?:th|rd)s?\\b)?)`,
);
const DECIMAL =
  /^(?:[1-9]\d{0,2} 000\b|[1-9]\d{0,2},\d{3}\.\d{1,3}|\d{1,6}(?:[.,]\d{1,20})?|\.\d{1,20})(?!\d)/;
const FRACTION_JOINER = /^(?:and |[-&+] ?)/i;
const DOZEN = /^(?:an? )?dozen\b/i;

/** Returns the match of `pattern`, which must be anchored with `^`. */
export function readPattern(
  text: string,
  pattern: RegExp,
): ReadResult<string> | null {
  const value = pattern.exec(text)?.[0];
  return value ? { value, rest: text.slice(value.length).trim() } : null;
}

function readFraction(text: string): ReadResult<number> | null {
  const fraction = readPattern(text, FRACTION);
  if (fraction) {
    // NFKD turns "¾" and "³⁄₄" into plain digits around a fraction slash.
    const [numerator = 0, denominator = 1] = fraction.value
      .normalize('NFKD')
      .split(/[/⁄∕]/)
      .map(digits => parseInt(digits, 10));
    return { value: numerator / denominator, rest: fraction.rest };
  }
  const words = FRACTION_WORD.exec(text);
  if (!words) {
    return null;
  }
  const [matchedText, numeratorWord = '', denominatorWord = ''] = words;
  return {
    value:
      (NUMBERS_BY_WORD[numeratorWord.toLowerCase()] ?? 1) /
      (DENOMINATORS_BY_WORD[denominatorWord.toLowerCase()] ?? 1),
    rest: text.slice(matchedText.length).trim(),
  };
}

function readPlainNumber(text: string): ReadResult<number> | null {
  const number = readPattern(text, DECIMAL) ?? readPattern(text, NUMBER_WORD);
  if (!number) {
    return null;
  }
  const value =
    NUMBERS_BY_WORD[number.value.toLowerCase()] ?? parseDecimal(number.value);
  return value === null ? null : { value, rest: number.rest };
}

function readMixedNumber(text: string): ReadResult<number> | null {
  const whole = readPlainNumber(text);
  if (!whole || !Number.isInteger(whole.value)) {
    return whole;
  }
  const fraction = readFraction(whole.rest.replace(FRACTION_JOINER, ''));
  // "2 half chickens" is a count; "2 and a half chickens" is a mixed number.
  return fraction && fraction.value < 1 && !FRACTION_WORD.test(whole.rest)
    ? { value: whole.value + fraction.value, rest: fraction.rest }
    : whole;
}

/** Reads "2", "1,5", "1 1/2", "2¼", "one and a half" or "half a dozen". */
export function readNumber(text: string): ReadResult<number> | null {
  // Pages lose the space in "1 1/2", and no cook means eleven halves.
  const spacedText = text.replace(/^([1-9])(1\/[234]|2\/3|3\/4)\b/, '$1 $2');
  const number = readFraction(spacedText) ?? readMixedNumber(spacedText);
  const dozen = readPattern(number?.rest ?? text, DOZEN);
  return dozen
    ? { value: (number?.value ?? 1) * 12, rest: dozen.rest }
    : number;
}
