import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { spacing, type TextTone } from './theme';

/** The window width, in points at normal text size, that one column needs. */
const MIN_COLUMN_WIDTHS = { spec: 115, count: 105 };

export interface Stat {
  label: string;
  value: string;
  tone?: TextTone;
  onPress?: () => void;
}

interface StatGridProps {
  stats: readonly Stat[];
  /** The maximum; narrow windows and large text get fewer columns. */
  columnCount?: number;
  /** `spec` puts an uppercase label above the value, `count` a large value above the label. */
  variant?: 'spec' | 'count';
}

export function StatGrid({ stats, columnCount = 3, variant = 'spec' }: StatGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.max(
    1,
    Math.floor(width / fontScale / MIN_COLUMN_WIDTHS[variant]),
  );
  const flexBasis = `${Math.floor(100 / Math.min(columnCount, fittingColumnCount))}%` as const;
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, tone, onPress }) => (
        <View key={label} style={[styles.cell, { flexBasis }]}>
          <Card variant="muted" gap="none" padding="md" onPress={onPress} style={styles.tile}>
            {variant === 'spec' && <Text variant="label">{label}</Text>}
            <Text variant={variant === 'spec' ? 'cardTitle' : 'section'} tone={tone}>
              {value}
            </Text>
            {variant === 'count' && <Text variant="footnote">{label}</Text>}
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, padding: spacing.xs },
  tile: { flexGrow: 1, justifyContent: 'flex-start' },
});
