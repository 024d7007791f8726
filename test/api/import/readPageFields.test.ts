import {
  createScript,
  LINES,
  readHtml,
  readRecipe,
  RECIPE,
  STEPS,
} from './pageFixtures';

function createSteps(texts: string[]) {
  return texts.map(text => ({ '@type': 'HowToStep', name: text, text }));
}

describe('steps', () => {
  test.each([
    ['a list of strings', STEPS],
    ['one string', STEPS.join('\n')],
    ['one numbered string', `1. ${STEPS[0]} 2. ${STEPS[1]}`],
    ['escaped HTML', STEPS.map(step => `&lt;p&gt;${step}&lt;/p&gt;`).join('')],
    ['HowToStep items', createSteps(STEPS)],
    [
      'numbered HowToStep items',
      STEPS.map((text, index) => ({ name: `Step ${index + 1}`, text })),
    ],
  ])('reads %s', (_, recipeInstructions) => {
    expect(readRecipe({ recipeInstructions }).steps).toEqual(STEPS);
  });

  test('flattens sections in page order', () => {
    const sections = [
      ['Chop.', 'Fry.', 'Simmer.'],
      ['Blend.', 'Serve.'],
    ];
    const recipeInstructions = sections.map(texts => ({
      '@type': 'HowToSection',
      name: 'Part',
      itemListElement: createSteps(texts),
    }));
    expect(readRecipe({ recipeInstructions }).steps).toEqual(sections.flat());
  });

  test('keeps the title of a step', () => {
    const recipeInstructions = [
      { name: 'Make the base', text: 'Fry the leeks.' },
    ];
    expect(readRecipe({ recipeInstructions }).steps).toEqual([
      'Make the base: Fry the leeks.',
    ]);
  });
});

describe('lines', () => {
  test.each([
    ['one string', LINES.join('<br>')],
    ['tags and entities', ['2&amp;nbsp;<a>leeks</a>', '1 l stock']],
    ['mojibake', ['2Â\u00a0leeks', '1 l stock']],
    [
      'headings and blanks',
      ['For the soup:', '2 leeks', '', null, '1 l stock'],
    ],
    [
      'PropertyValue items',
      [
        { value: 2, name: 'leeks' },
        { value: 1, unitText: 'l', name: 'stock' },
      ],
    ],
  ])('reads %s', (_, recipeIngredient) => {
    expect(readRecipe({ recipeIngredient }).lines).toEqual(LINES);
  });

  test('keeps a repeated line', () => {
    const recipeIngredient = ['1 tsp salt', '2 leeks', '1 tsp salt'];
    expect(readRecipe({ recipeIngredient }).lines).toEqual(recipeIngredient);
  });
});

test.each([
  [4, 4],
  ['Serves 4-6', 6],
  [['1 loaf', '10 servings'], 10],
  ['2 dozen', 24],
  ['500 g', null],
  ['plenty', null],
])('reads the yield %j as %j servings', (recipeYield, expectedServings) => {
  expect(readRecipe({ recipeYield }).servings).toBe(expectedServings);
});

test.each([
  [{ totalTime: 'PT1H15M' }, 75],
  [{ totalTime: 'P0Y0M0DT0H40M0.000S' }, 40],
  [{ totalTime: '1 hr 5 mins' }, 65],
  [{ totalTime: 'PT0M', prepTime: 'PT10M', cookTime: 'PT20M' }, 30],
  [{ totalTime: 'soon' }, null],
])('reads the time %j as %j minutes', (times, expectedMinutes) => {
  expect(readRecipe(times).prepMinutes).toBe(expectedMinutes);
});

describe('picture', () => {
  const IMAGE_URL = 'https://recipes.test/leek.jpg';

  test.each([
    ['a relative URL', '/leek.jpg'],
    ['an ImageObject', [{ url: IMAGE_URL }]],
    ['the first web URL', ['data:image/gif;base64,AAAA', IMAGE_URL]],
  ])('reads %s', (_, image) => {
    expect(readRecipe({ image }).imageUrl).toBe(IMAGE_URL);
  });

  test('follows a reference within the graph', () => {
    const script = createScript([
      { ...RECIPE, image: { '@id': '#photo' } },
      { '@id': '#photo', url: IMAGE_URL },
    ]);
    expect(readHtml(script).imageUrl).toBe(IMAGE_URL);
  });

  test('falls back on the Open Graph picture', () => {
    const meta = `<meta property="og:image" content="${IMAGE_URL}">`;
    expect(readRecipe({}, meta).imageUrl).toBe(IMAGE_URL);
  });
});
