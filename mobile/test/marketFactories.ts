import type { Schema } from '../src/core/api/types';
import type { Listing, SavedSearch } from '../src/features/market/types';
import { ROTTERDAM, SANTOS } from './ports';

/** Returns the listing of a voyage. */
export function buildListing(overrides: Partial<Listing> = {}): Listing {
  return {
    id: 'voyage-1',
    kind: 'voyage',
    orgId: 'org-2',
    organizationName: 'Heron Bulk Lines',
    isVerified: true,
    voyageId: 'voyage-1',
    vesselId: 'vessel-1',
    cargoOrderId: null,
    title: 'Baltic Heron',
    vesselType: 'bulk',
    dwt: 38200,
    packaging: null,
    loadPort: SANTOS.code,
    loadPortDetails: SANTOS,
    dischargePort: ROTTERDAM.code,
    dischargePortDetails: ROTTERDAM,
    distanceNm: 5430,
    laycanStart: '2027-02-03',
    laycanEnd: '2027-02-09',
    totalT: 36000,
    availableT: 18000,
    ratePerT: '31.50',
    currency: 'USD',
    ...overrides,
  };
}

export function buildVesselListing(): Listing {
  return buildListing({
    id: 'window-1',
    kind: 'vessel',
    voyageId: null,
    dischargePort: null,
    dischargePortDetails: null,
    distanceNm: null,
    ratePerT: null,
    currency: null,
  });
}

export function buildCargoListing(): Listing {
  return buildListing({
    id: 'cargo-1',
    kind: 'cargo',
    voyageId: null,
    vesselId: null,
    cargoOrderId: 'cargo-1',
    title: 'Soybeans',
    vesselType: null,
    dwt: null,
    packaging: 'bulk',
  });
}

export function buildSavedSearch(): SavedSearch {
  return {
    id: 'search-1',
    name: 'Santos cargo',
    tab: 'cargo',
    ports: [SANTOS],
    filters: {
      text: 'soy',
      loadPort: null,
      dischargePort: null,
      nearPort: SANTOS.code,
      radiusNm: 500,
      dateFrom: null,
      dateTo: null,
      vesselType: null,
      packaging: null,
      minDwt: null,
      maxDwt: null,
      minQuantityT: null,
      maxQuantityT: null,
      sort: 'rate',
    },
  };
}

export function buildMatchList(
  items: Schema<'MatchResponse'>[],
  isMatchable = true,
): Schema<'MatchList'> {
  return { items, nextCursor: null, title: 'Soybeans', isMatchable, isAtLimit: false, speedKn: 12 };
}
