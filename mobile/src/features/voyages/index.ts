export { useCacheVoyage, useVoyage, useVoyages, type Voyage, type VoyageListItem } from './queries';
export { VoyageCard } from './VoyageCard';
export { VoyageStatusPill } from './VoyageStatusPill';
