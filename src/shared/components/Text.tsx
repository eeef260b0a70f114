import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type PaletteColor, typeScale, typeStyle, type TypeVariant, usePalette } from '@shared/design';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: PaletteColor;
  /** Bounds the system's text size where space cannot grow, as over the riding map. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxScale = typeScale[variant].maxScale,
  style,
  ...rest
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[typeStyle(variant, maxScale), { color: palette[color] }, style]}
      {...rest}
    />
  );
}
