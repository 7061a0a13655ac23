import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../test/fakeAdapters';
import { fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { createFakeFiles } from '../../../test/fakeFiles';
import { buildNewEntry } from '../../../test/queuedEntries';
import { renderScreen } from '../../../test/renderScreen';
import type { Schema } from '../../core/api/types';
import { getEntryQueue } from '../../core/queue/entryQueue';
import { useSession } from '../session';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const DELETION_URL = '/api/v1/me/deletion';
const DEPARTURE: Schema<'DepartureResponse'> = {
  orgId: 'org-1',
  organizationName: 'Granaria Trading',
  outcome: 'needs_admin',
  candidates: [
    { membershipId: 'member-2', displayName: 'Vera Lima', email: 'v@a.example', role: 'viewer' },
  ],
};

function SignedInScreen() {
  return useSession() && <DeleteAccountScreen />;
}

async function renderWithUnsentEntry() {
  const adapters = { storage: createMemoryStorage(), files: createFakeFiles() };
  const queue = getEntryQueue(adapters.storage, 'user-1');
  await queue.enqueue(buildNewEntry());
  await renderScreen(SignedInScreen, { adapters });
  return { queue, files: adapters.files };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete and sign out');
}

beforeEach(() => {
  fakeApi.on('get', DELETION_URL, { gracePeriodDays: 28, departures: [DEPARTURE] });
  fakeApi.on('post', DELETION_URL, {});
  fakeApi.on('delete', '/api/v1/auth/sessions/current', {});
});

test('states the consequences and warns about unsent entries', async () => {
  await renderWithUnsentEntry();

  expect(await screen.findByText('We erase your data in 28 days')).toBeOnTheScreen();
  expect(screen.getByText('Signing in again keeps your account')).toBeOnTheScreen();
  expect(screen.getByText(/1 entry hasn’t been sent/)).toBeOnTheScreen();
});

test('sends the chosen successor', async () => {
  await renderWithUnsentEntry();
  await pressButton(/New admin/);
  await pressButton(/Vera Lima/);
  await waitFor(() => expect(screen.queryByText('Let Keelway appoint one')).toBeNull());

  await confirmDeletion();

  await screen.findByText(/Your account will be deleted/);
  expect(fakeApi.getRequests('post', DELETION_URL)[0]?.body).toEqual({
    successorMembershipIds: ['member-2'],
  });
});

test('signs out and clears the phone once the request is accepted', async () => {
  const { queue, files } = await renderWithUnsentEntry();

  await confirmDeletion();

  await screen.findByText(/Your account will be deleted/);
  expect(screen.queryByText('Delete your account')).toBeNull();
  expect(queue.getEntries()).toEqual([]);
  expect(files.clearCache).toHaveBeenCalled();
});

test('keeps the session and the entries when the request fails', async () => {
  fakeApi.on('post', DELETION_URL, NETWORK_FAILURE);
  const { queue } = await renderWithUnsentEntry();

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete and sign out' })).toBeEnabled();
  expect(queue.getEntries()).toHaveLength(1);
});

test('shares the export as a JSON file', async () => {
  const { files } = await renderWithUnsentEntry();

  await pressButton(/Export my data/);

  await waitFor(() => expect(files.share).toHaveBeenCalled());
  expect(files.share.mock.calls[0]?.[0].name).toBe('keelway-data.json');
});
