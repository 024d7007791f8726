import { createIngredientMatcher } from '@domain/parsing/matcher';
import { ingredients } from '../content/launchContent';

const matcher = createIngredientMatcher(ingredients);

function listAddedIds(stepText) {
  return matcher.listStepOnlyIds({
    title: 'Pancakes',
    ingredients: [{ text: '200 ml oat milk' }, { text: '100 g soba' }],
    steps: [{ text: stepText }],
  });
}

it.each([
  ['Drizzle with tahini and honey.', ['tahini', 'honey']],
  ['Scatter over the Peanuts', ['peanuts']],
  ['Serve with cream.', ['cream']],
])('finds what "%s" adds', (stepText, names) => {
  expect(listAddedIds(stepText)).toEqual(
    names.map(name => matcher.findByName(name).id),
  );
});

it.each([
  'Warm the milk.',
  'Drain the noodles.',
  'Flip the pancakes.',
  'Toast until golden.',
  'Shape into egg-sized balls.',
  'It should be as thick as custard.',
  'Serve without peanuts.',
])('finds no added food in "%s"', stepText => {
  expect(listAddedIds(stepText)).toEqual([]);
});
