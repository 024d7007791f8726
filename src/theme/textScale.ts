import { createContext, useContext } from 'react';
import { textStyles, type TextVariant } from './textStyles';

// The window's width divided by the font scale. Below it, a column beside a picture breaks words.
const MIN_WIDTH_FOR_COLUMNS = 250;

// Larger type breaks inside words on a small phone.
const MAX_FONT_SIZE = 34;
const MIN_SCALE_LIMIT = 1.3;
const MAX_SCALE_LIMIT = 2;

/** Limits the system's text size: body text doubles, and larger type grows less. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_FONT_SIZE / textStyles[variant].fontSize;
  return Math.min(MAX_SCALE_LIMIT, Math.max(MIN_SCALE_LIMIT, scale));
}

export function needsLargeTextLayout(
  windowWidth: number,
  fontScale: number,
): boolean {
  return windowWidth / fontScale < MIN_WIDTH_FOR_COLUMNS;
}

export const LargeTextContext = createContext(false);

/** True when the system's text size needs rows to stack and fixed controls to scroll. */
export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}
