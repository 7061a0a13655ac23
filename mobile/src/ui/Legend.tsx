import type { ReactNode } from 'react';

import { Dot } from './Dot';
import { Row } from './Row';
import { Text } from './Text';
import { spacing } from './theme';

export function Legend({
  items,
}: {
  items: readonly { label: string; color: string }[];
}): ReactNode {
  return (
    <Row wrap gap="xs" justify="center" style={{ columnGap: spacing.lg }}>
      {items.map(({ label, color }, index) => (
        <Row key={index} style={{ maxWidth: '100%', gap: 6 }}>
          <Dot color={color} />
          <Text variant="footnote">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}
