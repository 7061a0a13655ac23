import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, radius, useTheme } from '../theme';

export const FIELD_PADDING = 14;

interface FieldBoxProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The outlined row that holds an input or a picked value. */
export function FieldBox({ children, isFocused, isInvalid }: FieldBoxProps): ReactNode {
  const { colors, tones } = useTheme();
  const validColor = isFocused ? colors.text : colors.inputBorder;
  return (
    <View style={styles.box}>
      <View
        style={[
          styles.outline,
          {
            backgroundColor: colors.card,
            borderColor: isInvalid ? tones.error.text : validColor,
            borderWidth: isInvalid || isFocused ? 2 : 1,
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  // A separate layer, so that a change of border width does not move the content.
  outline: { ...StyleSheet.absoluteFill, borderRadius: radius.card },
});
