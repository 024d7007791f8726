import type { ShoppingItem } from '@domain/shopping/types';
import { i18n } from '@/i18n';
import { formatAmount, roundUpToMeasure } from '@/i18n/formatAmount';
import type { ListSection } from '@/store/atoms/shopping';

/** A manual item keeps its typed amount. A reopened row shows only what it still lacks. */
export function formatItemAmount(item: ShoppingItem): string {
  return item.manual
    ? formatAmount(item)
    : formatAmount({
        ...item,
        quantity: roundUpToMeasure(
          item.extraQuantity ?? item.quantity,
          item.unit,
        ),
      });
}

/** Lists what is still to buy, by aisle, as plain text. */
export function formatListText(title: string, sections: ListSection[]): string {
  const blocks = sections.flatMap(({ id, items }) => {
    const lines = items
      .filter(({ checked }) => !checked)
      .map(item => `- ${`${formatItemAmount(item)} ${item.name}`.trim()}`);
    return lines.length > 0
      ? [i18n.t(`aisles.${id}`), ...lines].join('\n')
      : [];
  });
  return [title, ...blocks].join('\n\n');
}
