import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Schema } from '../../core/api/types';
import type { LocalNotifications } from '../localNotifications';

const CHANNEL_ID = 'activity';

// Without a handler, the system shows nothing while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const localNotifications: LocalNotifications = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission(channelName) {
    await createChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async display(notification, channelName) {
    // Android 12 and earlier grant the permission without `requestPermission`.
    await createChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      // The server may deliver an event twice; the same identifier replaces the first.
      identifier: notification.id,
      content: { title: notification.title, body: notification.body, data: { notification } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const notification = response?.notification.request.content.data?.notification;
      if (!notification) return;
      Notifications.clearLastNotificationResponse();
      listener(notification as Schema<'NotificationResponse'>);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,
};

/** Android 13 shows its permission dialog only once a channel exists. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}
