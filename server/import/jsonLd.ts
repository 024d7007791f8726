import type { CheerioAPI } from 'cheerio/slim';
import { jsonrepair } from 'jsonrepair';
import {
  hasType,
  isSchemaNode,
  listValues,
  normalizeTerm,
  type SchemaNode,
} from './schemaValues';

const MAX_JSON_DEPTH = 16;
/** jsonrepair is quadratic on some input, so a page gets this many characters. */
const MAX_REPAIR_LENGTH = 50_000;
const SCRIPT_WRAPPER = /^\s*(?:<!--|(?:\/\/ ?)?<!\[CDATA\[)|(?:-->|\]\]>|;)$/g;

function parseScripts(sources: string[]): unknown[] {
  let repairedLength = 0;
  return sources.map(source => {
    try {
      return JSON.parse(source);
    } catch {
      repairedLength += source.length;
      return repairedLength <= MAX_REPAIR_LENGTH ? repairJson(source) : null;
    }
  });
}

function repairJson(source: string): unknown {
  try {
    return JSON.parse(jsonrepair(source.trim().replace(SCRIPT_WRAPPER, '')));
  } catch {
    // The page's other scripts or its microdata may still hold the recipe.
    return null;
  }
}

/** Copies `value` with normalised keys, and appends its objects to `nodes`. */
function collectNodes(value: unknown, nodes: SchemaNode[], depth = 0): unknown {
  if (depth > MAX_JSON_DEPTH) {
    return null;
  }
  if (Array.isArray(value)) {
    return value.map(item => collectNodes(item, nodes, depth + 1));
  }
  if (!isSchemaNode(value)) {
    return value;
  }
  const node: SchemaNode = Object.create(null);
  nodes.push(node);
  for (const [key, child] of Object.entries(value)) {
    node[normalizeTerm(key)] = collectNodes(child, nodes, depth + 1);
  }
  return node;
}

function isReference(node: SchemaNode): boolean {
  return Object.keys(node).every(key => key === '@id' || key === '@type');
}

/** Returns the page's JSON-LD recipes, wherever they are nested. */
export function findJsonLdRecipes($: CheerioAPI): SchemaNode[] {
  const sources = $('script[type*="ld+json" i]')
    .toArray()
    .map(script => $(script).text());
  const nodes: SchemaNode[] = [];
  collectNodes(parseScripts(sources), nodes);

  const definitions = nodes.filter(node => node['@id'] && !isReference(node));
  const nodesById = new Map(definitions.map(node => [node['@id'], node]));
  const resolveReference = (value: unknown) => {
    if (!isSchemaNode(value) || !isReference(value)) {
      return value;
    }
    const definition = nodesById.get(value['@id']);
    // Resolving an id once keeps the result no larger than the page.
    nodesById.delete(value['@id']);
    return definition;
  };

  return nodes
    .filter(node => hasType(node, 'recipe'))
    .map(recipe => ({
      ...recipe,
      image: listValues(recipe.image).map(resolveReference),
      recipeinstructions: listValues(recipe.recipeinstructions).map(
        resolveReference,
      ),
    }));
}
