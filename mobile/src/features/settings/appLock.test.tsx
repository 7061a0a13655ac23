import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';
import { buildSession } from '../../../test/sessionFactories';
import { APP_LOCK_KEY, GRACE_PERIOD_MS } from './appLock';

const CONTENT = 'Your organization';
const LOCKED = 'Keelway is locked';

afterEach(() => jest.restoreAllMocks());

async function renderLockedApp(verifyUser: () => Promise<boolean>) {
  const storage = createMemoryStorage();
  await storage.setItem(APP_LOCK_KEY, 'on');
  const biometrics = { checkEnrollment: async () => true, verifyUser };
  await renderApp({
    session: buildSession({ memberships: [] }),
    adapters: { storage, biometrics },
  });
  return storage;
}

async function returnAfter(durationMs: number) {
  await renderLockedApp(jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false));
  await screen.findByText(CONTENT);
  await act(async () => focusManager.setFocused(false));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  await act(async () => focusManager.setFocused(true));
}

test.each([
  ['fails', async () => false],
  ['throws', () => Promise.reject(new Error('sensor unavailable'))],
])('stays locked when verification %s', async (_name, verifyUser) => {
  await renderLockedApp(verifyUser);

  await screen.findByRole('button', { name: 'Sign out' });

  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText(CONTENT)).toBeNull();
});

test('signing out removes the lock', async () => {
  fakeApi.on('delete', '/api/v1/auth/sessions/current', {});
  const storage = await renderLockedApp(async () => false);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(await storage.getItem(APP_LOCK_KEY)).toBeNull();
});

test('asks to unlock only once an app started in the background is opened', async () => {
  const verifyUser = jest.fn().mockResolvedValue(false);
  focusManager.setFocused(false);
  await renderLockedApp(verifyUser);
  expect(verifyUser).not.toHaveBeenCalled();

  await act(async () => focusManager.setFocused(true));

  expect(verifyUser).toHaveBeenCalledTimes(1);
});

test('stays unlocked within the grace period', async () => {
  await returnAfter(0);

  expect(screen.getByText(CONTENT)).toBeOnTheScreen();
});

test.each([GRACE_PERIOD_MS, -GRACE_PERIOD_MS])('locks after %i ms away', async (durationMs) => {
  await returnAfter(durationMs);

  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});
