import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getButtonColors } from './buttonColors';
import { Dot } from './Dot';
import { Icon, type IconComponent } from './Icon';
import { radius, useTheme } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name; include the meaning of `badge` when it is set. */
  label: string;
  onPress: () => void;
  variant?: 'muted' | 'inverse' | 'primary' | 'plain';
  badge?: boolean;
  loading?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  badge,
  loading = false,
  disabled = false,
  testID,
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  const { background, content } = getButtonColors(theme, variant === 'plain' ? 'outline' : variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, { backgroundColor: background }]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={content} />
      ) : (
        <Icon icon={icon} color={content} />
      )}
      {badge && (
        <View style={[styles.badge, { borderColor: background }]}>
          <Dot color={theme.colors.primaryText} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.full },
  badge: { position: 'absolute', top: 8, right: 8, borderWidth: 1.5, borderRadius: radius.full },
});
