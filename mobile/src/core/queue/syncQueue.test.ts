import { createMemoryStorage } from '../../../test/fakeAdapters';
import { createErrorResponse, fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import {
  acceptEntries,
  buildNewEntry,
  getRequestItems,
  rejectEntries,
} from '../../../test/queuedEntries';
import { createApiClient } from '../api/client';
import { getByteLength } from '../byteLength';
import { EntryQueue } from './entryQueue';
import { syncQueue } from './syncQueue';
import { startSyncing } from './syncScheduler';

const ENTRIES_URL = '/api/v1/voyages/voyage-1/entries';

const createClient = (organizationId: string) =>
  createApiClient({ baseUrl: '', language: 'en', token: 'token-1', organizationId });

async function createQueue(entryCount: number, remark?: string) {
  const queue = new EntryQueue(createMemoryStorage(), 'user-1');
  const entries = Array.from({ length: entryCount }, () => buildNewEntry({}, remark));
  await Promise.all(entries.map((entry) => queue.enqueue(entry)));
  return { queue, ids: entries.map(({ item }) => item.id) };
}

const getStatuses = (queue: EntryQueue) => queue.getEntries().map(({ state }) => state.status);
const getBatchSizes = () =>
  fakeApi.getRequests('post', ENTRIES_URL).map((request) => getRequestItems(request).length);

afterEach(() => jest.useRealTimers());

test('sends 1,000 entries in two requests', async () => {
  fakeApi.on('post', ENTRIES_URL, acceptEntries);
  const { queue } = await createQueue(1000);

  expect(await syncQueue(queue, { createClient })).toBe(true);
  expect(getBatchSizes()).toEqual([500, 500]);
});

test('keeps each request under 1 MB', async () => {
  fakeApi.on('post', ENTRIES_URL, acceptEntries);
  const { queue } = await createQueue(100, '船'.repeat(4000));

  await syncQueue(queue, { createClient });

  const requests = fakeApi.getRequests('post', ENTRIES_URL);
  expect(requests.map(({ body }) => getByteLength(JSON.stringify(body)) < 1e6)).toEqual([
    true,
    true,
  ]);
});

test('shrinks the first batch after repeated failures', async () => {
  fakeApi.on('post', ENTRIES_URL, acceptEntries);
  const { queue } = await createQueue(300);

  await syncQueue(queue, { createClient, failureCount: 3 });

  expect(getBatchSizes()[0]).toBe(125);
});

test('keeps the reason of a rejected entry and sends those behind it', async () => {
  const { queue, ids } = await createQueue(2);
  fakeApi.on('post', ENTRIES_URL, rejectEntries('Hold 9 does not exist.', ids.slice(0, 1)));

  await syncQueue(queue, { createClient });

  expect(queue.getEntries().map(({ state }) => state)).toMatchObject([
    { status: 'failed', failure: { message: 'Hold 9 does not exist.', isEditable: true } },
    { status: 'synced' },
  ]);
});

test.each([403, 404])('marks a batch that gets a %d as failed, for a retry', async (status) => {
  const { queue, ids } = await createQueue(2);
  fakeApi.on('post', ENTRIES_URL, createErrorResponse(status, 'refused', 'Refused'));
  await syncQueue(queue, { createClient });
  expect(getStatuses(queue)).toEqual(['failed', 'failed']);

  fakeApi.on('post', ENTRIES_URL, acceptEntries);
  await queue.retry(ids);
  await syncQueue(queue, { createClient });

  expect(getStatuses(queue)).toEqual(['synced', 'synced']);
});

test.each([401, 429, 503])('leaves entries pending after a %d', async (status) => {
  const { queue } = await createQueue(1);
  fakeApi.on('post', ENTRIES_URL, createErrorResponse(status, 'error', 'Error'));

  expect(await syncQueue(queue, { createClient })).toBe(false);
  expect(getStatuses(queue)).toEqual(['pending']);
});

test('isolates the entry that makes a whole batch invalid', async () => {
  const { queue, ids } = await createQueue(4);
  fakeApi.on('post', ENTRIES_URL, (request) =>
    getRequestItems(request).some(({ id }) => id === ids[1])
      ? createErrorResponse(422, 'validation_failed', 'Invalid')
      : acceptEntries(request),
  );

  await syncQueue(queue, { createClient });

  expect(getStatuses(queue)).toEqual(['synced', 'failed', 'synced', 'synced']);
});

test('sends other voyages while one gets a server error', async () => {
  const { queue } = await createQueue(1);
  await queue.enqueue(buildNewEntry({ voyageId: 'voyage-2' }));
  fakeApi.on('post', ENTRIES_URL, createErrorResponse(500, 'internal_error', 'Error'));
  fakeApi.on('post', '/api/v1/voyages/voyage-2/entries', acceptEntries);

  await syncQueue(queue, { createClient });

  expect(getStatuses(queue)).toEqual(['pending', 'synced']);
});

test('retries with backoff until the API answers', async () => {
  jest.useFakeTimers();
  const { queue } = await createQueue(1);
  fakeApi.on('post', ENTRIES_URL, NETWORK_FAILURE);
  const stopSyncing = startSyncing(queue, { createClient, reportError: jest.fn() });

  await jest.advanceTimersByTimeAsync(62_000);
  expect([6, 7]).toContain(getBatchSizes().length);
  fakeApi.on('post', ENTRIES_URL, acceptEntries);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getStatuses(queue)).toEqual(['synced']);
  stopSyncing();
});
