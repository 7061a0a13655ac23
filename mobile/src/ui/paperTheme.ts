// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle all of Paper.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { fonts, type Theme } from './theme';

const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
});

export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: paperFonts,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: tones.brand.tint,
      onPrimaryContainer: tones.brand.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.mutedSurface,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.onInversePrimary,
      outline: colors.inputBorder,
      outlineVariant: colors.cardBorder,
      error: tones.error.text,
    },
  };
}
