import fc from 'fast-check';
import { expandLinks } from '@domain/ingredients/links';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import { DIETS, getDietRank, matchesDiet } from '@domain/recipes/diet';
import { findExcludedId } from '@domain/recipes/filters';
import { buildLine, buildTable, QUICK_RUN } from './builders';

const table = buildTable({
  anchovy: { containsFish: true, animalProduct: true },
  honey: { animalProduct: true },
  hummus: { linkedIds: ['tahini'] },
  lard: { containsMeat: true, animalProduct: true },
  oil: {},
  sesame: {},
  tahini: { linkedIds: ['sesame'] },
  'worcestershire-sauce': { linkedIds: ['anchovy'] },
});

function deriveFactsOf(ids) {
  return deriveRecipeFacts(
    ids.map(id => buildLine(100, 'g', id)),
    1,
    table,
  );
}

describe('the diet of a recipe', () => {
  it.each([
    [['oil', 'hummus'], 'vegan'],
    [['oil', 'honey'], 'vegetarian'],
    [['honey', 'lard'], 'flexitarian'],
    [['worcestershire-sauce'], 'flexitarian'],
  ])('of %j is %s', (ids, expected) => {
    expect(deriveFactsOf(ids)).toMatchObject({
      diet: expected,
      dietVerified: true,
    });
  });

  it('counts the alternative in "oil or lard"', () => {
    const line = buildLine(10, 'g', 'oil', { mentionedIds: ['lard'] });
    expect(deriveRecipeFacts([line], 1, table).diet).toBe('flexitarian');
  });

  it.each([
    ['vegan', ['oil'], ['vegetarian', 'vegan', 'flexitarian']],
    ['vegetarian', ['honey'], ['vegetarian', 'flexitarian']],
    ['unverified', ['oil', null], ['flexitarian']],
  ])('passes the right filters when it is %s', (_name, ids, expected) => {
    expect(DIETS.filter(diet => matchesDiet(deriveFactsOf(ids), diet))).toEqual(
      expected,
    );
  });

  it('never becomes stricter when lines are added', () => {
    const idList = fc.array(fc.constantFrom(...table.keys(), null), {
      maxLength: 3,
    });
    fc.assert(
      fc.property(
        idList,
        idList,
        (ids, addedIds) =>
          getDietRank(deriveFactsOf([...ids, ...addedIds])) >=
          getDietRank(deriveFactsOf(ids)),
      ),
      QUICK_RUN,
    );
  });
});

describe('links', () => {
  it('let an exclusion of sesame hide hummus', () => {
    expect(findExcludedId(deriveFactsOf(['hummus']), ['sesame'])).toBe(
      'sesame',
    );
  });

  it('do not let an exclusion of hummus hide sesame', () => {
    expect(
      findExcludedId(deriveFactsOf(['sesame']), ['hummus']),
    ).toBeUndefined();
  });

  it('lead to allergens', () => {
    expect(deriveFactsOf(['hummus']).allergens).toEqual(['sesame']);
  });

  it('are followed to the end in any graph, cycles included', () => {
    const anyId = fc.constantFrom(...'abcdef');
    const anyGraph = fc.dictionary(
      anyId,
      fc.record({ linkedIds: fc.array(anyId, { maxLength: 2 }) }),
    );
    fc.assert(
      fc.property(anyGraph, anyId, (graph, startId) => {
        const reachedIds = expandLinks([startId], buildTable(graph));
        const linkedIds = reachedIds.flatMap(id => graph[id]?.linkedIds ?? []);
        expect(new Set(reachedIds)).toEqual(new Set([startId, ...linkedIds]));
      }),
      QUICK_RUN,
    );
  });
});
