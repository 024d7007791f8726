import type { Step } from '../recipes/types';
import { foldText } from '../text/foldText';
import { findDurations } from './durations';

export interface TimerPreset {
  seconds: number;
  label: string | null;
}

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

function findVerbLabel(sentence: string): string | null {
  const labels = sentence
    // After an article the word is a noun: "the rest", "a whisk".
    .replace(/\b(?:the|a) \w+/g, '')
    .split(' ')
    .flatMap(word => LABELS_BY_VERB.get(word) ?? []);
  return labels.pop() ?? null;
}

/** Finds each wait in `text`, labelled with its cooking verb. */
function findTimers(text: string): TimerPreset[] {
  const durations = findDurations(text);
  return durations.flatMap(({ seconds, index }, durationIndex) => {
    const sentence = getSentenceBefore(text, index);
    const isTimer =
      seconds >= MIN_TIMER_SECONDS &&
      seconds <= MAX_TIMER_SECONDS &&
      !NON_TIMER_CONTEXT.test(sentence);
    // A verb before the previous duration labels that one.
    const clause = text.slice(durations[durationIndex - 1]?.index ?? 0, index);
    const label = findVerbLabel(getSentenceBefore(clause, clause.length));
    return isTimer ? { seconds, label } : [];
  });
}

/** Reads the longest wait in a step, which the recipe stores. */
export function readStepTimer(
  text: string,
): Pick<Step, 'timerSeconds' | 'timerLabel'> {
  const [longest] = findTimers(text).sort(
    (left, right) => right.seconds - left.seconds,
  );
  return {
    timerSeconds: longest?.seconds ?? null,
    timerLabel: longest?.label ?? null,
  };
}

/** Lists every wait in a step. The stored timer replaces the wait that is closest to it. */
export function listStepTimers({
  text,
  timerSeconds,
  timerLabel,
}: Step): TimerPreset[] {
  const timers = findTimers(text);
  if (timerSeconds === null) {
    return timers;
  }
  const stored = { seconds: timerSeconds, label: timerLabel };
  const getDistance = ({ seconds }: TimerPreset) =>
    Math.abs(seconds - timerSeconds);
  const [closest] = [...timers].sort(
    (left, right) => getDistance(left) - getDistance(right),
  );
  return closest
    ? timers.map(timer => (timer === closest ? stored : timer))
    : [stored];
}
