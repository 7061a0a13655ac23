export { ListingSummary } from './ListingSummary';
export { useListings } from './queries';
export { PACKAGINGS, VESSEL_TYPES, type Listing } from './types';
export { useOpenListing } from './useOpenListing';
