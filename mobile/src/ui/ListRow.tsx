import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing, type Tone } from './theme';
import { Touchable } from './Touchable';

/** The window width, in points at normal text size, that fits `value` beside the title. */
const MIN_INLINE_VALUE_WIDTH = 350;
const CHECK_SIZE = 20;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A caption above the title. */
  overline?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** An amount or a status pill. It moves below the text on a narrow window or at large text. */
  value?: ReactNode;
  /** A control or an icon, which always stays at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `value`, `trailing` or `selected`. */
  chevron?: boolean;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  overline,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  selected,
  chevron = Boolean(onPress) && !value && !trailing && selected === undefined,
  destructive,
  disabled,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = width / fontScale >= MIN_INLINE_VALUE_WIDTH;
  const destructiveTone = destructive ? 'error' : undefined;
  const containerProps = { testID, 'aria-label': accessibilityLabel, style: styles.row };
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={destructiveTone ?? tone} />)}
      <Stack gap="none" fill>
        {overline ? <Text variant="footnote">{overline}</Text> : null}
        <Text variant={overline ? 'price' : 'bodyStrong'} tone={destructiveTone}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {value && !isValueInline ? <View style={styles.stackedValue}>{value}</View> : null}
      </Stack>
      {value && isValueInline ? <View style={styles.trailing}>{value}</View> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {selected !== undefined && (
        <View style={styles.check}>
          {selected && <Icon icon={Check} tone="brand" size={CHECK_SIZE} />}
        </View>
      )}
      {chevron && <Icon icon={ChevronRight} tone="secondary" size={18} />}
    </>
  );
  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable
      {...containerProps}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
  stackedValue: { flexDirection: 'row', paddingTop: spacing.xs },
  check: { width: CHECK_SIZE },
});
