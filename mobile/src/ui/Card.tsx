import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { InverseContext, radius, spacing, useTheme, type Spacing } from './theme';
import { Touchable } from './Touchable';

export interface CardProps {
  children: ReactNode;
  /** `hero` is a dark surface whose descendants get the inverse theme. */
  variant?: 'outlined' | 'emphasized' | 'muted' | 'hero';
  /** An uppercase heading above the content. */
  label?: string;
  gap?: Spacing;
  padding?: Spacing;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  variant = 'outlined',
  label,
  gap = variant === 'hero' ? 'md' : 'sm',
  padding = 'lg',
  onPress,
  accessibilityLabel,
  style,
  testID,
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const surfaceStyle = {
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder },
    emphasized: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.text },
    muted: { backgroundColor: colors.mutedSurface },
    hero: { backgroundColor: colors.inverseSurface, borderRadius: radius.hero },
  }[variant];
  const containerProps = {
    testID,
    'aria-label': accessibilityLabel,
    style: [styles.card, surfaceStyle, { gap: spacing[gap], padding: spacing[padding] }, style],
  };
  const content = (
    <>
      {label !== undefined && (
        <Text variant="label" role="heading">
          {label}
        </Text>
      )}
      {children}
    </>
  );
  const card = onPress ? (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps}>{content}</View>
  );
  return variant === 'hero' ? <InverseContext value>{card}</InverseContext> : card;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
