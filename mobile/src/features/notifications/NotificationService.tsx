import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../ui';
import { useSocketEvent } from '../realtime';
import { useUser } from '../session';
import { SessionContext } from '../session/useSession';
import { useMarkRecordRead, useUnreadCount, type Notification } from './queries';
import { useOpenRecord } from './useOpenRecord';

/**
 * Displays each notification that arrives over the socket, opens its record on a tap, and marks
 * those of the open record as read.
 */
export function NotificationService(): null {
  const { t } = useTranslation('notifications');
  const { localNotifications, reportError } = usePlatform();
  const navigation = useNavigation();
  const currentUserId = useUser().id;
  const visibleRecord = useOpenRecord();
  const unreadCount = useUnreadCount();

  const markRecordRead = useEffectEvent(useMarkRecordRead().mutate);
  useEffect(() => {
    if (visibleRecord && unreadCount) markRecordRead(visibleRecord);
  }, [visibleRecord, unreadCount]);

  function openRecord({ id, userId, orgId, entityType, entityId }: Notification): void {
    if (userId !== currentUserId) return;
    navigation.navigate('RecordLink', { entityType, entityId, orgId, notificationId: id });
  }

  async function displayNotification(notification: Notification): Promise<void> {
    if ((await localNotifications.getPermission()) === 'granted') {
      await localNotifications.display(notification, t('title'));
    } else {
      const action = { label: t('open'), onPress: () => openRecord(notification) };
      showToast({ message: notification.title, icon: Bell, action });
    }
  }

  useSocketEvent('notification', (notification) => {
    const { entityType, entityId, isSilent } = notification;
    const isInOpenThread = entityType === 'enquiry' && entityId === visibleRecord?.entityId;
    if (!isSilent && !isInOpenThread) displayNotification(notification).catch(reportError);
  });

  const handleTap = useEffectEvent(openRecord);
  useEffect(
    () => localNotifications.subscribeToTaps((notification) => handleTap(notification)),
    [localNotifications],
  );

  // The phone's next user must not read them.
  const sessionStore = useContext(SessionContext);
  useEffect(
    () =>
      sessionStore?.subscribe(({ session }) => {
        if (!session) localNotifications.dismissAll().catch(reportError);
      }),
    [sessionStore, localNotifications, reportError],
  );

  return null;
}
