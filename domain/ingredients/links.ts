import type { IngredientSummary, IngredientTable } from './types';

/** Returns `ids` and every id that their links reach, sorted. */
export function expandLinks(
  ids: Iterable<string>,
  table: IngredientTable<IngredientSummary>,
): string[] {
  const reachedIds = new Set(ids);
  // Set iteration also visits the values that are added while it runs.
  reachedIds.forEach(id => {
    table.get(id)?.linkedIds.forEach(linkedId => reachedIds.add(linkedId));
  });
  return [...reachedIds].sort();
}
