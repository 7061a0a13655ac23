import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from './theme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Stack({
  gap = 'md',
  padding = 'none',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        {
          gap: spacing[gap],
          padding: spacing[padding],
          alignItems: align,
          justifyContent: justify,
        },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
