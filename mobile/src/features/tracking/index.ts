export { TRACKING_URL } from './queries';
export { ReportingCard } from './reporting/ReportingCard';
export { ShipmentHero, ShipmentTracker } from './ShipmentTracker';
export { TrackingCard } from './TrackingCard';
export { VoyageMap } from './VoyageMap';
