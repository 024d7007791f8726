import { readRecipePage } from '../../../server/import/readPage';

export const PAGE_URL = 'https://recipes.test/soups/leek';
export const LINES = ['2 leeks', '1 l stock'];
export const STEPS = ['Slice the leeks thinly.', 'Simmer them in the stock.'];
export const RECIPE = {
  '@type': 'Recipe',
  name: 'Leek soup',
  recipeIngredient: LINES,
  recipeInstructions: STEPS,
};

export function createScript(json: unknown): string {
  const source = typeof json === 'string' ? json : JSON.stringify(json);
  return `<script type="application/ld+json">${source}</script>`;
}

export function readHtml(html: string) {
  return readRecipePage(Buffer.from(html), 'text/html', PAGE_URL);
}

/** Reads a page whose JSON-LD is RECIPE with `overrides`, followed by `html`. */
export function readRecipe(overrides: object, html = '') {
  return readHtml(createScript({ ...RECIPE, ...overrides }) + html);
}
