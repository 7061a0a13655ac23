import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { createFakeLocalNotifications } from '../../../test/fakeLocalNotifications';
import { buildNotification } from '../../../test/notificationFactories';
import { renderApp } from '../../../test/renderApp';
import { buildMembership, buildSession } from '../../../test/sessionFactories';

jest.mock('../home/HomeScreen', () => ({ HomeScreen: () => null }));
jest.mock('../../shell/TabHeader', () => ({ TabHeader: () => null }));

test('opens the record of the tap that launched the app, in its organization', async () => {
  const bookingUrl = '/api/v1/bookings/booking-1';
  const readUrl = '/api/v1/notifications/notification-1/read';
  const launchTaps = [buildNotification({ orgId: 'org-2' })];
  fakeApi.on('get', bookingUrl, createErrorResponse(404, 'not_found', 'Not found'));
  fakeApi.on('post', readUrl, buildNotification({ read: true }));
  const localNotifications = createFakeLocalNotifications({
    subscribeToTaps(listener) {
      launchTaps.splice(0).forEach(listener);
      return () => {};
    },
  });

  await renderApp({
    session: buildSession({ memberships: [buildMembership(), buildMembership({ id: 'org-2' })] }),
    adapters: { localNotifications },
  });

  expect(await screen.findByRole('heading', { name: 'Booking' })).toBeOnTheScreen();
  const requests = [fakeApi.getRequests('get', bookingUrl), fakeApi.getRequests('post', readUrl)];
  expect(requests.flat().map(({ headers }) => headers['X-Organization-Id'])).toEqual([
    'org-2',
    'org-2',
  ]);
});

test("closes the previous organization's screens before it switches", async () => {
  const notFound = createErrorResponse(404, 'not_found', 'Not found');
  fakeApi.on('get', '/api/v1/bookings/booking-1', notFound);
  fakeApi.on('get', '/api/v1/bookings/booking-2', notFound);
  fakeApi.on('post', '/api/v1/notifications/notification-1/read', buildNotification());
  const subscribeToTaps = jest.fn().mockReturnValue(() => {});
  await renderApp({
    session: buildSession({ memberships: [buildMembership(), buildMembership({ id: 'org-2' })] }),
    adapters: { localNotifications: createFakeLocalNotifications({ subscribeToTaps }) },
  });
  const getOrganizationIds = (bookingId: string) =>
    fakeApi
      .getRequests('get', `/api/v1/bookings/${bookingId}`)
      .map(({ headers }) => headers['X-Organization-Id']);

  for (const overrides of [{}, { orgId: 'org-2', entityId: 'booking-2' }]) {
    await act(async () => subscribeToTaps.mock.lastCall[0](buildNotification(overrides)));
  }

  await waitFor(() => expect(getOrganizationIds('booking-2')).toEqual(['org-2']));
  expect(getOrganizationIds('booking-1')).toEqual(['org-1']);
});
