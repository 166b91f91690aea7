import { StyleSheet } from 'react-native';

import type { Palette } from './palettes';
import { usePalette } from './ThemeProvider';

/** Returns a hook that gives the styles for the current palette, created once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(createStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
