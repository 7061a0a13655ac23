import type { Schema } from '../../../mobile/src/core/api/types';
import type {
  LocalNotifications,
  NotificationPermission as Permission,
} from '../../../mobile/src/platform/localNotifications';

const tapListeners = new Set<(notification: Schema<'NotificationResponse'>) => void>();
const displayedNotifications: Notification[] = [];

function convertPermission(permission: NotificationPermission): Permission {
  return permission === 'default' ? 'undetermined' : permission;
}

export const browserNotifications: LocalNotifications = {
  getPermission: async () => convertPermission(Notification.permission),
  requestPermission: async () => convertPermission(await Notification.requestPermission()),
  async display(notification) {
    const { id, title, body } = notification;
    const displayedNotification = new Notification(title, { body, tag: id });
    displayedNotification.onclick = () =>
      tapListeners.forEach((listener) => listener(notification));
    displayedNotifications.push(displayedNotification);
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  async dismissAll() {
    displayedNotifications.splice(0).forEach((notification) => notification.close());
  },
};
