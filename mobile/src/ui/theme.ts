import { useColorScheme } from 'react-native';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'info' | 'error';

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

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { card: 12, hero: 16, full: 999 } as const;
export const MIN_TOUCH_TARGET = 44;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
