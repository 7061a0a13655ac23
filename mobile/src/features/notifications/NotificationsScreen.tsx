import { StackActions } from '@react-navigation/native';
import dayjs from 'dayjs';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, IconButton, PagedList, Screen, ScreenHeader } from '../../ui';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import {
  useMarkAllRead,
  useMarkRead,
  useNotifications,
  useUnreadCount,
  type Notification,
} from './queries';
import { getRecordRoute } from './recordRoute';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount() ?? 0;
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();

  function getDayTitle({ at }: Notification): string {
    if (dayjs().isSame(at, 'day')) return t('today');
    if (dayjs().subtract(1, 'day').isSame(at, 'day')) return t('yesterday');
    return format.day(at, undefined, { showWeekday: true });
  }

  function openNotification(notification: Notification): void {
    if (!notification.read) markRead.mutate(notification.id);
    const route = getRecordRoute(notification);
    if (route) navigation.dispatch(StackActions.push(route.name, route.params));
  }

  const header = (
    <ScreenHeader
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
      trailing={
        unreadCount > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            loading={markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} scroll={false}>
      <PagedList
        query={notifications}
        header={<PermissionNotice />}
        variant="row"
        keyExtractor={({ id }) => id}
        getSectionTitle={getDayTitle}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={<EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
}
