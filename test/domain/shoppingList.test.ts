import fc from 'fast-check';
import { sumBy } from '@domain/collections';
import { applyItemRecords, sortItems } from '@domain/shopping/applyRecords';
import { deriveItems } from '@domain/shopping/deriveItems';
import { buildLine, buildTable, QUICK_RUN } from './recipes/builders';

const WEEK_START = '2027-03-08';
const table = buildTable({
  cauliflower: { aisle: 'produce' },
  leek: { aisle: 'produce', plural: 'leeks' },
  'leek-top': { aisle: 'produce' },
  lime: { aisle: 'produce' },
  oats: { aisle: 'grains' },
  salt: { aisle: 'spices', staple: true },
  water: {},
});

function buildMeal(
  line,
  { recipeServings = 2, servings = 2, title = 'Soup' } = {},
) {
  return {
    servings,
    recipe: { title, servings: recipeServings, ingredients: [line] },
  };
}

const deriveFromMeals = (...meals) => deriveItems(WEEK_START, meals, table);
const deriveFromLines = (...lines) =>
  deriveFromMeals(...lines.map(line => buildMeal(line)));

describe('merging', () => {
  it('sums counts into one row', () => {
    const rows = deriveFromLines(
      ...[1, 2, 1].map(count => buildLine(count, '', 'leek')),
    );
    expect(rows).toMatchObject([
      { id: '2027-03-08:leek:', name: 'leeks', quantity: 4 },
    ]);
  });

  it('sums amounts that arrive as strings', () => {
    const rows = deriveFromLines(
      buildLine('1.00', '', 'lime'),
      buildLine('3.00', '', 'lime'),
    );
    expect(rows).toMatchObject([{ quantity: 4 }]);
  });

  it('never converts between units', () => {
    const rows = deriveFromLines(
      buildLine(1, '', 'cauliflower'),
      buildLine(400, 'g', 'cauliflower'),
    );
    expect(rows).toMatchObject([
      { quantity: 1, unit: '' },
      { quantity: 400, unit: 'g' },
    ]);
  });

  it("sorts by aisle, and one food's units next to each other", () => {
    const rows = deriveFromLines(
      buildLine(5, 'g', 'oats'),
      buildLine(200, 'g', 'leek'),
      buildLine(1, '', 'leek-top'),
      buildLine(1, '', 'leek'),
    );
    expect(sortItems(rows).map(({ name }) => name)).toEqual([
      'leek',
      'leeks',
      'leek-top',
      'oats',
    ]);
  });

  it.each([
    [150, 2, 6, 450],
    [300, 3, 3, 300],
  ])(
    'lists %i g for %i, planned for %i, as %i g',
    (grams, recipeServings, servings, expected) => {
      const meal = buildMeal(buildLine(grams, 'g', 'oats'), {
        recipeServings,
        servings,
      });
      expect(deriveFromMeals(meal)).toMatchObject([{ quantity: expected }]);
    },
  );

  it.each([
    [1, 1],
    [3, 1],
    [4, 2],
  ])(
    'rounds %i thirds of a leek up to %i, after summing',
    (mealCount, expected) => {
      const meal = buildMeal(buildLine(1, '', 'leek'), {
        recipeServings: 3,
        servings: 1,
      });
      expect(deriveFromMeals(...Array(mealCount).fill(meal))).toMatchObject([
        { quantity: expected },
      ]);
    },
  );

  it('lists the upper end of a range', () => {
    expect(
      deriveFromLines(buildLine(2, '', 'lime', { quantityMax: 3 })),
    ).toMatchObject([{ quantity: 3 }]);
  });

  it('omits tap water', () => {
    expect(deriveFromLines(buildLine(500, 'ml', 'water'))).toEqual([]);
  });

  it('omits "salt to taste" beside measured salt', () => {
    expect(
      deriveFromLines(buildLine(null, '', 'salt'), buildLine(2, 'tsp', 'salt')),
    ).toMatchObject([{ quantity: 2 }]);
  });

  it('keeps a staple a staple when its recipe is doubled', () => {
    const meal = buildMeal(buildLine(1, 'tsp', 'salt'), { servings: 4 });
    expect(deriveFromMeals(meal)).toMatchObject([
      { quantity: 2, staple: true },
    ]);
  });

  it('names each recipe that needs a row once', () => {
    const meals = ['Soup', 'Pie', 'Soup'].map(title =>
      buildMeal(buildLine(1, '', 'leek'), { title }),
    );
    expect(deriveFromMeals(...meals)[0].recipeTitles).toEqual(['Soup', 'Pie']);
  });

  it.each([
    [['Ñora peppers', 'nora pepper'], [2]],
    [
      ['🍋', '🥕'],
      [1, 1],
    ],
  ])('keys the unmatched lines %j on their names', (names, expected) => {
    const rows = deriveFromLines(
      ...names.map(name => buildLine(1, '', null, { name })),
    );
    expect(rows.map(({ quantity }) => quantity)).toEqual(expected);
  });

  describe('of any lines', () => {
    const anyLines = fc.array(
      fc
        .tuple(
          fc.integer({ min: 1, max: 999 }),
          fc.constantFrom('', 'g', 'tbsp'),
          fc.constantFrom('leek', 'lime', 'oats'),
        )
        .map(fields => buildLine(...fields)),
    );

    it('does not depend on their order', () => {
      fc.assert(
        fc.property(anyLines, lines => {
          expect(sortItems(deriveFromLines(...lines.toReversed()))).toEqual(
            sortItems(deriveFromLines(...lines)),
          );
        }),
        QUICK_RUN,
      );
    });

    it('keeps the total amount', () => {
      const sumQuantities = rows => sumBy(rows, ({ quantity }) => quantity);
      fc.assert(
        fc.property(
          anyLines,
          lines =>
            sumQuantities(deriveFromLines(...lines)) === sumQuantities(lines),
        ),
        QUICK_RUN,
      );
    });
  });
});

