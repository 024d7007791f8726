import type { Page } from '@domain/api/types';

export interface PageRequest {
  cursor: number;
  limit: number;
}

export function createPage<Item>(
  items: Item[],
  total: number,
  { cursor, limit }: PageRequest,
): Page<Item> {
  const nextOffset = cursor + limit;
  return {
    items,
    total,
    nextCursor: nextOffset < total ? String(nextOffset) : null,
  };
}

export function slicePage<Item>(
  allItems: readonly Item[],
  request: PageRequest,
): Page<Item> {
  const items = allItems.slice(request.cursor, request.cursor + request.limit);
  return createPage(items, allItems.length, request);
}
