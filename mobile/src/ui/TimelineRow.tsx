import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Dot } from './Dot';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

const TIME_COLUMN_WIDTH = 54;

export interface TimelineRowProps {
  /** A short time or date, such as "06:10" or "4 Dec". */
  time: string;
  title: string;
  subtitle?: string;
  /** Draws an amber marker. */
  pending?: boolean;
  strikethrough?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Omits the connector to the next row. */
  isLast?: boolean;
}

export function TimelineRow({
  time,
  title,
  subtitle,
  pending,
  strikethrough,
  trailing,
  onPress,
  isLast,
}: TimelineRowProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const content = (
    <Row align="stretch" style={styles.row}>
      <Text
        variant="bodySmall"
        weight="semibold"
        tabular
        style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, 2), flexShrink: 0 }}
      >
        {time}
      </Text>
      <Stack gap="xs" align="center" style={styles.marker}>
        <Dot color={pending ? colors.pendingMark : colors.text} size={10} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.track }]} />}
      </Stack>
      <Row
        fill
        wrap
        gap="xs"
        align="flex-start"
        justify="space-between"
        style={!isLast && styles.spaced}
      >
        <Stack gap="none" style={styles.text}>
          <Text variant="bodyStrong" strikethrough={strikethrough}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Stack>
        {trailing}
      </Row>
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  marker: { paddingTop: 6, marginRight: spacing.xs },
  connector: { flex: 1, width: 2 },
  spaced: { paddingBottom: spacing.lg },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
