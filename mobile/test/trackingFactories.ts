import type { Position, Tracking } from '../src/features/tracking/queries';
import { fakeApi } from './fakeApi';
import { buildVoyage } from './voyageFactories';

export function buildPosition(ageHours = 0, overrides: Partial<Position> = {}): Position {
  const reportedAt = new Date(Date.now() - ageHours * 3_600_000).toISOString();
  return {
    lat: 15,
    lon: -22,
    speedKn: 12.4,
    courseDeg: 26,
    source: 'manual',
    reportedAt,
    ...overrides,
  };
}

export function buildTracking(overrides: Partial<Tracking> = {}): Tracking {
  return {
    voyageId: 'voyage-1',
    latestPosition: buildPosition(),
    etaAt: '2027-01-19T13:00:00Z',
    remainingNm: 2520,
    progress: 0.54,
    route: [
      [-24, -46],
      [52, 4],
    ],
    track: [[-24, -46]],
    remainingRoute: [[52, 4]],
    hasUnconfirmedJump: false,
    ...overrides,
  };
}

/** Answers the requests of a `ShipmentTracker`. */
export function serveVoyageAtSea(voyageId = 'voyage-1') {
  fakeApi.on(
    'get',
    `/api/v1/voyages/${voyageId}`,
    buildVoyage({ id: voyageId, status: 'in_progress' }),
  );
  fakeApi.on('get', `/api/v1/voyages/${voyageId}/tracking`, buildTracking({ voyageId }));
}
