const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a typed non-negative number: "12.5", "12,5", "1,600" or "1 600".
 * Returns null for blank `text` and NaN for anything else.
 */
export function parseDecimal(text: string): number | null {
  const compact = text.trim().replace(/(\d)\s(?=\d{3}\b)/g, '$1');
  if (compact === '') {
    return null;
  }
  if (GROUPED_THOUSANDS.test(compact)) {
    return Number(compact.replace(/,/g, ''));
  }
  return DECIMAL.test(compact) ? Number(compact.replace(',', '.')) : NaN;
}
