import type { ReactNode } from 'react';

import { Stack } from './Stack';
import { Text } from './Text';

/** A right-aligned figure above its unit, such as "$31.50" and "per tonne". */
export function Price({ value, caption }: { value: string; caption?: string }): ReactNode {
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="price">{value}</Text>
      {caption ? <Text variant="footnote">{caption}</Text> : null}
    </Stack>
  );
}
