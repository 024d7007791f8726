import type { ShoppingItem } from './types';

export function countProgress(items: ShoppingItem[]) {
  return {
    checked: items.filter(item => item.checked).length,
    total: items.length,
  };
}
