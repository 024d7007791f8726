const numberFormat = new Intl.NumberFormat('en-GB', {
  maximumFractionDigits: 2,
});

export function formatNumber(value: number, decimalCount = 2): string {
  return numberFormat.format(Number(value.toFixed(decimalCount)));
}

export function formatPercent(share: number): string {
  return `${formatNumber(Math.round(share * 100))}%`;
}

/** Shows an unknown amount as a dash, because unknown is not zero. */
export function formatKnownNumber(value: number | undefined): string {
  return value === undefined ? '–' : formatNumber(value);
}

/** Marks a figure that lacks the amounts of some ingredients. */
export function markLowerBound(figure: string, isLowerBound: boolean): string {
  return isLowerBound ? `≥\u00a0${figure}` : figure;
}
