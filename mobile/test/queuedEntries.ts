import { randomUUID } from 'node:crypto';

import type { EntryItem, NewEntry } from '../src/core/queue/entries';
import type { FakeRequest } from './fakeApi';

export function buildNewEntry(overrides: Partial<NewEntry> = {}, remark = ''): NewEntry {
  const at = '2027-01-04T09:00:00Z';
  return {
    organizationId: 'org-1',
    voyageId: 'voyage-1',
    item: { id: randomUUID(), kind: 'sof', portCall: 'load', type: 'berthed', at, remark },
    label: 'Berthed',
    ...overrides,
  };
}

export function getRequestItems({ body }: FakeRequest) {
  return (body as { items: EntryItem[] }).items;
}

/** A reply of the entries route that stores every item. */
export function acceptEntries(request: FakeRequest) {
  const results = getRequestItems(request).map(({ id }) => ({
    id,
    status: 'created',
    error: null,
  }));
  return { results };
}

/** A reply of the entries route that rejects the items with `rejectedIds`, by default all. */
export function rejectEntries(message: string, rejectedIds?: string[]) {
  const rejection = { status: 'rejected', error: { code: 'conflict', message, fields: {} } };
  return (request: FakeRequest) => ({
    results: acceptEntries(request).results.map((result) =>
      (rejectedIds?.includes(result.id) ?? true) ? { ...result, ...rejection } : result,
    ),
  });
}
