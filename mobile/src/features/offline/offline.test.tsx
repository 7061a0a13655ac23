import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../test/fakeAdapters';
import {
  createDeferredReply,
  createErrorResponse,
  fakeApi,
  NETWORK_FAILURE,
} from '../../../test/fakeApi';
import { acceptEntries, buildNewEntry, rejectEntries } from '../../../test/queuedEntries';
import { renderElement, renderScreen } from '../../../test/renderScreen';
import { buildSession, buildUser } from '../../../test/sessionFactories';
import { getEntryQueue } from '../../core/queue/entryQueue';

import { Button, Text } from '../../ui';
import { SignOutSheet } from '../accounts/SignOutSheet';
import { useApiQuery } from '../session';
import { ConnectionBanner } from './ConnectionBanner';
import { SyncService } from './SyncService';
import { UnsentEntriesScreen } from './UnsentEntriesScreen';
import { useQueuedEntries } from './useQueue';

const VOYAGE_URL = '/api/v1/voyages/voyage-1';
const ENTRIES_URL = `${VOYAGE_URL}/entries`;

async function storeEntries(entries = [buildNewEntry()]) {
  const storage = createMemoryStorage();
  const queue = getEntryQueue(storage, 'user-1');
  await Promise.all(entries.map((entry) => queue.enqueue(entry)));
  return { adapters: { storage } };
}

function SyncedBanner() {
  return (
    <>
      <SyncService />
      <ConnectionBanner />
    </>
  );
}

function SyncedList() {
  return (
    <>
      <SyncService />
      <UnsentEntriesScreen />
    </>
  );
}

beforeEach(() => fakeApi.on('get', VOYAGE_URL, { vessel: { name: 'Selat Dawn' } }));

describe('banner', () => {
  test('counts pending entries offline and disappears after they sync', async () => {
    onlineManager.setOnline(false);
    fakeApi.on('post', ENTRIES_URL, acceptEntries);
    await renderElement(<SyncedBanner />, await storeEntries([buildNewEntry(), buildNewEntry()]));
    expect(screen.getByText('Offline · 2 entries will sync when you reconnect')).toBeOnTheScreen();

    await act(async () => onlineManager.setOnline(true));

    await waitFor(() => expect(fakeApi.getRequests('post', ENTRIES_URL)).toHaveLength(1));
    expect(screen.queryByText(/entries/)).toBeNull();
  });

  test('leads to the list when an entry fails', async () => {
    fakeApi.on('post', ENTRIES_URL, rejectEntries('Refused'));
    const { getCurrentRoute } = await renderElement(<SyncedBanner />, await storeEntries());

    fireEvent.press(await screen.findByRole('button', { name: 'Review' }));

    expect(getCurrentRoute()?.name).toBe('UnsentEntries');
  });
});

describe('Unsent entries', () => {
  test("neither shows nor sends another user's entries", async () => {
    const session = buildSession({ user: buildUser({ id: 'user-2' }) });
    await renderScreen(SyncedList, { ...(await storeEntries()), session });

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', ENTRIES_URL)).toEqual([]);
  });

  test('shows the reason of a rejected entry and opens its editor', async () => {
    const entry = buildNewEntry();
    fakeApi.on('post', ENTRIES_URL, rejectEntries('The voyage is cancelled.'));
    const { getCurrentRoute } = await renderScreen(SyncedList, await storeEntries([entry]));
    expect(await screen.findByText('The voyage is cancelled.')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'VoyageOperations',
      params: { voyageId: 'voyage-1', section: 'sof', failedEntryId: entry.item.id },
    });
  });

  test('retries a refused entry', async () => {
    fakeApi.on('post', ENTRIES_URL, createErrorResponse(403, 'permission_denied', 'Not allowed'));
    await renderScreen(SyncedList, await storeEntries());
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    fakeApi.on('post', ENTRIES_URL, acceptEntries);
    fireEvent.press(retryButton);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  test('discards an entry after confirmation', async () => {
    await renderScreen(UnsentEntriesScreen, await storeEntries());

    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Discard entry' }));

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

test('warns about unsent entries before sign-out', async () => {
  await renderElement(<SignOutSheet visible onClose={jest.fn()} />, await storeEntries());

  expect(await screen.findByText(/1 entry hasn’t synced/)).toBeOnTheScreen();
});

describe('useQueuedEntries', () => {
  function EntryCount({ items }: { items?: { id: string }[] }) {
    const query = useApiQuery('/api/v1/voyages/{voyage_id}', { path: { voyage_id: 'voyage-1' } });
    const entries = useQueuedEntries('voyage-1', 'sof', { query, items });
    const statuses = entries.map(({ state }) => state.status).join();
    return <Text>{`${query.data?.vessel.name}: ${statuses || 'none'}`}</Text>;
  }

  test('keeps a synced entry until the refetched data includes it', async () => {
    const post = createDeferredReply();
    const refetch = createDeferredReply();
    fakeApi.on('post', ENTRIES_URL, (request) => post.reply().then(() => acceptEntries(request)));
    const element = (
      <>
        <SyncService />
        <EntryCount />
      </>
    );
    await renderElement(element, await storeEntries());
    await screen.findByText('Selat Dawn: pending');

    fakeApi.on('get', VOYAGE_URL, refetch.reply);
    post.resolve(undefined);
    await screen.findByText('Selat Dawn: synced');
    refetch.resolve({ vessel: { name: 'Refetched' } });

    expect(await screen.findByText('Refetched: none')).toBeOnTheScreen();
  });

  test('drops a pending entry that the server already lists', async () => {
    const entry = buildNewEntry();
    await renderElement(<EntryCount items={[entry.item]} />, await storeEntries([entry]));

    expect(await screen.findByText('Selat Dawn: none')).toBeOnTheScreen();
  });
});

describe('with Home open', () => {
  const HOME_URL = '/api/v1/home';

  function SyncedHome() {
    const { status, refetch } = useApiQuery(HOME_URL);
    return (
      <>
        <SyncService />
        <Button label={status} onPress={() => void refetch()} />
      </>
    );
  }

  test('refetches Home after a sync', async () => {
    const reply = createDeferredReply();
    fakeApi.on('post', ENTRIES_URL, (request) => reply.reply().then(() => acceptEntries(request)));
    await renderElement(<SyncedHome />, await storeEntries());
    await screen.findByText('success');

    reply.resolve(undefined);

    await waitFor(() => expect(fakeApi.getRequests('get', HOME_URL)).toHaveLength(2));
  });

  test('skips the backoff once the API answers again', async () => {
    fakeApi.on('get', HOME_URL, NETWORK_FAILURE);
    fakeApi.on('post', ENTRIES_URL, NETWORK_FAILURE);
    await renderElement(<SyncedHome />, await storeEntries());
    const retryButton = await screen.findByText('error');
    const attemptCount = fakeApi.getRequests('post', ENTRIES_URL).length;
    fakeApi.on('get', HOME_URL, {});

    fireEvent.press(retryButton);
    await screen.findByText('success');
    await act(async () => {});

    expect(fakeApi.getRequests('post', ENTRIES_URL).length).toBeGreaterThan(attemptCount);
  });
});
