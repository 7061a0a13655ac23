import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { buildNotification } from '../../../test/notificationFactories';
import { localNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expected) => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await localNotifications.getPermission()).toBe(expected);
});

test('displays at once, through a channel on Android', async () => {
  await localNotifications.display(buildNotification(), 'Notifications');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'notification-1',
      trigger: Platform.OS === 'android' ? { channelId: 'activity' } : null,
    }),
  );
});

test('reports the tap that launched the app, and clears it', () => {
  const notification = buildNotification();
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
    notification: { request: { content: { data: { notification } } } },
  });
  const listener = jest.fn();

  localNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(notification);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
