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
  padding,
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

          alignItems: align,
          justifyContent: justify,
        },
        padding && { padding: spacing[padding] },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
