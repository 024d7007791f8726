import { i18n } from '@/i18n';
import { formatAmountAndName } from '@/i18n/formatAmount';
import type { ListSection } from '@/store/atoms/shopping';

/** Lists what is still to buy, by aisle, as plain text. */
export function formatListText(title: string, sections: ListSection[]): string {
  const blocks = sections.flatMap(({ id, items }) => {
    const lines = items
      .filter(({ checked }) => !checked)
      .map(
        item =>
          `- ${formatAmountAndName({ ...item, quantity: item.extraQuantity ?? item.quantity })}`,
      );
    return lines.length > 0
      ? [i18n.t(`aisles.${id}`), ...lines].join('\n')
      : [];
  });
  return [title, ...blocks].join('\n\n');
}
