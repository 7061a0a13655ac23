import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_TARGET, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.mutedSurface }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.text }]}>
              <Text
                variant="bodySmall"
                weight="medium"
                align="center"
                maxFontSizeMultiplier={1.5}
                style={{ color: isSelected ? colors.background : colors.secondaryText }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: MIN_TOUCH_TARGET / 2 },
  segment: { flex: 1, padding: spacing.xs },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: MIN_TOUCH_TARGET / 2 - spacing.xs,
  },
});
