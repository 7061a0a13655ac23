import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Dot } from './Dot';
import { Row } from './Row';
import { Text } from './Text';
import { radius, spacing, useTheme, type Tone } from './theme';

export function StatusPill({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { text, tint } = useTheme().tones[tone];
  return (
    <Row style={styles.container}>
      <Row style={[styles.pill, { backgroundColor: tint }]}>
        <Dot color={text} size={6} />
        <Text variant="footnote" tone={tone} weight="semibold">
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The outer row keeps the pill from stretching when its parent is a column.
  container: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
