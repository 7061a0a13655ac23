import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { InverseSurface } from './InverseSurface';
import { Text } from './Text';
import { spacing } from './theme';

interface BannerProps {
  message: string;
  icon?: IconComponent;
  action?: Action;
}

/** A dark full-width strip for a condition that affects the whole screen. */
export function Banner({ message, icon, action }: BannerProps): ReactNode {
  return (
    <InverseSurface style={styles.banner}>
      {icon && <Icon icon={icon} size={16} />}
      <Text
        variant="caption"
        tone="neutral"
        weight="medium"
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </InverseSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { paddingVertical: spacing.sm },
});
