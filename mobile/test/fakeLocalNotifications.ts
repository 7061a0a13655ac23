import type { LocalNotifications } from '../src/platform/localNotifications';

export function createFakeLocalNotifications(
  overrides: Partial<LocalNotifications> = {},
): LocalNotifications {
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    display: jest.fn(async () => {}),
    subscribeToTaps: () => () => {},
    dismissAll: jest.fn(async () => {}),
    ...overrides,
  };
}
