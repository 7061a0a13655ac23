import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import { CONTROL_HEIGHT, spacing } from '../theme';
import { Touchable } from '../Touchable';
import { FIELD_PADDING, FieldBox } from './FieldBox';

export interface PickerButtonProps {
  label: string;
  /** The picked value as the user reads it. */
  text: string | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconComponent;
  /** Replaces the icon with a clear button. */
  onClear?: () => void;
  error?: string;
  disabled?: boolean;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  onPress,
  placeholder,
  icon = ChevronDown,
  onClear,
  error,
  disabled,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation('fields');
  return (
    <FieldBox isInvalid={Boolean(error)}>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text }}
        accessibilityHint={error}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.button, !onClear && styles.buttonWithIcon]}
      >
        <Text numberOfLines={2} tone={text ? 'neutral' : 'secondary'} style={styles.text}>
          {text || (placeholder ?? t('picker.placeholder'))}
        </Text>
        {!onClear && <Icon icon={icon} size={18} />}
      </Touchable>
      {onClear && (
        <Touchable
          aria-label={t('picker.clear', { label })}
          disabled={disabled}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon icon={X} size={18} tone="secondary" />
        </Touchable>
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: FIELD_PADDING,
    paddingVertical: spacing.xs,
  },
  buttonWithIcon: { paddingRight: FIELD_PADDING },
  text: { flex: 1 },
  clearButton: { alignItems: 'center' },
});
