import type { Actor } from './actors';
import { createBooking } from './bookings';
import { recordEvent } from './sof';

const HOUR_MS = 3_600_000;
export const LAYTIME_TERMS = {
  demurragePerDay: '14000.00',
  load: { allowedHours: 48, unlessSoonerCommenced: true },
  discharge: { allowedHours: 48 },
};

/** Loading takes the 48 hours allowed, and discharge takes 6 hours more. */
export async function recordPortCalls(carrier: Actor, voyageId: string) {
  const start = Date.now() - 500 * HOUR_MS;
  const events = [
    ['load', 'nor_tendered', 0],
    ['load', 'loading_start', 0],
    ['load', 'loading_end', 48],
    ['load', 'sailed', 50],
    ['discharge', 'nor_tendered', 400],
    ['discharge', 'discharge_start', 401],
    ['discharge', 'discharge_end', 454],
  ] as const;
  for (const [portCall, type, hour] of events) {
    const at = new Date(start + hour * HOUR_MS).toISOString();
    await recordEvent(carrier, voyageId, { portCall, type, at });
  }
}

/** The freight statement is for 21,500.00, and the shipper's wallet is empty. */
export async function createCompletedBooking(): ReturnType<typeof createBooking> {
  const trade = await createBooking('deposit_paid', { laytimeTerms: LAYTIME_TERMS });
  const { carrier, voyage } = trade;
  await recordPortCalls(carrier, voyage.id);
  await carrier.api.post('/api/v1/voyages/{voyage_id}/complete', {
    path: { voyage_id: voyage.id },
  });
  return trade;
}
