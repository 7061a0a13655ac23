import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schema } from '../../mobile/src/core/api/types';
import type { Actor } from './actors';

type SofItem = Schema<'SofEntryRequest'>;

/** Records an event, by default now and at the load port. */
export async function recordEvent(
  carrier: Actor,
  voyageId: string,
  event: Pick<SofItem, 'type'> & Partial<SofItem>,
) {
  const at = new Date().toISOString();
  const { results } = await carrier.api.post('/api/v1/voyages/{voyage_id}/entries', {
    path: { voyage_id: voyageId },
    body: { items: [{ id: randomUUID(), kind: 'sof', portCall: 'load', at, ...event }] },
  });
  if (results[0]?.error) throw new Error(`${event.type} was rejected: ${results[0].error.message}`);
}

export async function drawSignature(page: Page) {
  const pad = page.getByLabel('Signature').filter({ visible: true });
  await pad.hover({ position: { x: 40, y: 75 } });
  const { x = 0, y = 0 } = (await pad.boundingBox()) ?? {};
  await page.mouse.down();
  for (let step = 0; step < 50; step += 1) {
    await page.mouse.move(
      x + 40 + step * 4 - 18 * Math.sin(step / 1.5),
      y + 75 - (45 - step * 0.7) * Math.sin(step / 1.5 + 1.3),
    );
  }
  await page.mouse.up();
}
