import { COUNT_UNIT, type Unit } from '@domain/ingredients/units';
import { i18n } from '.';
import { formatNumber } from './formatNumber';

interface Amount {
  quantity: number | null;
  quantityMax?: number | null;
  unit: Unit;
}

const DECIMAL_UNITS: Unit[] = ['g', 'kg', 'ml', 'cl', 'dl', 'l', 'cm'];
const FRACTIONS: [number, string][] = [
  [1 / 2, '½'],
  [1 / 3, '⅓'],
  [2 / 3, '⅔'],
  [1 / 4, '¼'],
  [3 / 4, '¾'],
];

function formatFraction(quantity: number): string {
  const whole = Math.floor(quantity);
  const remainder = quantity - whole;
  // Scaling keeps two significant digits, so 1¾ arrives as 1.8 and ⅓ as 0.33.
  const tolerance = whole > 0 ? 0.051 : 0.006;
  const fraction = FRACTIONS.find(
    ([value]) => Math.abs(value - remainder) < tolerance,
  );
  return fraction ? `${whole || ''}${fraction[1]}` : formatNumber(quantity);
}

function formatQuantity(quantity: number, unit: Unit): string {
  if (!DECIMAL_UNITS.includes(unit)) {
    return formatFraction(quantity);
  }
  const isFineUnit = unit === 'g' || unit === 'ml';
  return String(Number(quantity.toFixed(isFineUnit && quantity >= 10 ? 0 : 2)));
}

export function formatUnit(unit: Unit, quantity = 1): string {
  return unit === COUNT_UNIT
    ? ''
    : i18n.t(`units.${unit}`, { count: Math.max(1, quantity) });
}

/** Writes an amount as a cook does: "½", "1½ tbsp", "150 ml", "2–3 cloves". */
export function formatAmount({ quantity, quantityMax, unit }: Amount): string {
  const quantities = [quantity, quantityMax].filter(
    value => typeof value === 'number',
  );
  const range = quantities.map(value => formatQuantity(value, unit)).join('–');
  return `${range} ${formatUnit(unit, Math.max(1, ...quantities))}`.trim();
}

export function formatAmountAndName(item: Amount & { name: string }): string {
  return `${formatAmount(item)} ${item.name}`.trim();
}

/** Rounds spoons and cups up to what can be measured: 10⅔ to 11, and 0.13 to ¼. */
export function roundUpToMeasure(
  quantity: number | null,
  unit: Unit,
): number | null {
  if (quantity === null || DECIMAL_UNITS.includes(unit)) {
    return quantity;
  }
  const step = quantity < 2 ? 0.25 : 1;
  return Math.ceil(quantity / step) * step;
}
