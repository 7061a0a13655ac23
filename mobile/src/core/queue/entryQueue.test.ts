import { createMemoryStorage } from '../../../test/fakeAdapters';
import { buildNewEntry } from '../../../test/queuedEntries';
import { selectExpiredEntries, type EntryState, type QueuedEntry } from './entries';
import { EntryQueue } from './entryQueue';

const DAY_MS = 24 * 60 * 60 * 1000;

async function loadIds(storage: ReturnType<typeof createMemoryStorage>, userId = 'user-1') {
  const queue = new EntryQueue(storage, userId);
  await queue.load();
  return queue.getEntries().map(({ item }) => item.id);
}

function buildFailedState(isEditable: boolean): EntryState {
  return { status: 'failed', failure: { message: 'Refused', isEditable } };
}

afterEach(() => jest.restoreAllMocks());

test('keeps the order across a restart when the clock goes back', async () => {
  const storage = createMemoryStorage();
  const [first, second] = [buildNewEntry(), buildNewEntry()];
  await new EntryQueue(storage, 'user-1').enqueue(first);

  jest.spyOn(Date, 'now').mockReturnValue(0);
  await new EntryQueue(storage, 'user-1').enqueue(second);

  expect(await loadIds(storage)).toEqual([first.item.id, second.item.id]);
});

test('loses no entry of two concurrent writers', async () => {
  const storage = createMemoryStorage();
  const writers = [new EntryQueue(storage, 'user-1'), new EntryQueue(storage, 'user-1')];

  await Promise.all(
    Array.from({ length: 100 }, (_, index) => writers[index % 2]?.enqueue(buildNewEntry())),
  );

  expect(await loadIds(storage)).toHaveLength(100);
});

test('hides entries from another user', async () => {
  const storage = createMemoryStorage();
  await new EntryQueue(storage, 'user-1').enqueue(buildNewEntry());

  expect(await loadIds(storage, 'user-2')).toEqual([]);
});

test('rejects an entry that storage refuses, and accepts the next one', async () => {
  const storage = createMemoryStorage();
  const queue = new EntryQueue(storage, 'user-1');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(queue.enqueue(buildNewEntry())).rejects.toThrow('Disk full');
  await queue.enqueue(buildNewEntry());

  expect(queue.getEntries()).toHaveLength(1);
});

test('keeps the queue position of a replaced entry', async () => {
  const queue = new EntryQueue(createMemoryStorage(), 'user-1');
  const entry = buildNewEntry();
  await queue.enqueue(entry);
  await queue.enqueue(buildNewEntry());
  await queue.setStates(new Map([[entry.item.id, buildFailedState(true)]]));

  await queue.replace(entry.item, 'Edited');

  expect(queue.getEntries()[0]).toMatchObject({ label: 'Edited', state: { status: 'pending' } });
});

test('refuses to replace an entry that the server may have stored', async () => {
  const queue = new EntryQueue(createMemoryStorage(), 'user-1');
  const entry = buildNewEntry();
  await queue.enqueue(entry);
  await queue.setStates(new Map([[entry.item.id, buildFailedState(false)]]));

  await expect(queue.replace(entry.item, 'Edited')).rejects.toThrow('not an editable');
});

test('does not restore an entry that was discarded during its request', async () => {
  const storage = createMemoryStorage();
  const queue = new EntryQueue(storage, 'user-1');
  const entry = buildNewEntry();
  await queue.enqueue(entry);

  await queue.discard([entry.item.id]);
  await queue.setStates(new Map([[entry.item.id, buildFailedState(true)]]));

  expect(await loadIds(storage)).toEqual([]);
});

test('expires old synced entries and never an unsent one', () => {
  const states: EntryState[] = [
    { status: 'synced', syncedAt: 0 },
    { status: 'pending' },
    buildFailedState(true),
    { status: 'synced', syncedAt: 30 * DAY_MS },
  ];
  const entries = states.map((state, sequence): QueuedEntry => ({
    ...buildNewEntry(),
    sequence,
    createdAt: 0,
    state,
  }));

  expect(selectExpiredEntries(entries, 31 * DAY_MS)).toEqual([entries[0]]);
});