describe('a row that was ticked or cleared', () => {
  function applyAfterChange(state, gramsBefore, gramsAfter) {
    const [row] = deriveFromLines(buildLine(gramsBefore, 'g', 'oats'));
    return applyItemRecords(
      deriveFromLines(buildLine(gramsAfter, 'g', 'oats')),
      [{ ...row, ...state }],
    );
  }

  it.each([200, 100])('stays ticked when 200 g become %i g', grams => {
    expect(applyAfterChange({ checked: true }, 200, grams)).toMatchObject([
      { checked: true, extraQuantity: null },
    ]);
  });

  it.each([200, 100])('stays cleared when 200 g become %i g', grams => {
    expect(applyAfterChange({ removed: true }, 200, grams)).toEqual([]);
  });

  it.each([{ checked: true }, { removed: true }])(
    'reopens from %j with the amount that it grew by',
    state => {
      const anyGrams = fc.integer({ min: 1, max: 5000 });
      fc.assert(
        fc.property(anyGrams, anyGrams, (grams, extraQuantity) => {
          expect(
            applyAfterChange(state, grams, grams + extraQuantity),
          ).toMatchObject([{ checked: false, extraQuantity }]);
        }),
        QUICK_RUN,
      );
    },
  );

  it('does not reopen for floating-point error', () => {
    expect(applyAfterChange({ checked: true }, 0.3, 0.1 + 0.2)).toMatchObject([
      { checked: true },
    ]);
  });

  it('is open in another week', () => {
    const meals = [buildMeal(buildLine(1, '', 'leek'))];
    const tick = { ...deriveFromMeals(...meals)[0], checked: true };
    expect(
      applyItemRecords(deriveItems('2027-03-15', meals, table), [tick]),
    ).toMatchObject([{ checked: false }]);
  });
});

it('shows a manual row without a plan until it is removed', () => {
  const records = [
    { id: 'a', name: 'candles', manual: true, removed: false },
    { id: 'b', name: 'soap', manual: true, removed: true },
  ];
  expect(applyItemRecords([], records)).toMatchObject([{ name: 'candles' }]);
});
