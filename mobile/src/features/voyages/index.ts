export { useCacheVoyage, useVoyage, type Voyage, type VoyageListItem } from './queries';
export { VesselField } from './VesselField';
