import type { ReactNode } from 'react';

import { Row } from './Row';
import { Text } from './Text';
import type { TextTone } from './theme';

export interface KeyValueRowProps {
  label: string;
  value: string;
  tone?: TextTone;
}

export function KeyValueRow({ label, value, tone }: KeyValueRowProps): ReactNode {
  return (
    <Row accessible wrap style={{ rowGap: 0 }}>
      <Text variant="bodySmall" tone="secondary">
        {label}
      </Text>
      <Text
        variant="bodySmall"
        tone={tone}
        weight="medium"
        align="right"
        tabular
        style={{ flexGrow: 1 }}
      >
        {value}
      </Text>
    </Row>
  );
}
