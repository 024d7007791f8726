import type { CheerioAPI } from 'cheerio/slim';
import { cleanText } from '@domain/parsing/cleanText';
import { foldText } from '@domain/text/foldText';
import { loadPage } from './html';
import { findJsonLdRecipes } from './jsonLd';
import { findMicrodataRecipes } from './microdata';
import { completeFromPage } from './pageSections';
import {
  readImageUrl,
  readIngredientLines,
  readServings,
  readSteps,
  readTotalMinutes,
} from './recipeFields';
import { readTexts, type SchemaNode } from './schemaValues';

export interface RecipePage {
  /** False for a page without recipe markup, which gives only its metadata. */
  recognised: boolean;
  title: string;
  description: string;
  servings: number | null;
  /** The whole time to the table. */
  prepMinutes: number | null;
  lines: string[];
  steps: string[];
  imageUrl: string | null;
}

type RecipeFields = Omit<RecipePage, 'recognised'>;

const MAX_TITLE_LENGTH = 300;
const MAX_ENTRY_COUNT = 500;

function readFields(recipe: SchemaNode, url: string): RecipeFields {
  return {
    title: readTexts([recipe.name, recipe.headline])[0] ?? '',
    description: readTexts(recipe.description)[0] ?? '',
    servings: readServings(recipe),
    prepMinutes: readTotalMinutes(recipe),
    lines: readIngredientLines(recipe).slice(0, MAX_ENTRY_COUNT),
    steps: readSteps(recipe).slice(0, MAX_ENTRY_COUNT),
    imageUrl: readImageUrl([recipe.image, recipe.thumbnailurl], url),
  };
}

function readPageMetadata($: CheerioAPI): SchemaNode {
  const contentsByName = new Map(
    $('meta')
      .toArray()
      // Reversed so that the first element of each name wins.
      .reverse()
      .map(({ attribs }) => [
        attribs.property ?? attribs.name,
        attribs.content?.trim(),
      ]),
  );
  const readText = (selector: string) => cleanText($(selector).first().text());
  return {
    name:
      contentsByName.get('og:title') ||
      readText('title:not(svg title)') ||
      readText('h1'),
    description:
      contentsByName.get('og:description') || contentsByName.get('description'),
    image: contentsByName.get('og:image'),
  };
}

function fillMissingFields(
  fields: RecipeFields,
  fallback: RecipeFields,
): RecipeFields {
  return {
    title: fields.title || fallback.title,
    description: fields.description || fallback.description,
    servings: fields.servings ?? fallback.servings,
    prepMinutes: fields.prepMinutes ?? fallback.prepMinutes,
    lines: fields.lines.length > 0 ? fields.lines : fallback.lines,
    steps: fields.steps.length > 0 ? fields.steps : fallback.steps,
    imageUrl: fields.imageUrl ?? fallback.imageUrl,
  };
}

/** Prefers a recipe with ingredients to a teaser, then the one in `pageTitle`. */
function selectMainRecipe(
  recipes: RecipeFields[],
  pageTitle: string,
): RecipeFields | undefined {
  const foldedPageTitle = foldText(pageTitle.slice(0, MAX_TITLE_LENGTH));
  const completeRecipes = recipes.filter(({ lines }) => lines.length > 0);
  return (
    completeRecipes.find(({ title }) =>
      foldedPageTitle.includes(foldText(title)),
    ) ??
    completeRecipes[0] ??
    recipes[0]
  );
}

/** Reads the schema.org recipe of the HTML page `body`, fetched from `url`. */
export function readRecipePage(
  body: Buffer,
  contentType: string | undefined,
  url: string,
): RecipePage {
  const $ = loadPage(body, contentType);
  const metadata = readFields(readPageMetadata($), url);
  const recipes = [findJsonLdRecipes($), findMicrodataRecipes($)].flatMap(
    nodes =>
      selectMainRecipe(
        nodes.map(node => readFields(node, url)),
        metadata.title,
      ) ?? [],
  );
  if (recipes.length === 0) {
    return { recognised: false, ...metadata };
  }
  const fields = [...recipes, metadata].reduce(fillMissingFields);
  const { lines, steps } = completeFromPage($, fields);
  return lines.length > 0 || steps.length > 0
    ? { recognised: true, ...fields, lines, steps }
    : { recognised: false, ...fillMissingFields(metadata, fields) };
}
