import { foldText } from '../text/foldText';
import { cleanText, stripBullet } from './cleanText';
import { readNumber } from './readNumber';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const MAX_HEADING_LENGTH = 60;
/** A shorter line ended because its writer ended it, not at a page margin. */
const MIN_WRAPPED_LENGTH = 40;
const SECTION_TITLE =
  /^(?:ingredients?(?: list)?|(?:what )?you(?:ll| will)? need|method|instructions?|directions?|preparation|procedure|steps?|to (?:serve|garnish|finish|assemble|decorate)|(?:serves|makes|servings) \d+(?: \w+){0,2}|\d+ (?:serving|portion)(?: ?s)?|1x ?2x ?3x)$/;
const COMPONENT_TITLE =
  /^(?:(?:dry|wet|main|other|optional) ingredients|(?:optional )?(?:sauce|dressing|topping|filling|dough|batter|crust|base|marinade|glaze|garnish|seasoning|side|assembly)(?:e?s)?)$/;
const GROUP_TITLE =
  /^(?:for (?:the(?: [^\d\s:,.]+){1,4}|[a-z]+)|ingredients (?:for |\().*)$/i;
const DECORATED_TITLE =
  /^(?:#{1,6} .*|(\*\*|__|==|--)[^\d]*\1:?|\[[^\d\]]{2,}\])$/;
const UPPER_CASE_TITLE = /^[A-Z][A-Z &'’-]{4,40}$/;
const INGREDIENT_NUMBER = /^\(?\d{1,2}(?:\) ?|\. |\.(?=[a-z]))/i;
const STEP_NUMBER =
  /^(?:step ?\d{1,2}\b(?: of \d{1,2})? ?[-–—.:)]?|\(?\d{1,2}(?:\ufe0f?\u20e3|\.?\)|[.:](?!\d)| ?[-–—] (?!\d)|$)) ?/i;
const INLINE_STEP_START = /(?<=[.!?]) ?(?=(?:[Ss]tep )?\d{1,2}[.):] ?[A-Z])/;
const SENTENCE_END = /[.!?:][)"”]?$/;

function splitLines(text: string): string[] {
  return text.split(LINE_BREAK).map(cleanText);
}

function stripDecoration(line: string): string {
  // Word pastes its second-level bullet as the letter "o".
  return stripBullet(line.replace(/\*\*|__/g, '')).replace(/^o /, '');
}

function isTitle(line: string): boolean {
  return (
    line.length <= MAX_HEADING_LENGTH &&
    (DECORATED_TITLE.test(line) || SECTION_TITLE.test(foldText(line)))
  );
}

/** True for "Ingredients", "For the sauce", "Topping:" and "## Dough". */
export function isIngredientHeading(line: string): boolean {
  const text = stripDecoration(line);
  const isLabel = text.endsWith(':') || GROUP_TITLE.test(text);
  return (
    isTitle(line) ||
    COMPONENT_TITLE.test(foldText(line)) ||
    (isLabel && text.length <= MAX_HEADING_LENGTH && !readNumber(text))
  );
}

function isStepHeading(line: string): boolean {
  const text = stripDecoration(line);
  const isLabel = text.endsWith(':') || GROUP_TITLE.test(text);
  return (
    !STEP_NUMBER.test(text) &&
    (isTitle(line) || (isLabel && text.split(' ').length <= 5))
  );
}

/** Splits `text` into lines, with each heading replaced by an empty line. */
function blankHeadings(
  text: string,
  isHeading: (line: string) => boolean,
): string[] {
  const hasLowerCase = /[a-z]/.test(text);
  return splitLines(text).map((line, index, lines) => {
    // Capitals mark a heading only where they open a group: "MSG" is a food.
    const isUpperCaseTitle =
      hasLowerCase &&
      UPPER_CASE_TITLE.test(line) &&
      index < lines.length - 1 &&
      !lines[index - 1];
    return isHeading(line) || isUpperCaseTitle || foldText(line) === ''
      ? ''
      : line;
  });
}

/** Returns one string per ingredient, without bullets, numbering or headings. */
export function splitIngredientBlock(text: string): string[] {
  return blankHeadings(text, isIngredientHeading)
    .map(line => stripDecoration(line).replace(INGREDIENT_NUMBER, '').trim())
    .filter(Boolean);
}

/** Splits "1. Chop. 2. Fry." that was pasted as one line. */
function splitInlineSteps(line: string): string[] {
  return STEP_NUMBER.test(line) ? line.split(INLINE_STEP_START) : [line];
}

/** Returns one string per step, and rejoins steps that wrap over lines. */
export function splitStepBlock(text: string): string[] {
  const steps: string[][] = [];
  let previousText = '';
  let isInMarkedStep = false;
  for (const line of blankHeadings(text, isStepHeading).flatMap(
    splitInlineSteps,
  )) {
    const stepText = stripDecoration(line).replace(STEP_NUMBER, '').trim();
    const hasMarker =
      !line.replace(/\*\*|__/g, '').startsWith(stepText) ||
      (line !== '' && stepText === '');
    const isWrapped =
      previousText.length >= MIN_WRAPPED_LENGTH &&
      !SENTENCE_END.test(previousText) &&
      /^[a-z\d(]/.test(stepText);
    const currentStep = steps[steps.length - 1];
    if (
      currentStep &&
      line !== '' &&
      !hasMarker &&
      (isInMarkedStep || isWrapped)
    ) {
      currentStep.push(stepText);
    } else {
      steps.push([stepText]);
      isInMarkedStep = hasMarker;
    }
    previousText = stepText;
  }
  return steps.map(parts => parts.join(' ').trim()).filter(Boolean);
}
