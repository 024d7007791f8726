import { distance } from 'fastest-levenshtein';
import { listUnique } from '../collections';
import { buildSteps } from '../parsing/buildSteps';
import { findDurations } from '../parsing/durations';
import { parseIngredientLine } from '../parsing/parseLine';
import type { RecipeDraft } from '../recipes/schemas';

type DraftStep = RecipeDraft['steps'][number];

interface SavedText {
  steps: DraftStep[];
  lines: string[];
}

/** For each of `texts`, the index of the saved text that it equals or rewords, or -1. */
function findOrigins(texts: string[], savedTexts: string[]): number[] {
  return texts.map((text, index) => {
    if (savedTexts.includes(text)) {
      // Two lines may be equal, such as salt for the rice and salt for the sauce.
      return savedTexts[index] === text ? index : savedTexts.indexOf(text);
    }
    const distances = savedTexts.map(saved =>
      texts.includes(saved) ? Infinity : distance(text, saved),
    );
    const minDistance = Math.min(...distances);
    return minDistance <= text.length / 2 ? distances.indexOf(minDistance) : -1;
  });
}

function hasSameDurations(text: string, savedText: string): boolean {
  const [durations, savedDurations] = [text, savedText].map(stepText =>
    findDurations(stepText)
      .map(({ seconds }) => seconds)
      .join(),
  );
  return durations !== '' && durations === savedDurations;
}

/** Adds to `indexes` what `after` gained over `before`, and removes what it lost. */
function applyDifference(
  indexes: number[],
  before: number[],
  after: number[],
): number[] {
  const keptIndexes = indexes.filter(
    index => after.includes(index) || !before.includes(index),
  );
  const gainedIndexes = after.filter(index => !before.includes(index));
  return listUnique([...keptIndexes, ...gainedIndexes]);
}

function parseSteps(stepTexts: string[], lineTexts: string[]) {
  const lines = lineTexts.map(text => ({
    name: parseIngredientLine(text).name,
    ingredientId: null,
  }));
  return buildSteps(stepTexts, lines);
}

/**
 * A saved step's timer and lines may be more exact than the parser's. They are
 * kept, and change only where the parser reads the new text differently from the old.
 */
export function reviseSteps(
  stepTexts: string[],
  lines: string[],
  saved: SavedText,
): DraftStep[] {
  const savedStepTexts = saved.steps.map(({ text }) => text);
  const stepOrigins = findOrigins(stepTexts, savedStepTexts);
  const lineOrigins = findOrigins(lines, saved.lines);
  const parsedBefore = parseSteps(savedStepTexts, saved.lines);
  const parsedAfter = parseSteps(stepTexts, lines);

  return stepTexts.map((text, stepIndex) => {
    const origin = stepOrigins[stepIndex] ?? -1;
    const savedStep = saved.steps[origin];
    const before = parsedBefore[origin];
    const after = parsedAfter[stepIndex];
    if (!savedStep || !before || !after) {
      return { text };
    }
    const { timerSeconds, timerLabel, lineIndexes: savedIndexes } = savedStep;
    const keepsTimer =
      text === savedStep.text || hasSameDurations(text, savedStep.text);
    const toCurrentIndexes = (indexes: number[]) =>
      indexes
        .map(index => lineOrigins.indexOf(index))
        .filter(index => index >= 0);
    const lineIndexes =
      savedIndexes &&
      applyDifference(
        toCurrentIndexes(savedIndexes),
        toCurrentIndexes(before.lineIndexes),
        after.lineIndexes,
      );
    return {
      text,
      lineIndexes,
      ...(keepsTimer && { timerSeconds, timerLabel }),
    };
  });
}
