import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { NewEntry } from '../../mobile/src/core/queue/entries';
import { EntryQueue } from '../../mobile/src/core/queue/entryQueue';
import type { Member } from './actors';
import { API_URL } from './environment';

type Draft = Pick<NewEntry, 'voyageId' | 'label'> & { item: object };

/** Writes entries to the page's storage, as a background task would, and restarts the app. */
export async function storeEntries(page: Page, member: Member, drafts: Draft[]): Promise<void> {
  const values = new Map<string, string>();
  const storage = {
    getAllKeys: async () => [],
    getItem: async () => null,
    setItem: async (key: string, value: string) => void values.set(`storage:${key}`, value),
    removeItem: async (key: string) => void values.delete(`storage:${key}`),
  };
  const queue = new EntryQueue(storage, (await member.api.get('/api/v1/me')).id);
  for (const draft of drafts) {
    const item = { ...draft.item, id: randomUUID() } as NewEntry['item'];
    await queue.enqueue({ ...draft, item, organizationId: member.organizationId });
  }
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...values],
  );
  await page.reload();
}

/** Fails the API's requests, while the preview itself can still be reloaded. */
export async function blockApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}
