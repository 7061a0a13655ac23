import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { createFakeLocalNotifications } from '../../../test/fakeLocalNotifications';
import { renderScreen } from '../../../test/renderScreen';
import { buildUser } from '../../../test/sessionFactories';
import { APP_LOCK_KEY } from './appLock';
import { NotificationPreferencesScreen } from './NotificationPreferencesScreen';
import { SettingsScreen } from './SettingsScreen';

const PREFERENCES_URL = '/api/v1/me/notification-preferences';

test('turns location sharing on', async () => {
  fakeApi.on('patch', '/api/v1/me', buildUser({ isSharingLocation: true }));
  await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('switch', { name: 'Share my location' }));

  expect(
    await screen.findByRole('switch', { name: 'Share my location', checked: true }),
  ).toBeOnTheScreen();
});

test('does not enable the lock for a user who cannot unlock it', async () => {
  const biometrics = { checkEnrollment: async () => true, verifyUser: async () => false };
  const { adapters } = await renderScreen(SettingsScreen, { adapters: { biometrics } });

  fireEvent.press(screen.getByRole('switch', { name: 'Biometric lock' }));

  await screen.findByText(/nothing changed/);
  expect(await adapters.storage.getItem(APP_LOCK_KEY)).toBeNull();
});

test('restores a notification switch whose change was not saved', async () => {
  const preference = { category: 'booking', isPushEnabled: true, isEmailEnabled: false };
  fakeApi.on('get', PREFERENCES_URL, createPage([preference]));
  fakeApi.on('patch', PREFERENCES_URL, NETWORK_FAILURE);
  await renderScreen(NotificationPreferencesScreen);

  fireEvent.press(await screen.findByRole('switch', { name: 'Bookings' }));

  await screen.findByRole('button', { name: 'Retry' });
  expect(fakeApi.getRequests('patch', PREFERENCES_URL)[0].body).toEqual({
    category: 'booking',
    isPushEnabled: false,
  });
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Bookings' })).toBeChecked());
});

test('links to the settings when the system blocks alerts', async () => {
  fakeApi.on('get', PREFERENCES_URL, createPage([]));
  const localNotifications = createFakeLocalNotifications({ getPermission: async () => 'denied' });
  const { adapters } = await renderScreen(NotificationPreferencesScreen, {
    adapters: { localNotifications },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(adapters.device.openSettings).toHaveBeenCalled();
});
