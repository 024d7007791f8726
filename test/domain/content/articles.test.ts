import { B12_ARTICLE_ID } from '@domain/articles/types';
import { indexById, listUnique } from '@domain/collections';
import { readArticles } from '../../../server/content/readArticles';
import { readIngredients } from '../../../server/content/readIngredients';
import { readRecipes } from '../../../server/content/readRecipes';

const CONTENT_DIRECTORY = 'content';
const ARTICLE_TAGS = [
  'basics',
  'cooking',
  'family',
  'nutrients',
  'planet',
  'shopping',
];
const SOURCES_HEADING = '\n## Sources\n';
const LINK_URL_PATTERN = /(?<=\]\()[^)]*/g;

const articles = readArticles(CONTENT_DIRECTORY);
const ingredientTable = indexById(readIngredients(CONTENT_DIRECTORY));
const recipesById = indexById(readRecipes(CONTENT_DIRECTORY, ingredientTable));

/** Counts the words of `markdown`, ignoring heading and bullet markers. */
function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter(token => /\w/.test(token)).length;
}

describe('the article library', () => {
  test('has at least 22 articles', () => {
    expect(articles.length).toBeGreaterThanOrEqual(22);
  });

  test('has no duplicate title', () => {
    const titles = articles.map(article => article.title);

    expect(titles).toEqual(listUnique(titles));
  });

  test('uses exactly the six article tags', () => {
    const usedTags = listUnique(articles.flatMap(article => article.tags));

    expect(usedTags.sort()).toEqual(ARTICLE_TAGS);
  });

  test.each([B12_ARTICLE_ID, 'food-footprint'])('includes %s', articleId => {
    expect(articles.map(article => article.id)).toContain(articleId);
  });
});

describe.each(articles)('article $id', ({ body, tags, linkedRecipeIds }) => {
  const [prose = '', sources = ''] = body.split(SOURCES_HEADING);

  test('has a tag', () => {
    expect(tags).not.toHaveLength(0);
  });

  test('has 650 to 850 words before its sources', () => {
    const wordCount = countWords(prose);

    expect(wordCount).toBeGreaterThanOrEqual(650);
    expect(wordCount).toBeLessThanOrEqual(850);
  });

  test.each([
    ['level-1 heading', /^# /m],
    ['image', /!\[/],
    ['HTML tag', /<\/?[a-z]/i],
    ['table', /\|/],
  ])('contains no %s', (_elementName, pattern) => {
    expect(body).not.toMatch(pattern);
  });

  test('links at least one source', () => {
    expect(sources).toMatch(LINK_URL_PATTERN);
  });

  test('links only https URLs', () => {
    const urls = body.match(LINK_URL_PATTERN) ?? [];

    expect(urls.filter(url => !url.startsWith('https://'))).toEqual([]);
  });

  test('links 3 to 5 recipes', () => {
    expect(linkedRecipeIds.length).toBeGreaterThanOrEqual(3);
    expect(linkedRecipeIds.length).toBeLessThanOrEqual(5);
  });

  test('links no recipe twice', () => {
    expect(linkedRecipeIds).toEqual(listUnique(linkedRecipeIds));
  });

  test('links only recipes that are in the catalogue', () => {
    expect(linkedRecipeIds.filter(id => !recipesById.has(id))).toEqual([]);
  });
});
