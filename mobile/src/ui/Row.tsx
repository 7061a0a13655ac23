import type { ReactNode } from 'react';

import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ wrap, style, ...stackProps }: RowProps): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      {...stackProps}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
