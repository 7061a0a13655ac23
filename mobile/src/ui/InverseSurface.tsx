import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { InverseContext, useTheme } from './theme';

/** A dark surface in both colour schemes. Its descendants get the matching theme from `useTheme`. */
export function InverseSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <InverseContext value>
      <View {...viewProps} style={[{ backgroundColor: colors.inverseSurface }, style]} />
    </InverseContext>
  );
}
