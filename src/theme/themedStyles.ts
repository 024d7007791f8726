import { createContext, useContext } from 'react';
import { lightColors, type Palette } from './colors';

export const PaletteContext = createContext(lightColors);

export function useColors(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that builds a palette's style sheet when it is first needed. */
export function createStylesHook<Styles>(
  createStyles: (colors: Palette) => Styles,
) {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const styles = stylesByPalette.get(colors) ?? createStyles(colors);
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
