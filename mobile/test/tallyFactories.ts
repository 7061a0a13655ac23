import type { Schema } from '../src/core/api/types';

const NO_TOTALS = { loadedT: 0, dischargedT: 0, loadedPieces: 0, dischargedPieces: 0 };

export const SOYBEANS: Schema<'TallyBookingResponse'> = {
  id: 'soy',
  reference: 'KW-1',
  commodity: 'Soybeans',
  status: 'deposit_paid',
  quantityT: 1000,
  totals: NO_TOTALS,
  hasDiscrepancy: false,
};

/** 100 t of soybeans loaded into hold 1. */
export const TALLY_ENTRY: Schema<'TallyEntryResponse'> = {
  id: 'entry-1',
  voyageId: 'voyage-1',
  holdId: 'hold-1',
  holdNumber: 1,
  bookingId: 'soy',
  direction: 'load',
  tonnes: 100,
  pieces: null,
  at: '2020-01-04T14:30:00Z',
  clerkId: 'user-1',
  replacesId: null,
  isBookingCancelled: false,
};

/** A tally of two holds that consists of `TALLY_ENTRY`. */
export function buildTally(
  overrides: Partial<Schema<'TallyResponse'>> = {},
): Schema<'TallyResponse'> {
  return {
    holds: [1, 2].map((number) => ({ id: `hold-${number}`, number, totals: NO_TOTALS })),
    bookings: [SOYBEANS],
    subtotals: [{ holdId: 'hold-1', bookingId: 'soy', direction: 'load', tonnes: 100, pieces: 0 }],
    totals: NO_TOTALS,
    hasDischargeEnded: false,
    hasDiscrepancy: false,
    tolerancePct: 0.5,
    recentEntryIds: [],
    ...overrides,
  };
}
