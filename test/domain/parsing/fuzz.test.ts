import fc from 'fast-check';
import { isUnit } from '@domain/ingredients/units';
import { buildSteps } from '@domain/parsing/buildSteps';
import { parseListItem } from '@domain/parsing/parseListItem';
import {
  splitIngredientBlock,
  splitStepBlock,
} from '@domain/parsing/pastedText';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { sampleMatcher } from './sampleTable';

const FRAGMENTS =
  '0 1 25 ½ 1/0 0/2 1,5 . - / x ( ) , : g cup tins cloves of or and plus a juice large oil garlic minutes constructor \n'.split(
    ' ',
  );

const textArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(
        { weight: 9, arbitrary: fc.constantFrom(...FRAGMENTS) },
        { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
      ),
      fc.constantFrom(' ', ' ', ''),
    ),
  )
  .map(parts => parts.flat().join(''));

function assertForAnyText(predicate: (text: string) => boolean) {
  fc.assert(fc.property(textArbitrary, predicate), { seed: 1, numRuns: 3000 });
}

test('every number of a line is positive and finite', () => {
  assertForAnyText(text => {
    const line = resolveIngredientLine(text, sampleMatcher);
    return [line.quantity, line.quantityMax, line.unitSize?.quantity]
      .map(value => value ?? 1)
      .every(value => value > 0 && Number.isFinite(value));
  });
});

test('every line has a known unit', () => {
  assertForAnyText(text =>
    isUnit(resolveIngredientLine(text, sampleMatcher).unit),
  );
});

test('an animal food is found wherever it stands in a line', () => {
  assertForAnyText(text =>
    [`${text} lard`, `lard ${text}`, `${text} lard ${text}`]
      .map(line => resolveIngredientLine(line, sampleMatcher))
      .every(line =>
        [line.ingredientId, ...line.mentionedIds].includes('lard'),
      ),
  );
});

test('a list item keeps a typed word', () => {
  assertForAnyText(text =>
    parseListItem(`${text} candles ${text}`, sampleMatcher).name.includes(
      'candles',
    ),
  );
});

test('a pasted block gives no empty entry', () => {
  assertForAnyText(text =>
    [...splitIngredientBlock(text), ...splitStepBlock(text)].every(
      entry => entry.trim() !== '',
    ),
  );
});

test('a timer is a whole number of seconds', () => {
  assertForAnyText(text =>
    buildSteps([text], [resolveIngredientLine(text, sampleMatcher)]).every(
      step => Number.isInteger(step.timerSeconds ?? 0),
    ),
  );
});
