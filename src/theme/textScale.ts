import { createContext, useContext } from 'react';

// The window's width divided by the font scale. Below it, a column beside a picture breaks words.
const MIN_WIDTH_FOR_COLUMNS = 250;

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
