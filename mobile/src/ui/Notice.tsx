import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, spacing, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  brand: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  message: string;
  /** A bold sentence before `message`. */
  lead?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
  testID?: string;
}

export function Notice({
  message,
  lead,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
  testID,
}: NoticeProps): ReactNode {
  const { tones } = useTheme();
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Row
      align="flex-start"
      testID={testID}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon icon={icon} tone={tone} size={18} />
      <Stack gap="none" fill>
        <Text
          variant="caption"
          tone={tone}
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
        >
          {lead ? <Text variant="caption" tone={tone} weight="bold">{`${lead} `}</Text> : null}
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="caption" tone={tone} weight="semibold" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  action: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
