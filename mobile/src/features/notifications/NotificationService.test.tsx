import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { fakeApi } from '../../../test/fakeApi';
import { createFakeLocalNotifications } from '../../../test/fakeLocalNotifications';
import { getSocket } from '../../../test/fakeSocket';
import { buildNotification } from '../../../test/notificationFactories';
import { renderElement } from '../../../test/renderScreen';
import type { LocalNotifications } from '../../platform/localNotifications';
import { Button } from '../../ui';
import { RealtimeService } from '../realtime/RealtimeService';
import { NotificationService } from './NotificationService';
import { PermissionNotice } from './PermissionNotice';

const UNREAD_URL = '/api/v1/notifications/unread-counts';
const READ_RECORD_URL = '/api/v1/notifications/read-record';
const LINK_ROUTE = {
  name: 'RecordLink',
  params: { entityId: 'booking-1', orgId: 'org-1', notificationId: 'notification-1' },
};

async function renderService(overrides: Partial<LocalNotifications> = {}, content?: ReactNode) {
  const localNotifications = createFakeLocalNotifications(overrides);
  const element = (
    <>
      <RealtimeService />
      <NotificationService />
      <PermissionNotice />
      {content}
    </>
  );
  return {
    localNotifications,
    ...(await renderElement(element, { adapters: { localNotifications } })),
  };
}

async function renderServiceOverEnquiry() {
  function EnquiryOpener() {
    const navigation = useNavigation();
    const openEnquiry = () => navigation.navigate('Enquiry', { enquiryId: 'enquiry-1' });
    return <Button label="Open enquiry" onPress={openEnquiry} />;
  }
  const rendered = await renderService({}, <EnquiryOpener />);
  await act(async () => fireEvent.press(screen.getByText('Open enquiry')));
  return rendered;
}

async function tapNotification(notification: ReturnType<typeof buildNotification>) {
  const subscribeToTaps = jest.fn().mockReturnValue(() => {});
  const { getCurrentRoute } = await renderService({ subscribeToTaps });
  act(() => subscribeToTaps.mock.lastCall?.[0](notification));
  return getCurrentRoute();
}

test('displays a notification through the system', async () => {
  const { localNotifications } = await renderService();
  const notification = buildNotification();

  await getSocket().receive('notification', notification);

  expect(localNotifications.display).toHaveBeenCalledWith(notification, 'Notifications');
});

test('shows a toast that opens the record when permission is denied', async () => {
  const { getCurrentRoute } = await renderService({ getPermission: async () => 'denied' });

  await getSocket().receive('notification', buildNotification());
  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

  expect(getCurrentRoute()).toMatchObject(LINK_ROUTE);
});

test('opens the record of a tapped notification', async () => {
  expect(await tapNotification(buildNotification())).toMatchObject(LINK_ROUTE);
});

test("ignores a tap on another user's notification", async () => {
  const route = await tapNotification(buildNotification({ userId: 'user-2' }));

  expect(route?.name).toBe('ScreenUnderTest');
});

test('asks for permission only on request', async () => {
  const requestPermission = jest.fn(async () => 'granted' as const);
  await renderService({ getPermission: async () => 'undetermined', requestPermission });
  expect(requestPermission).not.toHaveBeenCalled();

  fireEvent.press(await screen.findByText('Turn on alerts'));

  await waitFor(() => expect(screen.queryByText('Turn on alerts')).toBeNull());
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('dismisses displayed notifications at sign-out', async () => {
  fakeApi.on('delete', '/api/v1/auth/sessions/current');
  const { localNotifications, sessionStore } = await renderService();

  await act(() => sessionStore.getState().actions.signOut());

  expect(localNotifications.dismissAll).toHaveBeenCalled();
});

test('does not display a notification whose category has push turned off', async () => {
  const { localNotifications } = await renderService();

  await getSocket().receive('notification', buildNotification({ isSilent: true }));

  expect(localNotifications.display).not.toHaveBeenCalled();
});

test('does not display a message of the open enquiry', async () => {
  const { localNotifications } = await renderServiceOverEnquiry();
  const notification = buildNotification({ entityType: 'enquiry', entityId: 'enquiry-1' });

  await getSocket().receive('notification', notification);

  expect(localNotifications.display).not.toHaveBeenCalled();
});

test('marks the notifications of the open record as read', async () => {
  fakeApi.on('get', UNREAD_URL, { countsByOrgId: { 'org-1': 2 } });
  fakeApi.on('post', READ_RECORD_URL);

  await renderServiceOverEnquiry();

  await waitFor(() =>
    expect(fakeApi.getRequests('post', READ_RECORD_URL)).toMatchObject([
      { body: { entityType: 'enquiry', entityId: 'enquiry-1' } },
    ]),
  );
});
