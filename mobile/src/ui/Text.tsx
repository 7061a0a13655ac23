import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { fonts, getTextColor, useTheme, type TextTone } from './theme';

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  pageTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  price: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'footnote', 'label'];
// Large variants scale less, as in the platforms' own type ramps, so that figures stay on one line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  pageTitle: 1.4,
  section: 1.6,
};

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  /** Defaults to `secondary` for caption, footnote and label, otherwise to `neutral`. */
  tone?: TextTone;
  weight?: keyof typeof fonts;
  align?: TextStyle['textAlign'];
  tabular?: boolean;
  strikethrough?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  align,
  tabular,
  strikethrough,
  style,
  ...textProps
}: TextProps): ReactNode {
  const theme = useTheme();
  const defaultTone = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'neutral';
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        styles.base,
        typography[variant],
        { color: getTextColor(theme, tone ?? defaultTone) },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        strikethrough && styles.strikethrough,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  strikethrough: { textDecorationLine: 'line-through' },
});
