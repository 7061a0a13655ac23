import { createMemoryStorage } from '../../../test/fakeAdapters';
import { MAX_CACHE_BYTES, MAX_RESPONSE_BYTES, ResponseCache } from './responseCache';

/** Ten of these fill the cache. */
const LARGE_DATA = 'x'.repeat(MAX_CACHE_BYTES / 10 - 200);

function buildResponse(overrides = {}) {
  const response = { userId: 'user-1', updatedAt: 1, usedAt: 1, isSearchResult: false };
  return { ...response, data: LARGE_DATA, ...overrides };
}

async function loadCache(storage: ReturnType<typeof createMemoryStorage>) {
  const cache = new ResponseCache(storage);
  await cache.load();
  return cache;
}

async function createFullCache() {
  const storage = createMemoryStorage();
  const cache = await loadCache(storage);
  for (let index = 0; index < 10; index++) {
    await cache.set(`record-${index}`, buildResponse({ usedAt: index }));
  }
  return { storage, cache };
}

test('evicts the least recently used record, also after a restart', async () => {
  const { storage, cache } = await createFullCache();
  await cache.set('record-0', buildResponse({ usedAt: 20 }));

  await (await loadCache(storage)).set('new', buildResponse({ usedAt: 21 }));

  const restartedCache = await loadCache(storage);
  expect(restartedCache.get('record-1')).toBeUndefined();
  expect(restartedCache.get('record-0')).toBeDefined();
  expect(await storage.getAllKeys()).toHaveLength(10);
});

test('never evicts a record for a search result', async () => {
  const { storage, cache } = await createFullCache();
  const previousKeys = await storage.getAllKeys();

  await cache.set('search', buildResponse({ usedAt: 99, isSearchResult: true }));

  expect(await storage.getAllKeys()).toEqual(previousKeys);
});

test('evicts a recent search result before an old record', async () => {
  const { cache } = await createFullCache();
  await cache.set('record-9', buildResponse({ usedAt: 98, isSearchResult: true }));

  await cache.set('new', buildResponse({ usedAt: 99 }));

  expect(cache.get('record-9')).toBeUndefined();
  expect(cache.get('record-0')).toBeDefined();
});

test('measures the size limit of a response in UTF-8 bytes', async () => {
  const cache = await loadCache(createMemoryStorage());

  await cache.set('record', buildResponse({ data: '船'.repeat(MAX_RESPONSE_BYTES / 2) }));

  expect(cache.get('record')).toBeUndefined();
});

test('deletes responses of other versions and users, and no other key', async () => {
  const { storage } = await createFullCache();
  await storage.setItem('cache:0:record', 'unknown format');
  await storage.setItem('queue:user-1:entry', '{}');

  await (await loadCache(storage)).retainUser('user-2');

  expect(await storage.getAllKeys()).toEqual(['queue:user-1:entry']);
});
