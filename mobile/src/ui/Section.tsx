import type { ReactNode } from 'react';

import { SectionTitle, type SectionTitleProps } from './SectionTitle';
import { Stack } from './Stack';

export function Section({
  children,
  ...titleProps
}: SectionTitleProps & { children: ReactNode }): ReactNode {
  return (
    <Stack>
      <SectionTitle {...titleProps} />
      {children}
    </Stack>
  );
}
