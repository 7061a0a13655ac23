export { useVessel, useVessels, type Vessel } from './queries';
export { useVesselTypeOptions, type VesselType } from './vesselTypes';
