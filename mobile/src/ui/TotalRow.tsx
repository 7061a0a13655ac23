import type { ReactNode } from 'react';

import { Divider } from './Divider';
import type { KeyValueRowProps } from './KeyValueRow';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

export function TotalRow({ label, value, tone }: KeyValueRowProps): ReactNode {
  return (
    <Stack style={{ marginTop: spacing.xs }}>
      <Divider />
      <Row accessible wrap style={{ rowGap: 0 }}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="section" tone={tone} align="right" tabular style={{ flexGrow: 1 }}>
          {value}
        </Text>
      </Row>
    </Stack>
  );
}
