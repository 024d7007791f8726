import type { CheerioAPI } from 'cheerio/slim';
import { isTag, type Element } from 'domhandler';
import { renderLines } from './html';
import { normalizeTerm, type SchemaNode } from './schemaValues';

type Properties = Record<string, unknown[]>;

// Each level of nested properties or recipes renders its text again.
const MAX_PROPERTY_DEPTH = 4;
const MAX_RECIPE_COUNT = 8;
const URL_PROPERTY = /^(?:image|photo|url|contenturl|thumbnailurl)$/;

function listTerms(attribute: string | undefined): string[] {
  return attribute?.split(/\s+/, 4).map(normalizeTerm) ?? [];
}

function readProperty(element: Element, name: string, depth: number): unknown {
  const { attribs } = element;
  if ('itemscope' in attribs) {
    const item = readItem(element, depth + 1);
    if (item.text || item.itemlistelement || item.url || item.contenturl) {
      return item;
    }
  }
  const url = URL_PROPERTY.test(name)
    ? attribs['data-src'] || attribs.src || attribs.href
    : undefined;
  return (
    attribs.content ||
    attribs.datetime ||
    url ||
    renderLines(element.children).join('\n')
  );
}

function collectProperties(
  parent: Element,
  properties: Properties,
  depth: number,
): void {
  if (depth > MAX_PROPERTY_DEPTH) {
    return;
  }
  for (const element of parent.children.filter(isTag)) {
    const names = listTerms(element.attribs.itemprop);
    const countsBefore = names.map(name => properties[name]?.length);
    // The properties inside another item, such as the author, belong to it.
    if (!('itemscope' in element.attribs)) {
      collectProperties(element, properties, depth + Math.sign(names.length));
    }
    names.forEach((name, index) => {
      const wrapsSameProperty =
        properties[name]?.length !== countsBefore[index];
      if (!wrapsSameProperty) {
        (properties[name] ??= []).push(readProperty(element, name, depth));
      }
    });
  }
}

function readItem(element: Element, depth: number): SchemaNode {
  const properties: Properties = Object.create(null);
  collectProperties(element, properties, depth);
  return { ...properties, '@type': listTerms(element.attribs.itemtype) };
}

/** Returns the page's microdata recipes, in the shape of JSON-LD nodes. */
export function findMicrodataRecipes($: CheerioAPI): SchemaNode[] {
  return $('[itemtype]')
    .toArray()
    .filter(element => listTerms(element.attribs.itemtype).includes('recipe'))
    .slice(0, MAX_RECIPE_COUNT)
    .map(scope => readItem(scope, 0));
}
