import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palette';

const tinted = (base: MD3Theme, palette: Palette): MD3Theme => ({
  ...base,
  colors: {
    ...base.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.primaryTint,
    onPrimaryContainer: palette.primary,
    secondary: palette.accent,
    secondaryContainer: palette.primaryTint,
    onSecondaryContainer: palette.primary,
    background: palette.page,
    surface: palette.surface,
    surfaceVariant: palette.fill,
    onSurface: palette.text,
    onSurfaceVariant: palette.textMuted,
    outline: palette.outline,
    outlineVariant: palette.border,
    error: palette.danger,
    backdrop: palette.scrim,
    elevation: {
      ...base.colors.elevation,
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
    },
  },
});

export const paperThemes = {
  light: tinted(MD3LightTheme, lightPalette),
  dark: tinted(MD3DarkTheme, darkPalette),
};
