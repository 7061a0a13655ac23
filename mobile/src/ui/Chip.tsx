import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  selected?: boolean;
  /** Adds a remove button after the label. */
  onRemove?: () => void;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  testID?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  selected,
  onRemove,
  disabled,
  role = 'button',
  testID,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const contentColor = selected ? colors.background : colors.text;
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: selected ? colors.text : colors.background,
            borderColor: selected ? colors.text : colors.inputBorder,
          },
        ]}
      />
      <Touchable
        role={role}
        aria-checked={isCheckable ? selected === true : undefined}
        accessibilityState={isCheckable ? undefined : { selected }}
        disabled={disabled}
        onPress={() => onPress()}
        testID={testID}
        style={[styles.content, onRemove && styles.removableContent]}
      >
        {icon && <Icon icon={icon} size={14} color={contentColor} />}
        <Text variant="caption" weight="medium" style={{ color: contentColor }}>
          {label}
        </Text>
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('removeItem', { name: label })}
          disabled={disabled}
          onPress={() => onRemove()}
          style={styles.remove}
        >
          <Icon icon={X} size={14} color={contentColor} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', maxWidth: '100%' },
  // The pill is drawn 36 high inside the 44 pt touch target.
  pill: {
    ...StyleSheet.absoluteFill,
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  removableContent: { paddingRight: 0 },
  remove: { width: MIN_TOUCH_TARGET, marginLeft: -spacing.sm, alignItems: 'center' },
});
