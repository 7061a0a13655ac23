import fc from 'fast-check';

import { createMemoryStorage } from '../../../test/fakeAdapters';
import {
  createErrorResponse,
  fakeApi,
  NETWORK_FAILURE,
  TIMEOUT_FAILURE,
} from '../../../test/fakeApi';
import { acceptEntries, buildNewEntry, getRequestItems } from '../../../test/queuedEntries';
import { createApiClient } from '../api/client';
import { EntryQueue } from './entryQueue';
import { syncQueue } from './syncQueue';

const ORGANIZATION_IDS = ['org-1', 'org-2'];
const FAULTS = ['none', 'droppedRequest', 'lostResponse', 'unauthorized', 'crash'] as const;

const stepArbitrary = fc.record({
  organizationId: fc.constantFrom(...ORGANIZATION_IDS),
  fault: fc.constantFrom(...FAULTS),
  shouldRestart: fc.boolean(),
});

/** A server with one voyage per organization, which stores each entry id once. */
function startServer(getFault: () => (typeof FAULTS)[number], onCrash: () => void) {
  const storedIds = new Map(ORGANIZATION_IDS.map((id) => [id, new Set<string>()]));
  for (const [organizationId, ids] of storedIds) {
    fakeApi.on('post', `/api/v1/voyages/voyage-of-${organizationId}/entries`, (request) => {
      const fault = getFault();
      if (fault === 'droppedRequest') return NETWORK_FAILURE;
      if (fault === 'unauthorized') return createErrorResponse(401, 'session_required', 'Sign in');
      if (request.headers['X-Organization-Id'] !== organizationId) {
        return createErrorResponse(404, 'not_found', 'Not found');
      }
      getRequestItems(request).forEach(({ id }) => ids.add(id));
      if (fault === 'crash') onCrash();
      return fault === 'lostResponse' ? TIMEOUT_FAILURE : acceptEntries(request);
    });
  }
  return storedIds;
}

function sync(queue: EntryQueue) {
  return syncQueue(queue, {
    createClient: (organizationId) =>
      createApiClient({ baseUrl: '', language: 'en', token: 'token-1', organizationId }),
  });
}

test('delivers 1,000 entries exactly once and in order through faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 50, maxLength: 50 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const storage = createMemoryStorage();
    let fault: (typeof FAULTS)[number] = 'none';
    // After a crash, only this many more writes reach storage.
    let remainingWriteCount = Infinity;
    const crashingStorage = {
      ...storage,
      setItem: async (key: string, value: string) =>
        remainingWriteCount-- > 0 ? storage.setItem(key, value) : undefined,
    };
    const storedIds = startServer(
      () => fault,
      () => (remainingWriteCount = Math.min(remainingWriteCount, 7)),
    );
    const enqueuedIds = new Map(ORGANIZATION_IDS.map((id) => [id, [] as string[]]));
    let queue = new EntryQueue(crashingStorage, 'user-1');

    for (const { organizationId, ...step } of steps) {
      for (let index = 0; index < 20; index++) {
        const entry = buildNewEntry({ organizationId, voyageId: `voyage-of-${organizationId}` });
        await queue.enqueue(entry);
        enqueuedIds.get(organizationId)?.push(entry.item.id);
      }
      fault = step.fault;
      await sync(queue);
      remainingWriteCount = Infinity;
      if (step.shouldRestart || fault === 'crash') {
        queue = new EntryQueue(crashingStorage, 'user-1');
      }
    }
    fault = 'none';
    await sync(queue);

    for (const [organizationId, ids] of enqueuedIds) {
      expect([...(storedIds.get(organizationId) ?? [])]).toEqual(ids);
    }
    expect(queue.getEntries().filter(({ state }) => state.status !== 'synced')).toEqual([]);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 5, endOnFailure: true });
}, 60_000);
