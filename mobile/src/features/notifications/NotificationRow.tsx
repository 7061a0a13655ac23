import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Route from 'lucide-react-native/icons/route';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import {
  Dot,
  IconTile,
  Row,
  spacing,
  Stack,
  Text,
  Touchable,
  useTheme,
  type IconComponent,
} from '../../ui';
import type { Notification } from './queries';

const CATEGORY_ICONS: Partial<Record<string, IconComponent>> = {
  booking: ClipboardCheck,
  payment: ArrowLeftRight,
  enquiry: MessageSquare,
  voyage: Route,
  market: Store,
  document: FileText,
  organization: Building,
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const { colors } = useTheme();
  const { kind, title, body, read } = notification;
  const [category = ''] = kind.split('.');
  const time = format.time(notification.at);
  return (
    <Touchable
      aria-label={t(read ? 'row.read' : 'row.unread', { title, body, time })}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile icon={CATEGORY_ICONS[category] ?? Bell} tone={read ? 'neutral' : 'brand'} />
      <Stack gap="none" fill>
        <Row align="flex-start" justify="space-between">
          <Text weight={read ? 'medium' : 'bold'}>{title}</Text>
          <Row style={styles.time}>
            {!read && <Dot color={colors.primaryText} />}
            <Text variant="footnote" tabular>
              {time}
            </Text>
          </Row>
        </Row>
        <Text variant="caption">{body}</Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  time: { paddingTop: 2 },
});
