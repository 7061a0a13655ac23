import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'info' | 'error';
export type TextTone = Tone | 'secondary';

const lightColors = {
  primary: '#C9301C',
  onPrimary: '#FFFFFF',
  primaryText: '#C9301C',
  background: '#FFFFFF',
  card: '#FFFFFF',
  mutedSurface: '#F3F4F6',
  inverseSurface: '#0C1016',
  onInverse: '#F3F4F6',
  onInverseSecondary: '#A3ACB9',
  onInversePrimary: '#FF6B4F',
  text: '#111418',
  secondaryText: '#5B6472',
  cardBorder: '#E4E7EC',
  inputBorder: '#D5D9E0',
  track: '#E4E7EC',
  danger: '#B91C1C',
  positiveMark: '#15803D',
  pendingMark: '#F59E0B',
  hull: '#111418',
  hullDetail: '#39414D',
  deckFitting: '#5B6472',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  primaryText: '#FF6B4F',
  background: '#0C1016',
  card: '#141A22',
  mutedSurface: '#1B222C',
  inverseSurface: '#222A35',
  text: '#F3F4F6',
  secondaryText: '#A3ACB9',
  cardBorder: '#2A313C',
  inputBorder: '#39414D',
  track: '#2A313C',
  positiveMark: '#22C55E',
  hull: '#4A5565',
  hullDetail: '#222A35',
  deckFitting: '#8791A0',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, { text: string; tint: string }>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    neutral: { text: '#111418', tint: '#F3F4F6' },
    brand: { text: '#C9301C', tint: '#FDEEEB' },
    success: { text: '#166534', tint: '#DCFCE7' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    info: { text: '#1E40AF', tint: '#DBEAFE' },
    error: { text: '#B91C1C', tint: '#FEE2E2' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: {
    neutral: { text: '#F3F4F6', tint: '#1B222C' },
    brand: { text: '#FF6B4F', tint: '#331A17' },
    success: { text: '#86EFAC', tint: '#12301F' },
    warning: { text: '#FCD34D', tint: '#362A0E' },
    info: { text: '#93C5FD', tint: '#152545' },
    error: { text: '#FCA5A5', tint: '#3B1618' },
  },
};

function createInverseTheme(surface: string, mutedSurface: string): Theme {
  return {
    ...darkTheme,
    colors: {
      ...darkColors,
      background: surface,
      card: surface,
      mutedSurface,
      track: mutedSurface,
      cardBorder: mutedSurface,
    },
    tones: { ...darkTheme.tones, neutral: { text: darkColors.text, tint: mutedSurface } },
  };
}

/** The themes of content inside an `InverseSurface`, by system colour scheme. */
export const inverseThemes = {
  light: createInverseTheme(lightColors.inverseSurface, '#2A313C'),
  dark: createInverseTheme(darkColors.inverseSurface, '#343D4A'),
};

const CATEGORY_COLORS = [
  '#F59E0B',
  '#38A3F1',
  '#22B573',
  '#A879F7',
  '#F472A6',
  '#2CC5C0',
  '#A3B82E',
  '#C08457',
] as const;

/** Returns the colour of the data series at `index`; the palette repeats after eight series. */
export function getCategoryColor(index: number): string {
  return CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0];
}

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;
export const radius = { card: 12, hero: 16, full: 999 } as const;
export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 720;

export const InverseContext = createContext(false);

export function useTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  const isInverse = useContext(InverseContext);
  if (isInverse) return isDark ? inverseThemes.dark : inverseThemes.light;
  return isDark ? darkTheme : lightTheme;
}

export function getTextColor(theme: Theme, tone: TextTone): string {
  return tone === 'secondary' ? theme.colors.secondaryText : theme.tones[tone].text;
}
