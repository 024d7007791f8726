import { parseTextLines } from './html';

/** A schema.org item, from JSON-LD or microdata. Keys are lower-cased. */
export type SchemaNode = Record<string, unknown>;

const MAX_LIST_DEPTH = 8;

export function isSchemaNode(value: unknown): value is SchemaNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Reduces "schema:Recipe" and "https://schema.org/Recipe" to "recipe". */
export function normalizeTerm(term: string): string {
  return (term.trim().split(/[/:#]/).filter(Boolean).pop() ?? '').toLowerCase();
}

/** Any schema.org property may hold one value or a list. */
export function listValues(value: unknown): unknown[] {
  return [value]
    .flat(MAX_LIST_DEPTH)
    .filter(item => item !== null && item !== undefined);
}

export function hasType(node: SchemaNode, type: string): boolean {
  return listValues(node['@type']).some(
    term => typeof term === 'string' && normalizeTerm(term) === type,
  );
}

/** Returns the plain-text lines of a string, a number or a text-bearing node. */
export function readLines(value: unknown): string[] {
  const content = isSchemaNode(value)
    ? value['@value'] || value.text || value.description || value.name
    : value;
  return listValues(content).flatMap(item =>
    typeof item === 'string' || typeof item === 'number'
      ? parseTextLines(String(item))
      : [],
  );
}

/** Returns each non-empty value of a property as one line of plain text. */
export function readTexts(value: unknown): string[] {
  return listValues(value)
    .map(item => readLines(item).join(' '))
    .filter(Boolean);
}
