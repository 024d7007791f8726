import { buildSteps } from '@domain/parsing/buildSteps';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { sampleMatcher } from './sampleTable';

const LINES = [
  '2 red onions',
  '30 g butter',
  '2 tbsp peanut butter',
  '100 g feta cheese',
  '1 tsp baking powder',
  '1 bunch cilantro',
].map(text => resolveIngredientLine(text, sampleMatcher));

test('numbers the non-empty steps from 1', () => {
  expect(buildSteps(['Chop.', ' ', 'Fry.'], [])).toMatchObject([
    { order: 1, text: 'Chop.' },
    { order: 2, text: 'Fry.' },
  ]);
});

test.each([
  ['Simmer for 20 minutes.', 1200, 'Simmer'],
  ['Bake at 180C for 25-30 mins.', 1500, 'Bake'],
  ['Roast for 1 hour and 15 minutes.', 4500, 'Roast'],
  ['Let it rise for 1½ hours.', 5400, 'Rise'],
  ['Chill for half an hour.', 1800, 'Chill'],
  ['Braise for an hour and a half.', 5400, 'Braise'],
  ['Toast (about 30 seconds).', 30, 'Toast'],
  ['Fry for 2 minutes, then simmer for ten more minutes.', 600, 'Simmer'],
  ['Add the rest and wait 5 minutes.', 300, null],
])('reads the timer in %j', (text, timerSeconds, timerLabel) => {
  expect(buildSteps([text], [])).toMatchObject([{ timerSeconds, timerLabel }]);
});

test.each([
  'Add 2 minced shallots to a second bowl.',
  'Stir every 5 minutes.',
  'Store for up to 8 hours.',
  'Ferment for 48 hours.',
])('finds no timer in %j', text => {
  expect(buildSteps([text], [])).toMatchObject([
    { timerSeconds: null, timerLabel: null },
  ]);
});

test.each([
  ['Soften the onion in the butter.', [0, 1]],
  ['Stir in the peanut butter.', [2]],
  ['Crumble the feta over.', [3]],
  ['Scatter with coriander.', [5]],
  ['Line a red baking tray.', []],
])('finds the lines that %j names', (text, lineIndexes) => {
  expect(buildSteps([text], LINES)).toMatchObject([{ lineIndexes }]);
});
