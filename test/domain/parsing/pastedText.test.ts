import {
  splitIngredientBlock,
  splitStepBlock,
} from '@domain/parsing/pastedText';

describe('splitIngredientBlock', () => {
  test.each([
    ['bullets', '• 2 leeks\n- 1.5 l stock'],
    ['checkboxes', '- [ ] 2 leeks\n▢ 1.5 l stock'],
    ['numbering', '1. 2 leeks\n2) 1.5 l stock'],
    ['a byte order mark and CRLF', '\ufeff2 leeks\r\n\r\n1.5 l stock\r\n'],
    ['tabs and no-break spaces', '2\tleeks\n1.5\u00a0l stock'],
    ['headings', 'Ingredients\nFor the soup\n2 leeks\nLiquid:\n1.5 l stock'],
    ['Markdown', '## Soup\n* **2** leeks\n---\n**Liquid**\n* 1.5 l stock'],
    ['headings in capitals', 'GREENS\n2 leeks\n\nLIQUID\n1.5 l stock'],
  ])('removes %s', (_, text) => {
    expect(splitIngredientBlock(text)).toEqual(['2 leeks', '1.5 l stock']);
  });

  test.each([
    'BACON',
    'For serving: sour cream',
    'for garnish bacon bits',
    '2 leeks',
  ])('keeps the line %j', line => {
    expect(splitIngredientBlock(`2 leeks\n${line}\nsalt`)).toEqual([
      '2 leeks',
      line,
      'salt',
    ]);
  });
});

describe('splitStepBlock', () => {
  test.each([
    ['lines', 'Chop the leeks.\nFry them.'],
    ['paragraphs', '\ufeffMethod\r\n\r\nChop the leeks.\r\n\r\nFry them.'],
    ['numbers', '1. Chop the leeks.\n2) Fry them.'],
    ['keycap numbers', '1️⃣ Chop the leeks.\n2️⃣ Fry them.'],
    ['numbers on one line', '1. Chop the leeks. 2. Fry them.'],
    ['step titles', 'Step 1\nChop the leeks.\n\nSTEP 2:\n\nFry them.'],
    ['wrapped numbered lines', '1. Chop the\n   leeks.\n2. Fry them.'],
    [
      'bullets under headings',
      'For the base:\n- Chop the leeks.\n## Then\n- Fry them.',
    ],
  ])('splits %s', (_, text) => {
    expect(splitStepBlock(text)).toEqual(['Chop the leeks.', 'Fry them.']);
  });

  test('rejoins a sentence that wraps at a page margin', () => {
    const lines = ['Put the leeks in a wide pan and cook them until', 'soft.'];
    expect(splitStepBlock(lines.join('\n'))).toEqual([lines.join(' ')]);
  });

  test.each([
    '10 minutes before serving, add the peas.',
    '1.5 litres is enough.',
    '2-3 minutes later, stir.',
  ])('keeps the number that starts %j', step => {
    expect(splitStepBlock(step)).toEqual([step]);
  });
});
