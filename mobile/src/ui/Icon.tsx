import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTextColor, useTheme, type TextTone } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 20, tone = 'neutral', color }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? getTextColor(theme, tone)} />
    </View>
  );
}
