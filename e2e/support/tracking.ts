import { randomUUID } from 'node:crypto';

import type { EntryItem } from '../../mobile/src/core/queue/entries';
import type { Trade } from './bookings';

function formatHoursAgo(hours: number): string {
  return new Date(Date.now() - hours * 3_600_000).toISOString();
}

async function sendEntry({ carrier, voyage }: Trade, item: EntryItem): Promise<void> {
  await carrier.api.post('/api/v1/voyages/{voyage_id}/entries', {
    path: { voyage_id: voyage.id },
    body: { items: [item] },
  });
}

/** Starts the voyage of `trade` ten days ago, and reports one position. */
export async function sailToPosition(
  trade: Trade,
  { ageHours, ...position }: { lat: number; lon: number; courseDeg: number; ageHours: number },
): Promise<void> {
  await sendEntry(trade, {
    id: randomUUID(),
    kind: 'sof',
    portCall: 'load',
    type: 'sailed',
    at: formatHoursAgo(240),
  });
  await sendEntry(trade, {
    id: randomUUID(),
    kind: 'position',
    ...position,
    speedKn: 12.4,
    reportedAt: formatHoursAgo(ageHours),
  });
}
