import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../test/fakeAdapters';
import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { buildNotification } from '../../../test/notificationFactories';
import { renderElement } from '../../../test/renderScreen';
import { Text } from '../../ui';
import { getPagedItems, usePagedQuery } from '../session';
import { useReadCache } from './useReadCache';

const LIST_URL = '/api/v1/notifications';

let renderedTitles: string[] = [];
let storage = createMemoryStorage();

function Title() {
  const title = getPagedItems(usePagedQuery(LIST_URL))[0]?.title ?? 'No data';
  renderedTitles.push(title);
  return <Text>{title}</Text>;
}

function CachedTitle() {
  return useReadCache(true) && <Title />;
}

function startApp() {
  renderedTitles = [];
  return renderElement(<CachedTitle />, { adapters: { storage } });
}

async function getCacheKeys() {
  return (await storage.getAllKeys()).filter((key) => key.startsWith('cache:'));
}

beforeEach(async () => {
  storage = createMemoryStorage();
  fakeApi.on('get', LIST_URL, createPage([buildNotification()]));
  await startApp();
  await screen.findByText('Booking confirmed');
  screen.unmount();
});

afterEach(() => jest.restoreAllMocks());

test('draws a viewed response in the first render, offline and 60 days later', async () => {
  onlineManager.setOnline(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60 * 24 * 60 * 60 * 1000);

  await startApp();

  expect(renderedTitles[0]).toBe('Booking confirmed');
});

test('refetches a restored response', async () => {
  fakeApi.on('get', LIST_URL, createPage([buildNotification({ title: 'Deposit paid' })]));

  await startApp();

  expect(await screen.findByText('Deposit paid')).toBeOnTheScreen();
});

test('deletes a response once the server refuses it', async () => {
  fakeApi.on('get', LIST_URL, createErrorResponse(404, 'not_found', 'Not found'));

  await startApp();

  await waitFor(async () => expect(await getCacheKeys()).toEqual([]));
});

test('deletes every response at sign-out', async () => {
  fakeApi.on('delete', '/api/v1/auth/sessions/current');
  const { sessionStore } = await startApp();
  expect(await getCacheKeys()).toHaveLength(1);

  await act(() => sessionStore.getState().actions.signOut());

  await waitFor(async () => expect(await getCacheKeys()).toEqual([]));
});
