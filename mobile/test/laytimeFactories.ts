import type { Schema } from '../src/core/api/types';
import { buildVoyage } from './voyageFactories';

export const HOUR_SECONDS = 3600;

export function buildLaytimeTerms(
  overrides: Partial<Schema<'LaytimeTerms'>> = {},
): Schema<'LaytimeTerms'> {
  const allowance = { allowedHours: 72 };
  return { demurragePerDay: '14000.00', load: allowance, discharge: allowance, ...overrides };
}

/** A call at Santos that has used `usedHours` of 72 hours. */
export function buildLaytimePortCall(
  usedHours: number,
  overrides: Partial<Schema<'LaytimePortCallResponse'>> = {},
): Schema<'LaytimePortCallResponse'> {
  const usedSeconds = usedHours * HOUR_SECONDS;
  const allowedSeconds = 72 * HOUR_SECONDS;
  return {
    portCall: 'load',
    port: buildVoyage().loadPortDetails,
    status: 'running',
    commencesAt: '2027-01-19T12:00:00Z',
    usedSeconds,
    balance: {
      allowedSeconds,
      usedSeconds,
      remainingSeconds: Math.max(allowedSeconds - usedSeconds, 0),
      demurrageSeconds: Math.max(usedSeconds - allowedSeconds, 0),
      despatchSeconds: 0,
    },
    missingEvents: [],
    periods: [],
    ...overrides,
  };
}

export function buildLaytime(
  overrides: Partial<Schema<'LaytimeResponse'>> = {},
): Schema<'LaytimeResponse'> {
  return {
    reference: 'KW-27-0001',
    voyageId: 'voyage-1',
    currency: 'USD',
    terms: buildLaytimeTerms(),
    quantityT: 1000,
    sharePct: 100,
    demurrageAmount: '0.00',
    despatchAmount: '0.00',
    isFinal: false,
    calculatedAt: '2027-01-21T12:00:00Z',
    portCalls: [buildLaytimePortCall(43)],
    ...overrides,
  };
}
