import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** A primary button with a plus icon. */
  createAction?: Action;
  action?: ButtonProps;
  link?: Action;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  createAction,
  action,
  link,
}: EmptyStateProps): ReactNode {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      {illustration ?? (icon && <IconTile icon={icon} size={64} />)}
      <Stack gap="sm" style={styles.text}>
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Stack>
      <Stack gap="sm" align="center" style={styles.text}>
        {createAction && <Button icon={Plus} {...createAction} />}
        {action && <Button variant="outline" {...action} />}
        {link && <Button variant="link" {...link} />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: 48 },
  text: { width: '100%', maxWidth: 320 },
});
