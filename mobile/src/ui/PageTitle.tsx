import type { ReactNode } from 'react';

import { SectionTitle, type SectionTitleProps } from './SectionTitle';
import { Stack } from './Stack';
import { Text } from './Text';

export function PageTitle({
  subtitle,
  ...titleProps
}: Omit<SectionTitleProps, 'variant'> & { subtitle?: string }): ReactNode {
  return (
    <Stack gap="sm">
      <SectionTitle variant="pageTitle" {...titleProps} />
      {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
    </Stack>
  );
}
