import { StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';
import { textScale } from './textScale';
import { typeScale, type TypeVariant } from './tokens';
import { useIsDark } from './useIsDark';

export const usePalette = (): Palette => (useIsDark() ? darkPalette : lightPalette);

/** How much larger than normal the rider has set text, for layouts that stack when it is large. */
export const useTextScale = (): number => useWindowDimensions().fontScale * textScale;

/** From here on, decoration gives its room to the words. */
export const useHasLargeText = (): boolean => useTextScale() >= 1.4;

/** Turns a style sheet that depends on the palette into a hook. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightPalette));
  const dark = StyleSheet.create(build(darkPalette));
  return function useStyles(): Styles {
    return useIsDark() ? dark : light;
  };
}

export function typeStyle(variant: TypeVariant, maxScale: number = typeScale[variant].maxScale): TextStyle {
  const { size, weight, leading } = typeScale[variant];
  const fontSize = size * Math.min(textScale, maxScale);
  return { fontSize, fontWeight: weight, lineHeight: Math.round(fontSize * leading) };
}
