export { useVessel, useVessels, type Vessel } from './queries';
export { useVesselTypeOptions, VESSEL_TYPES, type VesselType } from './vesselTypes';
