import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { radius, useTheme } from './theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 12 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, radius.card),
        backgroundColor: colors.track,
        opacity: 0.65,
      }}
    />
  );
}
