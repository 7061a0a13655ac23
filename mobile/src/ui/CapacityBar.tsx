import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSegments } from './fitSegments';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, useTheme, type Theme, type Tone } from './theme';

export interface BarSegment {
  /** The share of the bar, from 0 to 1. */
  fraction: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

export interface CapacityBarProps {
  segments: readonly BarSegment[];
  /** The accessible name. */
  label: string;
  /** The share of the bar, from 0 to 1, that stays empty before the first segment. */
  offset?: number;
  startCaption?: string;
  middleCaption?: string;
  endCaption?: string;
  width?: number;
}

function getSegmentColor(
  { colors, tones }: Theme,
  { color, tone = 'neutral' }: BarSegment,
): string {
  const markColors: Partial<Record<Tone, string>> = {
    success: colors.positiveMark,
    warning: colors.pendingMark,
  };
  return color ?? markColors[tone] ?? tones[tone].text;
}

export function CapacityBar({
  segments,
  label,
  offset = 0,
  startCaption,
  middleCaption,
  endCaption,
  width,
}: CapacityBarProps): ReactNode {
  const theme = useTheme();
  const fittedSegments = fitSegments(segments, offset);
  const filledPercent = 100 * fittedSegments.reduce((sum, { fraction }) => sum + fraction, 0);
  return (
    <Stack gap="sm" style={{ width }}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(filledPercent)}
        style={[styles.track, { backgroundColor: theme.colors.track }]}
      >
        <View
          style={[
            styles.filled,
            { left: `${100 * (fittedSegments[0]?.start ?? 0)}%`, width: `${filledPercent}%` },
          ]}
        >
          {fittedSegments.map((segment, index) => (
            <View
              key={index}
              style={{
                flex: 100 * segment.fraction,
                backgroundColor: getSegmentColor(theme, segment),
              }}
            />
          ))}
        </View>
      </View>
      {[startCaption, middleCaption, endCaption].some(Boolean) && (
        <Row justify="space-between" align="flex-start">
          <Text variant="footnote">{startCaption}</Text>
          {middleCaption ? (
            <Text variant="footnote" tone="neutral" weight="semibold" align="center">
              {middleCaption}
            </Text>
          ) : null}
          <Text variant="footnote" align="right">
            {endCaption}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 7, borderRadius: radius.full },
  filled: { height: '100%', flexDirection: 'row', borderRadius: radius.full, overflow: 'hidden' },
});
