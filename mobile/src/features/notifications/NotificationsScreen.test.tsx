import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createErrorResponse, createPage, fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { buildNotification } from '../../../test/notificationFactories';
import { renderScreen } from '../../../test/renderScreen';
import { NotificationsScreen } from './NotificationsScreen';

const READ_URL = '/api/v1/notifications/notification-1/read';

function setNotifications(notifications: ReturnType<typeof buildNotification>[]) {
  fakeApi.on('get', '/api/v1/notifications', createPage(notifications));
  fakeApi.on('get', '/api/v1/notifications/unread-counts', {
    countsByOrgId: { 'org-1': notifications.filter(({ read }) => !read).length },
  });
}

test('groups notifications by day', async () => {
  const yesterday = dayjs().subtract(1, 'day').toISOString();
  setNotifications([buildNotification(), buildNotification({ id: 'older', at: yesterday })]);
  await renderScreen(NotificationsScreen);

  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('opens the record and marks its notification read', async () => {
  setNotifications([buildNotification()]);
  fakeApi.on('post', READ_URL, buildNotification({ read: true }));
  const { getCurrentRoute } = await renderScreen(NotificationsScreen);

  fireEvent.press(await screen.findByRole('button', { name: /^Unread: Booking confirmed/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Booking', params: { bookingId: 'booking-1' } });
  await waitFor(() => expect(fakeApi.getRequests('post', READ_URL)).toHaveLength(1));
});

test('opens the record when the API is unreachable', async () => {
  setNotifications([buildNotification()]);
  fakeApi.on('post', READ_URL, NETWORK_FAILURE);
  const { getCurrentRoute } = await renderScreen(NotificationsScreen);

  fireEvent.press(await screen.findByText('Booking confirmed'));

  await waitFor(() => expect(fakeApi.getRequests('post', READ_URL)).toHaveLength(1));
  expect(getCurrentRoute()?.name).toBe('Booking');
});

test('marks all notifications read', async () => {
  setNotifications([buildNotification()]);
  fakeApi.on('post', '/api/v1/notifications/read-all', () =>
    setNotifications([buildNotification({ read: true })]),
  );
  await renderScreen(NotificationsScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByRole('button', { name: /^Booking confirmed/ })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('1 unread')).toBeNull());
});

test('explains an empty list', async () => {
  setNotifications([]);
  await renderScreen(NotificationsScreen);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('offers a retry when loading fails', async () => {
  setNotifications([]);
  fakeApi.on('get', '/api/v1/notifications', createErrorResponse(503, 'unavailable', 'Try later'));
  await renderScreen(NotificationsScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
