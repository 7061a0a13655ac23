import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { radius, Row, Text, useTheme } from '../../ui';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  /** Receives digits only, so a pasted "123 456" works. */
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input over six boxes, so that paste and one-time-code autofill work natively. */
export function CodeInput({ label, value, onChange, isInvalid }: CodeInputProps): ReactNode {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderStyle(index: number): { borderColor: string; borderWidth: number } {
    if (isInvalid) return { borderColor: tones.error.text, borderWidth: 2 };
    if (isFocused && index === value.length) return { borderColor: colors.text, borderWidth: 2 };
    return { borderColor: colors.inputBorder, borderWidth: 1 };
  }

  return (
    <View style={styles.container}>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, getBorderStyle(index)]}>
            <Text variant="pageTitle" tabular>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 420 },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
