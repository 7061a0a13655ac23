export { useCacheVoyage, useVoyage, useVoyages, type Voyage, type VoyageListItem } from './queries';
export { VesselField } from './VesselField';
export { VoyageCard } from './VoyageCard';
export { VoyageStatusPill } from './VoyageStatusPill';
