import type { CargoOrder } from '../src/features/cargo';
import { ITINERARY } from './voyageFactories';

/** An open order of the default session's organization, as its admin sees it. */
export function buildCargoOrder(overrides: Partial<CargoOrder> = {}): CargoOrder {
  return {
    ...ITINERARY,
    id: 'order-1',
    orgId: 'org-1',
    organization: {
      id: 'org-1',
      name: 'Granaria Trading',
      type: 'shipper',
      country: 'BR',
      isVerified: true,
    },
    commodity: 'Soybeans',
    quantityT: 12000,
    bookedT: 0,
    repostedT: 0,
    remainingT: 12000,
    packaging: 'bulk',
    targetRate: '30.00',
    currency: 'USD',
    visibility: 'market',
    status: 'open',
    isOnMarket: true,
    isRouteFixed: false,
    isOwn: true,
    allowedActions: ['edit', 'close', 'duplicate', 'cancel', 'book'],
    statusEvents: [],
    ...overrides,
  };
}
