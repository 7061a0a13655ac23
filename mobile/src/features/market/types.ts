import type { Schema } from '../../core/api/types';

export type Listing = Schema<'ListingResponse'>;
export type MarketTab = Schema<'MarketTab'>;
export type MarketFilters = Schema<'MarketFilters'>;
export type SavedSearch = Schema<'SavedSearchResponse'>;

export interface MarketSearch {
  tab: MarketTab;
  filters: MarketFilters;
}

export const VESSEL_TYPES = [
  'bulk',
  'tanker',
  'container',
  'general',
  'tug_barge',
] as const satisfies Schema<'VesselType'>[];

export const PACKAGINGS = [
  'bulk',
  'bags',
  'pallets',
  'containers',
  'breakbulk',
  'liquid',
] as const satisfies Schema<'Packaging'>[];
