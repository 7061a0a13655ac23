import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getButtonColors, type ButtonVariant } from './buttonColors';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  /** Keeps its natural width beside a `fill` button, and takes the line if the row wraps. */
  fillWhenWrapped?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  compact,
  fill,
  fillWhenWrapped,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactNode {
  const { background, content } = getButtonColors(useTheme(), variant);
  const isLink = variant === 'link';
  const isSmall = compact === true || isLink;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: variant === 'outline' ? content : background },
        isSmall && styles.small,
        isLink && styles.link,
        fillWhenWrapped && styles.fillWhenWrapped,
        fill && styles.fill,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size={16} color={content} />}
      {!loading && icon && <Icon icon={icon} size={isSmall ? 16 : 20} color={content} />}
      <Text
        variant={isSmall ? 'bodySmall' : 'body'}
        weight="semibold"
        align="center"
        style={{ color: content }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
  link: { paddingHorizontal: 0, gap: spacing.xs },
  fill: { flexGrow: 1000 },
  fillWhenWrapped: { flexGrow: 1 },
});
