import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface CardHeaderProps {
  title: string;
  /** A string is shown as a caption. */
  subtitle?: ReactNode;
  /** Typically a `Price` or a `StatusPill`. */
  trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, trailing }: CardHeaderProps): ReactNode {
  return (
    <Row wrap align="flex-start">
      <Stack gap="none" style={styles.text}>
        <Text variant="cardTitle">{title}</Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
