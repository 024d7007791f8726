import { createContext, useContext } from 'react';
import { darkColors, lightColors, type Palette } from './colors';

export const PaletteContext = createContext(lightColors);

export function useColors(): Palette {
  return useContext(PaletteContext);
}

/** Builds a style sheet for each palette, and returns a hook that picks one. */
export function createStylesHook<Styles>(
  createStyles: (colors: Palette) => Styles,
) {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles(): Styles {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
