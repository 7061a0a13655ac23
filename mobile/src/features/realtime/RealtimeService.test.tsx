import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { getSocket } from '../../../test/fakeSocket';
import { renderElement } from '../../../test/renderScreen';
import { Button, Text } from '../../ui';
import { useUnreadCount } from '../notifications/queries';
import { RealtimeService } from './RealtimeService';
import { useVoyageRoom } from './useVoyageRoom';

const COUNTS_URL = '/api/v1/notifications/unread-counts';
const JOIN_EVENT = ['voyage:join', { voyageId: 'voyage-1' }];

function setUnreadCount(count: number) {
  fakeApi.on('get', COUNTS_URL, { countsByOrgId: { 'org-1': count } });
}

function UnreadCount() {
  return <Text>{`Unread ${useUnreadCount()}`}</Text>;
}

function VoyageSubscriber({ name }: { name: string }) {
  const [voyageId, setVoyageId] = useState<string | null>('voyage-1');
  useVoyageRoom(voyageId);
  return <Button label={name} onPress={() => setVoyageId(null)} />;
}

async function renderConnected(children?: ReactNode) {
  setUnreadCount(0);
  const result = await renderElement(
    <>
      <RealtimeService />
      <UnreadCount />
      {children}
    </>,
  );
  await screen.findByText('Unread 0');
  await getSocket().receive('connect');
  setUnreadCount(1);
  return result;
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('authenticates as the active organization', async () => {
  await renderConnected();

  expect(getSocket().auth).toEqual({ token: 'token-1', orgId: 'org-1' });
});

test('refetches once for a burst of events', async () => {
  await renderConnected();

  await getSocket().receive('status', { entityType: 'booking' });
  await getSocket().receive('notification', {});

  expect(await screen.findByText('Unread 1')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', COUNTS_URL)).toHaveLength(2);
});

test('rejoins voyage rooms and refetches after a reconnect', async () => {
  await renderConnected(<VoyageSubscriber name="Map" />);

  await getSocket().receive('disconnect', 'transport close');
  await getSocket().receive('connect');

  expect(getSocket().sentEvents).toEqual([JOIN_EVENT, JOIN_EVENT]);
  expect(await screen.findByText('Unread 1')).toBeOnTheScreen();
});

test('leaves a voyage room with its last subscriber', async () => {
  await renderConnected(['Map', 'SOF'].map((name) => <VoyageSubscriber key={name} name={name} />));
  const leaveEvent = ['voyage:leave', { voyageId: 'voyage-1' }];

  fireEvent.press(screen.getByText('SOF'));
  expect(getSocket().sentEvents).not.toContainEqual(leaveEvent);
  fireEvent.press(screen.getByText('Map'));

  expect(getSocket().sentEvents).toContainEqual(leaveEvent);
});

test.each([
  ['in the background', (value: boolean) => focusManager.setFocused(value)],
  ['offline', (value: boolean) => onlineManager.setOnline(value)],
])('disconnects %s and refetches on return', async (_description, setIsAvailable) => {
  await renderConnected();

  await act(async () => setIsAvailable(false));
  expect(getSocket().active).toBe(false);
  await act(async () => setIsAvailable(true));
  expect(getSocket().active).toBe(true);
  await getSocket().receive('connect');

  expect(await screen.findByText('Unread 1')).toBeOnTheScreen();
});

test('signs out when the server drops the socket of a revoked session', async () => {
  const { sessionStore } = await renderElement(<RealtimeService />);
  fakeApi.on('get', '/api/v1/me', createErrorResponse(401, 'session_required', 'Sign in'));

  await getSocket().receive('disconnect', 'io server disconnect');

  await waitFor(() => expect(sessionStore.getState().session).toBeNull());
});
