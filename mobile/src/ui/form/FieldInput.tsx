import { type ReactNode, useRef, useState } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useIsInSheet } from '../Sheet';
import { Text, typography } from '../Text';
import { CONTROL_HEIGHT, fonts, spacing, useTheme } from '../theme';
import { FIELD_PADDING, FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { useFieldFocus } from './useFieldFocus';

export interface InputOptions extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'onChangeText' | 'onBlur' | 'style'
> {
  /** A unit shown at the end of the input. */
  suffix?: string;
}

interface FieldInputProps extends InputOptions {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  registerHandle: RefCallBack;
  error?: string;
  hint?: string;
  footer?: ReactNode;
  disabled?: boolean;
}

/** The labelled text input of the text, number and position fields. */
export function FieldInput({
  label,
  error,
  hint,
  footer,
  suffix,
  disabled,
  registerHandle,
  onFocus,
  onBlur,
  ...inputProps
}: FieldInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = usePlatform();
  const Input = useIsInSheet() ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const frameRef = useFieldFocus(registerHandle, inputRef);

  return (
    <FieldFrame ref={frameRef} label={label} error={error} hint={hint} footer={footer}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        <Input
          ref={(input?: TextInput | null) => {
            inputRef.current = input ?? null;
          }}
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          readOnly={disabled}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[
            styles.input,
            { color: disabled ? colors.secondaryText : colors.text },
            inputProps.multiline && styles.multilineInput,
            suffix !== undefined && styles.suffixedInput,
          ]}
        />
        {suffix !== undefined && (
          <Text variant="caption" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: FIELD_PADDING,
    paddingRight: FIELD_PADDING,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // FieldBox draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 2 * CONTROL_HEIGHT,
    maxHeight: 4 * CONTROL_HEIGHT,
    paddingTop: FIELD_PADDING,
    paddingBottom: FIELD_PADDING,
    textAlignVertical: 'top',
  },
  suffixedInput: { paddingRight: spacing.xs },
  suffix: { position: 'relative', flexShrink: 0, paddingRight: FIELD_PADDING },
});
