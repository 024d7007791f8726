import type { Step } from '../recipes/types';
import { foldText } from '../text/foldText';
import { findDurations } from './durations';

type StepTimer = Pick<Step, 'timerSeconds' | 'timerLabel'>;

const MIN_TIMER_SECONDS = 10;
const MAX_TIMER_SECONDS = 12 * 3600;
const CONTEXT_LENGTH = 200;
/** Words that make a duration an interval or a storage time. */
const NON_TIMER_CONTEXT =
  /\b(?:every|last|final|within)$|\b(?:stored?|keeps|will keep|leftovers)\b/;

const TIMER_LABELS = [
  'Bake',
  'Beat',
  'Blanch',
  'Blend',
  'Boil',
  'Braise',
  'Broil',
  'Chill',
  'Cook',
  'Cool',
  'Freeze',
  'Fry',
  'Griddle',
  'Grill',
  'Infuse',
  'Knead',
  'Marinate',
  'Microwave',
  'Poach',
  'Press',
  'Proof',
  'Prove',
  'Refrigerate',
  'Rest',
  'Rise',
  'Roast',
  'Sauté',
  'Sear',
  'Simmer',
  'Soak',
  'Soften',
  'Stand',
  'Steam',
  'Steep',
  'Sweat',
  'Toast',
  'Whip',
  'Whisk',
];
const LABELS_BY_VERB = new Map(
  TIMER_LABELS.map(label => [foldText(label), label]),
);

/** Returns the folded words of the sentence that `text` has reached at `index`. */
function getSentenceBefore(text: string, index: number): string {
  const context = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  return foldText(context.split(/[.!?] (?=[A-Z])/).pop() ?? '');
}

/** Reads the longest wait in a step, labelled with its cooking verb. */
export function readStepTimer(text: string): StepTimer {
  const longest = findDurations(text)
    .filter(
      ({ seconds }) =>
        seconds >= MIN_TIMER_SECONDS && seconds <= MAX_TIMER_SECONDS,
    )
    .sort(
      (left, right) => right.seconds - left.seconds || left.index - right.index,
    )
    .find(
      ({ index }) => !NON_TIMER_CONTEXT.test(getSentenceBefore(text, index)),
    );
  if (!longest) {
    return { timerSeconds: null, timerLabel: null };
  }
  const label = getSentenceBefore(text, longest.index)
    // After an article the word is a noun: "the rest", "a whisk".
    .replace(/\b(?:the|a) \w+/g, '')
    .split(' ')
    .flatMap(word => LABELS_BY_VERB.get(word) ?? [])
    .pop();
  return { timerSeconds: longest.seconds, timerLabel: label ?? null };
}
