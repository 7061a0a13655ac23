import type { Voyage } from '../src/features/voyages';
import { buildVessel } from './fleetFactories';
import { ROTTERDAM, SANTOS } from './ports';

export const ITINERARY = {
  loadPort: SANTOS.code,
  loadPortDetails: SANTOS,
  loadTerminal: null,
  dischargePort: ROTTERDAM.code,
  dischargePortDetails: ROTTERDAM,
  dischargeTerminal: null,
  laycanStart: '2099-02-03',
  laycanEnd: '2099-02-09',
  distanceNm: 5430,
};

/** A published voyage of the default session's organization, as its admin sees it. */
export function buildVoyage(overrides: Partial<Voyage> = {}): Voyage {
  const vessel = buildVessel();
  return {
    ...ITINERARY,
    id: 'voyage-1',
    orgId: vessel.orgId,
    organization: vessel.organization,
    vesselId: vessel.id,
    vessel,
    status: 'published',
    capacityT: 36000,
    bookedT: 18000,
    freeT: 18000,
    ratePerT: '31.50',
    currency: 'USD',
    depositPct: 10,
    laytimeTerms: null,
    isOnMarket: true,
    isRouteFixed: true,
    isOwn: true,
    isFollowing: true,
    allowedActions: ['edit', 'close', 'duplicate', 'cancel'],
    sailedAt: null,
    completedAt: null,
    latestPosition: null,
    etaAt: null,
    remainingNm: null,
    statusEvents: [],
    ...overrides,
  };
}

export function buildDraftVoyage(overrides: Partial<Voyage> = {}): Voyage {
  return buildVoyage({
    status: 'draft',
    bookedT: 0,
    freeT: 36000,
    isOnMarket: false,
    isRouteFixed: false,
    allowedActions: ['edit', 'publish', 'duplicate', 'cancel'],
    ...overrides,
  });
}
