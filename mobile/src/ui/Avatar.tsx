import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { getButtonColors } from './buttonColors';
import { fonts, useTheme } from './theme';

interface AvatarProps {
  name: string;
  size?: number;
  variant?: 'inverse' | 'brand' | 'muted';
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40, variant = 'inverse' }: AvatarProps): ReactNode {
  const { background, content } = getButtonColors(
    useTheme(),
    variant === 'brand' ? 'primary' : variant,
  );
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={content}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: background }}
      labelStyle={{ fontFamily: fonts.bold, fontSize: Math.max(12, size * 0.33), lineHeight: size }}
    />
  );
}
